import { z } from 'zod';
import type { Visit } from './visit';

export const sortOrderSchema = z.enum(['recent', 'name', 'rating', 'distance']);
export type SortOrder = z.infer<typeof sortOrderSchema>;

/** What lists and places are sorted by. */
export interface SortKeys {
  /** The result of `foldName`. Comparing it is far cheaper than a collator on Hermes. */
  foldedName: string;
  addedAt: string;
  rating: number | undefined;
  distanceMeters: number | undefined;
}

export function compareAscending<Key extends string | number>(first: Key, second: Key): number {
  if (first === second) return 0;
  return first < second ? -1 : 1;
}

const COMPARATORS: Record<SortOrder, (first: SortKeys, second: SortKeys) => number> = {
  recent: (first, second) => compareAscending(second.addedAt, first.addedAt),
  name: (first, second) => compareAscending(first.foldedName, second.foldedName),
  rating: (first, second) => compareAscending(second.rating ?? 0, first.rating ?? 0),
  distance: (first, second) =>
    compareAscending(first.distanceMeters ?? Infinity, second.distanceMeters ?? Infinity),
};

/** Items without a rating or distance come last. Ties are ordered by name. */
export function sortItems<Item extends SortKeys>(items: Item[], sortOrder: SortOrder): Item[] {
  const compareItems = COMPARATORS[sortOrder];
  return [...items].sort(
    (first, second) => compareItems(first, second) || COMPARATORS.name(first, second),
  );
}

/** Orders `visits` newest first. */
export function sortVisits(visits: readonly Visit[]): Visit[] {
  return [...visits].sort(
    (first, second) =>
      compareAscending(second.date, first.date) || compareAscending(first.id, second.id),
  );
}
