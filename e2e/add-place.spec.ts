import { seedCatalog } from '../apps/server/test/seed-catalog';
import { downloadCollection, seedList, seedPlaces } from '../apps/server/test/submit-edits';
import { expect, test } from './support/fixtures';
import { getDrawnCuisines, getMap, waitForMap } from './support/map';
import { signIn } from './support/sign-in';

const RECORD = {
  id: 'test:marisqueira',
  name: 'Marisqueira Farol',
  address: '4 Rua do Cais, Porto',
  lat: 41.14,
  lng: -8.61,
  type: 'seafood',
};

test.use({ permissions: ['geolocation'], geolocation: { latitude: 41.15, longitude: -8.62 } });
test.beforeAll(({ server }) => seedCatalog(server, [RECORD]));

async function searchFor(page, query) {
  await page.getByRole('searchbox', { name: 'Restaurant name' }).fill(query);
}

async function pickRecord(page) {
  await searchFor(page, 'marisqueira far');
  await page.getByRole('button', { name: RECORD.name }).click();
}

function pollCollection(user) {
  return expect.poll(() => downloadCollection(user));
}

test('a place that was just added is in view on the map', async ({ page, user }) => {
  await page.getByRole('button', { name: 'Add' }).click();
  await pickRecord(page);
  await page.getByRole('button', { name: 'Done' }).click();

  await expect.poll(() => getDrawnCuisines(page)).toEqual(['seafood']);
  await pollCollection(user).toMatchObject({
    places: [{ providerPlaceId: RECORD.id, source: 'manual' }],
  });
});

test('the map centres on a place that was just added', async ({ page, server }) => {
  await page.goto('/');
  await signIn(page, server);
  await waitForMap(page, 0);
  await page.getByRole('button', { name: 'Add' }).click();
  await pickRecord(page);
  await page.getByRole('button', { name: 'Done' }).click();
  await waitForMap(page, 1);

  await getMap(page).click();

  await expect(page.getByRole('button', { name: RECORD.name })).toBeVisible();
});

test('going back keeps the note, list and cuisine', async ({ page, user }) => {
  const listId = await seedList(user, { name: 'Porto' });
  await page.goto('/add');
  await pickRecord(page);
  await page.getByRole('textbox', { name: 'Note' }).fill('Order the clams');
  await page.getByRole('radio', { name: 'Porto' }).click();
  await page.getByRole('radio', { name: 'Bar', exact: true }).click();
  await page.getByRole('button', { name: 'Back' }).click();

  await pollCollection(user).toMatchObject({
    places: [{ note: 'Order the clams', cuisine: 'bar' }],
    entries: [{ listId }],
  });
});

test('acceptance 7: adding a saved place again creates no Place and one entry', async ({
  page,
  user,
}) => {
  await seedPlaces(user, [{ providerPlaceId: RECORD.id, name: RECORD.name, note: 'Keep me' }]);
  const listId = await seedList(user);
  await page.goto(`/add?listId=${listId}`);
  await pickRecord(page);

  await expect(page.getByRole('button', { name: 'Log visit' })).toBeVisible();
  await pollCollection(user).toMatchObject({
    places: [{ note: 'Keep me' }],
    entries: [{ listId }],
  });
});

test('a search result joins an earlier pin of the same restaurant', async ({ page, user }) => {
  await seedPlaces(user, [
    { providerPlaceId: 'pin:1', name: 'marisqueira farol', lat: 41.1401, lng: -8.61 },
  ]);
  await page.goto('/add');
  await pickRecord(page);
  await expect(page).toHaveURL('/place?id=pin%3A1');
});

test('a place can be pinned while search is offline', async ({ page, context, user }) => {
  await waitForMap(page, 0);
  await page.getByRole('button', { name: 'Add' }).click();
  await context.setOffline(true);
  await searchFor(page, "Nuno's Pizza");
  await expect(page.getByRole('status').getByText("You're offline")).toBeVisible();
  await page.getByRole('button', { name: "Can't find it?" }).click();
  await page.getByRole('button', { name: 'Use this pin' }).click();
  await page.getByRole('button', { name: 'Done' }).click();
  await context.setOffline(false);

  await pollCollection(user).toMatchObject({
    places: [{ name: "Nuno's Pizza", cuisine: 'pizza', lat: expect.closeTo(41.15) }],
  });
});

test('an area without places says so', async ({ page, context, server }) => {
  await context.setGeolocation({ latitude: -54.8, longitude: -68.3 });
  await page.goto('/add');
  await signIn(page, server);
  await searchFor(page, 'parrilla');
  await expect(page.getByText('No places are loaded for this area yet')).toBeVisible();
});
