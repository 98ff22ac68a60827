import { Readable } from 'node:stream';
import { setImmediate } from 'node:timers/promises';
import { SetupError } from '../../command';
import { loadGazetteer } from '../gazetteer';
import {
  createInvalidRow,
  type Area,
  type CatalogSource,
  type InvalidRow,
  type InputRow,
} from './catalog-source';
import { createNewPlace, type NewPlace } from './new-place';
import { placeRecordSchema } from './place-record';

const BATCH_ROW_COUNT = 2000;
const ROWS_PER_EVENT_LOOP_TURN = 50;

export interface Batch {
  places: NewPlace[];
  areas: Area[];
  invalidRows: InvalidRow[];
}

/** Validates the rows of `source` and groups them, so that memory is constant at any size. */
export function readBatches(source: CatalogSource): AsyncIterable<Batch> {
  // The stream reads ahead, so the next batch is prepared while the database stores this one.
  return Readable.from(generateBatches(source), { highWaterMark: 1 });
}

async function* generateBatches(source: CatalogSource): AsyncGenerator<Batch> {
  const gazetteer = await loadGazetteer();
  let batch = createBatch();
  const batchIds = new Set<string>();

  function addPlace(label: string, input: unknown): void {
    const { data: record, error } = placeRecordSchema.safeParse(input);
    if (error) {
      batch.invalidRows.push(createInvalidRow(label, error));
    } else if (batchIds.has(record.id)) {
      batch.invalidRows.push({ kind: 'invalid', label, reason: 'id: an earlier row has this id' });
    } else {
      batchIds.add(record.id);
      batch.places.push(createNewPlace(record, source.name, gazetteer));
    }
  }

  let rowCount = 0;
  for await (const row of readRows(source)) {
    if (row.kind === 'place') addPlace(row.label, row.record);
    else if (row.kind === 'area') batch.areas.push(row.area);
    else batch.invalidRows.push(row);

    rowCount++;
    // Lets the previous batch's transaction send its next statement.
    if (rowCount % ROWS_PER_EVENT_LOOP_TURN === 0) await setImmediate();
    if (rowCount % BATCH_ROW_COUNT === 0) {
      yield batch;
      batch = createBatch();
      batchIds.clear();
    }
  }
  yield batch;
}

async function* readRows({ name, rows }: CatalogSource): AsyncGenerator<InputRow> {
  try {
    yield* rows;
  } catch (error) {
    // A failed fetch has its reason in `cause`.
    const { message } = ((error as Error).cause ?? error) as Error;
    throw new SetupError(`Cannot read ${name}: ${message}`, { cause: error });
  }
}

function createBatch(): Batch {
  return { places: [], areas: [], invalidRows: [] };
}
