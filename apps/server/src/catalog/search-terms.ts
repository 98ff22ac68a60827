import { CUISINE_LABELS } from '@restaurant-list/core/cuisine';
import { foldName, getDistinctiveKey, toNameKey } from '@restaurant-list/core/names';
import { findTypeLabel } from '@restaurant-list/core/place-type';
import type { CatalogPlace } from './catalog-place';

const MAX_TERM_LENGTH = 40;
const LAST_CODE_POINT = '\u{10ffff}';

// These scripts put no spaces between words, so a search may start at any of their characters.
const UNSPACED_SCRIPTS = ['Han', 'Hiragana', 'Hangul', 'Thai', 'Lao', 'Khmer', 'Myanmar']
  .map((script) => `\\p{scx=${script}}`)
  .join('');
const TOKEN_PATTERN = new RegExp(`[${UNSPACED_SCRIPTS}]|[^ ${UNSPACED_SCRIPTS}]+`, 'gu');
const NAME_PART_SEPARATOR = /[/|()（）]| [-–—] /;

/** One row of the search index. `term` equals `nameKey` when it is a whole name. */
export interface SearchTerm {
  term: string;
  /** The key of the name that `term` was taken from. */
  nameKey: string;
}

/** Returns the name's key from each word on: "thepalmcourt", "palmcourt", "court". */
export function getKeySuffixes(foldedName: string): string[] {
  const tokens: string[] = foldedName.match(TOKEN_PATTERN) ?? [];
  return tokens.map((_token, index) => tokens.slice(index).join(''));
}

/** Returns each folded name of `place`, also without "and", which people omit for "&". */
export function getFoldedNames(place: CatalogPlace): string[] {
  const foldedNames = [place.name, ...place.altNames, place.instagram]
    .map(foldName)
    .flatMap((foldedName) => [foldedName, foldedName.replaceAll(' and ', ' ')]);
  return [...new Set(foldedNames)].filter(Boolean);
}

export function truncateTerm(key: string): string {
  return key.length > MAX_TERM_LENGTH ? [...key].slice(0, MAX_TERM_LENGTH).join('') : key;
}

export function getExactRange(term: string) {
  return { minTerm: truncateTerm(term), maxTerm: truncateTerm(term) };
}

export function getPrefixRange(prefix: string) {
  return { minTerm: truncateTerm(prefix), maxTerm: truncateTerm(prefix) + LAST_CODE_POINT };
}

/** A reversed key finds a name by its end, when a typo spoils its start. */
export function toReversedTerm(key: string): string {
  return truncateTerm(`<${[...key].reverse().join('')}`);
}

export function toTypeTerm(typeLabel: string): string {
  return `#${toNameKey(typeLabel)}`;
}

/** Returns the labels under which `place` is found: "Sushi" and "Japanese" for a sushi bar. */
export function getTypeLabels({ type, cuisine }: CatalogPlace): string[] {
  return [type, findTypeLabel(foldName(CUISINE_LABELS[cuisine])) ?? ''].filter(Boolean);
}

/**
 * Returns the index rows of `place`. "The Palm Court" has the terms "thepalmcourt", "palmcourt"
 * and "court", so a prefix lookup finds it from any word on, typed with or without spaces.
 */
export function getSearchTerms(place: CatalogPlace): SearchTerm[] {
  const terms = new Map<string, SearchTerm>();
  function addTerm(text: string, key: string): void {
    const term = truncateTerm(text);
    if (term && !terms.has(term)) terms.set(term, { term, nameKey: truncateTerm(key) });
  }

  // Whole names go first, because a term keeps the first `nameKey` that it is given.
  const foldedNames = getFoldedNames(place);
  const nameParts = place.name.split(NAME_PART_SEPARATOR).map(foldName);
  for (const foldedName of new Set([...foldedNames, ...nameParts])) {
    const key = foldedName.replaceAll(' ', '');
    const distinctiveKey = getDistinctiveKey(foldedName);
    addTerm(key, key);
    addTerm(distinctiveKey, distinctiveKey);
  }
  for (const foldedName of foldedNames) {
    const [key = '', ...innerSuffixes] = getKeySuffixes(foldedName);
    for (const suffix of innerSuffixes) addTerm(suffix, key);
    addTerm(toReversedTerm(key), key);
  }
  for (const label of getTypeLabels(place)) addTerm(toTypeTerm(label), '');
  return [...terms.values()];
}
