import { LANGUAGES, type Language } from '@periyol/shared/rules/languages';
import { catalogues } from '../generated/catalogues';

export const OFFERED_LANGUAGES = LANGUAGES.filter((language) => language in catalogues);

export function isOfferedLanguage(value: unknown): value is Language {
  return OFFERED_LANGUAGES.includes(value as Language);
}
