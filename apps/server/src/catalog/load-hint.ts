import type { Database } from '../database/connection';

const MIN_FULL_CITY_PLACE_COUNT = 100;

/** Returns the command that loads a city, or undefined once a full city is loaded. */
export async function getLoadHint(database: Database): Promise<string | undefined> {
  const places = await database
    .selectFrom('catalogPlaces')
    .select('rowId')
    .where('isApproximate', '=', false)
    .limit(MIN_FULL_CITY_PLACE_COUNT)
    .execute();
  return places.length < MIN_FULL_CITY_PLACE_COUNT
    ? 'No full city is loaded. To search every restaurant in yours, run: npm run places:load -- --city "Lisbon"'
    : undefined;
}
