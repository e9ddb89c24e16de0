import { pendingTranslation, withReply, type PendingTranslation } from '@periyol/shared/rules/menu/menuScan';
import type { TranslationJob } from '@periyol/shared/schemas/translationJob';
import { useEffect, useEffectEvent, useMemo } from 'react';
import type { OnlineProblem } from '../../api/problems';
import { useOnlineAction } from '../../api/useOnlineAction';
import { useGuide } from '../../guide/useGuide';
import { useIsOnScreen } from '../../hooks/useIsOnScreen';
import { useLanguage } from '../../i18n/useLanguage';
import { dishLookUp, type LookUp } from '../../translation/dishLookUp';

export type ChangeJob = (change: (job: TranslationJob) => TranslationJob) => void;

interface Explanations {
  lookUp: LookUp;
  /** Why something is still untranslated. Null while it is on its way, or when nothing is missing. */
  problem: OnlineProblem | null;
  retry: () => void;
}

/** The glossary answers at once. The rest is asked for as soon as there is a connection, and saved with the scan. */
export function useExplanations(job: TranslationJob, changeJob: ChangeJob): Explanations {
  const { glossary } = useGuide();
  const language = useLanguage();
  const isOnScreen = useIsOnScreen();
  const lookUp = dishLookUp(glossary);
  const pending = useMemo(
    () => pendingTranslation(job, language, (name) => lookUp(name).complete),
    [job, language, lookUp],
  );
  const { run, problem, isOffline, isRunning } = useOnlineAction(async (api, asked: PendingTranslation) => {
    const reply = await api.translate(asked.request);
    changeJob((latest) => withReply(latest, asked, reply));
  });

  const send = (): void => void (pending && run(pending));
  const sendByItself = useEffectEvent(send);
  // A failure waits for "Try again", since every attempt can cost the operator.
  const dueText = isOnScreen && !isOffline && !isRunning && !problem && pending?.request.sourceText;
  useEffect(() => {
    if (dueText) sendByItself();
  }, [dueText]);

  return { lookUp, problem: pending && problem, retry: send };
}
