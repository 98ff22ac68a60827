import type { ListRole } from '@restaurant-list/core/list';
import { sql, type AliasedRawBuilder } from 'kysely';
import type { Database } from '../database/connection';
import { NotFoundError } from '../http/errors';
import type { ScopeTransaction } from '../sync/scope-transaction';

/** The roles that may add entries. */
export const EDITOR_ROLES: ListRole[] = ['owner', 'member'];

/** A subquery named `access`, with the highest role of `userId` in each list that they can see. */
export function selectListAccess(
  userId: string,
): AliasedRawBuilder<{ listId: string; role: ListRole }, 'access'> {
  return sql<{ listId: string; role: ListRole }>`(
    select distinct on (list_id) list_id, role
    from (
      select id as list_id, 'owner' as role, 1 as rank from lists where owner_id = ${userId}
      union all select list_id, 'member', 2 from list_members where user_id = ${userId}
      union all select list_id, 'follower', 3 from follows where user_id = ${userId}
    ) as roles
    order by list_id, rank
  )`.as('access');
}

export async function findListRole(
  database: Database,
  userId: string,
  listId: string,
): Promise<ListRole | undefined> {
  const access = await database
    .selectFrom(selectListAccess(userId))
    .select('role')
    .where('listId', '=', listId)
    .executeTakeFirst();
  return access?.role;
}

/** Locks the list and returns the user's role. A missing and a forbidden list throw the same 404. */
export async function requireListRole(
  transaction: ScopeTransaction,
  listId: string,
  allowedRoles: ListRole[],
): Promise<ListRole> {
  await transaction.lockLists([listId]);
  const role = await findListRole(transaction.database, transaction.userId, listId);
  if (!role || !allowedRoles.includes(role)) {
    throw new NotFoundError('This list is no longer available');
  }
  return role;
}
