import type { Candidate } from '@restaurant-list/core/candidate';
import { getDistanceMeters, type Coordinates } from '@restaurant-list/core/geo';
import { getDistinctiveWords, splitNameWords } from '@restaurant-list/core/names';
import type { PlaceDetails } from '@restaurant-list/core/place';
import { toPlaceDetails, type PlaceSearch } from '@restaurant-list/core/place-search';
import {
  isSameRestaurant,
  MAX_DUPLICATE_DISTANCE_METERS,
} from '@restaurant-list/core/same-restaurant';
import type { Gazetteer } from '../../catalog/gazetteer';
import { getNameVariants, hidesTypeConflict } from './name-variants';
import { isInArea, toCityArea, type SearchArea } from './search-areas';

const MAX_ALTERNATIVE_COUNT = 4;

export type RowMatch = Pick<Candidate, 'match' | 'selected' | 'alternatives' | 'hasTimedOut'>;
export const NO_MATCH: RowMatch = {
  match: null,
  selected: false,
  alternatives: [],
  hasTimedOut: false,
};

export interface NameQuery {
  name: string;
  address: string;
  /** From the row's own hints. A result outside all of them is another restaurant. */
  areas: SearchArea[];
  /** Where to look first when `areas` is empty. */
  near: Coordinates | undefined;
}

export interface NameSearchContext {
  placeSearch: PlaceSearch;
  gazetteer: Gazetteer;
}

/** Matches a row that has no coordinates. A doubtful match is returned unselected. */
export async function matchByName(context: NameSearchContext, query: NameQuery): Promise<RowMatch> {
  const { areas, near } = query;
  const defaultAreas = near ? [toCityArea(near), undefined] : [undefined];
  for (const area of areas.length > 0 ? areas : defaultAreas) {
    const rowMatch = await matchInArea(context, query, area);
    if (rowMatch.match) return rowMatch;
  }
  return NO_MATCH;
}

/** An undefined `area` is the whole world, in which a name alone is never certain. */
async function matchInArea(
  { placeSearch, gazetteer }: NameSearchContext,
  { name, address }: NameQuery,
  area: SearchArea | undefined,
): Promise<RowMatch> {
  let similarPlaces: PlaceDetails[] = [];
  for (const variant of getNameVariants(gazetteer, name, area?.center)) {
    const { results } = await placeSearch.search(variant, area?.center);
    const places = results.map(toPlaceDetails).filter((place) => !area || isInArea(place, area));
    // Either name may be shortened, but never both.
    const branches = places.filter(
      (place) =>
        (isSameName(variant, place.name) && !hidesTypeConflict(name, variant, place.name)) ||
        getNameVariants(gazetteer, place.name, place).some((other) => isSameName(name, other)),
    );
    if (branches.length > 0) {
      return toRowMatch(branches, area && identifyBranch(branches, address, area));
    }
    if (similarPlaces.length === 0) {
      similarPlaces = places.filter((place) => hasSameStart(name, place.name));
    }
  }
  return toRowMatch(similarPlaces, undefined);
}

function isSameName(first: string, second: string): boolean {
  const position = { lat: 0, lng: 0 };
  return isSameRestaurant({ ...position, name: first }, { ...position, name: second });
}

/** True for "Luna Inn" and "Luna Inn & Garden", but not for "Luna Garden" and "Café Luna". */
function hasSameStart(rowName: string, resultName: string): boolean {
  const resultWords = getDistinctiveWords(splitNameWords(resultName));
  return getDistinctiveWords(splitNameWords(rowName))
    .slice(0, 2)
    .every((word, index) => word === resultWords[index]);
}

/** Returns the one of `branches` that the row certainly means, if there is one. */
function identifyBranch(
  branches: PlaceDetails[],
  address: string,
  { center }: SearchArea,
): PlaceDetails | undefined {
  const rowNumbers = extractNumbers(address);
  const possibleBranches = branches.filter((branch) => {
    const [houseNumber] = extractNumbers(branch.address);
    return !houseNumber || rowNumbers.length === 0 || rowNumbers.includes(houseNumber);
  });
  const [firstBranch] = possibleBranches;
  if (firstBranch && possibleBranches.every((branch) => isAdjacent(branch, firstBranch))) {
    return firstBranch;
  }
  // About one Google cell in three is at its place.
  return possibleBranches.find((branch) => isAdjacent(branch, center));
}

function extractNumbers(address: string): string[] {
  return address.match(/\d+/g) ?? [];
}

function isAdjacent(first: Coordinates, second: Coordinates): boolean {
  return getDistanceMeters(first, second) <= MAX_DUPLICATE_DISTANCE_METERS;
}

function toRowMatch(places: PlaceDetails[], certainPlace: PlaceDetails | undefined): RowMatch {
  const match = certainPlace ?? places[0] ?? null;
  return {
    match,
    selected: certainPlace !== undefined,
    alternatives: places.filter((place) => place !== match).slice(0, MAX_ALTERNATIVE_COUNT),
    hasTimedOut: false,
  };
}
