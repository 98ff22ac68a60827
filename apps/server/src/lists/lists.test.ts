import { randomUUID } from 'node:crypto';
import type { Edit } from '@restaurant-list/core/edit';
import { afterAll, beforeEach, describe, expect, test } from 'vitest';
import { addFollower, addMember } from '../../test/share-list';
import {
  downloadCollection,
  seedList,
  seedPlaces,
  sendSync,
  submitEdit,
  submitEdits,
} from '../../test/submit-edits';
import { startTestServer, type TestUser } from '../../test/test-server';

const server = await startTestServer();
afterAll(() => server.stop());

let owner: TestUser;
beforeEach(async () => {
  owner = await server.signIn();
});

function buildCreation(isCollaborative = false, listId: string = randomUUID()): Edit {
  return { type: 'list.create', listId, name: 'Noodles', emoji: '🍜', isCollaborative };
}

async function getEntryNames(listId: string) {
  const { entries } = await downloadCollection(owner);
  return entries
    .filter((entry) => entry.listId === listId)
    .map((entry) => entry.placeRef.name)
    .sort();
}

describe('creating a list', () => {
  test('cap races: parallel requests give a free user two lists', async () => {
    await Promise.all(Array.from({ length: 6 }, () => submitEdit(owner, buildCreation())));

    expect((await sendSync(owner)).lists).toHaveLength(2);
  });

  test('a collaborative list needs Premium', async () => {
    expect(await submitEdit(owner, buildCreation(true))).toMatchObject({
      code: 'premium_required',
    });
  });

  test("the id of another user's list is refused", async () => {
    const listId = await seedList(await server.signIn());

    expect(await submitEdit(owner, buildCreation(false, listId))).toMatchObject({
      status: 'refused',
    });
  });
});

test('a new name and a new emoji from two devices both apply', async () => {
  const listId = await seedList(owner);
  await submitEdits(
    owner,
    { type: 'list.update', listId, name: 'Tacos' },
    { type: 'list.update', listId, emoji: '🌮' },
  );

  expect((await sendSync(owner)).lists).toMatchObject([{ name: 'Tacos', emoji: '🌮' }]);
});

test('deleting a list keeps its places', async () => {
  const places = await seedPlaces(owner, [{}]);
  const listId = await seedList(owner, { places });
  await submitEdits(owner, { type: 'list.delete', listId });

  expect(await downloadCollection(owner)).toMatchObject({ lists: [], entries: [], places });
});

test('deleting a list succeeds a second time', async () => {
  const deletion: Edit = { type: 'list.delete', listId: await seedList(owner) };
  await submitEdits(owner, deletion);

  expect(await submitEdit(owner, deletion)).toMatchObject({ status: 'applied' });
});

test('adding a place twice gives one entry', async () => {
  const [place] = await seedPlaces(owner, [{ name: 'Sole' }]);
  const listId = await seedList(owner, { places: [place, place] });
  await submitEdits(owner, {
    type: 'list.addEntries',
    listId,
    providerPlaceIds: [place.providerPlaceId],
  });

  expect(await getEntryNames(listId)).toEqual(['Sole']);
});

describe('a list with a member', () => {
  let member: TestUser;
  let listId: string;

  beforeEach(async () => {
    member = await server.signIn();
    const places = await seedPlaces(owner, [
      { providerPlaceId: 'p_owner', name: 'By owner', note: 'Private' },
    ]);
    await server.grantPremium(owner.id);
    listId = await seedList(owner, { places, isCollaborative: true });
    await addMember(owner, listId, member);
    await seedPlaces(member, [{ providerPlaceId: 'p_member', name: 'By member' }]);
    await submitEdits(member, { type: 'list.addEntries', listId, providerPlaceIds: ['p_member'] });
  });

  const buildRemoval = (id: string): Edit => ({
    type: 'list.removeEntries',
    listId,
    providerPlaceIds: [id],
  });
  const buildMove = (targetListId: string): Edit => ({
    type: 'list.moveEntries',
    listId,
    targetListId,
    providerPlaceIds: ['p_member'],
  });

  test('the member removes their own entry', async () => {
    await submitEdits(member, buildRemoval('p_member'));

    expect(await getEntryNames(listId)).toEqual(['By owner']);
  });

  test("the member cannot remove the owner's entry", async () => {
    expect(await submitEdit(member, buildRemoval('p_owner'))).toMatchObject({ code: 'forbidden' });
  });

  test("the owner moves the member's entry to another list", async () => {
    const targetListId = await seedList(owner);
    await submitEdits(owner, buildMove(targetListId));

    expect(await getEntryNames(listId)).toEqual(['By owner']);
    expect(await getEntryNames(targetListId)).toEqual(['By member']);
  });

  test('a move to a deleted list removes nothing', async () => {
    await submitEdit(owner, buildMove(randomUUID()));

    expect(await getEntryNames(listId)).toEqual(['By member', 'By owner']);
  });

  test('deleting a place removes only the entries that its owner added', async () => {
    await seedPlaces(member, [{ providerPlaceId: 'p_owner' }]);
    await submitEdits(member, { type: 'place.delete', providerPlaceIds: ['p_owner', 'p_member'] });

    expect(await getEntryNames(listId)).toEqual(['By owner']);
  });

  test('a removed member can no longer change their entries', async () => {
    await owner.delete(`/lists/${listId}/members/${member.id}`);
    await submitEdits(member, { type: 'place.delete', providerPlaceIds: ['p_member'] });

    expect(await getEntryNames(listId)).toEqual(['By member', 'By owner']);
  });

  test('follower privacy: a follower gets no note, address, token or user id', async () => {
    const follower = await server.signIn();
    await addFollower(owner, listId, follower);

    const responseText = JSON.stringify(await sendSync(follower));
    expect(responseText).toContain('By owner');
    expect(responseText).not.toMatch(new RegExp(`Private|Via Roma|Token|${owner.id}|${member.id}`));
  });
});
