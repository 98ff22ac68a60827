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
  ristorante eat dine visit us usa uk district 店 本店
`);

/** Food and drink, beyond the place types that core knows. */
const FOOD_WORDS = createWordSet(`
  eatery cuisine food dining eats cantina cucina cocina comedor chophouse bakehouse bakeshop
  creamery roastery catering gourmet fried spicy tasty yummy delicious foodie halal lunch dinner
  drink beer latte matcha martini margarita mimosa spritz sake omakase kbbq shabu handroll roll rice
  slice pie cookie croissant bread toast cheese beef pork lamb wagyu meat crab shrimp salmon tuna
  truffle caviar bao birria gnocchi wonton tiramisu cheesecake mochi
`);

/** Words that describe a venue in its name, and that also occur in texts on any other topic. */
const DESCRIPTOR_WORDS = createWordSet(`
  house room club market store hall rooftop garden parlor parlour hotel express original famous
  authentic fine fresh homemade classic hot pot cream ice duck
`);

/** Words that a venue's name often follows. */
export const VENUE_LEADS = createWordSet(`
  at from try tried tries trying visit visited visiting called recommend book booked into loved
  chez au aux testé bei im ins beim empfehle al da recomiendo
`);

export function createWordSet(words: string): Set<string> {
  return new Set(splitNameWords(words));
}

/** The class of `key` in any text. Only a text or a record can make a word a locality. */
export function classifyWord(key: string): WordClass {
  if (FILLER_WORDS.has(key)) return 'filler';
  const isDescriptor =
    isFoodWord(key) || DESCRIPTOR_WORDS.has(key) || DESCRIPTOR_WORDS.has(toSingular(key));
  return isDescriptor || /^\d+$/.test(key) ? 'descriptor' : 'distinctive';
}

/** True for a food, a drink or a kind of venue that serves them. */
export function isFoodWord(key: string): boolean {
  return isSingularFoodWord(key) || (key.endsWith('s') && isSingularFoodWord(toSingular(key)));
}

function isSingularFoodWord(key: string): boolean {
  const isVenueWord = key.length > 2 && isGenericWord(key) && !FILLER_WORDS.has(key);
  return isVenueWord || FOOD_WORDS.has(key) || findTypeLabel(key) !== undefined;
}

function toSingular(key: string): string {
  return key.endsWith('s') ? key.slice(0, -1) : key;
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
