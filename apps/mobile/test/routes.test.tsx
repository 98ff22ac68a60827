import { randomUUID } from 'node:crypto';
import { readdirSync } from 'node:fs';
import { toPlaceRef } from '@restaurant-list/core/place';
import { screen } from 'expo-router/testing-library';
import { buildPlace, buildVisit } from '../../server/test/builders';
import { buildCandidate, buildImportJob, buildList } from './builders';
import { buildUser, renderApp } from './render-app';
import { createSyncHandler } from './sync-handler';

const user = buildUser();
const place = buildPlace({ name: 'Forno Luna' });
const unlistedPlace = buildPlace({ name: 'Osteria Stella' });
const placeQuery = `id=${place.providerPlaceId}`;
const list = buildList({ name: 'Date night', isCollaborative: true, ownerId: user.id });
const entry = {
  listId: list.id,
  placeRef: toPlaceRef(place),
  addedBy: null,
  addedAt: user.createdAt,
};
const currentYear = new Date().getFullYear();
// Year in Review opens on the current year in December, and otherwise on the previous one.
const visits = [0, 1].map((yearsAgo) =>
  buildVisit(place.providerPlaceId, { date: `${currentYear - yearsAgo}-01-01` }),
);
const linkedList = { list: { ...list, id: randomUUID() }, role: null };
const activityItem = {
  id: randomUUID(),
  list,
  authorName: 'Grace',
  isByViewer: false,
  addedAt: user.createdAt,
  entryCount: 1,
  places: [entry.placeRef],
  isUnread: false,
};
const importJob = buildImportJob({ candidates: [buildCandidate({ match: place })] });

const apiHandlers = {
  'POST /sync': createSyncHandler({
    user,
    places: [place, unlistedPlace],
    visits,
    lists: [list],
    entries: [entry],
  }),
  'GET /activity': () => ({ items: [activityItem], nextCursor: null, unreadCount: 0 }),
  'GET /shares/token': () => ({ ...linkedList, entries: [entry] }),
  'GET /invites/token': () => ({ ...linkedList, entryCount: 1 }),
  [`GET /imports/${importJob.id}`]: () => importJob,
};

const ROUTES: [file: string, path: string, expectedText: string | RegExp][] = [
  ['(signed-in)/(tabs)/index.tsx', '/', 'Where should we eat?'],
  ['(signed-in)/(tabs)/my-lists.tsx', '/my-lists', list.name],
  ['(signed-in)/(tabs)/profile.tsx', '/profile', 'Delete account'],
  ['(signed-in)/(tabs)/updates.tsx', '/updates', /Grace/],
  ['(signed-in)/add-saved.tsx', `/add-saved?listId=${list.id}`, unlistedPlace.name],
  ['(signed-in)/add.tsx', '/add', "Can't find it?"],
  ['(signed-in)/history.tsx', '/history', place.name],
  ['(signed-in)/import.tsx', '/import', 'Find places'],
  ['(signed-in)/incoming/[requestId].tsx', '/incoming/already-imported', 'Find places'],
  ['(signed-in)/join/[token].tsx', '/join/token', 'Join list'],
  ['(signed-in)/list/[id].tsx', `/list/${list.id}`, place.name],
  ['(signed-in)/paywall.tsx', '/paywall', 'Subscribe on an iPhone'],
  ['(signed-in)/place.tsx', `/place?${placeQuery}`, 'Log visit'],
  ['(signed-in)/review/[jobId].tsx', `/review/${importJob.id}`, place.name],
  ['(signed-in)/s/[token].tsx', '/s/token', 'Follow'],
  ['(signed-in)/saved.tsx', '/saved', place.name],
  ['(signed-in)/where-to-eat.tsx', '/where-to-eat', 'Near me'],
  ['(signed-in)/wrong-place.tsx', `/wrong-place?${placeQuery}`, 'Search again'],
  ['(signed-in)/year-in-review.tsx', '/year-in-review', String(currentYear - 1)],
  ['+not-found.tsx', '/no-such-screen', 'Nothing here'],
  ['sign-in.tsx', '/sign-in', 'Email me a code'],
];

test('ROUTES has a row for every route file', () => {
  const routeFiles = readdirSync('src/app', { recursive: true, encoding: 'utf8' }).filter(
    (file) => file.endsWith('.tsx') && !file.endsWith('_layout.tsx'),
  );
  expect(ROUTES.map(([file]) => file).sort()).toEqual(routeFiles.sort());
});

test.each(ROUTES)('%s renders on iOS', async (file, path, expectedText) => {
  await renderApp({ path, user: file.startsWith('(signed-in)') ? user : null, apiHandlers });
  const [element] = await screen.findAllByText(expectedText);
  expect(element).toBeOnTheScreen();
});
