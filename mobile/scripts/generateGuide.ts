import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { listGuide } from '@periyol/shared/rules/guideListing';
import { collectSearchNames } from '@periyol/shared/rules/guideSearch';
import type { Language } from '@periyol/shared/rules/languages';
import { localizeGuide } from '@periyol/shared/rules/localize';
import type { Guide } from '@periyol/shared/schemas/guide';
import { loaders, writeGenerated } from './output';

const VALLEY_PATHS = path.join(__dirname, '../../content/guide/valley-paths.geojson');

async function writeCovers(guide: Guide): Promise<void> {
  const { renderCovers } = await import('@periyol/content/covers');
  const ids = Object.values(guide)
    .flat()
    .flatMap((entry) =>
      'picture' in entry && entry.picture.kind === 'illustration' ? [entry.picture.id] : [],
    );
  const rows: string[] = [];
  for (const [id, { full, thumb }] of await renderCovers([...new Set(['dawn-balloons', ...ids])])) {
    await writeGenerated(`covers/${id}.webp`, await readFile(full));
    await writeGenerated(`covers/${id}-thumb.webp`, await readFile(thumb));
    rows.push(`  '${id}': { full: require('./${id}.webp'), thumb: require('./${id}-thumb.webp') },\n`);
  }
  await writeGenerated(
    'covers/index.ts',
    `export const covers: Record<string, { full: number; thumb: number }> = {\n${rows.join('')}};\n`,
  );
}

export async function generateGuide(languages: Language[]): Promise<void> {
  const { readGuide } = await import('@periyol/content/readGuide');
  const guide = await readGuide();
  for (const language of languages) {
    const local = localizeGuide(guide, language);
    await writeGenerated(`guide/${language}.json`, JSON.stringify(local));
    await writeGenerated(`guide/${language}-listing.json`, JSON.stringify(listGuide(local)));
  }
  const type = 'Record<string, () => Promise<{ default: unknown }>>';
  await writeGenerated(
    'guide/index.ts',
    `export const guides: ${type} = ${loaders(languages, (language) => `./${language}.json`)};\n` +
      `export const listings: ${type} = ${loaders(languages, (language) => `./${language}-listing.json`)};\n`,
  );
  await writeGenerated('guide/searchNames.json', JSON.stringify(collectSearchNames(guide)));
  await writeGenerated('valleyPaths.json', await readFile(VALLEY_PATHS).catch(() => '{}'));
  await writeCovers(guide);
}
