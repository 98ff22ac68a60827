import { createHash } from 'node:crypto';
import type { Coordinates } from '@restaurant-list/core/geo';
import type { PlaceDetails } from '@restaurant-list/core/place';
import { classifyPlace } from '@restaurant-list/core/place-type';
import { chunk } from 'es-toolkit';
import type { Gazetteer } from '../../catalog/gazetteer';
import { findNeighbourhoods } from '../../catalog/neighbourhoods';
import { findCatalogMatches } from '../../catalog/place-matches';
import type { Database } from '../../database/connection';
import { getDisplayName, ROW_BATCH_SIZE, type SourcePlace } from '../source-document';
import { getNameVariants, hidesTypeConflict } from './name-variants';

export type PositionedPlace = SourcePlace & { coordinates: Coordinates };

/**
 * Returns the details of each of `places`. The source's name, position and address are kept, and a
 * dataset record adds its id, cuisine and whatever else the source lacks.
 */
export async function matchByPosition(
  database: Database,
  gazetteer: Gazetteer,
  places: PositionedPlace[],
): Promise<PlaceDetails[]> {
  const details: PlaceDetails[] = [];
  for (const batch of chunk(places, ROW_BATCH_SIZE)) {
    details.push(...(await matchBatch(database, gazetteer, batch)));
  }
  return details;
}

async function matchBatch(
  database: Database,
  gazetteer: Gazetteer,
  places: PositionedPlace[],
): Promise<PlaceDetails[]> {
  const [recordsByPlace, neighbourhoods] = await Promise.all([
    findRecords(database, gazetteer, places),
    findNeighbourhoods(
      database,
      places.map(({ coordinates }) => coordinates),
    ),
  ]);
  return places.map((place, index) => {
    const record = recordsByPlace.get(place);
    const { type, cuisine } = classifyPlace(place.category, place.name);
    const hasRecordType =
      record !== undefined && (record.cuisine !== 'other' || cuisine === 'other');
    return {
      providerPlaceId: record?.providerPlaceId ?? generateStableId(place),
      name: getDisplayName(place),
      ...place.coordinates,
      address: place.address || (record?.address ?? ''),
      cuisine: hasRecordType ? record.cuisine : cuisine,
      type: (hasRecordType && record.type) || type,
      neighbourhood: record?.neighbourhood || (neighbourhoods[index] ?? ''),
      website: record?.website ?? '',
      phone: record?.phone ?? '',
    };
  });
}

async function findRecords(
  database: Database,
  gazetteer: Gazetteer,
  places: PositionedPlace[],
): Promise<Map<SourcePlace, PlaceDetails>> {
  const lookups = places
    .filter(({ name }) => name !== '')
    .flatMap((place) =>
      getNameVariants(gazetteer, place.name, place.coordinates).map((name) => ({
        place,
        name,
        ...place.coordinates,
      })),
    );
  const records = await findCatalogMatches(database, lookups);

  const recordsByPlace = new Map<SourcePlace, PlaceDetails>();
  for (const [index, { place, name: variant }] of lookups.entries()) {
    const record = records[index];
    if (!record || recordsByPlace.has(place)) continue;
    if (!hidesTypeConflict(place.name, variant, record.name)) recordsByPlace.set(place, record);
  }
  return recordsByPlace;
}

/** The same entry gets the same id in every import, even after the user renames or moves it. */
function generateStableId({ cid, name, coordinates }: PositionedPlace): string {
  if (cid) return `google:${cid}`;
  const identity = JSON.stringify([name, coordinates.lat, coordinates.lng]);
  return `pin:${createHash('sha256').update(identity).digest('base64url')}`;
}
