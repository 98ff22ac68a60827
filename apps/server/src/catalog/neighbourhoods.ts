import type { Coordinates } from '@restaurant-list/core/geo';
import { sql } from 'kysely';
import type { Database } from '../database/connection';
import { roundDegrees } from './cells';
import { loadGazetteer } from './gazetteer';

/** For each position: the loaded area that contains it or is nearest, else the city, else ''. */
export async function findNeighbourhoods(
  database: Database,
  positions: Coordinates[],
): Promise<string[]> {
  const gazetteer = await loadGazetteer();
  const { rows } = await sql<{ areaName: string | null }>`
    select find_area_name(lat, lng) as area_name
    from unnest(
      ${positions.map(({ lat }) => roundDegrees(lat))}::float8[],
      ${positions.map(({ lng }) => roundDegrees(lng))}::float8[]
    ) with ordinality as positions (lat, lng, ordinal)
    order by ordinal
  `.execute(database);
  return positions.map(
    (position, index) => rows[index]?.areaName ?? gazetteer.findNearestCity(position)?.name ?? '',
  );
}
