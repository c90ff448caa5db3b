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
  // Without this check, Android reports a missing permission as "no provider".
  if (
    Platform.OS === 'android' &&
    !(await PermissionsAndroid.check(
      PermissionsAndroid.PERMISSIONS.ACCESS_COARSE_LOCATION,
    ))
  ) {
    return {failure: 'denied'};
  }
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
