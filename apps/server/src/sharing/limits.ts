import { ApiError } from '@restaurant-list/core/api-error';
import { selectListAccess } from '../access/list-access';
import type { Database } from '../database/connection';
import { countRows } from '../database/count-rows';

// Every sync response lists these, so they bound its size.
export const MAX_MEMBER_COUNT = 200;
export const MAX_SUBSCRIBED_LIST_COUNT = 500;

/** Throws when `userId` already follows or belongs to the maximum number of others' lists. */
export async function checkSubscribedListLimit(database: Database, userId: string): Promise<void> {
  const listCount = await countRows(
    database.selectFrom(selectListAccess(userId)).where('role', '!=', 'owner'),
  );
  if (listCount >= MAX_SUBSCRIBED_LIST_COUNT) {
    const message = `You can follow or join at most ${MAX_SUBSCRIBED_LIST_COUNT} lists`;
    throw new ApiError(409, 'too_many_lists', message);
  }
}

export async function checkMemberLimit(database: Database, listId: string): Promise<void> {
  const memberCount = await countRows(
    database.selectFrom('listMembers').where('listId', '=', listId),
  );
  if (memberCount >= MAX_MEMBER_COUNT) {
    throw new ApiError(
      409,
      'too_many_members',
      `This list already has ${MAX_MEMBER_COUNT} members`,
    );
  }
}
