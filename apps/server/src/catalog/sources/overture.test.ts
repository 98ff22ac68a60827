import fc from 'fast-check';
import { afterAll, expect, test } from 'vitest';
import { getRunParameters } from '../../../../../packages/core/test/run-parameters';
import { setUpCatalogLoader } from '../../../test/catalog-loader';
import { startLoopbackServer } from '../../../test/loopback-server';
import { buildOvertureFile } from '../../../test/overture-file';
import { openTestDatabase } from '../../../test/test-database';
import { convertOvertureRow, OVERTURE_COLUMNS } from './overture-rows';

const { connection, close } = await openTestDatabase();
afterAll(close);
const { writeDataFile, loadPlaces, listPlaces } = await setUpCatalogLoader(connection.database);

const ROME = { lat: 41.9, lng: 12.49 };
const ROME_BBOX = '--bbox=12.3,41.7,12.7,42';
const PIZZERIA = {
  id: 'rome',
  name: 'Sole',
  ...ROME,
  hierarchy: ['food_and_drink', 'restaurant', 'italian_restaurant', 'pizza_restaurant'],
};
const OSLO_PIZZERIA = { ...PIZZERIA, id: 'oslo', lat: 59.9, lng: 10.7 };

/** Serves a release with `placesFile`, as the STAC catalog and the S3 bucket do. */
async function startRelease(placesFile: Buffer) {
  const files = new Map(
    Object.entries({
      'divisions/type=division': buildOvertureFile([
        { id: 'monti', name: 'Monti', subtype: 'neighborhood', ...ROME },
      ]),
      'divisions/type=division_area': buildOvertureFile([
        { id: 'lazio', name: 'Lazio', subtype: 'region', ...ROME },
      ]),
      'places/type=place': placesFile,
    }).map(([directory, file]) => [`release/2026-11-18.0/theme=${directory}/part-0.parquet`, file]),
  );
  let sentByteCount = 0;
  const url = await startLoopbackServer((request, response) => {
    const { pathname, searchParams } = new URL(request.url ?? '', url);
    if (pathname === '/catalog.json') return response.end('{"latest":"2026-11-18.0"}');
    if (pathname === '/') {
      const key = `${searchParams.get('prefix')}part-0.parquet`;
      const contents = `<Key>${key}</Key><Size>${files.get(key)?.length}</Size>`;
      return response.end(`<ListBucketResult><Contents>${contents}</Contents></ListBucketResult>`);
    }
    const [start = 0, end = 0] = request.headers.range?.match(/\d+/g)?.map(Number) ?? [];
    const file = files.get(pathname.slice(1));
    sentByteCount += end + 1 - start;
    response.writeHead(206, { 'content-range': `bytes ${start}-${end}/${file?.length}` });
    response.end(file?.subarray(start, end + 1));
  });
  return {
    environment: { OVERTURE_CATALOG_URL: `${url}/catalog.json`, OVERTURE_BUCKET_URL: url },
    getSentByteCount: () => sentByteCount,
  };
}

test('a file gives its food places that are not permanently closed', async () => {
  const file = buildOvertureFile([
    PIZZERIA,
    { ...PIZZERIA, id: 'closed', status: 'permanently_closed' },
    { ...PIZZERIA, id: 'shop', hierarchy: ['shopping', 'bookstore'] },
    { ...PIZZERIA, id: 'unclassified', hierarchy: undefined },
  ]);
  await loadPlaces([await writeDataFile('places.parquet', file)]);
  expect(await listPlaces()).toMatchObject([
    { id: 'overture:rome', name: 'Sole', cuisine: 'pizza', ...ROME },
  ]);
});

test('--bbox limits a file to the area', async () => {
  const file = buildOvertureFile([OSLO_PIZZERIA, PIZZERIA]);
  await loadPlaces([await writeDataFile('places.parquet', file), ROME_BBOX]);
  expect(await listPlaces()).toMatchObject([{ id: 'overture:rome' }]);
});

test.each(['1,2,3', '3,2,1,4', 'a,b,c,d', '0,0,200,1'])('--bbox=%s is refused', async (bbox) => {
  const path = await writeDataFile('places.parquet', buildOvertureFile([PIZZERIA]));
  await expect(loadPlaces([path, `--bbox=${bbox}`])).rejects.toThrow('WEST,SOUTH,EAST,NORTH');
});

test('a GeoJSON export in the schema before `taxonomy` is loaded', async () => {
  const feature = {
    geometry: { type: 'Point', coordinates: [ROME.lng, ROME.lat] },
    properties: {
      id: 'rome',
      names: { primary: 'Sole', common: { en: 'Sun' } },
      categories: { primary: 'coffee_shop' },
      addresses: [{ freeform: 'Via Roma 12', locality: 'Roma' }],
      socials: ['https://www.facebook.com/1', 'https://www.instagram.com/sole.roma'],
    },
  };
  await loadPlaces([await writeDataFile('places.geojsonseq', JSON.stringify(feature))]);
  expect(await listPlaces()).toMatchObject([
    { altNames: ['Sun'], address: 'Via Roma 12, Roma', cuisine: 'cafe', instagram: 'sole.roma' },
  ]);
});

test('--overture loads the whole latest release, with neighbourhoods from its divisions', async () => {
  const { environment } = await startRelease(buildOvertureFile([OSLO_PIZZERIA, PIZZERIA], 1));
  await loadPlaces(['--overture'], environment);
  expect(await listPlaces()).toMatchObject([
    { id: 'overture:oslo', neighbourhood: 'Oslo' },
    { id: 'overture:rome', neighbourhood: 'Monti' },
  ]);
});

test('--overture with --bbox downloads no row group outside the area', async () => {
  const osloPlaces = Array.from({ length: 3000 }, (_item, index) => ({
    ...OSLO_PIZZERIA,
    id: String(index).padEnd(1000, 'x'),
  }));
  const file = buildOvertureFile([...osloPlaces, PIZZERIA]);
  const { environment, getSentByteCount } = await startRelease(file);

  expect(await loadPlaces(['--overture', ROME_BBOX], environment)).toContain('1 added');
  expect(getSentByteCount()).toBeLessThan(file.length / 3);
});

test('a row with arbitrary column values never throws', () => {
  const row = {
    id: 'a',
    names: { primary: 'Sole' },
    categories: { primary: 'bar' },
    geometry: { type: 'Point', coordinates: [1, 1] },
  };
  fc.assert(
    fc.property(fc.constantFrom(...OVERTURE_COLUMNS), fc.anything(), (column, value) => {
      expect(() => convertOvertureRow({ ...row, [column]: value }, 'row')).not.toThrow();
    }),
    getRunParameters(500),
  );
});
