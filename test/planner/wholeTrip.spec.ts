import { readProvidersNow } from '../../dev/readProvidersNow';
import { hotel } from '../../packages/shared/test/planner/fixtures';
import { expect, test } from '../support';
import {
  choose,
  dragToTop,
  expectStops,
  lastHandover,
  pick,
  showDay,
  shown,
  stop,
  stopNames,
  stops,
  tap,
} from './steps';

test('a whole trip, offline but for the flag: stay, plan, flight, a red, new days, Today, and a companion’s copy', async ({
  app,
  backend,
  page,
}) => {
  test.slow();
  await app.open({ now: '2027-05-09T15:00:00Z' });
  await app.cutNetwork();

  await test.step('set a stay', async () => {
    await app.openTab('Plan');
    await tap(page, /^My stay/);
    await page.getByLabel('Name', { exact: true }).fill('Cave Hotel');
    await tap(page, 'Save');
    await expect(page.getByRole('alert')).toHaveText('Choose a position in Cappadocia.');
    await tap(page, /^Position: /);
    await page.getByLabel('Town, sight or coordinates').fill('38.641, 34.826');
    await app.screenshot('states/stay-position');
    await choose(page, 'Use this spot');
    await pick(page, 'Check-in', '2027-05-09');
    await pick(page, 'Check-out', '2027-05-12');
    await tap(page, 'Save');
  });

  await test.step('add the 3-day plan and a flight', async () => {
    await tap(page, /^Add to my plan: Three days/);
    await tap(page, 'Set date');
    await pick(page, 'First day', '2027-05-10');
    await tap(page, 'Save');
    await expect(shown(page, 'Leave Cave Hotel at 09:00')).toBeVisible();
    await expect(shown(page, /^Back at Cave Hotel by 20:/)).toBeVisible();
    await tap(page, 'Add stop');
    await tap(page, 'Balloon flight');
    await pick(page, 'Pickup time in Türkiye', '04:35');
    await page.getByLabel('Booking reference').fill('KB-2041');
    await page.getByLabel('Phone (optional)').fill('+90 384 000 00 00');
    await tap(page, 'Save');
    await expect(stops(page).first()).toContainText('Booked for 04:35 · KB-2041');
  });

  await test.step('get a red and rebook', async () => {
    await tap(page, 'Back');
    backend.standIns.slotAuthority.controls.day = 'red';
    await app.setClock('2027-05-10T02:20:00Z');
    await readProvidersNow(backend.context, backend.standIns);
    await app.openTab('Balloons');
    await app.restoreNetwork();
    const flight = page.getByRole('region', { name: 'Your flight' });
    await expect(flight).toContainText(/A red flag is posted.*next free morning.*2 mornings left/);
    await expect(flight).toContainText(/Tue 11 May.?(Good|Marginal|Poor)Wed 12 May/u);
    await app.screenshot('states/flight-red', 1300);
    await app.cutNetwork();
    await tap(flight, 'I have rebooked');
    await choose(page, 'Tuesday 11 May');
    await tap(flight, /Tue 11 May · 04:35/);
  });

  await test.step('swap days and reorder', async () => {
    await showDay(page, 1);
    await tap(page, 'Options');
    await choose(page, 'Day 2');
    await expect(stop(page, 'Ihlara Valley')).toBeVisible();
    await expect(stop(page, 'Balloon flight')).toBeHidden();
    // Tall enough to hold both ends of the drag, so that the drop does not depend on auto-scroll's pace.
    await page.setViewportSize({ width: 390, height: 1800 });
    await dragToTop(page, 'Ihlara Valley');
    await expect(stops(page).first()).toHaveAccessibleName('Ihlara Valley');
    const dragged = await stopNames(page);

    for (const shouldUndo of [true, false]) {
      await tap(page, 'Shortest order');
      await expect(page.getByRole('dialog')).toContainText(/Saves about \d h/);
      await expectStops(page, dragged);
      await choose(page, 'Use this order');
      await expect(stops(page).first()).not.toHaveAccessibleName('Ihlara Valley');
      await expect(stops(page).last()).toHaveAccessibleName(dragged.at(-1));
      if (shouldUndo) await tap(page, 'Undo');
    }
  });
  const firstDay = await stopNames(page);

  await test.step('follow Today', async () => {
    await app.setClock('2027-05-10T05:30:00Z');
    await app.restart();
    const today = page.getByRole('region', { name: 'Today' });
    await expect(today).toContainText(new RegExp(`Sunset 19:40.*${firstDay[0]}.*Leave at 09:00`));
    await expect(today).toContainText(/red|not permitted/i);
    await app.screenshot('states/today');
    await tap(today, 'Tick off');
    await expect(today).toContainText(firstDay[1]);
    await tap(today, /Stops done: 1 of 5/);
  });

  const exported = async (choice) => {
    await tap(page, 'Share');
    await Promise.all([page.waitForEvent('download'), choose(page, choice)]);
    return lastHandover(app, 'document');
  };
  const calendar = await exported('Export to a calendar');
  expect(calendar.text).toMatch(/DTSTART:20270511T013500Z\s+\S+\s+SUMMARY:Balloon flight/);
  const { name, mimeType, text } = await exported('Send as a route file');
  expect(text + calendar.text).not.toMatch(/Cave Hotel|38\.641(00)?,/);

  await test.step('import on a fresh install', async () => {
    await app.open();
    await app.openTab('Plan');
    await expect(page.getByText('No routes yet')).toBeVisible();
    const [chooser] = await Promise.all([page.waitForEvent('filechooser'), tap(page, /^Open a route file/)]);
    await chooser.setFiles({ name, mimeType, buffer: Buffer.from(text) });
    await expectStops(page, firstDay);
    await showDay(page, 2);
    await expect(stops(page).first()).toContainText('Booked for 04:35 · KB-2041');
  });
});

test('"I\'m lost" calls the stay, texts it the position in Turkish, and shows its card for a driver', async ({
  app,
  page,
}) => {
  await app.open({
    stores: { stay: { version: 1, data: { ...hotel, phone: '+903840000000' } } },
    controls: { locationPermission: 'granted', position: { lat: 38.65, lon: 34.84, accuracyM: 8 } },
  });
  await tap(page, 'Safety');
  await tap(page, 'Call my stay');
  await tap(page, /^Text them my position/);
  const links = (await app.handovers()).map(({ url }) => decodeURIComponent(url));
  expect(links).toEqual([
    'tel:+903840000000',
    expect.stringMatching(/^sms:\+903840000000\?body=.*kayboldum.*38\.65000,34\.84000$/),
  ]);

  await tap(page, 'Take me to my stay');
  await expect(shown(page, 'Lütfen beni buraya götürün')).toBeVisible();
  await expect(shown(page, 'Cave Hotel')).toBeVisible();
  await app.screenshot('states/take-me-here');
});
