import { expect, type Page } from '@playwright/test';
import { TEST_EDITOR } from '../../dev/seed/testEditor';

export function press(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true }).click();
}

export function confirm(page: Page, name: string) {
  return page.getByRole('dialog').getByRole('button', { name }).click();
}

export async function signIn(page: Page, password = TEST_EDITOR.password) {
  await page.getByLabel('Email').fill(TEST_EDITOR.email);
  await page.getByLabel('Password').fill(password);
  await press(page, 'Sign in');
}

export async function saveDraft(page: Page) {
  await press(page, 'Save draft');
  await expect(page.getByText('Saved, not published')).toBeVisible();
}

export async function publish(page: Page, note: string) {
  await page.getByRole('link', { name: 'Review and publish' }).click();
  await page.getByLabel('Note for the history').fill(note);
  await press(page, 'Publish 1 change');
  await expect(page.getByText(/Edition \d+ is published/)).toBeVisible();
}
