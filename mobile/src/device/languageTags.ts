import type { Language } from '@periyol/shared/rules/languages';

/** The variety of each language that is spoken and listened for. */
export const SPOKEN_TAGS: Record<Language, string> = {
  en: 'en-US',
  tr: 'tr-TR',
  de: 'de-DE',
  fr: 'fr-FR',
  es: 'es-ES',
  it: 'it-IT',
  pt: 'pt-BR',
  ru: 'ru-RU',
  zh: 'zh-CN',
  ja: 'ja-JP',
  ko: 'ko-KR',
  id: 'id-ID',
  ar: 'ar-SA',
};

/** Many Android versions still call Indonesian by its withdrawn code, `in`. */
export function languageOfTag(tag: string): string {
  return tag.replace(/[-_].*/, '').replace(/^in$/, 'id');
}
