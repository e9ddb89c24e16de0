import { isHomeCurrency, type HomeCurrency } from '@periyol/shared/rules/homeCurrencies';
import type { Language } from '@periyol/shared/rules/languages';
import { useCallback } from 'react';
import { isOfferedLanguage } from '../i18n/offeredLanguages';
import { defineStore } from './defineStore';
import { useStored, useStoreUpdate } from './useStored';

export const THEME_CHOICES = ['system', 'light', 'dark'] as const;

export interface Settings {
  installId: string;
  firstRunDone: boolean;
  lang: Language;
  theme: (typeof THEME_CHOICES)[number];
  homeCurrency: HomeCurrency;
  notifyEvening: boolean;
  notifyMorning: boolean;
  aiAgeConfirmed: boolean | null;
}

const isBoolean = (value: unknown): boolean => typeof value === 'boolean';

// Checked without zod, which the first screen cannot afford to load.
const CHECKS: Record<keyof Settings, (value: unknown) => boolean> = {
  installId: (value) => typeof value === 'string',
  firstRunDone: isBoolean,
  lang: isOfferedLanguage,
  theme: (value) => THEME_CHOICES.some((choice) => choice === value),
  homeCurrency: isHomeCurrency,
  notifyEvening: isBoolean,
  notifyMorning: isBoolean,
  aiAgeConfirmed: (value) => value === null || isBoolean(value),
};

export const settingsStore = defineStore<Settings>({
  key: 'settings',
  version: 1,
  initial(system) {
    const locales = system.locales();
    return {
      installId: system.newId(),
      firstRunDone: false,
      lang: locales.map(({ languageCode }) => languageCode).find(isOfferedLanguage) ?? 'en',
      theme: 'system',
      homeCurrency: locales.map(({ currencyCode }) => currencyCode).find(isHomeCurrency) ?? 'EUR',
      notifyEvening: false,
      notifyMorning: false,
      aiAgeConfirmed: null,
    };
  },
  parse(data) {
    for (const [name, isValid] of Object.entries(CHECKS)) {
      if (!isValid((data as Record<string, unknown>)[name])) throw new TypeError(`Bad setting: ${name}`);
    }
    return data as Settings;
  },
  // The backend knows this phone by its first id, so "Delete my data" must still send that one.
  merge: (recovered, { lang, theme, homeCurrency }) => ({ ...recovered, lang, theme, homeCurrency }),
});

export function useSetting<Name extends keyof Settings>(name: Name): Settings[Name] {
  return useStored(settingsStore, (settings) => settings[name]);
}

export function useChangeSettings(): (changes: Partial<Settings>) => void {
  const update = useStoreUpdate(settingsStore);
  return useCallback((changes) => void update((settings) => ({ ...settings, ...changes })), [update]);
}
