import { randomUUID } from 'node:crypto';
import { afterAll, beforeEach, expect, test } from 'vitest';
import { CAPTION, getImportsUsed, seedCaptionPlaces } from '../../test/import-fixtures';
import { requestImport, runImport, waitForImport } from '../../test/run-import';
import { startTestServer, type TestUser } from '../../test/test-server';
import { runScopeTransaction } from '../sync/scope-transaction';

const server = await startTestServer();
afterAll(() => server.stop());
await seedCaptionPlaces(server);
// It is June in Auckland, and still May in UTC.
server.clock.setTime('2030-05-31T18:00:00Z');

let user: TestUser;
beforeEach(async () => {
  user = await server.signIn();
});

async function runImports(count: number, timeZone = 'UTC') {
  for (let index = 0; index < count; index++) await runImport(user, CAPTION, { timeZone });
}

test("a free user's fourth import is refused", async () => {
  await runImports(3);
  expect(await requestImport(user, CAPTION)).toMatchObject({
    status: 402,
    body: { code: 'import_cap_reached' },
  });
});

test('ten parallel imports count three', async () => {
  // While the user is locked, no job can reach review, so all ten pass the first check.
  const responses = await runScopeTransaction(server, user.id, () =>
    Promise.all(Array.from({ length: 10 }, () => requestImport(user, CAPTION))),
  );
  const jobs = await Promise.all(responses.map(({ body }) => waitForImport(user, body.id)));

  expect(jobs.filter(({ status }) => status === 'review')).toHaveLength(3);
  expect(jobs.filter(({ errorCode }) => errorCode === 'import_cap_reached')).toHaveLength(7);
  expect(await getImportsUsed(user)).toBe(3);
});

test('an import with no candidates is not counted', async () => {
  expect(await runImport(user, 'what a lovely day')).toMatchObject({
    status: 'review',
    candidates: [],
  });
  expect(await getImportsUsed(user)).toBe(0);
});

test("the counter resets when the month changes in the device's time zone", async () => {
  await runImports(3);
  await runImports(1, 'Pacific/Auckland');
  expect((await user.get('/me')).body).toMatchObject({ importMonth: '2030-06', importsUsed: 1 });
});

test('switching back to an earlier month gains nothing', async () => {
  await runImports(3, 'Pacific/Auckland');
  expect((await requestImport(user, CAPTION, { timeZone: 'UTC' })).status).toBe(402);
});

test('a Premium user has no cap', async () => {
  await server.grantPremium(user.id);
  await runImports(4);
  expect(await getImportsUsed(user)).toBe(4);
});

test('a map link imports at the cap and is not counted', async () => {
  await runImports(3);
  const link = 'https://maps.apple.com/?q=Kumoya+Ramen&ll=53.79,-1.54';
  expect((await runImport(user, link, { kind: 'mapList' })).candidates).toHaveLength(1);
  expect(await getImportsUsed(user)).toBe(3);
});

test('repeating the request that used the last import returns its job', async () => {
  await runImports(2);
  const requestId = randomUUID();
  const job = await runImport(user, CAPTION, { requestId });
  expect(await runImport(user, CAPTION, { requestId })).toEqual(job);
});
