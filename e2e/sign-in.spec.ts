import { generateEmail } from '../apps/server/test/test-server';
import { expect, test } from './support/fixtures';
import { getCodeField, signIn, submitCode, submitEmail } from './support/sign-in';

test('the session survives a reload', async ({ page, server }) => {
  await page.goto('/');
  await signIn(page, server);
  await page.reload();
  await expect(page.getByRole('tab', { name: 'Profile' })).toBeVisible();
});

test('a wrong code is explained', async ({ page }) => {
  await page.goto('/');
  await submitEmail(page, generateEmail());
  await submitCode(page, '00000000');
  await expect(page.getByRole('alert')).toHaveText('That code is wrong or has expired');
});

test('an unreachable backend is explained', async ({ page }) => {
  await page.goto('/');
  await page.route('**/auth/**', (route) => route.abort());
  await submitEmail(page, generateEmail());
  await expect(page.getByRole('alert')).toHaveText("Can't sign in right now");
});

test('a link opened while signed out survives a restart during sign-in', async ({
  page,
  server,
}) => {
  const email = generateEmail();
  await page.goto('/profile');
  await submitEmail(page, email);
  await getCodeField(page).waitFor();

  await page.goto('/');
  await submitCode(page, server.mailer.getLatestCode(email));

  await expect(page).toHaveURL('/profile');
});

test('sign-in does not redirect to another site', async ({ page, server }) => {
  await page.goto('/sign-in?returnPath=//other.invalid');
  await signIn(page, server);
  await expect(page).toHaveURL('/');
});
