import { getDistanceMeters, type Coordinates } from '@restaurant-list/core/geo';
import { MAX_QUERY_LENGTH, type PlaceSearch } from '@restaurant-list/core/place-search';
import type pg from 'pg';
import type { DatabaseConnection } from '../database/connection';
import { toSearchResult } from './catalog-place';
import { getCellsAround } from './cells';
import { loadGazetteer } from './gazetteer';
import { findCandidates, hasPlacesInCells } from './search/candidate-queries';
import { parseCityQueries, parseQuery, type ParsedQuery } from './search/parsed-query';
import { rankPlace, sortRankedPlaces, type RankedPlace } from './search/ranking';
import { NEARBY_RADIUS_METERS, SEARCH_STAGES } from './search/stages';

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

  const rankedById = new Map<string, RankedPlace>();
  for (const { planScans, isSufficient } of SEARCH_STAGES) {
    for (const place of await findCandidates(pool, queries.flatMap(planScans))) {
      if (!rankedById.has(place.id)) rankedById.set(place.id, rankPlace(queries, place));
    }
    if ([...rankedById.values()].some(isSufficient)) break;
  }
  return sortRankedPlaces([...rankedById.values()], query.origin);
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
