import { MINUTE_MS } from '@restaurant-list/core/time';
import pMap from 'p-map';
import { afterAll, expect, test } from 'vitest';
import { createTestClient } from '../../test/test-client';
import { generateEmail, startTestServer } from '../../test/test-server';

const server = await startTestServer({
  environment: { RATE_LIMIT_SCALE: '1', TRUSTED_PROXIES: 'loopback' },
});
afterAll(() => server.stop());

async function requestCode(email = generateEmail(), client = server.anonymous) {
  await client.post('/auth/otp/request', { email });
  return { email, code: server.mailer.getLatestCode(email) };
}

function submitCode(credentials, client = server.anonymous) {
  return client.post('/auth/otp', credentials);
}

function submitWrongCodes({ email, code }, count) {
  const wrongCode = code === '00000000' ? '11111111' : '00000000';
  return Promise.all(Array.from({ length: count }, () => submitCode({ email, code: wrongCode })));
}

test('the mailed code creates a free account', async () => {
  const response = await submitCode(await requestCode());
  expect(response.body.user).toMatchObject({ displayName: '', plan: 'free', importsUsed: 0 });
});

test('an email in another letter case opens the same account', async () => {
  const user = await server.signIn('ada@example.com');
  const { code } = await requestCode('ada@example.com');
  const response = await submitCode({ email: ' Ada@Example.com ', code });
  expect(response.body.user.id).toBe(user.id);
});

test('of ten parallel uses of a code, one succeeds', async () => {
  const credentials = await requestCode();
  const responses = await Promise.all(Array.from({ length: 10 }, () => submitCode(credentials)));
  expect(responses.filter(({ status }) => status === 200)).toHaveLength(1);
});

test('a code expires after ten minutes', async () => {
  const credentials = await requestCode();
  server.clock.advanceBy(10 * MINUTE_MS);
  expect((await submitCode(credentials)).body.code).toBe('invalid_code');
});

test('a new code replaces the previous one', async () => {
  const previous = await requestCode();
  await requestCode(previous.email);
  expect((await submitCode(previous)).status).toBe(401);
});

test.each([
  [4, 200],
  [5, 401],
])('after %i wrong guesses the right code gives %i', async (guessCount, expectedStatus) => {
  const credentials = await requestCode();
  await submitWrongCodes(credentials, guessCount);
  expect((await submitCode(credentials)).status).toBe(expectedStatus);
});

test('a new code does not reset the 20 daily failures of a network', async () => {
  const credentials = await requestCode();
  await submitWrongCodes(credentials, 20);
  expect((await submitCode(await requestCode(credentials.email))).status).toBe(429);
});

test('failures from one network do not lock out another', async () => {
  const credentials = await requestCode();
  await submitWrongCodes(credentials, 210);
  const owner = createTestClient(server.url, { 'x-forwarded-for': '127.0.0.2' });
  expect((await submitCode(await requestCode(credentials.email, owner), owner)).status).toBe(200);
});

test('one network can request 20 codes a day for an email', async () => {
  const email = generateEmail();
  for (let count = 0; count < 25; count++) await requestCode(email);
  expect(server.mailer.sentMails.filter(({ to }) => to === email)).toHaveLength(20);
});

test('one network can submit 600 codes an hour across all emails', async () => {
  const client = createTestClient(server.url, { 'x-forwarded-for': '127.0.0.3' });
  const submitGuess = () => submitCode({ email: generateEmail(), code: '00000000' }, client);
  const responses = await pMap(Array.from({ length: 601 }), submitGuess, { concurrency: 8 });
  expect(responses.filter(({ status }) => status === 429)).toHaveLength(1);
});

test('an invalid email is rejected', async () => {
  const response = await server.anonymous.post('/auth/otp/request', {
    email: 'a@example.com\r\nBcc: b@example.com',
  });
  expect(response).toMatchObject({ status: 400, body: { code: 'invalid_request' } });
});
