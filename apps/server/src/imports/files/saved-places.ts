import { parseCoordinates } from '@restaurant-list/core/coordinate-text';
import { z } from 'zod';
import { createLinkedPlace, parsePlaceLink, type SourcePlace } from '../source-document';

const optionalText = z.string().catch('');
const optionalTimestamp = z
  .string()
  .regex(/^\d{4}-\d\d-\d\d/)
  .transform((text) => new Date(text).toJSON())
  .pipe(z.iso.datetime())
  .optional()
  .catch(undefined);

// `Comment` is left out because Google writes it, not the user.
const currentSchema = z
  .object({
    google_maps_url: z.string(),
    date: optionalTimestamp,
    review_text_published: optionalText,
    // Google documents an array here and writes an object.
    location: z.preprocess(
      (location): unknown => (Array.isArray(location) ? location[0] : location) ?? {},
      z.object({ name: optionalText, address: optionalText }),
    ),
  })
  .transform((properties) =>
    createLinkedPlace(parsePlaceLink(properties.google_maps_url), {
      ...properties.location,
      note: properties.review_text_published,
      savedAt: properties.date,
    }),
  );

const legacySchema = z
  .object({
    'Google Maps URL': z.string(),
    Title: optionalText,
    Published: optionalTimestamp,
    Location: z.object({
      'Business Name': optionalText,
      Address: optionalText,
      Latitude: optionalText,
      Longitude: optionalText,
    }),
  })
  .transform(({ Location, ...properties }) =>
    createLinkedPlace(parsePlaceLink(properties['Google Maps URL']), {
      name: Location['Business Name'] || properties.Title,
      address: Location.Address,
      coordinates: parseCoordinates(Location.Latitude, Location.Longitude),
      savedAt: properties.Published,
    }),
  );

/** Reads a feature of Takeout's `Saved Places.json`. Returns undefined for any other feature. */
export function parseSavedPlace(properties: Record<string, unknown>): SourcePlace | undefined {
  if ('name' in properties) return undefined;
  if ('google_maps_url' in properties) return currentSchema.safeParse(properties).data;
  return 'Google Maps URL' in properties ? legacySchema.safeParse(properties).data : undefined;
}
