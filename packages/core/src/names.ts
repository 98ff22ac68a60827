import { normalizeText } from './text';

/** Letters that Unicode does not decompose into a base letter and a mark. */
const LETTER_REPLACEMENTS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  ł: 'l',
  ħ: 'h',
  ı: 'i',
  ς: 'σ',
  ة: 'ه',
  ى: 'ي',
};
const REPLACED_LETTERS = new RegExp(`[${Object.keys(LETTER_REPLACEMENTS).join('')}]`, 'g');
const KATAKANA_TO_HIRAGANA_OFFSET = 0x60;

/** Articles, conjunctions, legal forms and kinds of venue, which sources add or omit freely. */
const GENERIC_WORDS = new Set(
  splitNameWords(`
    the a and of at n le la les l de du des d et el los las del y il lo i di da e der die das und
    ltd limited inc llc corp co company gmbh srl
    restaurant restaurants restaurante ristorante restoran εστιατόριο ресторант ресторан مطعم מסעדת
    cafe caffe coffee bar pub tavern taverna ταβέρνα bistro bistrot brasserie trattoria osteria
    pizzeria taqueria bakery boulangerie deli delicatessen kitchen grill takeaway shop
  `),
);

/**
 * Returns `name` as lower-case words with one space between them, without accents or punctuation.
 * "Rosa’s Café & Bar" becomes "rosas cafe and bar", and "L'Arpège" becomes "l arpege".
 */
export function foldName(name: string): string {
  const text = name.replace(/[’‘´`ʼʻ′]/g, "'");
  const isAscii = /^[ -~]*$/.test(text);
  return (isAscii ? text.toLowerCase() : foldLetters(text))
    .replace(/'(?!\p{L}{2})/gu, '')
    .replace(/&/g, ' and ')
    .replace(/[^\p{L}\p{N}]+/gu, ' ')
    .trim();
}

export function splitNameWords(name: string): string[] {
  return foldName(name).split(' ').filter(Boolean);
}

/** The folded name without spaces, which is also how a name reads in a handle or a hashtag. */
export function toNameKey(name: string): string {
  return splitNameWords(name).join('');
}

export function isGenericWord(foldedWord: string): boolean {
  return GENERIC_WORDS.has(foldedWord);
}

/** Removes the generic words from `foldedWords`, unless all of them are generic. */
export function getDistinctiveWords(foldedWords: string[]): string[] {
  const distinctiveWords = foldedWords.filter((word) => !isGenericWord(word));
  return distinctiveWords.length > 0 ? distinctiveWords : foldedWords;
}

/** The key of a name without its generic words: "noma" for "Restaurant Noma". */
export function getDistinctiveKey(foldedName: string): string {
  return getDistinctiveWords(foldedName.split(' ')).join('');
}

/** Returns the key of `name` with and without its generic words. */
export function getNameKeys(name: string): string[] {
  const foldedName = foldName(name);
  return [...new Set([foldedName.replaceAll(' ', ''), getDistinctiveKey(foldedName)])];
}

function foldLetters(text: string): string {
  return normalizeText(text.replace(/[™℠]/g, ''), 'NFKD')
    .toLowerCase()
    .replace(/\p{M}/gu, '')
    .normalize('NFC')
    .replace(REPLACED_LETTERS, (letter) => LETTER_REPLACEMENTS[letter] ?? letter)
    .replace(/[ァ-ヶ]/g, toHiragana);
}

function toHiragana(katakana: string): string {
  return String.fromCharCode(katakana.charCodeAt(0) - KATAKANA_TO_HIRAGANA_OFFSET);
}
