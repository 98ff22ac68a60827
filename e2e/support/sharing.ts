import type { Page } from '@playwright/test';
import { collectBrowserErrors } from './browser-errors';
import { test as base } from './fixtures';

/** Adds `friendPage`: a second browser, signed out, with its own cookies and storage. */
export const test = base.extend<{ friendPage: Page }>({
  friendPage: async ({ browser, browserErrors }, use) => {
    const context = await browser.newContext();
    await collectBrowserErrors(context, browserErrors);
    await use(await context.newPage());
    await context.close();
  },
});

export async function submitDisplayName(page: Page, displayName: string) {
  await page.getByRole('textbox', { name: 'Display name' }).fill(displayName);
  await page.getByRole('button', { name: 'Continue' }).click();
}

/** Presses "Copy link" in the open sheet, and returns the clipboard's text. */
export async function copyLink(page: Page) {
  await page.context().grantPermissions(['clipboard-read', 'clipboard-write']);
  await page.getByRole('button', { name: 'Copy link' }).click();
  await page.getByRole('button', { name: 'Link copied' }).waitFor();
  return page.evaluate<string>('navigator.clipboard.readText()');
}
