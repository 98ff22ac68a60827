import { afterEach, expect, test, vi } from 'vitest';
import { createApiClient } from './api-client';

afterEach(() => vi.unstubAllGlobals());

test.each([
  { tokenAtResponse: 'first-token', expectedCallCount: 1 },
  { tokenAtResponse: 'second-token', expectedCallCount: 0 },
])(
  'a 401 for first-token ends $expectedCallCount sessions when $tokenAtResponse is stored',
  async ({ tokenAtResponse, expectedCallCount }) => {
    let token = 'first-token';
    const onSessionExpired = vi.fn();
    const api = createApiClient({
      apiUrl: 'http://localhost',
      loadToken: async () => token,
      onSessionExpired,
    });
    vi.stubGlobal('fetch', async () => {
      token = tokenAtResponse;
      return Response.json({ code: 'unauthenticated', message: 'Sign in' }, { status: 401 });
    });

    await expect(api.requestText({ path: '/me' })).rejects.toThrow('Sign in');

    expect(onSessionExpired).toHaveBeenCalledTimes(expectedCallCount);
  },
);
