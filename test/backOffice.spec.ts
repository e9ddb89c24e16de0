import { expect, type Page } from '@playwright/test';
import { offerRow, sheetOf } from '../backend/test/office/sheets';
import { confirm, press, publish, saveDraft, signIn } from './office/editor';
import { test } from './office/fixtures';

const CASTLE = 'edit/?collection=places&id=uchisar-castle';

function chooseFile(page: Page, label: string, name: string, content: string | Buffer) {
  return page
    .getByLabel(label)
    .setInputFiles({ name, mimeType: 'application/octet-stream', buffer: Buffer.from(content) });
}

function openArea(page: Page, name: string) {
  return page.getByRole('navigation', { name: 'Main' }).getByRole('link', { name }).click();
}

test('after signing out, a wrong password is refused', async ({ office }) => {
  await press(office, 'Sign out');
  await signIn(office, 'not the password');
  await expect(office.getByText('The email or the password is wrong.')).toBeVisible();
  await expect(office.getByRole('navigation')).toHaveCount(0);
});

test('a new dish needs a source and a credited photo, and can be removed again', async ({
  office,
  adminUrl,
}) => {
  await office.goto(`${adminUrl}edit/?collection=food`);
  await office.getByLabel('Local name').fill('Deneme çorbası');
  await office.getByLabel('Name in English').fill('<b>Trial</b> soup');
  await office.getByLabel('Description in English').fill('A soup that exists only in this test.');
  await office.getByLabel('Category').selectOption('Soup');
  await chooseFile(office, 'Upload a photo', 'notes.jpg', 'Not a picture');
  await expect(office.getByText('This is not a JPEG, PNG or WebP picture.')).toBeVisible();
  await chooseFile(office, 'Upload a photo', 'soup.png', await office.screenshot());
  await office.getByLabel('Licence').fill('CC0');

  await press(office, 'Save draft');
  const source = office.getByRole('textbox', { name: 'Source 1' });
  await expect(office.getByLabel('Author')).toBeFocused();
  await expect(source).toHaveAccessibleDescription(/full address/);
  await office.getByLabel('Author').fill('Aylin');
  await source.fill('https://example.com/soup');
  await saveDraft(office);
  await expect(office).toHaveURL(/id=b-trial-b-soup/);
  await expect(office.getByRole('heading', { name: '<b>Trial</b> soup' })).toBeVisible();

  await office.getByLabel('Local name').fill('Half a thought');
  await press(office, 'Remove');
  await confirm(office, 'Remove');
  await office.getByLabel('Search food').fill('trial');
  await expect(office.getByText('Nothing found')).toBeVisible();
  await expect(office.getByText('unsaved changes')).toHaveCount(0);
});

test("the second of two editors is shown the other's changes, and both are kept", async ({
  office,
  adminUrl,
}) => {
  const other = await office.context().newPage();
  for (const page of [office, other]) await page.goto(adminUrl + CASTLE);
  await office.getByLabel('Local name').fill('Uçhisar Kayası');
  await office.getByLabel('Visit in minutes').fill('70');
  await other.getByLabel('Official page').fill('https://example.com/castle');
  await other.getByLabel('Visit in minutes').fill('80');
  await saveDraft(other);

  await press(office, 'Save draft');
  await expect(office.getByRole('heading', { name: 'saved this while you were editing' })).toBeInViewport();
  await expect(office.getByText('You both changed: Visit in minutes.')).toBeVisible();
  await saveDraft(office);
  await other.reload();
  await expect(other.getByLabel('Local name')).toHaveValue('Uçhisar Kayası');
  await expect(other.getByLabel('Official page')).toHaveValue('https://example.com/castle');
  await expect(other.getByLabel('Visit in minutes')).toHaveValue('70');
});

test('typing survives leaving the form, a lost connection and an ended session', async ({
  office,
  adminUrl,
}) => {
  await office.goto(adminUrl + CASTLE);
  await office.getByLabel('Local name').fill('Kaya');
  await office.getByLabel('Local name').press('Home');
  await office.keyboard.type('Ulu ');
  await openArea(office, 'History');
  await office.getByRole('link', { name: 'Go back to it' }).click();
  await expect(office.getByLabel('Local name')).toHaveValue('Ulu Kaya');

  await office.context().setOffline(true);
  await press(office, 'Save draft');
  await expect(office.getByText('The server cannot be reached.')).toBeVisible();
  await office.context().setOffline(false);

  await office.context().clearCookies();
  // A background request may notice the ended session first, and hide the button.
  await office.getByText('Save draft').dispatchEvent('click');
  await signIn(office);
  await saveDraft(office);
  await office.reload();
  await expect(office.getByLabel('Local name')).toHaveValue('Ulu Kaya');
});

test('changing the English flags its translation until it is confirmed', async ({ office, adminUrl }) => {
  await office.goto(adminUrl + CASTLE);
  await office.getByLabel('Name in English').fill('Uçhisar Rock Castle');
  await saveDraft(office);
  await office.reload();
  await expect(office.getByText('The Turkish was written for earlier English')).toBeVisible();
  await press(office, 'Still right');
  await office.getByLabel('Description in Turkish').fill('');
  await saveDraft(office);
  await office.reload();
  await expect(office.getByLabel('Language beside the English').getByRole('option').first()).toHaveText(
    'Turkish · 1 missing',
  );
});

test('a click on the map moves the pin, and restoring the earlier edition moves it back', async ({
  office,
  adminUrl,
}) => {
  const tile = office.waitForResponse(/\/tiles\/15\//);
  await office.goto(adminUrl + CASTLE);
  expect((await tile).headers()['content-type']).toBe('image/png');
  const latitude = office.getByLabel('Latitude');
  const before = await latitude.inputValue();
  await office.getByRole('img', { name: 'Map of the position' }).click({ position: { x: 200, y: 50 } });
  await expect.poll(() => latitude.inputValue().then(Number)).toBeCloseTo(Number(before) + 0.00335, 4);
  await press(office, 'Add temporary closure');
  await office.getByLabel('Notice in English').fill('Closed for repairs.');
  await saveDraft(office);
  await publish(office, 'Moved the castle');

  await openArea(office, 'History');
  await office.getByRole('button', { name: 'What changed' }).first().click();
  await expect(office.getByText('Closed for repairs.')).toBeVisible();
  await office.getByRole('button', { name: 'Restore' }).first().click();
  await confirm(office, 'Restore');
  await expect(office.getByText(/Restored edition \d/)).toBeVisible();
  await office.goto(adminUrl + CASTLE);
  await expect(latitude).toHaveValue(before);
});

test("a GPX file becomes a trail's line, with its segments apart", async ({ office, adminUrl }) => {
  const segment = (...lats: number[]) =>
    `<trkseg>${lats.map((lat) => `<trkpt lat="${lat}" lon="34.83"/>`).join('')}</trkseg>`;
  await office.goto(`${adminUrl}entries/?collection=trails`);
  await office.getByRole('listitem').getByRole('link').first().click();
  await chooseFile(
    office,
    'Import GPX or GeoJSON',
    'walk.gpx',
    `<gpx><trk>${segment(38.64, 38.65)}${segment(38.67, 38.68)}</trk></gpx>`,
  );
  await expect(office.getByText('2.22 km in 2 segments')).toBeVisible();
  await expect(office.getByRole('img', { name: 'Map of the line' }).locator('polyline')).toHaveCount(2);
  await expect(office.getByRole('radio', { name: 'Approximate' })).toBeChecked();
  await office.getByLabel('Credit').fill('Aylin');
  await saveDraft(office);
});

test("a partner's CSV shows its faults by row, and once corrected its offer is listed", async ({
  office,
  adminUrl,
}) => {
  await office.goto(`${adminUrl}import/`);
  await chooseFile(office, 'Choose a CSV file', 'prices.csv', sheetOf(offerRow({ price: '€30' })));
  await expect(office.getByRole('row', { name: '2 Price "€30" is not in lira.' })).toBeVisible();
  await expect(office.getByRole('button', { name: /^Import/ })).toHaveCount(0);

  await chooseFile(office, 'Choose a CSV file', 'prices.csv', sheetOf(offerRow({ price: '1.250,50' })));
  await press(office, 'Import 1 offer');
  await office.getByRole('link', { name: 'See all offers' }).click();
  await office.getByLabel('Search offers').fill('ornek');
  await expect(office.getByRole('listitem')).toHaveText([/Sunset ride.*1,250\.50\sTL/]);
});
