import { sql } from 'kysely';
import type { Database } from '../../database/connection';
import { getCell } from '../cells';
import type { CatalogPlaceRow } from '../place-matches';
import type { NewPlace } from './new-place';

export async function findPlacesById(
  database: Database,
  ids: string[],
): Promise<Map<string, CatalogPlaceRow>> {
  // A lateral lookup uses the index even when a running load has made the statistics stale.
  const { rows } = await sql<CatalogPlaceRow>`
    select place.* from unnest(${ids}::text[]) as lookup (id)
    cross join lateral (select * from catalog_places where id = lookup.id limit 1) place
  `.execute(database);
  return new Map(rows.map((row) => [row.id, row]));
}

/** Inserts `places` with their search terms. */
export async function insertCatalogPlaces(database: Database, places: NewPlace[]): Promise<void> {
  const rows = places.map((place) => ({ ...place, cell: getCell(place) }));
  await sql`
    with place as (
      select nextval('catalog_places_row_id_seq') as row_id, *
      from json_to_recordset(${JSON.stringify(rows)}) as place (
        id text, source text, name text, "altNames" text[], address text, lat float8, lng float8,
        type text, cuisine text, city text, neighbourhood text, "hasOwnNeighbourhood" boolean,
        website text, phone text, instagram text, "isApproximate" boolean, cell integer, terms json
      )
    ), inserted_places as (
      insert into catalog_places (
        row_id, id, source, name, alt_names, address, lat, lng, type, cuisine, city,
        website, phone, instagram, is_approximate, has_own_neighbourhood, neighbourhood
      )
      select
        row_id, id, source, name, "altNames", address, lat, lng, type, cuisine, city,
        website, phone, instagram, "isApproximate", "hasOwnNeighbourhood",
        case when "hasOwnNeighbourhood" then neighbourhood
          else coalesce(find_area_name(lat, lng), city) end
      from place
    )
    insert into catalog_terms (place_row_id, lat, lng, cell, term, name_key)
    select row_id, lat, lng, cell, term, "nameKey"
    from place, json_to_recordset(terms) as search_term (term text, "nameKey" text)
  `.execute(database);
}

/** Deletes places with their search terms. */
export async function deleteCatalogPlaces(database: Database, rowIds: number[]): Promise<void> {
  if (rowIds.length === 0) return;
  await sql`
    with deleted_places as (delete from catalog_places where row_id = any(${rowIds}))
    delete from catalog_terms where place_row_id = any(${rowIds})
  `.execute(database);
}
