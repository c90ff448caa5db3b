import {type InitialState, NavigationContainer} from '@react-navigation/native';
import {act, cleanup, render} from '@testing-library/react-native';
import type {ReactElement} from 'react';
import {SafeAreaProvider} from 'react-native-safe-area-context';

import type {Me} from '../src/api/types';
import {AppProviders} from '../src/AppProviders';
import {signedIn} from '../src/features/auth/sessionSlice';
import {navigationRef} from '../src/navigation/navigationRef';
import {RootNavigator} from '../src/navigation/RootNavigator';
import type {RootStackParamList, TabParamList} from '../src/navigation/types';
import type {Services} from '../src/services';
import {loadStore} from '../src/store';
import {connectivityChanged} from '../src/store/deviceSlice';
import {defaultRoutes} from './fakes/defaultRoutes';
import {FakeApi, type Routes} from './fakes/FakeApi';
import {createFakeServices, type FakeServices} from './fakes/services';

const TEST_TOKEN = 'token-1';

/** A phone with a camera cutout and a home indicator. */
const WINDOW_METRICS = {
  frame: {x: 0, y: 0, width: 390, height: 844},
  insets: {top: 59, right: 0, bottom: 34, left: 0},
};

const TAB_NAMES = ['Discover', 'Live', 'Profile'];

export type TestOptions = {
  /** The screen that is open at the start. */
  route?: keyof RootStackParamList | keyof TabParamList;
  params?: object;
  /** Shorthand for the route `GET /me`. */
  me?: Me;
  routes?: Routes;
  services?: Partial<Services>;
  /** Defaults to true. */
  isSignedIn?: boolean;
  isOffline?: boolean;
};

const storeLifetimes: AbortController[] = [];

afterEach(stopApp);

export function createTestServices(options: TestOptions = {}) {
  const fakes = {...createFakeServices(), ...options.services} as FakeServices;
  const api = new FakeApi(() => fakes.connectivity.isOnline);
  const routes = {
    ...defaultRoutes,
    ...(options.me && {'GET /me': options.me}),
    ...options.routes,
  };
  Object.entries(routes).forEach(([route, handler]) => api.on(route, handler));
  if (options.isOffline) {
    fakes.connectivity.setOnline(false);
  }
  return {api, services: {...fakes, httpAdapter: api.adapter}};
}

/** The real store on fake services, with no UI. */
export async function createTestStore(options: TestOptions = {}) {
  const {api, services} = createTestServices(options);
  const lifetime = new AbortController();
  storeLifetimes.push(lifetime);
  const store = await loadStore(services, lifetime.signal);
  store.dispatch(connectivityChanged(services.connectivity.isOnline));
  if (options.isSignedIn ?? true) {
    store.dispatch(signedIn({token: TEST_TOKEN}));
  }
  return {api, services, store};
}

/** Renders the real navigator on the real store. */
export function renderApp(options: TestOptions = {}) {
  return renderInProviders(
    <RootNavigator initialState={buildNavigationState(options)} />,
    options,
  );
}

/** Stops the app and starts it from storage, which alone decides whether it is signed in. */
export function restartApp(options: TestOptions = {}) {
  stopApp();
  return renderApp({...options, isSignedIn: false});
}

/** Renders one component on the real store. */
export function renderWithProviders(
  element: ReactElement,
  options: TestOptions = {},
) {
  return renderInProviders(
    <NavigationContainer>{element}</NavigationContainer>,
    options,
  );
}

export function getCurrentRoute() {
  return navigationRef.getCurrentRoute();
}

async function renderInProviders(element: ReactElement, options: TestOptions) {
  const context = await createTestStore(options);
  render(
    <SafeAreaProvider initialMetrics={WINDOW_METRICS}>
      <AppProviders services={context.services} store={context.store}>
        {element}
      </AppProviders>
    </SafeAreaProvider>,
  );
  // Lets the requests that the first render sent settle inside act.
  await act(async () => {});
  return context;
}

function buildNavigationState({
  route,
  params,
}: TestOptions): InitialState | undefined {
  if (route === undefined || route === 'Tabs' || route === 'Welcome') {
    return undefined;
  }
  return TAB_NAMES.includes(route)
    ? {routes: [{name: 'Tabs', params: {screen: route}}]}
    : {routes: [{name: 'Tabs'}, {name: route, params}]};
}

function stopApp() {
  cleanup();
  storeLifetimes.splice(0).forEach(lifetime => lifetime.abort());
}
