import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import type { Language } from '@periyol/shared/rules/languages';
import { mapTexts } from '@periyol/shared/rules/guide/localize';
import type { Guide } from '@periyol/shared/schemas/guide';
import { checkCatalogue, type Catalogue } from './checkCatalogue';
import { isLeftInEnglish } from './isLeftInEnglish';
import { LOCALES_FOLDER } from './output';

async function readCatalogue(language: Language): Promise<Catalogue> {
  const catalogue: Catalogue = {};
  for (const file of await readdir(path.join(LOCALES_FOLDER, language))) {
    catalogue[path.basename(file, '.json')] = JSON.parse(
      await readFile(path.join(LOCALES_FOLDER, language, file), 'utf8'),
    ) as Catalogue;
  }
  return catalogue;
}

/** A guide text may lack a translation, as when an editor has just added it: the app then marks it as English. */
function checkGuide(guide: Guide, language: Language): string[] {
  const faults: string[] = [];
  for (const [collection, entries] of Object.entries(guide)) {
    for (const entry of entries) {
      mapTexts(entry, (text, field) => {
        if (isLeftInEnglish(text.en, text[language] ?? '', language))
          faults.push(`${collection}/${entry.id}.${field}: left in English`);
      });
    }
  }
  return faults;
}

export async function findTranslationFaults(guide: Guide, language: Language): Promise<string[]> {
  const faults = [
    ...checkCatalogue(await readCatalogue('en'), await readCatalogue(language), language),
    ...checkGuide(guide, language),
  ];
  return faults.map((fault) => `${language}: ${fault}`);
}
