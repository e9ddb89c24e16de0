import { ApiError } from '@periyol/shared/client/apiError';
import { istanbulDate } from '@periyol/shared/rules/istanbulTime';
import { AI_MESSAGES_PER_DAY, MAX_RECENT_TURNS } from '@periyol/shared/rules/toolLimits';
import { useState } from 'react';
import type { OnlineProblem } from '../../api/problems';
import { useOnlineAction } from '../../api/useOnlineAction';
import { useNow } from '../../hooks/useNow';
import { useLanguage } from '../../i18n/useLanguage';
import { useServices } from '../../services/context';
import { aiChatStore, type ChatTurn } from '../../stores/aiChat';
import { useStored, useStoreUpdate } from '../../stores/useStored';

const MAX_SAVED_TURNS = 40;

interface GuideChat {
  turns: ChatTurn[];
  /** The question that is being answered. */
  awaited: string | null;
  remaining: number;
  canAsk: boolean;
  problem: OnlineProblem | null;
  /** Resolves to whether an answer came. */
  ask: (message: string) => Promise<boolean>;
  setTurns: (change: (turns: ChatTurn[]) => ChatTurn[]) => void;
}

export function useGuideChat(): GuideChat {
  const { device } = useServices();
  const lang = useLanguage();
  const day = istanbulDate(useNow());
  const { turns, allowance } = useStored(aiChatStore);
  const update = useStoreUpdate(aiChatStore);
  const [awaited, setAwaited] = useState<string | null>(null);

  const { run, problem, isOffline } = useOnlineAction(async (api, message: string) => {
    const recent = turns
      .slice(-MAX_RECENT_TURNS)
      .map((turn) => ({ message: turn.message, answer: turn.answer }));
    setAwaited(message);
    try {
      const { remaining, ...answer } = await api.ai.ask({ message, lang, turns: recent });
      const turn = { id: device.system.newId(), message, ...answer };
      void update((chat) => ({
        turns: [...chat.turns, turn].slice(-MAX_SAVED_TURNS),
        allowance: { day, remaining },
      }));
      return true;
    } catch (error) {
      if (!(error instanceof ApiError && error.code === 'daily_limit')) throw error;
      void update((chat) => ({ ...chat, allowance: { day, remaining: 0 } }));
      return false;
    } finally {
      setAwaited(null);
    }
  });

  const remaining = allowance?.day === day ? allowance.remaining : AI_MESSAGES_PER_DAY;
  return {
    turns,
    awaited,
    remaining,
    canAsk: remaining > 0 && !isOffline && awaited === null,
    problem,
    ask: async (message) => (await run(message)) ?? false,
    setTurns: (change) => void update((chat) => ({ ...chat, turns: change(chat.turns) })),
  };
}
