import { splitNameWords } from '@restaurant-list/core/names';
import type { TaggedPlace } from '../../source-text';
import { CUE_WEIGHTS, SOFT_BOUNDARY_WEIGHT, THRESHOLDS, type Cue } from '../weights';
import { isMajorCity } from './city-names';
import { findPhraseCues } from './cues';
import type { Locality } from './localities';
import type { ParsedText } from './parsed-text';
import type { Phrase } from './phrases';
import { isOverlapping, type Span } from './tokens';
import { getSpecificity } from './word-classes';
import { isFunctionWord } from './word-frequency';

const MAX_MENTION_COUNT = 500;
/** Among more hashtags than this, one often spells the name of a restaurant by chance. */
const MAX_FEW_HASHTAG_COUNT = 8;
const MAX_LOWER_CASE_WORD_COUNT = 5;
/** What may stand between a name and its address: a handle, punctuation, emoji, "located at". */
const GAP_BEFORE_ADDRESS = /^\P{L}*(@[\w.]+\P{L}+)?((is )?(located )?at |ad+ress?e?\P{L}+)?$/iu;
const GAP_BEFORE_LOCALITY = /^[^\p{L}\n.!?]*((in|near|à|en) (the |la )?)?$/iu;
const ADDRESS_TAIL = /^([ ,#]{1,3}[\p{Lu}\d][\p{L}\d]{0,20}){0,6}[ ,#]{1,3}$/u;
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
export function findMentions(parsed: ParsedText): Mention[] {
  const getPlausibility = (mention: Mention) =>
    getCueScore(mention) + mention.boundaryScore + getSpecificity(mention.words, parsed.classify);

  return [
    ...parsed.taggedPlaces.map(toTaggedMention),
    ...parsed.phrases
      .filter(({ first }) => first.kind !== 'hashtag' || parsed.topic === 'food')
      .filter((phrase) => hasNameShape(phrase) && !isLocation(phrase, parsed))
      .flatMap((phrase) => toMention(phrase, parsed) ?? []),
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
  return getCueScore(mention) + mention.boundaryScore >= THRESHOLDS.strongCue;
}

function toTaggedMention(taggedPlace: TaggedPlace & Span): Mention {
  const { name, start, end } = taggedPlace;
  const words = splitNameWords(name);
  const key = words.join('');
  return { text: name, key, words, start, end, cues: ['tagged'], boundaryScore: 0, taggedPlace };
}

/** Returns undefined for a phrase that is cut out of the middle of a longer name. */
function toMention(phrase: Phrase, parsed: ParsedText): Mention | undefined {
  const {
    key,
    start,
    end,
    tokens,
    boundaries: [leftBoundary, rightBoundary],
  } = phrase;
  if (leftBoundary === 'none') return undefined;

  const nextLocality = findAdjacent(parsed.text, phrase, parsed.localities, GAP_BEFORE_LOCALITY);
  const locality = nextLocality?.usage === 'tag' ? undefined : nextLocality;
  const address = findAdjacent(parsed.text, phrase, parsed.addresses, GAP_BEFORE_ADDRESS);
  const boundaries = [leftBoundary, (address ?? locality) ? 'hard' : rightBoundary];
  if (boundaries.includes('none')) return undefined;

  const cues: Cue[] = findPhraseCues(phrase);
  if (address && leftBoundary === 'hard') cues.push('beforeAddress');
  if (locality) cues.push('beforeLocality');
  if (hasLocalitySuffix(phrase, parsed)) cues.push('localitySuffix');
  if (cues.includes('hashtag') && parsed.hashtagCount <= MAX_FEW_HASHTAG_COUNT) {
    cues.push('oneOfFewHashtags');
  }
  if (key === parsed.authorKey && cues.includes('handle')) cues.push('author');

  return {
    text: parsed.text.slice(start, end),
    key,
    words: tokens.map((token) => token.key),
    start,
    end,
    cues,
    boundaryScore: boundaries.reduce(
      (sum, boundary) => sum + (boundary === 'soft' ? SOFT_BOUNDARY_WEIGHT : 0),
      0,
    ),
    locality,
  };
}

/** True for "@lilianyc" and "#lilianyc". */
function hasLocalitySuffix({ key, start, first }: Phrase, { localities }: ParsedText): boolean {
  const locality =
    first.kind === 'word' ? undefined : localities.find((other) => other.start === start);
  return locality !== undefined && key !== locality.key && key.endsWith(locality.key);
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
    lowerCaseCount <= MAX_LOWER_CASE_WORD_COUNT &&
    !endsInFunctionWord &&
    !(first.kind === 'handle' && tokens.some(({ text }) => text === 'in')) &&
    !(first.kind === 'word' && isFunctionWord(key)) &&
    last.text !== '&'
  );
}

/** True for an address, the floor and district that follow one, and a major city. */
function isLocation(phrase: Phrase, { text, addresses, localities }: ParsedText): boolean {
  const address = addresses.findLast(({ start }) => start < phrase.end);
  const isAddress =
    address !== undefined &&
    (isOverlapping(address, phrase) ||
      (phrase.first.kind === 'word' && ADDRESS_TAIL.test(text.slice(address.end, phrase.start))));
  return (
    isAddress ||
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
