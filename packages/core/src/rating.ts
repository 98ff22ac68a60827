import type { Visit } from './visit';

export const RATINGS = [1, 2, 3, 4, 5];

/** Returns undefined when `ratings` is empty. */
export function getAverageRating(ratings: number[]): number | undefined {
  if (ratings.length === 0) return undefined;
  return ratings.reduce((sum, rating) => sum + rating) / ratings.length;
}

export interface VisitSummary {
  visitCount: number;
  averageRating: number;
}

/** Summarizes `visits` by `providerPlaceId`. A place with no visits has no key. */
export function summarizeVisits(visits: Iterable<Visit>): Map<string, VisitSummary> {
  const totals = new Map<string, { visitCount: number; ratingSum: number }>();
  for (const { providerPlaceId, rating } of visits) {
    const { visitCount = 0, ratingSum = 0 } = totals.get(providerPlaceId) ?? {};
    totals.set(providerPlaceId, { visitCount: visitCount + 1, ratingSum: ratingSum + rating });
  }
  return new Map(
    Array.from(totals, ([providerPlaceId, { visitCount, ratingSum }]) => [
      providerPlaceId,
      { visitCount, averageRating: ratingSum / visitCount },
    ]),
  );
}
