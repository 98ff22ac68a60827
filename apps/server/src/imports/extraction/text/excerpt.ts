import type { Span } from './tokens';

/** How much of a very long sentence is kept on each side of the name. */
const MAX_CONTEXT_LENGTH = 160;
const MAX_PASSAGE_LENGTH = 1000;
const MIN_PROSE_WORD_COUNT = 3;

const sentenceSegmenter = new Intl.Segmenter('en', { granularity: 'sentence' });

/** Counts the lower-case words, or in a script without case the characters. */
export function countProseWords(text: string): number {
  return text.match(/ \p{Ll}|\p{Lo}/gu)?.length ?? 0;
}

/** Returns the first sentence of `passage` that is prose, and not an address, a price or hashtags. */
export function findProseSentence(passage: string): string | undefined {
  const sentence = [...sentenceSegmenter.segment(passage.slice(0, MAX_PASSAGE_LENGTH))].find(
    ({ segment }) => !segment.startsWith('#') && countProseWords(segment) >= MIN_PROSE_WORD_COUNT,
  );
  return sentence && getExcerpt(passage, { start: sentence.index, end: sentence.index + 1 });
}

/** Returns the sentence of `text` that contains `span`. */
export function getExcerpt(text: string, span: Span): string {
  const before = text.slice(Math.max(0, span.start - MAX_CONTEXT_LENGTH), span.start);
  const after = text.slice(span.end, span.end + MAX_CONTEXT_LENGTH);
  const head = before.length < MAX_CONTEXT_LENGTH ? before : before.replace(/^.\S{0,20} ?/su, '…');
  const tail = after.length < MAX_CONTEXT_LENGTH ? after : after.replace(/ ?\S{0,20}.$/su, '…');
  const context = head + text.slice(span.start, span.end) + tail;

  return [...sentenceSegmenter.segment(context)]
    .filter(
      ({ index, segment }) =>
        index + segment.length > head.length && index < context.length - tail.length,
    )
    .map(({ segment }) => segment)
    .join('')
    .replace(/^# /, '')
    .trim();
}
