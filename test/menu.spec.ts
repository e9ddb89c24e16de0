import type { TranslationJob } from '@periyol/shared/schemas/translationJob';
import type { Page } from '@playwright/test';
import { refreshRates } from '../backend/src/services/forecasts/refresh';
import { expect, test, type AppDriver } from './support';

const button = (page: Page, name: string | RegExp) => page.getByRole('button', { name, exact: true });
const dish = (page: Page, name: string) => page.getByRole('group', { name });
const lines = (page: Page) => page.getByRole('textbox', { name: 'Menu or sign text' });
const posted = (app: AppDriver) => app.requests.filter((request) => request.method() === 'POST');

async function openTranslator(app: AppDriver, page: Page) {
  await app.openTab('Tools');
  await button(page, /Menu Translator/).click();
}

async function typeMenu(page: Page, text: string) {
  await button(page, 'Type instead').click();
  await lines(page).fill(text);
  await button(page, 'Translate').click();
}

async function photograph(page: Page, rows: string[][]) {
  const paper = await page.context().newPage();
  await paper.setViewportSize({ width: 900, height: 420 });
  const printed = rows.map(([name, price = '']) => `<p>${name}<span style="float:right">${price}</span></p>`);
  await paper.setContent(
    `<body style="font:40px sans-serif;margin:60px;background:ivory">${printed.join('')}`,
  );
  return paper.screenshot({ type: 'jpeg' }).finally(() => paper.close());
}

async function pickFromGallery(page: Page, buffer: Buffer) {
  const chooser = page.waitForEvent('filechooser');
  await button(page, /^Gallery/).click();
  await (await chooser).setFiles({ name: 'menu.jpg', mimeType: 'image/jpeg', buffer });
}

// One lira is 0.025 euro, and there is no rate for the won.
test.beforeEach(async ({ backend }) => {
  backend.standIns.frankfurter.controls.perEuro = { EUR: 1, TRY: 40 };
  await refreshRates(backend.context);
});

test('acceptance 07 a menu photo gives an explanation and €16.25, and only text is sent', async ({
  app,
  page,
}) => {
  const photo = await photograph(page, [
    ['Testi kebabı', '650 TL'],
    ['Ustanın tabağı', '900 TL'],
  ]);
  await app.open();
  const outgoing: { url: string; body: string | null }[] = [];
  page.context().on('request', (request) => outgoing.push({ url: request.url(), body: request.postData() }));
  await openTranslator(app, page);
  await pickFromGallery(page, photo);
  await expect(lines(page)).toHaveValue(/Testi kebabı 650 TL/, { timeout: 60_000 });
  expect(posted(app)).toEqual([]);

  await button(page, 'Translate').click();
  await expect(dish(page, 'Testi kebabı')).toContainText(/clay.*€16\.25.*Usually contains meat/);
  await expect(dish(page, 'Ustanın tabağı')).toContainText(/€22\.50.*Explained by AI/);
  expect(outgoing.filter(({ body }) => body !== null)).toEqual([
    {
      url: `${app.apiUrl}/translate`,
      body: JSON.stringify({ kind: 'menu', sourceText: 'Ustanın tabağı: 900 TL', targetLang: 'en' }),
    },
  ]);
  expect(posted(app)).toHaveLength(1);
  const origins = new Set(outgoing.map(({ url }) => new URL(url).origin));
  expect(origins).toEqual(new Set([new URL(page.url()).origin, app.apiUrl]));
});

test('with no signal the glossary explains a menu, and the rest follows once online', async ({
  app,
  page,
}) => {
  await app.open({ controls: { online: false } });
  await openTranslator(app, page);
  await button(page, /^Camera/).click();
  await expect(page.getByText('Photos stay on your phone.')).toBeVisible();
  await button(page, 'Continue').click();
  await expect(lines(page)).toHaveValue(/Ayran 50/, { timeout: 60_000 });
  await app.screenshot('menu-review');
  await button(page, 'Translate').click();

  await expect(dish(page, 'Kayseri mantısı')).toContainText(/dumpling.*420\sTL.*rate unavailable.*wheat/i);
  await expect(dish(page, 'Şefin önerisi')).toContainText('Needs internet');
  expect(app.requests).toEqual([]);
  await app.screenshot('menu-offline');

  await app.setControls({ online: true });
  await expect(dish(page, 'Şefin önerisi')).toContainText(/€31\.26.*Explained by AI/);
  await app.screenshot('menu-result', 1500);
});

test('decimal commas and thousands dots convert rightly, and a misread sign can be corrected', async ({
  app,
  page,
}) => {
  await app.open();
  await openTranslator(app, page);
  await typeMenu(page, 'Kuzu tandır 1.250,50 TL\nİskender ₺1.250\nSimit 12,50 TL\nMantı 3006');
  await expect(dish(page, 'Kuzu tandır')).toContainText('€31.26');
  await expect(dish(page, 'İskender')).toContainText('€31.25');
  await expect(dish(page, 'Simit')).toContainText('€0.31');

  await expect(dish(page, 'Mantı')).toContainText('Check this price');
  await dish(page, 'Mantı').getByRole('button').click();
  await expect(page.getByText('The ₺ sign may have been misread')).toBeVisible();
  await app.screenshot('menu-price');
  await button(page, /Change to 300/).click();
  await expect(dish(page, 'Mantı')).toContainText('€7.50');
  await expect(dish(page, 'Mantı')).not.toContainText('Check this price');

  await dish(page, 'Simit').getByRole('button').click();
  await page.getByLabel('Price in lira').fill('1.2.3');
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toContainText('Enter an amount');
  await page.getByLabel('Price in lira').fill('٢٠,00 TL');
  await button(page, 'Save').click();
  await expect(dish(page, 'Simit')).toContainText('€0.50');
});

test('a saved menu is never relabelled with a currency that has no rate', async ({ app, page }) => {
  await app.open();
  await openTranslator(app, page);
  await typeMenu(page, 'Testi kebabı 650 TL');
  await expect(dish(page, 'Testi kebabı')).toContainText('€16.25');

  const stores = {
    translations: { version: 1, data: await app.stored('translations') },
    lastValues: { version: 1, data: await app.stored('lastValues') },
  };
  await app.open({ settings: { homeCurrency: 'KRW' }, controls: { online: false }, stores });
  await openTranslator(app, page);
  await expect(page.getByText('Recent scans')).toBeVisible();
  await app.screenshot('menu-start');
  await button(page, /^Testi kebabı/).click();
  await expect(dish(page, 'Testi kebabı')).toContainText(/650\sTL.*rate unavailable/);
  await expect(dish(page, 'Testi kebabı')).not.toContainText(/[₩€]/);
});

test('with the camera denied the gallery still works, and a useless photo says why', async ({
  app,
  page,
}) => {
  const blank = await photograph(page, []);
  await app.open({ controls: { cameraPermission: 'denied' } });
  await openTranslator(app, page);
  await button(page, /^Camera/).click();
  await button(page, 'Open phone settings').click();
  await expect.poll(app.handovers).toContainEqual({ kind: 'settings' });
  await pickFromGallery(page, Buffer.from('not a picture'));
  await expect(page.getByRole('alert')).toContainText('could not be read');
  await pickFromGallery(page, blank);
  await expect(page.getByRole('alert')).toContainText('No text found', { timeout: 60_000 });
});

test('a sign is simply translated, and a refusal waits to be tried again', async ({ app, backend, page }) => {
  backend.standIns.languageModel.fault = 'refuse';
  await app.open();
  await openTranslator(app, page);
  await typeMenu(page, 'DİKKAT\nKaya düşebilir');
  await expect(page.getByText('The service is not available just now.')).toBeVisible();
  expect(posted(app)).toHaveLength(1);

  backend.standIns.languageModel.fault = 'none';
  backend.standIns.languageModel.controls.reply = { content: '{"translation": "CAUTION\\nRocks may fall"}' };
  await button(page, 'Try again').click();
  await expect(page.getByText('Rocks may fall')).toBeVisible();
  await app.screenshot('menu-sign');
});

test('text over 4,000 characters is kept but not sent', async ({ app, page }) => {
  const text = 'Ayran 50\n'.repeat(445);
  await app.open();
  await openTranslator(app, page);
  await button(page, 'Type instead').click();
  await lines(page).fill(text);
  await expect(page.getByRole('alert')).toContainText('4,000');
  await expect(button(page, 'Translate')).toBeDisabled();
  await button(page, 'Back').click();
  await button(page, 'Back to your unfinished text').click();
  await expect(lines(page)).toHaveValue(text);
});

test('a long menu is explained in batches, each asked for once', async ({ app, page }) => {
  await app.open();
  await openTranslator(app, page);
  await typeMenu(
    page,
    Array.from({ length: 30 }, (_, index) => `Spesiyal ${100 + index} gr 300 TL`).join('\n'),
  );
  const explained = async () => {
    const jobs = await app.stored<TranslationJob[]>('translations');
    return jobs?.[0]?.dishes.filter(({ explanation }) => explanation).length;
  };
  await expect.poll(explained).toBe(30);
  expect(posted(app)).toHaveLength(3);
});
