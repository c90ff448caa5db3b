import AsyncStorage from '@react-native-async-storage/async-storage';
import {QueryStatus} from '@reduxjs/toolkit/query';

import type {CrashReporter} from '../services/crashReporter';
import type {RootState} from './rootReducer';

/** Slices that are stored whole. */
const PERSISTED_SLICES: (keyof RootState)[] = [
  'deliveries',
  'discover',
  'activity',
  'session',
];

/** Query endpoints whose newest cache entry is stored. */
const PERSISTED_ENDPOINTS: string[] = ['getLive', 'getMe'];

/** Increment the version when the shape of a stored value changes. */
const STORAGE_KEY_PREFIX = 'jukepin:v1:';

type Queries = RootState['api']['queries'];

type PersistedState = {slices: Partial<RootState>; queries: Queries};

type StorageRecord = {
  key: string;
  /** The record is rewritten when this reference changes. */
  source: unknown;
  value: unknown;
};

/** A value that cannot be read is reported and left out, so the app still starts. */
export async function loadPersistedState(
  crashReporter: CrashReporter,
): Promise<PersistedState> {
  async function readValue(key: string): Promise<object | null> {
    try {
      const json = await AsyncStorage.getItem(key);
      return json === null ? null : JSON.parse(json);
    } catch {
      // The original error can quote the stored text, which may hold the token.
      crashReporter.recordError(new Error(`Cannot read ${key}`), 'storage');
      return null;
    }
  }

  const state: PersistedState = {slices: {}, queries: {}};
  await Promise.all([
    ...PERSISTED_SLICES.map(async name => {
      const slice = await readValue(getSliceKey(name));
      Object.assign(state.slices, slice && {[name]: slice});
    }),
    ...PERSISTED_ENDPOINTS.map(async name => {
      Object.assign(state.queries, await readValue(getQueryKey(name)));
    }),
  ]);
  return state;
}

/** Removes every stored value but the session. */
export async function clearPersistedCache(
  crashReporter: CrashReporter,
): Promise<void> {
  const keys = [
    ...PERSISTED_SLICES.filter(name => name !== 'session').map(getSliceKey),
    ...PERSISTED_ENDPOINTS.map(getQueryKey),
  ];
  await AsyncStorage.multiRemove(keys).catch(error =>
    crashReporter.recordError(error, 'storage'),
  );
}

/** Returns a function that stores what changed since its previous call. */
export function createStateWriter(
  initialState: RootState,
  crashReporter: CrashReporter,
): (state: RootState) => void {
  let previousRecords = selectStorageRecords(initialState);

  return state => {
    const records = selectStorageRecords(state);
    const changedRecords = records.filter(
      (record, index) => record.source !== previousRecords[index]?.source,
    );
    previousRecords = records;
    if (changedRecords.length === 0) {
      return;
    }
    AsyncStorage.multiSet(
      changedRecords.map(({key, value}) => [key, JSON.stringify(value)]),
    ).catch(error => crashReporter.recordError(error, 'storage'));
  };
}

function selectStorageRecords(state: RootState): StorageRecord[] {
  return [
    ...PERSISTED_SLICES.map(name => ({
      key: getSliceKey(name),
      source: state[name],
      value: state[name],
    })),
    ...PERSISTED_ENDPOINTS.map(name =>
      selectQueryRecord(state.api.queries, name),
    ),
  ];
}

function selectQueryRecord(queries: Queries, endpoint: string): StorageRecord {
  const key = getQueryKey(endpoint);
  const [newest] = Object.entries(queries)
    .filter(
      ([, entry]) =>
        entry?.endpointName === endpoint && entry.data !== undefined,
    )
    .sort(
      ([, left], [, right]) =>
        (right?.fulfilledTimeStamp ?? 0) - (left?.fulfilledTimeStamp ?? 0),
    );
  if (!newest) {
    return {key, source: null, value: null};
  }

  // An entry keeps its data while a refetch is pending and after one fails.
  const [cacheKey, entry] = newest;
  const fulfilledEntry = {
    ...entry,
    status: QueryStatus.fulfilled,
    error: undefined,
  };
  return {key, source: entry, value: {[cacheKey]: fulfilledEntry}};
}

function getSliceKey(sliceName: string): string {
  return `${STORAGE_KEY_PREFIX}slice:${sliceName}`;
}

function getQueryKey(endpoint: string): string {
  return `${STORAGE_KEY_PREFIX}query:${endpoint}`;
}
