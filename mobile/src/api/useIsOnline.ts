import { useStore } from 'zustand';
import { createStore } from 'zustand/vanilla';
import { loadOnce, useLoaded } from '../loading/arrivals';
import { useServices } from '../services/context';
import { perApp } from '../services/perApp';

export const connectionOf = perApp(({ loadAdapter }) => {
  const isOnline = createStore(() => true);
  const watch = async (): Promise<void> => {
    const network = await loadAdapter('network');
    isOnline.setState(await network.isOnline());
    network.watch(isOnline.setState);
  };
  // A phone that cannot say counts as online, and its calls fail by themselves if it is not.
  return { isOnline, known: loadOnce(() => watch().catch(() => undefined))() };
});

/** Suspends until the phone has said, so that no call slips out before an offline start is noticed. */
export function useIsOnline(): boolean {
  const { isOnline, known } = connectionOf(useServices());
  useLoaded(known);
  return useStore(isOnline);
}
