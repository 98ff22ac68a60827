import type { Candidate } from '@restaurant-list/core/candidate';
import type { Coordinates } from '@restaurant-list/core/geo';
import pTimeout from 'p-timeout';
import { toCatalogDetails, type CatalogPlace } from '../../catalog/catalog-place';
import { loadGazetteer } from '../../catalog/gazetteer';
import type { Context } from '../../services';
import type { SourceText } from '../source-text';
import { getExcerpt } from './excerpt';
import { findMentions, type Mention } from './mentions';
import { parseText, type ParsedText } from './parsed-text';
import { createReadings } from './readings';
import { findRegion } from './regions';
import { getSearchCenters, retrievePlaces } from './retrieval';
import { scoreSalience } from './salience';
import { selectReadings, type Selection } from './selection';

export const SEARCH_TIMEOUT_MS = 8000;
const MAX_SEARCH_COUNT = 6;
const MAX_ALTERNATIVE_COUNT = 10;

/** Finds the restaurants that `source` names. `near` is the user's location. */
export async function extractCandidates(
  { database, placeSearch }: Pick<Context, 'database' | 'placeSearch'>,
  source: SourceText,
  near?: Coordinates,
): Promise<Candidate[]> {
  const parsed = parseText(source, await loadGazetteer(), near);
  const mentions = findMentions(parsed, source.authorHandle);
  const selectRestaurants = (places: Map<Mention, CatalogPlace[]>) =>
    selectReadings(scoreSalience(createReadings(places, parsed), parsed));

  const placesByMention = await limitDuration(retrievePlaces(database, mentions, parsed));
  if (!placesByMention) {
    const selections = selectRestaurants(new Map(mentions.map((mention) => [mention, []])));
    return selections.map((selection) => toCandidate(selection, parsed, true));
  }

  // Place search costs more than a lookup by key, but it also finds a misspelt name.
  const unmatched = selectRestaurants(placesByMention).filter(({ match }) => !match);
  const timedOutMentions = new Set<Mention>();
  await Promise.all(
    unmatched.slice(0, MAX_SEARCH_COUNT).map(async ({ mention }) => {
      const [center] = getSearchCenters(mention, parsed);
      const response = await limitDuration(placeSearch.search(mention.text, center));
      if (!response) timedOutMentions.add(mention);
      for (const result of response?.results ?? []) {
        placesByMention.get(mention)?.push({ ...result, altNames: [], city: '', instagram: '' });
      }
    }),
  );
  return selectRestaurants(placesByMention).map((selection) =>
    toCandidate(selection, parsed, timedOutMentions.has(selection.mention)),
  );
}

/** Resolves to undefined after SEARCH_TIMEOUT_MS. */
function limitDuration<T>(search: Promise<T>): Promise<T | undefined> {
  return pTimeout(search, { milliseconds: SEARCH_TIMEOUT_MS, message: false });
}

function toCandidate(selection: Selection, parsed: ParsedText, hasTimedOut: boolean): Candidate {
  const { mention, match, matches, isTicked } = selection;
  const locality =
    mention.locality ??
    parsed.localities.find(({ city }) => findRegion(parsed.regions.slice(0, 1), city));
  return {
    rawName: mention.text,
    cityHint: locality?.city.name ?? null,
    match: match ? toCatalogDetails(match.place) : null,
    selected: isTicked,
    alternatives: matches
      .filter((other) => other !== match)
      .slice(0, MAX_ALTERNATIVE_COUNT)
      .map(({ place }) => toCatalogDetails(place)),
    excerpt: mention.taggedPlace?.excerpt ?? getExcerpt(parsed.text, mention),
    hasTimedOut,
  };
}
