import { useCallback, useRef, useState } from 'react';
import type { SheetControl } from '../components/Sheet';

export interface SheetState<Subject> {
  /** What the sheet is about. It outlives the closing, so that the sheet does not empty as it slides away. */
  subject: Subject | undefined;
  /** False until the first `show`, for a sheet that is costly to load or draw. */
  wasShown: boolean;
  control: SheetControl & { onHidden: () => void };
  show: (subject: Subject) => void;
  /** iOS presents another sheet or the share dialog only once this one has gone. */
  closeThen: (next: () => void) => void;
}

export function useSheet<Subject = void>(): SheetState<Subject> {
  const [{ open, subject }, setState] = useState<{ open?: boolean; subject?: Subject }>({});
  const afterwards = useRef<() => void>(undefined);
  const onClose = (): void => setState((state) => ({ ...state, open: false }));
  const onHidden = (): void => {
    afterwards.current?.();
    afterwards.current = undefined;
  };
  return {
    subject,
    wasShown: open !== undefined,
    control: { open: open === true, onClose, onHidden },
    show: useCallback((next) => setState({ open: true, subject: next }), []),
    closeThen(next) {
      afterwards.current = next;
      onClose();
    },
  };
}
