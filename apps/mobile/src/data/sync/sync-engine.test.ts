import { randomUUID } from 'node:crypto';
import { ApiError } from '@restaurant-list/core/api-error';
import type { Edit } from '@restaurant-list/core/edit';
import { afterAll, beforeEach, describe, expect, test } from 'vitest';
import { createLogger } from '../../../../server/src/logger';
import { buildPlaceDetails, buildVisit } from '../../../../server/test/builders';
import { addFollower, addMember } from '../../../../server/test/share-list';
import {
  downloadCollection,
  seedList,
  seedPlaces,
  submitEdits,
} from '../../../../server/test/submit-edits';
import { startTestServer, type TestUser } from '../../../../server/test/test-server';
import {
  createTestDevice,
  NETWORKS,
  type Network,
  type TestDevice,
} from '../../../test/test-device';
import { getEntries } from './collection';
import { DEFERRAL_DURATION_MS, MAX_FAILURE_COUNT, UNDO_DURATION_MS } from './outbox';

const providerPlaceId = 'p_sole';
const noteEdit: Edit = {
  type: 'place.setNote',
  providerPlaceId,
  note: 'Book ahead',
  previousNote: '',
};
const deletion: Edit = { type: 'place.delete', providerPlaceIds: [providerPlaceId] };

const server = await startTestServer({ services: { logger: createLogger('silent') } });
afterAll(() => server.stop());

let user: TestUser;
let device: TestDevice;

beforeEach(async () => {
  user = await server.signIn();
  await seedPlaces(user, [{ providerPlaceId, name: 'Sole' }]);
  device = await createTestDevice(server, user);
  await device.engine.sync();
});

const getShownPlace = () => device.state.collection.places.get(providerPlaceId);
const getShownEntries = (listId: string, { state } = device) =>
  getEntries(state.collection, listId).values();

async function failSync(network: Network) {
  device.conditions.network = network;
  await expect(device.engine.sync()).rejects.toThrow();
  device.conditions.network = NETWORKS.reliable;
}

function createList() {
  const listId = randomUUID();
  device.engine.submitEdit({
    type: 'list.create',
    listId,
    name: 'Rome',
    emoji: '🍝',
    isCollaborative: false,
  });
  return listId;
}

function saveToList(
  { engine }: TestDevice,
  listId: string,
  details = buildPlaceDetails(),
  note = '',
) {
  engine.submitEdit({ type: 'place.save', details, source: 'manual', note });
  engine.submitEdit({
    type: 'list.addEntries',
    listId,
    providerPlaceIds: [details.providerPlaceId],
  });
}

describe('offline edits', () => {
  test('an edit survives a restart', () => {
    device.engine.submitEdit(noteEdit);
    device.restart();

    expect(getShownPlace()?.note).toBe('Book ahead');
  });

  test('a visit whose response is lost is stored once', async () => {
    device.engine.submitEdit({
      type: 'visit.log',
      visit: buildVisit(providerPlaceId),
      timeZone: 'UTC',
    });
    await failSync(NETWORKS.losesResponses);
    await device.engine.sync();

    expect((await downloadCollection(user)).visits).toHaveLength(1);
  });

  test('expired session: edits land after a restart, a 401, a new sign-in and a 429', async () => {
    const listId = createList();
    device.engine.submitEdit({ type: 'list.update', listId, name: 'Roma' });
    device.engine.submitEdit({
      type: 'list.addEntries',
      listId,
      providerPlaceIds: [providerPlaceId],
    });
    device.restart();
    await user.delete('/auth/session');
    await expect(device.engine.sync()).rejects.toMatchObject({ statusCode: 401 });
    user = await server.signIn(user.email);
    device.conditions.token = user.token;
    await failSync(() => Promise.reject(new ApiError(429, 'rate_limited', 'Too many attempts')));
    await device.engine.sync();

    expect(await downloadCollection(user)).toMatchObject({
      lists: [{ name: 'Roma' }],
      entries: [{ listId }],
    });
  });

  test('old clients: "update required" keeps the outbox', async () => {
    device.engine.submitEdit(noteEdit);
    await failSync((request, sendRequest) => sendRequest({ ...request, protocolVersion: 0 }));

    expect(device.state).toMatchObject({
      syncError: { code: 'update_required' },
      unsentMutations: [{ edit: noteEdit }],
    });
  });

  test('more edits than one request holds all land', async () => {
    const listId = createList();
    for (let count = 0; count < 55; count++) saveToList(device, listId);
    await device.engine.sync();

    expect((await downloadCollection(user)).entries).toHaveLength(55);
  });
});

describe('two devices', () => {
  let otherDevice: TestDevice;
  let listId: string;

  async function syncBoth() {
    for (const { engine } of [device, otherDevice, device]) await engine.sync();
  }

  beforeEach(async () => {
    listId = await seedList(user);
    otherDevice = await createTestDevice(server, user);
    await syncBoth();
  });

  test('each adds a place to one list, and both end with both', async () => {
    saveToList(device, listId);
    saveToList(otherDevice, listId);
    await syncBoth();

    expect(getShownEntries(listId)).toHaveLength(2);
    expect(getShownEntries(listId, otherDevice)).toHaveLength(2);
  });

  test('both save one place, which keeps its note and has one entry', async () => {
    const details = buildPlaceDetails();
    saveToList(device, listId, details, 'Cash only');
    saveToList(otherDevice, listId, details);
    await syncBoth();

    expect(otherDevice.state.collection.places.get(details.providerPlaceId)?.note).toBe(
      'Cash only',
    );
    expect(getShownEntries(listId, otherDevice)).toHaveLength(1);
  });

  test('a list that one deletes while the other renames it stays deleted', async () => {
    device.engine.submitEdit({ type: 'list.delete', listId });
    device.engine.endUndo();
    otherDevice.engine.submitEdit({ type: 'list.update', listId, name: 'Renamed' });
    await syncBoth();

    expect(otherDevice.state.collection.lists).toEqual([]);
  });
});

describe('refusals', () => {
  test('refused parent: a list past the cap rolls back with one toast and keeps its places', async () => {
    saveToList(device, createList());
    await Promise.all([seedList(user), seedList(user)]);
    await device.engine.sync();

    expect(device.refusals).toEqual(['The free plan includes 2 lists']);
    expect(device.state.collection.lists).toHaveLength(2);
    expect(device.state.collection.places.size).toBe(2);
  });

  test('the text of a refused note stays until it is discarded', async () => {
    device.engine.submitEdit(noteEdit);
    await submitEdits(user, deletion);
    await device.engine.sync();
    device.restart();
    expect(device.state.refusedTexts).toMatchObject([{ placeName: 'Sole', text: 'Book ahead' }]);

    device.engine.discardRefusedText(device.state.refusedTexts[0].id);
    expect(device.storage.getContent()).not.toContain('Book ahead');
  });

  test('poison edit: one that keeps meeting a server fault lets later ones pass, and lands later', async () => {
    await server.pool.query(
      `alter table users add constraint fault check (display_name <> 'Poison')`,
    );
    device.engine.submitEdit({ type: 'user.setDisplayName', displayName: 'Poison' });
    device.engine.submitEdit(noteEdit);
    for (let count = 0; count < MAX_FAILURE_COUNT; count++) await failSync(NETWORKS.reliable);
    await device.engine.sync();
    expect((await downloadCollection(user)).places).toMatchObject([{ note: 'Book ahead' }]);

    await server.pool.query('alter table users drop constraint fault');
    device.conditions.timeMs += DEFERRAL_DURATION_MS;
    await device.engine.sync();
    expect((await downloadCollection(user)).user.displayName).toBe('Poison');
  });
});

describe('undo', () => {
  beforeEach(async () => {
    device.engine.submitEdit(deletion);
    await device.engine.sync();
  });

  test('a deletion shows but waits in the outbox', async () => {
    expect(getShownPlace()).toBeUndefined();
    expect((await downloadCollection(user)).places).toHaveLength(1);
  });

  test('undoing restores the place', () => {
    device.engine.undoEdit();

    expect(getShownPlace()?.name).toBe('Sole');
  });

  test('the deletion is sent when the time is up', async () => {
    device.conditions.timeMs += UNDO_DURATION_MS;
    await device.engine.sync();

    expect((await downloadCollection(user)).places).toEqual([]);
  });

  test('a later edit ends the wait and keeps its order', async () => {
    const details = buildPlaceDetails({ providerPlaceId, name: 'Saved again' });
    device.engine.submitEdit({ type: 'place.save', details, source: 'manual' });
    await device.engine.sync();

    expect((await downloadCollection(user)).places).toMatchObject([details]);
  });
});

describe("another user's list", () => {
  let owner: TestUser;
  let listId: string;

  beforeEach(async () => {
    owner = await server.signIn();
    await server.grantPremium(owner.id);
    const places = await seedPlaces(owner, [{ name: 'Osteria Luna' }]);
    listId = await seedList(owner, { places, isCollaborative: true });
    await addFollower(owner, listId, user);
    await device.engine.sync();
  });

  test('backfill on follow: earlier entries arrive', () => {
    expect(getShownEntries(listId)).toMatchObject([
      { placeRef: { name: 'Osteria Luna' }, addedBy: null },
    ]);
  });

  test('backfill on follow: a new role downloads the list again', async () => {
    await addMember(owner, listId, user);
    await device.engine.sync();

    expect(getShownEntries(listId)).toMatchObject([{ addedBy: owner.id }]);
  });

  test('permission loss: the list leaves the screen and the storage', async () => {
    await submitEdits(owner, { type: 'list.delete', listId });
    await device.engine.sync();

    expect(device.state.collection.lists).toEqual([]);
    expect(device.storage.getContent()).not.toContain(listId);
  });
});
