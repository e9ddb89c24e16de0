import type { Language } from '@periyol/shared/rules/languages';
import { useCallback } from 'react';
import { useToast } from '../components/Toast';
import { useTranslation } from '../i18n/useTranslation';
import { useServices } from '../services/context';

/** Reads text aloud, or says that the phone has no voice for it. */
export function useSpeak(): (text: string, language?: Language) => void {
  const { loadAdapter } = useServices();
  const toast = useToast();
  const { t } = useTranslation();
  return useCallback(
    (text, language = 'tr') =>
      void loadAdapter('speech')
        .then((speech) => speech.speak(text, language))
        .catch(() => false)
        .then(
          (spoken) =>
            spoken || toast({ message: t(language === 'tr' ? 'common.noTurkishVoice' : 'common.noVoice') }),
        ),
    [loadAdapter, t, toast],
  );
}
