import { expect, test } from 'vitest';
import { rankSuggestions } from './suggestions';

function buildPlace(name, distanceKilometers, overrides = {}) {
  return {
    providerPlaceId: name,
    name,
    lat: distanceKilometers / 111,
    lng: 0,
    cuisine: 'other',
    ...overrides,
  };
}

function getSuggestedNames(sources, criteria = {}) {
  return rankSuggestions(
    { places: [], visits: [], lists: [], ...sources },
    { origin: { lat: 0, lng: 0 }, cuisine: null, familiarity: null, ...criteria },
  ).map(({ place }) => place.name);
}

test('nearer places come first', () => {
  expect(getSuggestedNames({ places: [buildPlace('Far', 3), buildPlace('Near', 1)] })).toEqual([
    'Near',
    'Far',
  ]);
});

test('a place in another city is excluded', () => {
  expect(getSuggestedNames({ places: [buildPlace('Abroad', 400)] })).toEqual([]);
});

test('a place with a note outranks a slightly nearer one', () => {
  const places = [buildPlace('Plain', 1), buildPlace('Noted', 1.2, { note: 'Get the clams' })];
  expect(getSuggestedNames({ places })).toEqual(['Noted', 'Plain']);
});

test('an unsaved entry of two shared lists is suggested once', () => {
  const placeRefs = [buildPlace('Shared', 1)];
  const lists = [
    { name: 'A', placeRefs },
    { name: 'B', placeRefs },
  ];
  expect(getSuggestedNames({ lists })).toEqual(['Shared']);
});

test('a closed place is excluded even when a list holds it', () => {
  const places = [buildPlace('Closed', 1, { isClosed: true })];
  const lists = [{ name: 'A', placeRefs: [buildPlace('Closed', 1)] }];
  expect(getSuggestedNames({ places, lists })).toEqual([]);
});

test('a cuisine excludes the others', () => {
  const places = [buildPlace('Pizzeria', 2, { cuisine: 'pizza' }), buildPlace('Bistro', 1)];
  expect(getSuggestedNames({ places }, { cuisine: 'pizza' })).toEqual(['Pizzeria']);
});

test.each([
  [null, ['Rated 5', 'Unvisited', 'Rated 3']],
  ['new', ['Unvisited']],
  ['favourite', ['Rated 5']],
])('familiarity %s suggests %j', (familiarity, expected) => {
  const places = ['Unvisited', 'Rated 2', 'Rated 3', 'Rated 5'].map((name) => buildPlace(name, 1));
  const visits = [2, 3, 5].map((rating) => ({ providerPlaceId: `Rated ${rating}`, rating }));
  expect(getSuggestedNames({ places, visits }, { familiarity })).toEqual(expected);
});
