import type { Database } from '../src/database/connection';

// These write the rows directly, for tests that are not about links and invites.

export async function addMember(database: Database, listId: string, userId: string) {
  await database.insertInto('listMembers').values(buildRelation(listId, userId)).execute();
}

export async function addFollower(database: Database, listId: string, userId: string) {
  await database.insertInto('follows').values(buildRelation(listId, userId)).execute();
  await database
    .updateTable('lists')
    .set((builder) => ({ followerCount: builder('followerCount', '+', 1) }))
    .where('id', '=', listId)
    .execute();
}

function buildRelation(listId: string, userId: string) {
  return { listId, userId, since: new Date(), lastSeenAt: new Date() };
}
