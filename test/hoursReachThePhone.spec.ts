import type { Page } from '@playwright/test';
import { press, publish, saveDraft } from './office/editor';
import { test } from './office/fixtures';
import { expect } from './support';
import { installPack } from './support/pack';

const MUSEUM = 'Göreme Open-Air Museum';

async function openHours(phone: Page) {
  await phone.getByRole('searchbox').fill(MUSEUM);
  await phone.getByRole('button', { name: MUSEUM }).first().click();
  return phone.getByRole('group', { name: 'Opening hours' });
}

test("an editor signs in, verifies a museum's hours and publishes; the phone updates and shows them", async ({
  app,
  page: phone,
  office,
}) => {
  test.slow();
  await app.open();
  await installPack(phone);
  await expect(await openHours(phone)).toContainText('Unverified');

  await office.getByRole('region', { name: 'Unverified hours' }).getByRole('link', { name: MUSEUM }).click();
  const form = office.getByRole('region', { name: 'Opening hours' });
  await expect(form.getByRole('heading')).toBeInViewport();
  await press(office, 'Remove period 3');
  await press(office, 'Remove note on the hours');
  const summer = form.getByRole('group', { name: 'Period 1' });
  await summer.getByLabel('Closes').fill('19:30');
  await summer.getByLabel('Last entry').fill('19:45');
  await form.getByRole('radio', { name: 'Verified', exact: true }).check();
  await press(office, 'Save draft');
  await expect(summer.getByText('Last entry must fall within the opening hours.')).toBeVisible();
  await summer.getByLabel('Last entry').fill('18:45');
  await saveDraft(office);
  await publish(office, 'Hours confirmed at the gate');

  await app.restart();
  await press(phone, 'Settings');
  await expect(phone.getByRole('button', { name: /^Update offline pack/ })).toBeVisible();
  await press(phone, 'Back');
  await installPack(phone);
  await app.cutNetwork();
  await app.restart();

  const hours = await openHours(phone);
  await expect(hours).toContainText(/Verified (10 May|May 10,) 2027/);
  await expect(hours).toContainText('08:00–19:30');
  await expect(hours).toContainText(/last entry \W?18:45/);
  await expect(hours).not.toContainText('Unverified');
});
