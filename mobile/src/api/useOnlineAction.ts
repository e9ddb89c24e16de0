import type { PeriyolClient } from '@periyol/shared/client';
import { useMutation } from '@tanstack/react-query';
import { useServices } from '../services/context';
import { problemOf, type OnlineProblem } from './problems';
import { queryClientOf, retryPolicy } from './queryClient';
import { useApi } from './useApi';
import { connectionOf, useIsOnline } from './useIsOnline';

export interface OnlineAction<Input, T> {
  /** Never rejects. It gives undefined when it failed, and `problem` says why. */
  run: (input: Input) => Promise<T | undefined>;
  isRunning: boolean;
  isOffline: boolean;
  problem: OnlineProblem | null;
  reset: () => void;
}

/** A call that the user starts. It is retried only if `repeatable`, that is, if it cannot be counted twice. */
export function useOnlineAction<T, Input = void>(
  act: (api: PeriyolClient, input: Input) => Promise<T>,
  { repeatable = false } = {},
): OnlineAction<Input, T> {
  const services = useServices();
  const api = useApi();
  const isOnline = useIsOnline();
  const { mutateAsync, isPending, error, reset } = useMutation(
    { mutationFn: (input: Input) => act(api, input), retry: repeatable && retryPolicy(services) },
    queryClientOf(services),
  );

  return {
    run: async (input) =>
      connectionOf(services).isOnline.getState() ? mutateAsync(input).catch(() => undefined) : undefined,
    isRunning: isPending,
    isOffline: !isOnline,
    problem: problemOf(isOnline, error),
    reset,
  };
}
