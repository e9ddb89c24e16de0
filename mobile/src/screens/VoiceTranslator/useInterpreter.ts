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
  isRunning: boolean;
  isOffline: boolean;
  problem: OnlineProblem | null;
  say: (speaker: Speaker, utterance: Utterance) => void;
  retry: () => void;
}

/** Translates each turn and reads it aloud. What was said stays on screen when that fails. */
export function useInterpreter(): Interpreter {
  const navigation = useNavigation();
  const speak = useSpeak();
  const { run, isRunning, isOffline, problem } = useTranslateText('voice');
  const [turns, setTurns] = useState<SpokenTurn[]>([]);

  async function interpret(turn: SpokenTurn | undefined): Promise<void> {
    const translation = turn && (await run(turn.utterance))?.translation;
    if (!translation) return;
    setTurns((all) => all.map((each) => (each === turn ? { ...turn, translation } : each)));
    if (navigation.isFocused()) speak(translation, turn.utterance.targetLang);
  }

  return {
    turns,
    isRunning,
    isOffline,
    problem,
    say(speaker, utterance) {
      const turn = { speaker, utterance };
      setTurns((all) => [...all, turn]);
      void interpret(turn);
    },
    retry: () => void interpret(turns.at(-1)),
  };
}
