import * as Speech from 'expo-speech';
import { Platform } from 'react-native';
import { chooseVoice } from './chooseVoice';
import type { SpeechAdapter } from './types';

export const adapter: SpeechAdapter = {
  async speak(text, language) {
    // Both systems fall back to another language without an error, so the voice is looked for here.
    const voice = chooseVoice(await Speech.getAvailableVoicesAsync(), language);
    if (!voice) return false;
    // iOS lists novelty voices among the rest. Given only the tag, it takes the standard one.
    const choice =
      Platform.OS === 'ios' ? { language: voice.language } : { language, voice: voice.identifier };
    await Speech.stop();
    // Android says nothing at all of a text that is too long.
    Speech.speak(text.slice(0, Speech.maxSpeechInputLength), {
      ...choice,
      rate: 0.9,
      useApplicationAudioSession: false,
    });
    return true;
  },
};
