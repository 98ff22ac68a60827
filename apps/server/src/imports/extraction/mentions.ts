import { splitNameWords, toNameKey } from '@restaurant-list/core/names';
import type { TaggedPlace } from '../source-text';
import { findPhraseCues } from './cues';
import { isMajorCity, type Locality } from './localities';
import type { ParsedText } from './parsed-text';
import type { Boundary, Phrase } from './phrases';
import type { Span } from './tokens';
import { isFunctionWord } from './vocabulary';
import { BOUNDARY_WEIGHTS, CUE_WEIGHTS, THRESHOLDS, type Cue } from './weights';
import { getSpecificity } from './name-comparison';

const MAX_MENTION_COUNT = 500;
/** What may stand between a name and its address: a handle, punctuation, emoji, "located at". */
const GAP_BEFORE_ADDRESS = /^\P{L}*(@[\w.]+\P{L}+)?((is )?(located )?at |ad+ress?e?\P{L}+)?$/iu;
const GAP_BEFORE_LOCALITY = /^[^\p{L}\n.!?]*((in|near|à|en) (the )?)?$/iu;
const MAX_GAP_LENGTH = 60;

/** A part of the text that may name a restaurant. Mentions overlap until one is selected. */
export interface Mention extends Span {
  text: string;
  key: string;
  /** Folded. A handle or a hashtag is one word. */
  words: string[];
  cues: Cue[];
  /** The penalty for cutting the mention out of what may be a longer name; 0 for a whole name. */
  boundaryScore: number;
  /** The locality that directly follows the mention. */
  locality?: Locality;
  taggedPlace?: TaggedPlace;
}

/** Returns the plausible mentions in text order, or the most plausible of a very long text. */
export function findMentions(parsed: ParsedText, authorHandle = ''): Mention[] {
  const authorKey = toNameKey(authorHandle);
  const getPlausibility = (mention: Mention) =>
    getCueScore(mention) + mention.boundaryScore + getSpecificity(mention.words, parsed.isLocality);

  return [
    ...parsed.taggedPlaces.map(toTaggedMention),
    ...parsed.phrases
      .filter((phrase) => hasNameShape(phrase) && !isLocation(phrase, parsed))
      .map((phrase) => toMention(phrase, parsed, authorKey)),
  ]
    .map((mention) => ({ mention, plausibility: getPlausibility(mention) }))
    .filter(({ mention, plausibility }) => mention.key !== '' && plausibility >= THRESHOLDS.lookup)
    .sort((first, second) => second.plausibility - first.plausibility)
    .slice(0, MAX_MENTION_COUNT)
    .map(({ mention }) => mention)
    .sort((first, second) => first.start - second.start);
}

export function getCueScore({ cues }: Mention): number {
  return cues.reduce((sum, cue) => sum + CUE_WEIGHTS[cue], 0);
}

/** True if the text alone says that `mention` is a venue, whether or not the catalog has it. */
export function isStronglyCued(mention: Mention): boolean {
  return (
    getCueScore(mention) + mention.boundaryScore >= THRESHOLDS.strongCue &&
    mention.boundaryScore > BOUNDARY_WEIGHTS.none
  );
}

function toTaggedMention(taggedPlace: TaggedPlace & Span): Mention {
  const { name, start, end } = taggedPlace;
  const words = splitNameWords(name);
  const key = words.join('');
  return { text: name, key, words, start, end, cues: ['tagged'], boundaryScore: 0, taggedPlace };
}

function toMention(phrase: Phrase, parsed: ParsedText, authorKey: string): Mention {
  const { key, start, end, tokens } = phrase;
  const locality = findAdjacent(parsed.text, phrase, parsed.localities, GAP_BEFORE_LOCALITY);
  const address = findAdjacent(parsed.text, phrase, parsed.addresses, GAP_BEFORE_ADDRESS);
  const hasLocality = locality !== undefined && locality.usage !== 'tag';

  const cues: Cue[] = findPhraseCues(phrase);
  if (address && phrase.boundaries[0] === 'hard') cues.push('beforeAddress');
  if (hasLocality) cues.push('beforeLocality');
  if (key === authorKey) cues.push('author');

  const rightBoundary: Boundary = address || hasLocality ? 'hard' : phrase.boundaries[1];
  return {
    text: parsed.text.slice(start, end),
    key,
    words: tokens.map((token) => token.key),
    start,
    end,
    cues,
    boundaryScore: BOUNDARY_WEIGHTS[phrase.boundaries[0]] + BOUNDARY_WEIGHTS[rightBoundary],
    locality: hasLocality ? locality : undefined,
  };
}

/** Rules out the bulk of a text's phrases: those that end in "the" or run on like a sentence. */
function hasNameShape({ tokens, first, key }: Phrase): boolean {
  const last = tokens.at(-1) ?? first;
  const lowerCaseCount = tokens.filter(({ casing }) => casing === 'lower').length;
  const endsInFunctionWord =
    last.kind === 'word' && last.casing === 'lower' && isFunctionWord(last.key);
  return (
    /\p{L}/u.test(key) &&
    key.length > 1 &&
    lowerCaseCount <= 4 &&
    !endsInFunctionWord &&
    last.text !== '&'
  );
}

function isLocation(phrase: Phrase, { addresses, localities }: ParsedText): boolean {
  return (
    addresses.some(
      ({ start, end }) =>
        phrase.end > start && (phrase.end <= end || (phrase.start < end && phrase.start !== start)),
    ) ||
    localities.some(
      ({ start, end, usage, city }) =>
        start <= phrase.start && phrase.end <= end && usage !== 'tag' && isMajorCity(city),
    )
  );
}

/** Returns the first of `spans` after `phrase`, if only `gapPattern` separates them. */
function findAdjacent<T extends Span>(
  text: string,
  phrase: Phrase,
  spans: T[],
  gapPattern: RegExp,
) {
  const next = spans.find(({ start }) => start >= phrase.end);
  if (!next || next.start - phrase.end > MAX_GAP_LENGTH) return undefined;
  return gapPattern.test(text.slice(phrase.end, next.start)) ? next : undefined;
}
