import type pg from 'pg';
import type { CatalogPlace } from '../catalog-place';
import type { IndexScan } from './index-scans';

export interface SearchCandidate extends CatalogPlace {
  attribution: string | null;
}

/** A worldwide scan stops after this many index entries, whatever the size of the dataset. */
const MAX_WORLDWIDE_ENTRY_COUNT = 300;

const MATCHES_PATTERNS = `(scan.patterns is null or name_key like all (scan.patterns))`;
const COSINE_OF_DISTANCE = `
  scan.sin_lat * sin(radians(entry.lat))
  + scan.cos_lat * cos(radians(entry.lat)) * cos(radians(entry.lng - scan.lng))`;
const BEST_ROWS = `
  order by abs(length(name_key) - scan."keyLength") > 1, ${COSINE_OF_DISTANCE} desc
  limit scan."rowLimit"`;

// The planner can see neither parameter's value, so it reuses one plan. Planning would take
// longer than most searches.
const FIND_CANDIDATES_SQL = `
  with scan as (
    select *, sin(radians(lat)) as sin_lat, cos(radians(lat)) as cos_lat
    from json_to_recordset($1) as (
      "minTerm" text, "maxTerm" text, "rowLimit" integer, patterns text[], "keyLength" integer,
      cells integer[], lat float8, lng float8
    )
  )
  select
    id, name, alt_names as "altNames", address, lat, lng, type, cuisine, city, neighbourhood,
    website, phone, instagram,
    (select attribution from catalog_sources where name = source) as attribution
  from catalog_places
  where row_id = any (array(
    select place_row_id from scan cross join lateral (
      select place_row_id from catalog_terms entry
      where cell = any (scan.cells) and term between scan."minTerm" and scan."maxTerm"
        and ${MATCHES_PATTERNS}
      ${BEST_ROWS}
    ) nearby
    where scan.cells is not null
    union all
    select place_row_id from scan cross join lateral (
      select place_row_id from (
        select place_row_id, lat, lng, name_key from catalog_terms
        where term between scan."minTerm" and scan."maxTerm"
        order by term limit ${MAX_WORLDWIDE_ENTRY_COUNT}
      ) entry
      where ${MATCHES_PATTERNS}
      ${BEST_ROWS}
    ) worldwide
    where scan.cells is null
    union all
    (select place_row_id from catalog_terms
      where cell = any ((select $2::integer[])::integer[]) order by cell limit 1)
  ))`;

/**
 * Runs all of `scans` in one round trip, and adds any one place in `sampledCells`, which shows
 * whether those cells have places. It uses the driver, because Kysely cannot prepare a statement.
 */
export async function findCandidates(
  pool: pg.Pool,
  scans: IndexScan[],
  sampledCells: number[],
): Promise<SearchCandidate[]> {
  const { rows } = await pool.query<SearchCandidate>({
    name: 'find-search-candidates',
    text: FIND_CANDIDATES_SQL,
    values: [JSON.stringify(scans), sampledCells],
  });
  return rows;
}
