import type { Page } from '@playwright/test';
import { pushSubscriptions } from '../backend/src/models/push';
import type { TestBackend } from '../backend/test/support';
import { readProvidersNow } from '../dev/readProvidersNow';
import { expect, test, type AppDriver } from './support';

const evening = (page: Page) => page.getByRole('switch', { name: 'Evening outlook' });
const morning = (page: Page) => page.getByRole('switch', { name: 'Morning decision' });
const scheduled = (page: Page) =>
  page.evaluate(() => window.periyolNotifications?.getState().scheduled ?? []);
const subscribedLanguages = async ({ db }: TestBackend) =>
  (await db.select().from(pushSubscriptions)).map(({ lang }) => lang);

async function openSettings(app: AppDriver, page: Page, options: Parameters<AppDriver['open']>[0] = {}) {
  await app.open({ controls: { notificationPermission: 'granted' }, ...options });
  await page.getByRole('button', { name: 'Settings' }).click();
}

test('acceptance 06 a denied permission turns the switch back off, with a note', async ({
  app,
  backend,
  page,
}) => {
  for (const toggle of [evening(page), morning(page)]) {
    await openSettings(app, page, { controls: { notificationPermission: 'unasked' } });
    await expect(toggle).not.toBeChecked();
    await toggle.click();
    await expect(page.getByText('Your phone will ask')).toBeVisible();
    await app.setControls({ notificationPermission: 'denied' });
    await page.getByRole('button', { name: 'Continue' }).click();

    await expect(page.getByRole('alert')).toContainText('Notifications are not allowed');
    await expect(toggle).not.toBeChecked();
    expect([await scheduled(page), await subscribedLanguages(backend)]).toEqual([[], []]);
  }
  await app.screenshot('alerts-denied', 1200);
});

test.describe('on a phone in Seoul', () => {
  test.use({ timezoneId: 'Asia/Seoul' });

  test('there is one evening alert a day, at 20:00 in Cappadocia', async ({ app, backend, page }) => {
    await readProvidersNow(backend.context, backend.standIns);
    await openSettings(app, page);
    for (const count of [14, 0, 14, 0, 14]) {
      await evening(page).click();
      await expect.poll(() => scheduled(page)).toHaveLength(count);
    }

    await expect
      .poll(async () => (await scheduled(page)).slice(0, 2))
      .toMatchObject([
        {
          at: Date.parse('2027-05-10T17:00:00Z'),
          body: expect.stringMatching(/as of 09:00: \w+ \(not official\)/),
        },
        {
          at: Date.parse('2027-05-11T17:00:00Z'),
          body: expect.stringMatching(/^Sunrise is at 05:\d\d\. Open/),
        },
      ]);
  });
});

test('the morning alert follows the language, and a tap opens Balloons', async ({ app, backend, page }) => {
  await openSettings(app, page);
  await morning(page).click();
  await expect.poll(() => subscribedLanguages(backend)).toEqual(['en']);
  await page.getByRole('radio', { name: 'Türkçe' }).click();
  await expect.poll(() => subscribedLanguages(backend)).toEqual(['tr']);

  await page.evaluate(() => window.periyolNotifications?.setState({ taps: 1 }));
  await expect(page.getByRole('tab', { name: 'Balonlar', selected: true })).toBeVisible();
});

test('turned off with no signal, the token is removed once there is one', async ({ app, backend, page }) => {
  await openSettings(app, page, { settings: { notifyMorning: true } });
  await expect.poll(() => subscribedLanguages(backend)).toEqual(['en']);
  await app.setControls({ online: false });
  await morning(page).click();
  await expect.poll(() => app.stored('settings')).toMatchObject({ notifyMorning: false });

  await app.restart();
  await app.setControls({ online: true });
  await expect.poll(() => subscribedLanguages(backend)).toEqual([]);
});

for (const [controls, note] of [
  [{ online: false }, 'You are offline.'],
  [{ missing: ['push'] as string[] }, 'could not sign up for pushes'],
] as const) {
  test(`the morning alert stays off and says "${note}"`, async ({ app, page }) => {
    await openSettings(app, page, { controls: { notificationPermission: 'granted', ...controls } });
    await morning(page).click();
    await expect(page.getByRole('group', { name: 'Balloon alerts' })).toContainText(note);
    await expect(morning(page)).not.toBeChecked();
  });
}

test('a permission taken away turns both switches off', async ({ app }) => {
  await app.open({
    settings: { notifyEvening: true, notifyMorning: true },
    controls: { notificationPermission: 'denied' },
  });
  await expect
    .poll(() => app.stored('settings'))
    .toMatchObject({ notifyEvening: false, notifyMorning: false });
});
