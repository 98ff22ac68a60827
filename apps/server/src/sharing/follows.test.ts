import { sql } from 'kysely';
import { afterAll, describe, expect, test } from 'vitest';
import { addFollower, addPlacesToList, createLinkToken } from '../../test/share-list';
import { downloadCollection, seedList, submitEdits } from '../../test/submit-edits';
import { startTestServer } from '../../test/test-server';
import { MAX_SUBSCRIBED_LIST_COUNT } from './limits';

const server = await startTestServer();
afterAll(() => server.stop());

async function arrangeSharedList() {
  const [owner, friend] = await Promise.all([server.signIn(), server.signIn()]);
  const listId = await seedList(owner, { name: 'Rome' });
  await addPlacesToList(owner, listId, ['Trattoria Sole']);
  return { owner, friend, listId, token: await createLinkToken(owner, listId, 'share') };
}

describe('a share link', () => {
  test('has a token of 22 URL-safe characters', async () => {
    const { token } = await arrangeSharedList();
    expect(token).toMatch(/^[\w-]{22}$/);
  });

  test('stays the same when it is requested again', async () => {
    const { owner, listId, token } = await arrangeSharedList();
    expect(await createLinkToken(owner, listId, 'share')).toBe(token);
  });

  test('shows only the placeRef and time of each entry', async () => {
    const { friend, listId, token } = await arrangeSharedList();
    const { body } = await friend.get(`/shares/${token}`);
    expect(body.entries).toEqual([
      {
        listId,
        placeRef: {
          providerPlaceId: expect.any(String),
          name: 'Trattoria Sole',
          lat: expect.any(Number),
          lng: expect.any(Number),
          cuisine: expect.any(String),
        },
        addedBy: null,
        addedAt: expect.any(String),
      },
    ]);
  });

  test('stops working when its list is deleted', async () => {
    const { owner, friend, listId, token } = await arrangeSharedList();
    await submitEdits(owner, { type: 'list.delete', listId });
    expect((await friend.get(`/shares/${token}`)).body.message).toBe(
      'This list is no longer shared',
    );
  });
});

describe('following', () => {
  test('downloads the list with its earlier entries', async () => {
    const { friend, token } = await arrangeSharedList();
    await friend.post(`/shares/${token}/follow`);
    expect(await downloadCollection(friend)).toMatchObject({
      lists: [{ name: 'Rome', role: 'follower' }],
      entries: [{ placeRef: { name: 'Trattoria Sole' } }],
    });
  });

  test('counts one follower for parallel requests', async () => {
    const { owner, friend, token } = await arrangeSharedList();
    await Promise.all([1, 2, 3].map(() => friend.post(`/shares/${token}/follow`)));
    expect((await downloadCollection(owner)).lists).toMatchObject([{ followerCount: 1 }]);
  });

  test('does nothing for the owner', async () => {
    const { owner, token } = await arrangeSharedList();
    await owner.post(`/shares/${token}/follow`);
    expect((await downloadCollection(owner)).lists).toMatchObject([{ followerCount: 0 }]);
  });

  test('is refused past the limit of subscribed lists', async () => {
    const { owner, friend, token } = await arrangeSharedList();
    await sql`
      with created as (
        insert into lists (id, owner_id, name, emoji, is_collaborative, created_at, updated_at)
        select gen_random_uuid(), ${owner.id}, 'List', '🍝', false, now(), now()
        from generate_series(1, ${MAX_SUBSCRIBED_LIST_COUNT})
        returning id
      )
      insert into follows (list_id, user_id, since, last_seen_at)
      select id, ${friend.id}, now(), now() from created
    `.execute(server.database);
    expect((await friend.post(`/shares/${token}/follow`)).body.code).toBe('too_many_lists');
  });
});

describe('unfollowing', () => {
  test('removes the list from the manifest', async () => {
    const { owner, friend, listId } = await arrangeSharedList();
    await addFollower(owner, listId, friend);
    await friend.delete(`/lists/${listId}/follow`);
    expect((await downloadCollection(friend)).lists).toEqual([]);
  });

  test('twice lowers the follower count once', async () => {
    const { owner, friend, listId } = await arrangeSharedList();
    await addFollower(owner, listId, friend);
    await friend.delete(`/lists/${listId}/follow`);
    await friend.delete(`/lists/${listId}/follow`);
    expect((await downloadCollection(owner)).lists).toMatchObject([{ followerCount: 0 }]);
  });
});

describe('revoking', () => {
  async function arrangeRevocation(removeFollowers: boolean) {
    const { owner, friend, listId, token } = await arrangeSharedList();
    await addFollower(owner, listId, friend);
    const { body } = await owner.post(`/lists/${listId}/links/share/revoke`, { removeFollowers });
    return { owner, friend, oldToken: token, newToken: body.token };
  }

  test('invalidates the old link', async () => {
    const { friend, oldToken } = await arrangeRevocation(false);
    expect(await friend.get(`/shares/${oldToken}`)).toMatchObject({
      status: 404,
      body: { message: 'This list is no longer shared' },
    });
  });

  test('creates a new link', async () => {
    const { friend, newToken } = await arrangeRevocation(false);
    expect((await friend.get(`/shares/${newToken}`)).body.list.name).toBe('Rome');
  });

  test('can keep the followers', async () => {
    const { friend } = await arrangeRevocation(false);
    expect((await downloadCollection(friend)).lists).toHaveLength(1);
  });

  test('can remove the followers', async () => {
    const { owner, friend } = await arrangeRevocation(true);
    expect((await downloadCollection(friend)).lists).toEqual([]);
    expect((await downloadCollection(owner)).lists).toMatchObject([{ followerCount: 0 }]);
  });

  test('keeps a removed follower from following again by the old link', async () => {
    const { friend, oldToken } = await arrangeRevocation(true);
    expect((await friend.post(`/shares/${oldToken}/follow`)).status).toBe(404);
  });
});
