import type { Settings } from '../../core/settings';

export function createExpoPush(_settings: Settings): object | null {
  return null;
}
