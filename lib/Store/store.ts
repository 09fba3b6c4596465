import {combineSlices, configureStore} from '@reduxjs/toolkit';
import {useSelector} from 'react-redux';
import {persistReducer, persistStore} from 'redux-persist';
import autoMergeLevel2 from 'redux-persist/es/stateReconciler/autoMergeLevel2';
import {dealersSlice} from './dealersSlice';
import {deviceSlice} from './deviceSlice';
import {deviceStorage} from './deviceStorage';
import {newsSlice} from './newsSlice';
import {trendsSlice} from './trendsSlice';

/** Raising it needs a tested migration: see docs/data.md. */
const CHOICES_FORMAT = 1;

const rootReducer = combineSlices(
  deviceSlice,
  newsSlice,
  trendsSlice,
  dealersSlice,
);

export type RootState = ReturnType<typeof rootReducer>;

export function createStore() {
  const store = configureStore({
    reducer: persistReducer<RootState>(
      {
        key: 'choices',
        version: CHOICES_FORMAT,
        storage: deviceStorage,
        stateReconciler: autoMergeLevel2,
        // With a timeout, a slow read would start empty and overwrite what was stored.
        timeout: 0,
      },
      rootReducer,
    ),
    // redux-persist's own actions carry functions.
    middleware: defaults =>
      defaults({serializableCheck: false, immutableCheck: false}),
  });
  return {store, persistor: persistStore(store)};
}

export const useChoice = useSelector.withTypes<RootState>();
