import { createStore, useStore } from 'zustand';
import { useServices } from '../services/context';
import { perApp } from '../services/perApp';

const EMPTY = { menu: '', text: '', voice: '', question: '' };

const drafts = perApp(() => createStore(() => EMPTY));

/** Typed text that is still there after its screen is left and opened again. It is never written to storage. */
export function useDraft(name: keyof typeof EMPTY): [text: string, setText: (text: string) => void] {
  const store = drafts(useServices());
  return [useStore(store, (texts) => texts[name]), (text): void => store.setState({ [name]: text })];
}
