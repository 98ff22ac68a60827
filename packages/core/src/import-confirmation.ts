import { z } from 'zod';
import { placeDetailsSchema } from './place';

export const MAX_PLACES_PER_IMPORT = 2000;

const selectionSchema = z.object({
  /** An index into the job's candidates. */
  index: z.int().min(0),
  /** Replaces the candidate's match: another branch, a search result or a pin. */
  place: placeDetailsSchema.optional(),
});
export type Selection = z.infer<typeof selectionSchema>;

const destinationSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('noList') }),
  z.object({ type: z.literal('existingList'), listId: z.uuid() }),
  /** Each place goes to the lists that hold it in the source, which are created as needed. */
  z.object({
    type: z.literal('sourceLists'),
    /** Indexes of the MapSource's `lists` that the user does not want. */
    excludedIndexes: z.array(z.int()).default([]),
  }),
]);
export type Destination = z.infer<typeof destinationSchema>;

export function toDestination(listId: string | null): Destination {
  return listId === null ? { type: 'noList' } : { type: 'existingList', listId };
}

/** The body of `POST /imports/:id/confirm`. */
export const confirmationSchema = z.object({
  /** Defaults to the candidates that the server selected. */
  selections: z.array(selectionSchema).optional(),
  destination: destinationSchema.default({ type: 'noList' }),
});
export type Confirmation = z.infer<typeof confirmationSchema>;

export const SKIP_REASONS = [
  'overLimit',
  'timedOut',
  'notFound',
  'notSelected',
  'notAPlace',
  'unreadableFile',
  'repeated',
  'alreadySaved',
] as const;
export type SkipReason = (typeof SKIP_REASONS)[number];

/** The outcome of an import. Each candidate is either imported or in `skipped`. */
export const importSummarySchema = z.object({
  importedCount: z.int(),
  skippedCount: z.int(),
  skipped: z.array(z.object({ name: z.string(), reason: z.enum(SKIP_REASONS) })),
  /** The lists that the places went to. */
  listIds: z.array(z.uuid()),
  /** Source lists that the free plan had no room for. Their places are saved without them. */
  omittedListNames: z.array(z.string()),
});
export type ImportSummary = z.infer<typeof importSummarySchema>;
