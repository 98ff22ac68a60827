import { seedPlaces } from '../apps/server/test/submit-edits';
import { PRODUCTION_APP_DIRECTORY } from './support/build-apps';
import { expect, test } from './support/fixtures';
import { getDrawnCuisines } from './support/map';
import { getNoteField, getServerNotes, openPlace, saveNote } from './support/notes';

test.use({ webAppDirectory: PRODUCTION_APP_DIRECTORY });

test('the production app reopens offline with its map and its unsent edit', async ({
  context,
  page,
  user,
}) => {
  const [{ providerPlaceId }] = await seedPlaces(user, [{ cuisine: 'pizza' }]);
  await openPlace(page, providerPlaceId);
  await page.waitForFunction(() => navigator.serviceWorker.controller !== null);
  await context.setOffline(true);
  await saveNote(page, 'Book ahead');
  await page.close();

  const reopenedPage = await context.newPage();
  await reopenedPage.goto('/');
  await expect.poll(() => getDrawnCuisines(reopenedPage)).toContain('pizza');
  await openPlace(reopenedPage, providerPlaceId);
  await expect(getNoteField(reopenedPage)).toHaveValue('Book ahead');
  expect(await getServerNotes(user)).toEqual(['']);

  await context.setOffline(false);
  await expect.poll(() => getServerNotes(user)).toEqual(['Book ahead']);
});
