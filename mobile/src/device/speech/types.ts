import type { Language } from '@periyol/shared/rules/languages';

export interface SpeechAdapter {
  /** Starts speaking. False, with nothing said, when the phone has no voice for the language. */
  speak(text: string, language: Language): Promise<boolean>;
}
