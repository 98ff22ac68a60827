import { getDistanceMeters, type Coordinates } from '@restaurant-list/core/geo';
import { isGenericWord, splitNameWords } from '@restaurant-list/core/names';
import { classifyPlace, findTypeLabel, inferCuisine } from '@restaurant-list/core/place-type';
import type { Gazetteer } from '../../catalog/gazetteer';
import { CITY_RADIUS_METERS } from './search-areas';

// A tagline, a branch or a translation: "Luna - Wine Bar", "Luna at The Grand", "Luna 月亮".
const NAME_SUFFIX =
  /(?<=\S)(?: [-–—·@] | at | ?[|(（]|, )|(?<=[a-z]) (?=[\p{sc=Han}\p{sc=Hangul}])/iu;
const MAX_PHRASE_WORD_COUNT = 3;

/**
 * Returns `name` and its ever shorter forms. Owners pad their names on Google Maps, so "Luna Korean
 * Steakhouse NYC | Soho" at a `position` in New York is "Luna" in the dataset.
 */
export function getNameVariants(
  gazetteer: Gazetteer,
  name: string,
  position: Coordinates | undefined,
): string[] {
  const isLocalCity = (phrase: string) =>
    gazetteer
      .findCities(phrase)
      .some((city) => position && getDistanceMeters(position, city) <= CITY_RADIUS_METERS);

  const [mainPart = name] = name.split(NAME_SUFFIX, 1);
  const variants = new Set([name, mainPart]);
  let words = splitNameWords(mainPart);
  for (;;) {
    words = removeLastPhrase(words, (phrase) => isDescriptor(phrase) || isLocalCity(phrase));
    if (words.every(isDescriptor)) return [...variants];
    variants.add(words.join(' '));
  }
}

/** True when "Nino Pizza", shortened to the `variant` "Nino", would match "Nino Coffee". */
export function hidesTypeConflict(name: string, variant: string, recordName: string): boolean {
  if (variant === name) return false;
  const { type, cuisine } = classifyPlace('', name);
  const hasLostType = type !== classifyPlace('', variant).type;
  return hasLostType && !['other', cuisine].includes(inferCuisine('', recordName));
}

function isDescriptor(foldedPhrase: string): boolean {
  return isGenericWord(foldedPhrase) || findTypeLabel(foldedPhrase) !== undefined;
}

/** Returns `words` without their longest removable ending, or [] when there is none. */
function removeLastPhrase(words: string[], isRemovable: (phrase: string) => boolean): string[] {
  const firstIndex = Math.max(1, words.length - MAX_PHRASE_WORD_COUNT);
  for (let index = firstIndex; index < words.length; index++) {
    if (isRemovable(words.slice(index).join(' '))) return words.slice(0, index);
  }
  return [];
}
