import { fileURLToPath } from 'node:url';
import { loadSource } from '../../src/catalog/loading/load-catalog';
import { openFileSource } from '../../src/catalog/sources/file-source';
import type { DatabaseConnection } from '../../src/database/connection';

/** Well-known restaurants, written by a model from general knowledge. Positions are approximate. */
export const SAMPLE_PLACES_PATH = fileURLToPath(new URL('sample-places.ndjson', import.meta.url));

/** Loads the starter set when the dataset is empty. */
export async function loadSamplePlaces({
  database,
}: Pick<DatabaseConnection, 'database'>): Promise<void> {
  const anyPlace = await database
    .selectFrom('catalogPlaces')
    .select('id')
    .limit(1)
    .executeTakeFirst();
  if (anyPlace) return;

  await loadSource(database, {
    ...openFileSource(SAMPLE_PLACES_PATH),
    attribution: 'Starter set: model-written and approximate',
  });
}
