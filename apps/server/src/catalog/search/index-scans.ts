import type { Coordinates } from '@restaurant-list/core/geo';
import { getCellsAround, roundDegrees } from '../cells';
import { toReversedTerm, toTypeTerm, truncateTerm } from '../search-terms';
import type { ParsedQuery } from './parsed-query';
import { splitAtTypoWindows, type TypoWindow } from './typos';

export const NEARBY_RADIUS_METERS = 25_000;

const LAST_CODE_POINT = '\u{10ffff}';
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

/** Plans the scans that find correctly spelled names, words of names, and kinds of place. */
export function planLiteralScans(query: ParsedQuery): IndexScan[] {
  const { key, words, distinctiveWords, typeLabel, origin, userLocation } = query;
  const exactScan = { ...getExactRange(key), keyLength: key.length, rowLimit: 10 };
  const scans: IndexScan[] = [exactScan, { ...getPrefixRange(key), rowLimit: 20 }];
  if (userLocation && origin !== userLocation) {
    // A chain's branch nearest to the user, besides those nearest to the centre of the city.
    scans.push({ ...exactScan, ...toSortOrigin(userLocation), rowLimit: 3 });
  }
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
  return [...toNearbyScans(query, scans), ...toWorldwideScans(query, scans)];
}

/** Plans the narrow scans that find a name despite a typo, or followed by a description. */
export function planTypoScans(query: ParsedQuery): IndexScan[] {
  const windows = splitAtTypoWindows(query.key);
  const nearbyScans = windows.map((window) =>
    isHeadSelective(window) ? planHeadScan(query, window) : planTailScan(query, window),
  );
  // A worldwide scan is cut short when its range is a common word, so both ends are tried.
  const worldwideScans = windows.flatMap((window) => [
    ...(isHeadSelective(window) ? [planHeadScan(query, window)] : []),
    ...(window.tail.length >= MIN_SELECTIVE_LENGTH ? [planTailScan(query, window)] : []),
  ]);
  const leadingScans = planLeadingWordScans(query);
  return [
    ...toNearbyScans(query, [...nearbyScans, ...leadingScans]),
    ...toWorldwideScans(query, [...worldwideScans, ...leadingScans]),
  ];
}

/** Plans the wide scans that find part of a name with an early typo, or any one of the words. */
export function planBroadScans(query: ParsedQuery): IndexScan[] {
  const [initial = ''] = query.key;
  const earlyTypoScans = splitAtTypoWindows(query.key)
    .filter((window) => !isHeadSelective(window))
    .map(({ head, tail }) => ({
      ...getPrefixRange(head || initial),
      patterns: [toContainsPattern(tail)],
      rowLimit: 10,
    }));
  return toNearbyScans(query, [...earlyTypoScans, ...planSingleWordScans(query)]);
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

/** Finds "Lilia" for "lilia williamsburg", where the last words describe the place. */
function planLeadingWordScans({ words }: ParsedQuery): IndexScan[] {
  return [words.slice(0, -1), words.slice(0, -2)]
    .map((leadingWords) => leadingWords.join(''))
    .filter(Boolean)
    .map((key) => ({ ...getExactRange(key), keyLength: key.length, rowLimit: 10 }));
}

function planSingleWordScans({ distinctiveWords }: ParsedQuery): IndexScan[] {
  if (distinctiveWords.length < 2) return [];
  return sortByLength(distinctiveWords)
    .slice(0, MAX_SCANNED_WORD_COUNT)
    .filter((word) => word.length > 2)
    .map((word) => ({ ...getPrefixRange(word), rowLimit: 6 }));
}

function toNearbyScans({ origin }: ParsedQuery, scans: IndexScan[]): IndexScan[] {
  if (!origin) return [];
  const cells = getCellsAround(origin, NEARBY_RADIUS_METERS);
  return scans.map((scan) => ({ cells, ...toSortOrigin(origin), ...scan }));
}

function toWorldwideScans({ origin, isCityQuery }: ParsedQuery, scans: IndexScan[]): IndexScan[] {
  if (isCityQuery) return [];
  if (!origin) return scans;
  return scans.map((scan) => ({ ...scan, ...toSortOrigin(origin), rowLimit: 5 }));
}

function toSortOrigin({ lat, lng }: Coordinates): Coordinates {
  return { lat: roundDegrees(lat), lng: roundDegrees(lng) };
}

function getExactRange(term: string) {
  return { minTerm: truncateTerm(term), maxTerm: truncateTerm(term) };
}

function getPrefixRange(prefix: string) {
  return { minTerm: truncateTerm(prefix), maxTerm: truncateTerm(prefix) + LAST_CODE_POINT };
}

/** `fragment` needs no escaping, because a folded name has only letters and digits. */
function toContainsPattern(fragment: string): string {
  return `%${fragment}%`;
}

function sortByLength(words: string[]): string[] {
  return words.toSorted((first, second) => second.length - first.length);
}
