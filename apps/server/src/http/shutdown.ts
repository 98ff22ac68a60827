import type { Api } from './api';

const IDLE_CHECK_INTERVAL_MS = 100;

/** Stops listening, and resolves once the requests and jobs in progress have ended. */
export async function shutDownServer(api: Api): Promise<void> {
  // `close` ends only the connections that are idle now, and waits for the others' keep-alive.
  const timer = setInterval(() => api.server.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS);
  await api.close().finally(() => clearInterval(timer));
}
