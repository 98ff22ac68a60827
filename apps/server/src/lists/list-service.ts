import { ApiError } from '@restaurant-list/core/api-error';
import type { EditOf } from '@restaurant-list/core/edit';
import {
  canCreateCollaborativeList,
  canCreateList,
  FREE_LIST_CAP,
} from '@restaurant-list/core/plan';
import { requireListRole, selectListAccess } from '../access/list-access';
import { getUser } from '../account/users';
import { countRows } from '../database/count-rows';
import type { ScopeTransaction } from '../sync/scope-transaction';
import { writeEntries } from './entry-queries';

/** Throws a 402, before any write, when the user's plan does not allow the list. */
export async function createList(
  transaction: ScopeTransaction,
  { listId, name, emoji, isCollaborative }: Omit<EditOf<'list.create'>, 'type'>,
): Promise<void> {
  const { database, userId, now } = transaction;
  const { plan } = await getUser(database, userId, now);
  const ownedListCount = await countRows(
    database.selectFrom('lists').where('ownerId', '=', userId),
  );
  if (isCollaborative && !canCreateCollaborativeList(plan)) {
    throw new ApiError(402, 'premium_required', 'Collaborative lists need Premium');
  }
  if (!canCreateList(plan, ownedListCount)) {
    throw new ApiError(402, 'list_cap_reached', `The free plan includes ${FREE_LIST_CAP} lists`);
  }

  await database
    .insertInto('lists')
    .values({
      id: listId,
      ownerId: userId,
      name,
      emoji,
      isCollaborative,
      createdAt: now,
      updatedAt: now,
    })
    .onConflict((conflict) => conflict.doNothing())
    .returning('id')
    .executeTakeFirstOrThrow(() => new ApiError(409, 'list_exists', 'This list already exists'));
  await transaction.lockLists([listId]);
  transaction.incrementListVersion(listId);
  transaction.incrementUserVersion();
}

export async function updateList(
  transaction: ScopeTransaction,
  { listId, name, emoji }: EditOf<'list.update'>,
): Promise<void> {
  await requireListRole(transaction, listId, ['owner']);
  await transaction.database
    .updateTable('lists')
    .set({ name, emoji, updatedAt: transaction.now })
    .where('id', '=', listId)
    .execute();
  transaction.incrementListVersion(listId);
}

/** Its entries, members and followers go with it. The places stay saved. */
export async function deleteList(transaction: ScopeTransaction, listId: string): Promise<void> {
  await transaction.lockLists([listId]);
  const { database } = transaction;
  const list = await database
    .selectFrom('lists')
    .select('id')
    .where('id', '=', listId)
    .executeTakeFirst();
  // Two devices may both delete a list.
  if (!list) return;

  await requireListRole(transaction, listId, ['owner']);
  await database.deleteFrom('lists').where('id', '=', listId).execute();
  transaction.incrementListVersion(listId);
  transaction.incrementUserVersion();
}

/** Prepares every list that the user touched for the deletion of their row, which cascades. */
export async function detachUserFromLists(transaction: ScopeTransaction): Promise<void> {
  const { database, userId } = transaction;
  const authoredEntries = database.selectFrom('listEntries').where('addedBy', '=', userId);
  const lists = await database
    .selectFrom(selectListAccess(userId))
    .select('listId')
    .union(authoredEntries.select('listId'))
    .execute();
  const lockedListIds = await transaction.lockLists(lists.map((list) => list.listId));
  for (const listId of lockedListIds) transaction.incrementListVersion(listId);

  const entriesInOtherLists = await authoredEntries
    .innerJoin('lists', 'lists.id', 'listEntries.listId')
    .where('lists.ownerId', '!=', userId)
    .selectAll('listEntries')
    .execute();
  await writeEntries(
    transaction,
    entriesInOtherLists.map((entry) => ({ ...entry, addedBy: null })),
  );
  await database
    .updateTable('lists')
    .set((eb) => ({ followerCount: eb('followerCount', '-', 1) }))
    .where('id', 'in', database.selectFrom('follows').select('listId').where('userId', '=', userId))
    .execute();
}
