import type { Language } from '@periyol/shared/rules/languages';

const OTHER_SCRIPTS: Language[] = ['ru', 'zh', 'ja', 'ko', 'ar'];

/** Names are rightly the same in many languages, and a word or two in those that share our alphabet. */
export function isLeftInEnglish(english: string, translation: string, language: Language): boolean {
  if (language === 'en' || translation !== english) return false;
  const ordinaryWords = english.replace(/\{\{.*?\}\}/g, '').match(/(?<![\p{L}’'])[a-z]{4,}(?!\p{L})/gu) ?? [];
  return ordinaryWords.length >= (OTHER_SCRIPTS.includes(language) ? 1 : 2);
}
