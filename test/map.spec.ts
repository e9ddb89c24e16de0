import { expect, test } from './support';
import { LOCATED, mapOn, openFromExplore, restingPlace } from './support/map';

test('before the pack, the map has towns, paths and pins, and asks for location only when told to', async ({
  app,
  page,
}) => {
  const map = mapOn(page);
  await app.open();
  await app.openTab('Map');
  await expect(map.ground.getByText('Göreme', { exact: true })).toBeVisible();
  await expect(map.line('footpaths')).toBeAttached();
  await expect(map.dot).toBeHidden();
  await app.screenshot('map-first-visit');

  await map.press('Show my location');
  await expect(map.dot).toBeInViewport();
  await expect(page.getByText('Offline roads come with the pack')).toBeVisible();
});

test('each layer brings its own pins, and the choice outlives a restart', async ({ app, page }) => {
  const map = mapOn(page);
  await app.open({ stores: { map: { version: 1, data: { layers: [] } } } });
  await app.openTab('Map');
  const pins = {
    Sights: /Church/,
    Trails: /Trail: Love/,
    Viewpoints: /Viewpoint/,
    'Sunset points': /Sunset/,
    'ATV areas': /ATV/,
  };
  for (const [name, pin] of Object.entries(pins)) {
    await page.getByRole('checkbox', { name }).click();
    await expect(map.pins(pin).first()).toBeAttached();
    await page.getByRole('checkbox', { name }).click();
    await expect(map.pins()).toHaveCount(0);
  }
  await page.getByRole('checkbox', { name: 'Trails' }).click();
  await expect.poll(() => app.stored('map')).toMatchObject({ layers: ['trails'] });
  await app.restart();
  await app.openTab('Map');
  await expect(page.getByRole('checkbox', { checked: true })).toHaveAccessibleName('Trails');
  await expect(map.line('love')).toBeAttached();
});

test('a cluster opens into its pins, and a pin into a card that leads to the place', async ({
  app,
  page,
}) => {
  const map = mapOn(page);
  await app.open(LOCATED);
  await app.openTab('Map');
  await map.press('Zoom out');
  await expect(map.scale).toHaveText('2 km');
  await map.pins(/^Uçhisar Castle and \d+ more/).click();
  await expect(map.scale).toHaveText('200 m');
  await map.pins('Uçhisar Castle and 1 more').click();
  await map.pins(/^Uçhisar Castle$/).click();
  await expect(page.getByRole('region', { name: 'Uçhisar Castle' })).toContainText(
    /Castle · 2\.\d km in a straight line/,
  );
  await app.screenshot('map-card');
  await map.press('Details');
  await expect(page.getByRole('button', { name: 'Add to Route' })).toBeVisible();
});

test('"Show on Map" shows a place even while its layer is off, and a tap on the ground lets go of it', async ({
  app,
  page,
}) => {
  await app.open({ stores: { map: { version: 1, data: { layers: [] } } } });
  await openFromExplore(page, 'Derinkuyu Underground City', 'Show on Map');
  const card = page.getByRole('region', { name: 'Derinkuyu Underground City' });
  await expect(card).toBeVisible();
  await expect(mapOn(page).ground.getByText('Derinkuyu', { exact: true })).toBeInViewport();
  await page.mouse.click(60, 200);
  await expect(card).toBeHidden();
});

test.describe('moving the map', () => {
  test.use({ contextOptions: { reducedMotion: 'reduce' } });
  test.beforeEach(async ({ app }) => {
    await app.open({ ...LOCATED, stores: { map: { version: 1, data: { layers: ['trails'] } } } });
    await app.openTab('Map');
  });

  test('a drag moves the ground without pressing the pin under it, and Recentre comes back', async ({
    page,
  }) => {
    const map = mapOn(page);
    const before = await restingPlace(map.dot);
    const grip = await restingPlace(map.pins(/Trail: Zemi/));
    await page.mouse.move(grip.x, grip.y);
    await page.mouse.down();
    await page.mouse.move(grip.x + 120, grip.y - 90, { steps: 30 });
    await page.mouse.up();
    const after = await restingPlace(map.dot);
    expect(Math.hypot(after.x - before.x - 120, after.y - before.y + 90)).toBeLessThan(20);
    await expect(page.getByRole('button', { name: 'Follow trail' })).toBeHidden();

    await map.press('Recentre');
    await expect.poll(async () => (await restingPlace(map.dot)).x).toBe(195);
  });

  test('a double tap, the wheel and a pinch zoom about the spot under them', async ({ page }) => {
    const map = mapOn(page);
    const spot = await restingPlace(map.dot);
    const expectZoomed = async (scale: string) => {
      await expect(map.scale).toHaveText(scale);
      const { x, y } = await restingPlace(map.dot);
      expect(Math.hypot(x - spot.x, y - spot.y)).toBeLessThan(16);
    };
    await expectZoomed('1 km');
    await page.mouse.dblclick(spot.x, spot.y);
    await expectZoomed('500 m');
    await page.mouse.wheel(0, -200);
    await expectZoomed('200 m');

    const screen = await page.context().newCDPSession(page);
    const fingers = (gap: number) => [-gap, gap].map((by, id) => ({ id, x: spot.x + by, y: spot.y }));
    await screen.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: fingers(140) });
    for (let gap = 138; gap >= 32; gap -= 2)
      await screen.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints: fingers(gap) });
    await screen.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
    await expectZoomed('1 km');
  });
});

test('with location denied the map works without a dot, and Recentre offers the settings', async ({
  app,
  page,
}) => {
  const map = mapOn(page);
  await app.open({ controls: { locationPermission: 'denied' } });
  await app.openTab('Map');
  await expect(map.pins(/Trail: Zemi/)).toBeVisible();
  await expect(map.dot).toBeHidden();
  await map.press('Recentre');
  await map.press('Open phone settings');
  await expect.poll(app.handovers).toContainEqual({ kind: 'settings' });
});

test('far from Cappadocia, Recentre says so and stays on the region', async ({ app, page }) => {
  const map = mapOn(page);
  await app.open({
    controls: { locationPermission: 'granted', position: { lat: 41.0082, lon: 28.9784, accuracyM: 20 } },
  });
  await app.openTab('Map');
  await expect(async () => {
    await map.press('Recentre');
    await expect(page.getByText(/outside this map, 56\d km from Göreme/)).toBeVisible({ timeout: 1000 });
  }).toPass();
  await expect(map.ground.getByText('Göreme', { exact: true })).toBeInViewport();
});

test('an old fix is drawn as a different dot, with its time and age', async ({ app, page }) => {
  const map = mapOn(page);
  await app.open({ ...LOCATED, now: '2027-05-10T14:00:00+03:00' });
  await app.openTab('Map');
  await expect(map.dot).toBeVisible();
  await app.setClock('2027-05-10T14:00:00+03:00');
  await app.setControls({ position: null });
  await app.setClock('2027-05-10T14:25:30+03:00');
  await expect(map.ground.getByRole('img', { name: 'Your last known position' })).toBeVisible();
  await expect(map.dot).toBeHidden();
  await expect(page.getByText('Last known position, from 14:00 Türkiye time (25 minutes ago)')).toBeVisible();
  await app.screenshot('map-stale');
});

test('online without Play services, our own map takes over', async ({ app, page }) => {
  await app.open({ controls: { locationPermission: 'granted', missing: ['playServices'] } });
  await app.openTab('Map');
  await expect(mapOn(page).dot).toBeVisible();
  await expect(page.getByRole('button', { name: "Use Google's map" })).toBeVisible();
});

test('in Arabic the buttons change sides, but west stays on the left', async ({ app, page }) => {
  const { ground, scale } = mapOn(page);
  await app.open({ settings: { lang: 'ar' } });
  await page.getByRole('tab').nth(3).click();
  const xOf = async (town: string) => (await restingPlace(ground.getByText(town, { exact: true }))).x;
  expect(await xOf('Uçhisar')).toBeLessThan(await xOf('Göreme'));
  expect((await restingPlace(scale)).x).toBeGreaterThan(195);
  await app.screenshot('map-arabic');
});
