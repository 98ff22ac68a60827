import { DAY_MS } from '@restaurant-list/core/time';
import { afterAll, describe, expect, test } from 'vitest';
import { createTestClient } from '../../test/test-client';
import { generateEmail, startTestServer } from '../../test/test-server';

const server = await startTestServer();
afterAll(() => server.stop());

test('a request without a session is rejected', async () => {
  expect((await server.anonymous.get('/me')).status).toBe(401);
});

test('signing out ends the session', async () => {
  const user = await server.signIn();
  await user.delete('/auth/session');
  expect((await user.get('/me')).status).toBe(401);
});

test('a session expires after 90 idle days', async () => {
  const user = await server.signIn();
  server.clock.advanceBy(90 * DAY_MS);
  expect((await user.get('/me')).status).toBe(401);
});

test('a session in regular use expires after a year', async () => {
  const user = await server.signIn();
  const statuses = [];
  for (let count = 0; count < 5; count++) {
    server.clock.advanceBy(80 * DAY_MS);
    statuses.push((await user.get('/me')).status);
  }
  expect(statuses).toEqual([200, 200, 200, 200, 401]);
});

describe('in a browser', () => {
  test('signing in sets an HttpOnly SameSite cookie', async () => {
    const browser = createTestClient(server.url, { origin: server.url });
    const email = generateEmail();
    await browser.post('/auth/otp/request', { email });
    const response = await browser.post('/auth/otp', {
      email,
      code: server.mailer.getLatestCode(email),
    });
    expect(response.headers.get('set-cookie')).toMatch(/^session=.+HttpOnly; SameSite=Strict/);
  });

  test.each([
    ['its own origin', { origin: server.url }, 204],
    ['another origin', { origin: 'https://other.example' }, 403],
    ['no origin', {}, 403],
  ])('a write with the cookie from %s', async (_description, headers, expectedStatus) => {
    const { token } = await server.signIn();
    const browser = createTestClient(server.url, { cookie: `session=${token}`, ...headers });
    expect((await browser.delete('/auth/session')).status).toBe(expectedStatus);
  });
});
