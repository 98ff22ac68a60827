import { randomUUID } from 'node:crypto';
import { DAY_MS } from '@restaurant-list/core/time';
import { afterAll, describe, expect, test } from 'vitest';
import { createSubscriber, refundTransaction } from '../../test/app-store';
import {
  downloadCollection,
  seedList,
  seedPlaces,
  submitEdit,
  submitEdits,
} from '../../test/submit-edits';
import { startTestServer, type TestUser } from '../../test/test-server';

const server = await startTestServer();
afterAll(() => server.stop());

function createList(user: TestUser, { isCollaborative = false } = {}) {
  return submitEdit(user, {
    type: 'list.create',
    listId: randomUUID(),
    name: 'Lunch',
    emoji: '🥪',
    isCollaborative,
  });
}

/** Sends eight parallel requests that each create a list, and returns how many succeeded. */
async function createListsInParallel(user: TestUser) {
  const outcomes = await Promise.all(Array.from({ length: 8 }, () => createList(user)));
  return outcomes.filter(({ status }) => status === 'applied').length;
}

/** Returns a user whose subscription expired while they owned `listCount` collaborative lists. */
async function createLapsedSubscriber(listCount: number) {
  const { user } = await createSubscriber(server);
  const listIds = await Promise.all(
    Array.from({ length: listCount }, () => seedList(user, { isCollaborative: true })),
  );
  server.clock.advanceBy(31 * DAY_MS);
  return { user, listIds };
}

describe('parallel requests create', () => {
  test('two lists for a free user', async () => {
    expect(await createListsInParallel(await server.signIn())).toBe(2);
  });

  test('every list for a subscriber', async () => {
    const { user } = await createSubscriber(server);
    expect(await createListsInParallel(user)).toBe(8);
  });

  test('two lists after a refund', async () => {
    const { user, transaction } = await createSubscriber(server);
    await refundTransaction(server, transaction);
    expect(await createListsInParallel(user)).toBe(2);
  });

  test('no list for a lapsed subscriber who owns three', async () => {
    const { user } = await createLapsedSubscriber(3);
    expect(await createListsInParallel(user)).toBe(0);
  });

  test('one list for a lapsed subscriber who deleted two of three', async () => {
    const { user, listIds } = await createLapsedSubscriber(3);
    await submitEdits(
      user,
      { type: 'list.delete', listId: listIds[0] },
      { type: 'list.delete', listId: listIds[1] },
    );
    expect(await createListsInParallel(user)).toBe(1);
  });
});

describe('after a subscription lapses', () => {
  test('lists over the cap can be renamed', async () => {
    const { user, listIds } = await createLapsedSubscriber(3);

    await Promise.all(
      listIds.map((listId) => submitEdit(user, { type: 'list.update', listId, name: 'Brunch' })),
    );

    const { lists } = await downloadCollection(user);
    expect(lists.map(({ name }) => name)).toEqual(['Brunch', 'Brunch', 'Brunch']);
  });

  test('lists over the cap accept entries', async () => {
    const { user, listIds } = await createLapsedSubscriber(3);
    const [{ providerPlaceId }] = await seedPlaces(user, [{}]);

    await Promise.all(
      listIds.map((listId) =>
        submitEdit(user, { type: 'list.addEntries', listId, providerPlaceIds: [providerPlaceId] }),
      ),
    );

    expect((await downloadCollection(user)).entries).toHaveLength(3);
  });

  test('a collaborative list stays collaborative', async () => {
    const { user } = await createLapsedSubscriber(1);
    expect((await downloadCollection(user)).lists).toMatchObject([{ isCollaborative: true }]);
  });

  test('a new collaborative list is refused', async () => {
    const { user } = await createLapsedSubscriber(0);
    expect(await createList(user, { isCollaborative: true })).toMatchObject({
      status: 'refused',
      code: 'premium_required',
    });
  });
});
