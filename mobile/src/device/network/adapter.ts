import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';
import type { NetworkAdapter } from './types';

// Only a definite "not connected" stops requests. Android judges reachability by Google's servers, not ours.
export const adapter: NetworkAdapter = {
  isOnline: async () => (await getNetworkStateAsync()).isConnected !== false,
  watch(onChange) {
    const subscription = addNetworkStateListener(({ isConnected }) => onChange(isConnected !== false));
    return () => subscription.remove();
  },
};
