import { useEffect } from 'react';
import { useGuideSource } from '../guide/useGuide';
import { useLanguage } from '../i18n/useLanguage';
import { stackScreens } from '../navigation/screens';
import { lazyTabs } from '../navigation/screens/tabs';

/** Loads the guide and then the screens, likeliest first, one in each idle moment. */
export function WarmUp(): null {
  const source = useGuideSource();
  const language = useLanguage();
  useEffect(() => {
    const { Safety, Place } = stackScreens;
    const screens = [Safety, Place, ...Object.values(lazyTabs), ...Object.values(stackScreens)];
    const loads = [(): Promise<unknown> => source.guide(language), ...screens.map(({ preload }) => preload)];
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
  }, [source, language]);
  return null;
}
