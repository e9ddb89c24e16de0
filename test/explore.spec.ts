import { expect, test } from './support';

const button = (page, name) => page.getByRole('button', { name }).first();

async function openEntry(page, name) {
  await page.getByRole('searchbox').fill(name);
  await button(page, name).click();
  await expect(page.getByRole('heading', { name }).first()).toBeVisible();
}

test('First run takes a language, theme and currency, and they outlive a restart', async ({ app, page }) => {
  await app.open({ firstRun: true });
  await button(page, 'Lira prices are also shown').click();
  await page.getByRole('textbox', { name: 'Search currencies' }).fill('WON');
  await page.getByRole('radio', { name: 'South Korean Won' }).click();
  await page.getByRole('radio', { name: 'Dark' }).click();
  await page.getByRole('radio', { name: 'Türkçe' }).click();
  await button(page, 'Keşfetmeye başla').click();
  await expect(page.getByRole('tab', { name: 'Keşfet' })).toBeVisible();

  await app.restart();
  await expect(page.getByRole('tablist')).toHaveCSS('background-color', 'rgb(35, 29, 23)');
  await expect
    .poll(() => app.stored('settings'))
    .toMatchObject({ lang: 'tr', theme: 'dark', homeCurrency: 'KRW' });
});

test('with no signal, each of the six lists opens a page with its sources', async ({ app, page }) => {
  await app.install();
  await app.cutNetwork();
  await app.restart();
  for (const [list, entry] of [
    ['Sights 36', 'Uçhisar Castle'],
    ['Regions 23', 'Göreme'],
    ['Museums & Underground 14', 'Göreme Open-Air Museum'],
    ['Trails 9', 'Rose Valley'],
    ['Food', 'Main dish'],
    ['Transport', 'Airport'],
    ['Transport', 'Minibus'],
  ]) {
    await page.getByRole('radio', { name: list }).click();
    await button(page, entry).click();
    await expect(page.getByRole('button', { name: /sources? Checked 7 Jan 2027/ })).toBeVisible();
    await button(page, /^Back$/).click();
  }
  expect(app.requests).toEqual([]);
});

for (const lang of ['en', 'tr']) {
  test(`search ignores case and Turkish letters, and knows aliases, in ${lang}`, async ({ app, page }) => {
    await app.open({ settings: { lang } });
    for (const [typed, name] of [
      ['ihlara', 'Ihlara'],
      ['kaymakli', 'Kaymaklı'],
      ['IHLARA', 'Ihlara'],
      ['cavusin', 'Çavuşin'],
      ['İhlara', 'Ihlara'],
      ['monks valley', 'Paşabağ'],
      ['괴레메', 'Göreme'],
      ['格雷梅', 'Göreme'],
      ['Гереме', 'Göreme'],
      ['ギョレメ', 'Göreme'],
    ]) {
      await page.getByRole('searchbox').fill('zzzz');
      await expect(page.getByText('“zzzz”')).toBeVisible();
      await page.getByRole('searchbox').fill(typed);
      await expect(button(page, name)).toBeVisible();
    }
  });
}

test('acceptance 04: unknown hours show a warning chip and no hours', async ({ app, page }) => {
  await app.open();
  await openEntry(page, 'El Nazar Church');
  const hours = page.getByRole('group', { name: 'Opening hours' });
  await expect(hours).toContainText('Unverified – check official page');
  await expect(hours).not.toContainText(/\d:\d\d/);
});

test("unverified hours quote the official source with its date, and keep others' figures a tap away", async ({
  app,
  page,
}) => {
  await app.open();
  await openEntry(page, 'Göreme Open-Air Museum');
  const hours = page.getByRole('group', { name: 'Opening hours' });
  await expect(hours).toContainText(/Unverified.*last published:08:00–19:00.*turkishmuseums\.com · undated/);
  await expect(hours).not.toContainText('17:30');
  await button(page, 'What other sources say').click();
  await expect(hours).toContainText('17:30');

  await hours.getByRole('link', { name: 'Official page' }).click();
  await expect
    .poll(app.handovers)
    .toEqual([{ kind: 'link', url: expect.stringMatching(/^https:\/\/turkishmuseums\.com\//) }]);
});

test('a page says that it may be outdated once its check is over twelve months old', async ({
  app,
  page,
}) => {
  for (const [now, warnings] of [
    ['2028-01-07T09:00:00Z', 0],
    ['2028-01-07T21:30:00Z', 1],
  ]) {
    await app.open({ now });
    await openEntry(page, 'Uçhisar Castle');
    await expect(page.getByText('may be outdated')).toHaveCount(warnings);
  }
});

test('directions open the maps app for walking, driving and transit', async ({ app, page }) => {
  await app.open();
  await openEntry(page, 'Uçhisar Castle');
  for (const mode of ['Walk', 'Drive', 'Transit']) {
    await button(page, 'Directions').click();
    await button(page.getByRole('dialog'), mode).click();
    await expect(page.getByRole('dialog')).toHaveCount(0);
  }
  await expect
    .poll(async () => (await app.handovers()).map(({ url }) => url))
    .toEqual(
      ['walking', 'driving', 'transit'].map(
        (mode) => `https://www.google.com/maps/dir/?api=1&destination=38.63044,34.80532&travelmode=${mode}`,
      ),
    );
});

test('a search lists each of its results once, and narrows as more is typed', async ({ app, page }) => {
  await page.setViewportSize({ width: 390, height: 6000 });
  await app.open();
  const tiles = page.getByRole('button').filter({ has: page.locator('img') });
  const counts = [];
  for (const typed of ['valley', 'rose valley']) {
    await page.getByRole('searchbox').fill(typed);
    await expect(async () => {
      const shown = await tiles.allTextContents();
      expect(await page.getByRole('status').textContent()).toBe(`${shown.length} results`);
      expect(shown).toEqual([...new Set(shown)]);
    }).toPass();
    counts.push(await tiles.count());
  }
  expect(counts[0]).toBeGreaterThan(Math.max(10, counts[1]));
});
