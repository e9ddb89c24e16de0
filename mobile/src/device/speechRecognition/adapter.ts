import type { SpeechRecognitionAdapter } from './types';

export const adapter: SpeechRecognitionAdapter = {};
