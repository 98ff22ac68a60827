import type { List } from '@restaurant-list/core/list';
import { useLists } from '../../data/collection-hooks';

/** Returns the lists that the user may add places to, ordered by name. */
export function useEditableLists(): List[] {
  return useLists()
    .filter((list) => list.role !== 'follower')
    .sort((first, second) => first.name.localeCompare(second.name));
}
