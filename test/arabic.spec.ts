import { pin, routeOf } from '../packages/shared/test/planner/fixtures';
import { expectStops, swipe } from './planner/steps';
import { expect, test } from './support';
import { wordsOf } from './support/words';

const { t } = wordsOf('ar');

async function firstTabIsOnTheRight(page) {
  const [first, last] = await Promise.all(
    [0, 5].map((index) => page.getByRole('tab').nth(index).boundingBox()),
  );
  return first.x > last.x;
}

test('Arabic mirrors the layout at once, outlives a restart, and mirrors back for English', async ({
  app,
  page,
}) => {
  await app.open({ firstRun: true });
  await page.getByRole('radio', { name: 'العربية' }).click();
  await page.getByRole('button', { name: t('settings.currency.why') }).click();
  await page.getByRole('radio', { name: 'SAR' }).click();
  await page.getByRole('button', { name: t('settings.welcome.start') }).click();
  await expect.poll(() => firstTabIsOnTheRight(page)).toBe(true);

  await app.restart();
  await expect.poll(() => firstTabIsOnTheRight(page)).toBe(true);
  await page.getByRole('button', { name: t('settings.title') }).click();
  await page.getByRole('radio', { name: 'English' }).click();
  await page.getByRole('button', { name: 'Back' }).click();
  await expect.poll(() => firstTabIsOnTheRight(page)).toBe(false);
  await expect.poll(() => app.stored('settings')).toMatchObject({ lang: 'en', homeCurrency: 'SAR' });
});

test('in Arabic, coordinates are labelled and read left to right, and the link is plain ASCII', async ({
  app,
  page,
}) => {
  const position = { lat: 38.6431, lon: 34.8289, accuracyM: 8 };
  await app.open({ settings: { lang: 'ar' }, controls: { locationPermission: 'granted', position } });
  await page.getByRole('button', { name: t('safety.title') }).click();
  await expect(page.getByText('38.64310')).toHaveCSS('direction', 'ltr');
  await page.getByRole('button', { name: t('safety.lost.share') }).click();

  const lines = (await app.handovers()).at(-1).text.split('\n');
  expect(lines.slice(1, 3)).toEqual([
    `${t('safety.lost.latitude')}: 38.64310`,
    `${t('safety.lost.longitude')}: 34.82890`,
  ]);
  expect(lines.at(-1)).toBe('https://www.google.com/maps/search/?api=1&query=38.64310,34.82890');
});

test('in Arabic, a swipe to the right removes a stop and one to the left does not', async ({ app, page }) => {
  const route = routeOf([[pin('Arch', 38.64), pin('Bridge', 38.65)]]);
  // The swipe starts at the card's right edge, so it needs room beyond the column.
  await page.setViewportSize({ width: 1100, height: 844 });
  await app.open({ settings: { lang: 'ar' }, stores: { routes: { version: 1, data: [route] } } });
  await app.openTab(t('common.tabs.Plan'));
  await page.getByRole('button', { name: route.name }).first().click();
  await swipe(page, 'Arch', -180);
  await swipe(page, 'Bridge', 180);
  await expectStops(page, ['Arch']);
});

test('only the chosen language is loaded', async ({ app, page }) => {
  const loaded = new Set();
  page.on('request', (request) =>
    loaded.add(/\/([a-z]{2})-(listing-)?[0-9a-f]{32}\.js$/.exec(request.url())?.[1]),
  );
  await app.open({ settings: { lang: 'ar' } });
  await app.openTab(t('common.tabs.Plan'));
  await expect(page.getByText(t('planner.readyMade'), { exact: true })).toBeVisible();
  expect([...loaded].filter(Boolean)).toEqual(['ar']);
});
