import { foldName, getDistinctiveKey } from '@restaurant-list/core/names';
import type { CatalogPlace } from '../catalog-place';
import { getFoldedNames, getKeySuffixes, getTypeLabels } from '../search-terms';
import type { ParsedQuery } from './parsed-query';
import { countPrefixTypos, countTypos, getMaxTypoCount } from './typos';

/** The score of each kind of match, with a query for "The Palm Court" as an example. */
export const TEXT_SCORES = {
  wholeName: 1, // the palm court
  wholeKey: 0.99, // thepalmcourt
  distinctiveWords: 0.92, // palm court restaurant
  leadingWords: 0.88, // the palm
  type: 0.86, // tea room
  innerWords: 0.85, // court
  prefix: 0.84, // the pal
  innerPrefix: 0.76, // cour
  wholeNameWithTypo: 0.75, // the plam court
  allWords: 0.72, // court pal, palm court soho
  prefixWithTypo: 0.6, // plam cou
  nameWithUnknownWords: 0.58, // palm court near the station
  someWords: 0.5, // palm garden
};
const SECOND_TYPO_PENALTY = 0.12;

/** Returns how well `query` describes `place`, from 0 to 1, regardless of distance. */
export function scoreText(query: ParsedQuery, place: CatalogPlace): number {
  const isTypeMatch =
    query.typeLabel !== undefined && getTypeLabels(place).includes(query.typeLabel);
  const nameScores = getFoldedNames(place).map((foldedName) => {
    const suffixes = getKeySuffixes(foldedName);
    return (
      scoreLiteralMatch(query, foldedName, suffixes) ??
      Math.max(
        scoreTypoMatch(query, foldedName, suffixes),
        scoreWordMatch(query, place, foldedName, suffixes),
      )
    );
  });
  return Math.max(isTypeMatch ? TEXT_SCORES.type : 0, ...nameScores);
}

function scoreLiteralMatch(
  { words, key, distinctiveWords }: ParsedQuery,
  foldedName: string,
  suffixes: string[],
): number | undefined {
  if (foldedName === words.join(' ')) return TEXT_SCORES.wholeName;
  if (suffixes[0] === key) return TEXT_SCORES.wholeKey;
  if (getDistinctiveKey(foldedName) === distinctiveWords.join('')) {
    return TEXT_SCORES.distinctiveWords;
  }

  const suffix = suffixes.find((candidate) => candidate.startsWith(key));
  if (suffix === undefined) return undefined;
  const endsWithWholeWord = suffix === key || suffixes.includes(suffix.slice(key.length));
  if (suffix === suffixes[0]) {
    return endsWithWholeWord ? TEXT_SCORES.leadingWords : TEXT_SCORES.prefix;
  }
  return endsWithWholeWord ? TEXT_SCORES.innerWords : TEXT_SCORES.innerPrefix;
}

function scoreTypoMatch({ key }: ParsedQuery, foldedName: string, suffixes: string[]): number {
  const applyPenalty = (score: number, typoCount: number) =>
    typoCount > getMaxTypoCount(key) ? 0 : score - (typoCount - 1) * SECOND_TYPO_PENALTY;

  const wholeNameTypoCount = Math.min(
    countTypos(key, foldedName.replaceAll(' ', '')),
    countTypos(key, getDistinctiveKey(foldedName)),
  );
  const prefixTypoCount = Math.min(...suffixes.map((suffix) => countPrefixTypos(key, suffix)));
  return Math.max(
    applyPenalty(TEXT_SCORES.wholeNameWithTypo, wholeNameTypoCount),
    applyPenalty(TEXT_SCORES.prefixWithTypo, prefixTypoCount),
  );
}

/** Matches words in any order. A word that the name lacks may be in the type or the address. */
function scoreWordMatch(
  { distinctiveWords }: ParsedQuery,
  place: CatalogPlace,
  foldedName: string,
  suffixes: string[],
): number {
  const missingWords = distinctiveWords.filter(
    (word) => !suffixes.some((suffix) => suffix.startsWith(word)),
  );
  if (missingWords.length === distinctiveWords.length) return 0;

  const { type, cuisine, neighbourhood, city, address } = place;
  const description = ` ${foldName(`${type} ${cuisine} ${neighbourhood} ${city} ${address}`)}`;
  if (missingWords.every((word) => description.includes(` ${word}`))) return TEXT_SCORES.allWords;
  if (isLeadingName(foldedName, distinctiveWords)) return TEXT_SCORES.nameWithUnknownWords;

  const matchedShare = 1 - missingWords.join('').length / distinctiveWords.join('').length;
  return TEXT_SCORES.someWords * Math.sqrt(matchedShare);
}

/** People type the name first, and then a district that the record may know by another name. */
function isLeadingName(foldedName: string, queryWords: string[]): boolean {
  const nameKey = getDistinctiveKey(foldedName);
  return queryWords.some((_word, index) => queryWords.slice(0, index + 1).join('') === nameKey);
}
