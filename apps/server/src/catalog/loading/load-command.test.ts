import { gzipSync } from 'node:zlib';
import fc from 'fast-check';
import { afterAll, describe, expect, test } from 'vitest';
import { malformedValue } from '../../../../../packages/core/test/arbitraries';
import { getRunParameters } from '../../../../../packages/core/test/run-parameters';
import {
  loadSamplePlaces,
  SAMPLE_PLACES_PATH,
} from '../../../dev/sample-places/load-sample-places';
import { buildVisit } from '../../../test/builders';
import { setUpCatalogLoader } from '../../../test/catalog-loader';
import { downloadCollection, seedPlaces, submitEdits } from '../../../test/submit-edits';
import { startTestServer } from '../../../test/test-server';
import { getLoadHint } from '../load-hint';
import { findCatalogMatches } from '../place-matches';
import { createPlaceSearch } from '../place-search';

const SOLE = {
  id: 'p_x1',
  name: 'Trattoria Sole',
  address: '12 Via Roma, Rome',
  lat: 41.9,
  lng: 12.49,
  type: 'italian',
};
const LUNA = { ...SOLE, id: 'p_x2', name: 'Osteria Luna' };

const server = await startTestServer();
afterAll(() => server.stop());
const { writeDataFile, loadPlaces, listPlaces } = await setUpCatalogLoader(server.database);
const placeSearch = createPlaceSearch(server);

function toNdjson(records: unknown[]) {
  return records.map((record) => JSON.stringify(record)).join('\n');
}

async function loadRecords(records: unknown[], ...options: string[]) {
  return loadPlaces([await writeDataFile('places.ndjson', toNdjson(records)), ...options]);
}

async function searchIds(query: string) {
  return (await placeSearch.search(query, SOLE)).results.map(({ id }) => id);
}

describe('files', () => {
  test.each([
    ['places.ndjson', toNdjson([SOLE])],
    ['places.ndjson.gz', gzipSync(toNdjson([SOLE]))],
    ['windows.ndjson', `\ufeff${toNdjson([SOLE])}\r\n\r\n`],
    ['array.json', JSON.stringify([SOLE])],
  ])('%s is loaded', async (fileName, content) => {
    await loadPlaces([await writeDataFile(fileName, content)]);
    expect(await listPlaces()).toMatchObject([{ ...SOLE, type: 'Italian', cuisine: 'italian' }]);
  });

  test('invalid rows are counted and named, and the others are loaded', async () => {
    const content = `${toNdjson([SOLE, { ...LUNA, lat: 95 }, { ...LUNA, name: ' ' }, SOLE])}\n{broken`;
    const output = await loadPlaces([await writeDataFile('places.ndjson', content)]);
    expect(output.split('\n')).toEqual([
      'Loading places.ndjson',
      '  1 added, 4 invalid',
      '  Skipped line 2: lat: expected a number from -90 to 90',
      '  Skipped line 3: name: expected a name',
      '  Skipped line 4: id: an earlier row has this id',
      '  Skipped line 5: expected one JSON object',
      'Done.',
    ]);
  });

  test.each([
    ['truncated.ndjson.gz', gzipSync(toNdjson([SOLE])).subarray(0, 40), 'Cannot read truncated'],
    ['latin1.ndjson', Buffer.from(toNdjson([{ ...SOLE, name: 'Café' }]), 'latin1'), 'utf-8'],
    ['nested.json', '['.repeat(100_000) + ']'.repeat(100_000), 'has no places'],
    ['places.xlsx', '', 'unsupported extension'],
  ])('%s is refused', async (fileName, content, message) => {
    await expect(loadPlaces([await writeDataFile(fileName, content)])).rejects.toThrow(message);
  });

  test('a website that is not an http link is dropped', async () => {
    await loadRecords([{ ...SOLE, website: 'javascript:alert(1)' }]);
    expect(await listPlaces()).toMatchObject([{ website: '' }]);
  });

  test('--attribution sets the credit line', async () => {
    await loadRecords([SOLE], '--attribution', 'City of Rome');
    expect((await placeSearch.search('sole')).attributions).toEqual(['City of Rome']);
  });

  test('every arbitrary row is either stored or counted as invalid', async () => {
    const field = fc.constantFrom(...Object.keys(SOLE), 'altNames', 'website', 'instagram');
    const records = fc
      .sample(fc.tuple(field, malformedValue), getRunParameters(500))
      .map(([name, fieldValue], index) => ({ ...SOLE, [name]: fieldValue, id: `p_${index}` }));

    const output = await loadRecords(records);

    const storedCount = (await listPlaces()).length;
    const [added, invalid] = [storedCount, records.length - storedCount].map((count) =>
      count.toLocaleString('en-US'),
    );
    expect(output).toContain(`${added} added, ${invalid} invalid`);
  });
});

describe('reloading', () => {
  test('an identical record is left unchanged', async () => {
    await loadRecords([SOLE]);
    expect(await loadRecords([SOLE])).toContain('1 unchanged');
  });

  test('a renamed record keeps its id and loses its old name', async () => {
    await loadRecords([SOLE]);
    await loadRecords([{ ...SOLE, name: 'Stella' }]);
    expect(await searchIds('stella')).toEqual([SOLE.id]);
    expect(await searchIds('trattoria sole')).toEqual([]);
  });

  test('search finds a place throughout its update', async () => {
    await loadRecords([SOLE]);
    let isLoading = true;
    const reload = loadRecords([{ ...SOLE, phone: '06 1' }]).finally(() => (isLoading = false));
    while (isLoading) expect(await searchIds('sole')).toEqual([SOLE.id]);
    await reload;
  });

  test('a place missing from the file stays by default', async () => {
    await loadRecords([SOLE, LUNA]);
    await loadRecords([LUNA]);
    expect(await searchIds('sole')).toEqual([SOLE.id]);
  });

  test('--replace removes a place missing from the file', async () => {
    await loadRecords([SOLE, LUNA]);
    await loadRecords([LUNA], '--replace');
    expect(await listPlaces()).toMatchObject([{ id: LUNA.id }]);
  });

  test('--replace with an empty file removes nothing', async () => {
    await loadRecords([SOLE]);
    await expect(loadRecords([], '--replace')).rejects.toThrow('has no places');
    expect(await searchIds('sole')).toEqual([SOLE.id]);
  });

  test('a saved place, its note and its visit survive its removal from the dataset', async () => {
    await loadRecords([SOLE]);
    const user = await server.signIn();
    await seedPlaces(user, [{ providerPlaceId: SOLE.id, note: 'Order the carbonara' }]);
    const visit = buildVisit(SOLE.id);
    await submitEdits(user, { type: 'visit.log', visit, timeZone: 'UTC' });

    await loadRecords([LUNA], '--replace');

    expect(await downloadCollection(user)).toMatchObject({
      places: [{ providerPlaceId: SOLE.id, note: 'Order the carbonara' }],
      visits: [visit],
    });
  });
});

describe('duplicates', () => {
  const FIRST = { ...SOLE, id: 'city:1', type: 'Restaurant' };
  const SECOND = { ...SOLE, id: 'osm:node/1', name: 'Sole', lat: 41.9002, phone: '06 1' };

  test('one restaurant from two sources is one result with the first id', async () => {
    await loadRecords([FIRST]);
    await loadRecords([SECOND]);
    expect(await searchIds('sole')).toEqual([FIRST.id]);
  });

  test('the second source fills in what the first lacks', async () => {
    await loadRecords([FIRST, SECOND]);
    expect(await listPlaces()).toMatchObject([
      { name: FIRST.name, phone: '06 1', cuisine: 'italian' },
    ]);
  });

  test('two records that join one place both fill it in', async () => {
    const third = { ...SOLE, id: 'osm:way/2', website: 'https://sole.example' };
    await loadRecords([FIRST, SECOND, third]);
    expect(await listPlaces()).toMatchObject([{ phone: SECOND.phone, website: third.website }]);
  });

  test('records of one source are never joined', async () => {
    await loadRecords([FIRST]);
    await loadRecords([{ ...FIRST, id: 'city:2' }]);
    expect(await listPlaces()).toHaveLength(2);
  });

  test('the same name 3 km away is another branch', async () => {
    await loadRecords([FIRST, { ...SECOND, name: FIRST.name, lat: 41.927 }]);
    expect(await listPlaces()).toHaveLength(2);
  });

  test('an exact record replaces an approximate one', async () => {
    await loadRecords([{ ...FIRST, lat: 41.902, approximate: true }, SECOND]);
    expect(await searchIds('sole')).toEqual([SECOND.id]);
  });

  test('findCatalogMatches returns the record of each target that has one', async () => {
    await loadRecords([SOLE]);
    const matches = await findCatalogMatches(server.database, [LUNA, { ...SOLE, name: 'SOLE' }]);
    expect(matches).toMatchObject([undefined, { providerPlaceId: SOLE.id }]);
  });
});

describe('the starter set', () => {
  test('has only valid records', async () => {
    expect(await loadPlaces([SAMPLE_PLACES_PATH])).toMatch(/^ {2}3\d\d added$/m);
  });

  test('is not loaded beside other places', async () => {
    await loadRecords([SOLE]);
    await loadSamplePlaces(server);
    expect(await listPlaces()).toHaveLength(1);
  });

  test('does not count as a full city', async () => {
    await loadSamplePlaces(server);
    expect(await getLoadHint(server.database)).toContain('npm run places:load -- --city');
  });
});

test('the load hint ends once a full city is loaded', async () => {
  await loadRecords(Array.from({ length: 100 }, (_item, index) => ({ ...SOLE, id: `p_${index}` })));
  expect(await getLoadHint(server.database)).toBeUndefined();
});
