import type { Cuisine } from './cuisine';
import { getDistanceMeters, type Coordinates } from './geo';
import type { Place, PlaceRef } from './place';
import type { DisplayedPlace } from './place-item';
import { summarizeVisits, type VisitSummary } from './rating';
import type { Visit } from './visit';

const MAX_DISTANCE_METERS = 50_000;
const MIN_ACCEPTABLE_RATING = 3;
const MIN_FAVOURITE_RATING = 4;
/** Added to every distance, so that among very near places the appeal decides. */
const BASE_DISTANCE_METERS = 300;

export interface SuggestionSources {
  places: readonly Place[];
  visits: readonly Visit[];
  lists: { name: string; placeRefs: PlaceRef[] }[];
}

/** A null field does not filter. */
export interface SuggestionCriteria {
  origin: Coordinates;
  cuisine: Cuisine | null;
  familiarity: 'new' | 'favourite' | null;
}

export interface Suggestion {
  place: DisplayedPlace;
  distanceMeters: number;
  listNames: string[];
  visitSummary: VisitSummary | undefined;
}

/** Answers "Where should we eat?" from the user's places and every list they see, best first. */
export function rankSuggestions(
  sources: SuggestionSources,
  criteria: SuggestionCriteria,
): Suggestion[] {
  return collectSuggestions(sources, criteria.origin)
    .filter((suggestion) => isEligible(suggestion, criteria))
    .sort((first, second) => getCost(first) - getCost(second));
}

function collectSuggestions(
  { places, visits, lists }: SuggestionSources,
  origin: Coordinates,
): Suggestion[] {
  const visitSummaries = summarizeVisits(visits);
  const createSuggestion = (place: DisplayedPlace): Suggestion => ({
    place,
    distanceMeters: getDistanceMeters(origin, place),
    listNames: [],
    visitSummary: visitSummaries.get(place.providerPlaceId),
  });

  const suggestionsById = new Map(
    places.map((place) => [place.providerPlaceId, createSuggestion(place)]),
  );
  for (const list of lists) {
    for (const placeRef of list.placeRefs) {
      const suggestion =
        suggestionsById.get(placeRef.providerPlaceId) ?? createSuggestion(placeRef);
      suggestion.listNames.push(list.name);
      suggestionsById.set(placeRef.providerPlaceId, suggestion);
    }
  }
  return [...suggestionsById.values()];
}

function isEligible(
  { place, distanceMeters, visitSummary }: Suggestion,
  { cuisine, familiarity }: SuggestionCriteria,
): boolean {
  if (place.isClosed || distanceMeters > MAX_DISTANCE_METERS) return false;
  if (cuisine !== null && place.cuisine !== cuisine) return false;
  if (!visitSummary) return familiarity !== 'favourite';
  if (familiarity === 'new') return false;

  const minRating = familiarity === 'favourite' ? MIN_FAVOURITE_RATING : MIN_ACCEPTABLE_RATING;
  return visitSummary.averageRating >= minRating;
}

/** Each sign of interest makes a place worth a trip that is half as long again. */
function getCost({ place, distanceMeters, listNames, visitSummary }: Suggestion): number {
  const interestCount = [
    place.note || place.tips?.length,
    listNames.length >= 1,
    listNames.length >= 2,
    visitSummary && visitSummary.averageRating >= MIN_FAVOURITE_RATING,
  ].filter(Boolean).length;
  return (BASE_DISTANCE_METERS + distanceMeters) / (1 + interestCount / 2);
}
