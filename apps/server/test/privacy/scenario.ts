import { randomUUID } from 'node:crypto';
import type { PlaceSave } from '@restaurant-list/core/place-merge';
import { savePlaces } from '../../src/places/place-service';
import { runScopeTransaction, type ScopeTransaction } from '../../src/sync/scope-transaction';
import { addVisits } from '../../src/visits/visit-service';
import { buildPlaceDetails, buildVisit } from '../builders';
import { seedImportJob } from '../import-fixtures';
import { seedUser } from '../seed-user';
import { addFollower, addMember, createLinkToken } from '../share-list';
import { seedList } from '../submit-edits';
import type { TestServer, TestUser } from '../test-server';

/** From the least access to the most, so that the owner's deletions come last. */
export const ROLES = [
  'signedOut',
  'stranger',
  'removedMember',
  'linkHolder',
  'follower',
  'member',
  'owner',
] as const;
export type Role = (typeof ROLES)[number];

/** The result of each role. `others` covers the roles that have no key. */
export type ResultsByRole<Result> = Partial<Record<Role, Result>> & { others: Result };

// Every account has records with these ids, so a query that omits its user filter is detected.
export const LISTED_PLACE = buildPlaceDetails({ name: 'Sole' });
export const UNLISTED_PLACE = buildPlaceDetails({ name: 'Luna' });
export const VISIT = buildVisit(LISTED_PLACE.providerPlaceId);

export const MARKER_PATTERN = /private-[a-z]+-[a-z]+/g;

/** Returns text for a `field` that only the account with `role` may receive. */
export function buildMarker(role: Role, field = '') {
  return `private-${role.toLowerCase()}-${field}`;
}

export type Scenario = Awaited<ReturnType<typeof createScenario>>;
export type Actor = TestUser & { role: Role };

/** Creates a collaborative list, and an account with private data for each role. */
export async function createScenario(server: TestServer) {
  const actors = {} as Record<Role, Actor>;
  for (const role of ROLES) actors[role] = await createActor(server, role);
  const { owner, member, follower, removedMember } = actors;

  await server.grantPremium(owner.id);
  const listId = await seedList(owner, { isCollaborative: true, places: [LISTED_PLACE] });
  const privateListId = await seedList(owner, { name: buildMarker('owner', 'list') });
  await addFollower(owner, listId, follower);
  await addMember(owner, listId, member);
  await addMember(owner, listId, removedMember);
  const revokedInviteToken = await createLinkToken(owner, listId, 'invite');
  await owner.delete(`/lists/${listId}/members/${removedMember.id}`);
  const tokens = {
    share: await createLinkToken(owner, listId, 'share'),
    invite: await createLinkToken(owner, listId, 'invite'),
  };
  const importId = await seedImportJob(server, owner.id, buildMarker('owner', 'caption'));
  return { server, actors, listId, privateListId, importId, tokens, revokedInviteToken };
}

async function createActor(server: TestServer, role: Role): Promise<Actor> {
  const email = `${buildMarker(role, 'email')}+${randomUUID()}@example.com`;
  if (role === 'signedOut') {
    return { role, email, id: randomUUID(), token: '', ...server.anonymous };
  }

  const user = await seedUser(server.database, server.url, email);
  await runScopeTransaction(server, user.id, (transaction) => savePrivateData(transaction, role));
  return { role, ...user };
}

async function savePrivateData(transaction: ScopeTransaction, role: Role) {
  const saves = [LISTED_PLACE, UNLISTED_PLACE].map((details): PlaceSave => ({
    source: 'manual',
    createdAt: transaction.now.toISOString(),
    details: { ...details, address: buildMarker(role, 'address') },
    note: buildMarker(role, 'note'),
    tips: [{ text: buildMarker(role, 'tip'), url: null }],
  }));
  await savePlaces(transaction, saves);
  await addVisits(transaction, [{ ...VISIT, comment: buildMarker(role, 'comment') }]);
}
