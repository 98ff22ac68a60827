import { buildVisit } from '../apps/server/test/builders';
import { seedList, seedPlaces, submitEdits } from '../apps/server/test/submit-edits';
import { expect, test } from './support/fixtures';
import { getDrawnCuisines, getMap, waitForMap } from './support/map';
import { signIn } from './support/sign-in';

const ROME_PIZZERIA = { name: 'Forno Luna', cuisine: 'pizza', lat: 41.9, lng: 12.49 };
const PARIS_BAKERY = { name: 'Mie Dorée', cuisine: 'bakery', lat: 48.86, lng: 2.35 };

async function openMapWithPlaces(page, user, places) {
  const savedPlaces = await seedPlaces(user, places);
  await page.reload();
  await waitForMap(page, places.length);
  return savedPlaces;
}

async function expectDrawnCuisines(page, cuisines) {
  await expect.poll(() => getDrawnCuisines(page)).toEqual(cuisines);
}

test('acceptance 1: a new account has an empty map and no lists', async ({ page, server }) => {
  await page.goto('/');
  await signIn(page, server);
  await expect(page.getByRole('heading', { name: 'Save your first place' })).toBeVisible();
  await expect(page.getByRole('button', { name: /^(Add|Import)$/ })).toHaveCount(2);

  await page.getByRole('tab', { name: 'Lists' }).click();
  await expect(page.getByText('No lists yet')).toBeVisible();
});

test('without location the map fits every saved place', async ({ page, user }) => {
  await openMapWithPlaces(page, user, [ROME_PIZZERIA, PARIS_BAKERY]);
  await expectDrawnCuisines(page, ['bakery', 'pizza']);
});

test('with location the map centres on the user', async ({ page, context, user }) => {
  await context.grantPermissions(['geolocation']);
  await context.setGeolocation({ latitude: 48.861, longitude: 2.353 });
  await openMapWithPlaces(page, user, [ROME_PIZZERIA, PARIS_BAKERY]);
  await expectDrawnCuisines(page, ['bakery']);
});

test('the map reopens where it was left', async ({ page, user }) => {
  await openMapWithPlaces(page, user, [ROME_PIZZERIA, PARIS_BAKERY]);
  await expectDrawnCuisines(page, ['bakery', 'pizza']);
  await page.mouse.move(300, 400);
  await page.mouse.down();
  await page.mouse.move(180, 400, { steps: 20 });
  await page.mouse.up();
  await waitForMap(page, 2);

  await page.reload();

  await expectDrawnCuisines(page, ['pizza']);
});

test('a marker opens a card that leads to Place Detail', async ({ page, user }) => {
  await openMapWithPlaces(page, user, [ROME_PIZZERIA]);
  await expectDrawnCuisines(page, ['pizza']);
  await getMap(page).click();
  await page.getByRole('button', { name: 'Forno Luna' }).click();
  await expect(page.getByRole('button', { name: 'Log visit' })).toBeVisible();
});

test('the card shows the note', async ({ page, user }) => {
  await openMapWithPlaces(page, user, [{ ...ROME_PIZZERIA, note: 'Order the marinara' }]);
  await getMap(page).click();
  await expect(page.getByRole('group', { name: 'Forno Luna' })).toContainText('Order the marinara');
});

test("on a wide screen, a row beside the map opens its place's card", async ({ page, user }) => {
  await page.setViewportSize({ width: 1024, height: 700 });
  await openMapWithPlaces(page, user, [ROME_PIZZERIA, PARIS_BAKERY]);
  await page.getByRole('button', { name: 'Forno Luna' }).click();
  await expect(page.getByRole('group', { name: 'Forno Luna' })).toBeVisible();
});

test('each of three places at one position can be opened', async ({ page, user }) => {
  const stalls = ['Stall A', 'Stall B', 'Stall C'].map((name) => ({ ...ROME_PIZZERIA, name }));
  await openMapWithPlaces(page, user, stalls);
  await getMap(page).click();
  await expect(page.getByRole('button', { name: /^Stall/ })).toHaveCount(3);
});

test('markers stay when the map style is unreachable', async ({ page, user }) => {
  await page.route('**/map-styles/*', (route) => route.abort());
  await openMapWithPlaces(page, user, [ROME_PIZZERIA]);
  await expect(page.getByText('Map unavailable')).toBeVisible();
  await expectDrawnCuisines(page, ['pizza']);
});

test('markers stay when tiles fail to load', async ({ page, server, user }) => {
  const style = {
    version: 8,
    sources: { base: { type: 'vector', tiles: [`${server.url}/tiles/{z}/{x}/{y}`] } },
    layers: [{ id: 'water', type: 'fill', source: 'base', 'source-layer': 'water' }],
  };
  await page.route('**/map-styles/*', (route) => route.fulfill({ json: style }));
  await page.route('**/tiles/**', (route) => route.fulfill({ status: 503 }));
  await openMapWithPlaces(page, user, [ROME_PIZZERIA]);
  await expect(page.getByText('Map unavailable')).toBeVisible();
  await expectDrawnCuisines(page, ['pizza']);
});

test.describe('filter chips', () => {
  test.beforeEach(async ({ page, user }) => {
    const [pizzeria, bakery] = await seedPlaces(user, [ROME_PIZZERIA, PARIS_BAKERY]);
    await seedList(user, { name: 'Weekend', places: [bakery] });
    await submitEdits(user, {
      type: 'visit.log',
      visit: buildVisit(pizzeria.providerPlaceId),
      timeZone: 'UTC',
    });
    await page.reload();
  });

  test('Not visited hides visited places', async ({ page }) => {
    await page.getByRole('checkbox', { name: 'Not visited' }).click();
    await expectDrawnCuisines(page, ['bakery']);
  });

  test('Cuisine shows one cuisine', async ({ page }) => {
    await page.getByRole('button', { name: 'Cuisine' }).click();
    await page.getByRole('radio', { name: 'Pizza' }).click();
    await expectDrawnCuisines(page, ['pizza']);
  });

  test('List shows the entries of one list', async ({ page }) => {
    await page.getByRole('button', { name: 'List', exact: true }).click();
    await page.getByRole('radio', { name: 'Weekend' }).click();
    await waitForMap(page, 1);
    await expectDrawnCuisines(page, ['bakery']);
  });
});
