import type { EditorSession } from '@periyol/shared/schemas/editing';
import { create } from 'zustand';

interface SessionState {
  session: EditorSession | null;
  /** The server has ended this session. The page stays mounted behind the sign-in, so no typing is lost. */
  lapsed: boolean;
}

export const useSession = create<SessionState>(() => ({ session: null, lapsed: false }));

/** The date in Cappadocia, by the server's clock. */
export function useToday(): string {
  return useSession(({ session }) => session?.today ?? '');
}
