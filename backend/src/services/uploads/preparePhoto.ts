import sharp from 'sharp';
import { UnreadableFile } from './UnreadableFile';

const FORMATS = ['jpeg', 'png', 'webp'];
const MAX_MEGAPIXELS = 60;
const MIN_SIDE = 400;
const SIDES = { full: 1280, thumb: 400 };

async function checkHeader(bytes: Buffer): Promise<void> {
  const header = await sharp(bytes, { limitInputPixels: false })
    .metadata()
    .catch(() => null);
  if (!header || !FORMATS.includes(header.format)) {
    throw new UnreadableFile('This is not a JPEG, PNG or WebP picture. Export a HEIC photo as JPEG first.');
  }
  const { width, height } = header;
  if (width * height > MAX_MEGAPIXELS * 1e6) {
    throw new UnreadableFile(
      `This picture is ${width} × ${height}. The limit is ${MAX_MEGAPIXELS} megapixels.`,
    );
  }
  if (Math.min(width, height) < MIN_SIDE) {
    throw new UnreadableFile(`This picture is ${width} × ${height}. Each side needs ${MIN_SIDE} pixels.`);
  }
}

/** Upright WebP in two sizes. sharp writes no metadata unless asked, so the camera's position is gone. */
export async function preparePhoto(bytes: Buffer): Promise<{ full: Buffer; thumb: Buffer }> {
  await checkHeader(bytes);
  const resized = (side: number): Promise<Buffer> =>
    sharp(bytes)
      .autoOrient()
      .resize(side, side, { fit: 'inside', withoutEnlargement: true })
      .webp()
      .toBuffer();
  try {
    return { full: await resized(SIDES.full), thumb: await resized(SIDES.thumb) };
  } catch (cause) {
    throw new UnreadableFile('This picture is damaged or cut short. Export it again.', { cause });
  }
}
