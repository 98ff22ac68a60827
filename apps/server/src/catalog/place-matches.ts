import { getDistanceMeters } from '@restaurant-list/core/geo';
import { getNameKeys } from '@restaurant-list/core/names';
import type { PlaceDetails } from '@restaurant-list/core/place';
import {
  isSameRestaurant,
  MAX_DUPLICATE_DISTANCE_METERS,
  type NamedPosition,
} from '@restaurant-list/core/same-restaurant';
import { sql, type Selectable } from 'kysely';
import type { Database } from '../database/connection';
import { toCatalogDetails } from './catalog-place';
import { getBoundingBox } from './cells';
import { truncateTerm } from './search-terms';
import type { CatalogTables } from './tables';

/** How far a record that is marked `approximate` may be from the restaurant. */
const MAX_APPROXIMATE_DISTANCE_METERS = 600;
const MAX_CANDIDATE_COUNT = 50;

export type CatalogPlaceRow = Selectable<CatalogTables['catalogPlaces']>;

interface MatchTarget extends NamedPosition {
  /** Records of this source never match. */
  source?: string;
}

/** For each target, the nearest dataset record that is the same restaurant. Runs one query. */
export async function findCatalogMatches(
  database: Database,
  targets: NamedPosition[],
): Promise<(PlaceDetails | undefined)[]> {
  const rows = await findMatchingRows(database, targets);
  return rows.map((row) => row && toCatalogDetails(row));
}

export async function findMatchingRows(
  database: Database,
  targets: MatchTarget[],
): Promise<(CatalogPlaceRow | undefined)[]> {
  const candidatesByTarget = targets.map((): CatalogPlaceRow[] => []);
  for (const { targetIndex, ...row } of await findCandidateRows(database, targets)) {
    candidatesByTarget[targetIndex]?.push(row);
  }
  return targets.map((target, index) =>
    candidatesByTarget[index]
      ?.sort(
        (first, second) => getDistanceMeters(target, first) - getDistanceMeters(target, second),
      )
      .find((row) => isMatchingRow(target, row)),
  );
}

function isMatchingRow(target: NamedPosition, row: CatalogPlaceRow): boolean {
  const maxDistanceMeters = row.isApproximate
    ? MAX_APPROXIMATE_DISTANCE_METERS
    : MAX_DUPLICATE_DISTANCE_METERS;
  return [row.name, ...row.altNames].some((name) =>
    isSameRestaurant(target, { name, lat: row.lat, lng: row.lng }, maxDistanceMeters),
  );
}

async function findCandidateRows(database: Database, targets: MatchTarget[]) {
  const lookups = targets.flatMap((target, index) => {
    const box = getBoundingBox(target, MAX_APPROXIMATE_DISTANCE_METERS);
    return getNameKeys(target.name).map((key) => ({
      index,
      key: truncateTerm(key),
      source: target.source,
      ...box,
    }));
  });
  // The limits bound the work for a degenerate dataset, and make each lookup an index scan.
  const { rows } = await sql<CatalogPlaceRow & { targetIndex: number }>`
    select lookup.index as target_index, place.*
    from json_to_recordset(${JSON.stringify(lookups)}) as lookup (
      index integer, key text, source text, west real, south real, east real, north real
    )
    cross join lateral (
      select place_row_id from catalog_terms
      where term = lookup.key and name_key = term
        and lat between lookup.south and lookup.north and lng between lookup.west and lookup.east
      limit ${MAX_CANDIDATE_COUNT}
    ) entry
    cross join lateral (select * from catalog_places where row_id = place_row_id limit 1) place
    where place.source is distinct from lookup.source
  `.execute(database);
  return rows;
}
