import {
  MAX_ADDRESS_LENGTH,
  MAX_PLACE_NAME_LENGTH,
  providerPlaceIdSchema,
} from '@restaurant-list/core/place';
import { removeUnstorableCharacters } from '@restaurant-list/core/text';
import { z } from 'zod';
import { roundDegrees } from '../cells';

const MAX_ALT_NAME_COUNT = 12;
const INSTAGRAM_HANDLE_PATTERN =
  /^(?:(?:https?:\/\/)?(?:www\.)?instagram\.com\/)?@?([\w.]{1,30})(?:[/?]|$)/i;

/** Optional text. A value over `maxLength` is truncated, because the rest of its row is useful. */
function createTextSchema(maxLength: number) {
  return z
    .union([z.string(), z.number()], 'expected text')
    .nullish()
    .transform((value) =>
      removeUnstorableCharacters(String(value ?? '').slice(0, maxLength))
        .replace(/[\t\n\r]+/g, ' ')
        .trim(),
    );
}

function createDegreesSchema(maxDegrees: number) {
  const message = `expected a number from -${maxDegrees} to ${maxDegrees}`;
  return z
    .union([z.number(), z.string().trim().min(1, message).transform(Number)], message)
    .pipe(z.number(message).min(-maxDegrees, message).max(maxDegrees, message))
    .transform(roundDegrees);
}

/** A dataset record, as one line of NDJSON holds it. Every other source is converted to this. */
export const placeRecordSchema = z
  .object({
    id: z
      .union([z.string().trim(), z.int().transform(String)], 'expected text')
      .pipe(providerPlaceIdSchema),
    name: createTextSchema(MAX_PLACE_NAME_LENGTH).refine(Boolean, 'expected a name'),
    altNames: z
      .array(createTextSchema(MAX_PLACE_NAME_LENGTH))
      .nullish()
      .transform((names) => [...new Set(names)].filter(Boolean).slice(0, MAX_ALT_NAME_COUNT)),
    address: createTextSchema(MAX_ADDRESS_LENGTH),
    lat: createDegreesSchema(90),
    lng: createDegreesSchema(180),
    /** The source's own category, in any language or shape. */
    type: createTextSchema(1000),
    city: createTextSchema(200),
    neighbourhood: createTextSchema(200),
    website: createTextSchema(1000).transform(normalizeWebsite),
    phone: createTextSchema(100).transform(getFirstValue),
    instagram: createTextSchema(200).transform(parseInstagramHandle),
    /** Marks an estimated position. An exact record of the same restaurant replaces this one. */
    approximate: z.boolean().default(false),
  })
  .refine(({ lat, lng }) => lat !== 0 || lng !== 0, 'lat and lng are both 0');
export type PlaceRecord = z.output<typeof placeRecordSchema>;
export type PlaceRecordInput = z.input<typeof placeRecordSchema>;

/** OpenStreetMap joins several values with semicolons. */
function getFirstValue(values: string): string {
  return values.split(';', 1).join('').trim();
}

/** The app opens this link, so only http and https pass. A bare host name gets https. */
function normalizeWebsite(websites: string): string {
  const website = getFirstValue(websites);
  const url = /^[\w-]+\.[\w.-]+(\/|$)/.test(website) ? `https://${website}` : website;
  return /^https?:\/\//i.test(url) && URL.canParse(url) ? url : '';
}

function parseInstagramHandle(handleOrUrl: string): string {
  return INSTAGRAM_HANDLE_PATTERN.exec(handleOrUrl)?.[1]?.toLowerCase() ?? '';
}
