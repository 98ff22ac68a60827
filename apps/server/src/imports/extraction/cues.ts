import { isProperName, type Phrase } from './phrases';
import { startsSentence, type Token } from './tokens';
import { createWordSet } from './vocabulary';

const PIN = /[📍📌🗺][^\n]*$|\n\s*[📍📌][\s:]*$/u;
const VENUE_LABELS = createWordSet('location where restaurant spot place name lieu lugar ort 店名');
const VENUE_LEADS = createWordSet(`
  at from try tried tries trying visit visited visiting called recommend book booked into
  chez au bei im beim al da
`);
const VENUE_LEAD_PAIRS =
  /\b(go|going|went|been|head|headed|walked|trip|welcome|back|come|came) to$|\bcheck(ed|ing)? out$|\b(stop|stopped|swing) by$/;
const VENUE_PREDICATES = createWordSet('is has serves offers opened opens does makes est ist es');
const CREDIT_LEADS = createWordSet(`
  follow credit credits cr cc via repost photo video pc chef chefs owner friend with w ft feat dj
  avec con mit
`);
const CREDIT_EMOJI = /[📸📷🎥📹🎬][^\n]*$/u;
const ASIDE_WORDS = createWordSet(`
  sister sibling behind former formerly previously replaced alum unlike than inspired reminds
  owners founders creators
`);
const LOCALITY_LEADS = createWordSet('in near around à en');

/** The signs in the surrounding text that a phrase names a restaurant, or something else. */
const CUE_TESTS = {
  handle: ({ first }) => first.kind === 'handle',
  hashtag: ({ first }) => first.kind === 'hashtag',
  properName: (phrase) => phrase.first.kind === 'word' && isProperName(phrase),
  caseless: ({ tokens }) => tokens.every(({ text }) => /^\p{Lo}/u.test(text)),
  pin: hasPin,
  heading: (phrase) => /\n# $/.test(getLineHead(phrase).separator) && endsPhrase(phrase),
  listItem: (phrase) => phrase.first.kind !== 'hashtag' && startsItem(phrase) && endsName(phrase),
  quoted: ({ first, following }) =>
    /[「『【«]\s?$/.test(first.separator) && /^\s?[」』】»]/.test(following[0]?.separator ?? '»'),
  venueLead: (phrase) => {
    const words = getLeadingWords(phrase);
    return (
      VENUE_LEADS.has(words.at(-1) ?? '') ||
      VENUE_LEAD_PAIRS.test(words.join(' ')) ||
      /@ $/.test(phrase.first.separator)
    );
  },
  venuePredicate: ({ following: [next] }) =>
    next?.separator === ' ' && VENUE_PREDICATES.has(next.key),
  credit: (phrase) =>
    CREDIT_LEADS.has(getLeadingWords(phrase).at(-1) ?? '') ||
    CREDIT_EMOJI.test(phrase.first.separator),
  aside: (phrase) => getLeadingWords(phrase).some((word) => ASIDE_WORDS.has(word)),
  localityLead: hasLocalityLead,
} satisfies Record<string, (phrase: Phrase) => boolean>;

export type PhraseCue = keyof typeof CUE_TESTS;

export function findPhraseCues(phrase: Phrase): PhraseCue[] {
  return (Object.keys(CUE_TESTS) as PhraseCue[]).filter((cue) => CUE_TESTS[cue](phrase));
}

export function hasPin({ first, preceding }: Phrase): boolean {
  const isLabelled =
    /^ ?[:：] ?$/.test(first.separator) && VENUE_LABELS.has(preceding.at(-1)?.key ?? '');
  return first.kind !== 'hashtag' && (isLabelled || PIN.test(first.separator));
}

export function hasLocalityLead(phrase: Phrase): boolean {
  return LOCALITY_LEADS.has(getLeadingWords(phrase).at(-1) ?? '');
}

/** The keys of the words before `phrase` in its sentence, without "the". */
function getLeadingWords({ first, preceding }: Phrase): string[] {
  const tokens = [...preceding, first];
  const sentenceStart = tokens.findLastIndex(({ separator }) => /[\n.!?]/.test(separator));
  return tokens
    .slice(Math.max(0, sentenceStart), -1)
    .map(({ key }) => key)
    .filter((key) => key !== 'the');
}

/** The number of a list item such as "3. Lilia", or else the first token of `phrase`. */
function getLineHead({ first, preceding }: Phrase): Token {
  const previous = preceding.at(-1);
  const isNumbered = /^\d{1,3}$/.test(previous?.key ?? '') && /^ ?[.):–-]/.test(first.separator);
  return previous && isNumbered ? previous : first;
}

function startsItem(phrase: Phrase): boolean {
  const { first } = phrase;
  const followsMarker = /[\n:•|\u20E3]| [–—-] $/.test(first.separator);
  const followsEmoji = startsSentence(first) && !/[.!?]/.test(first.separator);
  return followsMarker || followsEmoji || getLineHead(phrase) !== first;
}

function endsPhrase({ following: [next] }: Phrase): boolean {
  return next?.startsPhrase ?? true;
}

/** True if at most a short remark follows `phrase`, as in "Wonton King byob". */
function endsName(phrase: Phrase): boolean {
  const { following, boundaries } = phrase;
  const isNearEnd = following.length < 3 || following.some(({ startsPhrase }) => startsPhrase);
  return endsPhrase(phrase) || (boundaries[1] === 'hard' && isNearEnd);
}
