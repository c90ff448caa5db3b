import AsyncStorage from '@react-native-async-storage/async-storage';
import Geolocation, {
  type GeolocationError,
} from '@react-native-community/geolocation';
import {Linking, PermissionsAndroid, Platform} from 'react-native';

import type {
  LocationFailure,
  LocationService,
  PositionOptions,
  PositionResult,
} from '../location';

// The library cannot read the permission status without prompting. The flag
// describes the installation, so it lives outside the store and survives logout.
const PERMISSION_REQUESTED_KEY = 'jukepin.locationPermissionRequested';

const PERMISSION_DENIED_CODE = 1;
const POSITION_UNAVAILABLE_CODE = 2;

// Under an approximate permission Android refuses high accuracy and issues a
// position about every 10 minutes, so a read that waits for a newer one times out.
const APPROXIMATE_OPTIONS = {highAccuracy: false, maximumAgeMs: 15 * 60_000};

async function showPermissionDialog(wasShownBefore: boolean): Promise<void> {
  if (Platform.OS === 'android') {
    await PermissionsAndroid.requestMultiple([
      PermissionsAndroid.PERMISSIONS.ACCESS_FINE_LOCATION,
      PermissionsAndroid.PERMISSIONS.ACCESS_COARSE_LOCATION,
    ]);
  } else if (!wasShownBefore) {
    // The callbacks fire only when the status changes, so a second call hangs.
    await new Promise<void>(resolve =>
      Geolocation.requestAuthorization(resolve, () => resolve()),
    );
  }
}

function toLocationFailure({code}: GeolocationError): LocationFailure {
  if (code === PERMISSION_DENIED_CODE) {
    return 'denied';
  }
  // On iOS this code means "no fix yet"; disabled services arrive as a denial.
  if (code === POSITION_UNAVAILABLE_CODE && Platform.OS === 'android') {
    return 'servicesOff';
  }
  return 'timeout';
}

async function getPosition(options: PositionOptions): Promise<PositionResult> {
  if (Platform.OS !== 'android') {
    return readPosition(options);
  }
  const {ACCESS_COARSE_LOCATION, ACCESS_FINE_LOCATION} =
    PermissionsAndroid.PERMISSIONS;
  if (await PermissionsAndroid.check(ACCESS_FINE_LOCATION)) {
    return readPosition(options);
  }
  if (await PermissionsAndroid.check(ACCESS_COARSE_LOCATION)) {
    return readPosition({...options, ...APPROXIMATE_OPTIONS});
  }
  // The library would report a missing permission as "no provider".
  return {failure: 'denied'};
}

function readPosition(options: PositionOptions): Promise<PositionResult> {
  return new Promise(resolve =>
    Geolocation.getCurrentPosition(
      ({coords}) =>
        resolve({
          position: {
            lat: coords.latitude,
            lng: coords.longitude,
            accuracyM: coords.accuracy,
          },
        }),
      error => resolve({failure: toLocationFailure(error)}),
      {
        enableHighAccuracy: options.highAccuracy,
        timeout: options.timeoutMs,
        maximumAge: options.maximumAgeMs,
        // The iOS default of 100 m withholds updates from a stationary phone.
        distanceFilter: 0,
      },
    ),
  );
}

const openSettings: LocationService['openSettings'] = page =>
  page === 'locationServices' && Platform.OS === 'android'
    ? Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS')
    : Linking.openSettings();

export function createNativeLocation(): LocationService {
  Geolocation.setRNConfiguration({
    // Android would prompt on every read after a refusal. iOS prompts only
    // while undecided, which it is again when "Allow Once" has expired.
    skipPermissionRequests: Platform.OS === 'android',
    authorizationLevel: 'whenInUse',
    enableBackgroundLocationUpdates: false,
    // The Play Services provider ignores `timeout`.
    locationProvider: 'android',
  });

  // A storage failure costs one more explanation at the next start, not a check-in.
  let isRequested = AsyncStorage.getItem(PERMISSION_REQUESTED_KEY).then(
    value => value !== null,
    () => false,
  );
  return {
    hasRequestedPermission: () => isRequested,
    async requestPermission() {
      await showPermissionDialog(await isRequested);
      isRequested = Promise.resolve(true);
      await AsyncStorage.setItem(PERMISSION_REQUESTED_KEY, 'true').catch(
        () => {},
      );
    },
    getPosition,
    openSettings,
  };
}
