import { parseArgs } from 'node:util';
import { coordinatesSchema } from '@restaurant-list/core/geo';
import { z } from 'zod';
import { SetupError } from '../../command';
import { httpUrlSchema, parseEnvironment, type Environment } from '../../environment';
import type { BoundingBox } from '../cells';
import { findCityBounds } from '../sources/city-bounds';
import { openFileSource } from '../sources/file-source';
import { downloadOverpassRows } from '../sources/overpass';
import { downloadOvertureRows } from '../sources/overture-release';
import type { CatalogSource } from './catalog-source';

const USAGE = `Usage: npm run places:load -- [FILE...] [OPTION...]

  FILE                 Places (.ndjson, .ndjson.gz), neighbourhoods (.geojson),
                       a saved Overpass response (.json) or Overture data (.parquet)
  --city "Lisbon"      Download a city from OpenStreetMap
  --bbox=W,S,E,N       Download this area, or read only this area from Parquet files
  --overture           Download from Overture: the city, the area, or else the world
  --attribution TEXT   The credit line that the app shows for the files' places
  --replace            Afterwards, remove every place that this run did not load`;

const OPTIONS = {
  city: { type: 'string', multiple: true },
  bbox: { type: 'string' },
  overture: { type: 'boolean', default: false },
  attribution: { type: 'string' },
  replace: { type: 'boolean', default: false },
} as const;

const downloadSettingsSchema = z.object({
  OVERPASS_URL: httpUrlSchema.default('https://overpass-api.de/api/interpreter'),
  OVERTURE_CATALOG_URL: httpUrlSchema.default('https://stac.overturemaps.org/catalog.json'),
  OVERTURE_BUCKET_URL: httpUrlSchema.default(
    'https://overturemaps-us-west-2.s3.us-west-2.amazonaws.com',
  ),
});

const { lat: latSchema, lng: lngSchema } = coordinatesSchema.shape;
const boundingBoxSchema = z
  .tuple([lngSchema, latSchema, lngSchema, latSchema])
  .transform(([west, south, east, north]) => ({ west, south, east, north }))
  .refine(({ west, south, east, north }) => west < east && south < north);

export interface LoadRequest {
  sources: CatalogSource[];
  /** Whether to remove the places that are in none of `sources`. */
  shouldReplace: boolean;
}

/** Checks every argument before anything is loaded, and throws a SetupError for an invalid one. */
export async function parseLoadArguments(
  args: string[],
  environment: Environment,
): Promise<LoadRequest> {
  const { values: options, positionals: paths } = parseOptions(args);
  const settings = parseEnvironment(downloadSettingsSchema, environment);
  const overtureUrls = {
    catalogUrl: settings.OVERTURE_CATALOG_URL,
    bucketUrl: settings.OVERTURE_BUCKET_URL,
  };
  const boundingBox = options.bbox === undefined ? undefined : parseBoundingBox(options.bbox);

  const downloadAreas = await Promise.all((options.city ?? []).map(findCityBounds));
  if (boundingBox && paths.length === 0) downloadAreas.push({ name: 'Area', boundingBox });

  const sources: CatalogSource[] = [
    ...paths.map((path) => ({
      ...openFileSource(path, boundingBox),
      attribution: options.attribution,
    })),
    ...downloadAreas.map((area) =>
      options.overture
        ? {
            name: `${area.name} (Overture)`,
            rows: downloadOvertureRows(overtureUrls, area.boundingBox),
          }
        : {
            name: `${area.name} (OpenStreetMap)`,
            rows: downloadOverpassRows(settings.OVERPASS_URL, area.boundingBox),
          },
    ),
  ];
  if (options.overture && sources.length === 0) {
    sources.push({ name: 'World (Overture)', rows: downloadOvertureRows(overtureUrls) });
  }
  if (sources.length === 0) throw new SetupError(USAGE);
  return { sources, shouldReplace: options.replace };
}

function parseOptions(args: string[]) {
  try {
    return parseArgs({ args, options: OPTIONS, allowPositionals: true });
  } catch (error) {
    throw new SetupError(`${(error as Error).message}\n\n${USAGE}`);
  }
}

function parseBoundingBox(text: string): BoundingBox {
  const { data } = boundingBoxSchema.safeParse(
    text.split(',').map((degrees) => parseFloat(degrees)),
  );
  if (!data) {
    throw new SetupError(`--bbox must be WEST,SOUTH,EAST,NORTH in degrees, not "${text}".`);
  }
  return data;
}
