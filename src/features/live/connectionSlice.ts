import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

/** `connecting` lasts until the first ping confirms the snapshot, or the first failure. */
type ConnectionStatus = 'connecting' | 'live' | 'interrupted';

/** The server's time, and the phone's monotonic clock when it arrived. */
type ClockSample = {serverTimeMs: number; monotonicMs: number};

type ConnectionState = {
  status: ConnectionStatus;
  clockSample: ClockSample | null;
};

const initialState: ConnectionState = {status: 'connecting', clockSample: null};

export const connectionSlice = createSlice({
  name: 'liveConnection',
  initialState,
  reducers: {
    connectionStatusChanged(state, action: PayloadAction<ConnectionStatus>) {
      state.status = action.payload;
    },
    serverTimeReceived: {
      prepare: (serverTime: string) => ({
        payload: {
          serverTimeMs: Date.parse(serverTime),
          monotonicMs: performance.now(),
        },
      }),
      reducer(state, action: PayloadAction<ClockSample>) {
        state.clockSample = action.payload;
      },
    },
  },
  selectors: {
    selectConnectionStatus: state => state.status,
    selectClockSample: state => state.clockSample,
  },
});

export const {connectionStatusChanged, serverTimeReceived} =
  connectionSlice.actions;
export const {selectClockSample, selectConnectionStatus} =
  connectionSlice.selectors;
