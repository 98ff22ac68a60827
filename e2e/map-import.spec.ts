import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import { SAMPLE_LIST_LINKS } from '../apps/server/dev/sample-map-lists';
import { seedCatalog } from '../apps/server/test/seed-catalog';
import { downloadCollection, seedList, seedPlaces } from '../apps/server/test/submit-edits';
import { expect, test } from './support/fixtures';
import { getDrawnCuisines, waitForMap } from './support/map';

async function submitLink(page: Page, link: string) {
  await page.goto('/import');
  await page.getByRole('textbox', { name: 'Link or text' }).fill(link);
  await page.getByRole('button', { name: 'Find places' }).click();
}

async function confirmPlaces(page: Page, countText: string) {
  await page.getByRole('button', { name: `Import ${countText}` }).click();
  await expect(page.getByRole('heading', { name: `${countText} imported` })).toBeVisible();
}

test('acceptance 6: a public list of 40 places imports into a new list and onto the map', async ({
  page,
  user,
}) => {
  await submitLink(page, SAMPLE_LIST_LINKS.small);
  await expect(page.getByRole('checkbox', { name: 'Brooklyn to try New list' })).toBeChecked();
  await confirmPlaces(page, '40 places');

  await page.getByRole('button', { name: 'Show on map' }).click();
  await waitForMap(page, 40);
  // Markers that overlap are clustered, so not every cuisine is drawn at this zoom.
  await expect.poll(async () => (await getDrawnCuisines(page)).length).toBeGreaterThan(2);
  await page.getByRole('tab', { name: 'Lists' }).click();
  await expect(page.getByRole('button', { name: 'Brooklyn to try 40 places' })).toBeVisible();
  const { entries } = await downloadCollection(user);
  expect(entries.filter(({ placeRef }) => placeRef.cuisine !== 'other')).toHaveLength(40);
});

test('at the list cap, the preview says so and offers an existing list', async ({ page, user }) => {
  const listId = await seedList(user, { name: 'Date night' });
  await seedList(user, { name: 'Lunch' });
  await submitLink(page, SAMPLE_LIST_LINKS.small);
  await expect(page.getByText('No room on the free plan')).toBeVisible();
  await page.getByRole('radio', { name: 'Date night' }).click();
  await confirmPlaces(page, '40 places');

  const { entries } = await downloadCollection(user);
  expect(entries.filter((entry) => entry.listId === listId)).toHaveLength(40);
});

test('a link to one place offers to save that place', async ({ page, user }) => {
  await submitLink(
    page,
    'https://www.google.com/maps/place/Luna/@41.8,12.3,17z/data=!8m2!3d41.9!4d12.49',
  );
  await expect(page.getByRole('heading', { name: 'Save this place?' })).toBeVisible();
  await confirmPlaces(page, '1 place');
  expect((await downloadCollection(user)).places).toMatchObject([
    { name: 'Luna', lat: 41.9, lng: 12.49 },
  ]);
});

test("a spreadsheet's doubtful row is corrected, and its unmatched row is named", async ({
  page,
  server,
  user,
}) => {
  await seedCatalog(server, [
    { name: 'Quillon', address: '7 Rue Haute', lat: 45.76, lng: 4.84 },
    { name: 'Quillon', address: '12 Rue Basse', lat: 45.7, lng: 4.84 },
  ]);
  await page.goto('/import');
  const chooserPromise = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Choose a file' }).click();
  const buffer = Buffer.from('Nom;Ville;Note\nQuillon;Lyon;Go early\nZzyzx;Lyon;');
  await (await chooserPromise).setFiles({ name: 'Lyon.csv', mimeType: 'text/csv', buffer });

  await page.getByRole('button', { name: '1 other match' }).click();
  await page.getByRole('radio', { name: '12 Rue Basse' }).click();
  await confirmPlaces(page, '1 place');

  await expect(page.getByRole('heading', { name: 'Not found (1)' })).toBeVisible();
  await expect(page.getByText('Zzyzx')).toBeVisible();
  expect((await downloadCollection(user)).places).toMatchObject([
    { address: '12 Rue Basse', note: 'Go early' },
  ]);
});

test('the CSV export downloads with a byte-order mark', async ({ page, user }) => {
  await seedPlaces(user, [{ name: 'Caffè Luna' }]);
  await page.goto('/profile');
  const downloadPromise = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Export a spreadsheet' }).click();
  const csv = await readFile(await (await downloadPromise).path(), 'utf8');
  expect(csv).toMatch(/^\uFEFFName,.*\r\nCaffè Luna,/);
});
