import type { Settings } from '../../core/settings';

export function createLanguageModel(_settings: Settings): object | null {
  return null;
}
