import type { List, Member } from '@restaurant-list/core/list';
import { sql, type InferResult } from 'kysely';
import { selectListAccess } from '../access/list-access';
import type { Database } from '../database/connection';

export interface VersionedList {
  list: List;
  version: number;
}

/** Returns every list that `userId` can see, oldest first, with the fields that their role allows. */
export async function findVisibleLists(
  database: Database,
  userId: string,
): Promise<VersionedList[]> {
  const rows = await selectVisibleLists(database, userId).execute();
  return rows.map((row) => ({ list: toList(row), version: row.version }));
}

function selectVisibleLists(database: Database, userId: string) {
  const members = sql<Member[]>`array(
    select json_build_object('id', users.id, 'displayName', users.display_name)
    from list_members join users on users.id = list_members.user_id
    where list_members.list_id = lists.id and access.role <> 'follower'
    order by list_members.since, users.id
  )`;
  return database
    .selectFrom(selectListAccess(userId))
    .innerJoin('lists', 'lists.id', 'access.listId')
    .innerJoin('users as owner', 'owner.id', 'lists.ownerId')
    .selectAll('lists')
    .select(['access.role', 'owner.displayName as ownerName', members.as('members')])
    .orderBy('lists.createdAt')
    .orderBy('lists.id');
}

function toList(row: InferResult<ReturnType<typeof selectVisibleLists>>[number]): List {
  const { role, ownerId, members, shareToken, inviteToken } = row;
  const header = {
    id: row.id,
    name: row.name,
    emoji: row.emoji,
    isCollaborative: row.isCollaborative,
    ownerName: row.ownerName,
    followerCount: row.followerCount,
    createdAt: row.createdAt.toISOString(),
    updatedAt: row.updatedAt.toISOString(),
  };
  switch (role) {
    case 'owner':
      return { ...header, role, ownerId, members, shareToken, inviteToken };
    case 'member':
      return { ...header, role, ownerId, members };
    case 'follower':
      return { ...header, role };
  }
}
