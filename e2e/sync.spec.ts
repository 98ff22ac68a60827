import type { Page } from '@playwright/test';
import { seedPlaces, submitEdits } from '../apps/server/test/submit-edits';
import { expect, test } from './support/fixtures';
import { getNoteField, getServerNotes, openPlace, saveNote } from './support/notes';
import { signIn } from './support/sign-in';

const providerPlaceId = 'p_sole';

test.beforeEach(async ({ page, user }) => {
  await seedPlaces(user, [{ providerPlaceId, name: 'Trattoria Sole' }]);
  await openPlace(page, providerPlaceId);
});

function clickButton(page: Page, name: string) {
  return page.getByRole('button', { name, exact: true }).click();
}

async function startSignOut(page: Page) {
  await clickButton(page, 'Back');
  await page.getByRole('tab', { name: 'Profile' }).click();
  await clickButton(page, 'Sign out');
}

test('acceptance 11: a note edited offline shows at once and syncs after reconnecting', async ({
  context,
  page,
  user,
}) => {
  await context.setOffline(true);
  await saveNote(page, 'Book ahead');

  await expect(page.getByRole('button', { name: 'Save note' })).toBeHidden();
  await expect(getNoteField(page)).toHaveValue('Book ahead');
  expect(await getServerNotes(user)).toEqual(['']);

  await context.setOffline(false);
  await expect.poll(() => getServerNotes(user)).toEqual(['Book ahead']);
});

test('cached data stays readable when the backend is down', async ({ page }) => {
  await page.route('**/sync', (route) => route.fulfill({ status: 502, body: 'Bad Gateway' }));
  await page.reload();

  await expect(page.getByText('12 Via Roma, Rome')).toBeVisible();
});

test('two offline tabs lose no edit', async ({ context, page, user }) => {
  const [otherPlace] = await seedPlaces(user, [{ name: 'Osteria Luna' }]);
  const otherTab = await context.newPage();
  await openPlace(otherTab, otherPlace.providerPlaceId);
  await context.setOffline(true);
  await saveNote(page, 'First tab');
  await saveNote(otherTab, 'Second tab');
  await otherTab.close();
  await context.setOffline(false);

  await expect.poll(() => getServerNotes(user)).toEqual(['First tab', 'Second tab']);
});

test('a refused note says why, and its text stays until it is discarded', async ({
  context,
  page,
  user,
}) => {
  await context.setOffline(true);
  await saveNote(page, 'Book ahead');
  await submitEdits(user, { type: 'place.delete', providerPlaceIds: [providerPlaceId] });
  await context.setOffline(false);
  await expect(page.getByRole('listitem').filter({ hasText: 'Change not saved' })).toContainText(
    'This place is no longer saved',
  );

  await clickButton(page, 'Review');
  await expect(page.getByText('Book ahead')).toBeVisible();
  await clickButton(page, 'Discard');
  await expect(page.getByText('Book ahead')).toBeHidden();
});

test('Undo brings a deleted place back', async ({ page }) => {
  await clickButton(page, 'Delete place');
  await clickButton(page, 'Delete');
  await expect(page.getByText('Save your first place')).toBeVisible();
  await clickButton(page, 'Undo');

  await expect(page.getByRole('group', { name: 'Map with 1 place' })).toBeVisible();
});

test('signing out with an unsent edit asks first, and ends the session on reconnecting', async ({
  context,
  page,
}) => {
  await context.setOffline(true);
  await saveNote(page, 'Book ahead');
  await startSignOut(page);
  await expect(page.getByText('Discard 1 unsent change?')).toBeVisible();
  await clickButton(page, 'Discard and sign out');
  await expect(page.getByRole('textbox', { name: 'Email' })).toBeVisible();

  await context.setOffline(false);
  await expect.poll(() => context.cookies()).toEqual([]);
});

test('after a sign-out, no tab or storage has anything of the account', async ({
  context,
  page,
  server,
  user,
}) => {
  const otherTab = await context.newPage();
  await openPlace(otherTab, providerPlaceId);
  await startSignOut(page);
  await expect(otherTab.getByRole('textbox', { name: 'Email' })).toBeVisible();
  expect(JSON.stringify(await context.storageState())).not.toContain(user.id);

  await signIn(page, server);
  await expect(page.getByText('Save your first place')).toBeVisible();
});
