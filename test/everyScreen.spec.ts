import { readdirSync } from 'node:fs';
import { AxeBuilder } from '@axe-core/playwright';
import { readProvidersNow } from '../dev/readProvidersNow';
import { expect, test } from './support';
import { tour, TOUR_START } from './support/tour';

const LANGUAGES = readdirSync('mobile/src/i18n/locales');
const AREAS = readdirSync('mobile/src/i18n/locales/en').map((file) => file.replace('.json', ''));
// A plain \b would find "nan" in the Turkish "alınan".
const UNWORDED = new RegExp(
  `\\{\\{|(?<!\\p{sc=Latin})(undefined|NaN)(?!\\p{sc=Latin})|\\[object|^(${AREAS.join('|')})\\.[a-z]\\S*$`,
  'imu',
);

test.use({ reducedMotion: 'reduce' });
test.describe.configure({ timeout: 600_000 });

test.beforeEach(async ({ app, backend }) => {
  await app.open(TOUR_START);
  await readProvidersNow(backend.context, backend.standIns);
});

for (const language of LANGUAGES) {
  test(`every screen can be reached, and is fully worded, in ${language}`, async ({ page }) => {
    const visited = [];
    await tour(page, language, async (screen) => {
      visited.push(screen);
      expect.soft(await page.locator('#root').innerText(), screen).not.toMatch(UNWORDED);
    });
    expect(visited).toEqual(expect.arrayContaining(readdirSync('mobile/src/screens')));

    const cutOff = await page
      .getByRole('tab')
      .evaluateAll((tabs) =>
        tabs
          .filter(({ lastChild: label }) => label.scrollWidth > label.clientWidth)
          .map((tab) => tab.ariaLabel),
      );
    expect(cutOff, 'tab labels that do not fit').toEqual([]);
  });
}

for (const colorScheme of ['light', 'dark']) {
  test(`axe finds no serious fault on any screen, and every target is 44 points, in ${colorScheme}`, async ({
    page,
  }) => {
    await page.emulateMedia({ colorScheme });
    await tour(page, 'en', async (screen) => {
      const { violations } = await new AxeBuilder({ page })
        .setLegacyMode()
        .options({ resultTypes: ['violations'] })
        .analyze();
      const serious = violations.filter(({ impact }) => impact === 'serious' || impact === 'critical');
      expect
        .soft(
          serious.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`)),
          screen,
        )
        .toEqual([]);

      const small = await page
        .locator('[role=button], [role=link], [role=radio], [role=checkbox], [role=tab]')
        .filter({ visible: true })
        .evaluateAll((targets) =>
          targets
            .filter((target) => target.isConnected && Math.min(target.offsetWidth, target.offsetHeight) < 44)
            .map((target) => target.ariaLabel ?? target.innerText),
        );
      expect.soft(small, `small targets in ${screen}`).toEqual([]);
    });
  });
}
