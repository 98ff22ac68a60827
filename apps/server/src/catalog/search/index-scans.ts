import { getCellsAround, getLongitudeScale } from '../cells';
import { toReversedTerm, toTypeTerm, truncateTerm } from '../search-terms';
import type { ParsedQuery } from './parsed-query';
import { getMaxTypoCount } from './typos';

export const NEARBY_RADIUS_METERS = 25_000;

const LAST_CODE_POINT = '\u{10ffff}';
const TYPO_WINDOW_COUNT = 4;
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
  lat?: number;
  lng?: number;
  lngScale?: number;
}

/** Plans the scans that find correctly spelled names, words of names, and kinds of place. */
export function planLiteralScans(query: ParsedQuery): IndexScan[] {
  const { key, words, distinctiveWords, typeLabel } = query;
  const scans: IndexScan[] = [
    { ...getExactRange(key), keyLength: key.length, rowLimit: 10 },
    { ...getPrefixRange(key), rowLimit: 20 },
  ];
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

/** Plans the scans that find a name despite a typo or words that are not part of it. */
export function planFuzzyScans(query: ParsedQuery): IndexScan[] {
  const windows = splitAtTypoWindows(query.key);
  const typoScan = { keyLength: query.key.length, rowLimit: 10 };
  const headScans = windows.map(({ head, tail }) => ({
    ...getPrefixRange(head),
    patterns: [toContainsPattern(tail)],
    ...typoScan,
  }));
  const tailScans = windows
    .filter(({ head, tail }) => tail.length >= head.length)
    .map(({ tail }) => ({ ...getPrefixRange(toReversedTerm(tail)), ...typoScan }));
  const leadingScans = planLeadingWordScans(query);

  return [
    ...toNearbyScans(query, [...headScans, ...leadingScans, ...planSingleWordScans(query)]),
    ...toWorldwideScans(query, [...headScans.slice(1), ...tailScans, ...leadingScans]),
  ];
}

/**
 * Splits `key` around each of a few overlapping windows. One typo after the first character
 * falls inside one window, which leaves that window's head and tail intact.
 */
function splitAtTypoWindows(key: string): { head: string; tail: string }[] {
  if (getMaxTypoCount(key) === 0) return [];

  const characters = [...key].slice(0, 36);
  const step = Math.ceil((characters.length - 2) / TYPO_WINDOW_COUNT);
  const windows = [];
  for (let start = 1; start < characters.length - 1; start += step) {
    windows.push({
      head: characters.slice(0, start).join(''),
      tail: characters.slice(start + step + 1).join(''),
    });
  }
  return windows;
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

function toNearbyScans(query: ParsedQuery, scans: IndexScan[]): IndexScan[] {
  if (!query.origin) return [];
  const cells = getCellsAround(query.origin, NEARBY_RADIUS_METERS);
  return scans.map((scan) => ({ ...scan, ...getSortOrigin(query), cells }));
}

function toWorldwideScans(query: ParsedQuery, scans: IndexScan[]): IndexScan[] {
  if (query.isCityQuery) return [];
  if (!query.origin) return scans;
  return scans.map((scan) => ({ ...scan, ...getSortOrigin(query), rowLimit: 5 }));
}

function getSortOrigin({ origin }: ParsedQuery) {
  return origin && { lat: origin.lat, lng: origin.lng, lngScale: getLongitudeScale(origin.lat) };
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
