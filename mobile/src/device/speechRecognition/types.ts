import type { Language } from '@periyol/shared/rules/languages';
import type { Access } from '../permissionAccess';

/** `missing` is a phone with no recogniser, as many without Google's services are. */
export type MicrophoneAccess = Access | 'missing';

export type ListeningFault = 'denied' | 'missing' | 'language' | 'silence' | 'failed';

export type Heard = { transcript: string } | { fault: ListeningFault };

export interface Listening {
  /** Ends the recording and lets the recogniser finish. */
  stop(): void;
  /** Ends it at once, with no more reports. */
  cancel(): void;
}

export interface SpeechRecognitionAdapter {
  access(): Promise<MicrophoneAccess>;
  requestAccess(): Promise<MicrophoneAccess>;
  listen(language: Language, on: { words: (soFar: string) => void; end: (heard: Heard) => void }): Listening;
}
