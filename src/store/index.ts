import {
  configureStore,
  createListenerMiddleware,
  type ThunkAction,
  type UnknownAction,
} from '@reduxjs/toolkit';

import {apiCacheRestored, baseApi} from '../api/baseApi';
import {signedOut} from '../features/auth/sessionSlice';
import {createRevocationMiddleware} from '../features/auth/tokenRevocation';
import type {Services} from '../services';
import {createStateWriter, loadPersistedState} from './persistence';
import {rootReducer, type RootState} from './rootReducer';

export type {RootState};
export type AppStore = ReturnType<typeof createStore>;
export type AppDispatch = AppStore['dispatch'];
export type AppThunk<Result = void> = ThunkAction<
  Result,
  RootState,
  Services,
  UnknownAction
>;

/** Creates the store from the persisted state, and persists its changes until `signal` aborts. */
export async function loadStore(
  services: Services,
  signal: AbortSignal,
): Promise<AppStore> {
  const {slices, queries} = await loadPersistedState(services.crashReporter);
  const store = createStore(services, slices);
  store.dispatch(apiCacheRestored({...store.getState().api, queries}));

  const writeState = createStateWriter(
    store.getState(),
    services.crashReporter,
  );
  store.subscribe(() => {
    if (!signal.aborted) {
      writeState(store.getState());
    }
  });
  // Cancels the query cache's timers and running requests.
  signal.addEventListener('abort', () =>
    store.dispatch(baseApi.util.resetApiState()),
  );
  return store;
}

function createStore(services: Services, preloadedState: Partial<RootState>) {
  const listener = createListenerMiddleware();
  // RTK Query keeps subscriptions, timers and running requests outside the state.
  listener.startListening({
    actionCreator: signedOut,
    effect: (_action, {dispatch}) => {
      dispatch(baseApi.util.resetApiState());
    },
  });

  return configureStore({
    reducer: rootReducer,
    preloadedState,
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: {extraArgument: services},
        // Both development checks walk every cached track on each action.
        immutableCheck: false,
        serializableCheck: false,
      })
        .prepend(listener.middleware, createRevocationMiddleware(services))
        .concat(baseApi.middleware),
    // The default waits for an animation frame, and none is drawn in the background.
    enhancers: getDefaultEnhancers =>
      getDefaultEnhancers({autoBatch: {type: 'tick'}}),
  });
}
