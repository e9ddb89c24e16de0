import type { Text } from '../../schemas/basics';
import type { CollectionName, Guide } from '../../schemas/guide';
import type { Language } from '../languages';

type WithPlainText<T> = T extends Text
  ? string
  : T extends object
    ? { [K in keyof T]: WithPlainText<T[K]> }
    : T;

/** An entry in one language. `partlyEnglish` marks one with text that has no translation yet. */
export type Localized<T> = WithPlainText<T> & { partlyEnglish?: true };

export type LocalGuide = { [Name in CollectionName]: Localized<Guide[Name][number]>[] };

function isText(value: object): value is Text {
  return 'en' in value;
}

/** Copies a value with each text in it replaced. The path is dotted, as in `accessNotes.0`. */
export function mapTexts(value: unknown, replace: (text: Text, path: string) => unknown, path = ''): unknown {
  if (typeof value !== 'object' || value === null) return value;
  if (isText(value)) return replace(value, path);
  const descend = (child: unknown, key: string | number): unknown =>
    mapTexts(child, replace, path ? `${path}.${key}` : `${key}`);
  if (Array.isArray(value)) return value.map(descend);
  return Object.fromEntries(Object.entries(value).map(([key, child]) => [key, descend(child, key)]));
}

export function localize<T extends object>(entry: T, language: Language): Localized<T> {
  let partlyEnglish = false;
  const local = mapTexts(entry, (text) => {
    partlyEnglish ||= text[language] === undefined;
    return text[language] ?? text.en;
  }) as Localized<T>;
  if (partlyEnglish) local.partlyEnglish = true;
  return local;
}

export function localizeGuide(guide: Guide, language: Language): LocalGuide {
  return Object.fromEntries(
    Object.entries(guide).map(([name, entries]) => [name, entries.map((entry) => localize(entry, language))]),
  ) as LocalGuide;
}
