import type { Edit } from '@restaurant-list/core/edit';
import { afterAll, beforeEach, describe, expect, test } from 'vitest';
import { savePlaces } from '../../../../server/src/places/place-service';
import { runScopeTransaction } from '../../../../server/src/sync/scope-transaction';
import { buildPlaceDetails } from '../../../../server/test/builders';
import { downloadCollection, seedPlaces, submitEdits } from '../../../../server/test/submit-edits';
import { startTestServer, type TestUser } from '../../../../server/test/test-server';
import { createMemoryStorage } from '../../../test/memory-storage';
import { createTestDevice, type TestDevice } from '../../../test/test-device';

const PLACE_COUNT = 500;

const server = await startTestServer();
afterAll(() => server.stop());

let user: TestUser;
let device: TestDevice;

beforeEach(async () => {
  user = await server.signIn();
  const saves = Array.from({ length: PLACE_COUNT }, (_, index) => ({
    details: buildPlaceDetails({ providerPlaceId: `p_${index}` }),
    source: 'mapImport' as const,
    createdAt: new Date().toISOString(),
  }));
  await runScopeTransaction(server, user.id, (transaction) => savePlaces(transaction, saves));
  device = await createTestDevice(server, user);
  await device.engine.sync();
});

function buildNoteEdit(providerPlaceId: string, note: string): Edit {
  return { type: 'place.setNote', providerPlaceId, note, previousNote: '' };
}

function getNotes(places: readonly { note: string }[]) {
  return places
    .map((place) => place.note)
    .filter(Boolean)
    .sort();
}

test('saving a note rewrites a small part of the cache', async () => {
  const downloadLength = device.storage.getWrittenLength();
  device.engine.submitEdit(buildNoteEdit('p_1', 'First'));
  await device.engine.sync();

  expect(device.storage.getWrittenLength() - downloadLength).toBeLessThan(downloadLength / 20);
});

test('a sync without changes keeps the identity of every table', async () => {
  const { collection } = device.state;
  await device.engine.sync();

  for (const name of ['user', 'places', 'visits', 'lists', 'entriesByListId'] as const) {
    expect(device.state.collection[name]).toBe(collection[name]);
  }
});

test.each([0, 1, 2, 3, 4, 5])(
  'a crash after %i writes of a sync hides no edit',
  async (writeCount) => {
    device.engine.submitEdit(buildNoteEdit('p_1', 'First'));
    device.engine.submitEdit(buildNoteEdit('p_2', 'Second'));
    device.storage.crashAfter(writeCount);
    await expect(device.engine.sync()).rejects.toThrow();
    device.restart();

    expect(getNotes(device.state.collection.places.values())).toEqual(['First', 'Second']);
  },
);

test('the next account sees nothing of the last', async () => {
  device.engine.submitEdit({ type: 'place.save', details: buildPlaceDetails(), source: 'manual' });
  const nextSession = await createTestDevice(server, await server.signIn(), device.storage);

  expect(nextSession.state.collection.places.size).toBe(0);
});

test('an unreadable cache is downloaded again', async () => {
  device.storage.openStore('cache').set(`user:${user.id}/places/0`, '[{');
  device.restart();
  await device.engine.sync();

  expect(device.state.collection.places.size).toBe(PLACE_COUNT);
});

describe('full storage', () => {
  test('an edit evicts the cache and survives a restart', async () => {
    device.storage.exhaustQuota();
    device.engine.submitEdit(buildNoteEdit('p_1', 'First'));
    device.restart();
    await device.engine.sync();

    expect(getNotes((await downloadCollection(user)).places)).toEqual(['First']);
  });

  test('a device that can store nothing works from memory', async () => {
    const { engine } = await createTestDevice(server, user, createMemoryStorage(0));
    engine.submitEdit(buildNoteEdit('p_1', 'First'));
    await engine.sync();

    expect(engine.store.getState().collection.places.size).toBe(PLACE_COUNT);
    expect(getNotes((await downloadCollection(user)).places)).toEqual(['First']);
  });
});

describe('two tabs', () => {
  let otherTab: TestDevice;

  beforeEach(async () => {
    otherTab = await createTestDevice(server, user, device.storage);
  });

  test('one tab sends the edits of both', async () => {
    device.engine.submitEdit(buildNoteEdit('p_1', 'First'));
    otherTab.engine.submitEdit(buildNoteEdit('p_2', 'Second'));
    await device.engine.sync();

    expect(getNotes((await downloadCollection(user)).places)).toEqual(['First', 'Second']);
  });

  test('an edit keeps showing after the other tab sent it', async () => {
    device.engine.submitEdit(buildNoteEdit('p_1', 'First'));
    await otherTab.engine.sync();
    device.engine.reloadOutbox();

    expect(getNotes(device.state.collection.places.values())).toEqual(['First']);
  });

  test('a deleted place that only the other tab had cached leaves the cache', async () => {
    const [{ providerPlaceId }] = await seedPlaces(user, [{}]);
    await otherTab.engine.sync();
    await submitEdits(user, { type: 'place.delete', providerPlaceIds: [providerPlaceId] });
    await device.engine.sync();
    device.restart();

    expect(device.state.collection.places.has(providerPlaceId)).toBe(false);
  });

  test('a download from version 0 replaces what the other tab had cached', async () => {
    const newUser = await server.signIn();
    const firstTab = await createTestDevice(server, newUser);
    await firstTab.engine.sync();
    const secondTab = await createTestDevice(server, newUser, firstTab.storage);
    const [{ providerPlaceId }] = await seedPlaces(newUser, [{}]);
    await secondTab.engine.sync();
    await submitEdits(newUser, { type: 'place.delete', providerPlaceIds: [providerPlaceId] });
    await firstTab.engine.sync();
    firstTab.restart();

    expect(firstTab.state.collection.places.size).toBe(0);
  });
});
