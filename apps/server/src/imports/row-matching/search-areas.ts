import { getDistanceMeters, type Coordinates } from '@restaurant-list/core/geo';
import { splitNameWords } from '@restaurant-list/core/names';
import { s1, s2 } from 's2js';
import type { City, Gazetteer } from '../../catalog/gazetteer';
import type { SourcePlace } from '../source-document';

export const CITY_RADIUS_METERS = 40_000;
// The cell in a Google id is typically 3 km from its place, and up to about 15 km.
const CELL_RADIUS_METERS = 20_000;
const MAX_CITY_COUNT = 3;
const MAX_CITY_WORD_COUNT = 3;

export interface SearchArea {
  center: Coordinates;
  radiusMeters: number;
}

/** Returns where a row's own hints put it, likeliest first. `near` decides among namesake cities. */
export function getSearchAreas(
  gazetteer: Gazetteer,
  { cellId, camera, city, address }: SourcePlace,
  near: Coordinates | undefined,
): SearchArea[] {
  if (cellId && s2.cellid.valid(cellId)) {
    const { lat, lng } = s2.cellid.latLng(cellId);
    const center = { lat: s1.angle.degrees(lat), lng: s1.angle.degrees(lng) };
    return [{ center, radiusMeters: CELL_RADIUS_METERS }];
  }
  if (camera) return [toCityArea(camera)];

  const areas = findMentionedCities(gazetteer, city || removeStreet(address)).map(toCityArea);
  const isNear = (area: SearchArea) => near !== undefined && isInArea(near, area);
  return areas
    .sort((first, second) => Number(isNear(second)) - Number(isNear(first)))
    .slice(0, MAX_CITY_COUNT);
}

export function toCityArea({ lat, lng }: Coordinates): SearchArea {
  return { center: { lat, lng }, radiusMeters: CITY_RADIUS_METERS };
}

export function isInArea(position: Coordinates, { center, radiusMeters }: SearchArea): boolean {
  return getDistanceMeters(position, center) <= radiusMeters;
}

/** Streets are often named after cities, as in "12 Via Roma, Milan". */
function removeStreet(address: string): string {
  return /^[^,]*\d/.test(address) ? address.slice(address.indexOf(',') + 1) : address;
}

/** Longer phrases come first, so that "New York" outranks "York". Then larger cities do. */
function findMentionedCities(gazetteer: Gazetteer, text: string): City[] {
  return text.split(',').flatMap((part) => {
    const words = splitNameWords(part);
    const cities: City[] = [];
    for (let wordCount = MAX_CITY_WORD_COUNT; wordCount > 0; wordCount--) {
      const phrases = words
        .slice(wordCount - 1)
        .map((_, index) => words.slice(index, index + wordCount).join(' '));
      const namedCities = phrases.flatMap((phrase) => gazetteer.findCities(phrase));
      cities.push(...namedCities.sort((first, second) => second.population - first.population));
    }
    return cities;
  });
}
