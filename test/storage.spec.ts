import { expect, test } from './support';

async function addReadyPlan(app, page) {
  await app.openTab('Plan');
  await page.getByRole('button', { name: /^Add/ }).first().click();
}

test('slow storage loses no route, language or install id, and First run never flashes', async ({
  app,
  page,
}) => {
  await app.open();
  await addReadyPlan(app, page);
  await page.getByRole('button', { name: 'Settings' }).click();
  await page.getByRole('radio', { name: 'Türkçe' }).click();
  await expect(page.getByRole('heading', { name: 'Ayarlar' })).toBeVisible();
  const before = [await app.stored('settings'), await app.stored('routes')];
  expect(JSON.stringify(before)).toContain('classic-first-day');

  await app.setControls({ storageDelayMs: 2000 });
  await page.addInitScript(() => {
    new MutationObserver(() => {
      window.sawFirstRun ||= /Start exploring|Keşfetmeye başla/.test(document.body?.textContent);
    }).observe(document, { childList: true, subtree: true });
  });
  await app.restart();
  await app.openTab('Turlar');
  await expect.poll(() => app.stored('lastValues')).not.toBeNull();

  expect([await app.stored('settings'), await app.stored('routes')]).toEqual(before);
  expect(await page.evaluate(() => window.sawFirstRun)).toBe(false);
});

test('unreadable routes are reported and kept, while new ones still save', async ({ app, page }) => {
  const damaged = '{"version":1,"data":{"routes":[{"name":"Honeymo';
  await app.open({ stores: { routes: damaged } });
  await addReadyPlan(app, page);
  await expect(page.getByRole('alert')).toContainText('Some saved data could not be read');
  await expect
    .poll(() => page.evaluate(() => localStorage['periyol.routes.spare']))
    .toContain('classic-first-day');
  expect(await page.evaluate(() => localStorage['periyol.routes'])).toBe(damaged);
});

test('full storage is reported, and the change is saved once there is room', async ({ app, page }) => {
  await app.open({ controls: { storageFull: true } });
  await addReadyPlan(app, page);
  await page.getByRole('button', { name: 'Safety' }).click();
  await expect(page.getByRole('button', { name: 'Call 112', exact: true })).toBeVisible();
  await expect(page.getByRole('alert')).toContainText('Your last change is not saved');

  await app.setControls({ storageFull: false });
  await page.getByRole('button', { name: 'Try again' }).click();
  await expect(page.getByRole('alert')).toHaveCount(0);
  expect(JSON.stringify(await app.stored('routes'))).toContain('classic-first-day');
});
