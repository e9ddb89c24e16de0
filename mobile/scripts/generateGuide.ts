import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { listGuide } from '@periyol/shared/rules/guide/guideListing';
import { collectSearchNames } from '@periyol/shared/rules/guide/guideSearch';
import type { Language } from '@periyol/shared/rules/languages';
import { localizeGuide } from '@periyol/shared/rules/guide/localize';
import type { Guide } from '@periyol/shared/schemas/guide';
import { CONTENT_FOLDER, loaders, writeGenerated } from './output';

export async function generateGuide(guide: Guide, languages: Language[]): Promise<void> {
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
  await writeGenerated(
    'valleyPaths.json',
    await readFile(path.join(CONTENT_FOLDER, 'guide/valley-paths.geojson')),
  );
}
