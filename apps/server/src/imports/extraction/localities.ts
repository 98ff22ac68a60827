import { getDistanceMeters, type Coordinates } from '@restaurant-list/core/geo';
import { toNameKey } from '@restaurant-list/core/names';
import type { City, Gazetteer } from '../../catalog/gazetteer';
import { hasLocalityLead, hasPin } from './cues';
import { isProperName, type Phrase } from './phrases';
import { REGION_RADIUS_METERS } from './regions';
import type { Span } from './tokens';
import { classifyWord, isCommonWord, isFunctionWord } from './vocabulary';

/** A city of this size is recognised anywhere. A smaller one needs a cue or a larger neighbour. */
const MAJOR_CITY_POPULATION = 400_000;
const MAX_TOKEN_COUNT = 4;
const MAX_LOCALITY_COUNT = 300;

/** A city or district that the text names. */
export interface Locality extends Span {
  key: string;
  city: City;
  /** 'stated' is given as a location ("in Paris"), 'passing' is not ("Paris vibes"). */
  usage: 'stated' | 'passing' | 'tag';
}

type AmbiguousLocality = Omit<Locality, 'city'> & { cities: City[] };

export function findLocalities(
  phrases: Phrase[],
  gazetteer: Gazetteer,
  near: Coordinates | undefined,
): Locality[] {
  const localities = removeNested(
    phrases.flatMap((phrase) =>
      phrase.first.kind === 'word' ? readPhrase(phrase, gazetteer) : readTag(phrase, gazetteer),
    ),
  ).slice(0, MAX_LOCALITY_COUNT);

  return localities.flatMap(({ cities, ...locality }) => {
    // "Chelsea" is the one beside another city in the text, or else the one beside the user.
    const anchors = localities
      .filter(({ key }) => key !== locality.key)
      .flatMap((other) => other.cities.slice(0, 1).filter(isMajorCity));
    const city =
      cities.find(isMajorCity) ??
      findNeighbour(cities, anchors) ??
      findNeighbour(cities, near ? [near] : []) ??
      (locality.usage === 'stated' ? cities[0] : undefined);
    return city ? [{ ...locality, city }] : [];
  });
}

function readPhrase(phrase: Phrase, gazetteer: Gazetteer): AmbiguousLocality[] {
  const { key, start, end, first, tokens, boundaries, following } = phrase;
  if (tokens.length > MAX_TOKEN_COUNT || !isPlausibleName(phrase)) return [];
  const cities = findCities(key, gazetteer);
  if (cities.length === 0) return [];

  const endsClause = following[0]?.casing !== 'lower';
  const isAppended = /[,(|–—-] ?$/.test(first.separator) && !first.separator.includes('\n');
  const isStated =
    hasLocalityLead(phrase) ||
    (endsClause && (isAppended || (hasPin(phrase) && cities.some(isMajorCity))));
  const usage = isStated && boundaries[1] !== 'none' ? 'stated' : 'passing';
  return [{ key, start, end, cities, usage }];
}

/** The gazetteer has towns named "Best" and "Of", and airport codes such as "WAS". */
function isPlausibleName(phrase: Phrase): boolean {
  const { key, tokens, first } = phrase;
  if (classifyWord(key, () => false) === 'descriptor') return false;
  if (/^[a-z]{1,2}$/.test(key)) return first.casing === 'upper' && phrase.boundaries[1] === 'hard';
  if (tokens.every((token) => isFunctionWord(token.key))) return false;
  return (
    isProperName(phrase) ||
    hasLocalityLead(phrase) ||
    tokens.length > 1 ||
    !isCommonWord(key) ||
    key.length > 4
  );
}

/** Finds a city at either end of a hashtag or at the end of a handle: "#nyceats", "@bao_london". */
function readTag(
  { key, start, end, first, tokens }: Phrase,
  gazetteer: Gazetteer,
): AmbiguousLocality[] {
  if (tokens.length > 1) return [];
  for (let length = key.length; length >= 2; length--) {
    const affixes = [
      key.slice(-length),
      ...(first.kind === 'hashtag' ? [key.slice(0, length)] : []),
    ];
    for (const affix of affixes) {
      const rest = key.replace(affix, '');
      const cities = findCities(affix, gazetteer).filter((city) =>
        isPlausibleAffix(affix, rest, city),
      );
      if (cities.length > 0) return [{ key: affix, start, end, cities, usage: 'tag' }];
    }
  }
  return [];
}

/** A short affix is often an accident, as "del" is in "#delicious". */
function isPlausibleAffix(affix: string, rest: string, city: City): boolean {
  if (!/^[a-z]+$/.test(affix)) return isMajorCity(city);
  const isOwnName = toNameKey(city.name).startsWith(affix) && affix.length >= 5;
  const initials = city.name.replace(/\P{Lu}/gu, '').toLowerCase();
  const hasKnownRest = rest === '' || classifyWord(rest, () => false) !== 'distinctive';
  const isAlias =
    affix.length >= 4
      ? !isCommonWord(affix) || toNameKey(city.name) === affix
      : initials.startsWith(affix);
  return (
    isOwnName ||
    (isMajorCity(city) && isAlias && (hasKnownRest || (affix === initials && affix.length > 2)))
  );
}

function findCities(key: string, gazetteer: Gazetteer): City[] {
  const isAbbreviation = /^[a-z]{1,3}$/.test(key);
  return gazetteer
    .findCities(key)
    .filter(
      (city) =>
        !(isAbbreviation || isCommonWord(key)) || isMajorCity(city) || toNameKey(city.name) === key,
    );
}

/** Keeps "New York City" and drops the "New York" and "York" inside it. */
function removeNested(localities: AmbiguousLocality[]): AmbiguousLocality[] {
  const outermost: AmbiguousLocality[] = [];
  for (const locality of localities.toSorted((a, b) => a.start - b.start || b.end - a.end)) {
    if (locality.start >= (outermost.at(-1)?.end ?? 0)) outermost.push(locality);
  }
  return outermost;
}

function findNeighbour(cities: City[], anchors: Coordinates[]): City | undefined {
  return cities.find((city) =>
    anchors.some((anchor) => getDistanceMeters(city, anchor) <= REGION_RADIUS_METERS),
  );
}

export function isMajorCity({ population }: City): boolean {
  return population >= MAJOR_CITY_POPULATION;
}
