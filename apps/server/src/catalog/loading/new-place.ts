import { classifyPlace } from '@restaurant-list/core/place-type';
import type { Gazetteer } from '../gazetteer';
import type { CatalogPlaceRow } from '../place-matches';
import { getSearchTerms, type SearchTerm } from '../search-terms';
import type { PlaceRecord } from './place-record';

const SOURCE_PREFIX_PATTERN = /^([a-z][\w-]*):/i;

/** A place that is ready to store. */
export interface NewPlace extends Omit<CatalogPlaceRow, 'rowId'> {
  terms: SearchTerm[];
}

/** `defaultSource` is the source of a record whose id has no prefix, such as "osm:". */
export function createNewPlace(
  { approximate, ...record }: PlaceRecord,
  defaultSource: string,
  gazetteer: Gazetteer,
): NewPlace {
  return addSearchTerms({
    ...record,
    ...classifyPlace(record.type, record.name),
    source: SOURCE_PREFIX_PATTERN.exec(record.id)?.[1] ?? defaultSource,
    city: record.city || (gazetteer.findNearestCity(record)?.name ?? ''),
    hasOwnNeighbourhood: record.neighbourhood !== '',
    isApproximate: approximate,
  });
}

/** Keeps the first source's id, name and position, and takes what it lacks from `duplicate`. */
export function joinPlaces({ rowId, ...stored }: CatalogPlaceRow, duplicate: NewPlace): NewPlace {
  return addSearchTerms({
    ...stored,
    ...classifyPlace(`${stored.type};${duplicate.type}`, stored.name),
    altNames: [...new Set([...stored.altNames, duplicate.name])].filter(
      (name) => name !== stored.name,
    ),
    address: stored.address || duplicate.address,
    website: stored.website || duplicate.website,
    phone: stored.phone || duplicate.phone,
    instagram: stored.instagram || duplicate.instagram,
  });
}

function addSearchTerms(place: Omit<NewPlace, 'terms'>): NewPlace {
  return { ...place, terms: getSearchTerms(place) };
}
