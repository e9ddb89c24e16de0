import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import { AppState } from 'react-native';
import type { NetworkAdapter } from './types';

// Only a definite "not connected" stops requests. Android judges reachability by Google's servers, not ours.
function mayBeOnline({ isConnected }: NetworkState): boolean {
  return isConnected !== false;
}

export const adapter: NetworkAdapter = {
  isOnline: async () => mayBeOnline(await getNetworkStateAsync()),
  watch(onChange) {
    const subscriptions = [
      addNetworkStateListener((state) => onChange(mayBeOnline(state))),
      // Android tells a dozing app that there is no network, and the library does not hear when that ends.
      AppState.addEventListener('change', (next) => {
        if (next === 'active') adapter.isOnline().then(onChange, () => undefined);
      }),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  },
};
