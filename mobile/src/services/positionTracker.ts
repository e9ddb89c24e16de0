import type { Fix } from '@periyol/shared/rules/map/positionFix';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { LocationAccess } from '../device/location/types';
import { perApp } from './perApp';

/** Android's quick settings switch location on without leaving the app, and nothing reports it. */
const RECHECK_MS = 3000;

interface Tracking {
  access: LocationAccess | 'checking';
  fix: Fix | null;
  searchingSince: Date;
}

interface PositionTracker {
  state: StoreApi<Tracking>;
  /** Keeps location running, and reports it, until the returned function is called. */
  follow: (report: (tracking: Tracking) => void) => () => void;
  requestAccess: () => Promise<void>;
}

/** One location subscription for all screens, running only while one of them follows it. */
export const positionTracker = perApp(({ loadAdapter, clock }): PositionTracker => {
  const state = createStore<Tracking>(() => ({ access: 'checking', fix: null, searchingSince: clock.now() }));
  let followers = 0;
  let watching: Promise<(() => void) | void> | undefined;

  async function watch(): Promise<(() => void) | void> {
    state.setState({ searchingSince: clock.now() });
    const location = await loadAdapter('location');
    const access = await location.access();
    if (access !== 'on') {
      state.setState({ access, fix: null });
      const timer = access === 'off' ? setTimeout(rewatch, RECHECK_MS) : undefined;
      return () => clearTimeout(timer);
    }
    state.setState({ access });
    // Not awaited, since it can hang. Without it the watch still brings a fix.
    location.lastKnown().then(
      (last) => state.setState(({ fix }) => ({ fix: last && (!fix || last.at > fix.at) ? last : fix })),
      () => undefined,
    );
    let previous: Fix | undefined;
    return location.watch((fix) => {
      // The first may be a kept one. Later ones are live, however far the phone's clock is from the satellites'.
      state.setState({ fix: previous && fix.at > previous.at ? { ...fix, at: clock.now() } : fix });
      previous = fix;
    });
  }

  function rewatch(): void {
    void watching?.then((stop) => stop?.());
    watching = followers > 0 ? watch().catch(() => state.setState({ access: 'off' })) : undefined;
  }

  return {
    state,
    follow(report) {
      if (++followers === 1) rewatch();
      report(state.getState());
      const unsubscribe = state.subscribe((tracking) => report(tracking));
      return () => {
        unsubscribe();
        if (--followers === 0) rewatch();
      };
    },
    async requestAccess() {
      await (await loadAdapter('location')).requestAccess().finally(rewatch);
    },
  };
});
