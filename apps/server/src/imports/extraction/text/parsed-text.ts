import type { Coordinates } from '@restaurant-list/core/geo';
import { toNameKey } from '@restaurant-list/core/names';
import type { Gazetteer } from '../../../catalog/gazetteer';
import type { SourceText, TaggedPlace } from '../../source-text';
import { REGION_WEIGHTS } from '../weights';
import { findAddresses, type StreetAddress } from './addresses';
import { getAreaKeys, isMajorCity } from './city-names';
import { findLocalities, type Locality } from './localities';
import { listPhrases, type Phrase } from './phrases';
import { mergeRegions, type Region } from './regions';
import { tokenizeText, type Span, type Token } from './tokens';
import { detectTopic, type Topic } from './topic';
import { classifyWord, type WordClassifier } from './word-classes';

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
  authorKey: string;
  /** Excludes the author's handle. */
  handleCount: number;
  hashtagCount: number;
  topic: Topic;
  /** True if the author does not capitalise names. */
  isLowerCase: boolean;
  /** Also knows the localities of the text and of the user. */
  classify: WordClassifier;
}

export function parseText(
  source: SourceText,
  gazetteer: Gazetteer,
  near: Coordinates | undefined,
): ParsedText {
  const { text, taggedPlaces } = composeText(source);
  const authorKey = toNameKey(source.authorHandle ?? '');
  const tokens = tokenizeText(text);
  const phrases = listPhrases(tokens);
  const localities = findLocalities(phrases, gazetteer, near);
  const regions = mergeRegions([
    ...localities.map((locality) => toRegionVote(locality, localities)),
    ...taggedPlaces.flatMap(({ coordinates }) =>
      coordinates ? [{ ...coordinates, weight: REGION_WEIGHTS.stated }] : [],
    ),
    ...(near ? [{ ...near, weight: REGION_WEIGHTS.user }] : []),
  ]);

  return {
    text,
    foldedText: tokens.map(({ key }) => key).join(''),
    phrases,
    taggedPlaces,
    addresses: findAddresses(text),
    localities,
    regions,
    near,
    authorKey,
    handleCount: tokens.filter(({ kind, key }) => kind === 'handle' && key !== authorKey).length,
    hashtagCount: tokens.filter(({ kind }) => kind === 'hashtag').length,
    topic: detectTopic(text, tokens),
    isLowerCase: !tokens.some(isCapitalisedMidSentence),
    classify: createClassifier(localities, regions, gazetteer),
  };
}

/** Adds the tagged places and the author, who may be the restaurant, as lines of the text. */
function composeText(source: SourceText): Pick<ParsedText, 'text' | 'taggedPlaces'> {
  let header = '';
  const taggedPlaces = source.taggedPlaces.map((place) => {
    const start = header.length;
    header += `${place.name}, ${place.address ?? ''}\n\n`;
    return { ...place, start, end: start + place.name.length };
  });
  const footer = source.authorHandle ? `\n\n@${source.authorHandle.replace(/^@/, '')}` : '';
  return { text: header + source.text + footer, taggedPlaces };
}

/** Repeating a city in the same way adds less each time. */
function toRegionVote({ city, usage }: Locality, localities: Locality[]): Region {
  const count = localities.filter((other) => other.city === city && other.usage === usage).length;
  const scale = isMajorCity(city) ? 1 : REGION_WEIGHTS.smallCityScale;
  return {
    lat: city.lat,
    lng: city.lng,
    weight: (REGION_WEIGHTS[usage] * scale) / Math.sqrt(count),
  };
}

function createClassifier(
  localities: Locality[],
  regions: Region[],
  gazetteer: Gazetteer,
): WordClassifier {
  const localityKeys = new Set([
    ...localities
      .filter(({ usage, city }) => usage !== 'passing' || isMajorCity(city))
      .flatMap(({ key, city }) => [key, ...getAreaKeys(city.name)]),
    ...regions.flatMap((region) => getAreaKeys(gazetteer.findNearestCity(region)?.name ?? '')),
  ]);
  return (key) => (localityKeys.has(key) ? 'locality' : classifyWord(key));
}

function isCapitalisedMidSentence({ kind, casing, separator, key }: Token): boolean {
  return kind === 'word' && casing === 'title' && separator === ' ' && key.length > 3;
}
