import { distance as getEditDistance } from 'fastest-levenshtein';

const MIN_LENGTH_FOR_ONE_TYPO = 4;
const MIN_LENGTH_FOR_TWO_TYPOS = 9;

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
