import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import type { Candidate } from '@restaurant-list/core/candidate';
import type { Coordinates } from '@restaurant-list/core/geo';
import { SEARCH_TIMEOUT_MS, type PlaceSearch } from '@restaurant-list/core/place-search';
import pTimeout from 'p-timeout';
import type { CatalogPlace } from '../../catalog/catalog-place';
import { loadGazetteer } from '../../catalog/gazetteer';
import type { Context } from '../../services';
import type { SourceText } from '../source-text';
import { createMentionResolver, type Resolution } from './matching/resolutions';
import { getSearchCenters, retrievePlaces } from './matching/retrieval';
import { toCandidates } from './selection/candidates';
import { scoreSalience } from './selection/salience';
import { selectResolutions } from './selection/selection';
import { findMentions, type Mention } from './text/mentions';
import { parseText, type ParsedText } from './text/parsed-text';

const MAX_SEARCH_COUNT = 6;

/** Finds the restaurants that `source` names. `near` is the user's location. */
export async function extractCandidates(
  { database, placeSearch }: Pick<Context, 'database' | 'placeSearch'>,
  source: SourceText,
  near?: Coordinates,
): Promise<Candidate[]> {
  const parsed = parseText(source, await loadGazetteer(), near);
  await yieldToEventLoop();
  const mentions = findMentions(parsed);
  await yieldToEventLoop();

  const retrievedPlaces = await applyTimeout(retrievePlaces(database, mentions, parsed));
  const placesByMention = retrievedPlaces ?? new Map(mentions.map((mention) => [mention, []]));
  const resolveMention = createMentionResolver(placesByMention, parsed);
  const resolutions = new Map<Mention, Resolution>();
  for (const mention of mentions) {
    resolutions.set(mention, resolveMention(mention));
    await yieldToEventLoop();
  }
  const selectRestaurants = () =>
    selectResolutions(scoreSalience([...resolutions.values()], parsed));
  if (!retrievedPlaces) return toCandidates(selectRestaurants(), parsed, new Set(mentions));

  // Place search costs more than a lookup by key, but it also finds a misspelt name.
  const unmatched = selectRestaurants()
    .filter(({ match, mention }) => !match && !mention.cues.includes('handle'))
    .slice(0, MAX_SEARCH_COUNT);
  const timedOutMentions = new Set<Mention>();
  await Promise.all(
    unmatched.map(async ({ mention }) => {
      const places = await applyTimeout(searchPlaces(placeSearch, mention, parsed));
      if (places) resolutions.set(mention, resolveMention(mention, places));
      else timedOutMentions.add(mention);
    }),
  );
  return toCandidates(selectRestaurants(), parsed, timedOutMentions);
}

async function searchPlaces(
  placeSearch: PlaceSearch,
  mention: Mention,
  parsed: ParsedText,
): Promise<CatalogPlace[]> {
  const { results } = await placeSearch.search(mention.text, getSearchCenters(mention, parsed)[0]);
  return results.map((result) => ({ ...result, altNames: [], city: '', instagram: '' }));
}

/** Resolves to undefined after SEARCH_TIMEOUT_MS. */
function applyTimeout<T>(search: Promise<T>): Promise<T | undefined> {
  return pTimeout(search, { milliseconds: SEARCH_TIMEOUT_MS, message: false });
}
