import { distance } from 'fastest-levenshtein';
import {
  classifyParts,
  getSpecificity,
  getStrongestClass,
  type WordClassifier,
} from '../text/word-classes';
import { NAME_WEIGHTS } from '../weights';

const LETTERS_PER_TYPO = 6;
const MAX_TYPO_COUNT = 2;
/** What is left of "'s", "'n'", "l'", "d'" and the article "a". */
const CLITIC = /^[snlda]?$/;

export interface NameComparison {
  /** 0 for the same name, and lower the more the two differ. */
  score: number;
  /** The specificity of the words that the two share. */
  specificity: number;
  /** Each run of words that only the record has. */
  extraRuns: string[][];
}

/**
 * Compares the `key` of a mention, which has no spaces, with the words of a record's name. The
 * score depends on what each has beyond the other: "@kidpizzanyc" adds a descriptor to "Kid".
 */
export function compareNames(
  key: string,
  nameWords: string[],
  classify: WordClassifier,
): NameComparison {
  const { sharedWords, extraRuns, keyFragments } = alignWords(key, nameWords);
  const classifyExtra = (parts: string[]) =>
    CLITIC.test(parts.join('')) ? 'filler' : classifyParts(parts, classify);
  const mentionExtra = getStrongestClass(
    keyFragments.map((fragment) => classifyExtra([...fragment])),
  );
  const recordExtra = getStrongestClass(extraRuns.map(classifyExtra));

  // People change the end of a name far more often than its start.
  const isStartDifferent = [extraRuns[0] ?? [], [...(keyFragments[0] ?? '')]].some(
    (parts) => !['filler', 'ownType'].includes(classifyExtra(parts)),
  );
  const isInflected =
    sharedWords.some((word) => !key.includes(word)) ||
    keyFragments.some((fragment) => fragment.length === 1);
  const isLeadingWords =
    sharedWords.filter((word) => classify(word) === 'distinctive').length > 1 &&
    nameWords.join('').startsWith(key);
  const extraWordsScore = NAME_WEIGHTS.extraWords[mentionExtra][recordExtra];
  const score =
    (isLeadingWords ? Math.max(extraWordsScore, NAME_WEIGHTS.leadingWords) : extraWordsScore) +
    (isStartDifferent ? NAME_WEIGHTS.differentStart : 0) +
    (isInflected ? NAME_WEIGHTS.inflection : 0);

  return score < NAME_WEIGHTS.typo && isMisspelling(key, nameWords.join(''))
    ? { score: NAME_WEIGHTS.typo, specificity: getSpecificity(nameWords, classify), extraRuns: [] }
    : { score, specificity: getSpecificity(sharedWords, classify), extraRuns };
}

/** Removes from `key` each longest run of `nameWords` that it contains. */
function alignWords(key: string, nameWords: string[]) {
  const sharedWords: string[] = [];
  const extraRuns: string[][] = [[]];
  let remainder = key;
  let remainingWords = nameWords;
  while (remainingWords[0] !== undefined) {
    const run = findLongestRun(remainder, remainingWords);
    if (run) {
      remainder = remainder.replace(run.text, ' ');
      sharedWords.push(...run.words);
      extraRuns.push([]);
    } else {
      extraRuns.at(-1)?.push(remainingWords[0]);
    }
    remainingWords = remainingWords.slice(run?.words.length ?? 1);
  }
  return { sharedWords, extraRuns, keyFragments: remainder.split(' ') };
}

function findLongestRun(key: string, nameWords: string[]) {
  for (let wordCount = nameWords.length; wordCount > 0; wordCount--) {
    const words = nameWords.slice(0, wordCount);
    const joined = words.join('');
    const text = [joined, joined.replace(/(?<=...)s$/, '')].find((form) =>
      // A very short word is inside many keys by chance.
      Buffer.byteLength(form) > 2 ? key.includes(form) : key.startsWith(form),
    );
    if (text) return { words, text };
  }
  return undefined;
}

function isMisspelling(key: string, nameKey: string): boolean {
  const maxDistance = Math.min(MAX_TYPO_COUNT, Math.floor(nameKey.length / LETTERS_PER_TYPO));
  return distance(key, nameKey) <= maxDistance;
}
