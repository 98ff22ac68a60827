import type { Coordinates } from '@restaurant-list/core/geo';
import type { Gazetteer } from '../../catalog/gazetteer';
import type { SourceText, TaggedPlace } from '../source-text';
import { findAddresses, type StreetAddress } from './addresses';
import { findLocalities, isMajorCity, type Locality } from './localities';
import { listPhrases, type Phrase } from './phrases';
import { findRegion, mergeRegions, type Region } from './regions';
import { tokenizeText, type Span } from './tokens';
import { REGION_WEIGHTS } from './weights';

/** Everything that is known about a text before the catalog is consulted. */
export interface ParsedText {
  text: string;
  /** The keys of all tokens, with no spaces. */
  foldedText: string;
  phrases: Phrase[];
  taggedPlaces: (TaggedPlace & Span)[];
  addresses: (StreetAddress & Span)[];
  localities: Locality[];
  regions: Region[];
  near: Coordinates | undefined;
  /** True for the key of a city or district in one of `regions`, named in the text or not. */
  isLocality: (key: string) => boolean;
}

export function parseText(
  source: SourceText,
  gazetteer: Gazetteer,
  near: Coordinates | undefined,
): ParsedText {
  const { text, taggedPlaces } = prependTaggedPlaces(source);
  const tokens = tokenizeText(text);
  const phrases = listPhrases(tokens);
  const localities = findLocalities(phrases, gazetteer, near);
  const regions = mergeRegions([
    ...localities.map(toRegionVote),
    ...taggedPlaces.flatMap(({ coordinates }) =>
      coordinates ? [{ ...coordinates, weight: REGION_WEIGHTS.stated }] : [],
    ),
    ...(near ? [{ ...near, weight: REGION_WEIGHTS.user }] : []),
  ]);

  const localityCache = new Map<string, boolean>();
  function isLocality(key: string): boolean {
    const result =
      localityCache.get(key) ?? gazetteer.findCities(key).some((city) => findRegion(regions, city));
    localityCache.set(key, result);
    return result;
  }

  const addresses = findAddresses(text);
  const foldedText = tokens.map(({ key }) => key).join('');
  return {
    text,
    foldedText,
    phrases,
    taggedPlaces,
    addresses,
    localities,
    regions,
    near,
    isLocality,
  };
}

/** Writes each tagged place as a line of text, so that its address is read like any other. */
function prependTaggedPlaces(source: SourceText): Pick<ParsedText, 'text' | 'taggedPlaces'> {
  let header = '';
  const taggedPlaces = source.taggedPlaces.map((place) => {
    const start = header.length;
    header += `${place.name}, ${place.address ?? ''}\n\n`;
    return { ...place, start, end: start + place.name.length };
  });
  return { text: header + source.text, taggedPlaces };
}

function toRegionVote({ city, usage }: Locality): Region {
  const scale = isMajorCity(city) ? 1 : REGION_WEIGHTS.smallCityScale;
  return { lat: city.lat, lng: city.lng, weight: REGION_WEIGHTS[usage] * scale };
}
