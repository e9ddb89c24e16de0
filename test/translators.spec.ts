import type { Page } from '@playwright/test';
import { expect, test, type AppDriver } from './support';

const button = (page: Page, name: string | RegExp) => page.getByRole('button', { name, exact: true });
const spoken = async (app: AppDriver) => (await app.handovers()).filter(({ kind }) => kind === 'speech');

async function openTool(app: AppDriver, page: Page, name: RegExp) {
  await app.openTab('Tools');
  await button(page, name).click();
}

test('two people talk in turn, after being told where audio may go', async ({ app, page }) => {
  await app.open({ controls: { microphonePermission: 'granted' } });
  await openTool(app, page, /^Voice Translator/);
  await expect(page.getByText('may send audio')).toBeVisible();
  await expect(button(page, /Hold to talk/)).toHaveCount(0);
  await app.screenshot('voice-first');
  await button(page, 'Continue').click();

  for (const [turn, side] of ['English', 'Türkçe'].entries()) {
    const card = button(page, new RegExp(`^${side}\\s*Hold to talk`));
    await expect(card).toBeEnabled();
    await card.hover();
    await page.mouse.down();
    await expect(page.getByText('Release to send')).toBeVisible();
    await expect(page.getByText('Listening…')).toBeHidden();
    if (turn === 1) await app.screenshot('voice-talking');
    await page.mouse.up();
    await expect.poll(() => spoken(app)).toHaveLength(turn + 1);
  }
  await button(page, /^Listen:/)
    .first()
    .click();
  await expect
    .poll(() => spoken(app))
    .toMatchObject([{ language: 'tr' }, { language: 'en' }, { language: 'tr' }]);

  await app.restart();
  await openTool(app, page, /^Voice Translator/);
  await expect(page.getByText('Take turns.')).toBeVisible();
});

for (const [phone, controls, notice] of [
  ['a denied microphone', { microphonePermission: 'denied' }, 'The microphone is off'],
  ['a missing recogniser', { missing: ['recogniser'] as string[] }, 'Speech recognition is not available'],
] as const) {
  test(`${phone} offers typing`, async ({ app, page }) => {
    await app.open({ controls });
    await openTool(app, page, /^Voice Translator/);
    await expect(page.getByText(notice)).toBeVisible();
    await button(page, /^Türkçe\s*Tap to type/).click();
    await page.getByLabel('Text to translate').fill('Merhaba');
    await button(page, 'Translate').click();
    await expect
      .poll(() => spoken(app))
      .toMatchObject([{ text: expect.stringMatching(/^Hello/), language: 'en' }]);
  });
}

test('what was said survives a failed translation and can be sent again', async ({ app, backend, page }) => {
  backend.standIns.languageModel.fault = 'nonsense';
  await app.open();
  await openTool(app, page, /^Voice Translator/);
  await button(page, /^English\s*Tap to type/).click();
  await page.getByLabel('Text to translate').fill('Good morning');
  await button(page, 'Translate').click();
  await expect(page.getByText('The service is not available just now.')).toBeVisible();
  await app.screenshot('voice-failed');
  backend.standIns.languageModel.fault = 'none';
  await button(page, 'Try again').click();
  await expect(page.getByRole('log')).toContainText('Günaydın');
});

test('text is translated, copied, swapped and found again offline', async ({ app, context, page }) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await app.open();
  await openTool(app, page, /^Text Translator/);
  const field = page.getByLabel('Text to translate');
  await field.fill('Good morning');
  await expect(page.getByText('12 / 4,000')).toBeVisible();
  await button(page, 'Translate').click();
  await expect(page.getByText('Günaydın')).toBeVisible();
  await app.screenshot('text');
  await button(page, 'Copy').click();
  await expect.poll(() => page.evaluate(() => navigator.clipboard.readText())).toMatch(/^Günaydın/);

  await button(page, 'Swap languages').click();
  await expect(field).toHaveValue(/^Günaydın/);
  await button(page, /^To\s*English/).click();
  await page.getByRole('radio', { name: 'Deutsch' }).click();
  await button(page, 'Translate').click();
  await expect(button(page, 'Copy')).toBeVisible();
  const sent = app.requests.findLast((request) => request.url().endsWith('/translate'));
  expect(sent?.postDataJSON()).toMatchObject({ kind: 'text', sourceLang: 'tr', targetLang: 'de' });

  await app.cutNetwork();
  await expect(button(page, 'Use the offline phrases')).toBeVisible();
  await app.restart();
  await openTool(app, page, /^History/);
  await button(page, 'Delete: Good morning').click();
  await button(page, 'Undo').click();
  await button(page, /^Good morning/).click();
  await app.screenshot('history');
  await button(page, 'Listen').click();
  await expect
    .poll(() => spoken(app))
    .toMatchObject([{ text: expect.stringMatching(/^Günaydın/), language: 'tr' }]);
  await button(page, 'Clear history').click();
  await button(page, 'Delete').click();
  await expect.poll(() => app.stored('translations')).toEqual([]);
});

test('a phrase shows large and is spoken in Turkish, or a hint says why not', async ({ app, page }) => {
  await app.open({ controls: { online: false } });
  await openTool(app, page, /^Phrases/);
  await page.getByRole('radio', { name: 'Help' }).click();
  await app.screenshot('phrases');
  await button(page, /^Kayboldum/)
    .first()
    .click();
  await expect(page.getByText('Turn silent mode off')).toBeVisible();
  await expect(page.getByText(/^Kayboldum/).filter({ visible: true })).toHaveCSS('font-size', /^[3-9]\dpx/);
  await expect
    .poll(() => spoken(app))
    .toMatchObject([{ text: expect.stringMatching(/^Kayboldum/), language: 'tr' }]);

  await app.setControls({ missing: ['voice'] });
  await button(page, 'Listen').click();
  await expect(page.getByText('This phone has no Turkish voice')).toBeVisible();
  expect(await spoken(app)).toHaveLength(1);
});

test('a diet card asks in Turkish, with answers to point at', async ({ app, page }) => {
  await app.open({ controls: { online: false } });
  await openTool(app, page, /^Diet Cards/);
  await expect(button(page, 'Vegan')).toBeVisible();
  await app.screenshot('diet-cards');
  await button(page, /^Coeliac/).click();
  await expect(page.getByText('Çölyak hastasıyım')).toBeInViewport();
  await page.getByRole('radio', { name: /Hayır\s*No/ }).check();
  await expect(page.getByRole('radio', { name: /Evet\s*Yes/ })).not.toBeChecked();
  await app.screenshot('diet-card');
});
