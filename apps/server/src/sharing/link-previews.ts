import type { Invite, LinkKind, SharedList } from '@restaurant-list/core/sharing';
import { requireLinkedListId } from '../access/link-access';
import { findListRole } from '../access/list-access';
import type { Database } from '../database/connection';
import { NotFoundError } from '../http/errors';
import { toListEntry } from '../lists/entry-queries';

export async function getSharedList(
  database: Database,
  userId: string,
  token: string,
): Promise<SharedList> {
  const { list, role } = await getLinkedList(database, userId, 'share', token);
  const rows = await database
    .selectFrom('listEntries')
    .selectAll()
    .where('listId', '=', list.id)
    .orderBy('version')
    .execute();
  return { list, role, entries: rows.map((row) => toListEntry(row, 'follower')) };
}

export async function getInvite(
  database: Database,
  userId: string,
  token: string,
): Promise<Invite> {
  const { list, role } = await getLinkedList(database, userId, 'invite', token);
  const { entryCount } = await database
    .selectFrom('listEntries')
    .select(({ fn }) => fn.countAll<number>().as('entryCount'))
    .where('listId', '=', list.id)
    .executeTakeFirstOrThrow();
  return { list, role, entryCount };
}

async function getLinkedList(database: Database, userId: string, kind: LinkKind, token: string) {
  const listId = await requireLinkedListId(database, kind, token);
  const { createdAt, updatedAt, ...header } = await database
    .selectFrom('lists')
    .innerJoin('users', 'users.id', 'lists.ownerId')
    .select(['lists.id', 'name', 'emoji', 'isCollaborative', 'followerCount'])
    .select(['users.displayName as ownerName', 'lists.createdAt', 'lists.updatedAt'])
    .where('lists.id', '=', listId)
    .executeTakeFirstOrThrow(() => new NotFoundError());
  return {
    list: { ...header, createdAt: createdAt.toISOString(), updatedAt: updatedAt.toISOString() },
    role: (await findListRole(database, userId, listId)) ?? null,
  };
}
