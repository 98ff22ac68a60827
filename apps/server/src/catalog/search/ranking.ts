import { getDistanceMeters, type Coordinates } from '@restaurant-list/core/geo';
import type { SearchCandidate } from './candidate-queries';
import type { ParsedQuery } from './parsed-query';
import { scoreText, TEXT_SCORES } from './text-score';

const MAX_NEARBY_DISTANCE_METERS = 60_000;
const MIN_TEXT_SCORE = 0.3;
/** A place whose text score is this far below the top result's is noise beside it. */
const MAX_TEXT_SCORE_GAP = 0.3;
const PENALTY_PER_DISTANCE_DOUBLING = 0.03;
const PENALTY_PER_FAR_DISTANCE_DOUBLING = 0.01;
/** These two prefer a place named "Pho Hanoi" to one named "Pho" in Hanoi. */
const CITY_QUERY_TEXT_PENALTY = 0.03;
const OTHER_CITY_PENALTY = 0.15;
const MAX_EXACT_MATCH_INDEX = 2;

export interface RankedPlace {
  place: SearchCandidate;
  textScore: number;
  score: number;
  /** Whether the place is near the user, or near the city that the query names. */
  isNearby: boolean;
}

/** Scores `place` under the reading of the query that suits it best. */
export function rankPlace(queries: ParsedQuery[], place: SearchCandidate): RankedPlace {
  const matches = queries.map((query) => scorePlace(query, place));
  const bestMatch = matches.reduce((best, match) => (match.score > best.score ? match : best));
  return { ...bestMatch, textScore: Math.max(...matches.map(({ textScore }) => textScore)) };
}

/** Returns the matches worth showing, best first. */
export function sortRankedPlaces(
  matches: RankedPlace[],
  userLocation: Coordinates | undefined,
): RankedPlace[] {
  const sorted = matches.toSorted((first, second) => second.score - first.score);
  const minTextScore = Math.max(MIN_TEXT_SCORE, (sorted[0]?.textScore ?? 0) - MAX_TEXT_SCORE_GAP);
  const ranking = sorted.filter(({ textScore }) => textScore >= minTextScore);

  // However far away it is, a place with exactly the typed name stays in view.
  const exactMatch = findNearestExactMatch(ranking, userLocation);
  if (!exactMatch || ranking.indexOf(exactMatch) <= MAX_EXACT_MATCH_INDEX) return ranking;
  return ranking
    .filter((match) => match !== exactMatch)
    .toSpliced(MAX_EXACT_MATCH_INDEX, 0, exactMatch);
}

function scorePlace(query: ParsedQuery, place: SearchCandidate): RankedPlace {
  const distanceMeters = query.origin
    ? getDistanceMeters(query.origin, place)
    : MAX_NEARBY_DISTANCE_METERS;
  const isNearby = distanceMeters <= MAX_NEARBY_DISTANCE_METERS;
  if (query.isCityQuery && !isNearby) return { place, textScore: 0, score: -Infinity, isNearby };

  const textScore = scoreText(query, place) - (query.isCityQuery ? CITY_QUERY_TEXT_PENALTY : 0);
  const cityPenalty = query.origin === query.userLocation ? 0 : OTHER_CITY_PENALTY;
  const score = textScore - cityPenalty - getDistancePenalty(distanceMeters);
  return { place, textScore, score, isNearby };
}

/** About 0.06 at 3 km, 0.15 at 30 km and 0.25 on another continent. */
function getDistancePenalty(distanceMeters: number): number {
  const nearbyKilometers = Math.min(distanceMeters, MAX_NEARBY_DISTANCE_METERS) / 1000;
  const farRatio = Math.max(1, distanceMeters / MAX_NEARBY_DISTANCE_METERS);
  return (
    PENALTY_PER_DISTANCE_DOUBLING * Math.log2(1 + nearbyKilometers) +
    PENALTY_PER_FAR_DISTANCE_DOUBLING * Math.log2(farRatio)
  );
}

function findNearestExactMatch(
  ranking: RankedPlace[],
  userLocation: Coordinates | undefined,
): RankedPlace | undefined {
  const getUserDistance = ({ place }: RankedPlace) =>
    userLocation ? getDistanceMeters(userLocation, place) : 0;
  return ranking
    .filter(({ textScore }) => textScore > TEXT_SCORES.distinctiveWords)
    .sort(
      (first, second) =>
        second.textScore - first.textScore || getUserDistance(first) - getUserDistance(second),
    )[0];
}
