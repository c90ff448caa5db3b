import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

export const deviceSlice = createSlice({
  name: 'device',
  initialState: {isOnline: true, isForeground: true},
  reducers: {
    connectivityChanged(device, action: PayloadAction<boolean>) {
      device.isOnline = action.payload;
    },
    foregroundChanged(device, action: PayloadAction<boolean>) {
      device.isForeground = action.payload;
    },
  },
  selectors: {
    /** True without a network, and on a network with no route to the API. */
    selectIsOffline: device => !device.isOnline,
    selectIsForeground: device => device.isForeground,
    selectIsOnlineInForeground: device =>
      device.isOnline && device.isForeground,
  },
});

export const {connectivityChanged, foregroundChanged} = deviceSlice.actions;
export const {selectIsForeground, selectIsOffline, selectIsOnlineInForeground} =
  deviceSlice.selectors;
