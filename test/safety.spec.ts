import { expect, test } from './support';

const IN_A_VALLEY = { lat: 38.65, lon: 34.84, accuracyM: 8 };

const tap = (page, name) => page.getByRole('button', { name, exact: true }).click();

test('acceptance 10: with location denied, "I\'m lost" says so and links to settings, and 112 opens the dialler', async ({
  app,
  page,
}) => {
  await app.open({ controls: { locationPermission: 'denied' } });
  await tap(page, 'Safety');
  await expect(page.getByRole('heading', { name: "I'm lost" })).toBeVisible();
  await expect(page.getByText('Location off')).toBeVisible();
  await tap(page, 'Open phone settings');
  await tap(page, 'Call 112');

  await expect(page.getByText('Periyol does not dispatch help')).toBeVisible();
  await expect.poll(app.handovers).toEqual([{ kind: 'settings' }, { kind: 'link', url: 'tel:112' }]);
});

test('a phone with no dialler shows 112 in large type', async ({ app, page }) => {
  await app.open({ controls: { missing: ['dialler'] } });
  await tap(page, 'Safety');
  await tap(page, 'Call 112');
  await expect(page.getByRole('alert').getByText('112', { exact: true })).toHaveCSS('font-size', '96px');
});

test('an old fix is called last known, with its time, age and accuracy, on screen and in the message', async ({
  app,
  page,
}) => {
  await app.open({ controls: { position: IN_A_VALLEY } });
  await tap(page, 'Safety');
  await app.setClock('2027-05-10T11:00:00Z');
  await tap(page, 'Show my location');
  await expect(page.getByText('±8 m · just now')).toBeVisible();

  await app.setControls({ position: null });
  await app.setClock('2027-05-10T11:25:30Z');
  const lastKnown = 'Last known position, from 14:00 Türkiye time (25 minutes ago)';
  await expect(page.getByText(lastKnown)).toBeVisible();
  await expect(page.getByText('±8 m · 25 minutes ago')).toBeVisible();
  await tap(page, 'Share location');

  await expect
    .poll(async () => (await app.handovers()).at(-1)?.text?.split('\n'))
    .toEqual([
      `${lastKnown} · ±8 m`,
      'Latitude: 38.65000',
      'Longitude: 34.84000',
      'Nearest town in the guide: Göreme, 1.3 km south-west in a straight line',
      'https://www.google.com/maps/search/?api=1&query=38.65000,34.84000',
    ]);
});

test('with no fix after 30 seconds it says so, and a late fix shows by itself', async ({ app, page }) => {
  await app.open({
    now: '2027-05-10T11:00:00Z',
    controls: { locationPermission: 'granted', position: null },
  });
  await tap(page, 'Safety');
  await expect(page.getByText('Finding your position')).toBeVisible();

  await app.setClock('2027-05-10T11:02:00Z');
  await expect(page.getByText('No position yet')).toBeVisible();
  await expect(page.getByText('Latitude')).toHaveCount(0);
  await tap(page, 'Call 112');
  await expect.poll(app.handovers).toEqual([{ kind: 'link', url: 'tel:112' }]);

  await app.setControls({ position: IN_A_VALLEY });
  await expect(page.getByText('38.65000')).toBeVisible();
});

test('far from Cappadocia, no town is called near', async ({ app, page }) => {
  await app.open({
    controls: { locationPermission: 'granted', position: { lat: 37.5665, lon: 126.978, accuracyM: 20 } },
  });
  await tap(page, 'Safety');
  await expect(page.getByText('Outside the area that this guide covers')).toBeVisible();
});

test('a help phrase is spoken in Turkish and shown large', async ({ app, page }) => {
  await app.open();
  await tap(page, 'Safety');
  await page.getByRole('button', { name: /^Ambulans çağırın/ }).click();
  await expect(page.getByRole('heading', { name: 'Show this' })).toBeVisible();
  await expect.poll(app.handovers).toEqual([{ kind: 'speech', text: 'Ambulans çağırın', language: 'tr' }]);
});

test.describe('when a screen crashes', () => {
  test.use({ expectedErrors: /broken on purpose/ });

  test('it still offers 112, and can be tried again', async ({ app, page }) => {
    await app.open();
    await expect(page.getByRole('button', { name: 'Uçhisar Castle' }).first()).toBeVisible();
    await page.evaluate(() => {
      const { toLocaleUpperCase } = String.prototype;
      String.prototype.toLocaleUpperCase = function (locale) {
        if (!window.mended && this.includes('Castle')) throw new Error('broken on purpose');
        return toLocaleUpperCase.call(this, locale);
      };
    });
    await page.getByRole('button', { name: 'Uçhisar Castle' }).first().click();
    await tap(page, 'Call 112');
    await expect.poll(app.handovers).toEqual([{ kind: 'link', url: 'tel:112' }]);

    await page.evaluate(() => (window.mended = true));
    await tap(page, 'Try again');
    await expect(page.getByRole('heading', { name: 'Uçhisar Castle' })).toBeVisible();
  });
});

test.describe("when the app's words fail to load", () => {
  test.use({ expectedErrors: /Failed to load|Loading module/ });

  test('112 can still be called', async ({ app, page }) => {
    await page.route('**/js/web/en-*', (route) => route.abort());
    await app.open();
    await tap(page, '112');
    await expect.poll(app.handovers).toEqual([{ kind: 'link', url: 'tel:112' }]);
  });
});
