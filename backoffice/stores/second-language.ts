import type { Language } from '@periyol/shared/rules/languages';
import { create } from 'zustand';
import { persist } from 'zustand/middleware';

/** The language that forms show beside the English. */
export const useSecondLanguage = create(
  persist<{ language: Language }>(() => ({ language: 'tr' }), { name: 'periyol-second-language' }),
);
