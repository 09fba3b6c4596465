import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

interface DeviceState {
  /** Kept here so that a member's offline copy shows before Firebase has answered. */
  uid: string | null;
  /** Null follows the device's region. */
  currency: string | null;
}

const initialState: DeviceState = {uid: null, currency: null};

export const deviceSlice = createSlice({
  name: 'device',
  initialState,
  reducers: {
    signedIn(state, {payload}: PayloadAction<string>) {
      state.uid = payload;
    },
    signedOut(state) {
      state.uid = null;
    },
    currencyChosen(state, {payload}: PayloadAction<string>) {
      state.currency = payload;
    },
  },
});

export const {signedIn, signedOut, currencyChosen} = deviceSlice.actions;
