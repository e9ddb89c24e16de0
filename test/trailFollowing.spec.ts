import { readGuide } from '@periyol/content/readGuide';
import { pointsOf } from '@periyol/shared/rules/map/trailLine';
import { expect, test, type AppDriver } from './support';
import { LOCATED, mapOn, openFromExplore } from './support/map';

const { trails } = await readGuide();
const PIGEON = pointsOf(trails.find(({ id }) => id === 'pigeon')!.line!.segments);
const MIDDLE = PIGEON[PIGEON.length >> 1];
const ASTRAY = { lat: MIDDLE.lat - 0.001, lon: MIDDLE.lon + 0.001 };

const standAt = (app: AppDriver, point, accuracyM = 8) =>
  app.setControls({ position: { ...point, accuracyM } });
const warnings = async (app: AppDriver) =>
  (await app.handovers()).filter((each) => each.kind === 'haptic' && each.feel === 'warning');

test('following a trail counts down along the line, in either direction', async ({ app, page }) => {
  await app.open({ ...LOCATED, now: '2027-05-10T19:00:00+03:00' });
  await openFromExplore(page, 'Pigeon Valley walk', 'Start on map');
  const card = page.getByRole('region', { name: 'Pigeon Valley walk' });
  await expect(mapOn(page).line('pigeon')).toBeAttached();
  await expect(card).toContainText('Line not checked on the ground');
  await expect(page.getByText('Reach it by a road or path')).toBeVisible();

  await standAt(app, PIGEON[0]);
  await expect(card).toContainText(/To B3\.4 km/);
  await standAt(app, MIDDLE);
  await expect(card).toContainText(/On the line.*To B1\.7 km.*About55 min.*Daylight left\d\d min/);
  await expect(card).toContainText('The sun may set before you finish');
  await app.screenshot('trail-following');

  await standAt(app, PIGEON[0]);
  await expect(card).toContainText(/End of the line.*To A0 m/);
  await mapOn(page).press('Other direction');
  await expect(card).toContainText(/To B3\.4 km/);
  expect(await warnings(app)).toEqual([]);
});

test('leaving the line buzzes once and says to retrace, but not on a vague fix', async ({ app, page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await app.open(LOCATED);
  await standAt(app, MIDDLE);
  await openFromExplore(page, 'Pigeon Valley walk', 'Start on map');
  await expect(page.getByText('On the line')).toBeVisible();

  await standAt(app, ASTRAY, 120);
  await expect(page.getByText('Weak GPS signal')).toBeVisible();
  expect(await warnings(app)).toEqual([]);

  for (let round = 0; round < 2; round++) {
    await standAt(app, MIDDLE);
    await expect(page.getByText('On the line')).toBeVisible();
    await standAt(app, ASTRAY);
    await expect(page.getByRole('alert')).toContainText(/80 m from the mapped line.*Retrace your steps/);
  }
  await expect.poll(() => warnings(app)).toHaveLength(1);
  await app.screenshot('trail-left-small');
});

test('a line that covers part of its trail gives no time, and exports as GPX with its credit', async ({
  app,
  page,
}) => {
  await app.open();
  await openFromExplore(page, 'Rose Valley walk', 'Start on map');
  const card = page.getByRole('region', { name: 'Rose Valley walk' });
  await expect(card).toContainText('The line covers part of the trail: 2.2 of 4.3 km.');
  await expect(card).not.toContainText('About');

  await card.getByRole('button', { name: 'Export GPX' }).click();
  await expect.poll(app.handovers).toContainEqual(expect.objectContaining({ name: 'rose.gpx' }));
  const gpx = await page.evaluate(
    (text) => {
      const file = new DOMParser().parseFromString(text, 'application/xml');
      return {
        points: file.querySelectorAll('gpx > trk > trkseg > trkpt').length,
        credit: file.querySelector('src')?.textContent,
      };
    },
    (await app.handovers()).find((each) => each.kind === 'document')!.text,
  );
  const line = trails.find(({ id }) => id === 'rose')!.line!;
  expect(gpx).toEqual({ points: line.segments.flat().length, credit: line.credit });
});

test('"I\'m lost" names the nearest trail', async ({ app, page }) => {
  await app.open(LOCATED);
  await standAt(app, ASTRAY);
  await mapOn(page).press('Safety');
  await expect(
    page.getByText('Nearest mapped trail: Pigeon Valley walk, 80 m in a straight line.'),
  ).toBeVisible();
  await app.screenshot('trail-lost');
  await mapOn(page).press('Show on Map');
  await expect(mapOn(page).dot).toBeInViewport();
  await expect(mapOn(page).scale).toHaveText('200 m');
});
