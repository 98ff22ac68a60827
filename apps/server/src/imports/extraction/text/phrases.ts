import { isCapitalised, startsSentence, type Span, type Token } from './tokens';
import { classifyWord, VENUE_LEADS } from './word-classes';
import { isCommonWord, isDictionaryWord, isFunctionWord } from './word-frequency';

export const MAX_LOCALITY_TOKEN_COUNT = 3;
const MAX_TOKEN_COUNT = 8;
const MAX_PHRASE_LENGTH = 60;
/** A short word such as "of" or "del" that a name keeps in lower case. */
const CONNECTOR = /^(?!(in|is|was|has|or|but)$).{1,3}$/;
const GERMAN_DETERMINER = /^(der|die|das|dem|furs|[mdsk]?ein(e[mnrs]?)?)$/;
const JAPANESE_PARTICLE = /^[のでにへはがをとも]$/;
/** A French pronoun or conjunction joined to the next word: "c'est", "j'ai". */
const ELISION = /^([cjnms]|qu)['’]/;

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
  /** The keys of the `preceding` tokens in the same sentence, without articles. */
  leadingWords: string[];
  boundaries: [left: Boundary, right: Boundary];
}

/** Returns every phrase that is short enough to be the name of a restaurant or a locality. */
export function listPhrases(tokens: Token[]): Phrase[] {
  return tokens.flatMap((first, index) => {
    const preceding = tokens.slice(Math.max(0, index - 6), index);
    const leadingWords = getLeadingWords([...preceding, first]);
    const leftBoundary = getLeftBoundary(first, preceding.at(-1));
    // Only a locality can start in the middle of a name.
    const maxTokenCount = leftBoundary === 'none' ? MAX_LOCALITY_TOKEN_COUNT : MAX_TOKEN_COUNT;
    const phrases: Phrase[] = [];
    let key = '';
    for (const [offset, last] of tokens.slice(index, index + maxTokenCount).entries()) {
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
        leadingWords,
        boundaries: [leftBoundary, getRightBoundary(last, following[0])],
      });
    }
    return phrases;
  });
}

/** Also true for "Tavern on the Green", "Mangal 2" and "Kaki omakase". */
export function isProperName(phrase: Phrase): boolean {
  const { tokens, first, following } = phrase;
  const last = tokens.at(-1) ?? first;
  const endsInDescriptor =
    (following[0]?.startsPhrase ?? true) && classifyWord(last.key) === 'descriptor';
  return (
    tokens.some(isCapitalised) &&
    !isGermanCommonNoun(phrase) &&
    first.casing !== 'lower' &&
    first.text !== '&' &&
    (last.casing !== 'lower' || endsInDescriptor) &&
    tokens.slice(1, -1).every(({ casing, key }) => casing !== 'lower' || CONNECTOR.test(key))
  );
}

/** German capitalises every noun, so the capital in "die Sonne" does not mark a name. */
function isGermanCommonNoun({ tokens, preceding }: Phrase): boolean {
  const wordBeforeLast = [...preceding, ...tokens].at(-2);
  return tokens.length <= 2 && GERMAN_DETERMINER.test(wordBeforeLast?.key ?? '');
}

function getLeftBoundary(first: Token, previous: Token | undefined): Boundary {
  if (!previous || followsPunctuation(first)) return 'hard';
  const boundary = getBoundary(first, previous);
  // The capital of "Try" in "Try Lilia" belongs to the sentence.
  const isSentenceCase = startsSentence(previous) && isDictionaryWord(previous.key);
  return boundary === 'none' && (isSentenceCase || VENUE_LEADS.has(previous.key))
    ? 'soft'
    : boundary;
}

function getRightBoundary(last: Token, next: Token | undefined): Boundary {
  return !next || followsPunctuation(next) || last.kind === 'handle'
    ? 'hard'
    : getBoundary(last, next);
}

function getBoundary(inside: Token, outside: Token): Boundary {
  if (inside.casing !== outside.casing) return outside.casing === 'lower' ? 'hard' : 'soft';
  if (JAPANESE_PARTICLE.test(outside.text)) return 'hard';
  if (ELISION.test(outside.text)) return 'soft';
  if (isFunctionWord(outside.key) && classifyWord(outside.key) !== 'descriptor') return 'soft';
  if (outside.casing === 'lower') return isCommonWord(outside.key) ? 'soft' : 'none';

  const isTouching = inside.end === outside.start || outside.end === inside.start;
  return outside.casing === 'none' && !isTouching ? 'soft' : 'none';
}

/** An opening quotation mark may either start a name or be inside one: `Tacos "El Paisa"`. */
function followsPunctuation({ startsPhrase, separator }: Token): boolean {
  return startsPhrase || /["“']$/.test(separator);
}

function getLeadingWords(tokens: Token[]): string[] {
  const sentenceStart = tokens.findLastIndex(({ separator }) => /[\n.!?]/.test(separator));
  return tokens
    .slice(Math.max(0, sentenceStart), -1)
    .map(({ key }) => key)
    .filter((key) => key !== 'the' && key !== 'la');
}
