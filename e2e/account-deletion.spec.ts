import type { Page } from '@playwright/test';
import { seedList } from '../apps/server/test/submit-edits';
import { expect, test } from './support/fixtures';

async function deleteAccount(page: Page) {
  await page.getByRole('tab', { name: 'Profile' }).click();
  await page.getByRole('button', { name: 'Delete account' }).click();
  await page
    .getByRole('dialog')
    .filter({ hasText: "This doesn't cancel a Premium subscription" })
    .getByRole('button', { name: 'Delete account' })
    .click();
  await page.getByText('Your account was deleted.').waitFor();
}

test("deleting the account ends its other devices' sessions", async ({ page, user }) => {
  await deleteAccount(page);
  expect((await user.get('/me')).status).toBe(401);
});

test('deleting the account erases its data from the device', async ({ page, user }) => {
  await seedList(user, { name: 'Anniversary' });
  await page.goto('/my-lists');
  await page.getByRole('button', { name: 'Anniversary' }).waitFor();

  await deleteAccount(page);

  const storedData = await page.evaluate(() => JSON.stringify(localStorage));
  expect(storedData).not.toMatch(new RegExp(`Anniversary|${user.id}|${user.email}`));
});
