import { MAX_QUERY_LENGTH, type PlaceSearch } from '@restaurant-list/core/place-search';
import type pg from 'pg';
import type { DatabaseConnection } from '../database/connection';
import { toSearchResult } from './catalog-place';
import { getCell, getCellsAround } from './cells';
import { loadGazetteer } from './gazetteer';
import { findCandidates } from './search/candidate-queries';
import { parseCityQueries, parseQuery, type ParsedQuery } from './search/parsed-query';
import { rankPlace, sortRankedPlaces, type RankedPlace } from './search/ranking';
import { NEARBY_RADIUS_METERS, SEARCH_STAGES } from './search/stages';

const MAX_RESULT_COUNT = 10;

export function createPlaceSearch({ pool }: Pick<DatabaseConnection, 'pool'>): PlaceSearch {
  return {
    async search(text, locationBias) {
      const query = parseQuery(text.slice(0, MAX_QUERY_LENGTH), locationBias);
      const userCells = locationBias ? getCellsAround(locationBias, NEARBY_RADIUS_METERS) : [];
      const matches = await findMatches(pool, query, userCells);
      const places = sortRankedPlaces(matches, locationBias)
        .slice(0, MAX_RESULT_COUNT)
        .map(({ place }) => place);
      return {
        results: places.map(toSearchResult),
        attributions: [...new Set(places.flatMap(({ attribution }) => attribution ?? []))],
        isAreaCovered:
          !locationBias || matches.some(({ place }) => userCells.includes(getCell(place))),
      };
    },
  };
}

async function findMatches(
  pool: pg.Pool,
  query: ParsedQuery,
  userCells: number[],
): Promise<RankedPlace[]> {
  if (query.key === '') {
    const sample = await findCandidates(pool, [], userCells);
    return sample.map((place) => ({ place, textScore: 0, score: 0, isNearby: true }));
  }

  const queries = [query, ...parseCityQueries(query, await loadGazetteer())];
  const matchesById = new Map<string, RankedPlace>();
  for (const { planScans, isSufficient } of SEARCH_STAGES) {
    for (const place of await findCandidates(pool, queries.flatMap(planScans), userCells)) {
      if (!matchesById.has(place.id)) matchesById.set(place.id, rankPlace(queries, place));
    }
    if ([...matchesById.values()].some(isSufficient)) break;
  }
  return [...matchesById.values()];
}
