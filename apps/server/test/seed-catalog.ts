import { randomUUID } from 'node:crypto';
import { toPlaceRows } from '../src/catalog/loading/catalog-source';
import { loadSource } from '../src/catalog/loading/load-catalog';
import type { PlaceRecordInput } from '../src/catalog/loading/place-record';
import type { DatabaseConnection } from '../src/database/connection';

export type SeedRecord = Omit<PlaceRecordInput, 'id'> & { id?: string };

/** Loads `records` into the dataset, and returns their ids. Throws if one is invalid. */
export async function seedCatalog(
  { database }: Pick<DatabaseConnection, 'database'>,
  records: SeedRecord[],
): Promise<string[]> {
  const recordsWithIds = records.map((record) => ({ id: `test:${randomUUID()}`, ...record }));
  const { errors } = await loadSource(database, {
    name: 'test',
    rows: toPlaceRows(recordsWithIds),
  });
  if (errors.length > 0) throw new Error(`Invalid catalog records:\n${errors.join('\n')}`);
  return recordsWithIds.map(({ id }) => id);
}
