import type { Page } from '@playwright/test';
import { DAY_MS } from '@restaurant-list/core/time';
import { SAMPLE_POST_URLS } from '../apps/server/dev/sample-posts';
import {
  CAPTION,
  getImportsUsed,
  renderTextImage,
  seedCaptionPlaces,
} from '../apps/server/test/import-fixtures';
import { runImport } from '../apps/server/test/run-import';
import { seedCatalog } from '../apps/server/test/seed-catalog';
import { downloadCollection } from '../apps/server/test/submit-edits';
import { expect, test } from './support/fixtures';
import { getDrawnCuisines, waitForMap } from './support/map';
import { signIn } from './support/sign-in';

const SAMPLE_POST_PLACES = [
  { id: 'levain', name: 'Levain Bakery', type: 'bakery', lat: 40.78, lng: -73.98 },
  { id: 'via-carota', name: 'Via Carota', type: 'italian', lat: 40.7331, lng: -74.0037 },
  { id: 'lucali', name: 'Lucali', type: 'pizza', lat: 40.6818, lng: -74.0003 },
].map((place) => ({ ...place, address: 'New York', city: 'New York' }));

const CHAIN_BRANCHES = Array.from({ length: 8 }, (_, index) => ({
  id: `quillfire-${index}`,
  name: 'Quillfire Burgers',
  address: `${index + 1} Ring Road, Leeds`,
  type: 'burger',
  lat: 53.76 + index / 100,
  lng: -1.5,
}));

test.beforeAll(async ({ server }) => {
  await seedCaptionPlaces(server);
  await seedCatalog(server, [...SAMPLE_POST_PLACES, ...CHAIN_BRANCHES]);
});

async function openImportHub(page: Page) {
  await page.goto('/import');
  await page.getByRole('textbox', { name: 'Link or text' }).waitFor();
}

async function importText(page: Page, text: string) {
  await openImportHub(page);
  await page.getByRole('textbox', { name: 'Link or text' }).fill(text);
  await page.getByRole('button', { name: 'Find places' }).click();
}

test('acceptance 3: magic import from a caption', async ({ page, user }) => {
  await importText(page, SAMPLE_POST_URLS.instagram);
  await expect(page.getByRole('checkbox', { checked: true })).toContainText([
    'Levain Bakery',
    'Via Carota',
    'Lucali',
  ]);

  await page.getByRole('button', { name: 'Add 3 places' }).click();

  await waitForMap(page, 3);
  await expect.poll(() => getDrawnCuisines(page)).toEqual(['bakery', 'italian', 'pizza']);
  const { places } = await downloadCollection(user);
  expect(places.find(({ name }) => name === 'Lucali')?.tips).toEqual([
    { text: expect.stringContaining('one pie and one calzone'), url: SAMPLE_POST_URLS.instagram },
  ]);
  await page.getByRole('tab', { name: 'Profile' }).click();
  await expect(page.getByText('1 of 3')).toBeVisible();
});

test('acceptance 4: monthly import cap and reset', async ({ page, user, server }) => {
  for (let count = 0; count < 3; count++) await runImport(user, CAPTION);

  await importText(page, CAPTION);
  await expect(page).toHaveURL('/paywall');

  server.clock.advanceBy(32 * DAY_MS);
  try {
    await page.getByRole('button', { name: 'Back' }).click();
    await page.getByRole('button', { name: 'Find places' }).click();
    await expect(page.getByRole('button', { name: 'Add 3 places' })).toBeVisible();
  } finally {
    server.clock.advanceBy(-32 * DAY_MS);
  }
});

test('acceptance 5: a failed import is not counted', async ({ page, user }) => {
  await importText(page, SAMPLE_POST_URLS.privateInstagram);
  await expect(page.getByText("Couldn't read this post — try a screenshot")).toBeVisible();

  expect(await getImportsUsed(user)).toBe(0);
  await page.goto('/profile');
  await expect(page.getByText('0 of 3')).toBeVisible();
});

test("a chain's other branches are one tap away", async ({ page, user }) => {
  await importText(page, 'Lunch at Quillfire Burgers');
  await page.getByRole('button', { name: '7 other matches' }).click();
  await page.getByRole('radio', { name: '6 Ring Road' }).click();
  await page.getByRole('button', { name: 'Add 1 place' }).click();

  await waitForMap(page, 1);
  expect((await downloadCollection(user)).places).toMatchObject([
    { providerPlaceId: 'quillfire-5' },
  ]);
});

test('a name that was not found can be edited and searched again', async ({ page, user }) => {
  await page.goto(`/review/${(await runImport(user, '📍 Vrellick Hut')).id}`);
  await page.getByRole('button', { name: 'not found' }).click();
  await page.getByLabel('Restaurant name').fill('Kumoya');
  await page.getByRole('button', { name: 'Kumoya Ramen' }).click();

  await expect(page.getByRole('checkbox', { name: 'Kumoya Ramen' })).toBeChecked();
});

test('a place that is already saved says so', async ({ page, user }) => {
  await user.post(`/imports/${(await runImport(user, CAPTION)).id}/confirm`, {
    selections: [{ index: 1 }],
  });
  await importText(page, CAPTION);
  await expect(page.getByRole('checkbox', { name: 'Already saved' })).toContainText('Kumoya Ramen');
});

test('a review resumes with its ticks after the app is closed', async ({ page, user }) => {
  await page.goto(`/review/${(await runImport(user, CAPTION)).id}`);
  await page.getByRole('checkbox', { name: 'Kumoya Ramen' }).click();

  await openImportHub(page);
  await page.getByRole('button', { name: '3 places to review' }).click();

  await expect(page.getByRole('button', { name: 'Add 2 places' })).toBeVisible();
});

test('a post that names nothing leads to picking a screenshot', async ({ page, user }) => {
  await page.goto(`/review/${(await runImport(user, 'what a lovely day')).id}`);
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Choose screenshots' }).click();

  const buffer = await renderTextImage('Lunch at Kumoya Ramen in Leeds');
  await (await fileChooser).setFiles({ name: 'screenshot.png', mimeType: 'image/png', buffer });

  await expect(page.getByRole('checkbox', { name: 'Kumoya Ramen' })).toBeChecked();
});

for (const eventType of ['paste', 'drop']) {
  test(`a screenshot is imported on ${eventType}`, async ({ page, user }) => {
    const bytes = [...(await renderTextImage('Lunch at Kumoya Ramen in Leeds'))];
    await openImportHub(page);

    await page.evaluate(
      ({ eventType, bytes }) => {
        const transfer = new DataTransfer();
        transfer.items.add(new File([new Uint8Array(bytes)], 'image.png', { type: 'image/png' }));
        document.dispatchEvent(
          eventType === 'paste'
            ? new ClipboardEvent('paste', { clipboardData: transfer })
            : new DragEvent('drop', { dataTransfer: transfer }),
        );
      },
      { eventType, bytes },
    );

    await expect(page.getByRole('checkbox', { name: 'Kumoya Ramen' })).toBeChecked();
    expect(await getImportsUsed(user)).toBe(1);
  });
}

test('the Import hub says when the device is offline', async ({ page, context, server }) => {
  await page.goto('/import');
  await signIn(page, server);
  await page.getByRole('textbox', { name: 'Link or text' }).waitFor();
  await context.setOffline(true);
  await expect(page.getByRole('status').getByText("You're offline", { exact: true })).toBeVisible();
});
