import { chromium, type Page } from '@playwright/test';
import sharp from 'sharp';
import { loadSamplePlaces } from '../apps/server/dev/sample-places/load-sample-places';
import { SAMPLE_POST_URLS } from '../apps/server/dev/sample-posts';
import { runCommand } from '../apps/server/src/command';
import { startTestServer, type TestServer } from '../apps/server/test/test-server';
import { buildProductionApp, PRODUCTION_APP_DIRECTORY } from '../e2e/support/build-apps';
import { waitForMap } from '../e2e/support/map';
import { signIn } from '../e2e/support/sign-in';
import { getChromiumLaunchOptions } from './chromium';
import { seedAccount } from './screenshots/seed-account';
import sketchMapStyle from './screenshots/sketch-map-style.json';

const OUTPUT_DIRECTORY = 'docs/screenshots';
const ANIMATION_DURATION_MS = 1500;

await runCommand(async () => {
  await buildProductionApp();
  const browser = await chromium.launch(getChromiumLaunchOptions());
  const server = await startTestServer({ webAppDirectory: PRODUCTION_APP_DIRECTORY });
  try {
    await loadSamplePlaces(server);
    const page = await browser.newPage({
      baseURL: server.url,
      viewport: { width: 390, height: 780 },
      deviceScaleFactor: 2,
      serviceWorkers: 'block',
      locale: 'en-GB',
      permissions: ['geolocation'],
      geolocation: { latitude: 40.7285, longitude: -73.9965 },
    });
    await page.route('**/map-styles/*', (route) => route.fulfill({ json: sketchMapStyle }));
    await captureScreens(page, server);
  } finally {
    await browser.close();
    await server.stop();
  }
});

async function captureScreens(page: Page, server: TestServer): Promise<void> {
  await page.goto('/');
  const user = await signIn(page, server);
  const places = await seedAccount(server, user, new Date().getFullYear() - 1);

  await page.reload();
  await waitForMap(page, places.length);
  await saveScreenshot(page, 'map');

  await page.goto('/import');
  await page.getByRole('textbox', { name: 'Link or text' }).fill(SAMPLE_POST_URLS.article);
  await page.getByRole('button', { name: 'Find places' }).click();
  await page.getByRole('button', { name: 'Add 3 places' }).waitFor();
  await saveScreenshot(page, 'import');

  await page.emulateMedia({ colorScheme: 'dark' });
  for (const screenName of ['where-to-eat', 'year-in-review']) {
    await page.goto(`/${screenName}`);
    await saveScreenshot(page, screenName);
  }
}

async function saveScreenshot(page: Page, name: string): Promise<void> {
  await page.waitForTimeout(ANIMATION_DURATION_MS);
  await sharp(await page.screenshot())
    .png({ palette: true })
    .toFile(`${OUTPUT_DIRECTORY}/${name}.png`);
}
