import { parseCoordinates } from '@restaurant-list/core/coordinate-text';
import { z } from 'zod';
import { ImportError } from '../import-error';
import {
  assertRowCount,
  createListDocument,
  createSourceList,
  type SourceDocument,
  type SourcePlace,
} from '../source-document';
import { parseLabelledRow } from './labelled-row';
import { parseOwnExport } from './own-export';
import { parseSavedPlace } from './saved-places';

export const DAMAGED_JSON_MESSAGE = 'This JSON file is damaged or incomplete. Export it again.';
export const NOT_GEOJSON_MESSAGE =
  "This JSON file isn't a map. Choose a GeoJSON file, or Saved Places.json from Google Takeout.";

const collectionSchema = z.union([
  z.object({ features: z.array(z.unknown()), restaurantList: z.unknown().optional() }),
  z
    .looseObject({ type: z.literal('Feature') })
    .transform((feature) => ({ features: [feature], restaurantList: undefined })),
]);

const featureSchema = z
  .object({
    geometry: z
      .object({ coordinates: z.array(z.unknown()).catch([]) })
      .nullable()
      .catch(null),
    properties: z.record(z.string(), z.unknown()).catch({}),
  })
  .catch({ geometry: null, properties: {} });

/** Parses Restaurant List's export, Takeout's saved places, Mapstr's export or any other GeoJSON. */
export function parseGeoJson(text: string, title: string): SourceDocument {
  const json = parseJson(text);
  const collection = collectionSchema.safeParse(json).data;
  if (!collection) throw new ImportError(NOT_GEOJSON_MESSAGE);
  assertRowCount(collection.features.length);
  if (collection.restaurantList) return parseOwnExport(json);
  return createListDocument(createSourceList(title), collection.features.map(parseFeature));
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    throw new ImportError(DAMAGED_JSON_MESSAGE);
  }
}

function parseFeature(feature: unknown): SourcePlace {
  const { geometry, properties } = featureSchema.parse(feature);
  const place =
    parseSavedPlace(properties) ??
    parseLabelledRow(Object.keys(properties), Object.values(properties).map(formatProperty));
  if (!geometry) return place;

  const [lng, lat] = geometry.coordinates;
  // Only lines and areas nest their coordinates.
  if (Array.isArray(lng)) return { ...place, skipReason: 'notAPlace' };
  const coordinates = parseCoordinates(formatProperty(lat), formatProperty(lng));
  return { ...place, coordinates: coordinates ?? place.coordinates };
}

/** Mapstr's tags are an array of objects, each with a name and a colour. */
function formatProperty(value: unknown): string {
  const items: unknown[] = Array.isArray(value) ? value : [value];
  return items
    .map((item) => (item instanceof Object && 'name' in item ? item.name : item))
    .filter((item) => typeof item !== 'object')
    .join(', ')
    .trim();
}
