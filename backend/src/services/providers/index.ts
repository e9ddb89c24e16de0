import type { Settings } from '../../core/settings';
import { createExpoPush } from './expoPush';
import { createFrankfurter } from './frankfurter';
import { createLanguageModel } from './languageModel';
import { createOpenMeteo } from './openMeteo';
import { createSlotAuthority } from './slotAuthority';
import { createValhalla } from './valhalla';

/** A client for each outside service; null where its address is unset. */
export interface Providers {
  expoPush: ReturnType<typeof createExpoPush>;
  frankfurter: ReturnType<typeof createFrankfurter>;
  languageModel: ReturnType<typeof createLanguageModel>;
  openMeteo: ReturnType<typeof createOpenMeteo>;
  slotAuthority: ReturnType<typeof createSlotAuthority>;
  valhalla: ReturnType<typeof createValhalla>;
}

export function createProviders(settings: Settings): Providers {
  return {
    expoPush: createExpoPush(settings),
    frankfurter: createFrankfurter(settings),
    languageModel: createLanguageModel(settings),
    openMeteo: createOpenMeteo(settings),
    slotAuthority: createSlotAuthority(settings),
    valhalla: createValhalla(settings),
  };
}
