import type { Token } from './tokens';
import { createWordSet, isFoodWord } from './word-classes';

/** Food emoji, and the food words that are also found inside handles, hashtags and Japanese text. */
const FOOD_PATTERN =
  /[🌭-🌯🍅-🍿🥐-🥯🧀-🧋☕🤤😋]|food|eats|restaur|menu|kitchen|caf[eé]|bakery|[食飲麺丼]|グルメ|ランチ|美味/iu;
const MEAL_WORDS = createWordSet(`
  eat ate eating meal dish dishes chef ordered portions tasting flavor flavour sauce broth hungry
  resto mangé manger déjeuner dîné essen gegessen lecker comer comida cena mangiare
`);
/** A text about a restaurant seldom has this many lower-case words and none about food. */
const MIN_PROSE_WORD_COUNT = 15;

/** 'unknown' is a text that is too short to have a topic. */
export type Topic = 'food' | 'other' | 'unknown';

export function detectTopic(text: string, tokens: Token[]): Topic {
  const hasFoodWord = tokens.some(({ key }) => MEAL_WORDS.has(key) || isFoodWord(key));
  if (hasFoodWord || FOOD_PATTERN.test(text)) return 'food';
  const proseWordCount = tokens.filter(({ casing }) => casing === 'lower').length;
  return proseWordCount >= MIN_PROSE_WORD_COUNT ? 'other' : 'unknown';
}
