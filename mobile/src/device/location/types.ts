import type { Fix } from '@periyol/shared/rules/map/positionFix';

/** `off` covers both a refusal and location services that are switched off. */
export type LocationAccess = 'unasked' | 'on' | 'off';

export interface LocationAdapter {
  access(): Promise<LocationAccess>;
  requestAccess(): Promise<void>;
  lastKnown(): Promise<Fix | null>;
  /** Resolves to the function that stops watching. */
  watch(onFix: (fix: Fix) => void): Promise<() => void>;
}
