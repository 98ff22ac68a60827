import type { Mention } from './mentions';
import type { ParsedText } from './parsed-text';
import { classifyParts } from './word-classes';

export const MIN_STEM_BYTES = 3;

/**
 * Returns the key of `mention` and what is left of it without the known words at its ends, longest
 * first: "eatkidpizzanyc", "kidpizzanyc", "eatkidpizza", "kidpizza", "eatkid" and "kid".
 */
export function getStems(mention: Mention, { classify }: ParsedText): string[] {
  const { key } = mention;
  const isAffix = (fragment: string) =>
    Buffer.byteLength(fragment) > 1 && classifyParts([...fragment], classify) !== 'distinctive';
  const offsets = getWordOffsets(mention);
  const starts = [0, ...offsets.filter((offset) => isAffix(key.slice(0, offset)))];
  const ends = [key.length, ...offsets.filter((offset) => isAffix(key.slice(offset)))];

  const stems = starts
    .flatMap((start) => ends.map((end) => key.slice(start, end)))
    .filter((stem) => Buffer.byteLength(stem) >= MIN_STEM_BYTES)
    .filter((stem) => classify(stem) === 'distinctive');
  return [...new Set([key, ...stems])].sort((first, second) => second.length - first.length);
}

/** The offsets inside the key at which a word may start. In a handle or a hashtag, any may. */
export function getWordOffsets({ key, words, cues }: Mention): number[] {
  const isUnspaced = cues.includes('handle') || cues.includes('hashtag');
  const parts = isUnspaced ? [...key] : words;
  return parts.slice(1).map((_, index) => parts.slice(0, index + 1).join('').length);
}
