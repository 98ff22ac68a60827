import { isProperName, type Phrase } from './phrases';
import { isCapitalised, startsSentence, type Token } from './tokens';
import { createWordSet, VENUE_LEADS } from './word-classes';
import { isDictionaryWord, isForeignWord } from './word-frequency';

const PIN = /[📍📌🗺][^\n]*$|\n\s*[📍📌][\s:]*$/u;
const VENUE_LABELS = createWordSet('location where restaurant spot place name lieu lugar ort 店名');
const VENUE_WORDS = createWordSet(`
  restaurant restaurante ristorante cafe bar bakery patisserie bistro brasserie trattoria osteria
  pizzeria taqueria tavern diner deli kitchen grill steakhouse
`);
const VENUE_LEAD_PAIRS =
  /\b(go|going|went|been|head|headed|walk|walked|over|trip|welcome|back|come|came) ((straight|right|out|down|up) )?to$|\b(fui|fuimos|vamos|ir) a$|\bcheck(ed|ing)? out$|\b(stop|stopped|swing) by$/;
/** Japanese puts "at" and "went to" after the name. */
const JAPANESE_VENUE_PARTICLE = /^(で(?![すし])|[にへ]行)/;
const VENUE_PREDICATES = createWordSet('is has serves offers opened opens does makes est ist es');
const CREDIT_LEADS = createWordSet(`
  follow credit credits cr cc via repost photo video pc chef chefs owner friend ft feat dj
`);
const COMPANION_LEADS = createWordSet('with w by avec con mit');
const PERSONAL_HANDLE = /foodie|blog|photo|travel|(eats|bites)\D{0,3}\d+$/;
const CREDIT_EMOJI = /[📸📷🎥📹🎬][^\n]*$/u;
const PASSING_MENTION_WORDS = createWordSet(`
  sister sibling behind former formerly previously replaced alum unlike than inspired reminds
  owners founders creators originally recipe recette rezept receta sponsored sponsorship
`);
const HEADLINE_WORDS = createWordSet(`
  best favorite favourite oldest newest where what how why this these those any guide hours
  location locations located coming chef chefs
`);
const OTHER_VENUE_WORDS = createWordSet(`
  festival fest fair parade arena stadium museum gallery theatre theater cinema airport terminal spa gym
`);
const DISH_LEADS = createWordSet('a an some best favorite favourite viral perfect homemade');
const LOCALITY_LEADS = createWordSet('in inside near around en');

/** The signs in the surrounding text that a phrase names a restaurant, or something else. */
const CUE_TESTS = {
  handle: ({ first }) => first.kind === 'handle',
  hashtag: ({ first }) => first.kind === 'hashtag',
  properName: (phrase) => phrase.first.kind === 'word' && isProperName(phrase),
  multipleWords: ({ tokens }) => tokens.filter(isCapitalised).length > 1,
  venueWord: (phrase) =>
    phrase.tokens.length > 1 &&
    isProperName(phrase) &&
    phrase.tokens.some(({ key }) => VENUE_WORDS.has(key)),
  caseless: ({ tokens }) => tokens.every(({ text }) => /^\p{Lo}/u.test(text)),
  pin: hasPin,
  heading: (phrase) => /\n# $/.test(getLineHead(phrase).separator) && endsPhrase(phrase),
  listItem: (phrase) => phrase.first.kind === 'word' && startsItem(phrase) && endsName(phrase),
  numberedItem: (phrase) => getLineHead(phrase) !== phrase.first && endsName(phrase),
  quoted: ({ first, following }) =>
    /[「『【«]\s?$/.test(first.separator) && /^\s?[」』】»]/.test(following[0]?.separator ?? '»'),
  venueLead: hasVenueLead,
  venuePredicate: ({ following: [next] }) =>
    next?.separator === ' ' && VENUE_PREDICATES.has(next.key),
  dishLead: (phrase) => phrase.first.casing === 'lower' && hasLead(phrase, DISH_LEADS),
  credit: (phrase) => hasLead(phrase, CREDIT_LEADS) || CREDIT_EMOJI.test(phrase.first.separator),
  companion: (phrase) => hasLead(phrase, COMPANION_LEADS) && !hasVenueLead(phrase),
  personalHandle: ({ first, key }) => first.kind === 'handle' && PERSONAL_HANDLE.test(key),
  tagRun: isInTagRun,
  sentenceCase: isSentenceCase,
  passingMention: (phrase) =>
    phrase.leadingWords.some((word) => PASSING_MENTION_WORDS.has(word)) &&
    !phrase.leadingWords.join(' ').includes('no further than'),
  localityLead: hasLocalityLead,
  headline: ({ tokens }) => tokens.some(({ key }) => HEADLINE_WORDS.has(key)),
  otherVenue: isOtherVenue,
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
  // Folding would turn the French "à" into the English article.
  return phrase.preceding.at(-1)?.text === 'à' || hasLead(phrase, LOCALITY_LEADS);
}

function hasVenueLead(phrase: Phrase): boolean {
  return (
    hasLead(phrase, VENUE_LEADS) ||
    VENUE_LEAD_PAIRS.test(phrase.leadingWords.join(' ')) ||
    JAPANESE_VENUE_PARTICLE.test(phrase.following.map(({ text }) => text).join('')) ||
    phrase.first.separator.endsWith('@ ')
  );
}

function hasLead(phrase: Phrase, leads: Set<string>): boolean {
  return leads.has(phrase.leadingWords.at(-1) ?? '');
}

/** True for "Harbour Arena" and for the handle in "@santarosa festival". */
function isOtherVenue({ tokens, following: [next] }: Phrase): boolean {
  const lastWords = [tokens.slice(1).at(-1), next?.separator === ' ' ? next : undefined];
  return lastWords.some((token) => OTHER_VENUE_WORDS.has(token?.key ?? ''));
}

/** Several handles in a row are accounts that are tagged for reach. */
function isInTagRun({ first, preceding, following }: Phrase): boolean {
  const isSpacedHandle = (token?: Token) => token?.kind === 'handle' && token.separator === ' ';
  return (
    first.kind === 'handle' &&
    [preceding.at(-1), following[0]].some(isSpacedHandle) &&
    [...preceding.slice(-2), first, ...following].filter(isSpacedHandle).length >= 3
  );
}

/** True for an ordinary word whose capital only starts a sentence or a label: "Recipe: …". */
function isSentenceCase({ first, tokens, key, following }: Phrase): boolean {
  const [next] = following;
  // The dictionary is English, so in a sentence of another language any word may be ordinary.
  const isOrdinary = isDictionaryWord(key) || following.some((token) => isForeignWord(token.key));
  const isContinued = next !== undefined && /^[ ,!]\S?$|^:/.test(next.separator);
  const isTitleCaseWord = tokens.length === 1 && first.kind === 'word' && first.casing === 'title';
  return isContinued && isTitleCaseWord && startsSentence(first) && isOrdinary;
}

/** The number of a list item such as "3. Lilia", or else the first token of `phrase`. */
function getLineHead({ first, preceding }: Phrase): Token {
  const previous = preceding.at(-1);
  const isNumbered = /^\d{1,3}$/.test(previous?.key ?? '') && /^ ?[.):–-]/.test(first.separator);
  return previous && isNumbered ? previous : first;
}

function startsItem(phrase: Phrase): boolean {
  const { first } = phrase;
  const followsMarker = /[\n:•|]|\u20E3| [–—-] $/.test(first.separator);
  const followsEmoji = startsSentence(first) && !/[.!?(]/.test(first.separator);
  return followsMarker || followsEmoji || getLineHead(phrase) !== first;
}

function endsPhrase({ following: [next] }: Phrase): boolean {
  return next?.startsPhrase ?? true;
}

/** True if at most one word follows `phrase`, as in "Wonton King byob". */
function endsName(phrase: Phrase): boolean {
  const { following, boundaries } = phrase;
  const isNearEnd =
    following.length < 2 || following.slice(1, 2).some(({ separator }) => separator.includes('\n'));
  return endsPhrase(phrase) || (boundaries[1] === 'hard' && isNearEnd);
}
