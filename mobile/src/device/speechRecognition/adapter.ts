import { stop as stopSpeaking } from 'expo-speech';
import {
  ExpoSpeechRecognitionModule as Recogniser,
  type ExpoSpeechRecognitionErrorCode,
} from 'expo-speech-recognition';
import { SPOKEN_TAGS } from '../languageTags';
import { accessOf } from '../permissionAccess';
import type { ListeningFault, SpeechRecognitionAdapter } from './types';

const FAULTS: Partial<Record<ExpoSpeechRecognitionErrorCode, ListeningFault>> = {
  'not-allowed': 'denied',
  'service-not-allowed': 'missing',
  'language-not-supported': 'language',
  'no-speech': 'silence',
  'speech-timeout': 'silence',
};

export const adapter: SpeechRecognitionAdapter = {
  async access() {
    if (!Recogniser.isRecognitionAvailable()) return 'missing';
    return accessOf(await Recogniser.getPermissionsAsync());
  },
  async requestAccess() {
    return (await Recogniser.requestPermissionsAsync()).granted ? 'granted' : 'denied';
  },
  listen(language, on) {
    let [settled, transcript] = ['', ''];
    let fault: ListeningFault = 'silence';
    const unsubscribe = (): void => subscriptions.forEach((subscription) => subscription.remove());
    const subscriptions = [
      // A pause ends a segment with a final result, and the next segment starts from nothing.
      Recogniser.addListener('result', ({ results: [best], isFinal }) => {
        if (best?.transcript.trim()) transcript = `${settled} ${best.transcript.trim()}`.trim();
        if (isFinal) settled = transcript;
        on.words(transcript);
      }),
      Recogniser.addListener('error', ({ error }) => {
        fault = FAULTS[error] ?? 'failed';
      }),
      Recogniser.addListener('end', () => {
        unsubscribe();
        on.end(transcript ? { transcript } : { fault });
      }),
    ];
    // The last translation may still be playing, and would be heard as the speaker's words.
    void stopSpeaking();
    Recogniser.start({
      lang: SPOKEN_TAGS[language],
      interimResults: true,
      continuous: true,
      addsPunctuation: true,
    });
    return {
      stop: () => Recogniser.stop(),
      cancel() {
        unsubscribe();
        Recogniser.abort();
      },
    };
  },
};
