import type { Page } from '@playwright/test';
import { downloadCollection, seedList, seedPlaces } from '../apps/server/test/submit-edits';
import { expect, test } from './support/fixtures';

const PLACES = [
  { providerPlaceId: 'p_aroma', name: 'Aroma', lat: 41.95 },
  { providerPlaceId: 'p_brace', name: 'Brace', lat: 41.93, note: 'Order the carbonara' },
  { providerPlaceId: 'p_cesare', name: 'Cesare', lat: 41.91 },
];

const getButton = (page: Page, name: string) => page.getByRole('button', { name, exact: true });
const getPlaceRows = (page: Page) => page.getByRole('button', { name: /Aroma|Brace|Cesare/ });

test.beforeEach(({ user }) => seedPlaces(user, PLACES));

test('a new list is filled from saved places', async ({ page }) => {
  await page.goto('/my-lists');
  await getButton(page, 'New list').click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Rome');
  await getButton(page, 'Create list').click();

  await page.getByRole('button', { name: 'Rome 0 places' }).click();
  await getButton(page, 'Add places').click();
  await getButton(page, 'Choose from my places').click();
  await page.getByRole('checkbox', { name: 'Brace' }).click();
  await getButton(page, 'Add 1 place').click();

  await expect(getPlaceRows(page)).toHaveText([/Brace/]);
  await getButton(page, 'Back').click();
  await expect(page.getByRole('button', { name: 'Rome 1 place' })).toBeVisible();
});

test('deleting a list keeps its places', async ({ page, user }) => {
  await page.goto(`/list/${await seedList(user, { places: PLACES })}`);

  await getButton(page, 'Edit list').click();
  await getButton(page, 'Delete list').click();
  await getButton(page, 'Delete').click();

  await expect(page.getByRole('heading', { name: 'No lists yet' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'All places 3 saved' })).toBeVisible();
});

test("the map toggle shows only the list's places", async ({ page, user }) => {
  await page.goto(`/list/${await seedList(user, { places: PLACES.slice(1) })}`);

  await page.getByRole('checkbox', { name: 'Map' }).click();

  await expect(page.getByRole('group', { name: 'Map with 2 places' })).toBeVisible();
});

test('selected places move to another list', async ({ page, user }) => {
  const targetListId = await seedList(user, { name: 'Favourites' });
  await page.goto(`/list/${await seedList(user, { places: PLACES })}`);

  await getButton(page, 'Select').click();
  await page.getByRole('checkbox', { name: 'Select all' }).click();
  await getButton(page, 'Move').click();
  await getButton(page, 'Favourites').click();

  await expect(page.getByRole('heading', { name: 'No places yet' })).toBeVisible();
  await expect
    .poll(() => downloadCollection(user))
    .toMatchObject({ entries: PLACES.map(() => ({ listId: targetListId })) });
});

test('Undo restores several deleted places', async ({ page }) => {
  await page.goto('/saved');
  await getButton(page, 'Select').click();
  await page.getByRole('checkbox', { name: 'Aroma' }).click();
  await page.getByRole('checkbox', { name: 'Brace' }).click();
  await getButton(page, 'Delete').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Delete' }).click();
  await expect(getPlaceRows(page)).toHaveText([/Cesare/]);

  await getButton(page, 'Undo').click();

  await expect(getPlaceRows(page)).toHaveCount(3);
});

test('search finds a mistyped word of a note while offline', async ({ page, context }) => {
  await page.goto('/saved');
  await expect(getPlaceRows(page)).toHaveCount(3);
  await context.setOffline(true);

  await page.getByRole('searchbox').pressSequentially('carbonera');

  await expect(getPlaceRows(page)).toHaveText([/Brace/]);
});

test('a search that finds no saved place continues in Add Place', async ({ page }) => {
  await page.goto('/saved');
  await page.getByRole('searchbox').fill('Quillon');

  await getButton(page, 'Search all restaurants').click();

  await expect(page.getByRole('searchbox', { name: 'Restaurant name' })).toHaveValue('Quillon');
});

test('a long list stays virtualized while a place covers it', async ({ page, user }) => {
  await seedPlaces(
    user,
    Array.from({ length: 150 }, () => ({ name: 'Stall' })),
  );
  await page.goto('/saved');

  await page.getByRole('button', { name: 'Stall' }).first().click();
  await getButton(page, 'Log visit').click();

  expect(await page.getByText('Stall').count()).toBeLessThan(75);
});

test.describe('with a location', () => {
  test.use({ permissions: ['geolocation'], geolocation: { latitude: 41.9, longitude: 12.49 } });

  test('places sort by distance', async ({ page }) => {
    await page.goto('/saved');

    await getButton(page, 'Recently added').click();
    await page.getByRole('radio', { name: 'Distance' }).click();

    await expect(getPlaceRows(page)).toHaveText([/Cesare.*0\.7\smi/, /Brace/, /Aroma/]);
  });
});
