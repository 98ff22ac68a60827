import { SetupError } from '../../command';
import { createInvalidRow, type Area, type CatalogSource, type SourceRow } from './catalog-source';
import { placeRecordSchema, type PlaceRecord } from './place-record';

const BATCH_ROW_COUNT = 2000;

export interface Batch {
  recordsById: Map<string, PlaceRecord>;
  areas: Area[];
  /** One message for each invalid row. */
  errors: string[];
}

/** Validates the rows of `source` and groups them, so that memory is constant at any size. */
export async function* readBatches(source: CatalogSource): AsyncGenerator<Batch> {
  let batch = createBatch();
  for await (const row of readRows(source)) {
    addRow(batch, row);
    if (batch.recordsById.size + batch.areas.length + batch.errors.length === BATCH_ROW_COUNT) {
      yield batch;
      batch = createBatch();
    }
  }
  yield batch;
}

async function* readRows({ name, rows }: CatalogSource): AsyncGenerator<SourceRow> {
  try {
    yield* rows;
  } catch (error) {
    // A failed fetch has its reason in `cause`.
    const { message } = ((error as Error).cause ?? error) as Error;
    throw new SetupError(`Cannot read ${name}: ${message}`, { cause: error });
  }
}

function createBatch(): Batch {
  return { recordsById: new Map(), areas: [], errors: [] };
}

function addRow(batch: Batch, row: SourceRow): void {
  if (row.kind === 'area') {
    batch.areas.push(row.area);
  } else if (row.kind === 'invalid') {
    batch.errors.push(`${row.label}: ${row.reason}`);
  } else {
    addRecord(batch, row.label, row.record);
  }
}

function addRecord(batch: Batch, label: string, input: unknown): void {
  const { data: record, error } = placeRecordSchema.safeParse(input);
  if (error) {
    addRow(batch, createInvalidRow(label, error));
  } else if (batch.recordsById.has(record.id)) {
    batch.errors.push(
      `${label}: id: ${JSON.stringify(record.id)} is already used by an earlier row`,
    );
  } else {
    batch.recordsById.set(record.id, record);
  }
}
