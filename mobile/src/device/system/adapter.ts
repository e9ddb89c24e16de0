import { randomUUID } from 'expo-crypto';
import { getLocales } from 'expo-localization';
import { languageOfTag } from '../languageTags';
import type { SystemAdapter } from './types';

export const adapter: SystemAdapter = {
  newId: randomUUID,
  locales: () =>
    getLocales().map(({ languageTag, currencyCode }) => ({
      languageCode: languageOfTag(languageTag),
      currencyCode,
    })),
};
