import { sql, type RawBuilder } from 'kysely';
import type { Database } from '../database/connection';

/** The NOTIFY channel. Each payload is `user:ID` or `list:ID`. */
export const SCOPE_CHANGE_CHANNEL = 'scope_changes';

/** Inside a transaction, the notification is sent at commit. */
export function selectScopeNotification(kind: 'user' | 'list', id: string): RawBuilder<unknown> {
  return sql`select pg_notify(${SCOPE_CHANGE_CHANNEL}, ${`${kind}:${id}`})`;
}

/** Makes every instance close the user's sockets whose session has ended, and poke the others. */
export async function notifyUserSockets(database: Database, userId: string): Promise<void> {
  await selectScopeNotification('user', userId).execute(database);
}
