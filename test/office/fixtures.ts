import { devices, type Page } from '@playwright/test';
import { expect, test as withPhone } from '../support';
import { signIn } from './editor';

export const test = withPhone.extend<{ adminUrl: string; office: Page }>({
  adminUrl: ({ backend }, provide) => provide(`${backend.url}/admin/`),

  /** A desktop browser, signed in to this test's own backend. */
  async office({ browser, adminUrl }, provide) {
    const desktop = await browser.newContext(devices['Desktop Chrome']);
    const crashes: Error[] = [];
    desktop.on('weberror', (crash) => crashes.push(crash.error()));
    const page = await desktop.newPage();
    await page.goto(adminUrl);
    await signIn(page);
    await expect(page.getByRole('heading', { name: 'To do' })).toBeVisible();
    await provide(page);
    await desktop.close();
    expect(crashes).toEqual([]);
  },
});
