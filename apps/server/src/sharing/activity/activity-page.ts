import type { ActivityCursor, ActivityItem, ActivityPage } from '@restaurant-list/core/activity';
import { sql } from 'kysely';
import type { Database } from '../../database/connection';
import { selectActivitySources } from './activity-sources';
import { countUnreadItems } from './unread-items';

export const ACTIVITY_PAGE_SIZE = 30;
const PREVIEW_PLACE_COUNT = 2;

type ItemRow = Omit<ActivityItem, 'addedAt'> & { addedAt: Date };

/** Activity is derived from entries when it is read, so a write costs nothing per follower. */
export async function getActivityPage(
  database: Database,
  userId: string,
  cursor: ActivityCursor | undefined,
): Promise<ActivityPage> {
  const rows = await findItemRows(database, userId, cursor, ACTIVITY_PAGE_SIZE + 1);
  const items = rows
    .slice(0, ACTIVITY_PAGE_SIZE)
    .map((row) => ({ ...row, addedAt: row.addedAt.toISOString() }));
  const lastItem = items.at(-1);
  const hasNextPage = lastItem && rows.length > ACTIVITY_PAGE_SIZE;
  return {
    items,
    nextCursor: hasNextPage ? { addedAt: lastItem.addedAt, id: lastItem.id } : null,
    unreadCount: await countUnreadItems(database, userId),
  };
}

async function findItemRows(
  database: Database,
  userId: string,
  cursor: ActivityCursor | undefined,
  limit: number,
): Promise<ItemRow[]> {
  const isAfterCursor = cursor
    ? sql`(added_at, batch_id) < (${new Date(cursor.addedAt)}, ${cursor.id})`
    : sql`true`;

  // Each list contributes at most one page of batches, and only the final page gets previews.
  const { rows } = await sql<ItemRow>`
    with page as (
      select sources.*, batches.*
      from ${selectActivitySources(userId)}
      cross join lateral (
        select added_at, batch_id, count(*) as entry_count
        from list_entries
        where list_id = sources.list_id and added_at > sources.since and ${isAfterCursor}
        group by added_at, batch_id
        order by added_at desc, batch_id desc
        limit ${limit}
      ) as batches
      order by added_at desc, batch_id desc
      limit ${limit}
    )
    select
      batch_id as id,
      json_build_object('id', list_id, 'name', list_name, 'emoji', list_emoji) as list,
      (select display_name from users where id = added_by and reveals_authors) as author_name,
      added_by is not distinct from ${userId} as is_by_viewer,
      added_by is distinct from ${userId} and added_at > last_seen_at as is_unread,
      added_at,
      entry_count,
      places
    from page
    cross join lateral (
      select (array_agg(added_by))[1] as added_by, json_agg(place) as places
      from (
        select added_by, json_build_object(
          'providerPlaceId', provider_place_id,
          'name', name, 'lat', lat, 'lng', lng, 'cuisine', cuisine
        ) as place
        from list_entries
        where (list_id, added_at, batch_id) = (page.list_id, page.added_at, page.batch_id)
        order by name
        limit ${PREVIEW_PLACE_COUNT}
      ) as entries
    ) as preview
    order by added_at desc, batch_id desc
  `.execute(database);
  return rows;
}
