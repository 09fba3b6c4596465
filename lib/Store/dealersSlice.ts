import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {City} from '../../types/place';

const RECENT_CITIES_KEPT = 4;

interface DealersState {
  /** Brand ids, or whichever brands the watchlist holds. */
  brands: string[] | 'watched';
  recentCities: City[];
}

const initialState: DealersState = {brands: [], recentCities: []};

export const dealersSlice = createSlice({
  name: 'dealers',
  initialState,
  reducers: {
    dealerBrandsChosen(
      state,
      {payload}: PayloadAction<DealersState['brands']>,
    ) {
      state.brands = payload;
    },
    cityChosen(state, {payload: city}: PayloadAction<City>) {
      const others = state.recentCities.filter(
        ({name, region}) => name !== city.name || region !== city.region,
      );
      state.recentCities = [city, ...others].slice(0, RECENT_CITIES_KEPT);
    },
  },
});

export const {dealerBrandsChosen, cityChosen} = dealersSlice.actions;
