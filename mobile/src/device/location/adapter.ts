import type { Fix } from '@periyol/shared/rules/map/positionFix';
import * as Location from 'expo-location';
import type { LocationAdapter } from './types';

function toFix({ coords, timestamp }: Location.LocationObject): Fix {
  return { lat: coords.latitude, lon: coords.longitude, accuracyM: coords.accuracy, at: new Date(timestamp) };
}

export const adapter: LocationAdapter = {
  async access() {
    const { status, granted } = await Location.getForegroundPermissionsAsync();
    if (status === Location.PermissionStatus.UNDETERMINED) return 'unasked';
    return granted && (await Location.hasServicesEnabledAsync()) ? 'on' : 'off';
  },
  async requestAccess() {
    await Location.requestForegroundPermissionsAsync();
  },
  async lastKnown() {
    const location = await Location.getLastKnownPositionAsync();
    return location && toFix(location);
  },
  async watch(onFix) {
    const subscription = await Location.watchPositionAsync(
      {
        accuracy: Location.Accuracy.Highest,
        timeInterval: 3000,
        // Someone standing still needs fresh fixes too, or her position would read as old.
        distanceInterval: 0,
        // Google's dialog would cover the 112 button.
        mayShowUserSettingsDialog: false,
      },
      (location) => onFix(toFix(location)),
    );
    return () => subscription.remove();
  },
};
