import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { LIVE_UPDATES_PATH } from '@restaurant-list/core/live-updates';
import fc from 'fast-check';
import { afterAll, expect, test } from 'vitest';
import { WebSocket } from 'ws';
import {
  buildNestedJson,
  malformedText,
  mutateValue,
} from '../../../../packages/core/test/arbitraries';
import { getRunParameters } from '../../../../packages/core/test/run-parameters';
import { buildValidRequest, mutateRequest } from '../../test/fuzz/route-requests';
import { EDIT_CASES } from '../../test/privacy/edit-cases';
import { ROUTE_CASES } from '../../test/privacy/route-cases';
import { sendRouteRequest } from '../../test/privacy/route-request';
import { createScenario } from '../../test/privacy/scenario';
import { buildMutation, postSync } from '../../test/submit-edits';
import { createTestClient } from '../../test/test-client';
import { startTestServer } from '../../test/test-server';

const server = await startTestServer();
const user = await server.signIn();
const authorization = `Bearer ${user.token}`;
afterAll(() => server.stop());

// The privacy tests fail when a route or an edit is missing from ROUTE_CASES or EDIT_CASES.
test.each(await listRoutesWithInput())('%s survives a mutated request', async (route) => {
  const scenario = await createScenario(server);
  const requests = mutateRequest(await buildValidRequest(route, scenario));
  const property = fc.asyncProperty(requests, async (request) => {
    const routeCase = { ...ROUTE_CASES[route], buildRequest: () => request };
    const { status } = await sendRouteRequest(route, routeCase, scenario.actors.owner, scenario);
    expect(status).toBeLessThan(500);
  });
  await fc.assert(property.beforeEach(resetGuessesAndImports), getRunParameters(15));
});

test.each(Object.entries(EDIT_CASES))(
  'a mutated %s edit is applied or refused',
  async (type, { buildFields }) => {
    const scenario = await createScenario(server);
    const edits = mutateValue({ type, ...buildFields(scenario) });
    const property = fc.asyncProperty(edits, async (edit) => {
      const { body } = await postSync(scenario.actors.owner, { mutations: [buildMutation(edit)] });
      expect(body.outcomes?.[0].status ?? body.code).toBeOneOf([
        'applied',
        'refused',
        'invalid_request',
      ]);
    });
    await fc.assert(property, getRunParameters(10));
  },
);

test.each(['authorization', 'cookie', 'origin', 'content-type', 'accept-encoding'])(
  'a malformed %s header causes no server error',
  async (name) => {
    const property = fc.asyncProperty(
      fc.constantFrom('', 'Bearer ', 'session='),
      malformedText,
      async (prefix, text) => {
        // fetch refuses to send other characters in a header.
        const value = prefix + text.replace(/[^\x20-\x7e]/g, '\xff');
        const client = createTestClient(server.url, { [name]: value });
        expect((await client.post('/auth/otp', {})).status).toBeLessThan(500);
        expect((await client.get('/me')).status).toBeLessThan(500);
      },
    );
    await fc.assert(property, getRunParameters(10));
  },
);

test.each([
  ['truncated JSON', '{"email":'],
  ['a prototype key', '{"email":"ada@example.com","__proto__":{}}'],
  ['deep nesting', `{"email":"ada@example.com","extra":${buildNestedJson(100_000)}}`],
  ['a very long array', `{"email":"ada@example.com","extra":[${'0,'.repeat(100_000)}0]}`],
])('a body with %s is refused', async (_description, body) => {
  const response = await fetch(`${server.url}/auth/otp/request`, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body,
  });
  expect(await response.json()).toMatchObject({ code: 'invalid_request' });
});

test('a validation error names only the first invalid field', async () => {
  const selections = Array.from({ length: 1000 }, () => ({}));
  const { body } = await user.post(`/imports/${randomUUID()}/confirm`, { selections });
  expect(body.message.match(/selections\/\d+/g)).toEqual(['selections/0']);
});

async function openSocket() {
  const socket = new WebSocket(server.url + LIVE_UPDATES_PATH, { headers: { authorization } });
  const [[response]] = await Promise.all([once(socket, 'upgrade'), once(socket, 'open')]);
  return { socket, tcpSocket: response.socket };
}

test('the WebSocket stays open after any message', async () => {
  const { socket } = await openSocket();
  const property = fc.asyncProperty(fc.oneof(malformedText, fc.uint8Array()), async (message) => {
    socket.send(message);
    socket.ping();
    await once(socket, 'pong');
  });
  await fc.assert(property, getRunParameters(50));
  expect(socket.readyState).toBe(WebSocket.OPEN);
});

test('the WebSocket closes after an oversized message', async () => {
  const messageTooBigCode = 1009;
  const { socket } = await openSocket();
  socket.send(Buffer.alloc(65 * 1024));
  expect((await once(socket, 'close'))[0]).toBe(messageTooBigCode);
});

test('the server survives bytes that are no WebSocket frame', async () => {
  const property = fc.asyncProperty(fc.uint8Array({ minLength: 2 }), async (bytes) => {
    const { socket, tcpSocket } = await openSocket();
    tcpSocket.end(bytes);
    await once(socket, 'close');
    expect((await user.get('/me')).status).toBe(200);
  });
  await fc.assert(property, getRunParameters(10));
});

/** Returns the routes that take a parameter or a body, according to the OpenAPI document. */
async function listRoutesWithInput() {
  const { paths } = (await server.anonymous.get('/openapi.json')).body;
  return Object.keys(ROUTE_CASES).filter((route) => {
    const [method, path] = route.replace(/:(\w+)/g, '{$1}').split(' ');
    return method === 'POST' || paths[path]?.[method.toLowerCase()].parameters;
  });
}

/** A spent guess budget or a confirmed import would stop later requests before their handlers. */
async function resetGuessesAndImports() {
  await server.pool.query('delete from guess_counters');
  await server.pool.query(
    "update import_jobs set status = 'review', summary = null where status = 'done'",
  );
}
