import { isCapitalised, startsSentence, type Span, type Token } from './tokens';
import { isCommonWord, isFunctionWord } from './vocabulary';

const MAX_TOKEN_COUNT = 8;
const MAX_PHRASE_LENGTH = 60;

/**
 * How clearly a name would end at one edge of a phrase. 'hard' is punctuation or a change of case,
 * 'soft' a neighbouring word that is rarely part of a name, and 'none' the middle of a longer name.
 */
export type Boundary = 'hard' | 'soft' | 'none';

/** Consecutive tokens with no punctuation between them. */
export interface Phrase extends Span {
  key: string;
  tokens: Token[];
  first: Token;
  /** Up to six tokens before the phrase and three after it, in text order. */
  preceding: Token[];
  following: Token[];
  boundaries: [left: Boundary, right: Boundary];
}

/** Returns every phrase that is short enough to be the name of a restaurant or a locality. */
export function listPhrases(tokens: Token[]): Phrase[] {
  return tokens.flatMap((first, index) => {
    const preceding = tokens.slice(Math.max(0, index - 6), index);
    const phrases: Phrase[] = [];
    let key = '';
    for (const [offset, last] of tokens.slice(index, index + MAX_TOKEN_COUNT).entries()) {
      if ((offset > 0 && last.startsPhrase) || last.end - first.start > MAX_PHRASE_LENGTH) break;
      key += last.key;
      const endIndex = index + offset + 1;
      const following = tokens.slice(endIndex, endIndex + 3);
      phrases.push({
        start: first.start,
        end: last.end,
        key,
        tokens: tokens.slice(index, endIndex),
        first,
        preceding,
        following,
        boundaries: [
          getLeftBoundary(first, preceding.at(-1)),
          getRightBoundary(last, following[0]),
        ],
      });
    }
    return phrases;
  });
}

/** True for "Tavern on the Green" and "Mangal 2", whose inner words and numbers have no capital. */
export function isProperName({ tokens, first }: Phrase): boolean {
  const edges = [first, tokens.at(-1) ?? first];
  return (
    tokens.some(isCapitalised) &&
    edges.every(({ casing, text }) => casing !== 'lower' && text !== '&') &&
    tokens.every(({ casing, key }) => casing !== 'lower' || key.length <= 3)
  );
}

function getLeftBoundary(first: Token, previous: Token | undefined): Boundary {
  if (!previous || first.startsPhrase) return 'hard';
  const boundary = getBoundary(first, previous);
  // The capital of "Try" in "Try Lilia" belongs to the sentence.
  const isSentenceCase = startsSentence(previous) && isCommonWord(previous.key);
  return boundary === 'none' && isSentenceCase ? 'soft' : boundary;
}

function getRightBoundary(last: Token, next: Token | undefined): Boundary {
  return !next || next.startsPhrase || last.kind === 'handle' ? 'hard' : getBoundary(last, next);
}

function getBoundary(inside: Token, outside: Token): Boundary {
  if (inside.casing !== 'lower' && outside.casing === 'lower') return 'hard';
  const isSameCasing = inside.casing === outside.casing && inside.casing !== 'none';
  return isSameCasing && !isFunctionWord(outside.key) ? 'none' : 'soft';
}
