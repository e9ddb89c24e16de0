/** Everything that the app keeps in key-value storage. "Delete my data" walks this list. */
export const STORE_KEYS = [
  'settings',
  'routes',
  'stay',
  'translations',
  'aiChat',
  'toolChoices',
  'lastValues',
  'alerts',
  'map',
  'pack',
  'pendingDeletions',
] as const;

export type StoreKey = (typeof STORE_KEYS)[number];

/** A store writes to its spare slot only while its main slot holds something that cannot be read. */
export function slotsOf(key: StoreKey): { main: string; spare: string } {
  return { main: `periyol.${key}`, spare: `periyol.${key}.spare` };
}
