import type { LinkKind } from '@restaurant-list/core/sharing';
import type { PlaceDetails } from '@restaurant-list/core/place';
import { seedPlaces, submitEdits } from './submit-edits';
import type { TestUser } from './test-server';

async function postOrThrow(user: TestUser, path: string) {
  const response = await user.post(path);
  if (response.status >= 400) throw new Error(`POST ${path} returned ${response.status}`);
  return response.body;
}

export async function createLinkToken(
  owner: TestUser,
  listId: string,
  kind: LinkKind,
): Promise<string> {
  return (await postOrThrow(owner, `/lists/${listId}/links/${kind}`)).token;
}

export async function addFollower(owner: TestUser, listId: string, follower: TestUser) {
  await postOrThrow(follower, `/shares/${await createLinkToken(owner, listId, 'share')}/follow`);
}

export async function addMember(owner: TestUser, listId: string, member: TestUser) {
  await postOrThrow(member, `/invites/${await createLinkToken(owner, listId, 'invite')}/join`);
}

/** Saves a place for each of `names`, and adds them to the list in one edit. */
export async function addPlacesToList(
  user: TestUser,
  listId: string,
  names: string[],
): Promise<PlaceDetails[]> {
  const places = await seedPlaces(
    user,
    names.map((name) => ({ name })),
  );
  const providerPlaceIds = places.map((place) => place.providerPlaceId);
  await submitEdits(user, { type: 'list.addEntries', listId, providerPlaceIds });
  return places;
}
