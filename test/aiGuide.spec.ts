import { randomUUID } from 'node:crypto';
import type { Page } from '@playwright/test';
import { expect, test, type AppDriver } from './support';

const ADULT = { aiAgeConfirmed: true };
const tile = (page: Page) => page.getByRole('button', { name: /^AI Guide/ });
const question = (page: Page) => page.getByLabel('Your question');

async function openGuide(app: AppDriver, page: Page) {
  await app.openTab('Tools');
  await tile(page).click();
}

async function ask(page: Page, text: string) {
  await question(page).fill(text);
  await question(page).press('Enter');
}

test('acceptance 08 offline, the AI guide needs internet and makes no request', async ({ app, page }) => {
  await app.cutNetwork();
  await app.open();
  await openGuide(app, page);
  const notice = page.getByRole('status').filter({ hasText: 'Needs internet' });
  await expect(notice).toBeVisible();
  await page.getByRole('button', { name: 'Yes, I am 18' }).click();
  await ask(page, 'Where is Zelve?');
  await expect(notice).toBeVisible();
  await expect(page.getByRole('button', { name: 'Send' })).toBeDisabled();
  await expect(question(page)).toHaveValue('Where is Zelve?');
  await app.screenshot('ai-offline');
  expect(app.requests).toEqual([]);
});

test('acceptance 09 answering no to the age question hides the AI guide', async ({ app, page }) => {
  await app.open();
  await app.openTab('Tools');
  await expect(tile(page)).toBeVisible();
  await app.screenshot('tools', 940);
  await tile(page).click();
  await expect(page.getByText('Are you 18 or older?')).toBeVisible();
  await app.screenshot('ai-age');
  await page.getByRole('button', { name: 'No, I am under 18' }).click();

  const neighbour = page.getByRole('button', { name: /^History/ });
  await expect(neighbour).toBeVisible();
  await expect(tile(page)).toHaveCount(0);
  await app.restart();
  await app.openTab('Tools');
  await expect(neighbour).toBeVisible();
  await expect(tile(page)).toHaveCount(0);
});

test('an answer comes with cards that open, and with the number left', async ({ app, page }) => {
  await app.open({ settings: ADULT });
  await openGuide(app, page);
  await expect(page.getByText('AI answers may be wrong')).toBeVisible();
  await app.screenshot('ai-empty');
  await ask(page, 'Can I see balloons from Uçhisar Castle?');
  await expect(page.getByText('19 questions left today')).toBeVisible();
  await app.screenshot('ai-answer');
  await page
    .getByRole('button', { name: /^Uçhisar Castle/ })
    .first()
    .click();
  await expect(page.getByRole('button', { name: 'Add to Route' })).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: 'See the official flag' }).click();
  await expect(page.getByRole('tab', { name: 'Balloons', selected: true })).toBeVisible();
});

test('a cut-off answer costs nothing and keeps the question, and markup stays text', async ({
  app,
  backend,
  page,
}) => {
  const { controls } = backend.standIns.languageModel;
  const markup = '<img src=x alt=injected> {{count}} $t(common.back)';
  controls.reply = { content: '{"answer": "Half a', finishReason: 'length' };
  await app.open({ settings: ADULT });
  await openGuide(app, page);
  await ask(page, markup);
  await expect(page.getByText('The service is not available just now.')).toBeVisible();
  await expect(question(page)).toHaveValue(markup);

  controls.reply = {
    content: JSON.stringify({ answer: markup, noteIds: ['places/atlantis'], referrals: ['safety'] }),
  };
  await page.getByRole('button', { name: 'Send' }).click();
  await expect(page.getByText('19 questions left today')).toBeVisible();
  await expect(page.getByText(markup)).toHaveCount(2);
  await page.getByRole('button', { name: 'Open Safety' }).click();
  await expect(page.getByRole('button', { name: 'Call 112', exact: true })).toBeVisible();
});

test('the twenty-first question is refused until the next Istanbul day', async ({ app, backend, page }) => {
  const installId = randomUUID();
  const payload = { installId, message: 'Zelve' };
  await Promise.all(
    Array.from({ length: 20 }, () => backend.app.inject({ method: 'POST', url: '/ai', payload })),
  );
  await app.open({ settings: { ...ADULT, installId } });
  await openGuide(app, page);
  await ask(page, 'Where is Avanos?');
  await expect(page.getByText('No questions left today')).toBeVisible();

  await page.getByRole('button', { name: 'Back' }).click();
  await app.setClock('2027-05-10T21:00:30Z');
  await tile(page).click();
  await page.getByRole('button', { name: 'Send' }).click();
  await expect(page.getByText('19 questions left today')).toBeVisible();
});
