import { once } from 'node:events';
import { setTimeout } from 'node:timers/promises';
import { SECOND_MS } from '@restaurant-list/core/time';
import pg from 'pg';
import type { Logger } from '../../logger';

const RECONNECT_DELAY_MS = 500;
export const HEALTH_CHECK_INTERVAL_MS = 15 * SECOND_MS;
export const RESPONSE_TIMEOUT_MS = 5 * SECOND_MS;

interface NotificationListenerOptions {
  databaseUrl: string;
  channel: string;
  logger: Logger;
  onNotification: (payload: string) => void;
  /** Runs after every connection, because PostgreSQL does not replay missed notifications. */
  onListening: () => void;
}

/** Keeps one dedicated LISTEN connection open until `stop` is called. */
export function startNotificationListener(options: NotificationListenerOptions) {
  const stopController = new AbortController();
  const completion = listenUntilAborted(options, stopController.signal);
  return {
    async stop(): Promise<void> {
      stopController.abort();
      await completion;
    },
  };
}

async function listenUntilAborted(
  options: NotificationListenerOptions,
  signal: AbortSignal,
): Promise<void> {
  while (!signal.aborted) {
    try {
      await listenUntilDisconnected(options, signal);
    } catch (error) {
      if (signal.aborted) return;
      options.logger.warn({ err: error }, 'The LISTEN connection failed; reconnecting');
      await setTimeout(RECONNECT_DELAY_MS);
    }
  }
}

async function listenUntilDisconnected(
  { databaseUrl, channel, onNotification, onListening }: NotificationListenerOptions,
  signal: AbortSignal,
): Promise<void> {
  const client = new pg.Client({
    connectionString: databaseUrl,
    application_name: 'restaurant-list-listener',
    connectionTimeoutMillis: RESPONSE_TIMEOUT_MS,
    query_timeout: RESPONSE_TIMEOUT_MS,
  });
  client.on('notification', ({ payload = '' }) => onNotification(payload));
  // A dropped connection emits several errors, and `once` below handles only the first.
  client.on('error', () => {});
  // A connection that the network dropped silently emits nothing, so only a query detects it.
  const healthCheckTimer = setInterval(() => {
    client.query('select 1').catch((error) => client.emit('error', error));
  }, HEALTH_CHECK_INTERVAL_MS);

  try {
    await client.connect();
    await Promise.all([
      once(client, 'end', { signal }),
      client.query(`listen ${pg.escapeIdentifier(channel)}`).then(onListening),
    ]);
  } finally {
    clearInterval(healthCheckTimer);
    await client.end();
  }
}
