import { activityPageSchema, type ActivityCursor } from '@restaurant-list/core/activity';
import { afterAll, describe, expect, test } from 'vitest';
import { addFollower, addMember, addPlacesToList } from '../../../test/share-list';
import { seedList, submitEdits } from '../../../test/submit-edits';
import { startTestServer, type TestUser } from '../../../test/test-server';
import { ACTIVITY_PAGE_SIZE } from './activity-page';

const server = await startTestServer();
afterAll(() => server.stop());

async function signInAs(displayName: string) {
  const user = await server.signIn();
  await submitEdits(user, { type: 'user.setDisplayName', displayName });
  return user;
}

async function arrangeFollowedList({ isCollaborative = false } = {}) {
  const [owner, follower] = await Promise.all([signInAs('Ada'), signInAs('Ben')]);
  await server.grantPremium(owner.id);
  const listId = await seedList(owner, { name: 'Rome', isCollaborative });
  await addFollower(owner, listId, follower);
  return { owner, follower, listId };
}

async function arrangeCollaborativeList() {
  const { owner, follower, listId } = await arrangeFollowedList({ isCollaborative: true });
  const member = await signInAs('Cleo');
  await addMember(owner, listId, member);
  return { owner, follower, member, listId };
}

async function getActivity(user: TestUser, cursor?: ActivityCursor | null) {
  const { body } = await user.get(`/activity?${new URLSearchParams(cursor ?? {})}`);
  return activityPageSchema.parse(body);
}

async function getPlaceNames(user: TestUser) {
  return (await getActivity(user)).items.map((item) => item.places[0].name);
}

test('additions to several lists come newest first', async () => {
  const { owner, follower, listId } = await arrangeFollowedList();
  const otherListId = await seedList(owner);
  await addFollower(owner, otherListId, follower);
  await addPlacesToList(owner, listId, ['First']);
  await addPlacesToList(owner, otherListId, ['Second']);
  await addPlacesToList(owner, listId, ['Third']);
  expect(await getPlaceNames(follower)).toEqual(['Third', 'Second', 'First']);
});

test('entries from before the follow are left out', async () => {
  const { owner, listId } = await arrangeFollowedList();
  const lateFollower = await server.signIn();
  await addPlacesToList(owner, listId, ['Earlier']);
  await addFollower(owner, listId, lateFollower);
  await addPlacesToList(owner, listId, ['Later']);
  expect(await getPlaceNames(lateFollower)).toEqual(['Later']);
});

test("the user's own ordinary lists are left out", async () => {
  const { owner, listId } = await arrangeFollowedList();
  await addPlacesToList(owner, listId, ['Sole']);
  expect(await getPlaceNames(owner)).toEqual([]);
});

test('unfollowing removes the items of the list', async () => {
  const { owner, follower, listId } = await arrangeFollowedList();
  await addPlacesToList(owner, listId, ['Sole']);
  await follower.delete(`/lists/${listId}/follow`);
  expect(await getActivity(follower)).toEqual({ items: [], nextCursor: null, unreadCount: 0 });
});

test('a bulk addition is one item with its count', async () => {
  const { owner, follower, listId } = await arrangeFollowedList();
  await addPlacesToList(
    owner,
    listId,
    Array.from({ length: 40 }, (_, index) => `Place ${index}`),
  );
  expect(await getActivity(follower)).toMatchObject({
    items: [{ entryCount: 40 }],
    unreadCount: 1,
  });
});

test('paging returns each item once, also when all have the same time', async () => {
  const { owner, follower, listId } = await arrangeFollowedList();
  const names = Array.from({ length: ACTIVITY_PAGE_SIZE + 5 }, (_, index) => `Place ${index}`);
  await addPlacesToList(owner, listId, names);
  await server.database
    .updateTable('listEntries')
    .set(({ fn }) => ({ batchId: fn('gen_random_uuid') }))
    .where('listId', '=', listId)
    .execute();

  const firstPage = await getActivity(follower);
  const lastPage = await getActivity(follower, firstPage.nextCursor);

  const pagedNames = [...firstPage.items, ...lastPage.items].map((item) => item.places[0].name);
  expect(pagedNames.toSorted()).toEqual(names.toSorted());
  expect(lastPage.nextCursor).toBeNull();
});

describe('the author', () => {
  test('of an ordinary list is named to followers', async () => {
    const { owner, follower, listId } = await arrangeFollowedList();
    await addPlacesToList(owner, listId, ['Sole']);
    expect((await getActivity(follower)).items).toMatchObject([{ authorName: 'Ada' }]);
  });

  test('in a collaborative list is named to its owner', async () => {
    const { owner, member, listId } = await arrangeCollaborativeList();
    await addPlacesToList(member, listId, ['Sole']);
    expect((await getActivity(owner)).items).toMatchObject([{ authorName: 'Cleo' }]);
  });

  test('in a collaborative list is hidden from followers', async () => {
    const { follower, member, listId } = await arrangeCollaborativeList();
    await addPlacesToList(member, listId, ['Sole']);
    expect((await getActivity(follower)).items).toMatchObject([{ authorName: null }]);
  });
});

describe('unread items', () => {
  test.each(['owner', 'member', 'follower'] as const)(
    'of the %s are those after the seen mark',
    async (role) => {
      const { listId, ...users } = await arrangeCollaborativeList();
      const viewer = users[role];
      const author = role === 'owner' ? users.member : users.owner;
      await addPlacesToList(author, listId, ['Seen']);
      const until = (await getActivity(viewer)).items[0]?.addedAt;
      await addPlacesToList(author, listId, ['Unseen']);

      await viewer.post('/activity/seen', { until });

      expect(await getActivity(viewer)).toMatchObject({
        items: [{ isUnread: true }, { isUnread: false }],
        unreadCount: 1,
      });
    },
  );

  test("exclude the user's own additions", async () => {
    const { member, listId } = await arrangeCollaborativeList();
    await addPlacesToList(member, listId, ['Sole']);
    expect(await getActivity(member)).toMatchObject({
      items: [{ isByViewer: true, isUnread: false }],
      unreadCount: 0,
    });
  });

  test('are not hidden by a seen mark in the future', async () => {
    const { owner, follower, listId } = await arrangeFollowedList();
    await follower.post('/activity/seen', { until: '9999-01-01T00:00:00Z' });
    await addPlacesToList(owner, listId, ['Sole']);
    expect((await getActivity(follower)).unreadCount).toBe(1);
  });
});
