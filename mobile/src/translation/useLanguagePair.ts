import { useLanguage } from '../i18n/useLanguage';
import { toolChoicesStore, type LanguagePair } from '../stores/toolChoices';
import { useStored, useStoreUpdate } from '../stores/useStored';

export function reversed({ sourceLang, targetLang }: LanguagePair): LanguagePair {
  return { sourceLang: targetLang, targetLang: sourceLang };
}

/** The two languages that the text and voice translators share. At first, the visitor's own and Turkish. */
export function useLanguagePair(): [LanguagePair, (pair: LanguagePair) => void] {
  const language = useLanguage();
  const chosen = useStored(toolChoicesStore, ({ pair }) => pair);
  const update = useStoreUpdate(toolChoicesStore);
  return [
    chosen ?? { sourceLang: language, targetLang: language === 'tr' ? 'en' : 'tr' },
    (pair): void => void update((choices) => ({ ...choices, pair })),
  ];
}
