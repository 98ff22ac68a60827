import { getDistanceMeters } from '@restaurant-list/core/geo';
import type { SearchCandidate } from './candidate-queries';
import type { ParsedQuery } from './parsed-query';
import { scoreText, TEXT_SCORES } from './text-score';

const MAX_NEARBY_DISTANCE_METERS = 60_000;
const MIN_TEXT_SCORE = 0.3;
/** A place whose text score is this far below the top result's is noise beside it. */
const MAX_TEXT_SCORE_GAP = 0.3;
const PENALTY_PER_DISTANCE_DOUBLING = 0.03;
const PENALTY_PER_FAR_DISTANCE_DOUBLING = 0.01;
const MAX_WHOLE_NAME_INDEX = 2;

export interface RankedPlace {
  place: SearchCandidate;
  textScore: number;
  score: number;
  /** Whether the place is near the user, or near the city that the query names. */
  isNearby: boolean;
}

/** Sorts `candidates` by the best score that any of `queries` gives each, and drops weak ones. */
export function rankCandidates(
  queries: ParsedQuery[],
  candidates: SearchCandidate[],
): RankedPlace[] {
  const candidatesById = new Map(candidates.map((place) => [place.id, place]));
  const ranking = [...candidatesById.values()]
    .flatMap((place) =>
      queries
        .map((query) => scorePlace(query, place))
        .sort(compareScores)
        .slice(0, 1),
    )
    .sort(compareScores);
  const minTextScore = Math.max(MIN_TEXT_SCORE, (ranking[0]?.textScore ?? 0) - MAX_TEXT_SCORE_GAP);
  return promoteWholeNameMatch(ranking.filter(({ textScore }) => textScore >= minTextScore));
}

function scorePlace(query: ParsedQuery, place: SearchCandidate): RankedPlace {
  const distanceMeters = query.origin
    ? getDistanceMeters(query.origin, place)
    : MAX_NEARBY_DISTANCE_METERS;
  const isNearby = distanceMeters <= MAX_NEARBY_DISTANCE_METERS;
  const textScore = query.isCityQuery && !isNearby ? 0 : scoreText(query, place);
  return { place, textScore, score: textScore - getDistancePenalty(distanceMeters), isNearby };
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

/** Keeps a distant place with exactly the typed name in view above nearer partial matches. */
function promoteWholeNameMatch(ranking: RankedPlace[]): RankedPlace[] {
  const index = ranking.findIndex(({ textScore }) => textScore === TEXT_SCORES.wholeName);
  const match = ranking[index];
  if (!match || index <= MAX_WHOLE_NAME_INDEX) return ranking;
  return ranking.toSpliced(index, 1).toSpliced(MAX_WHOLE_NAME_INDEX, 0, match);
}

function compareScores(first: RankedPlace, second: RankedPlace): number {
  return second.score - first.score;
}
