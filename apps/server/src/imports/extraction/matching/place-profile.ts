import { splitNameWords } from '@restaurant-list/core/names';
import { findTypeLabel } from '@restaurant-list/core/place-type';
import type { CatalogPlace } from '../../../catalog/catalog-place';
import { parseRecordAddress, type StreetAddress } from '../text/addresses';
import { getAreaKeys } from '../text/city-names';
import { tokenizeText } from '../text/tokens';
import type { WordClassifier } from '../text/word-classes';
import { NAME_WEIGHTS } from '../weights';

/** What follows is usually a branch, a host or a second business: "Fushimi at Times Square". */
const NAME_TAIL = /( (&|and|at|by|of|[-–—]) |[(（,])[^/]*$|\s\S+[店점]$/i;
/** Between the ward and the block number: "銀座" in "中央区銀座1丁目". */
const JAPANESE_QUARTER = /(?<=区)\p{sc=Han}{2,6}?(?=[\d０-９一二三四五六七八九])/u;

/** A record in the forms that are compared with the text. */
export interface PlaceProfile {
  place: CatalogPlace;
  /** The key of its main name. */
  key: string;
  /** Each name that the record may go by, with the score of an exact match on it. */
  names: { words: string[]; score: number }[];
  address: StreetAddress;
  /** The keys of its city, borough and neighbourhood. */
  areaKeys: string[];
  /** Also knows the record's areas, and that "pizza" adds nothing to the name of a pizzeria. */
  classify: WordClassifier;
}

/** Returns a function that builds the profile of a place once for each id. */
export function createProfileCache(
  classifyInText: WordClassifier,
): (place: CatalogPlace) => PlaceProfile {
  const profilesById = new Map<string, PlaceProfile>();
  return (place) => {
    const profile = profilesById.get(place.id) ?? createPlaceProfile(place, classifyInText);
    profilesById.set(place.id, profile);
    return profile;
  };
}

/** The keys of the cities, boroughs and neighbourhoods of `places`. */
export function listAreaKeys(places: CatalogPlace[]): string[] {
  const areaNames = new Set(places.flatMap(getAreaNames));
  return [...new Set([...areaNames].flatMap(getAreaKeys))];
}

function getAreaNames({ city, neighbourhood, address }: CatalogPlace): string[] {
  const districts = address
    .split(',')
    .slice(1)
    .map((part) => part.replace(/\S*\d\S*/g, ''));
  const quarter = JAPANESE_QUARTER.exec(address)?.[0] ?? '';
  return [city, quarter, ...districts, ...neighbourhood.split(/[-/,]/)];
}

function createPlaceProfile(place: CatalogPlace, classifyInText: WordClassifier): PlaceProfile {
  const { name, altNames, instagram } = place;
  const fullNames = new Set([name, ...name.split(/[/|／]/), ...altNames, instagram]);
  const names = [...new Set([...fullNames, name.replace(NAME_TAIL, '')])]
    .map((text) => ({
      words: splitWords(text),
      score: fullNames.has(text) ? 0 : NAME_WEIGHTS.shortName,
    }))
    .filter(({ words }) => words.length > 0);

  const address = parseRecordAddress(place.address);
  const areaKeys = listAreaKeys([place]);
  const streetKey = address.streetWords.join('');
  const typeLabels = new Set([
    place.type,
    ...(names[0]?.words ?? []).flatMap((word) => findTypeLabel(word) ?? []),
  ]);

  const classify: WordClassifier = (key) => {
    const wordClass = classifyInText(key);
    if (wordClass === 'descriptor') {
      return typeLabels.has(findTypeLabel(key) ?? key) ? 'ownType' : wordClass;
    }
    const isOwnArea =
      wordClass === 'distinctive' &&
      ((key === streetKey && !names[0]?.words.includes(key)) ||
        areaKeys.some((areaKey) => isAreaName(key, areaKey)));
    return isOwnArea ? 'locality' : wordClass;
  };
  return { place, key: names[0]?.words.join('') ?? '', names, address, areaKeys, classify };
}

/** True for `areaKey` itself, and for a contraction of it such as "bk" or "ldn". */
function isAreaName(key: string, areaKey: string): boolean {
  if (key[0] !== areaKey[0]) return false;
  const isContraction =
    /^[a-z][^\W\daeiou]{1,2}$/.test(key) && new RegExp([...key].join('.*')).test(areaKey);
  return key === areaKey || isContraction;
}

/** Splits scripts without spaces too, in the way that the text is split. */
function splitWords(name: string): string[] {
  return /\p{Lo}/u.test(name)
    ? tokenizeText(name)
        .map(({ key }) => key)
        .filter(Boolean)
    : splitNameWords(name);
}
