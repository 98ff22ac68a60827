import { subscribe } from 'node:diagnostics_channel';
import { EDIT_TYPES } from '@restaurant-list/core/edit';
import type { FastifyInstance } from 'fastify';
import { afterAll, expect, test } from 'vitest';
import { EDIT_CASES } from '../../test/privacy/edit-cases';
import { ROUTE_CASES } from '../../test/privacy/route-cases';
import { sendRouteRequest } from '../../test/privacy/route-request';
import {
  buildMarker,
  createScenario,
  MARKER_PATTERN,
  ROLES,
  type Actor,
  type ResultsByRole,
  type Role,
  type Scenario,
} from '../../test/privacy/scenario';
import { buildMutation, downloadCollection, postSync } from '../../test/submit-edits';
import { startTestServer } from '../../test/test-server';
import { subscribeToUpdates } from '../../test/test-socket';

const registeredRoutes = recordRoutes();
const server = await startTestServer();
afterAll(() => server.stop());

test('every route has a row', () => {
  expect(Object.keys(ROUTE_CASES).toSorted()).toEqual(registeredRoutes.toSorted());
});

test('every edit has a row', () => {
  expect(Object.keys(EDIT_CASES).toSorted()).toEqual(EDIT_TYPES.toSorted());
});

test("the leak check finds every marker and token in the owner's data", async () => {
  const scenario = await createScenario(server);
  const ownerData = JSON.stringify(await getOwnerData(scenario));
  const fields = ['email', 'list', 'address', 'note', 'tip', 'comment', 'caption'];
  expect(new Set(findLeaks(ownerData, 'member', scenario))).toEqual(
    new Set([
      ...fields.map((field) => buildMarker('owner', field)),
      ...Object.values(scenario.tokens),
      scenario.privateListId,
    ]),
  );
});

test.concurrent.each(Object.entries(ROUTE_CASES))('%s', (route, routeCase) =>
  checkEveryRole(routeCase.expected, async (actor, scenario) => {
    const { status, body } = await sendRouteRequest(route, routeCase, actor, scenario);
    return { result: status, body };
  }),
);

test.concurrent.each(Object.entries(EDIT_CASES))('%s', (type, { buildFields, expected }) =>
  checkEveryRole(expected, async (actor, scenario) => {
    const mutations = [buildMutation({ type, ...buildFields(scenario) })];
    const { body } = await postSync(actor, { mutations });
    const outcome = body.outcomes?.[0] ?? body;
    return { result: outcome.code ?? outcome.status, body };
  }),
);

/** Runs `attempt` as each role, and checks its result, its effect and what everyone receives. */
async function checkEveryRole<Result>(
  expected: ResultsByRole<Result>,
  attempt: (actor: Actor, scenario: Scenario) => Promise<{ result: Result; body: unknown }>,
) {
  const scenario = await createScenario(server);
  const subscribers = [];
  for (const actor of Object.values(scenario.actors).filter(({ role }) => role !== 'signedOut')) {
    subscribers.push({ actor, socket: await subscribeToUpdates(server.url, actor) });
  }
  const initialOwnerData = await getOwnerData(scenario);

  for (const role of ROLES) {
    if (role === 'member') {
      expect(await getOwnerData(scenario), 'after the read-only roles').toEqual(initialOwnerData);
    }
    const { result, body } = await attempt(scenario.actors[role], scenario);
    expect(result, role).toBe(expected[role] ?? expected.others);
    expect(findLeaks(JSON.stringify(body), role, scenario), role).toEqual([]);
  }

  for (const { actor, socket } of subscribers) {
    const receivedData = [await postSync(actor), await actor.get('/activity'), socket.frames];
    socket.close();
    expect(findLeaks(JSON.stringify(receivedData), actor.role, scenario), actor.role).toEqual([]);
  }
}

/** Leaves out followers and members, which the holder of a link may change. */
async function getOwnerData({ actors, importId }: Scenario) {
  const importJob = (await actors.owner.get(`/imports/${importId}`)).body;
  const { lists, ...data } = await downloadCollection(actors.owner);
  const ignoredFields = { followerCount: null, members: null, updatedAt: null };
  return { ...data, importJob, lists: lists.map((list) => ({ ...list, ...ignoredFields })) };
}

/** Returns the markers and secrets in `text` that `role` may not receive. */
function findLeaks(text: string, role: Role, { tokens, privateListId }: Scenario): string[] {
  const markers = text.match(MARKER_PATTERN) ?? [];
  const secrets = role === 'owner' ? [] : [tokens.share, tokens.invite, privateListId];
  return [
    ...markers.filter((marker) => !marker.startsWith(buildMarker(role))),
    ...secrets.filter((secret) => text.includes(secret)),
  ];
}

/** Collects the routes of the next server, including those that OpenAPI hides. */
function recordRoutes(): string[] {
  const routes: string[] = [];
  subscribe('fastify.initialization', (message) => {
    (message as { fastify: FastifyInstance }).fastify.addHook('onRoute', ({ method, url }) => {
      if (method !== 'HEAD' && !url.startsWith('/dev/')) routes.push(`${method} ${url}`);
    });
  });
  return routes;
}
