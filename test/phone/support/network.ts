import { useSyncExternalStore } from 'react';

const listeners = new Set<() => void>();
let state = { isConnected: true };

const subscribe = (listener: () => void) => {
  listeners.add(listener);
  return () => listeners.delete(listener);
};

export const useNetworkState = () => useSyncExternalStore(subscribe, () => state);

export const setConnected = (isConnected: boolean) => {
  state = { isConnected };
  listeners.forEach((listener) => listener());
};
