import { booking, pin, routeOf } from '../../packages/shared/test/planner/fixtures';
import { expect, test } from '../support';
import {
  button,
  choose,
  expectStops,
  lastHandover,
  openRoute,
  pick,
  showDay,
  shown,
  startWith,
  stop,
  stopOption,
  stops,
  tap,
} from './steps';

const pins = (count) =>
  Array.from({ length: count }, (_, index) => pin(`Spot ${index}`, 38.64 + index / 100));

test('acceptance 01: Plan starts empty, and one tap on the 2-day plan gives a route with stops on both days', async ({
  app,
  page,
}) => {
  await app.open();
  await app.openTab('Plan');
  await expect(page.getByText('No routes yet – add a ready-made day or create one')).toBeVisible();
  await app.screenshot('states/plan-empty');
  await tap(page, /^Add to my plan: Two days/);

  await expect(page.getByRole('radio', { name: /^Day/ })).toHaveText(['Day 1', 'Day 2']);
  await expect(stop(page, 'Uçhisar Castle')).toBeVisible();
  await stopOption(page, 'Uçhisar Castle', 'Remove stop');
  await showDay(page, 2);
  await expect(stop(page, 'Derinkuyu Underground City')).toBeVisible();

  await tap(page, 'Back');
  await tap(page, /^Add to my plan: Two days/);
  await expect(stop(page, 'Uçhisar Castle'), 'the ready-made plan is untouched').toBeVisible();
  await expect.poll(() => app.stored('routes')).toHaveLength(2);
});

test('Add to Route starts a first route, and then offers its days', async ({ app, page }) => {
  await app.open();
  await page.getByLabel('Search the guide').fill('uchisar kalesi');
  await button(page, /^Uçhisar Castle/)
    .first()
    .click();
  await tap(page, 'Add to Route');
  await choose(page, 'New route');
  await tap(page, 'Add to Route');
  await app.screenshot('states/add-to-route');
  await choose(page, /Day 1.*Already on this day/);
  await tap(page, 'Open route');
  await expectStops(page, ['Uçhisar Castle', 'Uçhisar Castle']);
});

for (const timezoneId of ['Asia/Seoul', 'Europe/Istanbul', 'America/Los_Angeles']) {
  test.describe(() => {
    test.use({ timezoneId });

    test(`a route's dates do not move by a day on a phone in ${timezoneId}`, async ({ app, page }) => {
      await app.open();
      await app.openTab('Plan');
      await tap(page, 'New route');
      await page.getByLabel('Name', { exact: true }).fill('Trip');
      await pick(page, 'First day', '2027-05-10');
      await tap(page, 'Save');
      await tap(page, 'Add a day');
      await expect(page.getByRole('radio', { name: 'Day 2 · 11 May' })).toBeChecked();
      await expect.poll(() => app.stored('routes')).toMatchObject([{ startDate: '2027-05-10' }]);

      await app.restart();
      await openRoute({ app, page }, '10 May – 11 May');
      await tap(page, 'Share');
      await choose(page, 'Send as text');
      expect((await lastHandover(app, 'share')).text).toMatch(/Day 1 · 10 May.*Day 2 · 11 May/s);
    });
  });
}

test('changing or clearing the date leaves every stop as it was', async ({ app, page }) => {
  const route = routeOf([pins(4), pins(3), pins(2)]);
  await startWith({ app, page }, route);
  for (const startDate of ['2027-06-02', null]) {
    await tap(page, 'Options');
    await choose(page, 'Name and date');
    await (startDate ? pick(page, 'First day', startDate) : tap(page, 'Clear: First day'));
    await tap(page, 'Save');
    await expect.poll(() => app.stored('routes')).toMatchObject([{ startDate, days: route.days }]);
  }
});

test('the length limit does not cut a name while it is being composed', async ({ app, page }) => {
  await app.open();
  await app.openTab('Plan');
  await tap(page, 'New route');
  const name = page.getByLabel('Name', { exact: true });
  await name.fill('a'.repeat(61));
  await tap(page, 'Save');
  await expect(page.getByRole('alert')).toHaveText('Enter a name of 1–60 characters.');

  await name.fill('a'.repeat(59));
  const keyboard = await page.context().newCDPSession(page);
  await keyboard.send('Input.imeSetComposition', { text: 'huang', selectionStart: 5, selectionEnd: 5 });
  await expect(name).toHaveValue(/huang$/);
  await keyboard.send('Input.insertText', { text: '黄' });
  await tap(page, 'Back');
  await choose(page, 'Cancel');
  await tap(page, 'Save');
  await expect.poll(() => app.stored('routes')).toMatchObject([{ name: `${'a'.repeat(59)}黄` }]);
});

test('a deleted route comes back with Undo', async ({ app, page }) => {
  const route = routeOf([pins(2)]);
  await startWith({ app, page }, route);
  await tap(page, 'Options');
  await choose(page, 'Delete route');
  await expect(shown(page, 'No routes yet')).toBeVisible();
  await tap(page, 'Undo');
  await expect(button(page, /Starts in 3 days.*Trip/)).toBeVisible();
  await expect.poll(() => app.stored('routes')).toEqual([route]);
});

test('a damaged, oversized, newer or foreign file gets its own message and changes nothing', async ({
  app,
  page,
}) => {
  const route = routeOf([pins(1)]);
  await app.open({ stores: { routes: { version: 1, data: [route] } } });
  await app.openTab('Plan');
  for (const [text, message] of [
    ['{"format":"periyol-route","version":1,"route":{"na', 'This route file is damaged.'],
    [' '.repeat(600_000), 'too large'],
    ['{"format":"periyol-route","version":2}', 'Update the app'],
    ['<html>Hotel login</html>', 'not a Periyol route file'],
  ]) {
    const [chooser] = await Promise.all([page.waitForEvent('filechooser'), tap(page, /^Open a route file/)]);
    await chooser.setFiles({ name: 'trip.json', mimeType: 'application/json', buffer: Buffer.from(text) });
    await expect(page.getByRole('alert')).toContainText(message);
  }
  await expect.poll(() => app.stored('routes')).toEqual([route]);
});

test('the plan without a car names its minibuses with their sources, and adds up the known fees', async ({
  app,
  page,
}) => {
  await app.open();
  await app.openTab('Plan');
  await tap(page, /^Add to my plan: Without a car/);
  await showDay(page, 2);
  await expect(stop(page, 'Avanos')).toContainText(/Avanos to Çavuşin.*Source: .*Unverified/);
  await expect(stops(page).filter({ hasText: 'No bus or minibus service known' })).toHaveCount(0);
  await app.screenshot('states/route-by-minibus', 2000);

  await tap(page, /^Entry fees/);
  await expect(page.getByRole('dialog')).toContainText(
    /Known fees.*Unverified€32\.00.*the pass does not pay off/,
  );
});

test('a pin is placed by moving the map, and a booking follows its time through the day', async ({
  app,
  page,
}) => {
  await startWith({ app, page }, routeOf([[booking('Bath', '15:00')]]));
  await tap(page, 'Add stop');
  await tap(page, 'Own pin');
  await page.getByLabel('Name', { exact: true }).fill('Pottery');
  await tap(page, /^Position: /);
  const search = page.getByLabel('Town, sight or coordinates');
  await search.fill('38.700, 34.850');
  await search.hover();
  const { x, y } = await search.boundingBox();
  await page.mouse.move(x + 60, y + 100);
  await page.mouse.down();
  await page.mouse.move(x + 60, y + 220, { steps: 12 });
  await page.mouse.up();
  await choose(page, 'Use this spot');
  await tap(page, 'Save');
  await expectStops(page, ['Bath', 'Pottery']);
  expect((await app.stored('routes'))[0].days[0].stops[1].point.lat).toBeGreaterThan(38.7005);

  await stopOption(page, 'Bath', 'Edit');
  await pick(page, 'Time in Türkiye', '10:30');
  await tap(page, 'Save');
  await expectStops(page, ['Pottery', 'Bath']);
  await tap(stop(page, 'Pottery'), /^Visit: /);
  await choose(page, '2 h');
  await expect(stop(page, 'Bath')).toContainText('You would miss this booking');
});
