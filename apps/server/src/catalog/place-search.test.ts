import type { Coordinates } from '@restaurant-list/core/geo';
import fc from 'fast-check';
import { afterAll, describe, expect, onTestFinished, test } from 'vitest';
import { createMalformedText } from '../../../../packages/core/test/arbitraries';
import { getRunParameters } from '../../../../packages/core/test/run-parameters';
import { seedCatalog } from '../../test/seed-catalog';
import { createSessionClient } from '../../test/test-client';
import { startTestServer } from '../../test/test-server';

const PARIS = { lat: 48.86, lng: 2.35 };
const BERLIN = { lat: 52.52, lng: 13.4 };
const TOKYO = { lat: 35.66, lng: 139.7 };
const SAO_PAULO = { lat: -23.55, lng: -46.63 };
const SYDNEY = { lat: -33.87, lng: 151.21 };

const server = await startTestServer();
afterAll(() => server.stop());
const user = await server.signIn();

const PARIS_NAMES = [
  "Rosa's",
  'Rosario',
  'Batignolles Grind',
  'Salt & Straw',
  'Salt Box',
  'Fig and Olive',
  "McDonald's",
  'Phở Hạnh Phúc',
  'Đường',
  'Smørrebrød',
  'Straße',
  'Le Palais Royal',
  'Taqueria San Marcos (El Panzón)',
  "Katz's Delicatessen",
  'Q',
  'Yu',
];
await seedCatalog(server, [
  ...PARIS_NAMES.map((name) => ({ name, ...PARIS })),
  {
    id: 'osm:node/1',
    name: 'Baan Suan',
    address: '3 Rue Verte',
    type: 'thai',
    neighbourhood: 'Marais',
    website: 'baansuan.example',
    phone: '+33 1 00',
    instagram: 'https://www.instagram.com/eat.at.bs/',
    ...PARIS,
  },
  { name: 'Umi', type: 'sushi', ...PARIS },
  { name: 'McDonalds', ...SAO_PAULO },
  { name: '天然とんこつラーメン一蘭渋谷店', altNames: ['Ichiran Shibuya'], ...TOKYO },
  { id: 'test:paris', name: 'Snack Monster', ...PARIS },
  { id: 'test:berlin', name: 'Snack Monster', ...BERLIN },
  { id: 'test:berlin-north', name: 'Snack Monster', lat: 52.58, lng: 13.4 },
  { name: 'Date Line Diner', lat: -16.8, lng: -179.99 },
]);

async function search(query: string, location?: Coordinates) {
  const position = location ? `&lat=${location.lat}&lng=${location.lng}` : '';
  return user.get(`/places/search?${new URLSearchParams({ q: query })}${position}`);
}

async function findFirstResult(query: string, location?: Coordinates) {
  return (await search(query, location)).body.results[0];
}

test("a result has the dataset's id and details", async () => {
  expect(await findFirstResult('baan suan', PARIS)).toEqual({
    id: 'osm:node/1',
    name: 'Baan Suan',
    address: '3 Rue Verte',
    ...PARIS,
    type: 'Thai',
    cuisine: 'other',
    neighbourhood: 'Marais',
    website: 'https://baansuan.example',
    phone: '+33 1 00',
  });
});

test.each([
  ['a straight apostrophe', "Rosa's", "Rosa's"],
  ['a curly apostrophe', 'Rosa’s', "Rosa's"],
  ['an acute accent as the apostrophe', 'Rosa´s', "Rosa's"],
  ['a backtick as the apostrophe', 'Rosa`s', "Rosa's"],
  ['no apostrophe', 'rosas', "Rosa's"],
  ['"and" for "&"', 'salt and straw', 'Salt & Straw'],
  ['"&" for "and"', 'fig & olive', 'Fig and Olive'],
  ['no spaces', 'saltstraw', 'Salt & Straw'],
  ['no tone marks', 'pho hanh phuc', 'Phở Hạnh Phúc'],
  ['"d" for "đ"', 'duong', 'Đường'],
  ['"o" for "ø"', 'smorrebrod', 'Smørrebrød'],
  ['"ss" for "ß"', 'strasse', 'Straße'],
  ['one letter', 'q', 'Q'],
  ['two letters', 'yu', 'Yu'],
  ['a district that the record does not name', 'rosario batignolles', 'Rosario'],
  ['a prefix', 'le pala', 'Le Palais Royal'],
  ['an inner word', 'panzon', 'Taqueria San Marcos (El Panzón)'],
  ['a missing letter', 'le plais royal', 'Le Palais Royal'],
  ['swapped letters', 'rosairo', 'Rosario'],
  ['a wrong first letter', 'tosario', 'Rosario'],
  ['an early typo in a prefix', 'tqaueria san', 'Taqueria San Marcos (El Panzón)'],
  ['shortened words', 'katz deli', "Katz's Delicatessen"],
  ['words in another order', 'royal palais', 'Le Palais Royal'],
  ['the neighbourhood after the name', 'baan suan marais', 'Baan Suan'],
  ['an Instagram handle', '@eat.at.bs', 'Baan Suan'],
  ['a type', 'thai food', 'Baan Suan'],
  ['a cuisine', 'japanese', 'Umi'],
])('a nearby place is first for a query with %s', async (_description, query, expectedName) => {
  expect((await findFirstResult(query, PARIS)).name).toBe(expectedName);
});

describe.each([
  ['from nearby', TOKYO],
  ['from another continent', PARIS],
  ['without a location', undefined],
])('%s', (_description, location) => {
  test.each(['一蘭', 'ichiran', 'ichiran shibuja', 'ihciran shibuya'])(
    '%s finds the ramen shop',
    async (query) => {
      expect((await findFirstResult(query, location)).name).toBe('天然とんこつラーメン一蘭渋谷店');
    },
  );
});

test('a nearby branch outranks an exact spelling on another continent', async () => {
  const { body } = await search('mcdonalds', PARIS);
  expect(body.results).toMatchObject([{ name: "McDonald's" }, { name: 'McDonalds' }]);
});

test.each(['snack monster berlin', 'snack monster in Berlino', 'snack monstr berlin'])(
  '%s finds the branch in that city',
  async (query) => {
    expect((await findFirstResult(query, PARIS)).id).toBe('test:berlin');
  },
);

test('a nearby name that ends with a city outranks a match in that city', async () => {
  await seedCatalog(server, [
    { name: 'Imbiss Berlin', lat: 48.88, lng: 2.37 },
    { name: 'Imbiss', ...BERLIN },
  ]);
  expect((await findFirstResult('imbiss berlin', PARIS)).name).toBe('Imbiss Berlin');
});

test('naming the city that the user is in finds the branch nearest to the user', async () => {
  const result = await findFirstResult('snack monster berlin', { lat: 52.59, lng: 13.4 });
  expect(result.id).toBe('test:berlin-north');
});

test.each(['', ' % _ ', 'xylophone'])('the query "%s" has no results', async (query) => {
  expect((await search(query, PARIS)).body.results).toEqual([]);
});

test("the response credits the results' sources", async () => {
  expect((await search('baan suan', PARIS)).body.attributions).toEqual([
    '© OpenStreetMap contributors',
  ]);
});

test.each([
  ['an area with places', PARIS, true],
  ['an area without places', SYDNEY, false],
  ['an area with places across the antimeridian', { lat: -16.8, lng: 179.99 }, true],
])('isAreaCovered describes %s', async (_description, location, expected) => {
  expect((await search('xylophone', location)).body.isAreaCovered).toBe(expected);
});

test('empty lat and lng mean no location', async () => {
  const { body } = await user.get('/places/search?q=umi&lat=&lng=');
  expect(body).toMatchObject({ results: [{ name: 'Umi' }], isAreaCovered: true });
});

test.each(['lat=1&lng=1', 'q=a&lat=91&lng=0', 'q=a&lat=x&lng=0', `q=${'a'.repeat(201)}`])(
  'invalid parameters are rejected (%#)',
  async (parameters) => {
    expect((await user.get(`/places/search?${parameters}`)).status).toBe(400);
  },
);

test('any query from any location succeeds', async () => {
  const queries = createMalformedText([' paris']).map((text) => text.slice(0, 100));
  const location = fc.record({
    lat: fc.double({ min: -90, max: 90, noNaN: true }),
    lng: fc.double({ min: -180, max: 180, noNaN: true }),
  });
  await fc.assert(
    fc.asyncProperty(queries, location, async (query, origin) => {
      expect((await search(query, origin)).status).toBe(200);
    }),
    getRunParameters(200),
  );
});

test('search requires a session', async () => {
  expect((await server.anonymous.get('/places/search?q=umi')).status).toBe(401);
});

test('search is rate limited for each user', async () => {
  const limitedServer = await startTestServer({
    databaseUrl: server.databaseUrl,
    environment: { RATE_LIMIT_SCALE: '0.001' },
  });
  onTestFinished(() => limitedServer.stop());
  const { token } = await server.signIn();
  const client = createSessionClient(limitedServer.url, token);

  expect((await client.get('/places/search?q=umi')).status).toBe(200);
  expect((await client.get('/places/search?q=umi')).status).toBe(429);
});

test('GET /places/neighbourhood falls back to the city', async () => {
  const { body } = await user.get('/places/neighbourhood?lat=48.89&lng=2.38');
  expect(body).toEqual({ neighbourhood: 'Paris' });
});
