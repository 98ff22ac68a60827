import { getCellsAround } from '../cells';
import {
  planEarlyTypoScans,
  planExactScan,
  planLeadingWordScans,
  planPartialScans,
  planSingleWordScans,
  planTwoSidedTypoScans,
  planTypoScans,
  toSortOrigin,
  type IndexScan,
} from './index-scans';
import type { ParsedQuery } from './parsed-query';
import type { RankedPlace } from './ranking';
import { TEXT_SCORES } from './text-score';

export const NEARBY_RADIUS_METERS = 25_000;

const MAX_DISTANT_ROW_COUNT = 5;

interface SearchStage {
  planScans: (query: ParsedQuery) => IndexScan[];
  /** One such match makes the later, costlier stages unnecessary. */
  isSufficient: (match: RankedPlace) => boolean;
}

/** Each stage is one round trip to the database. Most searches end after the first. */
export const SEARCH_STAGES: SearchStage[] = [
  {
    planScans: (query) => [
      ...scopeToOrigin(query, [planExactScan(query), ...planPartialScans(query)]),
      ...scopeBeyondOrigin(query, [planExactScan(query)]),
      ...planNearestBranchScans(query),
    ],
    isSufficient: ({ isNearby, textScore }) => isNearby && textScore > TEXT_SCORES.innerPrefix,
  },
  {
    planScans: (query) => [
      ...scopeToOrigin(query, [...planTypoScans(query), ...planLeadingWordScans(query)]),
      ...scopeBeyondOrigin(query, planPartialScans(query)),
    ],
    isSufficient: ({ isNearby, textScore }) =>
      textScore > (isNearby ? TEXT_SCORES.prefixWithTypo : TEXT_SCORES.distinctiveWords),
  },
  {
    planScans: (query) => [
      ...scopeToOrigin(query, [...planEarlyTypoScans(query), ...planSingleWordScans(query)]),
      ...scopeToWorld(query, [...planTwoSidedTypoScans(query), ...planLeadingWordScans(query)]),
    ],
    isSufficient: () => true,
  },
];

/** In another city, finds a chain's branch nearest to the user as well as the central ones. */
function planNearestBranchScans(query: ParsedQuery): IndexScan[] {
  const { origin, userLocation } = query;
  if (!userLocation || origin === userLocation) return [];
  return scopeToOrigin(query, [
    { ...planExactScan(query), ...toSortOrigin(userLocation), rowLimit: MAX_DISTANT_ROW_COUNT },
  ]);
}

/** Limits `scans` to the cells around the query's origin. Without one they stay worldwide. */
function scopeToOrigin({ origin }: ParsedQuery, scans: IndexScan[]): IndexScan[] {
  if (!origin) return scans;
  const cells = getCellsAround(origin, NEARBY_RADIUS_METERS);
  return scans.map((scan) => ({ cells, ...toSortOrigin(origin), ...scan }));
}

/** Adds the rest of the world to what `scopeToOrigin` covers. */
function scopeBeyondOrigin(query: ParsedQuery, scans: IndexScan[]): IndexScan[] {
  return query.origin ? scopeToWorld(query, scans) : [];
}

function scopeToWorld({ origin, isCityQuery }: ParsedQuery, scans: IndexScan[]): IndexScan[] {
  if (isCityQuery) return [];
  const sortOrigin = origin && toSortOrigin(origin);
  return scans.map((scan) => ({ ...scan, ...sortOrigin, rowLimit: MAX_DISTANT_ROW_COUNT }));
}
