import * as Location from 'expo-location';
import { applyTimeout } from '../api/timeout';

export const location = {
  /** Resolves to {status: "found", lat, lng}, {status: "denied"} or {status: "unavailable"}. */
  async getCurrentPosition() {
    try {
      const { granted } = await Location.requestForegroundPermissionsAsync();
      if (!granted) return { status: 'denied' };
      const { coords } = await applyTimeout(
        Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.High }),
      );
      return { status: 'found', lat: coords.latitude, lng: coords.longitude };
    } catch {
      // Location services are off, or there was no fix before the timeout.
      return { status: 'unavailable' };
    }
  },
};
