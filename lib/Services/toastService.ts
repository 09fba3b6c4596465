import {useSyncExternalStore} from 'react';

type Toast =
  | {text: string; action?: {label: string; onPress(): void}}
  | {error: unknown};

let current: Toast | null = null;
const listeners = new Set<() => void>();

/** Replaces the toast on screen. Null hides it. */
export function showToast(toast: Toast | null) {
  current = toast;
  listeners.forEach(listener => listener());
}

export function showFailure(error: unknown) {
  showToast({error});
}

function subscribe(listener: () => void) {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

export function useToast() {
  return useSyncExternalStore(subscribe, () => current);
}
