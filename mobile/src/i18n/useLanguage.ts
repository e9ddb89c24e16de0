import type { Language } from '@periyol/shared/rules/languages';
import { createContext, use } from 'react';

export const LanguageContext = createContext<Language>('en');

/** The language on screen, which follows the setting once that language has loaded. */
export function useLanguage(): Language {
  return use(LanguageContext);
}
