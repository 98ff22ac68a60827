import type { Page } from '@playwright/test';
import { seedList } from '../apps/server/test/submit-edits';
import { expect, test } from './support/fixtures';

test.beforeEach(async ({ page, user }) => {
  await page.goto(`/list/${await seedList(user)}`);
  await page.getByRole('button', { name: 'Edit list' }).click();
});

async function dragSheetDown(page: Page) {
  await page.getByRole('heading', { name: 'Edit list' }).hover();
  await page.mouse.down();
  await page.mouse.move(195, 840, { steps: 5 });
  await page.mouse.up();
}

test('dragging a sheet down closes it', async ({ page }) => {
  await dragSheetDown(page);

  await expect(page.getByRole('dialog')).toHaveCount(0);
});

test('a sheet with typed text comes back to ask before discarding it', async ({ page }) => {
  await page.getByRole('textbox', { name: 'Name' }).fill('Rome');

  await dragSheetDown(page);

  await expect(page.getByRole('button', { name: 'Discard' })).toBeInViewport();
});
