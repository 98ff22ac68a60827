import type { PlaceDetails } from '@restaurant-list/core/place';
import { toPlaceDetails, type SearchResult } from '@restaurant-list/core/place-search';

/** A restaurant in the dataset. An unknown field is ''. */
export interface CatalogPlace extends SearchResult {
  altNames: string[];
  city: string;
  /** The handle in lower case, without "@". */
  instagram: string;
}

export const CATALOG_PLACE_COLUMNS = [
  'id',
  'name',
  'altNames',
  'address',
  'lat',
  'lng',
  'type',
  'cuisine',
  'city',
  'neighbourhood',
  'website',
  'phone',
  'instagram',
] as const satisfies (keyof CatalogPlace)[];

export function toSearchResult(place: CatalogPlace): SearchResult {
  const { id, name, address, lat, lng, type, cuisine, neighbourhood, website, phone } = place;
  return { id, name, address, lat, lng, type, cuisine, neighbourhood, website, phone };
}

export function toCatalogDetails(place: CatalogPlace): PlaceDetails {
  return toPlaceDetails(toSearchResult(place));
}
