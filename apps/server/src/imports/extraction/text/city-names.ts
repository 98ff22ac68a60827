import { splitNameWords, toNameKey } from '@restaurant-list/core/names';
import type { City, Gazetteer } from '../../../catalog/gazetteer';
import { classifyParts, classifyWord } from './word-classes';
import { getWordRarity, isDictionaryWord } from './word-frequency';

/** A city of this size is recognised anywhere. A smaller one needs a cue or a larger neighbour. */
const MAJOR_CITY_POPULATION = 400_000;
const MIN_SHORT_ALIAS_POPULATION = 1_500_000;
const MIN_ALIAS_RARITY = 0.5;
const MAX_AFFIX_LENGTH = 16;

export function isMajorCity({ population }: City): boolean {
  return population >= MAJOR_CITY_POPULATION;
}

/** The ways to write `name` in a handle: "newyorkcity", "nyc", "newyork" and "ny". */
export function getAreaKeys(name: string): string[] {
  const words = splitNameWords(name).filter((word) => word !== 'the');
  return [words, words.filter((word) => word !== 'city')]
    .flatMap((form) => [form.join(''), form.map((word) => word[0]).join('')])
    .filter((key) => key.length > 1);
}

/** The gazetteer's aliases include airport codes such as "WAS", and words of other languages. */
export function findCitiesByKey(key: string, gazetteer: Gazetteer): City[] {
  return gazetteer.findCities(key).filter((city) => {
    if (toNameKey(city.name) === key || !/^[a-z]+$/.test(key)) return true;
    if (getAreaKeys(city.name).includes(key)) return isMajorCity(city);
    if (key.length < 4 || isDictionaryWord(key) || getWordRarity(key) < MIN_ALIAS_RARITY) {
      return false;
    }
    return key.length > 5 ? isMajorCity(city) : city.population >= MIN_SHORT_ALIAS_POPULATION;
  });
}

/** Finds the longest city name at either end of the key of a hashtag or a handle: "#nyceats". */
export function findCityAffix(tagKey: string, gazetteer: Gazetteer) {
  for (let length = Math.min(MAX_AFFIX_LENGTH, tagKey.length); length >= 2; length--) {
    for (const key of [tagKey.slice(0, length), tagKey.slice(-length)]) {
      const cities = findCitiesByKey(key, gazetteer).filter((city) =>
        isPlausibleAffix(key, tagKey.replace(key, ''), city),
      );
      if (cities.length > 0) return { key, cities };
    }
  }
  return undefined;
}

/** A short affix is often an accident, as "roma" is in "#romantic". */
function isPlausibleAffix(key: string, remainder: string, city: City): boolean {
  if (classifyWord(key) === 'descriptor') return false;
  if (Buffer.byteLength(key) > 5) return true;
  const isKnownRemainder = classifyParts([...remainder], classifyWord) !== 'distinctive';
  const isUnambiguous = key.length === 5 || (key.length === 3 && !/[aeiou]/.test(key));
  return isMajorCity(city) && (isKnownRemainder || isUnambiguous);
}
