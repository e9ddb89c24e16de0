import type { Language } from '@periyol/shared/rules/languages';
import { isLeftInEnglish } from './isLeftInEnglish';

export interface Catalogue {
  [key: string]: string | Catalogue;
}

const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;

function flatten(catalogue: Catalogue, prefix = ''): [string, string][] {
  return Object.entries(catalogue).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flatten(value, `${prefix}${key}.`),
  );
}

/** The keys that a language needs, each with its English: a plural needs every form that the language has. */
function neededKeys(english: Catalogue, language: Language): Map<string, string> {
  const forms = new Intl.PluralRules(language).resolvedOptions().pluralCategories;
  const source = new Map(flatten(english));
  return new Map(
    [...source].flatMap(([key, text]): [string, string][] => {
      if (!PLURAL_SUFFIX.test(key)) return [[key, text]];
      if (!key.endsWith('_other')) return [];
      return forms
        .map((form) => key.replace(PLURAL_SUFFIX, `_${form}`))
        .map((formKey) => [formKey, source.get(formKey) ?? text]);
    }),
  );
}

function placeholders(key: string, text: string): string {
  const names = new Set(text.match(/\{\{.*?\}\}/g));
  // "One day" and Arabic's dual say the number in the word itself.
  if (/_(zero|one|two)$/.test(key)) names.delete('{{count}}');
  return [...names].sort().join(' ');
}

/** Missing and unknown keys, missing plural forms, changed placeholders, and English left in. */
export function checkCatalogue(english: Catalogue, translated: Catalogue, language: Language): string[] {
  const needed = neededKeys(english, language);
  const given = new Map(flatten(translated));
  const faults = [...given.keys()]
    .filter((key) => !needed.has(key))
    .map((key) => `${key}: not a key of this language`);
  // Russian's "one" also serves 21, so there it cannot leave the number out.
  const oneIsShared = new Intl.PluralRules(language).select(21) === 'one';
  for (const [key, source] of needed) {
    const text = given.get(key);
    if (!text) faults.push(`${key}: missing`);
    else if (placeholders(key, text) !== placeholders(key, source))
      faults.push(`${key}: its placeholders differ from the English`);
    else if (isLeftInEnglish(source, text, language)) faults.push(`${key}: left in English`);
    else if (
      oneIsShared &&
      key.endsWith('_one') &&
      !text.includes('{{count}}') &&
      given.get(key.replace(/one$/, 'other'))?.includes('{{count}}')
    ) {
      faults.push(`${key}: needs {{count}}`);
    }
  }
  return faults;
}
