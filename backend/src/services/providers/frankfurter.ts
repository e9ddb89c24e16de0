import type { Settings } from '../../core/settings';

export function createFrankfurter(_settings: Settings): object | null {
  return null;
}
