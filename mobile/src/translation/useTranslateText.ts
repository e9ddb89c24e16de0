import type { TranslationJob } from '@periyol/shared/schemas/translationJob';
import { useOnlineAction, type OnlineAction } from '../api/useOnlineAction';
import type { LanguagePair } from '../stores/toolChoices';
import { useSaveJob } from './useSaveJob';

export type Utterance = LanguagePair & { sourceText: string };

/** Translates typed or spoken words and adds the result to the history. */
export function useTranslateText(kind: 'text' | 'voice'): OnlineAction<Utterance, TranslationJob> {
  const save = useSaveJob();
  return useOnlineAction(async (api, utterance: Utterance) => {
    const { resultItems } = await api.translate({ kind, ...utterance });
    return save({ kind, ...utterance, translation: resultItems[0]?.explanation ?? '' });
  });
}
