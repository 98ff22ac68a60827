import { randomUUID } from 'node:crypto';
import type { Edit } from '@restaurant-list/core/edit';
import { DEFAULT_LIST_EMOJI, type ListEntry } from '@restaurant-list/core/list';
import type { Place, PlaceDetails } from '@restaurant-list/core/place';
import {
  MAX_MUTATIONS_PER_SYNC,
  SYNC_PROTOCOL_VERSION,
  syncResponseSchema,
  type Mutation,
  type SyncRequest,
} from '@restaurant-list/core/sync';
import type { Visit } from '@restaurant-list/core/visit';
import { chunk } from 'es-toolkit';
import { buildPlaceDetails } from './builders';
import type { TestClient } from './test-client';

type SyncUser = Pick<TestClient, 'post'> & { id: string };

export function buildMutation(edit: unknown): Mutation {
  return { id: randomUUID(), createdAt: new Date().toISOString(), edit };
}

/** Returns the HTTP response, whatever its status. */
export function postSync(user: SyncUser, overrides: Partial<SyncRequest> = {}) {
  return user.post('/sync', {
    protocolVersion: SYNC_PROTOCOL_VERSION,
    userId: user.id,
    mutations: [],
    listCursors: {},
    ...overrides,
  });
}

export async function sendSync(user: SyncUser, overrides: Partial<SyncRequest> = {}) {
  const { status, body } = await postSync(user, overrides);
  if (status !== 200) throw new Error(`POST /sync returned ${status}: ${JSON.stringify(body)}`);
  return syncResponseSchema.parse(body);
}

export async function submitEdit(user: SyncUser, edit: Edit) {
  const [outcome] = (await sendSync(user, { mutations: [buildMutation(edit)] })).outcomes;
  if (!outcome) throw new Error('POST /sync returned no outcome');
  return outcome;
}

/** Throws unless every edit is applied. */
export async function submitEdits(user: SyncUser, ...edits: Edit[]) {
  for (const mutations of chunk(edits.map(buildMutation), MAX_MUTATIONS_PER_SYNC)) {
    const { outcomes } = await sendSync(user, { mutations });
    const unapplied = outcomes.find((outcome) => outcome.status !== 'applied');
    if (unapplied) throw new Error(`An edit was not applied: ${JSON.stringify(unapplied)}`);
  }
}

/** Downloads every page, as a new device does. */
export async function downloadCollection(user: SyncUser) {
  const cursors: Pick<SyncRequest, 'userCursor' | 'listCursors'> = { listCursors: {} };
  const places: Place[] = [];
  const visits: Visit[] = [];
  const entries: ListEntry[] = [];
  for (;;) {
    const page = await sendSync(user, cursors);
    if (page.userChanges) {
      cursors.userCursor = page.userChanges.cursor;
      places.push(...page.userChanges.places);
      visits.push(...page.userChanges.visits);
    }
    for (const changes of page.listChanges) {
      cursors.listCursors[changes.listId] = changes.cursor;
      entries.push(...changes.entries);
    }
    if (!page.hasMore) return { user: page.user, lists: page.lists, places, visits, entries };
  }
}

export async function seedPlaces(
  user: SyncUser,
  places: Partial<PlaceDetails & { note: string }>[],
) {
  const edits = places.map(({ note, ...overrides }) => ({
    type: 'place.save' as const,
    source: 'manual' as const,
    details: buildPlaceDetails(overrides),
    note,
  }));
  await submitEdits(user, ...edits);
  return edits.map((edit) => edit.details);
}

interface ListSeed {
  name?: string;
  emoji?: string;
  isCollaborative?: boolean;
  /** Places that the user has saved. */
  places?: Pick<PlaceDetails, 'providerPlaceId'>[];
}

/** Returns the new list's id. */
export async function seedList(user: SyncUser, seed: ListSeed = {}): Promise<string> {
  const {
    name = 'Date night',
    emoji = DEFAULT_LIST_EMOJI,
    isCollaborative = false,
    places = [],
  } = seed;
  const listId = randomUUID();
  const providerPlaceIds = places.map((place) => place.providerPlaceId);
  await submitEdits(
    user,
    { type: 'list.create', listId, name, emoji, isCollaborative },
    { type: 'list.addEntries', listId, providerPlaceIds },
  );
  return listId;
}
