import type { Coordinates } from '@restaurant-list/core/geo';
import { getDistinctiveWords, splitNameWords } from '@restaurant-list/core/names';
import { findTypeLabel } from '@restaurant-list/core/place-type';
import type { Gazetteer } from '../gazetteer';

const MAX_WORD_COUNT = 24;
const MAX_CITY_WORD_COUNT = 4;
const MAX_CITY_COUNT = 3;
const TYPE_QUERY_FILLER_WORDS = new Set(
  'best good food cuisine restaurant restaurants place places shop near me nearby'.split(' '),
);

/** One way to read what the user typed. */
export interface ParsedQuery {
  words: string[];
  key: string;
  distinctiveWords: string[];
  /** Set when the query is a kind of place, such as "thai food". */
  typeLabel: string | undefined;
  /** Where to search: the user's location, or the city that the query ends with. */
  origin: Coordinates | undefined;
  isCityQuery: boolean;
}

export function parseQuery(text: string, origin: Coordinates | undefined): ParsedQuery {
  return createParsedQuery(splitNameWords(text).slice(0, MAX_WORD_COUNT), origin, false);
}

/** Reads "noma copenhagen" or "ramen in tokyo" as a search around that city. */
export function parseCityQueries({ words }: ParsedQuery, gazetteer: Gazetteer): ParsedQuery[] {
  const queries = [];
  for (let index = Math.max(1, words.length - MAX_CITY_WORD_COUNT); index < words.length; index++) {
    const hasPreposition = index > 1 && words[index - 1] === 'in';
    const nameWords = words.slice(0, hasPreposition ? index - 1 : index);
    for (const city of gazetteer.findCities(words.slice(index).join(' '))) {
      queries.push(createParsedQuery(nameWords, city, true));
    }
  }
  return queries.slice(0, MAX_CITY_COUNT);
}

function createParsedQuery(
  words: string[],
  origin: Coordinates | undefined,
  isCityQuery: boolean,
): ParsedQuery {
  const typeWords = words.filter((word) => !TYPE_QUERY_FILLER_WORDS.has(word));
  const typePhrase = (typeWords.length > 0 ? typeWords : words).join(' ');
  const singularPhrase = typePhrase.replace(/ies$/, 'y').replace(/s$/, '');
  return {
    words,
    key: words.join(''),
    distinctiveWords: getDistinctiveWords(words),
    typeLabel: findTypeLabel(typePhrase) ?? findTypeLabel(singularPhrase),
    origin,
    isCityQuery,
  };
}
