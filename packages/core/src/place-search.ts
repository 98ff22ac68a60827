import { z } from 'zod';
import type { Coordinates } from './geo';
import { placeDetailsSchema, providerPlaceIdSchema, type PlaceDetails } from './place';
import { SECOND_MS } from './time';

export const MAX_QUERY_LENGTH = 200;

/** An import marks a candidate "not found, retry" when its search takes longer. */
export const SEARCH_TIMEOUT_MS = 8 * SECOND_MS;

export const searchResultSchema = placeDetailsSchema
  .omit({ providerPlaceId: true })
  .extend({ id: providerPlaceIdSchema });
export type SearchResult = z.infer<typeof searchResultSchema>;

export const searchResponseSchema = z.object({
  results: z.array(searchResultSchema),
  /** The credit lines that the sources of `results` require. */
  attributions: z.array(z.string()),
  /** False when the dataset has no places around `locationBias`. */
  isAreaCovered: z.boolean(),
});
export type SearchResponse = z.infer<typeof searchResponseSchema>;

export interface PlaceSearch {
  search(query: string, locationBias?: Coordinates): Promise<SearchResponse>;
}

export function toPlaceDetails({ id, ...details }: SearchResult): PlaceDetails {
  return { providerPlaceId: id, ...details };
}
