import { getDistanceMeters, type Coordinates } from '@restaurant-list/core/geo';
import { MAX_QUERY_LENGTH, type PlaceSearch } from '@restaurant-list/core/place-search';
import type pg from 'pg';
import type { DatabaseConnection } from '../database/connection';
import { toSearchResult } from './catalog-place';
import { getCellsAround } from './cells';
import { loadGazetteer } from './gazetteer';
import { findCandidates, hasPlacesInCells } from './search/candidate-queries';
import { NEARBY_RADIUS_METERS, planFuzzyScans, planLiteralScans } from './search/index-scans';
import { parseCityQueries, parseQuery, type ParsedQuery } from './search/parsed-query';
import { rankCandidates, type RankedPlace } from './search/ranking';
import { TEXT_SCORES } from './search/text-score';

const MAX_RESULT_COUNT = 10;

export function createPlaceSearch({ pool }: Pick<DatabaseConnection, 'pool'>): PlaceSearch {
  return {
    async search(text, locationBias) {
      const query = parseQuery(text.slice(0, MAX_QUERY_LENGTH), locationBias);
      const ranking = await findRankedPlaces(pool, query);
      const places = ranking.slice(0, MAX_RESULT_COUNT).map(({ place }) => place);
      return {
        results: places.map(toSearchResult),
        attributions: [...new Set(places.flatMap(({ attribution }) => attribution ?? []))],
        isAreaCovered: !locationBias || (await isAreaCovered(pool, locationBias, places)),
      };
    },
  };
}

async function findRankedPlaces(pool: pg.Pool, query: ParsedQuery): Promise<RankedPlace[]> {
  if (query.key === '') return [];
  const queries = [query, ...parseCityQueries(query, await loadGazetteer())];

  const literalCandidates = await findCandidates(pool, queries.flatMap(planLiteralScans));
  const ranking = rankCandidates(queries, literalCandidates);
  if (ranking.some(isConvincingMatch)) return ranking;

  const fuzzyCandidates = await findCandidates(pool, queries.flatMap(planFuzzyScans));
  return rankCandidates(queries, [...literalCandidates, ...fuzzyCandidates]);
}

function isConvincingMatch({ isNearby, textScore }: RankedPlace): boolean {
  return isNearby && textScore >= TEXT_SCORES.prefix;
}

async function isAreaCovered(
  pool: pg.Pool,
  location: Coordinates,
  results: Coordinates[],
): Promise<boolean> {
  return (
    results.some((result) => getDistanceMeters(location, result) <= NEARBY_RADIUS_METERS) ||
    hasPlacesInCells(pool, getCellsAround(location, NEARBY_RADIUS_METERS))
  );
}
