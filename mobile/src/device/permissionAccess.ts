/** `unasked` also covers a refusal after which the system will ask again. */
export type Access = 'unasked' | 'granted' | 'denied';

export function accessOf({ granted, canAskAgain }: { granted: boolean; canAskAgain: boolean }): Access {
  if (granted) return 'granted';
  return canAskAgain ? 'unasked' : 'denied';
}
