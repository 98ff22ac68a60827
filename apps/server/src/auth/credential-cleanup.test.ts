import { DAY_MS, HOUR_MS } from '@restaurant-list/core/time';
import { afterAll, expect, test, vi } from 'vitest';
import { startTestServer } from '../../test/test-server';
import { createLogger } from '../logger';
import { CLEANUP_INTERVAL_MS, startCredentialCleanup } from './credential-cleanup';

const server = await startTestServer();
afterAll(() => server.stop());

async function runCleanup() {
  vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] });
  const cleanup = startCredentialCleanup({ ...server, logger: createLogger('error') });
  vi.advanceTimersByTime(CLEANUP_INTERVAL_MS);
  vi.useRealTimers();
  await cleanup.stop();
}

async function findSessionUserIds() {
  const rows = await server.database.selectFrom('sessions').select('userId').execute();
  return rows.map((row) => row.userId);
}

test('deletes only the sign-in codes that have expired', async () => {
  await server.anonymous.post('/auth/otp/request', { email: 'expired@example.com' });
  server.clock.advanceBy(HOUR_MS);
  await server.anonymous.post('/auth/otp/request', { email: 'valid@example.com' });

  await runCleanup();

  const challenges = await server.database.selectFrom('authChallenges').select('email').execute();
  expect(challenges).toEqual([{ email: 'valid@example.com' }]);
});

test('deletes a session past its idle timeout and keeps one in use', async () => {
  await server.signIn();
  const activeUser = await server.signIn();
  server.clock.advanceBy(60 * DAY_MS);
  await activeUser.get('/me');
  server.clock.advanceBy(60 * DAY_MS);

  await runCleanup();

  expect(await findSessionUserIds()).toEqual([activeUser.id]);
});

test('deletes a session past its lifetime, even one in use', async () => {
  const user = await server.signIn();
  for (let monthIndex = 0; monthIndex < 13; monthIndex++) {
    await user.get('/me');
    server.clock.advanceBy(30 * DAY_MS);
  }

  await runCleanup();

  expect(await findSessionUserIds()).not.toContain(user.id);
});
