import {registerRootComponent} from 'expo';
import {preventAutoHideAsync} from 'expo-splash-screen';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';

import {App} from './App';
import {parseApiUrl} from './src/api/url';
import {createNativeAuthBrowser} from './src/services/native/authBrowser';
import {createNativeBilling} from './src/services/native/billing';
import {createNativeConnectivity} from './src/services/native/connectivity';
import {createNativeCrashReporter} from './src/services/native/crashReporter';
import {createNativeLocation} from './src/services/native/location';
import {createNativeMapView} from './src/services/native/map';
import {createNativeSocket} from './src/services/native/socket';

// The crash reporter is created first, so that it records a failure of the lines below.
const crashReporter = createNativeCrashReporter();
const apiUrl = parseApiUrl(process.env.EXPO_PUBLIC_API_URL, {
  isRelease: !__DEV__,
});

/** @type {import('./src/services').Services} */
const services = {
  apiUrl,
  authBrowser: createNativeAuthBrowser(),
  billing: createNativeBilling(),
  connectivity: createNativeConnectivity(apiUrl),
  crashReporter,
  location: createNativeLocation(),
  MapView: createNativeMapView(process.env.EXPO_PUBLIC_MAPBOX_TOKEN),
  createSocket: createNativeSocket,
};

function Root() {
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <App services={services} />
    </SafeAreaProvider>
  );
}

preventAutoHideAsync();
registerRootComponent(Root);
