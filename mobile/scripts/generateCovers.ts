import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { renderCovers } from '@periyol/content/covers';
import type { Guide } from '@periyol/shared/schemas/guide';
import { CONTENT_FOLDER, writeGenerated } from './output';

/** Pictures that screens use, and no entry does. */
const SCREEN_COVERS = ['dawn-balloons', 'dawn-empty-sky', 'museum-pass'];

const photoFile = (hash: string): string => path.join(CONTENT_FOLDER, `photos/${hash}.webp`);

function assetMap(name: string, keys: string[], suffix = ''): string {
  const rows = keys.map((key) => `  '${key}': require('./${key}${suffix}.webp'),\n`);
  return `export const ${name}: Record<string, number> = {\n${rows.join('')}};\n`;
}

/** Bundles each illustration under its id, and each photo under its hash. */
export async function generateCovers(guide: Guide): Promise<void> {
  const pictures = Object.values(guide)
    .flat()
    .flatMap((entry) => ('picture' in entry ? entry.picture : []));
  const ids = pictures.flatMap((picture) => (picture.kind === 'illustration' ? picture.id : []));
  const files = await renderCovers([...new Set([...SCREEN_COVERS, ...ids])]);
  for (const picture of pictures) {
    if (picture.kind === 'photo')
      files.set(picture.hash, { full: photoFile(picture.hash), thumb: photoFile(picture.thumbHash) });
  }

  for (const [key, { full, thumb }] of files) {
    await writeGenerated(`covers/${key}.webp`, await readFile(full));
    await writeGenerated(`covers/${key}-thumb.webp`, await readFile(thumb));
  }
  const keys = [...files.keys()];
  await writeGenerated(
    'covers/index.ts',
    assetMap('thumbs', keys, '-thumb') + assetMap('screenCovers', SCREEN_COVERS),
  );
  await writeGenerated('covers/fullCovers.ts', assetMap('fullCovers', keys));
}
