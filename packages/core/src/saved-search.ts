import uFuzzy from '@leeoniya/ufuzzy';
import { CUISINE_LABELS } from './cuisine';
import { memoizeByIdentity } from './memoize';
import { foldName } from './names';
import { getFoldedName, type DisplayedPlace } from './place-item';

const MAX_TERM_COUNT = 10;
const MAX_TERM_LENGTH = 40;

// The text is already folded, so a term may hold any character but a space.
const typoMatcher = new uFuzzy({ intraMode: 1, interSplit: ' +', intraChars: '\\S' });

/** Folds a place's text. Each field starts with a space, so that ` term` matches a word prefix. */
export const getSearchDocument = memoizeByIdentity((place: DisplayedPlace) => {
  const { cuisine, type = '', neighbourhood = '', address = '' } = place;
  const name = ` ${getFoldedName(place)}`;
  const compactName = name.replaceAll(' ', '');
  const details = ` ${foldName(`${CUISINE_LABELS[cuisine]} ${type} ${neighbourhood}`)}`;
  const remarks = foldName([address, ...getRemarks(place)].join(' '));
  return { name, compactName, details, allText: [name, compactName, details, remarks].join(' ') };
});

/**
 * Returns the items whose place matches every term of `query`, best first. Equal matches keep
 * their order. A term that matches nothing as typed is tried again with one typing error.
 */
export function searchItems<Item extends { place: DisplayedPlace }>(
  items: Item[],
  query: string,
): Item[] {
  const terms = splitTerms(query);
  if (terms.length === 0) return items;

  let matches = items.map((item) => ({ item, document: getSearchDocument(item.place), score: 0 }));
  for (const term of terms) {
    const documents = matches.map((match) => match.document);
    const scores = documents.some((document) => document.allText.includes(term))
      ? documents.map((document) => scoreExactTerm(document, term))
      : scoreMistypedTerm(documents, term);
    matches.forEach((match, index) => (match.score += scores[index] ?? 0));
    matches = matches.filter((_match, index) => scores[index] !== 0);
  }
  return matches.sort((first, second) => second.score - first.score).map((match) => match.item);
}

/** Returns the note or tip that matches `query`, or else the first one. */
export function findRelevantRemark(place: DisplayedPlace, query: string): string | undefined {
  const terms = splitTerms(query);
  const remarks = getRemarks(place);
  const hasTerm = (remark: string) => terms.some((term) => foldName(remark).includes(term));
  return remarks.find(hasTerm) ?? remarks[0];
}

type SearchDocument = ReturnType<typeof getSearchDocument>;

function scoreExactTerm(document: SearchDocument, term: string): number {
  if (!document.allText.includes(term)) return 0;
  if (document.name.includes(` ${term}`)) return 4;
  if (document.details.includes(` ${term}`)) return 3;
  return document.compactName.includes(term) ? 2 : 1;
}

function scoreMistypedTerm(documents: SearchDocument[], term: string): number[] {
  const findIndexes = (texts: string[]) => new Set(typoMatcher.filter(texts, term));
  const nameIndexes = findIndexes(documents.map((document) => document.compactName));
  const textIndexes = findIndexes(documents.map((document) => document.allText));
  return documents.map(
    (_, index) => Number(nameIndexes.has(index)) + Number(textIndexes.has(index)),
  );
}

function getRemarks({ note = '', tips = [] }: DisplayedPlace): string[] {
  return [note, ...tips.map((tip) => tip.text)].filter((remark) => remark !== '');
}

function splitTerms(query: string): string[] {
  return foldName(query)
    .split(' ', MAX_TERM_COUNT)
    .filter((term) => term !== '')
    .map((term) => term.slice(0, MAX_TERM_LENGTH));
}
