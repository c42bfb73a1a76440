import { RefusalError, REQUEST_TIMEOUT_MS } from '@feltnight/domain/common';
import { PermissionsAndroid, Platform } from 'react-native';
import Geolocation from 'react-native-geolocation-service';

// A 50 km search needs no more than the town, so a coarse and recent position is enough.
const POSITION_OPTIONS = {
  accuracy: { android: 'balanced', ios: 'kilometer' },
  maximumAge: 10 * 60_000,
  timeout: REQUEST_TIMEOUT_MS,
};

function requestPermission() {
  return Platform.OS === 'ios'
    ? Geolocation.requestAuthorization('whenInUse')
    : PermissionsAndroid.request(PermissionsAndroid.PERMISSIONS.ACCESS_COARSE_LOCATION);
}

function readPosition() {
  return new Promise((resolve, reject) => {
    Geolocation.getCurrentPosition(
      ({ coords }) => resolve({ lat: coords.latitude, lng: coords.longitude }),
      ({ code }) =>
        reject(
          new RefusalError('location-unavailable', "Your location couldn't be found.", { code }),
        ),
      POSITION_OPTIONS,
    );
  });
}

export const location = {
  async requestPosition() {
    const permission = await requestPermission();
    if (permission !== 'granted') {
      throw new RefusalError('location-denied', 'Location is switched off for Feltnight.', {
        permission,
      });
    }
    return readPosition();
  },
};
