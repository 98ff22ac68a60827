import { once } from 'node:events';
import { setTimeout } from 'node:timers/promises';
import { fileURLToPath } from 'node:url';
import fastifyReplyFrom from '@fastify/reply-from';
import { execa } from 'execa';
import getPort from 'get-port';
import { WebSocket } from 'ws';
import { SetupError } from '../src/command';
import type { Api } from '../src/http/api';

const MOBILE_DIRECTORY = fileURLToPath(new URL('../../mobile', import.meta.url));
const POLL_INTERVAL_MS = 200;

/** Starts Metro on the app's dev entry and returns its URL. Metro exits with this process. */
export async function startMetro(apiUrl: string): Promise<string> {
  const port = await getPort({ port: 8081 });
  const metroUrl = `http://localhost:${port}`;
  // A phone can reach Metro only when it can reach the server too.
  const hostOption = new URL(apiUrl).hostname === 'localhost' ? '--localhost' : '--lan';
  const runInApp = execa({
    cwd: MOBILE_DIRECTORY,
    preferLocal: true,
    stdio: ['ignore', 'inherit', 'inherit'],
    env: {
      EXPO_PUBLIC_API_URL: apiUrl,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_UNSTABLE_HEADLESS: '1',
    },
  });

  await runInApp`tsx scripts/copy-map-worker.mts`;
  const metro = runInApp({
    reject: false,
  })`expo start dev --dev-client ${hostOption} --port ${port}`;
  while (!(await isResponding(`${metroUrl}/status`))) {
    if (metro.exitCode !== null) throw new SetupError(`Metro exited with code ${metro.exitCode}.`);
    await setTimeout(POLL_INTERVAL_MS);
  }
  return metroUrl;
}

/** Forwards what the API does not handle to Metro, so that both share an origin as in production. */
export async function proxyToMetro(server: Api, metroUrl: string): Promise<void> {
  await server.register(fastifyReplyFrom, { base: metroUrl });
  // Metro runs lazy chunks and Fast Refresh updates through eval, which the policy forbids.
  const helmet = { contentSecurityPolicy: false };
  server.get('/*', { helmet, schema: { hide: true } }, (_request, reply) => reply.from());

  // Fast Refresh
  for (const path of ['/hot', '/message']) {
    server.get(path, { websocket: true, schema: { hide: true } }, (socket) =>
      relayWebSocket(socket, metroUrl + path),
    );
  }
}

async function relayWebSocket(client: WebSocket, upstreamUrl: string): Promise<void> {
  const upstream = new WebSocket(upstreamUrl);
  for (const [source, target] of [
    [client, upstream],
    [upstream, client],
  ] as const) {
    source.on('message', (data, binary) => target.send(data, { binary }));
    source.on('close', () => target.terminate());
    source.on('error', () => target.terminate());
  }
  client.pause();
  await once(upstream, 'open');
  client.resume();
}

async function isResponding(url: string): Promise<boolean> {
  try {
    return (await fetch(url)).ok;
  } catch {
    return false;
  }
}
