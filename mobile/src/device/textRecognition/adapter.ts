import type { TextRecognitionAdapter } from './types';

export const adapter: TextRecognitionAdapter = {};
