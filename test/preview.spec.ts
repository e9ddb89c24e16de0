import { expect, test } from './support';

test('the app starts, and starts again, with the network cut', async ({ app, page }) => {
  await app.cutNetwork();
  await app.open();
  await app.openTab('Plan');
  await app.restart();
  await expect(page.getByRole('tab', { name: 'Explore' })).toBeVisible();
  expect(await page.evaluate(() => navigator.onLine)).toBe(false);
  expect(app.requests).toEqual([]);
  await expect(page.evaluate((url) => fetch(`${url}/health`), app.apiUrl)).rejects.toThrow('Failed to fetch');
});

test('a wide window shows the app in a phone frame that obeys the panel', async ({ app, page }) => {
  await app.open();
  await page.setViewportSize({ width: 1280, height: 900 });
  await page.goto(new URL('/', page.url()).href);
  await expect(page.getByText('Live data is simulated.')).toBeVisible();
  const phone = page.getByTitle('Periyol on a phone').contentFrame();
  await expect(phone.getByRole('tab', { name: 'Explore' })).toBeVisible();

  await page.getByLabel('Airplane mode').check();
  await expect.poll(() => page.frames()[1]?.evaluate('periyolControls.getState().online')).toBe(false);
});
