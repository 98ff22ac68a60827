import type { Page } from '@playwright/test';
import { downloadCollection } from '../../apps/server/test/submit-edits';
import type { TestUser } from '../../apps/server/test/test-server';

export function getNoteField(page: Page) {
  return page.getByRole('textbox', { name: 'Note', exact: true });
}

export async function openPlace(page: Page, providerPlaceId: string) {
  await page.goto(`/place?id=${providerPlaceId}`);
  await getNoteField(page).waitFor();
}

export async function saveNote(page: Page, note: string) {
  await getNoteField(page).fill(note);
  await page.getByRole('button', { name: 'Save note' }).click();
}

export async function getServerNotes(user: TestUser) {
  return (await downloadCollection(user)).places.map((place) => place.note).sort();
}
