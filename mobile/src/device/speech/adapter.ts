import * as Speech from 'expo-speech';
import type { SpeechAdapter } from './types';

const CANTONESE = /^zh[-_]HK/;

export const adapter: SpeechAdapter = {
  async speak(text, language) {
    // Both systems fall back to another language without an error, so the voice is chosen here.
    const voice = (await Speech.getAvailableVoicesAsync()).find(
      ({ language: tag }) => tag.split(/[-_]/)[0]?.replace(/^in$/, 'id') === language && !CANTONESE.test(tag),
    );
    if (!voice) return false;
    await Speech.stop();
    Speech.speak(text, { language, voice: voice.identifier, rate: 0.9, useApplicationAudioSession: false });
    return true;
  },
};
