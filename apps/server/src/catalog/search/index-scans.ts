import type { Coordinates } from '@restaurant-list/core/geo';
import { isGenericWord } from '@restaurant-list/core/names';
import { roundDegrees } from '../cells';
import { getExactRange, getPrefixRange, toReversedTerm, toTypeTerm } from '../search-terms';
import type { ParsedQuery } from './parsed-query';
import { splitAtTypoWindows, type TypoWindow } from './typos';

/** A shorter prefix matches thousands of terms in a large city. */
const MIN_SELECTIVE_LENGTH = 3;
const MAX_SCANNED_WORD_COUNT = 2;

/** One range of `catalog_terms`, from which the `rowLimit` nearest places become candidates. */
export interface IndexScan {
  minTerm: string;
  maxTerm: string;
  rowLimit: number;
  /** LIKE patterns that the name's key must all match. */
  patterns?: string[];
  /** Names whose key has about this length go before nearer ones. */
  keyLength?: number;
  /** Unset for a worldwide scan. */
  cells?: number[];
  /** The position from which distance is measured. */
  lat?: number;
  lng?: number;
}

/** Finds names that equal the query or end with it. */
export function planExactScan({ key }: Pick<ParsedQuery, 'key'>): IndexScan {
  return { ...getExactRange(key), keyLength: key.length, rowLimit: 10 };
}

/** Finds names that contain the query or all of its words, and places of the type that it names. */
export function planPartialScans({
  key,
  words,
  distinctiveWords,
  typeLabel,
}: ParsedQuery): IndexScan[] {
  const scans: IndexScan[] = [{ ...getPrefixRange(key), rowLimit: 20 }];
  if (words.length > 1) {
    // The longest word is usually the rarest.
    const [longestWord = key, ...otherWords] = sortByLength(distinctiveWords);
    scans.push({
      ...getPrefixRange(longestWord),
      patterns: otherWords.map(toContainsPattern),
      keyLength: distinctiveWords.join('').length,
      rowLimit: 10,
    });
  }
  if (typeLabel) scans.push({ ...getExactRange(toTypeTerm(typeLabel)), rowLimit: 10 });
  return scans;
}

/** Finds a misspelt name by the intact text on one side of the typo. */
export function planTypoScans(query: ParsedQuery): IndexScan[] {
  return splitAtTypoWindows(query.key).map((window) =>
    isHeadSelective(window) ? planHeadScan(query, window) : planTailScan(query, window),
  );
}

/** Tries both sides of the typo, because a worldwide scan of a common word is cut short. */
export function planTwoSidedTypoScans(query: ParsedQuery): IndexScan[] {
  return splitAtTypoWindows(query.key).flatMap((window) => [
    ...(isHeadSelective(window) ? [planHeadScan(query, window)] : []),
    ...(window.tail.length >= MIN_SELECTIVE_LENGTH ? [planTailScan(query, window)] : []),
  ]);
}

/** Finds part of a name with a typo in its first letters. These scans read wide ranges. */
export function planEarlyTypoScans({ key }: ParsedQuery): IndexScan[] {
  const [initial = ''] = key;
  return splitAtTypoWindows(key)
    .filter((window) => !isHeadSelective(window))
    .map(({ head, tail }) => ({
      ...getPrefixRange(head || initial),
      patterns: [toContainsPattern(tail)],
      rowLimit: 10,
    }));
}

/** Finds "Lilia" for "lilia williamsburg", where the last words describe the place. */
export function planLeadingWordScans({ words }: ParsedQuery): IndexScan[] {
  return [words.slice(0, -1), words.slice(0, -2)]
    .filter((leadingWords) => !leadingWords.every(isGenericWord))
    .map((leadingWords) => planExactScan({ key: leadingWords.join('') }));
}

/** Finds names that have only one of the query's words. */
export function planSingleWordScans({ distinctiveWords }: ParsedQuery): IndexScan[] {
  if (distinctiveWords.length < 2) return [];
  return sortByLength(distinctiveWords)
    .slice(0, MAX_SCANNED_WORD_COUNT)
    .filter((word) => word.length >= MIN_SELECTIVE_LENGTH)
    .map((word) => ({ ...getPrefixRange(word), rowLimit: 6 }));
}

export function toSortOrigin({ lat, lng }: Coordinates): Coordinates {
  return { lat: roundDegrees(lat), lng: roundDegrees(lng) };
}

function isHeadSelective({ head, tail }: TypoWindow): boolean {
  return head.length >= Math.min(MIN_SELECTIVE_LENGTH, tail.length);
}

function planHeadScan({ key }: ParsedQuery, { head, tail }: TypoWindow): IndexScan {
  const patterns = [toContainsPattern(`${head}%${tail}`)];
  return { ...getPrefixRange(head), patterns, keyLength: key.length, rowLimit: 8 };
}

function planTailScan({ key }: ParsedQuery, { head, tail }: TypoWindow): IndexScan {
  const range = getPrefixRange(toReversedTerm(tail));
  return { ...range, patterns: [`${head}%`], keyLength: key.length, rowLimit: 8 };
}

/** `fragment` needs no escaping, because a folded name has only letters and digits. */
function toContainsPattern(fragment: string): string {
  return `%${fragment}%`;
}

function sortByLength(words: string[]): string[] {
  return words.toSorted((first, second) => second.length - first.length);
}
