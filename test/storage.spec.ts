import { createRequire } from 'node:module';
import { pin, routeOf } from '../packages/shared/test/planner/fixtures';
import { expectStops, openRoute, tap } from './planner/steps';
import { expect, test } from './support';

// The app's workspace is CommonJS to Playwright, which finds no named exports in it.
const { STORE_KEYS } = createRequire(import.meta.url)('../mobile/src/stores/keys.ts');

async function addReadyPlan(app, page) {
  await app.openTab('Plan');
  await page.getByRole('button', { name: /^Add/ }).first().click();
}

test('slow storage loses no route, language or install id, and First run never flashes', async ({
  app,
  page,
}) => {
  await app.open();
  await addReadyPlan(app, page);
  await page.getByRole('button', { name: 'Settings' }).click();
  await page.getByRole('radio', { name: 'Türkçe' }).click();
  await expect(page.getByRole('heading', { name: 'Ayarlar' })).toBeVisible();
  const before = [await app.stored('settings'), await app.stored('routes')];
  expect(JSON.stringify(before)).toContain('classic-first-day');

  await app.setControls({ storageDelayMs: 2000 });
  await page.addInitScript(() => {
    new MutationObserver(() => {
      window.sawFirstRun ||= /Start exploring|Keşfetmeye başla/.test(document.body?.textContent);
    }).observe(document, { childList: true, subtree: true });
  });
  await app.restart();
  await app.openTab('Turlar');
  await expect.poll(() => app.stored('lastValues')).not.toBeNull();

  expect([await app.stored('settings'), await app.stored('routes')]).toEqual(before);
  expect(await page.evaluate(() => window.sawFirstRun)).toBe(false);
});

test('unreadable routes are reported and kept, while new ones still save', async ({ app, page }) => {
  const damaged = '{"version":1,"data":{"routes":[{"name":"Honeymo';
  await app.open({ stores: { routes: damaged } });
  await addReadyPlan(app, page);
  await expect(page.getByRole('alert')).toContainText('Some saved data could not be read');
  await expect
    .poll(() => page.evaluate(() => localStorage['periyol.routes.spare']))
    .toContain('classic-first-day');
  expect(await page.evaluate(() => localStorage['periyol.routes'])).toBe(damaged);
});

test('full storage is reported, and the change is saved once there is room', async ({ app, page }) => {
  await app.open({ controls: { storageFull: true } });
  await addReadyPlan(app, page);
  await page.getByRole('button', { name: 'Safety' }).click();
  await expect(page.getByRole('button', { name: 'Call 112', exact: true })).toBeVisible();
  await expect(page.getByRole('alert')).toContainText('Your last change is not saved');

  await app.setControls({ storageFull: false });
  await page.getByRole('button', { name: 'Try again' }).click();
  await expect(page.getByRole('alert')).toHaveCount(0);
  expect(JSON.stringify(await app.stored('routes'))).toContain('classic-first-day');
});

test.describe('a saved route and the 112 button outlast', () => {
  const trip = routeOf([[pin('Lookout', 38.64), pin('Chapel', 38.65)]]);
  const routes = { version: 1, data: [trip] };
  const damaged = (keys) => Object.fromEntries(keys.map((key) => [key, '{"version":1,"data":{"cut of']));

  async function call112(app, page) {
    await tap(page, 'Safety');
    await tap(page, 'Call 112');
    await expect.poll(app.handovers).toContainEqual({ kind: 'link', url: 'tel:112' });
  }

  async function expectTripAfterRestart(app, page) {
    await app.restart();
    await openRoute({ app, page });
    await expectStops(page, ['Lookout', 'Chapel']);
  }

  test('full storage', async ({ app, page }) => {
    await app.open({ stores: { routes }, controls: { storageFull: true } });
    await addReadyPlan(app, page);
    await expect(page.getByRole('alert')).toContainText('Your last change is not saved');
    await expectTripAfterRestart(app, page);
    await call112(app, page);
  });

  test('a kill during a write', async ({ app, page }) => {
    await app.open({ stores: { routes } });
    await page.evaluate(() => {
      const { setItem } = Storage.prototype;
      Storage.prototype.setItem = function (key, value) {
        window.isKilled ||= key === 'periyol.routes';
        if (!window.isKilled) setItem.call(this, key, value);
      };
    });
    await addReadyPlan(app, page);
    await page.waitForFunction(() => window.isKilled);
    await expectTripAfterRestart(app, page);
    expect(await app.stored('routes')).toEqual([trip]);
    await call112(app, page);
  });

  test('damage to every other store', async ({ app, page }) => {
    await app.open({ stores: { ...damaged(STORE_KEYS), routes } });
    await expect(page.getByRole('button', { name: 'Call 112' })).toBeVisible();
    await tap(page, 'Start exploring');
    await call112(app, page);
    await expectTripAfterRestart(app, page);
  });

  test('damage to the routes, once they can be read again', async ({ app, page }) => {
    await app.open({ stores: damaged(['routes']) });
    await addReadyPlan(app, page);
    await call112(app, page);
    await page.evaluate((text) => (localStorage['periyol.routes'] = text), JSON.stringify(routes));
    await expectTripAfterRestart(app, page);
    expect(await app.stored('routes')).toMatchObject([{ sourcePlanId: 'classic-first-day' }, trip]);
  });

  for (const year of ['1970', '2106']) {
    test(`a clock that says ${year}`, async ({ app, page }) => {
      await app.open({ stores: { routes }, controls: { clockOffsetMs: Date.parse(year) - Date.now() } });
      for (const tab of ['Balloons', 'Map', 'Book']) await app.openTab(tab);
      await addReadyPlan(app, page);
      await call112(app, page);

      await app.setClock('2027-05-10T06:00:00Z');
      await expectTripAfterRestart(app, page);
      expect(await app.stored('routes')).toMatchObject([{ createdAt: expect.stringMatching(year) }, trip]);
    });
  }

  test.describe(() => {
    test.use({ expectedErrors: /broken on purpose/ });

    test("a crash in the route's own screen", async ({ app, page }) => {
      await app.open({ stores: { routes } });
      await openRoute({ app, page });
      await expectStops(page, ['Lookout', 'Chapel']);
      await page.evaluate(() => {
        const { replace } = String.prototype;
        String.prototype.replace = function (...call) {
          if (this.includes('11 May')) throw new Error('broken on purpose');
          return replace.apply(this, call);
        };
      });
      await tap(page, 'Add a day');
      await tap(page, 'Call 112');
      await expect.poll(app.handovers).toContainEqual({ kind: 'link', url: 'tel:112' });

      await expectTripAfterRestart(app, page);
      expect((await app.stored('routes'))[0].days).toHaveLength(2);
    });
  });
});
