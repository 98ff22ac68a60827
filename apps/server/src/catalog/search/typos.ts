import { distance as getEditDistance } from 'fastest-levenshtein';

const MIN_LENGTH_FOR_ONE_TYPO = 4;
const MIN_LENGTH_FOR_TWO_TYPOS = 9;
const MAX_WINDOW_COUNT = 6;

/** The text before and after a few characters that may hold a typo. */
export interface TypoWindow {
  head: string;
  tail: string;
}

/** Consecutive windows overlap by one character, so any typo, even a swap, is inside one of them. */
export function splitAtTypoWindows(key: string): TypoWindow[] {
  if (getMaxTypoCount(key) === 0) return [];

  const characters = [...key];
  const step = Math.ceil((characters.length - 1) / MAX_WINDOW_COUNT);
  const windows = [];
  for (let start = 0; start < characters.length - 1; start += step) {
    windows.push({
      head: characters.slice(0, start).join(''),
      tail: characters.slice(start + step + 1).join(''),
    });
  }
  return windows;
}

export function getMaxTypoCount(key: string): number {
  if (key.length >= MIN_LENGTH_FOR_TWO_TYPOS) return 2;
  return key.length >= MIN_LENGTH_FOR_ONE_TYPO ? 1 : 0;
}

/** The edit distance, except that two swapped characters count as one typo. */
export function countTypos(typed: string, expected: string): number {
  const editCount = getEditDistance(typed, expected);
  const isSwap = editCount === 2 && sortCharacters(typed) === sortCharacters(expected);
  return isSwap ? 1 : editCount;
}

/** Counts the typos in `typed` as the start of `expected`. */
export function countPrefixTypos(typed: string, expected: string): number {
  const lengths = [typed.length - 1, typed.length, typed.length + 1];
  return Math.min(...lengths.map((length) => countTypos(typed, expected.slice(0, length))));
}

function sortCharacters(text: string): string {
  return [...text].sort().join('');
}
