import { z } from 'zod';
import { cuisineSchema } from './cuisine';
import { coordinatesSchema } from './geo';
import { textSchema } from './text';
import { timestampSchema } from './time';

export const MAX_PLACE_NAME_LENGTH = 200;
export const MAX_ADDRESS_LENGTH = 500;
export const MAX_NOTE_LENGTH = 1000;
export const MAX_TIP_LENGTH = 20_000;
export const MAX_TIP_COUNT = 50;

export const providerPlaceIdSchema = textSchema.min(1).max(200);

export const placeNameSchema = textSchema
  .trim()
  .min(1, 'Give the place a name')
  .max(MAX_PLACE_NAME_LENGTH, `Use at most ${MAX_PLACE_NAME_LENGTH} characters`);

export const noteSchema = textSchema.max(MAX_NOTE_LENGTH, 'Use at most 1,000 characters');

/** The public part of a place, which a ListEntry copies for followers. */
export const placeRefSchema = z.object({
  providerPlaceId: providerPlaceIdSchema,
  name: placeNameSchema,
  ...coordinatesSchema.shape,
  cuisine: cuisineSchema,
});
export type PlaceRef = z.infer<typeof placeRefSchema>;

export function toPlaceRef({ providerPlaceId, name, lat, lng, cuisine }: PlaceRef): PlaceRef {
  return { providerPlaceId, name, lat, lng, cuisine };
}

/** What is known about a restaurant before anyone saves it. An unknown field is ''. */
export const placeDetailsSchema = placeRefSchema.extend({
  address: textSchema.max(MAX_ADDRESS_LENGTH),
  /** A display label that is finer than `cuisine`, such as "Thai". */
  type: textSchema.max(100),
  neighbourhood: textSchema.max(200),
  website: textSchema.max(2000),
  phone: textSchema.max(100),
});
export type PlaceDetails = z.infer<typeof placeDetailsSchema>;

/** Why a place was saved: the sentence that named it, and the link to the post. */
export const tipSchema = z.object({
  text: textSchema.max(MAX_TIP_LENGTH),
  url: textSchema
    .max(2000)
    .regex(/^https?:\/\//i)
    .nullable(),
});
export type Tip = z.infer<typeof tipSchema>;

export const placeSourceSchema = z.enum(['manual', 'social', 'screenshot', 'mapImport']);
export type PlaceSource = z.infer<typeof placeSourceSchema>;

/** A saved place. Its identity is its owner and its `providerPlaceId`. */
export const placeSchema = placeDetailsSchema.extend({
  note: noteSchema,
  /** Notes that an edit from another device overwrote, kept until the user chooses. */
  conflictingNotes: z.array(noteSchema),
  tips: z.array(tipSchema),
  isClosed: z.boolean(),
  source: placeSourceSchema,
  createdAt: timestampSchema,
});
export type Place = z.infer<typeof placeSchema>;
