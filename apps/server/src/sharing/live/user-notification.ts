import { sql } from 'kysely';
import type { Database } from '../../database/connection';
import { SCOPE_CHANGE_CHANNEL } from '../../sync/scope-transaction';

/**
 * Makes every instance recheck the sockets of `userId`: it closes those whose session has ended
 * and pokes the rest. Inside a transaction, this takes effect at commit.
 */
export async function notifyUserSockets(database: Database, userId: string): Promise<void> {
  await sql`select pg_notify(${SCOPE_CHANGE_CHANNEL}, ${`user:${userId}`})`.execute(database);
}
