import type { NetworkAdapter } from '@periyol/mobile/src/device/network/types';
import { controls } from '../controls';

const isOnline = (): boolean => navigator.onLine && controls.getState().online;

export const adapter: NetworkAdapter = {
  isOnline: async () => isOnline(),
  watch(onChange) {
    const watching = new AbortController();
    const report = (): void => onChange(isOnline());
    for (const event of ['online', 'offline'])
      window.addEventListener(event, report, { signal: watching.signal });
    watching.signal.onabort = controls.subscribe((now, before) => now.online !== before.online && report());
    return () => watching.abort();
  },
};
