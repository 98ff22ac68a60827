import type { Position } from 'geojson';
import { sql } from 'kysely';
import type { Database } from '../../database/connection';
import type { Area } from './catalog-source';

/** Stores `areas`, replacing those with the same ids. */
export async function writeAreas(transaction: Database, areas: Area[]): Promise<void> {
  if (areas.length === 0) return;

  const rows = areas.flatMap(({ id, name, geometry }) =>
    getOutlines(geometry).map((outline) => ({ id, name, outline: formatPolygon(outline) })),
  );
  const ids = areas.map(({ id }) => id);
  await sql`delete from catalog_areas where id = any(${ids})`.execute(transaction);
  await sql`
    insert into catalog_areas (id, name, outline)
    select * from json_to_recordset(${JSON.stringify(rows)}) as (id text, name text, outline polygon)
  `.execute(transaction);
}

/** Applies the stored areas to the places whose records name no neighbourhood. */
export async function reassignNeighbourhoods(database: Database): Promise<void> {
  await sql`
    update catalog_places set neighbourhood = coalesce(find_area_name(lat, lng), city)
    where not has_own_neighbourhood and neighbourhood <> coalesce(find_area_name(lat, lng), city)
  `.execute(database);
}

/** Holes are dropped: an area inside a hole is smaller, so it is chosen anyway. */
function getOutlines(geometry: Area['geometry']): Position[][] {
  switch (geometry.type) {
    case 'Point':
      return [[geometry.coordinates]];
    case 'Polygon':
      return geometry.coordinates.slice(0, 1);
    case 'MultiPolygon':
      return geometry.coordinates.flatMap((rings) => rings.slice(0, 1));
  }
}

function formatPolygon(outline: Position[]): string {
  return `(${outline.map(([lng, lat]) => `(${lng},${lat})`).join(',')})`;
}
