import type { Page } from '@playwright/test';
import { currentEdition, currentGuide } from '../backend/src/services/editions';
import { publishEdition } from '../backend/src/services/publishEdition';
import { expect, test, type AppDriver } from './support';
import { INSTALL_TIME, installPack } from './support/pack';

const button = (page: Page, name: string | RegExp) => page.getByRole('button', { name, exact: true });
const DOWNLOAD = /^Download offline pack \([\d.]+ MB\)$/;

const chunkRequests = (app: AppDriver) =>
  app.requests
    .filter((request) => request.url().includes('/pack/parts/'))
    .map((request) => `${request.url().split('/').pop()} ${request.headers().range}`);

/** Starts the download in Settings, lets two chunks through, and leaves the third hanging. */
async function downloadUntilStalled(page: Page) {
  let asked = 0;
  await page.route('**/pack/parts/*', (route) => (++asked === 3 ? undefined : route.continue()));
  await button(page, 'Settings').click();
  await button(page, DOWNLOAD).click();
  await expect.poll(() => asked).toBeGreaterThanOrEqual(3);
}

test('First run offers the pack with its size, and the download goes on into Explore', async ({
  app,
  page,
}) => {
  await app.open({ firstRun: true });
  await expect(button(page, DOWNLOAD)).toBeVisible();
  await app.screenshot('pack-first-run', 1100);
  await button(page, DOWNLOAD).click();
  await button(page, /^Start/).click();
  await button(page, 'Settings').click();
  await expect(page.getByText('Ready offline')).toBeVisible(INSTALL_TIME);
  await app.screenshot('pack-installed', 1100);
});

test('a killed download carries on by itself without fetching what it has', async ({ app, page }) => {
  await app.open();
  await downloadUntilStalled(page);
  const saved = chunkRequests(app).slice(0, 2);

  app.requests.length = 0;
  await app.restart();
  await button(page, 'Settings').click();
  await expect(page.getByText('Ready offline')).toBeVisible(INSTALL_TIME);
  expect(chunkRequests(app).filter((chunk) => saved.includes(chunk))).toEqual([]);
});

test('a download can be paused, and survives losing the signal', async ({ app, page }) => {
  await app.open();
  await downloadUntilStalled(page);
  await app.screenshot('pack-downloading', 1100);
  await button(page, 'Pause').click();
  await expect.poll(() => app.stored('pack')).toEqual({ installed: null, wanted: false });

  await page.route('**/pack/parts/*', (route) => route.abort());
  await button(page, 'Resume').click();
  await app.setControls({ online: false });
  await expect(page.getByText('The download carries on when you are back online.').last()).toBeVisible();
  await app.screenshot('pack-no-signal', 1100);

  await page.unroute('**/pack/parts/*');
  await app.setControls({ online: true });
  await expect(page.getByText('Ready offline')).toBeVisible(INSTALL_TIME);
});

test('a download whose request died while the app was suspended carries on by itself', async ({
  app,
  page,
}) => {
  await page.clock.install();
  await app.open();
  await downloadUntilStalled(page);
  for (const value of ['hidden', 'visible']) {
    await page.evaluate((visibility) => {
      Object.defineProperty(document, 'visibilityState', { value: visibility, configurable: true });
      document.dispatchEvent(new Event('visibilitychange'));
    }, value);
  }
  await page.clock.fastForward('00:20');
  await expect(page.getByText('Ready offline')).toBeVisible(INSTALL_TIME);
});

test('a download that stalls in front of the visitor waits to be tried again', async ({ app, page }) => {
  await page.clock.install();
  await app.open();
  await downloadUntilStalled(page);
  await page.clock.fastForward('00:20');
  await expect(button(page, 'Try again')).toBeVisible();
  expect(chunkRequests(app)).toHaveLength(3);
});

test('a full phone is told so before anything is downloaded', async ({ app, page }) => {
  await app.open({ controls: { storageFull: true } });
  await button(page, 'Settings').click();
  await button(page, DOWNLOAD).click();
  await expect(
    page.getByRole('alert').filter({ hasText: /Free [\d.]+ MB more on this phone/ }),
  ).toBeVisible();
  expect(chunkRequests(app)).toEqual([]);
  await app.screenshot('pack-no-space', 1200);
});

test('a corrected edition is offered, costs only its text, and is used offline until it is deleted', async ({
  app,
  page,
  backend,
}) => {
  await app.open();
  await installPack(page);

  const guide = structuredClone(await currentGuide(backend.db));
  const castle = guide?.places.find(({ id }) => id === 'uchisar-castle');
  Object.assign(castle?.names ?? {}, { en: 'Uçhisar Rock Citadel' });
  await publishEdition(backend.context, { guide, publishedBy: 'An editor', note: '' });
  const text = (await currentEdition(backend.db))?.packParts.find(({ name }) => name === 'text');

  app.requests.length = 0;
  await app.restart();
  await button(page, 'Settings').click();
  await expect(button(page, /^Update offline pack/)).toBeVisible();
  await app.screenshot('pack-update', 1100);
  await button(page, 'Back').click();
  await installPack(page);
  await expect(page.getByText('Uçhisar Rock Citadel')).toBeVisible();
  expect(new Set(chunkRequests(app).map((chunk) => chunk.split(' ')[0]))).toEqual(new Set([text?.hash]));

  await app.cutNetwork();
  await app.restart();
  const cover = button(page, /Uçhisar Rock Citadel/).locator('img');
  await expect(cover).toHaveAttribute('src', /^blob:/);
  await expect(cover).not.toHaveJSProperty('naturalWidth', 0);

  await button(page, 'Settings').click();
  await button(page, 'Delete offline pack').click();
  await button(page, 'Delete').click();
  await app.restoreNetwork();
  await expect(button(page, DOWNLOAD)).toBeVisible();
  await button(page, 'Back').click();
  await expect(page.getByText('Uçhisar Castle')).toBeVisible();
});

test('Explore ends with an offer of the pack, which goes once it is installed', async ({ app, page }) => {
  await app.open();
  await page.getByText(/^Trails/).click();
  await button(page, DOWNLOAD).scrollIntoViewIfNeeded();
  await app.screenshot('pack-banner');
  await button(page, DOWNLOAD).click();
  await expect.poll(() => app.stored('pack'), INSTALL_TIME).toMatchObject({ installed: { version: '1' } });
  await expect(page.getByText(/offline pack/i)).toHaveCount(0);
});
