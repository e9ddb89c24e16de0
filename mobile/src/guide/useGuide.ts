import type { ListedEntry } from '@periyol/shared/rules/guide/guideListing';
import type { Language } from '@periyol/shared/rules/languages';
import type { LocalGuide } from '@periyol/shared/rules/guide/localize';
import { useStore } from 'zustand';
import { useLanguage } from '../i18n/useLanguage';
import { useLoaded } from '../loading/arrivals';
import { installedPackOf } from '../pack/installedPack';
import { useServices } from '../services/context';
import type { Services } from '../services/createServices';
import { bundledGuide, type GuideSource } from './bundledGuide';

/** The installed edition if it is later than the one in the app, and otherwise the app's own. */
export function useGuideSource(): GuideSource {
  return useStore(installedPackOf(useServices()).state, (pack) => pack?.guide ?? bundledGuide);
}

export async function loadListing(services: Services, language: Language): Promise<ListedEntry[]> {
  const { state, loaded } = installedPackOf(services);
  await loaded;
  return (state.getState()?.guide ?? bundledGuide).listing(language);
}

/** The whole guide in the visitor's language. Suspends until it has loaded. */
export function useGuide(): LocalGuide {
  return useLoaded(useGuideSource().guide(useLanguage()));
}

export function useListing(): ListedEntry[] {
  return useLoaded(useGuideSource().listing(useLanguage()));
}
