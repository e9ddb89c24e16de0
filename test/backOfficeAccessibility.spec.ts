import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';
import { press, saveDraft } from './office/editor';
import { test } from './office/fixtures';

/** Each page, with a text that shows once it has loaded. */
const PAGES = {
  '': 'Balloon flag reader',
  'entries/?collection=regions': 'Avanos',
  'edit/?collection=places&id=goreme-open-air-museum': 'Status of the hours',
  'edit/?collection=plans&id=classic-first-day': 'Itinerary',
  'edit/?collection=offers': 'Price and booking',
  'import/': 'Template',
  'publish/': 'New edition',
  'history/': 'The first edition',
  'nowhere/': 'There is no such page',
};

async function expectUsable(page: Page) {
  const { violations } = await new AxeBuilder({ page }).analyze();
  const faults = violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
  expect.soft(faults, page.url()).toEqual([]);
  expect
    .soft(await page.evaluate(() => document.documentElement.scrollWidth - window.innerWidth), page.url())
    .toBeLessThanOrEqual(0);
}

for (const [colorScheme, width] of [
  ['light', 1280],
  ['dark', 320],
] as const) {
  test(`every back office page passes axe and fits, ${colorScheme} at ${width} wide`, async ({
    office,
    adminUrl,
  }) => {
    test.slow();
    await office.emulateMedia({ colorScheme });
    await office.setViewportSize({ width, height: 800 });
    await office.goto(`${adminUrl}edit/?collection=regions&id=avanos`);
    await office.getByLabel('Visit in minutes').fill('77');
    await saveDraft(office);

    for (const [path, text] of Object.entries(PAGES)) {
      await office.goto(adminUrl + path);
      await expect(office.getByText(text).first()).toBeVisible();
      await expectUsable(office);
    }
    await press(office, 'Sign out');
    await expect(office.getByLabel('Password')).toBeVisible();
    await expectUsable(office);
  });
}
