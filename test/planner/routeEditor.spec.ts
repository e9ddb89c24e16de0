import { readGuide } from '@periyol/content/readGuide';
import { estimateTravelMinutes } from '@periyol/shared/rules/travelTime';
import { hotel, pin, routeOf, stopAt } from '../../packages/shared/test/planner/fixtures';
import { expect, test } from '../support';
import {
  button,
  choose,
  dragToTop,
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
  swipe,
  tap,
} from './steps';

const walk = () => routeOf([[pin('Arch', 38.64), pin('Bridge', 38.65), pin('Cave', 38.67)], []]);
const legs = (page) => button(page, /^(Walk|Drive|Transit): /);

for (const device of ['touch', 'mouse']) {
  test(`acceptance 02: stop 3 dragged to the top by ${device} stays there after a restart, with new travel times`, async ({
    app,
    page,
  }) => {
    await startWith({ app, page }, walk());
    await expect(legs(page)).toContainText(['19 min', '39 min']);
    await dragToTop(page, 'Cave', device);
    await expectStops(page, ['Cave', 'Arch', 'Bridge']);

    await app.cutNetwork();
    await app.restart();
    await openRoute({ app, page });
    await expectStops(page, ['Cave', 'Arch', 'Bridge']);
    await expect(legs(page)).toHaveText([/About 58 min · estimate/, /About 19 min · estimate/]);
  });

  test(`a full swipe by ${device} removes a stop, a short one does not, and Undo puts it back`, async ({
    app,
    page,
  }) => {
    await startWith({ app, page }, walk());
    await swipe(page, 'Arch', -60, device);
    await swipe(page, 'Bridge', -180, device);
    await expectStops(page, ['Arch', 'Cave']);
    await tap(page, 'Undo');
    await expectStops(page, ['Arch', 'Bridge', 'Cave']);
  });
}

test('a late reply with road times neither restores the old order nor lands on the wrong leg', async ({
  app,
  page,
}) => {
  const { regions } = await readGuide();
  const towns = ['goreme', 'cavusin', 'avanos'].map((id) => regions.find((region) => region.id === id));
  const asked = [];
  await page.route('**/route-time', (request) => void asked.push(request));
  const route = routeOf([
    [...towns.map((town) => ({ ...stopAt(town), travelMode: 'drive' })), pin('Friends', 38.6789)],
  ]);
  const stores = { routes: { version: 1, data: [route] }, stay: { version: 1, data: hotel } };
  await startWith({ app, page }, route, { stores });
  await expect.poll(() => asked.length).toBeGreaterThan(0);
  const askedLegs = asked[0].request().postDataJSON().legs;
  expect(
    askedLegs.map(({ from, to }) => [from.lat, to.lat]),
    'neither the stay nor the pin is sent',
  ).toEqual([
    [towns[0].lat, towns[1].lat],
    [towns[1].lat, towns[2].lat],
  ]);

  await dragToTop(page, 'Avanos');
  await expectStops(page, ['Avanos', 'Göreme', 'Çavuşin', 'Friends']);
  const json = {
    legs: [
      { minutes: 41, km: 4 },
      { minutes: 42, km: 6 },
    ],
  };
  await asked[0].fulfill({ json, headers: { 'access-control-allow-origin': '*' } });

  await expect(stop(page, 'Göreme')).toContainText('41 min · by road');
  await expect(stop(page, 'Avanos')).toContainText(
    `About ${estimateTravelMinutes(towns[2], towns[0], 'drive')} min`,
  );
  await expect(stops(page).filter({ hasText: '42 min' })).toHaveCount(0);
  await expectStops(page, ['Avanos', 'Göreme', 'Çavuşin', 'Friends']);
});

test('buttons reorder a stop, move it to another day and change how a leg is travelled', async ({
  app,
  page,
}) => {
  await startWith({ app, page }, walk());
  await stopOption(page, 'Cave', 'Move up');
  await stopOption(page, 'Arch', 'Move down');
  await expectStops(page, ['Cave', 'Arch', 'Bridge']);
  await stopOption(page, 'Arch', 'Day 2');

  await legs(page).click();
  await choose(page, 'Drive', 'radio');
  await expect(legs(page)).toHaveAccessibleName('Drive: About 5 min · estimate');
  await tap(page, 'Share');
  await choose(page, 'Send as text');
  expect((await lastHandover(app, 'share')).text).toMatch(
    /Visit 2 h · Travel 5 min.*10:05–11:05 · Bridge\nhttps:\S+38\.65000,34\.83000/s,
  );
  await showDay(page, 2);
  await expectStops(page, ['Arch']);
});

test('visit minutes take any keyboard’s digits, keep the old value when refused, and warn past 12 hours', async ({
  app,
  page,
}) => {
  await startWith({ app, page }, walk());
  const minutesOf = (name) => button(stop(page, name), /^Visit: /);
  const field = page.getByLabel('Duration in minutes');
  for (const [name, digits] of Object.entries({ Arch: '٩٠', Bridge: '۹۰', Cave: '９０' })) {
    await minutesOf(name).click();
    await field.fill(digits);
    await choose(page, 'Save');
    await expect(minutesOf(name)).toHaveText('90 min');
  }
  for (const refused of ['٤', '9x']) {
    await minutesOf('Arch').click();
    await expect(field).toHaveValue('90');
    await field.fill(refused);
    await tap(page, 'Save');
    await expect(page.getByRole('alert')).toContainText('5–600');
    await choose(page, 'Close');
  }

  await expect(page.getByText('over 12 hours')).toBeHidden();
  await minutesOf('Arch').click();
  await field.fill('600');
  await choose(page, 'Save');
  await expect(page.getByText('over 12 hours')).toBeVisible();
});

test('a trail and a break join a day, and a late start warns of the dark', async ({ app, page }) => {
  await startWith({ app, page }, routeOf([[]], '2027-12-10'));
  await expect(page.getByText('Nothing planned yet.')).toBeVisible();
  await tap(page, 'Add stop');
  const search = page.getByLabel('Search places and trails');
  await search.fill('pigeon');
  await page.getByRole('checkbox', { name: /Trail · / }).click();
  await search.clear();
  await tap(page, 'Break');
  await tap(page, 'Save');
  await expect(stops(page)).toHaveText([/Pigeon Valley/, /Break/]);
  await expect(page.getByText('ends after dark')).toBeHidden();

  await tap(page, 'Start 09:00');
  await pick(page, 'The day starts at', '16:30');
  await choose(page, 'Close');
  await expect(shown(page, 'This walk ends after dark')).toBeVisible();
  await app.screenshot('states/route-after-dark');
});

test('one drag after another lands where it is dropped in a scrolled list', async ({ app, page }) => {
  const names = ['A', 'B', 'C', 'D', 'E', 'F'];
  await startWith({ app, page }, routeOf([names.map((name, index) => pin(name, 38.64 + index / 100))]));
  await expectStops(page, names);

  await dragToTop(page, 'B');
  await expectStops(page, [...'BACDEF']);
  await dragToTop(page, 'C');
  await expectStops(page, [...'CBADEF']);
});
