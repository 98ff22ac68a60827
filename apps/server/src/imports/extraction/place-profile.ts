import { splitNameWords, toNameKey } from '@restaurant-list/core/names';
import type { CatalogPlace } from '../../catalog/catalog-place';
import { parseRecordAddress, type StreetAddress } from './addresses';
import { tokenizeText } from './tokens';

const NAME_PART_SEPARATOR = /[/|(),（）]| [-–—] /;
/** What follows is usually a second business, a host or a chef: "Fushimi at Times Square". */
const NAME_TAIL = / (&|and|at|by|of) .*/i;

/** A record in the forms that are compared with the text. */
export interface PlaceProfile {
  place: CatalogPlace;
  /** The words of each name. */
  names: string[][];
  /** The words before a tail such as "at …", or of the whole name. */
  shortName: string[];
  address: StreetAddress;
  /** The keys of its city, neighbourhood, borough and street. */
  areaKeys: string[];
}

export function createPlaceProfile(place: CatalogPlace): PlaceProfile {
  const { name, altNames, instagram, address, neighbourhood, city } = place;
  const names = new Set([name, ...name.split(NAME_PART_SEPARATOR), ...altNames, instagram]);
  const streetAddress = parseRecordAddress(address);
  const areas = [
    city,
    neighbourhood,
    ...neighbourhood.split(/[-/,]/),
    ...address.split(',').slice(1),
  ];
  return {
    place,
    names: [...names].map(splitWords).filter((words) => words.length > 0),
    shortName: splitWords(name.replace(NAME_TAIL, '')),
    address: streetAddress,
    areaKeys: [...new Set([...areas.map(toAreaKey), streetAddress.streetWords.join('')])].filter(
      (key) => /\p{L}{2}/u.test(key),
    ),
  };
}

/** True for the name of one of the record's areas, or an abbreviation such as "bk" or "ldn". */
export function isOwnArea({ areaKeys }: PlaceProfile, key: string): boolean {
  if (!/^[a-z]{2,3}$/.test(key)) return areaKeys.includes(key);
  return areaKeys.some(
    (areaKey) => areaKey[0] === key[0] && new RegExp([...key].join('.*')).test(areaKey),
  );
}

function toAreaKey(area: string): string {
  return toNameKey(area.replace(/\d+| (north|south)$/gi, ''));
}

/** Splits scripts without spaces too, as the text is split. */
function splitWords(name: string): string[] {
  return /\p{Lo}/u.test(name)
    ? tokenizeText(name)
        .map(({ key }) => key)
        .filter(Boolean)
    : splitNameWords(name);
}
