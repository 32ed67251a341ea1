import * as Location from 'expo-location';

import type { LocationPermission, LocationProvider } from '../location';

function toPermission(response: Location.LocationPermissionResponse): LocationPermission {
  if (response.status === Location.PermissionStatus.UNDETERMINED) return 'undetermined';
  if (!response.granted) return 'denied';
  const isApproximate =
    response.ios?.accuracy === 'reduced' || response.android?.accuracy === 'coarse';
  return isApproximate ? 'approximate' : 'precise';
}

export const deviceLocationProvider: LocationProvider = {
  areServicesEnabled: Location.hasServicesEnabledAsync,

  async getPermission() {
    return toPermission(await Location.getForegroundPermissionsAsync());
  },

  async requestPermission() {
    return toPermission(await Location.requestForegroundPermissionsAsync());
  },

  async watchFixes(accuracy, onFix) {
    const subscription = await Location.watchPositionAsync(
      {
        // Balanced never starts the GPS on Android, and at sea there is no other source.
        accuracy: accuracy === 'highest' ? Location.Accuracy.Highest : Location.Accuracy.High,
        // A user who stands still must still receive fixes as their accuracy improves.
        distanceInterval: 0,
        // Android would otherwise ask the user to turn on Google's network location.
        mayShowUserSettingsDialog: false,
      },
      ({ coords, timestamp, mocked }) =>
        onFix({
          lat: coords.latitude,
          lon: coords.longitude,
          accuracyMeters: coords.accuracy ?? Infinity,
          timestamp,
          isMocked: mocked ?? false,
        }),
    );
    return () => subscription.remove();
  },
};
