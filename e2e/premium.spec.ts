import type { Page } from '@playwright/test';
import { fetchPlan } from '../apps/server/test/app-store';
import { downloadCollection, seedList } from '../apps/server/test/submit-edits';
import type { TestUser } from '../apps/server/test/test-server';
import { expect, test } from './support/fixtures';

function getTrialButton(page: Page) {
  return page.getByRole('button', { name: 'Start 2-week free trial' });
}

async function openListsAtCap(page: Page, user: TestUser) {
  await seedList(user, { name: 'Lunch' });
  await seedList(user, { name: 'Dinner' });
  await page.goto('/my-lists');
  await page.getByRole('button', { name: 'Dinner' }).waitFor();
}

test('acceptance 2: New list opens the Paywall for a free user with two lists', async ({
  page,
  user,
}) => {
  await openListsAtCap(page, user);

  await page.getByRole('button', { name: 'New list' }).click();

  await expect(page).toHaveURL('/paywall');
  await expect(page.getByRole('radio')).toHaveText([/Yearly/, /Quarterly/, /Monthly/]);
});

test('acceptance 12: the trial gives Premium and allows a collaborative list', async ({
  page,
  user,
}) => {
  await page.getByRole('tab', { name: 'Profile' }).click();
  await page.getByRole('button', { name: 'Get Premium' }).click();
  await getTrialButton(page).click();
  await expect(page.getByText(/Premium\s*Active through/)).toBeVisible();

  await page.getByRole('tab', { name: 'Lists' }).click();
  await page.getByRole('button', { name: 'New list' }).first().click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Supper club');
  await page.getByRole('switch', { name: 'Collaborative' }).click();
  await page.getByRole('button', { name: 'Create list' }).click();

  await expect
    .poll(async () => (await downloadCollection(user)).lists)
    .toMatchObject([{ name: 'Supper club', isCollaborative: true }]);
});

test('buying from the list form returns to it with the name kept', async ({ page, user }) => {
  await seedList(user);
  await page.goto('/my-lists');
  await page.getByRole('button', { name: 'New list' }).first().click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Supper club');
  await page.getByRole('switch', { name: 'Collaborative' }).click();

  await getTrialButton(page).click();

  await expect(page).toHaveURL('/my-lists');
  await expect(page.getByRole('textbox', { name: 'Name' })).toHaveValue('Supper club');
});

test('a purchase that never reached the server is recorded at the next launch', async ({
  page,
  user,
}) => {
  await page.goto('/paywall');
  await page.route('**/subscriptions/verify', (route) => route.abort(), { times: 1 });
  await getTrialButton(page).click();
  await page.getByText("We couldn't confirm your purchase yet").waitFor();

  await page.goto('/profile');

  await expect.poll(() => fetchPlan(user)).toBe('premium');
});

test('the Paywall sells nothing while offline', async ({ page, context, user }) => {
  await openListsAtCap(page, user);
  await context.setOffline(true);

  await page.getByRole('button', { name: 'New list' }).click();

  await expect(page.getByRole('heading', { name: "You're offline" })).toBeVisible();
  await expect(getTrialButton(page)).toBeHidden();
});
