import type { Language } from '@periyol/shared/rules/languages';
import { createInstance, type i18n } from 'i18next';
import { catalogues } from '../generated/catalogues';
import type { catalogue as english } from '../generated/catalogues/en';
import { loadOncePer } from '../loading/arrivals';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof english };
  }
}

/** Loads one language and no other. The build has checked that its catalogue is whole. */
export const translatorFor = loadOncePer(async (language: Language): Promise<i18n> => {
  const translation = (await catalogues[language]?.())?.catalogue ?? {};
  const translator = createInstance();
  await translator.init({
    lng: language,
    fallbackLng: false,
    resources: { [language]: { translation } },
    // React Native draws text as text, so escaping would only garble it.
    interpolation: { escapeValue: false },
  });
  return translator;
});
