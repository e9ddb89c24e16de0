import { Suspense, type ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { useStore } from 'zustand';
import { arrivals, forgetFailedLoads } from './arrivals';

interface Props {
  loading?: ReactNode;
  failed?: (retry: () => void) => ReactNode;
  children: ReactNode;
}

/** Keeps a part's loading, or its crash, from taking the rest of the screen with it. */
export function Boundary({ loading, failed, children }: Props): ReactNode {
  useStore(arrivals);
  return (
    <ErrorBoundary
      onReset={forgetFailedLoads}
      fallbackRender={({ resetErrorBoundary }) => failed?.(resetErrorBoundary)}
    >
      <Suspense fallback={loading}>{children}</Suspense>
    </ErrorBoundary>
  );
}
