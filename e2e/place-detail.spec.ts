import type { Page } from '@playwright/test';
import { buildVisit } from '../apps/server/test/builders';
import { seedCatalog } from '../apps/server/test/seed-catalog';
import { downloadCollection, seedPlaces, submitEdits } from '../apps/server/test/submit-edits';
import type { TestUser } from '../apps/server/test/test-server';
import { expect, test } from './support/fixtures';

const providerPlaceId = 'p_sole';
const PLACE_PATH = `/place?id=${providerPlaceId}`;

const getNoteField = (page: Page) => page.getByRole('textbox', { name: 'Note' });

function seedVisit(user: TestUser) {
  const visit = buildVisit(providerPlaceId, { rating: 2, comment: 'Slow service' });
  return submitEdits(user, { type: 'visit.log', visit, timeZone: 'UTC' });
}

test.beforeEach(({ user }) =>
  seedPlaces(user, [{ providerPlaceId, name: 'Trattoria Sole', note: 'Book ahead' }]),
);

test('acceptance 8: a visit rated 4 shows 1 visit and 4.0, and a future date is rejected', async ({
  page,
  user,
}) => {
  await page.goto(PLACE_PATH);
  await page.getByRole('button', { name: 'Log visit' }).click();
  await page.getByRole('radio', { name: '4 stars' }).click();
  await page.getByRole('button', { name: 'Save visit' }).click();

  await expect(page.getByText('1 visit', { exact: true })).toBeVisible();
  await expect(page.getByText('4.0', { exact: true })).toBeVisible();

  await page.getByRole('button', { name: 'Log visit' }).click();
  await page.getByRole('radio', { name: '5 stars' }).click();
  await page.getByLabel('Date', { exact: true }).fill('2999-01-01');
  await page.getByRole('button', { name: 'Save visit' }).click();

  await expect(page.getByText("The date can't be in the future")).toBeVisible();
  await expect.poll(() => downloadCollection(user)).toMatchObject({ visits: [{ rating: 4 }] });
});

test('editing a visit changes the average', async ({ page, user }) => {
  await seedVisit(user);
  await page.goto(PLACE_PATH);

  await page.getByRole('button', { name: 'Slow service' }).click();
  await page.getByRole('radio', { name: '5 stars' }).click();
  await page.getByRole('button', { name: 'Save visit' }).click();

  await expect(page.getByRole('img', { name: 'Rated 5.0' })).toBeVisible();
});

test('an unsaved note survives a reload and is saved on leaving', async ({ page, user }) => {
  await page.goto(PLACE_PATH);
  await getNoteField(page).fill('Ask for the terrace');

  await page.reload();
  await expect(getNoteField(page)).toHaveValue('Ask for the terrace');
  await page.getByRole('button', { name: 'Back' }).click();

  await expect
    .poll(() => downloadCollection(user))
    .toMatchObject({ places: [{ note: 'Ask for the terrace', conflictingNotes: [] }] });
});

test('"Wrong place?" re-matches a place and keeps its note and visit', async ({
  page,
  user,
  server,
}) => {
  await seedCatalog(server, [{ name: 'Osteria Quercia', lat: 41.89, lng: 12.47 }]);
  await seedVisit(user);
  await page.goto(PLACE_PATH);

  await page.getByRole('button', { name: 'Wrong place?' }).click();
  await page.getByRole('searchbox').fill('Osteria Quercia');
  await page.getByRole('button', { name: 'Osteria Quercia' }).click();

  await expect(page.getByRole('heading', { name: 'Osteria Quercia' })).toBeVisible();
  await expect(getNoteField(page)).toHaveValue('Book ahead');
  await expect(page.getByText('1 visit', { exact: true })).toBeVisible();
});

test('"Wrong place?" renames a place and keeps its id', async ({ page, user }) => {
  await page.goto(PLACE_PATH);

  await page.getByRole('button', { name: 'Wrong place?' }).click();
  await page.getByRole('radio', { name: 'Rename or move' }).click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Da Nonna');
  await page.getByRole('button', { name: 'Use this pin' }).click();

  await expect(page.getByRole('heading', { name: 'Da Nonna' })).toBeVisible();
  await expect
    .poll(() => downloadCollection(user))
    .toMatchObject({ places: [{ providerPlaceId, name: 'Da Nonna' }] });
});
