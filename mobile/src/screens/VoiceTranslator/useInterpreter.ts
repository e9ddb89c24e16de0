import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import type { OnlineProblem } from '../../api/problems';
import { useSpeak } from '../../hooks/useSpeak';
import { useTranslateText, type Utterance } from '../../translation/useTranslateText';
import type { Speaker } from './styles';

export interface SpokenTurn {
  speaker: Speaker;
  utterance: Utterance;
  translation?: string;
}

interface Interpreter {
  turns: SpokenTurn[];
  awaited: SpokenTurn | null;
  isOffline: boolean;
  problem: OnlineProblem | null;
  say: (speaker: Speaker, utterance: Utterance) => void;
  retry: (turn: SpokenTurn) => void;
}

/** Translates each turn and reads it aloud. What was said stays on screen when that fails. */
export function useInterpreter(): Interpreter {
  const navigation = useNavigation();
  const speak = useSpeak();
  const { run, isOffline, problem } = useTranslateText('voice');
  const [turns, setTurns] = useState<SpokenTurn[]>([]);
  const [awaited, setAwaited] = useState<SpokenTurn | null>(null);

  async function interpret(turn: SpokenTurn): Promise<void> {
    setAwaited(turn);
    const translation = (await run(turn.utterance))?.translation;
    setAwaited(null);
    if (!translation) return;
    setTurns((all) => all.map((each) => (each === turn ? { ...turn, translation } : each)));
    if (navigation.isFocused()) speak(translation, turn.utterance.targetLang);
  }

  return {
    turns,
    awaited,
    isOffline,
    problem,
    say(speaker, utterance) {
      const turn = { speaker, utterance };
      setTurns((all) => [...all, turn]);
      void interpret(turn);
    },
    retry: (turn) => void interpret(turn),
  };
}
