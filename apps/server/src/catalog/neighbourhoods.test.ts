import fc from 'fast-check';
import { afterAll, expect, test } from 'vitest';
import { setUpCatalogLoader } from '../../test/catalog-loader';
import { seedCatalog } from '../../test/seed-catalog';
import { openTestDatabase } from '../../test/test-database';
import { findNeighbourhoods } from './neighbourhoods';

const { connection, close } = await openTestDatabase();
afterAll(close);
const { writeDataFile, loadPlaces, listPlaces } = await setUpCatalogLoader(connection.database);

const SOLE = { name: 'Sole', lat: 41.895, lng: 12.495 };
const AREAS = [
  buildFeature('Centro', {
    type: 'MultiPolygon',
    coordinates: [[buildSquare(12.47, 41.88, 0.04)]],
  }),
  buildFeature('Monti', { type: 'Polygon', coordinates: [buildSquare(12.49, 41.89, 0.01)] }),
  buildFeature('Pigneto', { type: 'Point', coordinates: [12.53, 41.888] }),
];

function buildSquare(west: number, south: number, size: number) {
  const [east, north] = [west + size, south + size];
  return [
    [west, south],
    [east, south],
    [east, north],
    [west, north],
    [west, south],
  ];
}

function buildFeature(name: unknown, geometry: unknown) {
  return { type: 'Feature', properties: { name }, geometry };
}

async function loadAreas(features = AREAS) {
  const content = JSON.stringify({ type: 'FeatureCollection', features });
  return loadPlaces([await writeDataFile('areas.geojson', content)]);
}

test.each([
  ['the smallest area that contains it', SOLE, 'Monti'],
  ['the only area that contains it', { lat: 41.91, lng: 12.48 }, 'Centro'],
  ['the nearest area', { lat: 41.889, lng: 12.525 }, 'Pigneto'],
  ['the city, far from any area', { lat: 41.83, lng: 12.47 }, 'Rome'],
  ['nothing, far from any city', { lat: 30, lng: -40 }, ''],
])('a position gets %s', async (_description, position, expected) => {
  await loadAreas();
  expect(await findNeighbourhoods(connection.database, [position])).toEqual([expected]);
});

test('a place gets an area that was loaded before it', async () => {
  await loadAreas();
  await seedCatalog(connection, [SOLE]);
  expect(await listPlaces()).toMatchObject([{ neighbourhood: 'Monti' }]);
});

test('a place gets an area that is loaded after it', async () => {
  await seedCatalog(connection, [SOLE]);
  await loadAreas();
  expect(await listPlaces()).toMatchObject([{ neighbourhood: 'Monti' }]);
});

test("a record's own neighbourhood outranks the areas", async () => {
  await seedCatalog(connection, [{ ...SOLE, neighbourhood: 'Suburra' }]);
  await loadAreas();
  expect(await listPlaces()).toMatchObject([{ neighbourhood: 'Suburra' }]);
});

test('reloading areas adds no copies', async () => {
  await loadAreas();
  await loadAreas();
  const rows = await connection.database.selectFrom('catalogAreas').select('id').execute();
  expect(rows).toHaveLength(AREAS.length);
});

test('arbitrary features are counted as invalid beside the valid ones', async () => {
  const geometry = fc.record({
    type: fc.constantFrom('Polygon', 'Point'),
    coordinates: fc.jsonValue(),
  });
  const features = fc
    .sample(fc.tuple(fc.jsonValue(), geometry), { seed: 1, numRuns: 200 })
    .map(([name, featureGeometry]) => buildFeature(name, featureGeometry));
  expect(await loadAreas([...AREAS, ...features])).toContain('3 areas, 200 invalid');
});
