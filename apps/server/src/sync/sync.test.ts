import { randomUUID } from 'node:crypto';
import type { Edit } from '@restaurant-list/core/edit';
import { MAX_TIP_LENGTH } from '@restaurant-list/core/place';
import type { PlaceSave } from '@restaurant-list/core/place-merge';
import type { Cursor } from '@restaurant-list/core/sync';
import { sql } from 'kysely';
import { afterAll, beforeEach, describe, expect, onTestFinished, test } from 'vitest';
import { buildPlaceDetails } from '../../test/builders';
import { addMember } from '../../test/share-list';
import {
  buildMutation,
  downloadCollection,
  postSync,
  seedList,
  seedPlaces,
  sendSync,
  submitEdits,
} from '../../test/submit-edits';
import { startTestServer, type TestUser } from '../../test/test-server';
import { addEntries } from '../lists/entry-service';
import { savePlaces } from '../places/place-service';
import { PAGE_WEIGHT } from './pull';
import { runScopeTransaction } from './scope-transaction';

const server = await startTestServer();
afterAll(() => server.stop());

let user: TestUser;
beforeEach(async () => {
  user = await server.signIn();
});

const buildRename = (displayName: string): Edit => ({ type: 'user.setDisplayName', displayName });

function importPlaces(count: number, overrides: Partial<PlaceSave> = {}) {
  const saves = Array.from({ length: count }, () => ({
    details: buildPlaceDetails(),
    source: 'mapImport' as const,
    createdAt: new Date().toISOString(),
    ...overrides,
  }));
  return runScopeTransaction(server, user.id, (transaction) => savePlaces(transaction, saves));
}

describe('mutations', () => {
  test('lost ack: a repeated mutation is not applied again', async () => {
    const mutations = [buildMutation(buildRename('First'))];
    await sendSync(user, { mutations });
    await submitEdits(user, buildRename('Second'));

    expect(await sendSync(user, { mutations })).toMatchObject({
      outcomes: [{ status: 'applied' }],
      user: { displayName: 'Second' },
    });
  });

  test('lost ack: a repeated mutation keeps its refusal', async () => {
    const providerPlaceId = 'p_saved_later';
    const mutations = [buildMutation({ type: 'place.setClosed', providerPlaceId, isClosed: true })];
    await sendSync(user, { mutations });
    await seedPlaces(user, [{ providerPlaceId }]);

    expect((await sendSync(user, { mutations })).outcomes).toMatchObject([{ status: 'refused' }]);
  });

  test('poison edit: an invalid edit is refused alone', async () => {
    const mutations = [{ type: 'place.teleport' }, buildRename('Ada')].map(buildMutation);

    expect((await sendSync(user, { mutations })).outcomes).toMatchObject([
      { status: 'refused', code: 'invalid_edit' },
      { status: 'applied' },
    ]);
  });

  test.each([
    { clock: 'right', createdAt: '2025-12-31T23:00:00.000Z', expectedYear: 2025 },
    {
      clock: 'ahead',
      createdAt: '2999-01-01T00:00:00.000Z',
      expectedYear: new Date().getUTCFullYear(),
    },
  ])(
    'a place saved offline is dated $expectedYear when the clock is $clock',
    async ({ createdAt, expectedYear }) => {
      const mutation = buildMutation({
        type: 'place.save',
        details: buildPlaceDetails(),
        source: 'manual',
      });
      const { userChanges } = await sendSync(user, { mutations: [{ ...mutation, createdAt }] });

      expect(userChanges?.places[0].createdAt).toMatch(`${expectedYear}-`);
    },
  );
});

describe('cursors', () => {
  test('a current cursor gets no rows', async () => {
    await importPlaces(3);
    const userCursor = (await sendSync(user)).userChanges?.cursor;

    expect((await sendSync(user, { userCursor })).userChanges).toBeNull();
  });

  test('a deletion reaches an older cursor', async () => {
    const [{ providerPlaceId }] = await seedPlaces(user, [{}, {}]);
    const userCursor = (await sendSync(user)).userChanges?.cursor;
    await submitEdits(user, { type: 'place.delete', providerPlaceIds: [providerPlaceId] });

    expect((await sendSync(user, { userCursor })).userChanges).toMatchObject({
      places: [],
      deletedProviderPlaceIds: [providerPlaceId],
    });
  });

  test('a new device gets no deletions', async () => {
    const [{ providerPlaceId }] = await seedPlaces(user, [{}, {}]);
    await submitEdits(user, { type: 'place.delete', providerPlaceIds: [providerPlaceId] });

    expect((await sendSync(user)).userChanges?.deletedProviderPlaceIds).toEqual([]);
  });

  test('a large import arrives in pages, each row once', async () => {
    const places = await importPlaces(PAGE_WEIGHT + 1);
    await seedList(user, { places });

    expect((await sendSync(user)).userChanges?.places).toHaveLength(PAGE_WEIGHT);
    const download = await downloadCollection(user);
    expect([download.places.length, download.entries.length]).toEqual([
      places.length,
      places.length,
    ]);
  });

  test('places with long tips make shorter pages', async () => {
    await importPlaces(200, { tips: [{ text: 'x'.repeat(MAX_TIP_LENGTH), url: null }] });

    expect((await sendSync(user)).userChanges?.places.length).toBeLessThan(200);
  });

  test('commit order: a reader that races eight writers misses no row', async () => {
    await server.grantPremium(user.id);
    const listId = await seedList(user, { isCollaborative: true });
    const members = await Promise.all(Array.from({ length: 8 }, () => server.signIn()));
    let runningWriterCount = members.length;
    const writers = members.map(async (member) => {
      await addMember(user, listId, member);
      for (let count = 0; count < 15; count++) {
        await runScopeTransaction(server, member.id, (transaction) =>
          addEntries(transaction, listId, [buildPlaceDetails()]),
        );
      }
      runningWriterCount--;
    });

    const listCursors: Record<string, Cursor> = {};
    let entryCount = 0;
    async function pullEntries() {
      for (const { cursor, entries } of (await sendSync(user, { listCursors })).listChanges) {
        listCursors[listId] = cursor;
        entryCount += entries.length;
      }
    }
    while (runningWriterCount > 0) await pullEntries();
    await Promise.all(writers);
    await pullEntries();

    expect(entryCount).toBe(8 * 15);
  });

  test('database restored: a new epoch forces a full download', async () => {
    await importPlaces(1);
    const userCursor = (await sendSync(user)).userChanges?.cursor;
    await sql`update sync_epoch set epoch = default`.execute(server.database);

    expect((await sendSync(user, { userCursor })).userChanges).toMatchObject({
      baseVersion: 0,
      places: [{}],
    });
  });
});

describe('requests', () => {
  test('a large response is compressed', async () => {
    await importPlaces(100);

    expect((await postSync(user)).headers.get('content-encoding')).toBe('gzip');
  });

  test("another user's outbox gets a 401 and is not applied", async () => {
    const response = await postSync(user, {
      userId: randomUUID(),
      mutations: [buildMutation(buildRename('Eve'))],
    });

    expect(response.status).toBe(401);
    expect((await sendSync(user)).user.displayName).toBe('');
  });

  test('old clients: another protocol version is told to update, whatever its body', async () => {
    const response = await user.post('/sync', { protocolVersion: 0, changes: [] });

    expect(response).toMatchObject({ status: 409, body: { code: 'update_required' } });
  });

  test('a user past the rate limit gets a 429', async () => {
    const strictServer = await startTestServer({ environment: { RATE_LIMIT_SCALE: '0.001' } });
    onTestFinished(() => strictServer.stop());
    const limitedUser = await strictServer.signIn();
    await sendSync(limitedUser);

    expect((await postSync(limitedUser)).status).toBe(429);
  });
});
