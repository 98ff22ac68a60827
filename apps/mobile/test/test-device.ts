import { randomUUID } from 'node:crypto';
import {
  syncResponseSchema,
  type SyncRequest,
  type SyncResponse,
} from '@restaurant-list/core/sync';
import { userSchema } from '@restaurant-list/core/user';
import type { TestServer, TestUser } from '../../server/test/test-server';
import { createApiClient, NetworkError } from '../src/data/api-client';
import { createPriorityStore } from '../src/data/sync/key-value-store';
import { createSyncEngine } from '../src/data/sync/sync-engine';
import { createMemoryStorage } from './memory-storage';

type SendRequest = (request: SyncRequest) => Promise<SyncResponse>;
export type Network = (request: SyncRequest, sendRequest: SendRequest) => Promise<SyncResponse>;

export const NETWORKS = {
  reliable: (request, sendRequest) => sendRequest(request),
  losesRequests: () => Promise.reject(new NetworkError('The request was lost')),
  async losesResponses(request, sendRequest) {
    await sendRequest(request);
    throw new NetworkError('The response was lost');
  },
  async repeatsRequests(request, sendRequest) {
    await sendRequest(request);
    return sendRequest(request);
  },
} satisfies Record<string, Network>;

export type TestDevice = Awaited<ReturnType<typeof createTestDevice>>;

/** Runs the real sync engine against `server`. Devices that share `storage` are browser tabs. */
export async function createTestDevice(
  server: Pick<TestServer, 'url'>,
  account: TestUser,
  storage = createMemoryStorage(),
) {
  const user = userSchema.parse((await account.get('/me')).body);
  const refusals: string[] = [];
  const conditions = {
    network: NETWORKS.reliable as Network,
    token: account.token,
    timeMs: Date.now(),
  };
  const api = createApiClient({
    apiUrl: server.url,
    loadToken: async () => conditions.token,
    onSessionExpired: () => {},
  });
  const sendRequest: SendRequest = (body) =>
    api.requestJson({ method: 'POST', path: '/sync', body, schema: syncResponseSchema });

  const startEngine = () =>
    createSyncEngine({
      user,
      accountStore: createPriorityStore(
        storage.openStore(user.id),
        storage.openStore('cache'),
        () => {},
      ),
      cacheStore: storage.openStore('cache'),
      sendRequest: (request) =>
        storage.hasCrashed() ? NETWORKS.losesRequests() : conditions.network(request, sendRequest),
      getTimeMs: () => conditions.timeMs,
      generateId: randomUUID,
      onRefusal: (reason) => refusals.push(reason),
    });
  let engine = startEngine();

  return {
    account,
    storage,
    conditions,
    refusals,
    get engine() {
      return engine;
    },
    get state() {
      return engine.store.getState();
    },
    restart() {
      storage.crashAfter(Infinity);
      engine = startEngine();
    },
  };
}
