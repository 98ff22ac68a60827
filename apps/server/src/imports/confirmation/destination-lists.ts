import { randomUUID } from 'node:crypto';
import type { Destination, ImportSummary } from '@restaurant-list/core/import-confirmation';
import type { AcceptedCandidate } from '@restaurant-list/core/import-plan';
import type { SourceList } from '@restaurant-list/core/map-source';
import type { PlaceRef } from '@restaurant-list/core/place';
import {
  getSourceListTargets,
  type SourceListTarget,
} from '@restaurant-list/core/source-list-targets';
import { getUser } from '../../account/users';
import { addEntries } from '../../lists/entry-service';
import { findVisibleLists } from '../../lists/list-queries';
import { createList } from '../../lists/list-service';
import type { ScopeTransaction } from '../../sync/scope-transaction';

type ListOutcome = Pick<ImportSummary, 'listIds' | 'omittedListNames'>;

export async function addToDestination(
  transaction: ScopeTransaction,
  destination: Destination,
  sourceLists: SourceList[],
  accepted: AcceptedCandidate[],
): Promise<ListOutcome> {
  switch (destination.type) {
    case 'noList':
      return { listIds: [], omittedListNames: [] };
    case 'existingList': {
      const places = accepted.map(({ place }) => place);
      await addEntries(transaction, destination.listId, places);
      return { listIds: [destination.listId], omittedListNames: [] };
    }
    case 'sourceLists': {
      const targets = await findTargets(transaction, sourceLists, destination.excludedIndexes);
      return {
        listIds: await addToTargets(transaction, targets, accepted),
        omittedListNames: targets.filter(({ type }) => type === 'overCap').map(({ name }) => name),
      };
    }
  }
}

async function findTargets(
  { database, userId, now }: ScopeTransaction,
  sourceLists: SourceList[],
  excludedIndexes: number[],
): Promise<SourceListTarget[]> {
  const { plan } = await getUser(database, userId, now);
  const userLists = (await findVisibleLists(database, userId)).map(({ list }) => list);
  return getSourceListTargets({
    sourceLists,
    excludedIndexes: new Set(excludedIndexes),
    userLists,
    plan,
  });
}

/** Returns the ids of the lists that it created or reused. */
async function addToTargets(
  transaction: ScopeTransaction,
  targets: SourceListTarget[],
  accepted: AcceptedCandidate[],
): Promise<string[]> {
  const placesByListIndex = targets.map((): PlaceRef[] => []);
  for (const { candidate, place } of accepted) {
    for (const index of candidate.row?.listIndexes ?? []) placesByListIndex[index]?.push(place);
  }
  // Ascending ids let a repeated import pair lists of the same name in the same order.
  const newListIds = targets.map(() => randomUUID()).sort();

  const listIds: string[] = [];
  for (const [index, newListId] of newListIds.entries()) {
    const target = targets[index];
    if (target?.type !== 'existing' && target?.type !== 'new') continue;

    const listId = target.type === 'existing' ? target.listId : newListId;
    if (target.type === 'new') {
      const { name, emoji } = target;
      await createList(transaction, { listId, name, emoji, isCollaborative: false });
    }
    await addEntries(transaction, listId, placesByListIndex[index] ?? []);
    listIds.push(listId);
  }
  return listIds;
}
