import type { TextLine } from './text-lines';

/** Where full-width text wraps, and the width at which a chat bubble does, as shares of the image. */
const RIGHT_MARGIN = 0.93;
const BUBBLE_WIDTH = 0.55;
const LIST_ITEM = /^(•|-|\d{1,2}[.)]|\p{L}+:)/u;

/** Joins `lines` into text that keeps the author's line breaks and drops those made by wrapping. */
export function unwrapLines(lines: TextLine[], imageWidth: number): string {
  return lines
    .map((line, index) => {
      const nextLine = lines[index + 1];
      return line.text + (nextLine && isWrapped(line, nextLine, imageWidth) ? ' ' : '\n');
    })
    .join('')
    .trimEnd();
}

function isWrapped({ box }: TextLine, nextLine: TextLine, imageWidth: number): boolean {
  const isAdjacent = nextLine.box.y0 - box.y1 < box.y1 - box.y0;
  if (!isAdjacent || LIST_ITEM.test(nextLine.text)) return false;

  const right = (box.x1 + nextLine.firstWordWidth) / imageWidth;
  const width = right - box.x0 / imageWidth;
  return width > BUBBLE_WIDTH && (right > RIGHT_MARGIN || /^\p{Ll}/u.test(nextLine.text));
}
