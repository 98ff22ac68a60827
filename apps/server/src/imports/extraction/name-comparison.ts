import { distance } from 'fastest-levenshtein';
import { classifyWord, getWordRarity, type WordClass } from './vocabulary';
import { NAME_WEIGHTS, SPECIFICITY_WEIGHTS } from './weights';

const MAX_WORD_LENGTH = 20;
const MIN_TYPO_LENGTH = 5;
/** From the class that changes a name least to the one that changes it most. */
const WORD_CLASSES: WordClass[] = ['filler', 'locality', 'descriptor', 'distinctive'];

type LocalityTest = (key: string) => boolean;

export interface NameComparison {
  /** 0 for the same name, and lower the more the two differ. */
  score: number;
  /** How unlikely the shared words are to be shared by chance. */
  specificity: number;
}

/**
 * Compares the `key` of a mention, which has no spaces, with the words of a record's name. The
 * score depends on what each has beyond the other: "@kidpizzanyc" adds a descriptor to "Kid".
 */
export function compareNames(
  key: string,
  nameWords: string[],
  isLocality: LocalityTest,
): NameComparison {
  const { sharedWords, extraNameWords, keyFragments } = alignWords(key, nameWords);
  const mentionExtra = getStrongestClass(
    keyFragments.map((fragment) => classifyFragment(fragment, isLocality)),
  );
  const recordExtra = getStrongestClass(
    extraNameWords.map((word) => classifyFragment(word, isLocality)),
  );
  const aligned = {
    score: NAME_WEIGHTS.extraWords[mentionExtra][recordExtra],
    specificity: getSpecificity(sharedWords, isLocality),
  };
  return aligned.score < NAME_WEIGHTS.typo && isMisspelling(key, nameWords.join(''))
    ? { score: NAME_WEIGHTS.typo, specificity: getSpecificity(nameWords, isLocality) }
    : aligned;
}

export function getSpecificity(words: string[], isLocality: LocalityTest): number {
  const sum = words.reduce((total, word) => total + getWordSpecificity(word, isLocality), 0);
  return Math.min(SPECIFICITY_WEIGHTS.max, sum);
}

function getWordSpecificity(word: string, isLocality: LocalityTest): number {
  const wordClass = classifyWord(word, isLocality);
  if (wordClass !== 'distinctive') return SPECIFICITY_WEIGHTS[wordClass];
  // Bytes measure information better than characters: one ideograph is worth three letters.
  const lengthScale = Math.min(1, Buffer.byteLength(word) / 4);
  return SPECIFICITY_WEIGHTS.distinctive * Math.max(0.15, getWordRarity(word)) * lengthScale;
}

/** Splits `fragment` into known words, as "pizzanyc" is, and returns their strongest class. */
export function classifyFragment(fragment: string, isLocality: LocalityTest): WordClass {
  if (/^[a-z]?$/.test(fragment)) return 'filler';
  // The element at each index is the class of the fragment up to that index.
  const prefixClasses: WordClass[] = ['filler'];
  for (let end = 1; end <= fragment.length; end++) {
    const options = prefixClasses.map((prefixClass, start) =>
      prefixClass === 'distinctive' || end - start > MAX_WORD_LENGTH
        ? 'distinctive'
        : getStrongestClass([prefixClass, classifyWord(fragment.slice(start, end), isLocality)]),
    );
    const isPossessive = end === 1 && fragment.startsWith('s');
    prefixClasses.push(isPossessive ? 'filler' : getWeakestClass(options));
  }
  return prefixClasses.at(-1) ?? 'distinctive';
}

/** Removes from `key` each longest run of `nameWords` that it contains. */
function alignWords(key: string, nameWords: string[]) {
  const sharedWords: string[] = [];
  const extraNameWords: string[] = [];
  let remainder = key;
  let index = 0;
  let followsExtraWord = false;
  while (index < nameWords.length) {
    const run = findLongestRun(remainder, nameWords.slice(index));
    if (run) {
      remainder = remainder.replace(run.text, ' ');
      sharedWords.push(...run.words);
    } else {
      // Adjacent extra words are joined, because "east village" is a locality and "east" is not.
      extraNameWords.push(`${followsExtraWord ? extraNameWords.pop() : ''}${nameWords[index]}`);
    }
    followsExtraWord = !run;
    index += run?.words.length ?? 1;
  }
  return { sharedWords, extraNameWords, keyFragments: remainder.split(' ') };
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
  const maxDistance = Math.min(2, Math.floor(nameKey.length / MIN_TYPO_LENGTH));
  return distance(key, nameKey) <= maxDistance;
}

function getStrongestClass(classes: WordClass[]): WordClass {
  return WORD_CLASSES.findLast((wordClass) => classes.includes(wordClass)) ?? 'filler';
}

function getWeakestClass(classes: WordClass[]): WordClass {
  return WORD_CLASSES.find((wordClass) => classes.includes(wordClass)) ?? 'distinctive';
}
