import { afterAll, beforeEach, describe, expect, test } from 'vitest';
import { buildPlaceDetails, buildVisit } from '../../test/builders';
import { downloadCollection, seedList, submitEdit, submitEdits } from '../../test/submit-edits';
import { startTestServer, type TestUser } from '../../test/test-server';

const details = buildPlaceDetails({ name: 'Trattoria Sole' });
const otherDetails = buildPlaceDetails({ name: 'Osteria Luna', lat: 41.8 });
const { providerPlaceId } = details;
const tip = { text: 'Order the carbonara', url: 'https://example.com/post' };
const visit = buildVisit(providerPlaceId);

const server = await startTestServer();
afterAll(() => server.stop());

let user: TestUser;
let listId: string;

beforeEach(async () => {
  user = await server.signIn();
  await submitEdits(
    user,
    { type: 'place.save', details, source: 'social', note: 'Book ahead', tips: [tip] },
    { type: 'visit.log', visit, timeZone: 'UTC' },
  );
  listId = await seedList(user, { places: [details] });
});

describe('saving a place again', () => {
  test('keeps one Place and blanks nothing', async () => {
    await submitEdits(user, {
      type: 'place.save',
      details: { ...details, address: '' },
      source: 'manual',
      note: '',
    });

    const { places } = await downloadCollection(user);
    expect(places).toMatchObject([
      { ...details, note: 'Book ahead', tips: [tip], source: 'social' },
    ]);
  });

  test('keeps a second note as a tip', async () => {
    await submitEdits(user, { type: 'place.save', details, source: 'manual', note: 'Cash only' });

    const { places } = await downloadCollection(user);
    expect(places).toMatchObject([{ note: 'Book ahead', tips: [tip, { text: 'Cash only' }] }]);
  });
});

describe('notes', () => {
  const setNote = (note: string, previousNote: string) =>
    submitEdits(user, { type: 'place.setNote', providerPlaceId, note, previousNote });

  test('an edit replaces the text that its author saw', async () => {
    await setNote('Walk in', 'Book ahead');

    const { places } = await downloadCollection(user);
    expect(places).toMatchObject([{ note: 'Walk in', conflictingNotes: [] }]);
  });

  test('the later of two concurrent edits shows, and the other is kept', async () => {
    await setNote('From the phone', 'Book ahead');
    await setNote('From the laptop', 'Book ahead');

    const { places } = await downloadCollection(user);
    expect(places).toMatchObject([
      { note: 'From the laptop', conflictingNotes: ['From the phone'] },
    ]);
  });

  test('choosing a note ends the conflict', async () => {
    await setNote('From the phone', 'Book ahead');
    await setNote('From the laptop', 'Book ahead');
    await submitEdits(user, {
      type: 'place.chooseNote',
      providerPlaceId,
      note: 'From the phone',
      previousNote: 'From the laptop',
      dismissedNotes: ['From the phone'],
    });

    const { places } = await downloadCollection(user);
    expect(places).toMatchObject([{ note: 'From the phone', conflictingNotes: [] }]);
  });

  test('an edit does not change the lists that hold the place', async () => {
    const { lists } = await downloadCollection(user);
    await setNote('Walk in', 'Book ahead');

    expect((await downloadCollection(user)).lists).toEqual(lists);
  });
});

test('a new cuisine reaches the entries of the place', async () => {
  await submitEdits(user, { type: 'place.setCuisine', providerPlaceId, cuisine: 'pizza' });

  expect(await downloadCollection(user)).toMatchObject({
    places: [{ cuisine: 'pizza' }],
    entries: [{ placeRef: { cuisine: 'pizza' } }],
  });
});

test('a closed place keeps its note and visits', async () => {
  await submitEdits(user, { type: 'place.setClosed', providerPlaceId, isClosed: true });

  expect(await downloadCollection(user)).toMatchObject({
    places: [{ isClosed: true, note: 'Book ahead' }],
    visits: [visit],
  });
});

describe('correcting a place', () => {
  test('a rename and a move reach its entries', async () => {
    const changes = { name: 'Da Sole', lat: 42 };
    await submitEdits(user, {
      type: 'place.correct',
      providerPlaceId,
      details: { ...details, ...changes },
    });

    expect(await downloadCollection(user)).toMatchObject({
      places: [changes],
      entries: [{ placeRef: changes }],
    });
  });

  test('a re-match keeps the note, tips, visits and lists', async () => {
    const [entry] = (await downloadCollection(user)).entries;
    await submitEdits(user, { type: 'place.correct', providerPlaceId, details: otherDetails });

    expect(await downloadCollection(user)).toMatchObject({
      places: [{ ...otherDetails, note: 'Book ahead', tips: [tip] }],
      visits: [{ id: visit.id, providerPlaceId: otherDetails.providerPlaceId }],
      entries: [{ listId, placeRef: { name: 'Osteria Luna' }, addedAt: entry.addedAt }],
    });
  });

  test('a re-match to a saved place merges the two', async () => {
    await submitEdits(
      user,
      { type: 'place.save', details: otherDetails, source: 'manual', note: 'Sit outside' },
      { type: 'list.addEntries', listId, providerPlaceIds: [otherDetails.providerPlaceId] },
      { type: 'place.correct', providerPlaceId, details: otherDetails },
    );

    expect(await downloadCollection(user)).toMatchObject({
      places: [
        { ...otherDetails, note: 'Sit outside', conflictingNotes: ['Book ahead'], tips: [tip] },
      ],
      visits: [{ providerPlaceId: otherDetails.providerPlaceId }],
      entries: [{ placeRef: { name: 'Osteria Luna' } }],
    });
  });
});

describe('deleting a place', () => {
  const deletion = { type: 'place.delete' as const, providerPlaceIds: [providerPlaceId] };
  beforeEach(() => submitEdits(user, deletion));

  test('removes its entries and visits', async () => {
    expect(await downloadCollection(user)).toMatchObject({ places: [], visits: [], entries: [] });
  });

  test('succeeds a second time', async () => {
    expect(await submitEdit(user, deletion)).toMatchObject({ status: 'applied' });
  });

  test('refuses a later edit of it', async () => {
    const outcome = await submitEdit(user, {
      type: 'place.setClosed',
      providerPlaceId,
      isClosed: true,
    });

    expect(outcome).toMatchObject({ status: 'refused', message: 'This place is no longer saved' });
  });
});
