import type { Bbox, Line } from 'tesseract.js';

const MIN_LINE_CONFIDENCE = 55;
const MIN_SYMBOL_CONFIDENCE = 75;
/** What Tesseract makes of a pin or a check box at the start of a line. */
const MISREAD_BULLET = /^(?:[$?®©¢OQ@]|\(\S?\)|9(?= \d)) /;
const SPACE_BETWEEN_JAPANESE =
  /(?<=[#\p{scx=Han}\p{scx=Hira}\p{scx=Kana}]) (?=[\p{scx=Han}\p{scx=Hira}\p{scx=Kana}])/gu;

export interface TextLine {
  text: string;
  box: Bbox;
  firstWordWidth: number;
  /** From 0 to 100. */
  confidence: number;
}

/** Drops the lines that Tesseract finds in photos, and turns misread emoji into bullets. */
export function toTextLines(lines: Line[], offsetY = 0): TextLine[] {
  return lines
    .map((line) => toTextLine(line, offsetY))
    .filter(({ text, confidence }) => confidence >= MIN_LINE_CONFIDENCE && /\p{L}{2}/u.test(text));
}

function toTextLine({ words, bbox }: Line, offsetY: number): TextLine {
  const letterCount = words.reduce((sum, word) => sum + countLetters(word.text), 0);
  const weightedConfidence = words.reduce(
    (sum, word) => sum + word.confidence * countLetters(word.text),
    0,
  );
  const text = words
    .map((word) => (isMisreadEmoji(word) ? '•' : word.text.replace(/^\|$/, 'I')))
    .join(' ')
    .replace(MISREAD_BULLET, '• ')
    .replace(SPACE_BETWEEN_JAPANESE, '');
  const firstBox = words[0]?.bbox ?? bbox;
  return {
    text,
    box: { ...bbox, y0: bbox.y0 + offsetY, y1: bbox.y1 + offsetY },
    firstWordWidth: firstBox.x1 - firstBox.x0,
    confidence: weightedConfidence / Math.max(letterCount, 1),
  };
}

function isMisreadEmoji({ text, confidence }: Line['words'][number]): boolean {
  return /^\P{Lo}{1,2}$/u.test(text) && confidence < MIN_SYMBOL_CONFIDENCE;
}

function countLetters(text: string): number {
  return text.match(/[\p{L}\p{N}]/gu)?.length ?? 0;
}

/** Keeps the best reading wherever several passes read the same area, ordered top to bottom. */
export function mergeTextLines(lines: TextLine[]): TextLine[] {
  const getQuality = ({ text, confidence }: TextLine) => countLetters(text) * confidence ** 2;
  const merged: TextLine[] = [];
  for (const line of lines.toSorted((first, second) => getQuality(second) - getQuality(first))) {
    if (!merged.some(({ box }) => isOverlapping(box, line.box))) merged.push(line);
  }
  return merged.sort((first, second) => first.box.y0 - second.box.y0);
}

function isOverlapping(first: Bbox, second: Bbox): boolean {
  const overlapWidth = Math.min(first.x1, second.x1) - Math.max(first.x0, second.x0);
  const overlapHeight = Math.min(first.y1, second.y1) - Math.max(first.y0, second.y0);
  const lineHeight = Math.min(first.y1 - first.y0, second.y1 - second.y0);
  return overlapWidth > 0 && overlapHeight > lineHeight / 2;
}
