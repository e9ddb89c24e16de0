import type { TFunction } from 'i18next';
import { useLoaded } from '../loading/arrivals';
import { translatorFor } from './translator';
import { useLanguage } from './useLanguage';

export function useTranslation(): { t: TFunction } {
  return useLoaded(translatorFor(useLanguage()));
}
