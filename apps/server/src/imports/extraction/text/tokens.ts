import { toNameKey } from '@restaurant-list/core/names';

const UNSPACED = String.raw`\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}\p{sc=Thai}ー`;
const TOKEN_PATTERN = new RegExp(
  [
    String.raw`(?<ignored>(?:https?://|www\.)\S+|\d\uFE0F?\u20E3)`,
    String.raw`(?<handle>(?<![a-z\d])[@＠][\p{L}\p{N}_.]{0,40}[\p{L}\p{N}_])`,
    String.raw`(?<hashtag>[#＃]\d{0,4}\p{L}[\p{L}\p{M}\p{N}_'’]*)`,
    String.raw`(?<unspaced>[${UNSPACED}]{1,200})`,
    String.raw`[\p{L}\p{N}](?:['’‘´\x60]?(?![${UNSPACED}]|\uFE0F)[\p{L}\p{M}\p{N}]){0,60}|[&＆]`,
  ].join('|'),
  'giu',
);
const SEPARATOR_INSIDE_NAME = /^(\p{Zs}{0,2}|[-.・·°]| ?\+ ?| ["“']|['’] )$/u;
const ABBREVIATION = /^(\p{Lu}|St|ST|Ste|Mr|Mrs|Dr|No)$/u;

/** Above the 17,000 words of a 100,000-character English article. */
const MAX_TOKEN_COUNT = 21_000;

const wordSegmenter = new Intl.Segmenter(undefined, { granularity: 'word' });

/** Offsets into the text. `end` is exclusive. */
export interface Span {
  start: number;
  end: number;
}

export interface Token extends Span {
  text: string;
  key: string;
  kind: 'word' | 'handle' | 'hashtag';
  /** 'none' for numbers, "&" and scripts without case. */
  casing: 'lower' | 'title' | 'upper' | 'none';
  /** The spaces, punctuation and emoji between the previous token and this one. */
  separator: string;
  /** True if the separator, such as a comma or a line break, cannot be inside a name. */
  startsPhrase: boolean;
}

export function tokenizeText(text: string): Token[] {
  const tokens: Token[] = [];
  let nextItemNumber = 1;
  function addToken(tokenText: string, start: number, kind: Token['kind']): void {
    const previous = tokens.at(-1);
    const separator = previous ? text.slice(previous.end, start) : `\n${text.slice(0, start)}`;
    // In a list on one line, the "2." of "1. Lilia 2. Semma" is not the end of a name.
    const isItemNumber = ['.', ')'].some((mark) =>
      text.startsWith(`${nextItemNumber}${mark} `, start),
    );
    if (isItemNumber) nextItemNumber++;
    tokens.push({
      text: tokenText,
      key: toNameKey(tokenText),
      start,
      end: start + tokenText.length,
      kind,
      casing: getCasing(tokenText),
      // The end of a long separator has every cue, and keeps the patterns that read it fast.
      separator: separator.slice(-40),
      startsPhrase:
        !previous || kind !== 'word' || isItemNumber || !continuesPhrase(previous, separator),
    });
  }

  for (const { 0: match, index, groups = {} } of text.matchAll(TOKEN_PATTERN)) {
    if (tokens.length >= MAX_TOKEN_COUNT) break;
    if (groups.unspaced) {
      for (const word of wordSegmenter.segment(match)) {
        addToken(word.segment, index + word.index, 'word');
      }
    } else if (groups.handle) addToken(match, index, 'handle');
    else if (groups.hashtag) addToken(match, index, 'hashtag');
    else if (!groups.ignored) addToken(match, index, 'word');
  }
  return tokens;
}

export function isCapitalised({ casing }: Token): boolean {
  return casing === 'title' || casing === 'upper';
}

export function startsSentence({ separator }: Token): boolean {
  return /[\n.!?:\p{Extended_Pictographic}]/u.test(separator);
}

export function isOverlapping(first: Span, second: Span): boolean {
  return first.start < second.end && second.start < first.end;
}

function continuesPhrase(previous: Token, separator: string): boolean {
  // TikTok writes a mention as a display name with spaces: "@Lobster Boil House".
  const isWord =
    previous.kind === 'word' || (previous.kind === 'handle' && isCapitalised(previous));
  const isAbbreviation = separator === '. ' && ABBREVIATION.test(previous.text);
  return isWord && (isAbbreviation || SEPARATOR_INSIDE_NAME.test(separator));
}

function getCasing(text: string): Token['casing'] {
  if (/^[@#]?\p{Lu}/u.test(text)) return /\p{Ll}|^.$/u.test(text) ? 'title' : 'upper';
  return /^[@#]?\p{Ll}/u.test(text) ? 'lower' : 'none';
}
