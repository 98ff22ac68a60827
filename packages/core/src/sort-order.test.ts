import { expect, test } from 'vitest';
import { buildPlace, buildVisit } from '../../../apps/server/test/builders';
import type { List } from './list';
import { toListItem, toPlaceItem, type PlaceEntry, type Viewer } from './place-item';
import { summarizeVisits } from './rating';
import { sortItems, sortVisits, type SortOrder } from './sort-order';

function buildEntry(name: string, lat: number, addedOn: string): PlaceEntry {
  const placeRef = buildPlace({ providerPlaceId: name, name, lat, lng: 0 });
  return { placeRef, addedAt: `${addedOn}T12:00:00.000Z`, addedBy: null };
}

function buildList(name: string, createdOn: string): List {
  const createdAt = `${createdOn}T12:00:00.000Z`;
  return {
    id: name,
    role: 'follower',
    name,
    emoji: '🍕',
    isCollaborative: false,
    ownerName: 'Ada',
    followerCount: 1,
    createdAt,
    updatedAt: createdAt,
  };
}

const zinc = buildEntry('Zinc', 1, '2025-02-01');
const eclair = buildEntry('Éclair', 3, '2025-04-01');
const aroma = buildEntry('aroma', 2, '2025-01-01');

const viewer: Viewer = {
  placesById: new Map(),
  location: { lat: 0, lng: 0 },
  visitSummaries: summarizeVisits([
    buildVisit('aroma', { rating: 4 }),
    buildVisit('Zinc', { rating: 5 }),
    buildVisit('Zinc', { rating: 2 }),
  ]),
};

test.each<[SortOrder, string[]]>([
  ['recent', ['Éclair', 'Zinc', 'aroma']],
  ['name', ['aroma', 'Éclair', 'Zinc']],
  ['rating', ['aroma', 'Zinc', 'Éclair']],
  ['distance', ['Zinc', 'aroma', 'Éclair']],
])('places sort by %s', (sortOrder, expectedNames) => {
  const items = [zinc, eclair, aroma].map((entry) => toPlaceItem(entry, viewer));

  expect(sortItems(items, sortOrder).map(({ place }) => place.name)).toEqual(expectedNames);
});

test.each<[SortOrder, string[]]>([
  ['recent', ['Sweet', 'Empty', 'Wine']],
  ['name', ['Empty', 'Sweet', 'Wine']],
  ['rating', ['Sweet', 'Wine', 'Empty']],
  ['distance', ['Wine', 'Sweet', 'Empty']],
])('lists sort by %s', (sortOrder, expectedNames) => {
  const items = [
    toListItem(buildList('Wine', '2024-06-01'), [zinc], viewer),
    toListItem(buildList('Empty', '2025-03-01'), [], viewer),
    toListItem(buildList('Sweet', '2024-01-01'), [eclair, aroma], viewer),
  ];

  expect(sortItems(items, sortOrder).map(({ list }) => list.name)).toEqual(expectedNames);
});

test("an entry shows the viewer's own version of a saved place", () => {
  const savedPlace = buildPlace({ providerPlaceId: 'Zinc', name: 'Le Zinc' });

  const item = toPlaceItem(zinc, { ...viewer, placesById: new Map([['Zinc', savedPlace]]) });

  expect(item).toMatchObject({ place: savedPlace, isSaved: true });
});

test('visits sort newest first', () => {
  const visits = ['2024-12-31', '2025-02-01', '2025-01-15'].map((date) =>
    buildVisit('Zinc', { date }),
  );

  expect(sortVisits(visits).map(({ date }) => date)).toEqual([
    '2025-02-01',
    '2025-01-15',
    '2024-12-31',
  ]);
});
