export type SpeechRecognitionAdapter = object;
