import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { GoogleView } from './GoogleView';
import type { GoogleMapAdapter } from './types';

export const adapter: GoogleMapAdapter = {
  hasKey() {
    const extra = Constants.expoConfig?.extra as { googleMaps?: Record<string, boolean> } | undefined;
    return extra?.googleMaps?.[Platform.OS] === true;
  },
  View: GoogleView,
};
