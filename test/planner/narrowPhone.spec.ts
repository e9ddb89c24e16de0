import { LANGUAGES } from '@periyol/shared/rules/languages';
import { expect, test } from '../support';
import { wordsOf } from '../support/words';
import { button } from './steps';

test.use({ viewport: { width: 320, height: 640 }, reducedMotion: 'reduce' });

test("at 320 points the day's three buttons share one line in every language", async ({ app, page }) => {
  test.slow();
  for (const lang of LANGUAGES) {
    const { t } = wordsOf(lang);
    await app.open({ settings: { lang } });
    await app.openTab(t('common.tabs.Plan'));
    await page
      .getByRole('button', { name: t('planner.addToPlan') })
      .first()
      .click();
    const start = await button(page, t('planner.startsAt').replace('{{time}}', '09:00')).boundingBox();
    const options = await button(page, t('planner.options')).boundingBox();
    expect.soft(options.y - start.y, lang).toBeLessThan(start.height / 2);
  }
});
