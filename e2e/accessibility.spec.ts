import type { Page } from '@playwright/test';
import { getCalendarDate } from '@restaurant-list/core/time';
import { getLatestOpenYear } from '@restaurant-list/core/year-review';
import { SAMPLE_LIST_LINKS } from '../apps/server/dev/sample-map-lists';
import { SAMPLE_POST_URLS } from '../apps/server/dev/sample-posts';
import { buildVisit } from '../apps/server/test/builders';
import { runImport } from '../apps/server/test/run-import';
import { seedCatalog } from '../apps/server/test/seed-catalog';
import { addFollower, addPlacesToList, createLinkToken } from '../apps/server/test/share-list';
import {
  downloadCollection,
  seedList,
  seedPlaces,
  submitEdits,
} from '../apps/server/test/submit-edits';
import type { TestServer, TestUser } from '../apps/server/test/test-server';
import {
  activateWithKeyboard,
  findAxeViolations,
  findSmallTouchTargets,
  recordConsoleProblems,
} from './support/accessibility';
import { expect, test } from './support/fixtures';
import { getCodeField, submitEmail } from './support/sign-in';

interface ScreenCase {
  path: string;
  /** Text that appears once the screen has its data. */
  text: string;
  /** A button that opens a sheet or dialog, which is checked too. */
  modalButton?: string;
}

const RECORD = { name: 'Cantina Vespero', address: '3 Via Alta, Turin', lat: 45.07, lng: 7.68 };

test.use({ viewport: { width: 320, height: 640 }, reducedMotion: 'reduce' });
test.beforeAll(({ server }) => seedCatalog(server, [RECORD]));

async function seedScreens(server: TestServer, user: TestUser): Promise<ScreenCase[]> {
  const places = await seedPlaces(user, [{ providerPlaceId: 'p_sole', note: 'Book ahead' }]);
  const listId = await seedList(user, { places });
  const emptyListId = await seedList(user, { name: 'Lunch' });
  const reviewYear = getLatestOpenYear(getCalendarDate(new Date(), 'UTC'));
  const visit = buildVisit('p_sole', { date: `${reviewYear}-06-15` });
  await submitEdits(user, { type: 'visit.log', visit, timeZone: 'UTC' });

  const friend = await server.signIn();
  await server.grantPremium(friend.id);
  const followedListId = await seedList(friend);
  await addFollower(friend, followedListId, user);
  await addPlacesToList(friend, followedListId, ['Forno Luna']);
  const sharedListId = await seedList(friend, { name: 'Supper club', isCollaborative: true });
  await addPlacesToList(friend, sharedListId, ['Mare']);
  const shareToken = await createLinkToken(friend, sharedListId, 'share');
  const inviteToken = await createLinkToken(friend, sharedListId, 'invite');

  const postJob = await runImport(user, `Lunch at ${RECORD.name}`);
  const failedJob = await runImport(user, SAMPLE_POST_URLS.privateInstagram);
  const mapListJob = await runImport(user, SAMPLE_LIST_LINKS.small, { kind: 'mapList' });

  return [
    { path: '/', text: 'Where should we eat?', modalButton: 'Cuisine' },
    { path: '/where-to-eat', text: 'Book ahead' },
    { path: '/my-lists', text: 'Following' },
    { path: '/updates', text: 'Forno Luna' },
    { path: '/profile', text: 'Food history', modalButton: 'Delete account' },
    { path: '/saved', text: 'Book ahead' },
    { path: `/list/${listId}`, text: 'Book ahead', modalButton: 'Edit list' },
    { path: `/add-saved?listId=${emptyListId}`, text: 'Book ahead' },
    { path: '/add?query=Vespero', text: RECORD.address },
    { path: '/place?id=p_sole', text: '1 visit', modalButton: 'Log visit' },
    { path: '/wrong-place?id=p_sole', text: 'Rename or move' },
    { path: '/history', text: 'Trattoria Sole' },
    { path: '/year-in-review', text: 'Visits' },
    { path: '/import', text: 'Unfinished' },
    { path: `/review/${postJob.id}`, text: RECORD.address },
    { path: `/review/${failedJob.id}`, text: "Couldn't read this post" },
    { path: `/review/${mapListJob.id}`, text: 'Brooklyn to try' },
    { path: `/s/${shareToken}`, text: 'Mare' },
    { path: `/join/${inviteToken}`, text: 'Supper club' },
    { path: '/paywall', text: 'Yearly' },
    { path: '/no-such-screen', text: 'Nothing here' },
  ];
}

async function expectAccessible(page: Page, screenName: string) {
  expect.soft(await findAxeViolations(page), `axe on ${screenName}`).toEqual([]);
  expect.soft(await findSmallTouchTargets(page), `touch targets on ${screenName}`).toEqual([]);
}

test('the sign-in screens are accessible and log nothing', async ({ page }) => {
  const consoleProblems = recordConsoleProblems(page);
  await page.goto('/');
  await page.getByText('Email me a code').waitFor();
  await expectAccessible(page, 'the email form');

  await submitEmail(page, 'ada@example.com');
  await getCodeField(page).waitFor();
  await expectAccessible(page, 'the code form');
  expect(consoleProblems).toEqual([]);
});

test('every other screen is accessible and logs nothing', async ({ page, server, user }) => {
  test.slow();
  const screens = await seedScreens(server, user);
  const consoleProblems = recordConsoleProblems(page);

  for (const { path, text, modalButton } of screens) {
    await page.goto(path);
    await page.getByText(text).first().waitFor();
    await expectAccessible(page, path);
    if (modalButton) {
      await page.getByRole('button', { name: modalButton }).click();
      await page.getByRole('dialog').waitFor();
      await expectAccessible(page, modalButton);
    }
  }
  expect(consoleProblems).toEqual([]);
});

test('a place is saved and a visit is logged by keyboard alone', async ({ page, user }) => {
  const getButton = (name: string) => page.getByRole('button', { name });
  await activateWithKeyboard(getButton('Add'));
  await expect(page.getByRole('searchbox')).toBeFocused();
  await page.keyboard.type('Vespero');
  await activateWithKeyboard(getButton(RECORD.name));
  await activateWithKeyboard(getButton('Done'));

  await activateWithKeyboard(getButton('Search your places'));
  await activateWithKeyboard(getButton(RECORD.name));
  await activateWithKeyboard(getButton('Log visit'));
  await activateWithKeyboard(page.getByRole('radio', { name: '4 stars' }), 'Space');
  await activateWithKeyboard(getButton('Save visit'));

  await expect
    .poll(() => downloadCollection(user))
    .toMatchObject({ places: [{ name: RECORD.name }], visits: [{ rating: 4 }] });
});
