import { SECOND_MS } from '@sonaluna/domain';
import { useNetworkState } from 'expo-network';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import { useStores } from '../../store/StoresContext';

/** Tells the stores of the network, the clock, and the app's comings and goings. */
export const useAppLifecycle = () => {
  const stores = useStores();
  // Not `isInternetReachable`: Android tests that against servers that China blocks.
  const isOnline = useNetworkState().isConnected !== false;
  const { pollIntervalMs } = stores.premium;

  useEffect(() => {
    stores.device.setOnline(isOnline);
    void stores.catchUp();
  }, [stores, isOnline]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => {
      void (state === 'active' ? stores.catchUp() : stores.notes.flush());
    });
    const clock = setInterval(() => {
      stores.device.checkDate();
      stores.cooldown.tick();
    }, SECOND_MS);
    return () => {
      subscription.remove();
      clearInterval(clock);
    };
  }, [stores]);

  useEffect(() => {
    if (!pollIntervalMs) return;
    const polling = setInterval(() => void stores.premium.poll(), pollIntervalMs);
    return () => clearInterval(polling);
  }, [stores, pollIntervalMs]);
};
