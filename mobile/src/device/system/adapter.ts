import { randomUUID } from 'expo-crypto';
import { getLocales } from 'expo-localization';
import type { SystemAdapter } from './types';

export const adapter: SystemAdapter = { newId: randomUUID, locales: getLocales };
