import { createRequire } from 'node:module';
import { tablesMentioning } from '../backend/test/book/tablesMentioning';

import { expect, test } from './support';

// The app's package is CommonJS.
const { slotsOf, STORE_KEYS } = createRequire(import.meta.url)('../mobile/src/stores/keys.ts');

const installId = '0b9f3c52-6d1e-4a7b-8c2f-5e4d3a2b1c0d';

const appStorage = (page) =>
  page.evaluate(() =>
    Object.fromEntries(Object.entries(localStorage).filter(([key]) => !key.startsWith('preview.'))),
  );

async function travelAWhile({ app, backend, page }) {
  await app.open({
    settings: { installId, notifyMorning: true, notifyEvening: true },
    controls: { notificationPermission: 'granted' },
  });
  await app.openTab('Plan');
  await page.getByRole('button', { name: /^Add/ }).first().click();
  await backend.app.inject({
    method: 'POST',
    url: '/ai',
    payload: { installId, message: 'What is in Göreme?', lang: 'en' },
  });
  await expect
    .poll(() => tablesMentioning(backend.db, installId))
    .toEqual(['install_usage', 'push_subscriptions']);
  await page.getByRole('button', { name: 'Settings' }).click();
}

async function deleteEverything(page) {
  await page.getByRole('button', { name: 'Delete my data' }).click();
  await page.getByRole('button', { name: 'Delete everything' }).click();
  await expect(page.getByRole('button', { name: 'Start exploring' })).toBeVisible();
}

test('acceptance 12: "Delete my data" empties every store and table, and returns to First run', async ({
  app,
  backend,
  page,
}) => {
  await travelAWhile({ app, backend, page });
  const slots = STORE_KEYS.filter((key) => key !== 'pendingDeletions').flatMap((key) =>
    Object.values(slotsOf(key)),
  );
  await page.evaluate((all) => all.forEach((slot) => (localStorage[slot] ??= 'something private')), slots);

  await deleteEverything(page);
  await expect(page.getByText('Your data is deleted, from this phone and from our server.')).toBeVisible();
  expect(await appStorage(page)).toEqual({ 'periyol.pendingDeletions': '{"version":1,"data":[]}' });
  expect(await tablesMentioning(backend.db, installId)).toEqual([]);

  await page.getByRole('button', { name: 'Start exploring' }).click();
  await app.openTab('Plan');
  await expect(page.getByText('No routes yet')).toBeVisible();
  await expect
    .poll(() => app.stored('settings'))
    .toMatchObject({
      installId: expect.not.stringMatching(installId),
      notifyMorning: false,
    });
});

test('offline, the deletion request waits, and is sent after a restart once there is a signal', async ({
  app,
  backend,
  page,
}) => {
  await travelAWhile({ app, backend, page });
  await app.cutNetwork();
  await deleteEverything(page);
  await app.restart();
  await expect(page.getByText('The request to our server is waiting')).toBeVisible();
  expect(await tablesMentioning(backend.db, installId)).toHaveLength(2);

  await app.restoreNetwork();
  await expect.poll(() => tablesMentioning(backend.db, installId)).toEqual([]);
});
