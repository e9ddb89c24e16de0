import { expect } from '../support';

export const stops = (page) => page.getByTestId('stop');
export const stop = (page, name) => page.getByRole('group', { name, exact: true });
export const stopNames = (page) => stops(page).evaluateAll((cards) => cards.map((card) => card.ariaLabel));
export const expectStops = (page, names) => expect.poll(() => stopNames(page)).toEqual(names);
export const button = (scope, name) => scope.getByRole('button', { name, exact: typeof name === 'string' });
export const tap = (scope, name) => button(scope, name).click();
export const shown = (page, text) => page.getByText(text).filter({ visible: true });
export const showDay = (page, number) => page.getByRole('radio', { name: `Day ${number}` }).click();

/** Taps a button that closes the sheet, and waits until the sheet has gone. */
export async function choose(page, name, role = 'button') {
  const sheet = page.getByRole('dialog');
  await sheet.getByRole(role, { name }).click();
  await expect(sheet).toHaveCount(0);
}

export async function stopOption(page, name, option) {
  await stop(page, name).getByRole('button', { name }).click();
  await choose(page, option);
}

export async function pick(page, label, value) {
  await tap(page, new RegExp(`^${label}:`));
  await page.getByLabel(label, { exact: true }).fill(value);
}

export async function openRoute({ app, page }, name = 'Trip') {
  await app.openTab('Plan');
  await page.getByRole('button', { name }).first().click();
}

export async function startWith({ app, page }, route, options = {}) {
  await app.open({
    now: '2027-05-07T09:00:00Z',
    stores: { routes: { version: 1, data: [route] } },
    ...options,
  });
  await openRoute({ app, page }, route.name);
}

export async function lastHandover(app, kind) {
  const find = async () => (await app.handovers()).findLast((handover) => handover.kind === kind);
  await expect.poll(find).toBeDefined();
  return find();
}

async function pointerOf(page, device) {
  if (device === 'mouse') {
    const move = ({ x, y }) => page.mouse.move(x, y);
    return { down: (point) => move(point).then(() => page.mouse.down()), move, up: () => page.mouse.up() };
  }
  const session = await page.context().newCDPSession(page);
  const touch = (type) => (point) =>
    session.send('Input.dispatchTouchEvent', { type, touchPoints: point ? [point] : [] });
  return { down: touch('touchStart'), move: touch('touchMove'), up: touch('touchEnd') };
}

async function slide(page, device, grip, offsetFrom, whenHeld?) {
  await grip.hover();
  // Hovering may leave it at the very top, with the rows above out of reach.
  await grip.evaluate((element) => element.scrollIntoView({ block: 'center' }));
  // In a browser the list takes in new rows at the next idle moment, which a busy machine puts off.
  await page.evaluate(
    () => new Promise((resolve) => requestIdleCallback(() => requestIdleCallback(resolve))),
  );
  const box = await grip.boundingBox();
  const from = { x: box.x + box.width - 20, y: box.y + 20 };
  const { dx = 0, dy = 0 } = await offsetFrom(from);
  const pointer = await pointerOf(page, device);
  await pointer.down(from);
  await whenHeld?.();
  for (let step = 1; step <= 20; step++) {
    await pointer.move({ x: from.x + (dx * step) / 20, y: from.y + (dy * step) / 20 });
    await page.evaluate(() => new Promise(requestAnimationFrame));
  }
  await pointer.up();
}

export function dragToTop(page, name, device = 'touch') {
  const card = stop(page, name);
  const toTop = async ({ y }) => ({ dy: (await stops(page).first().boundingBox()).y - y });
  const isLifted = () => expect(card).not.toHaveCSS('box-shadow', 'none');
  return slide(page, device, card.getByTestId('drag-handle'), toTop, isLifted);
}

export function swipe(page, name, dx, device = 'touch') {
  return slide(page, device, stop(page, name).getByRole('button', { name }), () => ({ dx }));
}
