import type { Language } from '@periyol/shared/rules/languages';
import { languageOfTag, SPOKEN_TAGS } from '../languageTags';

const CANTONESE = /^zh[-_]HK/;

interface Voice {
  identifier: string;
  language: string;
}

/** Android also lists voices that need a signal, and only their names tell. Those come last. */
export function chooseVoice(voices: Voice[], language: Language): Voice | undefined {
  const rank = (voice: Voice): number =>
    2 * Number(voice.identifier.endsWith('-network')) + Number(voice.language !== SPOKEN_TAGS[language]);
  return voices
    .filter((voice) => languageOfTag(voice.language) === language && !CANTONESE.test(voice.language))
    .sort((a, b) => rank(a) - rank(b))[0];
}
