import { expect, test, vi } from 'vitest';
import { buildPlace, buildVisit } from '../../../apps/server/test/builders';
import type { Place } from './place';
import { buildYearReview, getLatestOpenYear, getReviewYears } from './year-review';

/** Reviews 2025 for places that have one visit in that year for each of their `ratings`. */
function reviewPlaces(...seeds: (Partial<Place> & { ratings: number[] })[]) {
  const places = seeds.map(({ ratings, ...overrides }) => ({ ...buildPlace(overrides), ratings }));
  const visits = places.flatMap(({ providerPlaceId, ratings }) =>
    ratings.map((rating) => buildVisit(providerPlaceId, { date: '2025-06-15', rating })),
  );
  return buildYearReview(places, visits, 2025);
}

test.each([
  ['2026-11-30', 2025],
  ['2026-12-01', 2026],
  ['2027-01-01', 2026],
])('on %s the latest open year is %i', (today, expectedYear) => {
  expect(getLatestOpenYear(today)).toBe(expectedYear);
});

test('the years on offer are the current one, the latest open one and those with visits', () => {
  const visits = ['2022-03-01', '2022-04-01'].map((date) => buildVisit('p_1', { date }));

  expect(getReviewYears(visits, '2026-05-01')).toEqual([2026, 2025, 2022]);
});

test("a review counts only its own year's visits, each in its month", () => {
  const place = buildPlace();
  const visits = ['2025-01-01', '2025-12-31', '2024-12-31'].map((date) =>
    buildVisit(place.providerPlaceId, { date }),
  );

  expect(buildYearReview([place], visits, 2025)).toMatchObject({
    visitCount: 2,
    visitCountsByMonth: [1, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 1],
  });
});

test('the top cuisine has the most visits, not the most places', () => {
  const { cuisines } = reviewPlaces(
    { cuisine: 'pizza', ratings: [5] },
    { cuisine: 'pizza', ratings: [5] },
    { cuisine: 'japanese', ratings: [3, 3, 3] },
  );

  expect(cuisines).toMatchObject([
    { label: 'Japanese', visitCount: 3 },
    { label: 'Pizza', visitCount: 2 },
  ]);
});

test('the cuisine "other" counts only under a specific type', () => {
  const { cuisines } = reviewPlaces(
    { cuisine: 'other', type: 'Thai', ratings: [4] },
    { cuisine: 'other', type: 'Restaurant', ratings: [4, 4] },
    { cuisine: 'other', type: '', ratings: [4, 4] },
  );

  expect(cuisines.map(({ label }) => label)).toEqual(['Thai']);
});

test('places rank by average rating, then by visit count', () => {
  const { visitedPlaces } = reviewPlaces(
    { name: 'Often', ratings: [5, 5, 4] },
    { name: 'Once', ratings: [5] },
    { name: 'Twice', ratings: [5, 5] },
  );

  expect(visitedPlaces.map(({ place }) => place.name)).toEqual(['Twice', 'Once', 'Often']);
});

test('an unknown neighbourhood is never the most visited', () => {
  const { neighbourhoods } = reviewPlaces(
    { neighbourhood: '', ratings: [4, 4] },
    { neighbourhood: 'Monti', ratings: [4] },
  );

  expect(neighbourhoods.map(({ label }) => label)).toEqual(['Monti']);
});

test("a place saved on New Year's Eve in Los Angeles belongs to the old year", () => {
  vi.stubEnv('TZ', 'America/Los_Angeles');
  const place = buildPlace({ createdAt: '2026-01-01T04:00:00.000Z' });

  expect(buildYearReview([place], [], 2025).newPlaces).toEqual([place]);
  expect(buildYearReview([place], [], 2026).newPlaces).toEqual([]);
});
