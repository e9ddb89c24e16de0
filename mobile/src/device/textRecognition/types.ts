export type TextRecognitionAdapter = object;
