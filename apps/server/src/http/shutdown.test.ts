import { once } from 'node:events';
import fastify from 'fastify';
import { expect, test, vi } from 'vitest';
import { shutDownServer } from './shutdown';

test('a shutdown finishes a request in progress and does not wait for its keep-alive', async () => {
  const api = fastify();
  api.get('/', async () => {
    await vi.waitUntil(() => !api.server.listening, { timeout: 10_000 });
    return 'finished';
  });
  const url = await api.listen({ host: '127.0.0.1', port: 0 });
  const body = fetch(url).then((response) => response.text());
  await once(api.server, 'request');

  await shutDownServer(api);

  expect(await body).toBe('finished');
});
