import { getDistanceMeters } from '@restaurant-list/core/geo';
import { foldName } from '@restaurant-list/core/names';
import type { PlaceSearch, SearchResult } from '@restaurant-list/core/place-search';
import { inferCuisine } from '@restaurant-list/core/place-type';
import records from './places.json';

const PLACES: SearchResult[] = records.map((record) => ({
  ...record,
  cuisine: inferCuisine(record.type, record.name),
  neighbourhood: '',
  website: '',
  phone: '',
}));

/** Stands in for the server's search: matches the names in places.json, nearest first. */
export function createJsonPlaceSearch(): PlaceSearch {
  return {
    async search(query, locationBias) {
      const results = PLACES.filter(({ name }) => foldName(name).includes(foldName(query)));
      if (locationBias) {
        results.sort(
          (first, second) =>
            getDistanceMeters(first, locationBias) - getDistanceMeters(second, locationBias),
        );
      }
      return { results, attributions: [], isAreaCovered: true };
    },
  };
}
