import { expect, type Page } from '@playwright/test';

export const INSTALL_TIME = { timeout: 90_000 };

/** From any tab: downloads or updates the offline pack in Settings, and comes back. */
export async function installPack(page: Page) {
  await page.getByRole('button', { name: 'Settings', exact: true }).click();
  await page.getByRole('button', { name: /^(Download|Update) offline pack/ }).click();
  await expect(page.getByText('Ready offline')).toBeVisible(INSTALL_TIME);
  await page.getByRole('button', { name: 'Back', exact: true }).click();
}
