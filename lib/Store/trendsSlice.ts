import {createSlice} from '@reduxjs/toolkit';

export const trendsSlice = createSlice({
  name: 'trends',
  initialState: {},
  reducers: {},
});
