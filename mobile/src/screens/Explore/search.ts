import type { ListedEntry } from '@periyol/shared/rules/guide/guideListing';
import { createContext } from 'react';

export const ROWS_ABOVE_KEYBOARD = 2;

interface Search {
  /** Null while browsing. */
  typed: string | null;
  setTyped: (typed: string | null) => void;
  /** Null until something is typed. */
  found: ListedEntry[] | null;
}

/** Reaches the field and the best matches past the list, so that a key press redraws only those. */
export const SearchContext = createContext<Search>({ typed: null, setTyped: () => undefined, found: null });
