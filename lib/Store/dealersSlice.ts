import {createSlice} from '@reduxjs/toolkit';

export const dealersSlice = createSlice({
  name: 'dealers',
  initialState: {},
  reducers: {},
});
