import { readFileSync } from 'node:fs';
import type { Language } from '@periyol/shared/rules/languages';
import type { LocalGuide } from '@periyol/shared/rules/guide/localize';
import { repositoryPath } from '../../dev/expo';

const readJson = (file: string): unknown =>
  JSON.parse(readFileSync(repositoryPath(`mobile/src/${file}`), 'utf8'));

/** What the app says in a language, so that one script can drive it in any of them. */
export function wordsOf(language: Language) {
  const t = (key: string) => {
    const [area, ...path] = key.split('.');
    const catalogue = readJson(`i18n/locales/${language}/${area}.json`);
    return path.reduce((branch, step) => (branch as Record<string, unknown>)[step], catalogue) as string;
  };
  return { t, guide: readJson(`generated/guide/${language}.json`) as LocalGuide };
}
