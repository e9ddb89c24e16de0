import type { Language } from '@periyol/shared/rules/languages';
import { useEffect, useRef, useState } from 'react';
import type {
  Heard,
  Listening,
  ListeningFault,
  MicrophoneAccess,
} from '../../device/speechRecognition/types';
import { useAdapter } from '../../hooks/useAdapter';
import { useIsOnScreen } from '../../hooks/useIsOnScreen';
import { toolChoicesStore } from '../../stores/toolChoices';
import { useStored, useStoreUpdate } from '../../stores/useStored';
import type { Speaker } from './styles';

interface Microphone {
  /** `unasked` until the user has been told where audio may go, even if the system has already allowed it. */
  access: MicrophoneAccess | 'checking';
  live: { speaker: Speaker; words: string } | null;
  fault: ListeningFault | null;
  allow: () => void;
  start: (speaker: Speaker, language: Language) => void;
  stop: () => void;
}

/** Records only while its screen is in front. */
export function useMicrophone(onHeard: (speaker: Speaker, transcript: string) => void): Microphone {
  const recogniser = useAdapter('speechRecognition');
  const isOnScreen = useIsOnScreen();
  const explained = useStored(toolChoicesStore, (choices) => choices.recogniserExplained);
  const updateChoices = useStoreUpdate(toolChoicesStore);
  const [access, setAccess] = useState<Microphone['access']>('checking');
  const [live, setLive] = useState<Microphone['live']>(null);
  const [fault, setFault] = useState<ListeningFault | null>(null);
  const listening = useRef<Listening>(null);

  useEffect(() => {
    if (!isOnScreen) return;
    recogniser.access().then(setAccess, () => setAccess('missing'));
    return () => {
      listening.current?.cancel();
      listening.current = null;
      setLive(null);
    };
  }, [recogniser, isOnScreen]);

  function end(speaker: Speaker, heard: Heard): void {
    listening.current = null;
    setLive(null);
    if ('fault' in heard) setFault(heard.fault);
    else onHeard(speaker, heard.transcript);
  }

  return {
    access: access === 'granted' && !explained ? 'unasked' : access,
    live,
    fault: access === 'denied' || access === 'missing' ? access : fault,
    allow() {
      void updateChoices((choices) => ({ ...choices, recogniserExplained: true }));
      recogniser.requestAccess().then(setAccess, () => setAccess('missing'));
    },
    start(speaker, language) {
      if (listening.current) return;
      setFault(null);
      setLive({ speaker, words: '' });
      listening.current = recogniser.listen(language, {
        words: (words) => setLive({ speaker, words }),
        end: (heard) => end(speaker, heard),
      });
    },
    stop: () => listening.current?.stop(),
  };
}
