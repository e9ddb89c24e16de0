import { useEffect } from 'react';
import { useGuideSource } from '../guide/useGuide';
import { useLanguage } from '../i18n/useLanguage';
import { stackScreens } from '../navigation/screens';
import { lazyTabs } from '../navigation/screens/tabs';
import { useServices } from '../services/context';
import { aiChatStore } from '../stores/aiChat';
import type { StoreDefinition } from '../stores/defineStore';
import { mapStore } from '../stores/map';
import { stayStore } from '../stores/stay';
import { toolChoicesStore } from '../stores/toolChoices';
import { translationsStore } from '../stores/translations';
import { dishLookUp } from '../translation/dishLookUp';

// What a screen would otherwise load as it opens.
const ADAPTERS = ['location', 'googleMap', 'haptics', 'datePicker', 'photos', 'speechRecognition'] as const;
const STORES = [stayStore, mapStore, toolChoicesStore, translationsStore, aiChatStore];

/** Loads the guide, the screens and what they read, likeliest first, one in each idle moment. */
export function WarmUp(): null {
  const { stores, loadAdapter } = useServices();
  const source = useGuideSource();
  const language = useLanguage();
  useEffect(() => {
    const { Safety, Place } = stackScreens;
    const screens = [Safety, Place, ...Object.values(lazyTabs), ...Object.values(stackScreens)];
    const loads: (() => Promise<unknown>)[] = [
      () => source.guide(language),
      ...STORES.map((store) => () => stores.open(store as StoreDefinition<unknown>).loaded),
      ...screens.map(({ preload }) => preload),
      ...ADAPTERS.map((name) => () => loadAdapter(name)),
      async () => dishLookUp((await source.guide(language)).glossary),
    ];
    const loadNext = (): void => {
      // A screen whose load fails says so when it is opened.
      requestIdleCallback(
        () =>
          void loads
            .shift()?.()
            .then(loadNext, () => undefined),
      );
    };
    loadNext();
    return () => void loads.splice(0);
  }, [stores, loadAdapter, source, language]);
  return null;
}
