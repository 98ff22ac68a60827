import { isDeepStrictEqual } from 'node:util';
import type { Database } from '../../database/connection';
import { findMatchingRows, type CatalogPlaceRow } from '../place-matches';
import { saveAttributions } from './attributions';
import { joinPlaces, type NewPlace } from './new-place';
import { deleteCatalogPlaces, findPlacesById, insertCatalogPlaces } from './place-queries';

export type PlaceOutcome = 'added' | 'updated' | 'unchanged' | 'joined';

/** What one record does to the dataset: `place` is stored in place of `previous`. */
export interface PlaceChange {
  outcome: PlaceOutcome;
  place: NewPlace;
  previous?: CatalogPlaceRow;
}

/** Stores a batch of places. Call it in a transaction, so that a search never sees half of it. */
export async function writeCatalogPlaces(
  transaction: Database,
  places: NewPlace[],
  attribution: string | undefined,
): Promise<PlaceChange[]> {
  const sourceNames = new Set(places.map((place) => place.source));
  await saveAttributions(transaction, sourceNames, attribution);

  // One source at a time, so that duplicates inside the batch are found like any others.
  const changes = [];
  for (const sourceName of sourceNames) {
    const sourcePlaces = places.filter((place) => place.source === sourceName);
    const sourceChanges = await planChanges(transaction, sourcePlaces);
    await applyChanges(transaction, sourceChanges);
    changes.push(...sourceChanges);
  }
  return changes;
}

async function planChanges(database: Database, places: NewPlace[]): Promise<PlaceChange[]> {
  const storedById = await findPlacesById(
    database,
    places.map(({ id }) => id),
  );
  const unknownPlaces = places.filter(({ id }) => !storedById.has(id));
  const duplicates = await findMatchingRows(database, unknownPlaces);
  const duplicatesById = new Map(unknownPlaces.map(({ id }, index) => [id, duplicates[index]]));
  // Several records can join one place, and each adds to the result of the previous one.
  const joinedById = new Map<string, NewPlace>();

  return places.map((place): PlaceChange => {
    const stored = storedById.get(place.id);
    if (stored) {
      return {
        outcome: isUnchanged(stored, place) ? 'unchanged' : 'updated',
        place,
        previous: stored,
      };
    }
    const duplicate = duplicatesById.get(place.id);
    if (duplicate && !duplicate.isApproximate) {
      const joinedPlace = joinPlaces({ ...duplicate, ...joinedById.get(duplicate.id) }, place);
      joinedById.set(duplicate.id, joinedPlace);
      return { outcome: 'joined', place: joinedPlace, previous: duplicate };
    }
    return { outcome: 'added', place, previous: duplicate };
  });
}

async function applyChanges(database: Database, changes: PlaceChange[]): Promise<void> {
  const writes = changes.filter(
    ({ place, previous }) => !previous || !isUnchanged(previous, place),
  );
  await deleteCatalogPlaces(
    database,
    writes.flatMap(({ previous }) => previous?.rowId ?? []),
  );
  // Of several changes to one place, the last includes the others.
  const placesById = new Map(writes.map(({ place }) => [place.id, place]));
  await insertCatalogPlaces(database, [...placesById.values()]);
}

function isUnchanged(
  { rowId, ...stored }: CatalogPlaceRow,
  { terms, ...place }: NewPlace,
): boolean {
  const neighbourhood = place.hasOwnNeighbourhood ? place.neighbourhood : stored.neighbourhood;
  return isDeepStrictEqual(stored, { ...place, neighbourhood });
}
