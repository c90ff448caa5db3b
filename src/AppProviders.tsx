import {type ReactNode, useEffect} from 'react';
import {StyleSheet} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {Provider} from 'react-redux';

import type {Services} from './services';
import {ServicesContext} from './services/context';
import type {AppStore} from './store';
import {startDeviceListeners} from './store/deviceListeners';

type AppProvidersProps = {
  services: Services;
  store: AppStore;
  children: ReactNode;
};

export function AppProviders({services, store, children}: AppProvidersProps) {
  useEffect(
    () => startDeviceListeners(store, services.connectivity),
    [services, store],
  );

  return (
    <GestureHandlerRootView style={styles.root}>
      <ServicesContext value={services}>
        <Provider store={store}>{children}</Provider>
      </ServicesContext>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: {flex: 1},
});
