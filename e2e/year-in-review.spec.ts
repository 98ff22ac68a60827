import { buildVisit } from '../apps/server/test/builders';
import { seedList, seedPlaces, submitEdits } from '../apps/server/test/submit-edits';
import { expect, test } from './support/fixtures';

const providerPlaceId = 'p_sole';

test.beforeEach(async ({ page, user, server }) => {
  await server.grantPremium(user.id);
  const places = await seedPlaces(user, [
    { providerPlaceId, name: 'Trattoria Sole', cuisine: 'italian', neighbourhood: 'Monti' },
  ]);
  for (const name of ['Rome', 'Pasta', 'Favourites']) await seedList(user, { name, places });
  for (const date of ['2024-12-31', '2025-03-01', '2025-12-31']) {
    const visit = buildVisit(providerPlaceId, { date });
    await submitEdits(user, { type: 'visit.log', visit, timeZone: 'UTC' });
  }
  await page.goto('/profile');
  await page.getByRole('button', { name: 'Year in Review' }).click();
  await page.getByRole('radio', { name: '2025' }).click();
});

test("a place in three lists counts each of the year's visits once", async ({ page }) => {
  const visitsCard = page.getByRole('group', { name: 'Visits' });

  await expect(visitsCard.getByText('2', { exact: true })).toBeVisible();
});

test('swiping passes through all five cards', async ({ page }) => {
  const expectedCards = [
    { title: 'Top cuisine', text: 'Italian' },
    { title: 'Highest-rated place', text: 'Trattoria Sole' },
    { title: 'Most-visited neighbourhood', text: 'Monti' },
    { title: 'New places saved', text: 'A year for old favourites' },
  ];
  await expect(page.getByRole('group', { name: 'Visits' })).toBeInViewport();

  for (const { title, text } of expectedCards) {
    await page.mouse.move(360, 400);
    await page.mouse.down();
    await page.mouse.move(20, 400, { steps: 10 });
    await page.mouse.up();

    await expect(page.getByRole('group', { name: title })).toContainText(text);
  }
});
