import { afterAll, expect, test } from 'vitest';
import { setUpCatalogLoader } from '../../../test/catalog-loader';
import { startLoopbackServer } from '../../../test/loopback-server';
import { openTestDatabase } from '../../../test/test-database';

const { connection, close } = await openTestDatabase();
afterAll(close);
const { loadPlaces, listPlaces } = await setUpCatalogLoader(connection.database);

const TAGS = { amenity: 'restaurant', name: 'Tasca Azul' };
const NODE = { type: 'node', id: 1, lat: 38.711, lon: -9.13, tags: TAGS };

/** Loads `city` from a server that answers with `body`, and returns the query that it received. */
async function loadCity(city: string, body: object, status = 200) {
  let query = '';
  const url = await startLoopbackServer((request, response) => {
    query = new URL(request.url ?? '', url).searchParams.get('data') ?? '';
    response.writeHead(status).end(JSON.stringify(body));
  });
  await loadPlaces(['--city', city], { OVERPASS_URL: url });
  return query;
}

test.each([
  ['Lisbon', 38.72, -9.14],
  ['lisboa', 38.72, -9.14],
  ['Paris', 48.86, 2.35],
  ['Paris, TX', 33.66, -95.56],
  ['Valencia, Spain', 39.47, -0.38],
])('--city "%s" requests the area around %d, %d', async (city, lat, lng) => {
  const query = await loadCity(city, { elements: [NODE] });
  const [south, west, north, east] = JSON.parse(`[${/bbox:(.*?)\]/.exec(query)?.[1]}]`);
  expect((south + north) / 2).toBeCloseTo(lat, 1);
  expect((west + east) / 2).toBeCloseTo(lng, 1);
});

test("a node's tags become a place", async () => {
  const tags = {
    ...TAGS,
    'name:en': 'Blue Tavern',
    cuisine: 'regional;seafood',
    'addr:street': 'Rua Nova',
    'addr:housenumber': '4',
    'contact:website': 'https://azul.example',
    phone: '+351 1;+351 2',
    'contact:instagram': '@TascaAzul',
  };
  await loadCity('Lisbon', { elements: [{ ...NODE, tags }] });
  expect(await listPlaces()).toMatchObject([
    {
      id: 'osm:node/1',
      name: 'Tasca Azul',
      altNames: ['Blue Tavern'],
      address: '4 Rua Nova',
      cuisine: 'seafood',
      city: 'Lisbon',
      website: 'https://azul.example',
      phone: '+351 1',
      instagram: 'tascaazul',
    },
  ]);
});

test.each([
  ['only', 'vegetarian'],
  ['yes', 'other'],
])('diet:vegan=%s gives cuisine %s', async (value, cuisine) => {
  await loadCity('Lisbon', { elements: [{ ...NODE, tags: { ...TAGS, 'diet:vegan': value } }] });
  expect(await listPlaces()).toMatchObject([{ cuisine }]);
});

test.each([
  ['its center', { center: { lat: 38.5, lon: -9.5 } }],
  ['the mean of its nodes', { nodes: [2, 3, 2] }],
])('a way is placed at %s', async (_description, geometry) => {
  const elements = [
    { type: 'way', id: 1, tags: TAGS, ...geometry },
    { type: 'node', id: 2, lat: 38, lon: -9 },
    { type: 'node', id: 3, lat: 39, lon: -10 },
  ];
  await loadCity('Lisbon', { elements });
  expect(await listPlaces()).toMatchObject([{ id: 'osm:way/1', lat: 38.5, lng: -9.5 }]);
});

test("a city's neighbourhoods are applied to its places", async () => {
  const quarter = { ...NODE, id: 2, lat: 38.712, tags: { place: 'quarter', name: 'Alfama' } };
  await loadCity('Lisbon', { elements: [NODE, quarter] });
  expect(await listPlaces()).toMatchObject([{ neighbourhood: 'Alfama' }]);
});

test('a busy server is asked again', async () => {
  const statuses = [504, 200];
  const url = await startLoopbackServer((_request, response) =>
    response.writeHead(statuses.shift() ?? 500).end(JSON.stringify({ elements: [NODE] })),
  );
  expect(await loadPlaces(['--city', 'Lisbon'], { OVERPASS_URL: url })).toContain('1 added');
});

test('a partial response is refused', async () => {
  const body = { elements: [NODE], remark: 'runtime error: Query timed out' };
  await expect(loadCity('Lisbon', body)).rejects.toThrow('incomplete: runtime error');
});

test('an error status is reported', async () => {
  await expect(loadCity('Lisbon', {}, 403)).rejects.toThrow('responded with status 403');
});

test('an unknown city is refused', async () => {
  await expect(loadCity('Lisbonnnn', {})).rejects.toThrow('Unknown city "Lisbonnnn"');
});
