import type { Invite, LinkKind, SharedList } from '@restaurant-list/core/sharing';
import { requireLinkedListId } from '../access/link-access';
import { findListRole } from '../access/list-access';
import type { Database } from '../database/connection';
import { countRows } from '../database/count-rows';
import { NotFoundError } from '../http/errors';
import { selectEntries, toListEntry } from '../lists/entry-queries';
import { findListHeader } from '../lists/list-queries';

export async function getSharedList(
  database: Database,
  userId: string,
  token: string,
): Promise<SharedList> {
  const { list, role } = await getLinkedList(database, userId, 'share', token);
  const rows = await selectEntries(database, list.id).orderBy('version').execute();
  return { list, role, entries: rows.map((row) => toListEntry(row, 'follower')) };
}

export async function getInvite(
  database: Database,
  userId: string,
  token: string,
): Promise<Invite> {
  const { list, role } = await getLinkedList(database, userId, 'invite', token);
  const entryCount = await countRows(
    database.selectFrom('listEntries').where('listId', '=', list.id),
  );
  return { list, role, entryCount };
}

async function getLinkedList(database: Database, userId: string, kind: LinkKind, token: string) {
  const listId = await requireLinkedListId(database, kind, token);
  const list = await findListHeader(database, listId);
  if (!list) throw new NotFoundError();
  return { list, role: (await findListRole(database, userId, listId)) ?? null };
}
