import type { Draft, Entry } from '@periyol/shared/schemas/editing';
import { create } from 'zustand';

export interface UnsavedWork {
  base: Draft | undefined;
  entry: Entry;
}

/** Forms that were left unsaved, by their address. Each is as it was when the editor comes back to it. */
export const useUnsavedWork = create<Record<string, UnsavedWork | undefined>>(() => ({}));

export function keepUnsavedWork(href: string, work: UnsavedWork | undefined): void {
  useUnsavedWork.setState({ [href]: work });
}
