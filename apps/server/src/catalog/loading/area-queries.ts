import type { Position } from 'geojson';
import { sql } from 'kysely';
import type { Database } from '../../database/connection';
import { getCellsInBox, roundDegrees, type BoundingBox } from '../cells';
import type { Area } from './catalog-source';

/** How far from a position `find_area_name` looks for an area. */
const AREA_MARGIN_DEGREES = 0.02;

/** Stores `areas`, replacing those with the same ids, and applies them to the places around. */
export async function writeAreas(transaction: Database, areas: Area[]): Promise<void> {
  if (areas.length === 0) return;

  const ids = areas.map(({ id }) => id);
  await sql`delete from catalog_areas where id = any(${ids})`.execute(transaction);
  const affectedBoxes = await insertAreas(transaction, areas);
  await reassignNeighbourhoods(transaction, [...new Set(affectedBoxes.flatMap(getCellsInBox))]);
}

async function insertAreas(database: Database, areas: Area[]): Promise<BoundingBox[]> {
  const polygons = areas.flatMap(({ id, name, geometry }) =>
    getOutlines(geometry).map((outline) => ({ id, name, outline: formatPolygon(outline) })),
  );
  // The first corner of a box is its north-east one.
  const { rows } = await sql<BoundingBox>`
    insert into catalog_areas (id, name, outline)
    select * from json_to_recordset(${JSON.stringify(polygons)}) as (id text, name text, outline polygon)
    returning
      (bounds[0])[0] + ${AREA_MARGIN_DEGREES} as east, (bounds[0])[1] + ${AREA_MARGIN_DEGREES} as north,
      (bounds[1])[0] - ${AREA_MARGIN_DEGREES} as west, (bounds[1])[1] - ${AREA_MARGIN_DEGREES} as south
  `.execute(database);
  return rows;
}

async function reassignNeighbourhoods(database: Database, cells: number[]): Promise<void> {
  await sql`
    update catalog_places set neighbourhood = coalesce(find_area_name(lat, lng), city)
    where row_id = any(array(select distinct place_row_id from catalog_terms where cell = any(${cells})))
      and not has_own_neighbourhood
      and neighbourhood <> coalesce(find_area_name(lat, lng), city)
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
  return outline.flatMap((position) => position.slice(0, 2).map(roundDegrees)).join(',');
}
