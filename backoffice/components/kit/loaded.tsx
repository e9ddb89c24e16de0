import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { Button, Spinner } from './button';
import { Failure } from './notice';

export function Loading(): ReactNode {
  return (
    <p role="status" className="flex items-center justify-center gap-2 py-16 text-accent-text">
      <Spinner /> Loading…
    </p>
  );
}

export function Loaded<T>({
  query,
  children,
}: {
  query: UseQueryResult<T>;
  children: (data: T) => ReactNode;
}): ReactNode {
  if (query.data !== undefined) return children(query.data);
  if (!query.error) return <Loading />;
  return (
    <div className="space-y-3">
      <Failure error={query.error} />
      <Button onClick={() => void query.refetch()}>Try again</Button>
    </div>
  );
}
