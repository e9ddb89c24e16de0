import { createHash, randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, rename } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import sharp, { type Region } from 'sharp';
import { SCENES } from './scenes';
import { HEROES } from './scenes/heroes';
import { drawScene } from './stage';
import { HEIGHT, WIDTH } from './svg';

const CACHE = fileURLToPath(new URL('../../.cache/covers/', import.meta.url));

interface Format {
  crop: Region;
  /** Dots per inch; at 72 a unit of the drawing is one pixel of the crop. */
  density: number;
  width: number;
  quality: number;
}

interface CoverFiles {
  full: string;
  thumb: string;
}

const FULL: Format = {
  crop: { left: 0, top: 60, width: WIDTH, height: 530 },
  density: 72,
  width: 810,
  quality: 52,
};
const THUMB: Format = {
  crop: { left: 200, top: 70, width: 510, height: 510 },
  density: 72,
  width: 220,
  quality: 52,
};
const HERO: Format = {
  crop: { left: 0, top: 0, width: WIDTH * 2, height: HEIGHT * 2 },
  density: 144,
  width: 1260,
  quality: 74,
};

async function cachedWebp(svg: string, format: Format): Promise<string> {
  const hash = createHash('sha256').update(svg).update(JSON.stringify(format)).digest('hex');
  const file = `${CACHE}${hash.slice(0, 24)}.webp`;
  if (existsSync(file)) return file;
  // Several processes may draw the same cover at once, and none may read half a file.
  const draft = `${file}.${randomUUID()}`;
  await sharp(Buffer.from(svg), { density: format.density })
    .extract(format.crop)
    .resize({ width: format.width, kernel: 'mitchell' })
    .removeAlpha()
    .webp({ quality: format.quality, effort: 6, preset: 'photo' })
    .toFile(draft);
  await rename(draft, file);
  return file;
}

async function renderCover(id: string): Promise<[string, CoverFiles]> {
  const scene = SCENES.get(id);
  if (!scene) throw new Error(`There is no illustration "${id}". Add its scene to content/covers/scenes.`);
  const svg = drawScene(id, scene);
  return [
    id,
    { full: await cachedWebp(svg, id in HEROES ? HERO : FULL), thumb: await cachedWebp(svg, THUMB) },
  ];
}

export function hasCover(id: string): boolean {
  return SCENES.has(id);
}

/** The paths of each illustration's WebP files, which are drawn on first use. */
export async function renderCovers(ids: string[]): Promise<Map<string, CoverFiles>> {
  await mkdir(CACHE, { recursive: true });
  return new Map(await Promise.all(ids.map(renderCover)));
}
