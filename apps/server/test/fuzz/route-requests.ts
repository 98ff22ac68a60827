import { randomUUID } from 'node:crypto';
import { SYNC_PROTOCOL_VERSION } from '@restaurant-list/core/sync';
import fc from 'fast-check';
import { mutateValue } from '../../../../packages/core/test/arbitraries';
import { ROUTE_CASES } from '../privacy/route-cases';
import type { RouteRequest } from '../privacy/route-request';
import { LISTED_PLACE, type Scenario } from '../privacy/scenario';
import { runImport } from '../run-import';
import { buildMutation, sendSync } from '../submit-edits';

type RequestBuilder = (scenario: Scenario) => RouteRequest | Promise<RouteRequest>;

/** Requests with the optional fields that those in ROUTE_CASES leave out. */
const FULL_REQUEST_BUILDERS: Record<string, RequestBuilder> = {
  'GET /places/search': () => ({ query: { q: 'Sole', lat: '41.9', lng: '12.49' } }),
  'GET /activity': () => ({ query: { addedAt: new Date().toISOString(), id: randomUUID() } }),
  'POST /imports': () => ({
    body: { kind: 'social', input: '📍 Sole', timeZone: 'UTC', near: { lat: 41.9, lng: 12.49 } },
  }),
  async 'POST /imports/:id/confirm'({ actors, listId }) {
    const { id } = await runImport(actors.owner, '📍 Trattoria Sole');
    const selections = [{ index: 0, place: LISTED_PLACE }];
    return { params: { id }, body: { selections, destination: { type: 'existingList', listId } } };
  },
  async 'POST /sync'({ actors: { owner } }) {
    const { userChanges, listChanges } = await sendSync(owner);
    const tips = [{ text: 'Try the gnocchi', url: 'https://example.com/' }];
    const edit = { type: 'place.save', details: LISTED_PLACE, source: 'social', tips };
    return {
      body: {
        protocolVersion: SYNC_PROTOCOL_VERSION,
        userId: owner.id,
        mutations: [buildMutation(edit)],
        userCursor: userChanges?.cursor,
        listCursors: Object.fromEntries(listChanges.map(({ listId, cursor }) => [listId, cursor])),
      },
    };
  },
};

/** Returns a request to `route` from the scenario's owner that passes validation. */
export async function buildValidRequest(route: string, scenario: Scenario): Promise<RouteRequest> {
  const request =
    (await FULL_REQUEST_BUILDERS[route]?.(scenario)) ??
    (await ROUTE_CASES[route]?.buildRequest?.(scenario.actors.owner, scenario));
  const params = Object.entries({
    listId: scenario.listId,
    id: scenario.importId,
    ...request?.params,
  }).filter(([name]) => route.includes(`:${name}`));
  return { ...request, params: Object.fromEntries(params) };
}

/** Returns an arbitrary of copies of `request` with one parameter or one part of the body changed. */
export function mutateRequest(request: RouteRequest): fc.Arbitrary<RouteRequest> {
  const { params = {}, query = {}, body } = request;
  const changes: fc.WeightedArbitrary<RouteRequest>[] = [
    ...mutateParameters(params, encodePathSegment).map((params) => fc.record({ params })),
    ...mutateParameters(query, String).map((query) => fc.record({ query })),
  ].map((arbitrary) => ({ arbitrary, weight: 1 }));
  if (body !== undefined) {
    const bodies = body instanceof FormData ? mutateForm(body) : mutateValue(body);
    changes.push({ arbitrary: fc.record({ body: bodies }), weight: 4 });
  }
  return fc.oneof(...changes).map((change) => ({ ...request, ...change }));
}

/** Returns one arbitrary for each of `parameters`. */
function mutateParameters(parameters: Record<string, string>, encode: (text: string) => string) {
  return Object.entries(parameters).map(([name, value]) =>
    mutateValue(value)
      .filter((mutant) => typeof mutant === 'string')
      .map((mutant) => ({ ...parameters, [name]: encode(mutant) })),
  );
}

/** Unlike encodeURIComponent, accepts an unpaired surrogate. */
function encodePathSegment(text: string) {
  return Buffer.from(text).toString('hex').replace(/../g, '%$&');
}

function mutateForm(form: FormData): fc.Arbitrary<FormData> {
  const file = form.get('file') as File;
  const fields = { timeZone: 'UTC', lat: '41.9', lng: '12.49', fileName: file.name };
  return fc.oneof(...mutateParameters(fields, String)).map(({ fileName, ...otherFields }) => {
    const mutant = new FormData();
    for (const [name, value] of Object.entries(otherFields)) mutant.append(name, value);
    mutant.append('file', file, fileName);
    return mutant;
  });
}
