import { getDistanceMeters, type Coordinates } from './geo';
import type { List, ListEntry } from './list';
import { memoizeByIdentity } from './memoize';
import { foldName } from './names';
import type { Place, PlaceRef } from './place';
import { getAverageRating, type VisitSummary } from './rating';
import type { SortKeys } from './sort-order';

/** The user's own Place, or only the PlaceRef of an entry that they have not saved. */
export type DisplayedPlace = PlaceRef & Partial<Place>;

/** A list's entry, or a saved place outside any list. */
export type PlaceEntry = Omit<ListEntry, 'listId'>;

/** The private data of the user who looks at a list. */
export interface Viewer {
  placesById: Pick<ReadonlyMap<string, Place>, 'get'>;
  visitSummaries: ReadonlyMap<string, VisitSummary>;
  location: Coordinates | undefined;
}

/** An entry as one viewer sees it. */
export interface PlaceItem extends SortKeys {
  place: DisplayedPlace;
  isSaved: boolean;
  addedBy: string | null;
}

/** A list as one viewer sees it. */
export interface ListItem extends SortKeys {
  list: List;
  placeCount: number;
  visitedCount: number;
}

export const getFoldedName = memoizeByIdentity(({ name }: { name: string }) => foldName(name));

export function toPlaceItem({ placeRef, addedAt, addedBy }: PlaceEntry, viewer: Viewer): PlaceItem {
  const savedPlace = viewer.placesById.get(placeRef.providerPlaceId);
  const place = savedPlace ?? placeRef;
  return {
    place,
    isSaved: savedPlace !== undefined,
    addedBy,
    addedAt,
    foldedName: getFoldedName(place),
    rating: viewer.visitSummaries.get(place.providerPlaceId)?.averageRating,
    distanceMeters: viewer.location && getDistanceMeters(viewer.location, place),
  };
}

/** A list sorts by its newest entry, the mean rating of its visited places, or its nearest place. */
export function toListItem(
  list: List,
  entries: PlaceEntry[],
  { visitSummaries, location }: Omit<Viewer, 'placesById'>,
): ListItem {
  const ratings = entries
    .map(({ placeRef }) => visitSummaries.get(placeRef.providerPlaceId)?.averageRating)
    .filter((rating) => rating !== undefined);
  const distances = location
    ? entries.map(({ placeRef }) => getDistanceMeters(location, placeRef))
    : [];
  return {
    list,
    placeCount: entries.length,
    visitedCount: ratings.length,
    addedAt: entries.reduce(
      (latest, { addedAt }) => (addedAt > latest ? addedAt : latest),
      list.createdAt,
    ),
    foldedName: getFoldedName(list),
    rating: getAverageRating(ratings),
    distanceMeters:
      distances.length > 0
        ? distances.reduce((first, second) => Math.min(first, second))
        : undefined,
  };
}
