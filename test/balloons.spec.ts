import type { Page } from '@playwright/test';
import { greenDawn, KINDS_OF_DAY, readPage, revocation } from '../backend/test/balloons/days';
import { readProvidersNow } from '../dev/readProvidersNow';
import { expect, test, type AppDriver } from './support';

const shown = (page: Page, text: string) => page.getByText(text, { exact: true }).last();
const flagsOf = (page: Page) =>
  page.getByRole('group', { name: 'This morning' }).getByText(/^(Green|Yellow|Red|Pending|Unknown)$/);
const statusRequests = (app: AppDriver) =>
  app.requests.map((request) => request.url()).filter((url) => url.includes('/balloon-status'));

async function openBalloons(app: AppDriver) {
  await app.open();
  await app.openTab('Balloons');
}

for (const [name, sightings] of Object.entries(KINDS_OF_DAY)) {
  test(`from page to screen: ${name}`, async ({ app, backend, page }) => {
    for (const sighting of sightings) {
      await readPage(backend, sighting);
      await openBalloons(app);
      await expect(shown(page, sighting.headline)).toBeVisible();
      await expect(flagsOf(page)).toHaveText(sighting.flags, { ignoreCase: true });
    }
  });
}

test('acceptance 05 a status last updated 30 hours ago reads unknown', async ({ app, backend, page }) => {
  await readPage(backend, greenDawn);
  await openBalloons(app);
  await expect(flagsOf(page)).toHaveText(['Green', 'Green', 'Green']);

  await app.setControls({ online: false });
  await app.setClock('2026-11-10T09:39:00Z');
  await app.restart();
  await app.openTab('Balloons');
  await expect(page.getByText(/You are offline\. Last updated 9 Nov, 06:/)).toBeVisible();
  await expect(flagsOf(page)).toHaveText(['Unknown', 'Unknown', 'Unknown']);

  await app.setControls({ online: true });
  await expect(page.getByRole('img', { name: '9 Nov: Green' })).toBeVisible();
  await expect(flagsOf(page)).toHaveText(['Unknown', 'Unknown', 'Unknown']);
});

for (const timezoneId of ['Asia/Seoul', 'America/Los_Angeles', 'Europe/Istanbul']) {
  test.describe(`on a phone in ${timezoneId}`, () => {
    test.use({ timezoneId });

    test("the day and its times are Cappadocia's", async ({ app, backend, page }) => {
      backend.clock.set('2027-05-10T16:00:00Z');
      await readProvidersNow(backend.context, backend.standIns);
      await openBalloons(app);

      await expect(page.getByText(/MONDAY,? 10 MAY · OFFICIAL/)).toBeVisible();
      await expect(page.getByText('checked 19:00').last()).toBeVisible();
      await expect(flagsOf(page)).toHaveText(['Green', 'Green', 'Green']);
      expect(statusRequests(app)[0]).toContain('date=2027-05-10');
    });
  });
}

test('an open screen learns of a revoked green within a minute', async ({ app, backend, page }) => {
  await page.clock.install();
  await readPage(backend, greenDawn);
  await openBalloons(app);
  await expect(shown(page, greenDawn.headline)).toBeVisible();

  await readPage(backend, revocation);
  await page.clock.fastForward('01:00');
  await expect(shown(page, revocation.headline)).toBeVisible();
});

test('the outlook is rated, warned about and marked as not official', async ({ app, backend, page }) => {
  backend.standIns.openMeteo.controls.overrides = { wind_speed_10m: 9, wind_gusts_10m: 41, precipitation: 0 };
  backend.standIns.slotAuthority.controls.day = 'redTomorrow';
  backend.clock.set('2027-05-10T16:00:00Z');
  await readProvidersNow(backend.context, backend.standIns);
  await openBalloons(app);

  await expect(page.getByRole('radio', { name: 'Tomorrow Red Marginal' })).toBeChecked();
  for (const text of ['Not official', 'Strong gusts', '41 km/h', 'Forecasts do not confirm flights']) {
    await expect(shown(page, text)).toBeVisible();
  }
  await app.screenshot('balloons-red-for-tomorrow', 1500);
  await page.getByRole('link', { name: 'Open the official page' }).click();
  await expect.poll(app.handovers).toContainEqual({
    kind: 'link',
    url: 'https://shmkapadokya.kapadokya.edu.tr/',
  });
});

test('offline from the start: no request, but sunrise and viewpoints', async ({ app, page }) => {
  await app.cutNetwork();
  await app.open({ now: greenDawn.at });
  await app.openTab('Balloons');

  await expect(page.getByRole('status').filter({ hasText: 'Needs internet' })).toBeVisible();
  await expect(shown(page, '07:15')).toBeVisible();
  await expect(shown(page, 'Be there by 06:45')).toBeVisible();
  await page.getByRole('button', { name: 'Love Valley Viewpoint' }).click();
  await expect(page.getByRole('button', { name: 'Directions' })).toBeVisible();
  expect(app.requests).toEqual([]);
});
