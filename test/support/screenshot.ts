import { mkdir } from 'node:fs/promises';
import { dirname } from 'node:path';
import type { Page } from '@playwright/test';
import sharp from 'sharp';
import { repositoryPath } from '../../dev/expo';
import { PHONE } from './browser';

const MAX_TRIES = 8;

async function shootWhenStill(page: Page, colorScheme: 'light' | 'dark') {
  await page.emulateMedia({ colorScheme });
  let shot = await page.screenshot();
  for (let tries = 0; tries < MAX_TRIES; tries++) {
    const previous = shot;
    shot = await page.screenshot();
    if (shot.equals(previous)) break;
  }
  return shot;
}

/** Writes screenshots/<name>.png, light beside dark, for a person to look at. Nothing is compared. */
export async function saveScreenshot(page: Page, name: string, height?: number) {
  if (process.env.CI) return;
  const viewport = page.viewportSize() ?? PHONE.viewport;
  if (height) await page.setViewportSize({ ...viewport, height });
  const dark = await shootWhenStill(page, 'dark');
  const light = await shootWhenStill(page, 'light');
  if (height) await page.setViewportSize(viewport);
  const file = repositoryPath(`screenshots/${name}.png`);
  await mkdir(dirname(file), { recursive: true });
  await sharp([light, dark], { join: { across: 2, shim: 12 } }).toFile(file);
}
