import './src/i18n';

import {hide as hideNativeSplash} from 'expo-splash-screen';
import {useEffect, useState} from 'react';
import {StatusBar} from 'react-native';

import {AppProviders} from './src/AppProviders';
import {RootNavigator} from './src/navigation/RootNavigator';
import {ErrorBoundary} from './src/screens/app/ErrorBoundary';
import {SplashScreen} from './src/screens/app/SplashScreen';
import type {Services} from './src/services';
import {type AppStore, loadStore} from './src/store';
import {useTheme} from './src/theme';

type AppProps = {services: Services};

/** The entry point supplies the services and the safe-area context. */
export function App({services}: AppProps) {
  const {isDark} = useTheme();

  return (
    <>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      <ErrorBoundary crashReporter={services.crashReporter}>
        <AppContent services={services} />
      </ErrorBoundary>
    </>
  );
}

/** Owns the store. The error boundary and a recreated Android activity both mount a new one. */
function AppContent({services}: AppProps) {
  const [store, setStore] = useState<AppStore | null>(null);

  useEffect(() => {
    const lifetime = new AbortController();
    loadStore(services, lifetime.signal)
      .then(setStore)
      .finally(hideNativeSplash);
    return () => lifetime.abort();
  }, [services]);

  if (store === null) {
    return <SplashScreen />;
  }
  return (
    <AppProviders services={services} store={store}>
      <RootNavigator />
    </AppProviders>
  );
}
