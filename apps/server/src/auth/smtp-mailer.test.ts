import { text } from 'node:stream/consumers';
import getPort from 'get-port';
import { SMTPServer } from 'smtp-server';
import { afterAll, expect, onTestFinished, test } from 'vitest';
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

async function startSmtpServer() {
  const messages = [];
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    async onData(stream, _session, callback) {
      messages.push(await text(stream));
      callback();
    },
  });
  await new Promise((resolve) => smtpServer.listen(smtpPort, '127.0.0.1', resolve));
  onTestFinished(() => new Promise((resolve) => smtpServer.close(resolve)));
  return messages;
}

test('the code in the subject of the delivered mail signs in', async () => {
  const messages = await startSmtpServer();
  const email = 'ada@example.com';
  await server.anonymous.post('/auth/otp/request', { email });
  const code = messages[0].match(/^Subject: (\d{8}) /m)[1];
  expect((await server.anonymous.post('/auth/otp', { email, code })).status).toBe(200);
});

test('an unreachable mail server gives a 503', async () => {
  const response = await server.anonymous.post('/auth/otp/request', { email: 'ada@example.com' });
  expect(response).toMatchObject({ status: 503, body: { message: "Can't sign in right now" } });
});
