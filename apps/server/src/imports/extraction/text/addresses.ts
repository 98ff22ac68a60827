import { splitNameWords } from '@restaurant-list/core/names';
import { distance } from 'fastest-levenshtein';
import type { Span } from './tokens';
import { createWordSet } from './word-classes';

const TYPES_AFTER_NAME =
  'street|st|avenue|ave|av|road|rd|boulevard|blvd|lane|ln|drive|dr|place|pl|plaza|square|sq|' +
  'parkway|pkwy|highway|hwy|turnpike|tpke|court|ct|terrace|row|way|yard|yards|walk|quay|straße|strasse|str';
const TYPES_BEFORE_NAME =
  'rue|avenue|ave|av|boulevard|bd|quai|passage|impasse|via|viale|piazza|corso|calle|avenida|' +
  'calzada|carrer|paseo|rua|phố|đường';
const TYPE_SUFFIXES = 'straße|strasse|str|allee|platz|damm|ufer|weg|gade|vej|gatan|straat|laan';

const NUMBER = String.raw`\d{1,5}(?:[-–]\d{1,3})?[a-z]?`;
const WORD = String.raw`(?!(?:at|in|on|to|for|from|and|is|a|this|best) )[\p{L}\d'’-]{1,20}\.?`;
const ADDRESS_PATTERN = new RegExp(
  String.raw`(?<![\p{L}\d$£€#/.])(?:${[
    String.raw`${NUMBER},? {1,2}(?:${WORD} ){1,3}?(?:${TYPES_AFTER_NAME})`,
    String.raw`${NUMBER},? (?:${TYPES_BEFORE_NAME})\.? (?:\p{L}{1,3} ){0,2}${WORD}`,
    String.raw`(?:${TYPES_BEFORE_NAME})\.? (?:${WORD},? ){1,4}?${NUMBER}`,
    String.raw`(?:(?:alte|neue|große|kleine) )?(?:[\p{L}-]{2,30}er )?[\p{L}-]{0,30}(?:${TYPE_SUFFIXES})\.? ${NUMBER}`,
    // A street without a type counts only after a pin and before a comma: "📍 20 Bowery, …".
    String.raw`(?<=[📍📌][\s:]{0,3})${NUMBER}(?: ${WORD}){1,2}(?=,)`,
    String.raw`${NUMBER} (?:${WORD} )?\p{L}{4,12}(?<!a)way`,
  ].join('|')})(?![\p{L}\d])`,
  'giu',
);

const STREET_TYPES = createWordSet(`${TYPES_AFTER_NAME} ${TYPES_BEFORE_NAME}`);
const MINOR_WORDS = createWordSet('north south east west n s e w saint de du des del la the of');
const STREET_SUFFIX = new RegExp(`(?<=..)(${TYPE_SUFFIXES})$|(?<=\\d)(st|nd|rd|th)$`);
const ORDINALS = 'first second third fourth fifth sixth seventh eighth ninth tenth'.split(' ');
const HOUSE_NUMBER = /(?<![\p{L}\d])(\d{1,5})(?:[-–] ?(\d{1,3}))?[a-z]?(?![\p{L}\d])/iu;
const UNIT = /\b(units?|shop|kiosk|stall|arch(es)?|suite|level) \w?\d[\w-]*/gi;
const LONE_HOUSE_NUMBER = /(?<=^|, )(\d[\d-]{0,6}[a-z]?),/i;
/** One restaurant often spans several lots, and sources record different ones. */
const MAX_HOUSE_NUMBER_DIFFERENCE = 6;
const MAX_ADDRESS_COUNT = 400;

export interface StreetAddress {
  /** "37-02" is a range in most cities and one number in some, so it has both readings. */
  houseNumbers: number[];
  streetWords: string[];
}

export type AddressAgreement = 'sameBuilding' | 'sameStreet' | 'different' | 'unknown';

export function findAddresses(text: string): (StreetAddress & Span)[] {
  return [...text.matchAll(ADDRESS_PATTERN)]
    .slice(0, MAX_ADDRESS_COUNT)
    .map(({ 0: match, index }) => ({
      ...parseAddress(match),
      start: index,
      end: index + match.length,
    }));
}

/** Reads the street part of a record's `address`, such as "Unit 4, 271, Mill Road, London". */
export function parseRecordAddress(address: string): StreetAddress {
  const parts = address.replace(UNIT, '').replace(LONE_HOUSE_NUMBER, '$1').split(',');
  return parseAddress(parts.find((part) => HOUSE_NUMBER.test(part)) ?? '');
}

function parseAddress(address: string): StreetAddress {
  const [, number, secondPart = ''] = HOUSE_NUMBER.exec(address) ?? [];
  const words = splitNameWords(address.replace(HOUSE_NUMBER, ' ')).filter(
    (word) => !STREET_TYPES.has(word),
  );
  const majorWords = words.filter((word) => !MINOR_WORDS.has(word));
  const streetWords = (majorWords.length > 0 ? majorWords : words)
    .map((word) => word.replace(STREET_SUFFIX, ''))
    .map((word) => (ORDINALS.includes(word) ? String(ORDINALS.indexOf(word) + 1) : word));
  const rangeEnds = Number(secondPart) > Number(number) ? [number, secondPart] : [];
  return {
    houseNumbers: number ? [number + secondPart, ...rangeEnds].map(Number) : [],
    streetWords,
  };
}

export function compareAddresses(first: StreetAddress, second: StreetAddress): AddressAgreement {
  if (first.streetWords.length === 0 || second.streetWords.length === 0) return 'unknown';

  const isSameStreet = first.streetWords.some((word) =>
    second.streetWords.some((other) => distance(word, other) <= (word.length > 4 ? 1 : 0)),
  );
  if (!isSameStreet) return 'different';

  const isSameBuilding = first.houseNumbers.some((number) =>
    second.houseNumbers.some((other) => Math.abs(number - other) <= MAX_HOUSE_NUMBER_DIFFERENCE),
  );
  return isSameBuilding ? 'sameBuilding' : 'sameStreet';
}
