import { expect, type Locator, type Page } from '@playwright/test';

export const LOCATED = { controls: { locationPermission: 'granted' } } as const;

export function mapOn(page: Page) {
  const ground = page.locator('[data-testid=tile-map]:not([aria-busy=true])').filter({ visible: true });
  return {
    ground,
    dot: ground.getByRole('img', { name: 'Your position' }),
    scale: page.getByTestId('map-scale').filter({ visible: true }),
    pins: (name?: string | RegExp) => ground.getByRole('button', { name }),
    line: (id: string) => ground.getByTestId(`map-line-${id}`).first(),
    press: (name: string) => page.getByRole('button', { name, exact: true }).last().click(),
    loadedTiles: () =>
      ground
        .getByTestId('map-tile')
        .locator('img')
        .evaluateAll((images: HTMLImageElement[]) =>
          images.filter((image) => image.naturalWidth === 512).map(({ src }) => src),
        ),
  };
}

/** The middle of something on the map, once the map has stopped moving. */
export async function restingPlace(part: Locator) {
  await expect(part).toBeVisible();
  await (await part.elementHandle())?.waitForElementState('stable');
  const { x = NaN, y = NaN, width = 0, height = 0 } = (await part.boundingBox()) ?? {};
  return { x: Math.round(x + width / 2), y: Math.round(y + height / 2) };
}

export async function openFromExplore(page: Page, name: string, action: string) {
  await page.getByRole('searchbox').fill(name);
  await page.getByRole('button', { name }).first().click();
  await page.getByRole('button', { name: action }).click();
}
