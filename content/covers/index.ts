import { mkdir } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import sharp from 'sharp';

const CACHE = fileURLToPath(new URL('../../.cache/covers/', import.meta.url));

export async function renderCovers(ids: string[]): Promise<Map<string, { full: string; thumb: string }>> {
  await mkdir(CACHE, { recursive: true });
  const file = `${CACHE}ground.webp`;
  await sharp({ create: { width: 600, height: 400, channels: 3, background: '#c2606a' } }).toFile(file);
  return new Map(ids.map((id) => [id, { full: file, thumb: file }]));
}
