import type { List } from './list';
import type { SourceList } from './map-source';
import { canCreateList } from './plan';
import type { Plan } from './user';

export type SourceListTarget = SourceList &
  ({ type: 'existing'; listId: string } | { type: 'new' | 'overCap' | 'excluded' });

interface TargetInputs {
  sourceLists: SourceList[];
  excludedIndexes: ReadonlySet<number>;
  userLists: readonly Pick<List, 'id' | 'name' | 'role'>[];
  plan: Plan;
}

/**
 * Decides what an import does with each of `sourceLists`. An editable list of the same name is
 * reused, so that repeating an import creates no list twice.
 */
export function getSourceListTargets({
  sourceLists,
  excludedIndexes,
  userLists,
  plan,
}: TargetInputs): SourceListTarget[] {
  // Lists that share a name pair up in the order of their ids, which is also an export's order.
  const unpairedLists = userLists
    .filter(({ role }) => role !== 'follower')
    .sort((first, second) => (first.id < second.id ? -1 : 1));
  let ownedListCount = userLists.filter(({ role }) => role === 'owner').length;

  return sourceLists.map((sourceList, index) => {
    const pairIndex = unpairedLists.findIndex(({ name }) => name === sourceList.name);
    const [pairedList] = pairIndex === -1 ? [] : unpairedLists.splice(pairIndex, 1);
    if (excludedIndexes.has(index)) return { ...sourceList, type: 'excluded' };
    if (pairedList) return { ...sourceList, type: 'existing', listId: pairedList.id };
    if (!canCreateList(plan, ownedListCount)) return { ...sourceList, type: 'overCap' };
    ownedListCount++;
    return { ...sourceList, type: 'new' };
  });
}
