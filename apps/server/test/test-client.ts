export type TestClient = ReturnType<typeof createTestClient>;

/** Calls the API over HTTP and returns the response whatever its status. */
export function createTestClient(baseUrl: string, headers: Record<string, string> = {}) {
  async function sendRequest(method: string, path: string, body?: unknown) {
    const isJson = body !== undefined && !(body instanceof FormData);
    const response = await fetch(baseUrl + path, {
      method,
      headers: isJson ? { 'content-type': 'application/json', ...headers } : headers,
      body: isJson ? JSON.stringify(body) : body,
      redirect: 'manual',
    });
    const text = await response.text();
    const hasJsonBody = /json/.test(response.headers.get('content-type') ?? '');
    return {
      status: response.status,
      headers: response.headers,
      body: hasJsonBody ? JSON.parse(text) : text,
    };
  }

  return {
    sendRequest,
    get: (path: string) => sendRequest('GET', path),
    post: (path: string, body?: unknown) => sendRequest('POST', path, body),
    delete: (path: string) => sendRequest('DELETE', path),
  };
}

export function createSessionClient(baseUrl: string, token: string) {
  return createTestClient(baseUrl, { authorization: `Bearer ${token}` });
}
