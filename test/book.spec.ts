import { sql } from 'drizzle-orm';
import { expect, test } from './support';

const choose = (page, name) => page.getByRole('radio', { name, exact: true }).click();
const offers = (page) => page.getByRole('group').filter({ hasText: 'Cancellation' });

test('acceptance 11: the private filter leaves only private offers, and "Book" opens the browser', async ({
  app,
  page,
}) => {
  await app.open();
  await app.openTab('Book');
  await expect(page.getByRole('heading', { name: '24 offers' })).toBeVisible();
  await choose(page, 'Private');
  await expect(offers(page)).toHaveText(Array(8).fill(/^PRIVATE/));

  await offers(page).first().getByRole('link', { name: 'Book' }).click();
  await expect
    .poll(app.handovers)
    .toEqual([{ kind: 'link', url: expect.stringMatching(/^https:\/\/.*private/) }]);
});

test('offers sort by price, and up to three compare side by side', async ({ app, page }) => {
  await app.open();
  await app.openTab('Book');
  await choose(page, 'Balloon flights');
  await expect(offers(page)).toHaveText([/^BUDGET/, /^COMFORT/, /^PRIVATE/]);
  await page.getByRole('button', { name: 'Cheapest first' }).click();
  await expect(offers(page)).toHaveText([/^PRIVATE/, /^COMFORT/, /^BUDGET/]);

  for (const offer of await offers(page).all()) await offer.getByRole('checkbox').click();
  await choose(page, 'ATV tours');
  await expect(offers(page).first().getByRole('checkbox')).toBeDisabled();
  await page.getByRole('button', { name: 'Compare side by side (3)' }).click();

  await expect(page.getByText('Some of these prices are per person and some per group.')).toBeVisible();
  await expect(page.getByRole('link', { name: 'Book' })).toHaveCount(3);
  await app.screenshot('states/book-compare');
});

test('offline, the last offers show with their time', async ({ app, page }) => {
  await app.open({ now: '2027-05-10T06:10:00Z' });
  await app.openTab('Book');
  await expect.poll(() => app.stored('lastValues').then((values) => values?.offers?.value.length)).toBe(24);

  await app.cutNetwork();
  await app.restart();
  await app.openTab('Book');
  await expect(page.getByRole('status')).toContainText(/Needs internet.*09:1\d/);
  await expect(offers(page).first()).toBeVisible();
  await app.screenshot('states/book-offline');
});

test('with no partners, Book says so and still gives sourced advice and dated prices', async ({
  app,
  backend,
  page,
}) => {
  await backend.db.execute(sql`delete from offers`);
  await app.open();
  await app.openTab('Book');
  await expect(page.getByText('No partner offers yet')).toBeVisible();
  await expect(page.getByRole('button', { name: /Advice/ })).toHaveCount(8);
  await app.screenshot('states/book-empty');

  await page.getByRole('button', { name: 'Balloon flights' }).click();
  await expect(page.getByText(/first morning/).first()).toBeVisible();
  await expect(page.getByText('€150–350')).toBeVisible();
  await expect(page.getByRole('link', { name: /· 2026/ }).first()).toBeVisible();
  await app.screenshot('states/book-advice', 1500);
});
