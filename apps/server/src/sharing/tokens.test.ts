import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import fc from 'fast-check';
import { afterAll, beforeEach, describe, expect, test } from 'vitest';
import { getRunParameters } from '../../../../packages/core/test/run-parameters';
import { createLinkToken } from '../../test/share-list';
import { seedList } from '../../test/submit-edits';
import { createTestClient } from '../../test/test-client';
import { startTestServer, type TestUser } from '../../test/test-server';
import { subscribeToUpdates } from '../../test/test-socket';
import { createLogger } from '../logger';
import { MAX_GUESSES_PER_NETWORK, MAX_GUESSES_PER_USER } from './token-guard';

const webAppDirectory = await mkdtemp(join(tmpdir(), 'web-app-'));
await writeFile(join(webAppDirectory, 'index.html'), '<!doctype html>');
const logLines: string[] = [];
const server = await startTestServer({
  webAppDirectory,
  services: { logger: createLogger('trace', { write: (line) => logLines.push(line) }) },
});
afterAll(async () => {
  await server.stop();
  await rm(webAppDirectory, { recursive: true });
});

const resetGuessCounters = () => server.pool.query('delete from guess_counters');
beforeEach(resetGuessCounters);

const browser = createTestClient(server.url, { accept: 'text/html' });
const owner = await server.signIn();
await server.grantPremium(owner.id);
const listId = await seedList(owner, { isCollaborative: true });
const shareToken = await createLinkToken(owner, listId, 'share');
const inviteToken = await createLinkToken(owner, listId, 'invite');

test('tokens stay out of the log', async () => {
  const friend = await server.signIn();
  await browser.get(`/s/${shareToken}`);
  await browser.get(`/sign-in?returnPath=/join/${inviteToken}`);
  await server.anonymous.get(`/shares/${shareToken}`);
  await friend.get(`/shares/${shareToken}/unknown-route`);
  await friend.post(`/shares/${shareToken}/follow`);
  await friend.post(`/invites/${inviteToken}/join`);
  await subscribeToUpdates(server.url, friend);

  const log = logLines.join('');
  expect(log).toContain('/shares/:token/follow');
  for (const token of [shareToken, inviteToken, friend.token]) expect(log).not.toContain(token);
});

test.each(['/s/', '/join/'])('the page at %s sends no referrer', async (prefix) => {
  const response = await browser.get(prefix + shareToken);
  expect(response.status).toBe(200);
  expect(response.headers.get('referrer-policy')).toBe('no-referrer');
});

test('any text in place of a token is a client error', async () => {
  const tokens = fc.string({ unit: 'binary', minLength: 3, maxLength: 200 });
  await fc.assert(
    fc.asyncProperty(tokens, async (token) => {
      await resetGuessCounters();
      const { status } = await owner.get(`/shares/${encodeURIComponent(token)}`);
      expect([404, 414]).toContain(status);
    }),
    { ...getRunParameters(40), examples: [['\0\0\0'], ["' or ''='"], ['%'.repeat(22)]] },
  );
});

describe('guessing', () => {
  function sendWrongTokens(user: TestUser, count: number) {
    return Promise.all(
      Array.from({ length: count }, (_, index) => user.get(`/invites/wrong-${index}`)),
    );
  }

  test('blocks a user after too many wrong tokens, even for a valid one', async () => {
    const guesser = await server.signIn();
    await sendWrongTokens(guesser, MAX_GUESSES_PER_USER);
    expect((await guesser.get(`/shares/${shareToken}`)).status).toBe(429);
  });

  test('blocks a network that spreads wrong tokens over accounts', async () => {
    for (let count = 0; count < MAX_GUESSES_PER_NETWORK; count += MAX_GUESSES_PER_USER) {
      await sendWrongTokens(await server.signIn(), MAX_GUESSES_PER_USER);
    }
    const guesser = await server.signIn();
    expect((await guesser.get('/shares/wrong')).status).toBe(429);
  });

  test('does not count valid tokens', async () => {
    const friend = await server.signIn();
    await sendWrongTokens(friend, MAX_GUESSES_PER_USER - 1);
    await friend.get(`/shares/${shareToken}`);
    expect((await friend.get(`/shares/${shareToken}`)).status).toBe(200);
  });
});
