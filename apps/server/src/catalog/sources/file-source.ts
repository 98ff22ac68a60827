import { statSync } from 'node:fs';
import { basename } from 'node:path';
import { asyncBufferFromFile } from 'hyparquet';
import { SetupError } from '../../command';
import type { BoundingBox } from '../cells';
import { toPlaceRows, type CatalogSource, type InputRow } from '../loading/catalog-source';
import { convertFeature, featureCollectionSchema } from './geojson';
import { readNdjsonRows } from './ndjson';
import { convertOverpassResponse, overpassResponseSchema } from './overpass';
import { readOvertureParquet } from './overture-parquet';
import { readJsonFile } from './text-files';

/** Chooses a reader by the extension of `path`. Nothing is read until the rows are iterated. */
export function openFileSource(path: string, boundingBox?: BoundingBox): CatalogSource {
  if (!statSync(path, { throwIfNoEntry: false })?.isFile()) {
    throw new SetupError(`${path} is not a file.`);
  }

  const name = basename(path);
  if (/\.(geo)?parquet$/i.test(name)) return { name, rows: readParquetRows(path, boundingBox) };
  if (boundingBox) {
    throw new SetupError(`--bbox filters only Parquet files, and ${name} is not one.`);
  }
  if (/\.(ndjson|jsonl|geojsonseq)(\.gz)?$/i.test(name)) {
    return { name, rows: readNdjsonRows(path) };
  }
  if (/\.(geo)?json(\.gz)?$/i.test(name)) return { name, rows: readJsonRows(path) };
  throw new SetupError(
    `${name} has an unsupported extension. Expected .ndjson, .ndjson.gz, .geojson, .json or .parquet.`,
  );
}

async function* readParquetRows(path: string, boundingBox?: BoundingBox): AsyncGenerator<InputRow> {
  yield* readOvertureParquet(await asyncBufferFromFile(path), boundingBox);
}

async function* readJsonRows(path: string): AsyncGenerator<InputRow> {
  yield* convertJsonDocument(await readJsonFile(path));
}

function convertJsonDocument(document: unknown): Iterable<InputRow> {
  if (Array.isArray(document)) return toPlaceRows(document);

  const features = featureCollectionSchema.safeParse(document).data?.features;
  if (features) {
    return features.flatMap((feature, index) => convertFeature(feature, `feature ${index + 1}`));
  }

  const overpassResponse = overpassResponseSchema.safeParse(document).data;
  if (overpassResponse) return convertOverpassResponse(overpassResponse);

  throw new Error(
    'expected a GeoJSON FeatureCollection, an Overpass response or an array of places',
  );
}
