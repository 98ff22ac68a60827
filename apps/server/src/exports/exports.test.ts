import { CUISINES } from '@restaurant-list/core/cuisine';
import fc from 'fast-check';
import Papa from 'papaparse';
import { afterAll, describe, expect, test } from 'vitest';
import { generateListEntries } from '../../dev/sample-map-lists';
import { buildPlaceDetails, buildVisit } from '../../test/builders';
import { confirmImport } from '../../test/confirm-import';
import { runFileImport } from '../../test/run-import';
import { downloadCollection, seedList, seedPlaces } from '../../test/submit-edits';
import { startTestServer, type TestUser } from '../../test/test-server';
import { savePlaces } from '../places/place-service';
import { runScopeTransaction } from '../sync/scope-transaction';
import { addVisits } from '../visits/visit-service';

const server = await startTestServer();
afterAll(() => server.stop());

const text = fc.string({ unit: 'binary' }).filter((value) => !value.includes('\0'));
// Few names, so that places and lists often share one.
const name = fc.constantFrom('Luna', '一蘭 "本店"');
const collectionArbitrary = fc.record({
  listNames: fc.array(name, { maxLength: 3 }),
  places: fc.array(
    fc.record({
      details: fc
        .record({
          name,
          address: text,
          lat: fc.constantFrom(0, 41.123456789),
          cuisine: fc.constantFrom(...CUISINES),
        })
        .map((details) => buildPlaceDetails({ ...details, lng: details.lat })),
      note: text,
      conflictingNotes: fc.array(text, { maxLength: 1 }),
      tips: fc.array(fc.record({ text, url: fc.option(fc.constant('https://example.com/1')) })),
      isClosed: fc.boolean(),
      source: fc.constantFrom('manual', 'social'),
      createdAt: fc.nat(1e12).map((epochMs) => new Date(epochMs).toISOString()),
      visits: fc.array(fc.record({ rating: fc.integer({ min: 1, max: 5 }), comment: text })),
      listIndexes: fc.subarray([0, 1, 2]),
    }),
    { minLength: 1 },
  ),
});
type CollectionSeed = typeof collectionArbitrary extends fc.Arbitrary<infer Seed> ? Seed : never;

async function signInPremiumUser() {
  const user = await server.signIn();
  await server.grantPremium(user.id);
  return user;
}

async function seedCollection(user: TestUser, { listNames, places }: CollectionSeed) {
  const visits = places.flatMap(({ details, visits }) =>
    visits.map((visit) => buildVisit(details.providerPlaceId, visit)),
  );
  await runScopeTransaction(server, user.id, async (transaction) => {
    await savePlaces(transaction, places);
    await addVisits(transaction, visits);
  });
  for (const [index, name] of listNames.entries()) {
    const listedPlaces = places.filter(({ listIndexes }) => listIndexes.includes(index));
    await seedList(user, { name, places: listedPlaces.map(({ details }) => details) });
  }
}

/** Returns what a device downloads, without order and without list ids. */
async function downloadContents(user: TestUser) {
  const { places, visits, lists, entries } = await downloadCollection(user);
  const listContents = lists.map(({ id, name, emoji }) => {
    const listEntries = entries.filter(({ listId }) => listId === id);
    return [name, emoji, listEntries.map(({ placeRef }) => placeRef.providerPlaceId).sort()];
  });
  return [...places, ...visits, ...listContents].map((record) => JSON.stringify(record)).sort();
}

async function transferExport(sourceUser: TestUser, targetUser: TestUser) {
  const { body } = await sourceUser.get('/exports/geojson');
  const job = await runFileImport(targetUser, 'export.geojson', JSON.stringify(body));
  return confirmImport(targetUser, job);
}

describe('GeoJSON', () => {
  test('any collection imports back whole, and a second import changes nothing', async () => {
    await fc.assert(
      fc.asyncProperty(collectionArbitrary, async (seed) => {
        const [sourceUser, targetUser] = [await signInPremiumUser(), await signInPremiumUser()];
        await seedCollection(sourceUser, seed);
        const expected = await downloadContents(sourceUser);

        await transferExport(sourceUser, targetUser);
        expect(await downloadContents(targetUser)).toEqual(expected);
        await transferExport(sourceUser, targetUser);
        expect(await downloadContents(targetUser)).toEqual(expected);
      }),
      { seed: 1, numRuns: 6 },
    );
  });

  test('over 2,000 places import back in successive jobs', async () => {
    const [sourceUser, targetUser] = [await server.signIn(), await server.signIn()];
    const csv = Papa.unparse(generateListEntries(2000), {
      columns: ['name', 'lat', 'lng', 'note'],
    });
    await confirmImport(sourceUser, await runFileImport(sourceUser, 'Brooklyn.csv', csv));
    await seedList(sourceUser, { places: await seedPlaces(sourceUser, [{ name: 'Luna' }]) });

    await transferExport(sourceUser, targetUser);
    await transferExport(sourceUser, targetUser);
    expect(await downloadContents(targetUser)).toEqual(await downloadContents(sourceUser));
  });

  test("holds none of another user's records", async () => {
    const otherUser = await server.signIn();
    await seedList(otherUser, { places: await seedPlaces(otherUser, [{}]) });
    const { body } = await (await server.signIn()).get('/exports/geojson');
    expect(body).toMatchObject({ restaurantList: { lists: [] }, features: [] });
  });
});

describe('CSV', () => {
  async function exportPlace(place: Parameters<typeof seedPlaces>[1][number]) {
    const user = await server.signIn();
    await seedList(user, { name: 'Rome', places: await seedPlaces(user, [place]) });
    const csv: string = (await user.get('/exports/csv')).body;
    return Papa.parse(csv, { header: true }).data;
  }

  test('has a row for each place', async () => {
    expect(await exportPlace({ name: 'Caffè, "Luna"', note: 'a\nb' })).toMatchObject([
      { Name: 'Caffè, "Luna"', Note: 'a\nb', Lists: 'Rome' },
    ]);
  });

  test('does not escape a negative number', async () => {
    expect(await exportPlace({ lng: -73.9 })).toMatchObject([{ Longitude: '-73.9' }]);
  });

  test.each(['=1+1', '+1', '-1', '@SUM(A1)', ' =1\n+1'])(
    'keeps %j from running as a formula',
    async (note) => {
      expect(await exportPlace({ note })).toMatchObject([{ Note: `'${note}` }]);
    },
  );
});
