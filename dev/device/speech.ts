import type { SpeechAdapter } from '@periyol/mobile/src/device/speech/types';
import { controls, handOver } from '../controls';

export const adapter: SpeechAdapter = {
  async speak(text, language) {
    if (controls.getState().missing.includes('voice')) return false;
    handOver({ kind: 'speech', text, language });
    const voice = speechSynthesis.getVoices().find(({ lang }) => lang.startsWith(language));
    speechSynthesis.cancel();
    if (voice) speechSynthesis.speak(Object.assign(new SpeechSynthesisUtterance(text), { voice }));
    return true;
  },
};
