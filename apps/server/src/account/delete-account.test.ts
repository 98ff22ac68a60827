import { randomUUID } from 'node:crypto';
import { DAY_MS } from '@restaurant-list/core/time';
import { afterAll, describe, expect, onTestFinished, test } from 'vitest';
import { createFakeApple } from '../../dev/apple/fake-apple';
import { createSubscriber, refundTransaction, submitTransaction } from '../../test/app-store';
import { buildVisit } from '../../test/builders';
import { seedImportJob } from '../../test/import-fixtures';
import { addFollower, addMember, addPlacesToList } from '../../test/share-list';
import { downloadCollection, seedList, sendSync, submitEdits } from '../../test/submit-edits';
import { createSessionClient } from '../../test/test-client';
import { generateEmail, startTestServer, type TestServer } from '../../test/test-server';
import { systemClock } from '../clock';
import { insertUploads } from '../imports/upload-queries';

const server = await startTestServer();
afterAll(() => server.stop());

async function signInWithApple({ anonymous, url }: TestServer, credential: object) {
  const { body } = await anonymous.post('/auth/apple', credential);
  return createSessionClient(url, body.token);
}

async function createOtherUsersList() {
  const { user: owner } = await createSubscriber(server);
  return { owner, listId: await seedList(owner, { isCollaborative: true }) };
}

/** Returns a user with a row in every table that can hold one, and values that identify them. */
async function createUserWithEveryRecord() {
  const privateText = randomUUID();
  const claims = { sub: randomUUID(), email: generateEmail(), email_verified: true };
  await signInWithApple(server, await server.apple.appleId.createCredential(claims));
  const user = await server.signIn(claims.email);
  await server.anonymous.post('/auth/otp/request', { email: user.email });
  await submitTransaction(server, user, server.apple.appStore.buildTransaction());

  const ownListId = await seedList(user, { name: privateText });
  const [visitedPlace, deletedPlace] = await addPlacesToList(user, ownListId, [
    privateText,
    'Closed',
  ]);
  await submitEdits(
    user,
    { type: 'visit.log', visit: buildVisit(visitedPlace.providerPlaceId), timeZone: 'UTC' },
    { type: 'place.delete', providerPlaceIds: [deletedPlace.providerPlaceId] },
  );

  const joined = await createOtherUsersList();
  await addMember(joined.owner, joined.listId, user);
  await addPlacesToList(user, joined.listId, ['Osteria Luna']);
  const followed = await createOtherUsersList();
  await addFollower(followed.owner, followed.listId, user);

  const jobId = await seedImportJob(server, user.id, privateText);
  await insertUploads(server.database, jobId, [Buffer.from(privateText)]);
  return { user, identifiers: [user.id, user.email, claims.sub, privateText, ownListId, jobId] };
}

/** Scans every column of every table in every schema. */
async function findTablesContaining(identifiers: string[]) {
  const { rows: tables } = await server.pool.query(`
    select format('%I.%I', schemaname, tablename)::regclass::text as name
    from pg_tables where schemaname not in ('pg_catalog', 'information_schema')
  `);
  const patterns = identifiers.map((identifier) => `%${identifier}%`);
  const matchingNames = [];
  for (const { name } of tables) {
    const { rowCount } = await server.pool.query(
      `select from ${name} as record where record::text like any ($1)`,
      [patterns],
    );
    if (rowCount) matchingNames.push(name);
  }
  return matchingNames.sort();
}

describe('a scan of every table', () => {
  test('finds an active account', async () => {
    const { identifiers } = await createUserWithEveryRecord();
    expect(await findTablesContaining(identifiers)).toEqual([
      'apple_identities',
      'auth_challenges',
      'entry_tombstones',
      'follows',
      'import_jobs',
      'import_uploads',
      'list_entries',
      'list_members',
      'lists',
      'mutation_receipts',
      'places',
      'sessions',
      'subscriptions',
      'user_tombstones',
      'users',
      'visits',
    ]);
  });

  test('finds nothing of a deleted account', async () => {
    const { user, identifiers } = await createUserWithEveryRecord();
    await user.delete('/me');
    expect(await findTablesContaining(identifiers)).toEqual([]);
  });
});

test('deletion ends the sessions of other devices', async () => {
  const user = await server.signIn();
  const otherDevice = await server.signIn(user.email);
  await user.delete('/me');
  expect((await otherDevice.get('/me')).status).toBe(401);
});

describe('other users', () => {
  test("receive a deleted member's entries again, anonymized", async () => {
    const { owner, listId } = await createOtherUsersList();
    const member = await server.signIn();
    await addMember(owner, listId, member);
    await addPlacesToList(member, listId, ['Osteria Luna']);
    const [{ cursor }] = (await sendSync(owner)).listChanges;

    await member.delete('/me');

    const { listChanges } = await sendSync(owner, { listCursors: { [listId]: cursor } });
    expect(listChanges[0].entries).toMatchObject([
      { placeRef: { name: 'Osteria Luna' }, addedBy: null },
    ]);
  });

  test('no longer count a deleted follower', async () => {
    const { owner, listId } = await createOtherUsersList();
    const follower = await server.signIn();
    await addFollower(owner, listId, follower);

    await Promise.all([follower.delete('/me'), follower.delete('/me')]);

    expect((await downloadCollection(owner)).lists).toMatchObject([{ followerCount: 0 }]);
  });

  test("lose a deleted owner's lists", async () => {
    const { owner, listId } = await createOtherUsersList();
    const follower = await server.signIn();
    await addFollower(owner, listId, follower);

    await owner.delete('/me');

    expect((await downloadCollection(follower)).lists).toEqual([]);
  });
});

describe("a deleted account's subscription", () => {
  test('can be restored on a new account', async () => {
    const { user, transaction } = await createSubscriber(server);
    await user.delete('/me');

    const { body } = await submitTransaction(server, await server.signIn(), transaction);

    expect(body.plan).toBe('premium');
  });

  test('stays refunded on a new account', async () => {
    const { user, transaction } = await createSubscriber(server);
    const signedTransaction = await server.apple.appStore.signTransaction(transaction);
    server.clock.advanceBy(DAY_MS);
    await refundTransaction(server, transaction);
    await user.delete('/me');

    const newUser = await server.signIn();
    const { body } = await newUser.post('/subscriptions/verify', { signedTransaction });

    expect(body.plan).toBe('free');
  });
});

test("deletion revokes Apple's refresh token", async () => {
  const credential = await server.apple.appleId.createCredential();
  const user = await signInWithApple(server, credential);

  const { body } = await user.delete('/me');

  expect(server.apple.appleId.revokedAuthorizationCodes).toContain(credential.authorizationCode);
  expect(body).toEqual({ hasRemainingAppleAccess: false });
});

test.each(['/auth/token', '/auth/revoke'])(
  "deletion reports the remaining access while Apple's %s is down",
  async (failingPath) => {
    const { appleId } = await createFakeApple(systemClock);
    const fetch = async (url: string, init: RequestInit) =>
      url.endsWith(failingPath)
        ? new Response(null, { status: 503 })
        : appleId.options.fetch(url, init);
    const degradedServer = await startTestServer({
      databaseUrl: server.databaseUrl,
      services: { apple: { signIn: { ...appleId.options, fetch } } },
    });
    onTestFinished(() => degradedServer.stop());
    const user = await signInWithApple(degradedServer, await appleId.createCredential());

    expect((await user.delete('/me')).body).toEqual({ hasRemainingAppleAccess: true });
  },
);
