import type { ListedEntry } from '@periyol/shared/rules/guideListing';
import type { Language } from '@periyol/shared/rules/languages';
import type { LocalGuide } from '@periyol/shared/rules/localize';
import { useLanguage } from '../i18n/useLanguage';
import { useLoaded } from '../loading/arrivals';
import type { Services } from '../services/createServices';
import { bundledGuide, type GuideSource } from './bundledGuide';

export function useGuideSource(): GuideSource {
  return bundledGuide;
}

export function loadListing(_services: Services, language: Language): Promise<ListedEntry[]> {
  return bundledGuide.listing(language);
}

/** The whole guide in the visitor's language. Suspends until it has loaded. */
export function useGuide(): LocalGuide {
  return useLoaded(useGuideSource().guide(useLanguage()));
}

export function useListing(): ListedEntry[] {
  return useLoaded(useGuideSource().listing(useLanguage()));
}
