import type { SpeechRecognitionAdapter } from '@periyol/mobile/src/device/speechRecognition/types';
import { bundledGuide } from '@periyol/mobile/src/guide/bundledGuide';
import { isOfferedLanguage } from '@periyol/mobile/src/i18n/offeredLanguages';
import type { Language } from '@periyol/shared/rules/languages';
import { askPermission, controls } from '../controls';

const WORD_MS = 220;

let turn = 0;

async function nextSentence(language: Language): Promise<string> {
  const { phrases } = await bundledGuide.guide(isOfferedLanguage(language) ? language : 'en');
  const script = phrases.filter(({ category }) => category === 'getting-around');
  const phrase = script[turn++ % script.length];
  return (language === 'tr' ? phrase?.turkish : phrase?.translations) ?? '';
}

/** Hears one of the guide's phrases, word by word. A browser's own recogniser would send audio to its vendor. */
export const adapter: SpeechRecognitionAdapter = {
  async access() {
    const { missing, microphonePermission } = controls.getState();
    return missing.includes('recogniser') ? 'missing' : microphonePermission;
  },
  requestAccess: async () => (askPermission('microphonePermission') ? 'granted' : 'denied'),
  listen(language, on) {
    const sentence = nextSentence(language);
    let spoken = 0;
    const timer = setInterval(
      () => void sentence.then((text) => on.words(text.split(' ', ++spoken).join(' '))),
      WORD_MS,
    );
    return {
      cancel: () => clearInterval(timer),
      stop() {
        clearInterval(timer);
        void sentence.then((transcript) => on.end(spoken > 0 ? { transcript } : { fault: 'silence' }));
      },
    };
  },
};
