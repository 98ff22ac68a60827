import { getDistanceMeters, type Coordinates } from '@restaurant-list/core/geo';
import { getDistinctiveWords, isGenericWord, splitNameWords } from '@restaurant-list/core/names';
import { findTypeLabel } from '@restaurant-list/core/place-type';
import { estimateCityRadiusMeters, type City, type Gazetteer } from '../gazetteer';

const MAX_WORD_COUNT = 24;
const MAX_CITY_WORD_COUNT = 4;
const MAX_CITY_COUNT = 3;
const TYPE_PHRASE_PATTERN =
  /^(?:best |good )?(.+?)(?: (?:food|cuisine|restaurants?|places?|shops?))?(?: near me| nearby)?$/;

/** One way to read what the user typed. */
export interface ParsedQuery {
  words: string[];
  key: string;
  distinctiveWords: string[];
  /** Set when the query is a kind of place, such as "thai food". */
  typeLabel: string | undefined;
  userLocation: Coordinates | undefined;
  /** Where to search: the user's location, or the city that the query ends with. */
  origin: Coordinates | undefined;
  isCityQuery: boolean;
}

export function parseQuery(text: string, userLocation: Coordinates | undefined): ParsedQuery {
  const words = splitNameWords(text).slice(0, MAX_WORD_COUNT);
  return { ...parseWords(words), userLocation, origin: userLocation, isCityQuery: false };
}

/** Reads "noma copenhagen" or "ramen in tokyo" as a search around that city. */
export function parseCityQueries(
  { words, userLocation }: ParsedQuery,
  gazetteer: Gazetteer,
): ParsedQuery[] {
  const queries = [];
  for (let index = Math.max(1, words.length - MAX_CITY_WORD_COUNT); index < words.length; index++) {
    const hasPreposition = index > 1 && words[index - 1] === 'in';
    const nameWords = words.slice(0, hasPreposition ? index - 1 : index);
    for (const city of gazetteer.findCities(words.slice(index).join(' '))) {
      const origin = userLocation && isInsideCity(userLocation, city) ? userLocation : city;
      queries.push({ ...parseWords(nameWords), userLocation, origin, isCityQuery: true });
    }
  }
  // "The Oxford" is a name, not a search for "the".
  return queries
    .filter(({ key, typeLabel }) => typeLabel !== undefined || !isGenericWord(key))
    .slice(0, MAX_CITY_COUNT);
}

function isInsideCity(position: Coordinates, city: City): boolean {
  return getDistanceMeters(position, city) < estimateCityRadiusMeters(city);
}

function parseWords(words: string[]) {
  const typePhrase = TYPE_PHRASE_PATTERN.exec(words.join(' '))?.[1] ?? '';
  const singularPhrase = typePhrase.replace(/ies$/, 'y').replace(/s$/, '');
  return {
    words,
    key: words.join(''),
    distinctiveWords: getDistinctiveWords(words),
    typeLabel: findTypeLabel(typePhrase) ?? findTypeLabel(singularPhrase),
  };
}
