import { readdir } from 'node:fs/promises';
import path from 'node:path';
import { LANGUAGES, type Language } from '@periyol/shared/rules/languages';
import { HOME_CURRENCIES } from '@periyol/shared/rules/homeCurrencies';
import { loaders, LOCALES_FOLDER, writeGenerated } from './output';

async function writeCatalogue(language: Language): Promise<void> {
  const areas = (await readdir(path.join(LOCALES_FOLDER, language))).map((file) =>
    path.basename(file, '.json'),
  );
  // Hermes has no Intl.DisplayNames, so the names are looked up here.
  const names = new Intl.DisplayNames(language, { type: 'currency' });
  const currencies = Object.fromEntries(HOME_CURRENCIES.map((code) => [code, names.of(code)]));
  const imports = areas.map((area) => `import ${area} from '../../i18n/locales/${language}/${area}.json';\n`);
  await writeGenerated(
    `catalogues/${language}.ts`,
    `${imports.join('')}\nexport const catalogue = { ${areas.join(', ')}, currencies: ${JSON.stringify(currencies)} };\n`,
  );
}

/** Joins each language's files into one module, and returns the languages found. */
export async function generateCatalogues(): Promise<Language[]> {
  const folders = await readdir(LOCALES_FOLDER);
  const languages = LANGUAGES.filter((language) => folders.includes(language));
  await Promise.all(languages.map(writeCatalogue));
  await writeGenerated(
    'catalogues/index.ts',
    `export const catalogues: Record<string, () => Promise<{ catalogue: object }>> = ${loaders(languages, (language) => `./${language}`)};\n`,
  );
  return languages;
}
