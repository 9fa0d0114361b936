import Geolocation, {
  type GeolocationError,
  type GeolocationResponse,
} from '@react-native-community/geolocation';
import { isLocationEnabled } from 'react-native-device-info';
import type { LocationErrorCode, LocationFix, LocationService } from '../location';

// Android requires the interval AND the distance to elapse, so the recorder samples the fixes.
const WATCH_OPTIONS = {
  enableHighAccuracy: true,
  distanceFilter: 0,
  interval: 1000,
  fastestInterval: 1000,
  maximumAge: 0,
};

function toLocationFix({ coords, timestamp }: GeolocationResponse): LocationFix {
  // A missing altitude is exactly 0 on Android and has a negative accuracy on iOS.
  const hasAltitude = coords.altitude !== 0 && (coords.altitudeAccuracy ?? 0) >= 0;
  return {
    lat: coords.latitude,
    lng: coords.longitude,
    accuracyM: coords.accuracy,
    altitudeM: hasAltitude ? coords.altitude : null,
    timestampMs: Math.round(timestamp),
  };
}

async function classifyError(error: GeolocationError): Promise<LocationErrorCode> {
  // With location services off, iOS reports PERMISSION_DENIED and Android POSITION_UNAVAILABLE.
  if (!(await isLocationEnabled())) {
    return 'servicesDisabled';
  }
  return error.code === error.PERMISSION_DENIED ? 'permissionDenied' : 'unavailable';
}

export function createLocationService(): LocationService {
  Geolocation.setRNConfiguration({
    skipPermissionRequests: true,
    // Takes effect on iOS only with the patch in patches/.
    enableBackgroundLocationUpdates: true,
    locationProvider: 'playServices',
  });

  return {
    watchPosition(onFix, onError) {
      let isActive = true;
      const watchId = Geolocation.watchPosition(
        position => onFix(toLocationFix(position)),
        async error => {
          const code = await classifyError(error);
          if (isActive) {
            onError(code);
          }
        },
        WATCH_OPTIONS,
      );
      return () => {
        // The library reuses watch IDs, so a second clearWatch could end a later watcher.
        if (isActive) {
          isActive = false;
          Geolocation.clearWatch(watchId);
        }
      };
    },
  };
}
