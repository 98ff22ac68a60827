import type { List, ListHeader, ListRole, Member } from '@restaurant-list/core/list';
import { sql, type InferResult } from 'kysely';
import { selectListAccess } from '../access/list-access';
import type { Database } from '../database/connection';

type ListRow = InferResult<ReturnType<typeof selectLists>>[number];

interface VersionedList {
  list: List;
  version: number;
}

/** Returns every list that `userId` can see, oldest first, with the fields that their role allows. */
export async function findVisibleLists(
  database: Database,
  userId: string,
): Promise<VersionedList[]> {
  const members = sql<Member[]>`array(
    select json_build_object('id', users.id, 'displayName', users.display_name)
    from list_members join users on users.id = list_members.user_id
    where list_members.list_id = lists.id and access.role <> 'follower'
    order by list_members.since, users.id
  )`;
  const rows = await selectLists(database)
    .innerJoin(selectListAccess(userId), 'access.listId', 'lists.id')
    .select(['access.role', members.as('members')])
    .orderBy('lists.createdAt')
    .orderBy('lists.id')
    .execute();
  return rows.map((row) => ({ list: toList(row), version: row.version }));
}

export async function findListHeader(
  database: Database,
  listId: string,
): Promise<ListHeader | undefined> {
  const row = await selectLists(database).where('lists.id', '=', listId).executeTakeFirst();
  return row && toListHeader(row);
}

function selectLists(database: Database) {
  return database
    .selectFrom('lists')
    .innerJoin('users as owner', 'owner.id', 'lists.ownerId')
    .selectAll('lists')
    .select('owner.displayName as ownerName');
}

function toListHeader(row: ListRow): ListHeader {
  return {
    id: row.id,
    name: row.name,
    emoji: row.emoji,
    isCollaborative: row.isCollaborative,
    ownerName: row.ownerName,
    followerCount: row.followerCount,
    createdAt: row.createdAt.toISOString(),
    updatedAt: row.updatedAt.toISOString(),
  };
}

function toList(row: ListRow & { role: ListRole; members: Member[] }): List {
  const { role, ownerId, members, shareToken, inviteToken } = row;
  const header = toListHeader(row);
  switch (role) {
    case 'owner':
      return { ...header, role, ownerId, members, shareToken, inviteToken };
    case 'member':
      return { ...header, role, ownerId, members };
    case 'follower':
      return { ...header, role };
  }
}
