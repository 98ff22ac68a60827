import { isGenericWord, splitNameWords } from '@restaurant-list/core/names';
import { findTypeLabel } from '@restaurant-list/core/place-type';
import { SPECIFICITY_WEIGHTS } from '../weights';
import { getWordRarity } from './word-frequency';

/** From the class that changes a name least to the one that changes it most. */
const WORD_CLASSES = ['filler', 'locality', 'ownType', 'descriptor', 'distinctive'] as const;
export type WordClass = (typeof WORD_CLASSES)[number];
export type WordClassifier = (key: string) => WordClass;

/** Words that a handle, a hashtag or a legal name adds without changing the restaurant. */
const FILLER_WORDS = createWordSet(`
  the and of at on in by le la les el los las il de du des del di da der die das und et
  inc llc ltd limited corp co company gmbh group official restaurant restaurants restaurante resto
  ristorante eat dine visit us usa uk 店 本店
`);

/** Words for a kind of venue or food, beyond the place types that core knows. */
const DESCRIPTOR_WORDS = createWordSet(`
  house room club market store hall rooftop garden parlor parlour eatery cuisine food dining eats
  cantina cucina cocina comedor chophouse bakehouse bakeshop creamery roastery catering hotel
  express original famous authentic gourmet fine fresh homemade classic hot fried spicy
  tasty yummy delicious foodie halal lunch dinner drink beer latte matcha martini margarita mimosa
  spritz sake omakase pot kbbq shabu handroll roll rice slice pie cookie croissant bread toast
  cheese cream ice beef pork lamb duck wagyu meat crab shrimp salmon tuna truffle caviar
  bao birria gnocchi wonton tiramisu cheesecake mochi
`);

export function createWordSet(words: string): Set<string> {
  return new Set(splitNameWords(words));
}

/** The class of `key` in any text. Only a text or a record can make a word a locality. */
export function classifyWord(key: string): WordClass {
  if (FILLER_WORDS.has(key)) return 'filler';
  const isPlural = key.endsWith('s') && isDescriptor(key.slice(0, -1));
  return isPlural || isDescriptor(key) || /^\d+$/.test(key) ? 'descriptor' : 'distinctive';
}

function isDescriptor(key: string): boolean {
  const isVenueWord = key.length > 2 && isGenericWord(key);
  return isVenueWord || DESCRIPTOR_WORDS.has(key) || findTypeLabel(key) !== undefined;
}

/**
 * Joins `parts`, which are words or single letters, into known words where it can, and returns the
 * strongest class among them. The letters of "pizzanyc" are a descriptor and a locality.
 */
export function classifyParts(parts: string[], classify: WordClassifier): WordClass {
  // Maps a number of leading parts to their class, if they consist of known words.
  const prefixClasses = new Map<number, WordClass>([[0, 'filler']]);
  for (let start = 0; start < parts.length; start++) {
    const prefixClass = prefixClasses.get(start);
    let word = '';
    for (let end = start + 1; prefixClass && end <= parts.length; end++) {
      word += parts[end - 1];
      const wordClass = classify(word);
      // Two letters spell a known word by chance too often, except as a suffix such as "ny".
      const isAccidental =
        word.length === 2 && end - start === 2 && end < parts.length && /^[a-z]/.test(word);
      if (wordClass !== 'distinctive' && !isAccidental && !prefixClasses.has(end)) {
        prefixClasses.set(end, getStrongestClass([prefixClass, wordClass]));
      }
    }
  }
  return prefixClasses.get(parts.length) ?? 'distinctive';
}

export function getStrongestClass(classes: WordClass[]): WordClass {
  return WORD_CLASSES.findLast((wordClass) => classes.includes(wordClass)) ?? 'filler';
}

/** How unlikely `words` are to be in both a text and a name by chance. */
export function getSpecificity(words: string[], classify: WordClassifier): number {
  const sum = words.reduce((total, word) => total + getWordSpecificity(word, classify(word)), 0);
  return Math.min(SPECIFICITY_WEIGHTS.max, sum);
}

function getWordSpecificity(word: string, wordClass: WordClass): number {
  if (wordClass !== 'distinctive') return SPECIFICITY_WEIGHTS[wordClass];
  // Bytes measure information better than characters: one ideograph is worth three letters.
  const lengthScale = Math.min(1, Buffer.byteLength(word) / 4);
  const specificity = SPECIFICITY_WEIGHTS.distinctive * getWordRarity(word) * lengthScale;
  return Math.max(SPECIFICITY_WEIGHTS.filler, specificity);
}
