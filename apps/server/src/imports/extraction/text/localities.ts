import { getDistanceMeters, type Coordinates } from '@restaurant-list/core/geo';
import type { City, Gazetteer } from '../../../catalog/gazetteer';
import { findCitiesByKey, findCityAffix, isMajorCity } from './city-names';
import { hasLocalityLead, hasPin } from './cues';
import { isProperName, MAX_LOCALITY_TOKEN_COUNT, type Phrase } from './phrases';
import { REGION_RADIUS_METERS } from './regions';
import type { Span } from './tokens';
import { classifyWord } from './word-classes';
import { isDictionaryWord, isFunctionWord } from './word-frequency';

const MAX_LOCALITY_COUNT = 300;
/** A smaller town far from everything else in the text is more likely a word or a district. */
const MIN_DISTANT_TOWN_POPULATION = 80_000;

/** A city or district that the text names. */
export interface Locality extends Span {
  key: string;
  city: City;
  /** 'stated' is given as a location ("in Paris"), and 'passing' is not ("Paris vibes"). */
  usage: 'stated' | 'passing' | 'tag';
}

interface AmbiguousLocality extends Omit<Locality, 'city'> {
  cities: City[];
  /** True for "Hoboken, NJ". */
  hasStateCode?: boolean;
}

export function findLocalities(
  phrases: Phrase[],
  gazetteer: Gazetteer,
  near: Coordinates | undefined,
): Locality[] {
  const localities = removeNested(
    phrases.flatMap((phrase) => readTag(phrase, gazetteer) ?? readWords(phrase, gazetteer) ?? []),
  ).slice(0, MAX_LOCALITY_COUNT);
  const majorCities = [
    ...new Set(localities.flatMap(({ cities }) => cities.find(isMajorCity) ?? [])),
  ];

  return localities.flatMap((locality) => {
    const { key, start, end, usage, cities } = locality;
    // "Chelsea" is the one beside a city in the text, or else the one beside the user.
    const city =
      cities.find(isMajorCity) ??
      findNeighbour(cities, majorCities) ??
      findNeighbour(cities, near ? [near] : []) ??
      findDistantTown(locality);
    return city ? [{ key, start, end, usage, city }] : [];
  });
}

function readTag(
  { key, start, end, first }: Phrase,
  gazetteer: Gazetteer,
): AmbiguousLocality | undefined {
  const affix = first.kind === 'word' ? undefined : findCityAffix(key, gazetteer);
  return affix && { ...affix, start, end, usage: 'tag' };
}

function readWords(phrase: Phrase, gazetteer: Gazetteer): AmbiguousLocality | undefined {
  const {
    key,
    start,
    end,
    following: [next],
  } = phrase;
  const cities = isPlausibleName(phrase) ? findCitiesByKey(key, gazetteer) : [];
  if (cities.length === 0) return undefined;

  const hasStateCode = /^ ?,? [A-Z]{2}$/.test(`${next?.separator}${next?.text}`);
  const usage = hasStateCode || isStated(phrase) ? 'stated' : 'passing';
  return { key, start, end, cities, usage, hasStateCode };
}

/** The gazetteer has towns named "Best", "Date" and "Sandwich". */
function isPlausibleName(phrase: Phrase): boolean {
  const { key, tokens, first, boundaries } = phrase;
  if (first.kind !== 'word' || tokens.length > MAX_LOCALITY_TOKEN_COUNT) return false;
  if (/^[a-z]{1,2}$/.test(key)) return first.casing === 'upper' && boundaries[1] === 'hard';
  if (tokens.every((token) => isFunctionWord(token.key))) return false;
  if (classifyWord(key) === 'descriptor') return false;
  return isProperName(phrase) || hasLocalityLead(phrase) || !isDictionaryWord(key);
}

function isStated(phrase: Phrase): boolean {
  const { first, following, boundaries } = phrase;
  const isAppended = /^[^\n]*[,(|–—-] ?$/.test(first.separator) || hasPin(phrase);
  const endsClause = following[0]?.casing !== 'lower' || following[0].startsPhrase;
  return (
    (hasLocalityLead(phrase) || (isAppended && endsClause)) &&
    (boundaries[1] !== 'none' || first.casing === 'lower')
  );
}

/** Keeps "New York City" and drops the "New York" and "York" inside it. */
function removeNested(localities: AmbiguousLocality[]): AmbiguousLocality[] {
  const outermost: AmbiguousLocality[] = [];
  for (const locality of localities.toSorted(
    (first, second) => first.start - second.start || second.end - first.end,
  )) {
    if (locality.start >= (outermost.at(-1)?.end ?? 0)) outermost.push(locality);
  }
  return outermost;
}

function findNeighbour(cities: City[], anchors: Coordinates[]): City | undefined {
  return cities.find((city) =>
    anchors.some((anchor) => getDistanceMeters(city, anchor) <= REGION_RADIUS_METERS),
  );
}

function findDistantTown({ cities, usage, hasStateCode }: AmbiguousLocality): City | undefined {
  if (usage !== 'stated') return undefined;
  return cities.find(
    ({ isDistrict, population }) =>
      !isDistrict && (hasStateCode || population >= MIN_DISTANT_TOWN_POPULATION),
  );
}
