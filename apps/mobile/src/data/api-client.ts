import { ApiError, apiErrorSchema } from '@restaurant-list/core/api-error';
import type { z } from 'zod';

const DEFAULT_TIMEOUT_MS = 30_000;

/** The server gave no answer: the device is offline, the request timed out or a gateway failed. */
export class NetworkError extends Error {}

/** Whether the server rejected the request, so that repeating it would not help. */
export function isRefusal(error: Error): boolean {
  return error instanceof ApiError && error.statusCode < 500 && error.code !== 'rate_limited';
}

export interface ApiRequest {
  method?: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  path: string;
  query?: Record<string, string | number | undefined>;
  /** Sent as JSON, unless it is a FormData. */
  body?: unknown;
  timeoutMs?: number;
}

/** Both methods throw an ApiError for a refusal and a NetworkError when there is no answer. */
export interface ApiClient {
  requestText(request: ApiRequest): Promise<string>;
  requestJson<Output>(request: ApiRequest & { schema: z.ZodType<Output> }): Promise<Output>;
}

interface ApiClientOptions {
  apiUrl: string;
  loadToken: () => Promise<string | null>;
  onSessionExpired: () => void;
}

export function createApiClient({
  apiUrl,
  loadToken,
  onSessionExpired,
}: ApiClientOptions): ApiClient {
  async function requestText(request: ApiRequest): Promise<string> {
    const token = await loadToken();
    const { status, text } = await sendRequest(apiUrl, request, token);
    if (status < 400) return text;

    const { code, message } = parseErrorBody(status, text);
    // A late response to an earlier session's request must not end the current session.
    if (code === 'unauthenticated' && token === (await loadToken())) onSessionExpired();
    throw new ApiError(status, code, message);
  }

  return {
    requestText,
    requestJson: async (request) => request.schema.parse(JSON.parse(await requestText(request))),
  };
}

async function sendRequest(
  apiUrl: string,
  { method = 'GET', path, query = {}, body, timeoutMs = DEFAULT_TIMEOUT_MS }: ApiRequest,
  token: string | null,
): Promise<{ status: number; text: string }> {
  const url = new URL(path, apiUrl);
  for (const [name, value] of Object.entries(query)) {
    if (value !== undefined) url.searchParams.set(name, String(value));
  }
  const isJson = body !== undefined && !(body instanceof FormData);
  const headers = new Headers();
  if (isJson) headers.set('content-type', 'application/json');
  if (token) headers.set('authorization', `Bearer ${token}`);

  try {
    const response = await fetch(url.href, {
      method,
      headers,
      body: isJson ? JSON.stringify(body) : body,
      signal: AbortSignal.timeout(timeoutMs),
    });
    return { status: response.status, text: await response.text() };
  } catch (cause) {
    throw new NetworkError(`${method} request received no response`, { cause });
  }
}

function parseErrorBody(status: number, text: string): z.infer<typeof apiErrorSchema> {
  try {
    return apiErrorSchema.parse(JSON.parse(text));
  } catch (cause) {
    throw new NetworkError(`Status ${status} came from a gateway, not from the server`, { cause });
  }
}
