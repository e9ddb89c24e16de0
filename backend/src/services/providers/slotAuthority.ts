import type { Settings } from '../../core/settings';

export function createSlotAuthority(_settings: Settings): object | null {
  return null;
}
