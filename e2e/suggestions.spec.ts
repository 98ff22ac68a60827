import { seedList, seedPlaces } from '../apps/server/test/submit-edits';
import { expect, test } from './support/fixtures';
import { waitForMap } from './support/map';

test.beforeEach(async ({ page, user }) => {
  const places = await seedPlaces(user, [
    { name: 'Forno Luna', lat: 41.9, lng: 12.49, note: 'Order the marinara' },
  ]);
  await seedList(user, { name: 'Date nights', places });
  await page.reload();
  await waitForMap(page, 1);
});

test("offline and without location, a pick near the map's centre says why", async ({
  page,
  context,
}) => {
  await context.setOffline(true);
  await page.getByRole('button', { name: 'Where should we eat?' }).click();

  await expect(page.getByRole('group', { name: 'Forno Luna' })).toContainText(
    /1 min walk · saved in \w+ · also on Date nights.*Order the marinara/,
  );
});

test('a pick leads to directions', async ({ page, context }) => {
  await context.route('https://www.google.com/**', (route) => route.fulfill({ body: '' }));
  await page.getByRole('button', { name: 'Where should we eat?' }).click();
  const newPage = context.waitForEvent('page');
  await page.getByRole('button', { name: 'Directions' }).click();

  await expect(await newPage).toHaveURL(/\/maps\/dir\/.*destination=41\.9,12\.49/);
});
