import { z } from 'zod';
import { coordinatesSchema } from './geo';
import { listEmojiSchema, listNameSchema } from './list';
import { placeSchema } from './place';
import { timestampSchema } from './time';
import { visitSchema } from './visit';

export const MAX_IMPORT_FILE_BYTES = 20 * 1024 * 1024;
export const FILE_TOO_LARGE_MESSAGE = 'This file is larger than 20 MB';

export const sourceListSchema = z.object({ name: listNameSchema, emoji: listEmojiSchema });
export type SourceList = z.infer<typeof sourceListSchema>;

/** What a map link or a file says about itself, apart from its rows. */
export const mapSourceSchema = z.object({
  title: z.string(),
  lists: z.array(sourceListSchema),
  /** Places that the source counts in its own total but did not deliver. */
  missingCount: z.int(),
});
export type MapSource = z.infer<typeof mapSourceSchema>;

/** The parts of a Place that only Restaurant List's own export contains. */
export const placeHistorySchema = placeSchema
  .pick({ tips: true, conflictingNotes: true, isClosed: true, source: true })
  .extend({ visits: z.array(visitSchema.omit({ providerPlaceId: true })) });
export type PlaceHistory = z.infer<typeof placeHistorySchema>;

/** What a list entry or file row adds to its Candidate. */
export const sourceRowSchema = z.object({
  /** Set for a row that cannot become a place, such as a saved image or a drawn route. */
  skipReason: z.enum(['notAPlace', 'unreadableFile']).nullable(),
  /** True when the source gave coordinates, so the match was not found by name. */
  hasPosition: z.boolean(),
  address: z.string(),
  /** The rough position of a row without coordinates. It centres a search, and is never a pin. */
  near: coordinatesSchema.nullable(),
  note: z.string(),
  savedAt: timestampSchema.nullable(),
  /** Indexes into the MapSource's `lists`. */
  listIndexes: z.array(z.int()),
  history: placeHistorySchema.optional(),
});
export type SourceRow = z.infer<typeof sourceRowSchema>;
