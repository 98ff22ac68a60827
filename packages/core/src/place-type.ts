import type { Cuisine } from './cuisine';
import { foldName } from './names';
import { FOOD_TYPES, UNSPECIFIC_TYPES, VENUE_TYPES } from './place-type-vocabulary';

export interface PlaceType {
  /** A display label, such as "Thai", or '' when nothing is known. */
  type: string;
  cuisine: Cuisine;
}

interface RankedPlaceType extends PlaceType {
  /** 0 for an unspecific type, 1 for a kind of venue, 2 for a kind of food. */
  specificity: number;
}

const TYPES_BY_SYNONYM = new Map<string, RankedPlaceType>(
  [UNSPECIFIC_TYPES, VENUE_TYPES, FOOD_TYPES].flatMap((entries, specificity) =>
    entries.flatMap(([type, cuisine, synonyms]) =>
      [type, ...(synonyms?.split(',') ?? [])].map(
        (synonym) => [foldName(synonym), { type, cuisine, specificity }] as const,
      ),
    ),
  ),
);

// Longest first, so that "fish bar" is matched before "fish". Chinese, Japanese and Korean
// synonyms match inside a word, and all others only as whole words.
const SYNONYM_PATTERN = new RegExp(
  [...TYPES_BY_SYNONYM.keys()]
    .sort((first, second) => second.length - first.length)
    .map((synonym) => (/[\u3040-\ud7af]/.test(synonym) ? synonym : ` ${synonym}(?= )`))
    .join('|'),
  'g',
);

/**
 * Maps a source's own category to a label and a cuisine. `sourceType` may be a tag
 * ("coffee_shop"), a list ("thai;asian") or a hierarchy ("Restaurant > Taco Restaurant").
 * When it is empty or unspecific, `name` decides.
 */
export function classifyPlace(sourceType: string, name: string): PlaceType {
  const categories = sourceType.split(';').flatMap((hierarchy) => hierarchy.split('>').reverse());
  const fromSource = findMostSpecificType(categories);
  const isSourceSpecific = fromSource !== undefined && fromSource.specificity > 0;
  const best = isSourceSpecific ? fromSource : findMostSpecificType([...categories, name]);
  return { type: best?.type ?? '', cuisine: best?.cuisine ?? 'other' };
}

export function inferCuisine(sourceType: string, name: string): Cuisine {
  return classifyPlace(sourceType, name).cuisine;
}

/** Returns the label that the whole of `foldedPhrase` means: "Burgers" for "hamburger". */
export function findTypeLabel(foldedPhrase: string): string | undefined {
  return TYPES_BY_SYNONYM.get(foldedPhrase)?.type;
}

/** Among equally specific types, the first one in `texts` wins. */
function findMostSpecificType(texts: string[]): RankedPlaceType | undefined {
  return texts
    .flatMap((text) => ` ${foldName(text)} `.match(SYNONYM_PATTERN) ?? [])
    .flatMap((synonym) => TYPES_BY_SYNONYM.get(synonym.trim()) ?? [])
    .sort((first, second) => second.specificity - first.specificity)[0];
}
