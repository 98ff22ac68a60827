import type { Coordinates } from '@restaurant-list/core/geo';
import { sql } from 'kysely';
import { CATALOG_PLACE_COLUMNS, type CatalogPlace } from '../../../catalog/catalog-place';
import { getCellsAround } from '../../../catalog/cells';
import { getExactRange, getPrefixRange } from '../../../catalog/search-terms';
import type { Database } from '../../../database/connection';
import { REGION_RADIUS_METERS } from '../text/regions';

/** These bound the cost of one lookup, whatever the size of the dataset. */
const MAX_ENTRIES_PER_CELL = 300;
export const MAX_PLACES_PER_LOOKUP = 25;

export interface Lookup {
  key: string;
  /** Whether to find names with a word that starts with `key`, or only those that equal it. */
  isPrefix: boolean;
  /** The centre of the region to search. Without it, the whole world is searched for `key`. */
  center?: Coordinates;
}

/**
 * Runs all of `lookups` in one query, and returns the places of each. Among a chain's many
 * branches, those with one of `houseNumbers` come first, and then the nearest.
 */
export async function lookUpPlaces(
  database: Database,
  lookups: Lookup[],
  houseNumbers: number[],
): Promise<CatalogPlace[][]> {
  const scans = lookups.map(({ key, isPrefix, center }, index) => {
    const { minTerm, maxTerm } = isPrefix ? getPrefixRange(key) : getExactRange(key);
    const cells = center && getCellsAround(center, REGION_RADIUS_METERS);
    return { index, min_term: minTerm, max_term: maxTerm, cells, ...center };
  });
  const hasHouseNumber = sql`(
    select replace(address, '-', '') ~ ${`\\m(${houseNumbers.join('|')})\\M`}
    from catalog_places where row_id = place_row_id and term = name_key
  )`;

  const { rows } = await sql<CatalogPlace & { lookupIndexes: number[] }>`
    with scan as (
      select * from json_to_recordset(${JSON.stringify(scans)}) as (
        index integer, min_term text, max_term text, cells integer[], lat float8, lng float8
      )
    ), hit as (
      select index, place_row_id from scan cross join lateral (
        select place_row_id from unnest(cells) scan_cell cross join lateral (
          select place_row_id, term, name_key, lat, lng from catalog_terms
          where cell = scan_cell and term between min_term and max_term
          order by term limit ${sql.lit(MAX_ENTRIES_PER_CELL)}
        ) entry
        where term = name_key or min_term <> max_term
        order by
          ${houseNumbers.length > 0 ? sql`${hasHouseNumber} is not true,` : sql``}
          not starts_with(name_key, min_term), term <> min_term,
          point(entry.lng, entry.lat) <-> point(scan.lng, scan.lat)
        limit ${sql.lit(MAX_PLACES_PER_LOOKUP)}
      ) regional
      union all
      select index, place_row_id from scan cross join lateral (
        select place_row_id, term, name_key from catalog_terms
        where cells is null and term = min_term
        limit ${sql.lit(MAX_PLACES_PER_LOOKUP)}
      ) worldwide
      where term = name_key
    )
    select lookup_indexes, place.*
    from (select place_row_id, array_agg(index) as lookup_indexes from hit group by 1) hits
    cross join lateral (
      select ${sql.join(CATALOG_PLACE_COLUMNS.map((column) => sql.ref(column)))}
      from catalog_places where row_id = place_row_id limit 1
    ) place
  `.execute(database);

  const placesByLookup = lookups.map((): CatalogPlace[] => []);
  for (const { lookupIndexes, ...place } of rows) {
    for (const index of lookupIndexes) placesByLookup[index]?.push(place);
  }
  return placesByLookup;
}
