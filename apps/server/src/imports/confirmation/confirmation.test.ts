import { afterAll, beforeEach, describe, expect, test } from 'vitest';
import { createFakeGoogleMaps, type FakeListEntry } from '../../../dev/fake-google-maps';
import { generateListEntries } from '../../../dev/sample-map-lists';
import { buildPlaceDetails } from '../../../test/builders';
import { confirmImport } from '../../../test/confirm-import';
import { createFakeSites } from '../../../test/fake-sites';
import { runImport } from '../../../test/run-import';
import { seedCatalog } from '../../../test/seed-catalog';
import { downloadCollection, seedList, seedPlaces, submitEdits } from '../../../test/submit-edits';
import { startTestServer, type TestUser } from '../../../test/test-server';

const ZANZARA = { name: 'Trattoria Zanzara', lat: 41.9, lng: 12.49 };
const LUNA = { name: 'Luna Sushi', lat: 41.91, lng: 12.48 };
const MARE = { name: 'Mare Alto', lat: 41.92, lng: 12.47 };
const DEGREES_PER_METER = 1 / 111_000;
const SENTENCE = 'Dinner at Trattoria Zanzara in Rome was the best meal of the trip.';
const ARTICLE_URL = 'https://food.example/rome';

const googleMaps = createFakeGoogleMaps();
const sites = createFakeSites({ [ARTICLE_URL]: `<article><p>${SENTENCE}</p></article>` });

const server = await startTestServer({
  services: {
    outboundFetch: async (url, init) =>
      googleMaps.handleRequest(url) ?? sites.outboundFetch(url, init),
  },
});
afterAll(() => server.stop());
await seedCatalog(server, [
  { id: 'zanzara', ...ZANZARA, address: '1 Via Roma', city: 'Rome', type: 'pizza' },
]);

let user: TestUser;
beforeEach(async () => {
  user = await server.signIn();
});

function reviewList(entries: FakeListEntry[]) {
  return runImport(user, googleMaps.publishList({ name: 'Rome', entries }), { kind: 'mapList' });
}

async function importList(entries: FakeListEntry[]) {
  return confirmImport(user, await reviewList(entries));
}

async function downloadPlaces() {
  return (await downloadCollection(user)).places;
}

describe('a list entry', () => {
  test('takes its id, cuisine and address from the dataset', async () => {
    await importList([{ ...ZANZARA, name: 'Trattoria Zanzara Roma - Since 1950' }]);
    expect(await downloadPlaces()).toMatchObject([
      { providerPlaceId: 'zanzara', cuisine: 'pizza', address: '1 Via Roma', source: 'mapImport' },
    ]);
  });

  test('without a record is imported with the cuisine in its name', async () => {
    await importList([LUNA]);
    expect(await downloadPlaces()).toMatchObject([{ ...LUNA, cuisine: 'japanese' }]);
  });

  test('keeps its note and saved date', async () => {
    const createdAt = '2021-03-09T09:00:45.000Z';
    await importList([{ ...LUNA, note: 'Go early', savedAt: new Date(createdAt) }]);
    expect(await downloadPlaces()).toMatchObject([{ note: 'Go early', createdAt }]);
  });

  test('keeps a note of over 1,000 characters whole, as a tip', async () => {
    const note = 'a'.repeat(1001);
    await importList([{ ...LUNA, note }]);
    expect(await downloadPlaces()).toMatchObject([{ note: '', tips: [{ text: note }] }]);
  });
});

describe('duplicates', () => {
  test('a repeated import adds only the new entry', async () => {
    await importList([ZANZARA, LUNA]);
    expect(await importList([ZANZARA, LUNA, MARE])).toMatchObject({
      importedCount: 1,
      skipped: [ZANZARA, LUNA].map(({ name }) => ({ name, reason: 'alreadySaved' })),
    });
    const { lists, entries } = await downloadCollection(user);
    expect([lists.length, entries.length]).toEqual([1, 3]);
  });

  test('a repeated import keeps an edited note', async () => {
    await importList([{ ...ZANZARA, note: 'Old' }]);
    await submitEdits(user, {
      type: 'place.setNote',
      providerPlaceId: 'zanzara',
      note: 'New',
      previousNote: 'Old',
    });
    await importList([{ ...ZANZARA, note: 'Old' }]);
    expect(await downloadPlaces()).toMatchObject([{ note: 'New' }]);
  });

  test('a search result, a list entry 15 m off and a caption are one place', async () => {
    await seedPlaces(user, [{ ...ZANZARA, providerPlaceId: 'zanzara' }]);
    await importList([{ ...ZANZARA, lat: ZANZARA.lat + 15 * DEGREES_PER_METER }]);
    const { skipped } = await confirmImport(user, await runImport(user, SENTENCE), {
      selections: [{ index: 0 }],
    });
    expect(skipped).toMatchObject([{ reason: 'alreadySaved' }]);
    expect(await downloadPlaces()).toHaveLength(1);
  });

  test("an entry joins the user's own pin", async () => {
    await seedPlaces(user, [{ ...LUNA, providerPlaceId: 'pin:1' }]);
    await importList([{ ...LUNA, name: 'LUNA SUSHI', lat: LUNA.lat + 40 * DEGREES_PER_METER }]);
    expect((await downloadCollection(user)).entries).toMatchObject([
      { placeRef: { providerPlaceId: 'pin:1' } },
    ]);
  });

  test('two branches 3 km apart are two places', async () => {
    await importList([ZANZARA, { ...ZANZARA, lat: ZANZARA.lat + 3000 * DEGREES_PER_METER }]);
    expect(await downloadPlaces()).toHaveLength(2);
  });

  test('an entry that a list holds twice is imported once', async () => {
    expect(await importList([LUNA, LUNA])).toMatchObject({
      importedCount: 1,
      skipped: [{ reason: 'repeated' }],
    });
  });

  test('parallel confirmations add once and return the same summary', async () => {
    const job = await reviewList([LUNA]);
    const [first, second] = await Promise.all([confirmImport(user, job), confirmImport(user, job)]);
    expect(second).toEqual(first);
    expect((await downloadCollection(user)).entries).toHaveLength(1);
  });
});

test('a job adds 2,000 places, and the next one adds the rest', async () => {
  const entries = generateListEntries(2001);
  expect(await importList(entries)).toMatchObject({
    importedCount: 2000,
    skipped: [{ reason: 'overLimit' }],
  });
  expect(await importList(entries)).toMatchObject({ importedCount: 1, skippedCount: 2000 });
});

describe('selections', () => {
  test('an unselected candidate is skipped by name', async () => {
    const summary = await confirmImport(user, await reviewList([ZANZARA, LUNA]), {
      selections: [{ index: 0 }],
    });
    expect(summary.skipped).toEqual([{ name: LUNA.name, reason: 'notSelected' }]);
  });

  test("a corrected match is saved with the row's note", async () => {
    const place = buildPlaceDetails();
    const job = await reviewList([{ ...LUNA, note: 'Go early' }]);
    await confirmImport(user, job, { selections: [{ index: 0, place }] });
    expect(await downloadPlaces()).toMatchObject([{ ...place, note: 'Go early' }]);
  });

  test("a post's sentence and link become a tip", async () => {
    await confirmImport(user, await runImport(user, ARTICLE_URL), { selections: [{ index: 0 }] });
    expect(await downloadPlaces()).toMatchObject([
      { source: 'social', tips: [{ text: SENTENCE, url: ARTICLE_URL }] },
    ]);
  });
});

describe('destinations', () => {
  test('an existing list receives the places', async () => {
    const listId = await seedList(user);
    await confirmImport(user, await reviewList([LUNA]), {
      destination: { type: 'existingList', listId },
    });
    expect((await downloadCollection(user)).entries).toMatchObject([{ listId }]);
  });

  test('a list past the free cap is named, and its places are kept', async () => {
    await seedList(user);
    await seedList(user);
    expect(await importList([LUNA])).toMatchObject({
      importedCount: 1,
      listIds: [],
      omittedListNames: ['Rome'],
    });
  });

  test('an excluded list is not created', async () => {
    const job = await reviewList([LUNA]);
    await confirmImport(user, job, { destination: { type: 'sourceLists', excludedIndexes: [0] } });
    expect((await downloadCollection(user)).lists).toEqual([]);
  });

  test("a stranger's list is refused, and nothing is saved", async () => {
    const listId = await seedList(await server.signIn());
    const job = await reviewList([LUNA]);
    await expect(
      confirmImport(user, job, { destination: { type: 'existingList', listId } }),
    ).rejects.toThrow('404');
    expect(await downloadPlaces()).toEqual([]);
  });
});

describe('refusals', () => {
  test("another user's job", async () => {
    await expect(confirmImport(await server.signIn(), await reviewList([LUNA]))).rejects.toThrow(
      '404',
    );
  });

  test('a failed job', async () => {
    const job = await runImport(user, 'https://maps.app.goo.gl/expired', { kind: 'mapList' });
    await expect(confirmImport(user, job)).rejects.toThrow('409');
  });

  test('an index past the last candidate', async () => {
    const job = await reviewList([LUNA]);
    await expect(confirmImport(user, job, { selections: [{ index: 1 }] })).rejects.toThrow('400');
  });
});
