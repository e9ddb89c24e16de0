import type { SpeechRecognitionAdapter } from '@periyol/mobile/src/device/speechRecognition/types';

export const adapter: SpeechRecognitionAdapter = {};
