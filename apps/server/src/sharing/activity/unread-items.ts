import { MAX_UNREAD_COUNT } from '@restaurant-list/core/activity';
import { sql } from 'kysely';
import type { Database } from '../../database/connection';
import type { ScopeTransaction } from '../../sync/scope-transaction';
import { selectActivitySources } from './activity-sources';

export async function countUnreadItems(database: Database, userId: string): Promise<number> {
  const { rows } = await sql`
    select batch_id
    from ${selectActivitySources(userId)}
    cross join lateral (
      select distinct added_at, batch_id
      from list_entries
      where list_id = sources.list_id
        and added_at > sources.last_seen_at
        and added_by is distinct from ${userId}
    ) as batches
    limit ${MAX_UNREAD_COUNT}
  `.execute(database);
  return rows.length;
}

/** Marks the items added up to `until` as seen. The mark never moves back or into the future. */
export async function markActivitySeen(
  { database, userId, now }: ScopeTransaction,
  until: Date,
): Promise<void> {
  const seenAt = until < now ? until : now;
  for (const table of ['follows', 'listMembers'] as const) {
    await database
      .updateTable(table)
      .set({ lastSeenAt: seenAt })
      .where('userId', '=', userId)
      .where('lastSeenAt', '<', seenAt)
      .execute();
  }
  await database
    .updateTable('lists')
    .set({ ownerLastSeenAt: sql`greatest(owner_last_seen_at, ${seenAt})` })
    .where('ownerId', '=', userId)
    .where('isCollaborative', '=', true)
    .execute();
}
