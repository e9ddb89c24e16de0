import { expect, test } from './support';
import { brokenWords } from './support/brokenWords';

const WHOLE_LIST = 4000;

test.use({ reducedMotion: 'reduce' });

async function lastTileIsDrawn(page) {
  await expect(async () => {
    const before = await page.locator('img').count();
    await page.waitForTimeout(500);
    expect(await page.locator('img').count()).toBe(Math.max(before, 2));
  }).toPass();
}

for (const lang of ['en', 'de', 'fr', 'ru']) {
  test(`no word is split on a narrow phone's tiles in ${lang}`, async ({ app, page }) => {
    await app.open({ settings: { lang } });
    const lists = page.getByRole('radio');
    await lists.first().waitFor();
    for (const width of [320, 360]) {
      await page.setViewportSize({ width, height: WHOLE_LIST });
      for (const list of await lists.all()) {
        await list.click();
        await lastTileIsDrawn(page);
        expect.soft(await brokenWords(page), `${width} points`).toEqual([]);
      }
    }
  });
}
