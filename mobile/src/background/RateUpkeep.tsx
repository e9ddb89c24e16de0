import { useHomeRate } from '../api/useHomeRate';

/** Fetches rates while there is a signal, for the menu that is read later in a cave. */
export function RateUpkeep(): null {
  useHomeRate();
  return null;
}
