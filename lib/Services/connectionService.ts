import NetInfo from '@react-native-community/netinfo';
import {focusManager, onlineManager} from '@tanstack/react-query';
import {useEffect, useSyncExternalStore} from 'react';
import {AppState} from 'react-native';
import {Failure} from '../../types/failure';
import {LATEST_RATES_PATH, ratesSchema} from '../../types/money';
import {readDoc} from '../Apis/firestore';
import {reportConnection} from '../Apis/reachability';
import {SECOND} from '../Helpers/timeHelper';
import {useFirebase} from './runtimeService';

const PROBE_INTERVAL_MS = 5 * SECOND;

/** True with no connection, and also while Firestore is slow or unreachable. */
export function useIsOffline(): boolean {
  return useSyncExternalStore(
    onlineManager.subscribe,
    () => !onlineManager.isOnline(),
  );
}

export function refuseWhenOffline() {
  if (!onlineManager.isOnline()) {
    throw new Failure('common/offline');
  }
}

/** Mounted once: follows the connection and the app's return to the foreground. */
export function useConnectionWatch() {
  const {db} = useFirebase();
  const isOffline = useIsOffline();

  useEffect(() => {
    // The library would otherwise poll a Google address.
    NetInfo.configure({reachabilityShouldRun: () => false});
    const stopNetInfo = NetInfo.addEventListener(state =>
      reportConnection(state.isConnected !== false),
    );
    const appState = AppState.addEventListener('change', state =>
      focusManager.setFocused(state === 'active'),
    );
    return () => {
      stopNetInfo();
      appState.remove();
    };
  }, []);

  useEffect(() => {
    if (isOffline) {
      // Any answer ends the offline state, and a failure only confirms it.
      const probe = () =>
        readDoc(db, LATEST_RATES_PATH, ratesSchema, PROBE_INTERVAL_MS).catch(
          () => null,
        );
      const timer = setInterval(probe, PROBE_INTERVAL_MS);
      return () => clearInterval(timer);
    }
  }, [db, isOffline]);
}
