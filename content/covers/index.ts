import { createHash, randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, rename } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import sharp from 'sharp';
import { SCENES } from './scenes';
import { drawScene, type Scene } from './stage';
import { HEIGHT, WIDTH } from './svg';

const CACHE = fileURLToPath(new URL('../../.cache/covers/', import.meta.url));

const FORMATS = {
  full: { crop: { left: 0, top: 0, width: WIDTH, height: HEIGHT }, width: 810, quality: 50 },
  thumb: { crop: { left: 200, top: 70, width: 510, height: 510 }, width: 220, quality: 55 },
};

type Size = keyof typeof FORMATS;
type CoverFiles = Record<Size, string>;

async function cachedWebp(svg: string, size: Size): Promise<string> {
  const { crop, width, quality } = FORMATS[size];
  const hash = createHash('sha256').update(svg).update(JSON.stringify(FORMATS[size])).digest('hex');
  const file = `${CACHE}${hash.slice(0, 24)}.webp`;
  if (existsSync(file)) return file;
  // Several processes may draw the same cover at once, and none may read half a file.
  const draft = `${file}.${randomUUID()}`;
  await sharp(Buffer.from(svg)).extract(crop).resize(width).removeAlpha().webp({ quality }).toFile(draft);
  await rename(draft, file);
  return file;
}

async function renderCover(id: string, scene: Scene): Promise<[string, CoverFiles]> {
  const svg = drawScene(id, scene);
  return [id, { full: await cachedWebp(svg, 'full'), thumb: await cachedWebp(svg, 'thumb') }];
}

/** The paths of each illustration's WebP files, which are drawn on first use. */
export async function renderCovers(ids: string[]): Promise<Map<string, CoverFiles>> {
  await mkdir(CACHE, { recursive: true });
  return new Map(
    await Promise.all(ids.map((id) => renderCover(id, SCENES.get(id) ?? SCENES.get('dawn-empty-sky')!))),
  );
}
