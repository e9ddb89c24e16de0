import type { Settings } from '../../core/settings';

export function createOpenMeteo(_settings: Settings): object | null {
  return null;
}
