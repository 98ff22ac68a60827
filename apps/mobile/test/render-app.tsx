import { randomUUID } from 'node:crypto';
import type { User } from '@restaurant-list/core/user';
import { act, renderRouter } from 'expo-router/testing-library';
import { AppProvider } from '../src/data/app-provider';
import type { Services } from '../src/data/services';
import { storedSessionUser } from '../src/data/session';
import { requestAppleCredential } from '../src/features/auth/apple-credential';
import { createJsonPlaceSearch } from './json-place-search';

interface RenderAppOptions {
  path?: string;
  /** Null starts signed out. */
  user?: User | null;
  services?: Partial<Services>;
  /** Handlers by "METHOD /path", each returning a JSON body or a Response. Other requests fail. */
  apiHandlers?: Record<string, (request: { url: URL; body: unknown }) => unknown>;
}

export function buildUser(overrides: Partial<User> = {}): User {
  return {
    id: randomUUID(),
    email: 'ada@example.com',
    displayName: '',
    createdAt: '2026-01-01T00:00:00.000Z',
    plan: 'free',
    premiumUntil: null,
    importMonth: '2026-01',
    importsUsed: 0,
    ...overrides,
  };
}

/** Renders the real route tree as iOS does. */
export async function renderApp({
  path = '/',
  user = buildUser(),
  services,
  apiHandlers = {},
}: RenderAppOptions = {}) {
  if (user) storedSessionUser.save(user);
  else storedSessionUser.remove();

  globalThis.fetch = jest.fn(async (input, { method = 'GET', body } = {}) => {
    const url = new URL(input);
    const handleRequest = apiHandlers[`${method} ${url.pathname}`];
    if (!handleRequest) throw new TypeError('Network request failed');
    const result = await handleRequest({
      url,
      body: typeof body === 'string' ? JSON.parse(body) : body,
    });
    return result instanceof Response ? result : new Response(JSON.stringify(result));
  });

  const allServices: Services = {
    apiUrl: 'http://localhost',
    legalUrls: {},
    createPlaceSearch: createJsonPlaceSearch,
    subscriptions: null,
    requestAppleCredential,
    ...services,
  };
  const result = renderRouter('./src/app', {
    initialUrl: path,
    wrapper: ({ children }) => <AppProvider services={allServices}>{children}</AppProvider>,
  });
  // The router resolves the initial URL in a microtask.
  await act(async () => {});
  return result;
}
