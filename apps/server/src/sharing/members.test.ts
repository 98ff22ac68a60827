import { sql } from 'kysely';
import { afterAll, describe, expect, test } from 'vitest';
import { buildPlaceDetails, buildVisit } from '../../test/builders';
import { addFollower, addMember, addPlacesToList, createLinkToken } from '../../test/share-list';
import { downloadCollection, seedList, submitEdits } from '../../test/submit-edits';
import { startTestServer } from '../../test/test-server';
import { MAX_MEMBER_COUNT } from './limits';
import { MAX_GUESSES_PER_USER } from './token-guard';

const server = await startTestServer();
afterAll(() => server.stop());

async function arrangeInvite() {
  const [owner, friend] = await Promise.all([server.signIn(), server.signIn()]);
  await server.grantPremium(owner.id);
  const listId = await seedList(owner, { name: 'Rome', isCollaborative: true });
  return { owner, friend, listId, token: await createLinkToken(owner, listId, 'invite') };
}

async function fillWithMembers(listId: string) {
  await sql`
      with created as (
        insert into users (import_month, created_at)
        select '2026-01', now() from generate_series(1, ${MAX_MEMBER_COUNT})
        returning id
      )
      insert into list_members (list_id, user_id, since, last_seen_at)
      select ${listId}, id, now(), now() from created
    `.execute(server.database);
}

describe('an invite', () => {
  test('needs a collaborative list', async () => {
    const owner = await server.signIn();
    const listId = await seedList(owner);
    expect((await owner.post(`/lists/${listId}/links/invite`)).body.code).toBe('not_collaborative');
  });

  test('shows the size of the list without its entries', async () => {
    const { owner, friend, listId, token } = await arrangeInvite();
    await addPlacesToList(owner, listId, ['Sole', 'Luna']);
    expect((await friend.get(`/invites/${token}`)).body).toEqual({
      list: expect.objectContaining({ name: 'Rome' }),
      role: null,
      entryCount: 2,
    });
  });

  test('cannot be replaced by a share token', async () => {
    const { owner, friend, listId } = await arrangeInvite();
    const shareToken = await createLinkToken(owner, listId, 'share');
    expect((await friend.post(`/invites/${shareToken}/join`)).status).toBe(404);
  });

  test('stops working when it is revoked', async () => {
    const { owner, friend, listId, token } = await arrangeInvite();
    await owner.post(`/lists/${listId}/links/invite/revoke`, { removeFollowers: false });
    expect((await friend.post(`/invites/${token}/join`)).status).toBe(404);
  });

  test("still works after the owner's Premium lapses", async () => {
    const { owner, friend, token } = await arrangeInvite();
    await server.grantPremium(owner.id, -1);
    await friend.post(`/invites/${token}/join`);
    expect((await downloadCollection(friend)).lists).toMatchObject([{ role: 'member' }]);
  });
});

describe('joining', () => {
  test('adds one member for parallel requests', async () => {
    const { owner, friend, token } = await arrangeInvite();
    const responses = await Promise.all([1, 2].map(() => friend.post(`/invites/${token}/join`)));
    expect(responses).toMatchObject([{ status: 204 }, { status: 204 }]);
    expect((await downloadCollection(owner)).lists).toMatchObject([
      { members: [{ id: friend.id }] },
    ]);
  });

  test('turns a follower into a member', async () => {
    const { owner, friend, listId } = await arrangeInvite();
    await addFollower(owner, listId, friend);
    await addMember(owner, listId, friend);
    expect((await downloadCollection(friend)).lists).toMatchObject([
      { role: 'member', followerCount: 0 },
    ]);
  });

  test('is refused when the list is full', async () => {
    const { friend, listId, token } = await arrangeInvite();
    await fillWithMembers(listId);
    expect((await friend.post(`/invites/${token}/join`)).body.code).toBe('too_many_members');
  });

  test('a full list does not count as guessing its token', async () => {
    const { friend, listId, token } = await arrangeInvite();
    await fillWithMembers(listId);
    for (let count = 0; count < MAX_GUESSES_PER_USER; count++) {
      await friend.post(`/invites/${token}/join`);
    }
    expect((await friend.get(`/invites/${token}`)).status).toBe(200);
  });

  test('lets a free user with two lists add a place', async () => {
    const { owner, friend, listId } = await arrangeInvite();
    await seedList(friend);
    await seedList(friend);
    await addMember(owner, listId, friend);
    await addPlacesToList(friend, listId, ['Luna']);
    expect((await downloadCollection(owner)).entries).toMatchObject([
      { placeRef: { name: 'Luna' }, addedBy: friend.id },
    ]);
  });
});

test("a member's visit to the owner's place stays out of the owner's history", async () => {
  const { owner, friend, listId } = await arrangeInvite();
  await addMember(owner, listId, friend);
  const details = buildPlaceDetails({ name: 'Sole' });
  const { providerPlaceId } = details;
  await submitEdits(
    owner,
    { type: 'place.save', details, source: 'manual' },
    { type: 'list.addEntries', listId, providerPlaceIds: [providerPlaceId] },
  );

  await submitEdits(
    friend,
    { type: 'place.save', details, source: 'manual' },
    { type: 'visit.log', visit: buildVisit(providerPlaceId), timeZone: 'UTC' },
  );

  expect((await downloadCollection(friend)).visits).toHaveLength(1);
  expect((await downloadCollection(owner)).visits).toEqual([]);
});

describe('leaving', () => {
  test('removes the list from the manifest', async () => {
    const { owner, friend, listId } = await arrangeInvite();
    await addMember(owner, listId, friend);
    await friend.delete(`/lists/${listId}/membership`);
    expect((await downloadCollection(friend)).lists).toEqual([]);
  });

  test("keeps the member's entries in the list", async () => {
    const { owner, friend, listId } = await arrangeInvite();
    await addMember(owner, listId, friend);
    await addPlacesToList(friend, listId, ['Luna']);
    await friend.delete(`/lists/${listId}/membership`);
    expect((await downloadCollection(owner)).entries).toHaveLength(1);
  });
});

test('a removed member cannot join again by the old invite', async () => {
  const { owner, friend, listId, token } = await arrangeInvite();
  await addMember(owner, listId, friend);
  await owner.delete(`/lists/${listId}/members/${friend.id}`);
  expect((await friend.post(`/invites/${token}/join`)).body.message).toBe(
    'This invite is no longer valid',
  );
});
