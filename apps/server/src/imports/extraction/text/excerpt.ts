import type { Span } from './tokens';

/** How much of a very long sentence is kept on each side of the name. */
const MAX_CONTEXT_LENGTH = 160;

const sentenceSegmenter = new Intl.Segmenter('en', { granularity: 'sentence' });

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
