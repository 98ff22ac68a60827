import { sql } from 'kysely';
import type { Database } from '../../database/connection';
import { writeAreas } from './area-queries';
import { readBatches } from './batches';
import type { CatalogSource } from './catalog-source';
import { writeCatalogPlaces, type PlaceOutcome } from './place-writer';

const MAX_REPORTED_ERROR_COUNT = 20;

export interface LoadReport {
  counts: Record<PlaceOutcome | 'areas' | 'invalid', number>;
  /** The first invalid rows, each with its position in the source and the reason. */
  errors: string[];
}

/** Runs after each batch is stored, with the totals so far and the ids of the batch's places. */
type BatchListener = (report: LoadReport, placeIds: string[]) => Promise<void>;

/** Adds or updates the places and areas of `source`. Search keeps answering meanwhile. */
export async function loadSource(
  database: Database,
  source: CatalogSource,
  onBatch?: BatchListener,
): Promise<LoadReport> {
  const counts = { added: 0, updated: 0, unchanged: 0, joined: 0, areas: 0, invalid: 0 };
  const errors: string[] = [];

  for await (const batch of readBatches(source)) {
    const changes = await database.transaction().execute(async (transaction) => {
      // Concurrent loads take turns, or each would miss the other's duplicates.
      await sql`select pg_advisory_xact_lock(hashtext('catalog'))`.execute(transaction);
      await writeAreas(transaction, batch.areas);
      return writeCatalogPlaces(transaction, batch.places, source.attribution);
    });
    for (const { outcome } of changes) counts[outcome]++;
    counts.areas += batch.areas.length;
    counts.invalid += batch.invalidRows.length;
    for (const { label, reason } of batch.invalidRows) {
      if (errors.length < MAX_REPORTED_ERROR_COUNT) errors.push(`${label}: ${reason}`);
    }
    await onBatch?.(
      { counts, errors },
      changes.map(({ place }) => place.id),
    );
  }
  return { counts, errors };
}

/** Run this after a load: an index-only scan skips the table only for vacuumed pages. */
export async function vacuumCatalog(database: Database): Promise<void> {
  await sql`vacuum (analyze) catalog_terms, catalog_places, catalog_areas`.execute(database);
}
