export const LANGUAGES = [
  'en',
  'tr',
  'de',
  'fr',
  'es',
  'it',
  'pt',
  'ru',
  'zh',
  'ja',
  'ko',
  'id',
  'ar',
] as const;

export type Language = (typeof LANGUAGES)[number];

/** Each language under its own name, so that a visitor finds hers whatever is selected. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  tr: 'Türkçe',
  de: 'Deutsch',
  fr: 'Français',
  es: 'Español',
  it: 'Italiano',
  pt: 'Português',
  ru: 'Русский',
  zh: '简体中文',
  ja: '日本語',
  ko: '한국어',
  id: 'Bahasa Indonesia',
  ar: 'العربية',
};

export function isLanguage(value: unknown): value is Language {
  return LANGUAGES.includes(value as Language);
}

export function writingDirection(language: Language): 'ltr' | 'rtl' {
  return language === 'ar' ? 'rtl' : 'ltr';
}
