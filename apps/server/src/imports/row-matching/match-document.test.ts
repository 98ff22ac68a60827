import type { Coordinates } from '@restaurant-list/core/geo';
import { s2 } from 's2js';
import { afterAll, expect, test } from 'vitest';
import { seedCatalog } from '../../../test/seed-catalog';
import { openTestDatabase } from '../../../test/test-database';
import { createPlaceSearch } from '../../catalog/place-search';
import { parseCsv } from '../files/csv';
import { matchDocument } from './match-document';

const ROME = { lat: 41.9, lng: 12.5 };
const PARIS = { lat: 48.86, lng: 2.35 };
const TOKYO = { lat: 35.68, lng: 139.76 };
const TAKEOUT_HEADER = 'Title,Note,URL';

const { connection, close } = await openTestDatabase();
afterAll(close);
await seedCatalog(connection, [
  { id: 'zanzara-rome', name: 'Zanzara', lat: 41.93, lng: 12.5 },
  { id: 'zanzara-paris', name: 'Zanzara', ...PARIS },
  { id: 'brio-north', name: 'Brio', address: 'Via Alta 7', lat: 41.95, lng: 12.5 },
  { id: 'brio-south', name: 'Brio', address: 'Via Bassa 12', lat: 41.86, lng: 12.5 },
  { id: 'orso', name: 'Orso Inn & Garden', lat: 41.91, lng: 12.5 },
  { id: 'nino', name: 'Nino Coffee', lat: 41.92, lng: 12.5 },
]);

async function matchLines(lines: string[], userLocation?: Coordinates) {
  const context = { ...connection, placeSearch: createPlaceSearch(connection) };
  const { candidates } = await matchDocument(context, parseCsv(lines.join('\n'), ''), userLocation);
  return candidates.map(({ match, selected }) => ({ id: match?.providerPlaceId, selected }));
}

function buildTakeoutRow(title: string, { lat, lng }: Coordinates, cid = 1) {
  const cellId = s2.cellid.fromLatLng(s2.LatLng.fromDegrees(lat, lng));
  return `${title},,https://www.google.com/maps/place/x/data=!1s0x${cellId.toString(16)}:0x${cid}`;
}

test.each([
  'Zanzara',
  'Ristorante Zanzara',
  'Zanzara - Fine Dining',
  'Zanzara at The Grand Hotel',
  'Zanzara Seafood Roma',
  'Zanzara 蚊子 | Monti',
])("matches %s by the rough location in Takeout's link", async (title) => {
  expect(await matchLines([TAKEOUT_HEADER, buildTakeoutRow(title, ROME)], PARIS)).toEqual([
    { id: 'zanzara-rome', selected: true },
  ]);
});

test('offers no namesake from another city', async () => {
  expect(await matchLines([TAKEOUT_HEADER, buildTakeoutRow('Zanzara', TOKYO)])).toEqual([
    { id: undefined, selected: false },
  ]);
});

test('leaves two Google places that match one record for review', async () => {
  const rows = [buildTakeoutRow('Zanzara', ROME, 1), buildTakeoutRow('Zanzara', ROME, 2)];
  expect(await matchLines([TAKEOUT_HEADER, ...rows])).toMatchObject([
    { selected: false },
    { selected: false },
  ]);
});

test.each([
  ['its city', 'Zanzara,,Paris', 'zanzara-paris'],
  ['the city in its address', 'Zanzara,"3 Rue de Rome, Paris",', 'zanzara-paris'],
  ['its house number', 'Brio,7 Via Alta,Rome', 'brio-north'],
  ["the user's location", 'Zanzara,,', 'zanzara-rome'],
])('matches a spreadsheet row by %s', async (_description, row, id) => {
  expect(await matchLines(['Name,Address,City', row], ROME)).toEqual([{ id, selected: true }]);
});

test('matches a row without hints near the previous row', async () => {
  const [, second] = await matchLines(['Name,City', 'Other,Paris', 'Zanzara,'], ROME);
  expect(second?.id).toBe('zanzara-paris');
});

test.each([
  ['one of several branches', 'Brio,,Rome'],
  ['another house number', 'Brio,99 Via Nuova,Rome'],
  ['a similar name', 'Orso Inn,,Rome'],
  ['a name with no location at all', 'Nino Coffee,,'],
])('offers %s unselected', async (_description, row) => {
  expect(await matchLines(['Name,Address,City', row])).toEqual([
    { id: expect.any(String), selected: false },
  ]);
});

test('does not take another kind of venue for the same name', async () => {
  expect(await matchLines(['Name,City', 'Nino Pizza,Rome'])).toEqual([
    { id: undefined, selected: false },
  ]);
});
