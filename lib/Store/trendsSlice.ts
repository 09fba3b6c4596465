import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {WatchlistOrder} from '../../types/watchlist';

const initialState: {watchlistOrder: WatchlistOrder} = {
  watchlistOrder: 'added',
};

export const trendsSlice = createSlice({
  name: 'trends',
  initialState,
  reducers: {
    watchlistOrderChosen(state, {payload}: PayloadAction<WatchlistOrder>) {
      state.watchlistOrder = payload;
    },
  },
});

export const {watchlistOrderChosen} = trendsSlice.actions;
