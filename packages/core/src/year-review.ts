import { CUISINE_LABELS, type Cuisine } from './cuisine';
import type { Place } from './place';
import { UNSPECIFIC_TYPES } from './place-type-vocabulary';
import { summarizeVisits, type VisitSummary } from './rating';
import { compareAscending } from './sort-order';
import type { Visit } from './visit';

const DECEMBER = 12;

export interface VisitedPlace extends VisitSummary {
  place: Place;
}

/** The visits that share a cuisine or a neighbourhood. */
export interface VisitGroup {
  label: string;
  /** The cuisine of the group's highest-rated place. */
  cuisine: Cuisine;
  visitCount: number;
}

export interface YearReview {
  year: number;
  visitCount: number;
  /** Twelve counts, from January. */
  visitCountsByMonth: number[];
  /** Highest rated first, by this year's ratings alone. */
  visitedPlaces: VisitedPlace[];
  /** Most visited first. */
  cuisines: VisitGroup[];
  /** Most visited first. */
  neighbourhoods: VisitGroup[];
  newPlaces: Place[];
}

const getYear = (date: string) => Number(date.slice(0, 4));
const getMonth = (date: string) => Number(date.slice(5, 7));

/** The current year opens on 1 December. `today` is a calendar date, YYYY-MM-DD. */
export function getLatestOpenYear(today: string): number {
  return getMonth(today) === DECEMBER ? getYear(today) : getYear(today) - 1;
}

/** Returns the current year, the latest open year and every year with a visit, newest first. */
export function getReviewYears(visits: readonly Visit[], today: string): number[] {
  const visitYears = visits.map((visit) => getYear(visit.date));
  const years = new Set([getYear(today), getLatestOpenYear(today), ...visitYears]);
  return [...years].sort((first, second) => second - first);
}

export function buildYearReview(
  places: readonly Place[],
  visits: readonly Visit[],
  year: number,
): YearReview {
  const yearVisits = visits.filter((visit) => getYear(visit.date) === year);
  const visitedPlaces = rankVisitedPlaces(places, yearVisits);
  return {
    year,
    visitCount: yearVisits.length,
    visitCountsByMonth: Array.from(
      { length: DECEMBER },
      (_, index) => yearVisits.filter((visit) => getMonth(visit.date) === index + 1).length,
    ),
    visitedPlaces,
    cuisines: groupVisits(visitedPlaces, getCuisineLabel),
    neighbourhoods: groupVisits(visitedPlaces, (place) => place.neighbourhood),
    // `createdAt` is an instant, so its year depends on the device's time zone.
    newPlaces: places.filter((place) => new Date(place.createdAt).getFullYear() === year),
  };
}

function rankVisitedPlaces(places: readonly Place[], visits: Visit[]): VisitedPlace[] {
  const summaries = summarizeVisits(visits);
  return places
    .flatMap((place) => {
      const summary = summaries.get(place.providerPlaceId);
      return summary ? [{ place, ...summary }] : [];
    })
    .sort(
      (first, second) =>
        second.averageRating - first.averageRating ||
        second.visitCount - first.visitCount ||
        compareAscending(first.place.name, second.place.name),
    );
}

/** "Other" is not a cuisine, so such a place counts under its finer type, such as "Thai". */
function getCuisineLabel({ cuisine, type }: Place): string {
  if (cuisine !== 'other') return CUISINE_LABELS[cuisine];
  return UNSPECIFIC_TYPES.some(([label]) => label === type) ? '' : type;
}

/** Omits places whose label is empty. A tie goes to the group with the highest-rated place. */
function groupVisits(
  visitedPlaces: VisitedPlace[],
  getLabel: (place: Place) => string,
): VisitGroup[] {
  const groups = new Map<string, VisitGroup>();
  for (const { place, visitCount } of visitedPlaces) {
    const label = getLabel(place);
    if (label === '') continue;
    const group = groups.get(label) ?? { label, cuisine: place.cuisine, visitCount: 0 };
    groups.set(label, { ...group, visitCount: group.visitCount + visitCount });
  }
  return [...groups.values()].sort((first, second) => second.visitCount - first.visitCount);
}
