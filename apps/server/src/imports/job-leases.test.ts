import { afterAll, afterEach, expect, test, vi } from 'vitest';
import { getImportsUsed, seedCaptionPlaces } from '../../test/import-fixtures';
import { requestImport, waitForImport } from '../../test/run-import';
import { startTestServer } from '../../test/test-server';
import { finishAttempt, type JobChanges } from './job-leases';

const WAIT_OPTIONS = { timeout: 30_000 };
const HOUR_AGO = new Date(Date.now() - 3_600_000);

/** One entry for each attempt, which stays in `reading` until the entry is called. */
const pendingResponses: (() => void)[] = [];

function outboundFetch(): Promise<Response> {
  const response = new Response('<div class="Caption">📍 Kumoya Ramen, Leeds</div>');
  return new Promise((resolve) => pendingResponses.push(() => resolve(response)));
}

function sendResponses() {
  for (const sendResponse of pendingResponses.splice(0)) sendResponse();
}

const server = await startTestServer({ services: { outboundFetch } });
afterAll(() => server.stop());
await seedCaptionPlaces(server);

afterEach(sendResponses);

function waitForAttempts(count: number) {
  return vi.waitUntil(() => pendingResponses.length === count, WAIT_OPTIONS);
}

async function startBlockedImport() {
  const user = await server.signIn();
  const { body } = await requestImport(user, 'https://www.instagram.com/p/Code/');
  await waitForAttempts(1);
  return { user, job: await getJobRow(body.id) };
}

function getJobRow(id: string) {
  return server.database
    .selectFrom('importJobs')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirstOrThrow();
}

async function updateJobRow(id: string, changes: JobChanges) {
  await server.database.updateTable('importJobs').set(changes).where('id', '=', id).execute();
}

/** Leaves the row as a worker that was killed an hour ago does: running, with nobody renewing. */
function abandonJob(id: string, changes: JobChanges = {}) {
  const deadline = new Date(HOUR_AGO.getTime() + 40_000);
  return updateJobRow(id, { attemptId: null, leaseExpiresAt: HOUR_AGO, deadline, ...changes });
}

test('a running job renews its lease', async () => {
  const { job } = await startBlockedImport();
  await expect
    .poll(async () => (await getJobRow(job.id)).leaseExpiresAt, WAIT_OPTIONS)
    .not.toEqual(job.leaseExpiresAt);
  expect(await getJobRow(job.id)).toMatchObject({ attemptId: job.attemptId });
});

test('a job whose worker died runs again and counts once', async () => {
  const { user, job } = await startBlockedImport();

  await abandonJob(job.id);
  await waitForAttempts(2);
  sendResponses();

  expect((await waitForImport(user, job.id)).status).toBe('review');
  expect(await getImportsUsed(user)).toBe(1);
});

test('a stale attempt cannot commit', async () => {
  const { job: staleAttempt } = await startBlockedImport();
  await abandonJob(staleAttempt.id);
  await waitForAttempts(2);

  await finishAttempt(server.database, staleAttempt, { status: 'review' });

  expect((await getJobRow(staleAttempt.id)).status).toBe('reading');
});

test('a job fails when its third attempt dies', async () => {
  const { user, job } = await startBlockedImport();
  await abandonJob(job.id, { attemptCount: 3 });
  expect((await waitForImport(user, job.id)).status).toBe('failed');
  expect(pendingResponses).toHaveLength(1);
});

test('a job fails at its deadline even while its worker is alive', async () => {
  const { user, job } = await startBlockedImport();
  await updateJobRow(job.id, { deadline: HOUR_AGO });
  expect(await waitForImport(user, job.id)).toMatchObject({
    status: 'failed',
    error: "This import didn't finish — try again",
  });
});
