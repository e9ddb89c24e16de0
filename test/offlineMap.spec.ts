import { expect, test } from './support';
import { mapOn } from './support/map';
import { installPack } from './support/pack';

test('acceptance 03: in airplane mode after the pack download, Map shows tiles, sights and the GPS dot', async ({
  app,
  page,
}) => {
  const map = mapOn(page);
  await app.open();
  await installPack(page);
  await app.cutNetwork();
  await app.restart();
  const requestsBefore = app.requests.length;
  await app.openTab('Map');
  await map.press('Show my location');

  await expect.poll(async () => (await map.loadedTiles()).length).toBeGreaterThan(5);
  await expect(map.pins(/^Göreme Open.Air Museum/)).toBeInViewport();
  await expect(map.dot).toBeInViewport();
  expect(app.requests).toHaveLength(requestsBefore);
  await app.screenshot('map-offline');

  await test.step('the dark theme has tiles of its own', async () => {
    const light = await map.loadedTiles();
    await page.emulateMedia({ colorScheme: 'dark' });
    await expect
      .poll(async () => (await map.loadedTiles()).filter((tile) => !light.includes(tile)).length)
      .toBeGreaterThan(5);
  });

  await test.step('past the closest tiles, their parents are enlarged', async () => {
    await map.press('Recentre');
    for (let step = 0; step < 3; step++) await map.press('Zoom in');
    await expect(map.scale).toHaveText('50 m');
    await expect
      .poll(async () => (await page.getByTestId('map-tile').last().boundingBox())?.width)
      .toBeCloseTo(4 * 256, -1);
    await expect.poll(map.loadedTiles).not.toHaveLength(0);
  });
});

test('offline without Play services, Map and "I\'m lost" draw, and nothing blocks 112', async ({
  app,
  page,
}) => {
  const map = mapOn(page);
  await app.open({ controls: { locationPermission: 'granted', missing: ['playServices'] } });
  await installPack(page);
  await app.cutNetwork();
  await app.openTab('Map');
  await expect(map.dot).toBeInViewport();
  await expect(map.line('zemi')).toBeAttached();
  await expect(map.pins(/^Göreme Open.Air Museum/)).toBeInViewport();

  await map.press('Safety');
  await expect(
    page.getByRole('button', { name: 'Show on Map' }).getByTestId('map-tile').last(),
  ).toBeVisible();
  await map.press('Call 112');
  await expect.poll(app.handovers).toContainEqual({ kind: 'link', url: 'tel:112' });
});
