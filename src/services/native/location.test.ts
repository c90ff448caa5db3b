import AsyncStorage from '@react-native-async-storage/async-storage';
import Geolocation from '@react-native-community/geolocation';
import {Linking, PermissionsAndroid, Platform} from 'react-native';

import {createNativeLocation} from './location';

jest.mock('@react-native-community/geolocation', () => ({
  setRNConfiguration: jest.fn(),
  requestAuthorization: jest.fn(),
  getCurrentPosition: jest.fn(),
}));

const geolocation = jest.mocked(Geolocation);
const OPTIONS = {highAccuracy: true, timeoutMs: 5000, maximumAgeMs: 0};

function failWithCode(code: number) {
  geolocation.getCurrentPosition.mockImplementation((_onSuccess, onError) =>
    onError?.({
      code,
      message: '',
      PERMISSION_DENIED: 1,
      POSITION_UNAVAILABLE: 2,
      TIMEOUT: 3,
    }),
  );
}

beforeEach(async () => {
  jest.clearAllMocks();
  await AsyncStorage.clear();
  jest.spyOn(PermissionsAndroid, 'check').mockResolvedValue(true);
  jest
    .spyOn(PermissionsAndroid, 'requestMultiple')
    .mockResolvedValue({} as never);
  geolocation.requestAuthorization.mockImplementation(onGrant => onGrant?.());
});

test('configures foreground-only location', () => {
  createNativeLocation();

  expect(geolocation.setRNConfiguration).toHaveBeenCalledWith(
    expect.objectContaining({
      authorizationLevel: 'whenInUse',
      enableBackgroundLocationUpdates: false,
    }),
  );
});

test('returns the coordinates and their accuracy', async () => {
  geolocation.getCurrentPosition.mockImplementation(onSuccess =>
    onSuccess({
      coords: {latitude: 51.4, longitude: -2.5, accuracy: 12},
    } as never),
  );

  expect(await createNativeLocation().getPosition(OPTIONS)).toEqual({
    position: {lat: 51.4, lng: -2.5, accuracyM: 12},
  });
});

test('overrides the default timeout and maximum age', async () => {
  failWithCode(3);

  await createNativeLocation().getPosition(OPTIONS);

  expect(geolocation.getCurrentPosition.mock.calls[0]?.[2]).toEqual({
    enableHighAccuracy: true,
    timeout: 5000,
    maximumAge: 0,
    distanceFilter: 0,
  });
});

test('has not requested permission on a new installation', async () => {
  expect(await createNativeLocation().hasRequestedPermission()).toBe(false);
});

test('remembers a permission request across restarts', async () => {
  await createNativeLocation().requestPermission();

  expect(await createNativeLocation().hasRequestedPermission()).toBe(true);
});

test('completes a permission request when storage is full', async () => {
  jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error('full'));
  const location = createNativeLocation();

  await location.requestPermission();

  expect(await location.hasRequestedPermission()).toBe(true);
});

if (Platform.OS === 'ios') {
  test.each([
    [1, 'denied'],
    [2, 'timeout'],
    [3, 'timeout'],
  ])('maps error code %i to %s', async (code, failure) => {
    failWithCode(code);

    expect(await createNativeLocation().getPosition(OPTIONS)).toEqual({
      failure,
    });
  });

  test('requests authorization once, since a second call never answers', async () => {
    const location = createNativeLocation();

    await location.requestPermission();
    await location.requestPermission();

    expect(geolocation.requestAuthorization).toHaveBeenCalledTimes(1);
  });

  test('resolves the permission request when it is refused', async () => {
    geolocation.requestAuthorization.mockImplementation((_onGrant, onRefuse) =>
      onRefuse?.({code: 1} as never),
    );

    await expect(
      createNativeLocation().requestPermission(),
    ).resolves.toBeUndefined();
  });
} else {
  test.each([
    [2, 'servicesOff'],
    [3, 'timeout'],
  ])('maps error code %i to %s', async (code, failure) => {
    failWithCode(code);

    expect(await createNativeLocation().getPosition(OPTIONS)).toEqual({
      failure,
    });
  });

  test('reports a missing permission as denied', async () => {
    jest.spyOn(PermissionsAndroid, 'check').mockResolvedValue(false);

    expect(await createNativeLocation().getPosition(OPTIONS)).toEqual({
      failure: 'denied',
    });
  });

  test('accepts an old position under an approximate permission, which yields no fresh one', async () => {
    jest
      .spyOn(PermissionsAndroid, 'check')
      .mockImplementation(async permission => permission.includes('COARSE'));
    failWithCode(3);

    await createNativeLocation().getPosition(OPTIONS);

    expect(geolocation.getCurrentPosition.mock.calls[0]?.[2]).toMatchObject({
      enableHighAccuracy: false,
      maximumAge: 900_000,
    });
  });

  test('requests precise and approximate permission together', async () => {
    await createNativeLocation().requestPermission();

    expect(PermissionsAndroid.requestMultiple).toHaveBeenCalledWith([
      'android.permission.ACCESS_FINE_LOCATION',
      'android.permission.ACCESS_COARSE_LOCATION',
    ]);
  });

  test('opens the device-wide location switch', async () => {
    const sendIntent = jest.spyOn(Linking, 'sendIntent').mockResolvedValue();

    await createNativeLocation().openSettings('locationServices');

    expect(sendIntent).toHaveBeenCalledWith(
      'android.settings.LOCATION_SOURCE_SETTINGS',
    );
  });
}
