import type { Page } from '@playwright/test';
import { readProvidersNow } from '../dev/readProvidersNow';
import { expect, test, type AppDriver } from './support';

const weatherCalls = (app: AppDriver) => app.requests.filter((request) => request.url().includes('/weather'));

async function openTool(app: AppDriver, page: Page, name: string) {
  await app.openTab('Tools');
  await page.getByRole('button', { name }).click();
}

test.beforeEach(({ backend }) => readProvidersNow(backend.context, backend.standIns));

test('Weather shows each area, and offline keeps the last value with its time', async ({ app, page }) => {
  await app.open();
  await openTool(app, page, 'Weather');
  await expect(page.getByRole('img', { name: /^Low .*, high / })).toHaveCount(3);
  await page.getByRole('radio', { name: 'Avanos' }).click();
  await expect(page.getByText('Avanos · 09:00')).toBeVisible();
  await expect(page.getByRole('link', { name: 'Weather data by Open-Meteo' })).toBeVisible();

  await app.cutNetwork();
  await app.setClock('2027-05-11T06:00:00Z');
  await app.restart();
  await openTool(app, page, 'Weather');
  await expect(page.getByText('You are offline. Last updated 10 May, 09:00.')).toBeVisible();
  await expect(page.getByRole('img', { name: /^Low .*, high / })).toHaveCount(2);
  expect(weatherCalls(app)).toHaveLength(2);
  await app.screenshot('weather-offline');
});

test('a call that cannot connect is retried twice, and then when the user asks', async ({ app, page }) => {
  await page.route('**/weather?*', (route) => route.abort(), { times: 3 });
  await app.open();
  await openTool(app, page, 'Weather');
  await expect(page.getByText('The server could not be reached.')).toBeVisible();
  expect(weatherCalls(app)).toHaveLength(3);

  await page.getByRole('button', { name: 'Try again' }).click();
  await expect(page.getByText('Göreme · 09:00')).toBeVisible();
});

test('a slow call gives up after 15 seconds', async ({ app, page }) => {
  await page.clock.install();
  await page.route('**/weather?*', () => undefined);
  await app.open();
  await openTool(app, page, 'Weather');
  await expect.poll(() => weatherCalls(app)).toHaveLength(1);

  await page.clock.fastForward('15');
  await expect(page.getByText('The server took too long to answer.')).toBeVisible();
  expect(weatherCalls(app)).toHaveLength(1);
});

test.describe('with no weather server', () => {
  test.use({ backendEnv: { OPEN_METEO_URL: '' } });

  test('the refusal gets a short reason and no retry', async ({ app, page }) => {
    await app.open();
    await openTool(app, page, 'Weather');
    await expect(page.getByText('This service is switched off at present.')).toBeVisible();
    expect(weatherCalls(app)).toHaveLength(1);
    await app.screenshot('weather-refused');
  });
});

test('the converter works both ways, with the decimals of each currency', async ({ app, page }) => {
  await app.open();
  await openTool(app, page, 'converter');
  await page.getByLabel('Amount in TRY').fill('650');
  await expect(page.getByText('€16.25')).toBeVisible();
  await app.screenshot('converter');

  for (const [code, amount] of Object.entries({ KRW: '₩21,060', JPY: '¥2,283', KWD: 'KWD 4.628' })) {
    await page.getByRole('button', { name: 'Lira prices are also shown' }).click();
    await page.getByRole('radio', { name: code }).click();
    await expect(page.getByText(amount)).toBeVisible();
  }

  await page.getByRole('button', { name: 'Swap currencies' }).click();
  await page.getByLabel('Amount in KWD').fill('4.628');
  await expect(page.getByText('650 TL')).toBeVisible();
  await page.getByLabel('Amount in KWD').fill('4x');
  await expect(page.getByRole('alert')).toContainText('Enter a number');
});

test('a rate fetched 24 hours ago converts nothing', async ({ app, page }) => {
  await app.open({ now: '2027-05-11T06:00:00Z' });
  await openTool(app, page, 'converter');
  await expect(page.getByText('rate unavailable')).toBeVisible();
  await expect(page.getByText('100 TL')).toBeVisible();
  await expect(page.getByText('€2.50')).toHaveCount(0);
});
