import type { Page } from '@playwright/test';
import { generateEmail, type TestServer } from '../../apps/server/test/test-server';

export async function submitEmail(page: Page, email: string) {
  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  await page.getByRole('button', { name: 'Email me a code' }).click();
}

/** A complete code submits itself. */
export async function submitCode(page: Page, code: string) {
  await getCodeField(page).fill(code);
}

export function getCodeField(page: Page) {
  return page.getByRole('textbox', { name: 'Code' });
}

/** Completes the sign-in screen that `page` shows, and returns an API client for the same user. */
export async function signIn(page: Page, server: TestServer, email = generateEmail()) {
  await submitEmail(page, email);
  await getCodeField(page).waitFor();
  await submitCode(page, server.mailer.getLatestCode(email));
  await getCodeField(page).waitFor({ state: 'detached' });
  return server.signIn(email);
}
