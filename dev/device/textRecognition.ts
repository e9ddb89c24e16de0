import type { TextRecognitionAdapter } from '@periyol/mobile/src/device/textRecognition/types';

export const adapter: TextRecognitionAdapter = {};
