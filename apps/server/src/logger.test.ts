import { sql } from 'kysely';
import { afterAll, beforeEach, expect, test } from 'vitest';
import { startTestServer } from '../test/test-server';
import { createLogger } from './logger';

let lines: string[] = [];
const logger = createLogger('info', { write: (line) => lines.push(line) });
const server = await startTestServer({ services: { logger } });
afterAll(() => server.stop());
beforeEach(() => {
  lines = [];
});

test('a request is logged by its route, without its parameters or query', async () => {
  const user = await server.signIn();
  await user.get('/shares/private-token?q=private-query');

  expect(lines.join()).toContain('"route":"/shares/:token"');
  expect(lines.join()).not.toContain('private-');
});

test('a sign-in is logged without its email, code or session token', async () => {
  const user = await server.signIn();
  await user.get('/me');

  expect(lines.join()).toContain('"route":"/auth/otp"');
  for (const secret of [user.email, server.mailer.getLatestCode(user.email), user.token]) {
    expect(lines.join()).not.toContain(secret);
  }
});

test('a database error is logged by its code, without the value that it quotes', async () => {
  await sql`select ${'private-note'}::uuid`
    .execute(server.database)
    .catch((error) => logger.error({ err: error }, 'Query failed'));

  expect(JSON.parse(lines[0]).err).toMatchObject({ type: 'DatabaseError', code: '22P02' });
  expect(lines[0]).not.toContain('private-note');
});

test('a message that resembles a stack frame is not logged as one', () => {
  logger.error({ err: new Error('Dinner\n    at private-place') }, 'Parsing failed');

  expect(JSON.parse(lines[0]).err.frames[0]).toContain('logger.test.ts');
});

test('the cause of an error is logged without its message', () => {
  logger.error({ err: new Error('Failed', { cause: new RangeError('private-note') }) }, 'Failed');

  expect(JSON.parse(lines[0]).err.cause.type).toBe('RangeError');
  expect(lines[0]).not.toContain('private-note');
});
