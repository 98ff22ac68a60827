import { z } from 'zod';
import { sourceRowSchema } from './map-source';
import { placeDetailsSchema, type PlaceDetails } from './place';

/** One restaurant or file row that an import found, as the review screen shows it. */
export const candidateSchema = z.object({
  rawName: z.string(),
  cityHint: z.string().nullable(),
  match: placeDetailsSchema.nullable(),
  /** True only for a confident match. */
  selected: z.boolean(),
  /** Other branches and near matches, best first. */
  alternatives: z.array(placeDetailsSchema),
  /** The sentence that named the restaurant. It becomes the place's tip. */
  excerpt: z.string(),
  /** True when the search timed out, which the app shows as "not found, retry". */
  hasTimedOut: z.boolean(),
  /** Only a map list or a file has rows. */
  row: sourceRowSchema.optional(),
});
export type Candidate = z.infer<typeof candidateSchema>;

/** Selects `place` as the match. The previous match stays available as an alternative. */
export function replaceMatch(candidate: Candidate, place: PlaceDetails): Candidate {
  const alternatives = [candidate.match ?? [], candidate.alternatives]
    .flat()
    .filter(({ providerPlaceId }) => providerPlaceId !== place.providerPlaceId);
  return { ...candidate, match: place, selected: true, alternatives };
}
