import getPort from 'get-port';
import { afterAll, expect, onTestFinished, test } from 'vitest';
import { startSmtpServer } from '../../test/smtp-server';
import { startTestServer } from '../../test/test-server';
import { createLogger } from '../logger';
import { createSmtpMailer } from './smtp-mailer';

const smtpPort = await getPort({ host: '127.0.0.1' });
const mailer = createSmtpMailer({
  smtpUrl: `smtp://127.0.0.1:${smtpPort}`,
  mailFrom: 'hello@example.com',
});
const server = await startTestServer({ services: { mailer, logger: createLogger('silent') } });
afterAll(() => server.stop());

test('the code in the subject of the delivered mail signs in', async () => {
  const smtpServer = await startSmtpServer(smtpPort);
  onTestFinished(smtpServer.stop);
  const email = 'ada@example.com';
  await server.anonymous.post('/auth/otp/request', { email });
  const code = smtpServer.getLatestCode(email);
  expect((await server.anonymous.post('/auth/otp', { email, code })).status).toBe(200);
});

test('an unreachable mail server gives a 503', async () => {
  const response = await server.anonymous.post('/auth/otp/request', { email: 'ada@example.com' });
  expect(response).toMatchObject({ status: 503, body: { message: "Can't sign in right now" } });
});
