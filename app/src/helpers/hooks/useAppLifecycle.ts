import { SECOND_MS } from '@sonaluna/domain';
import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import { useStores } from '../../store/StoresContext';

// Not `isInternetReachable`: Android tests that against servers that China blocks.
const isOnline = ({ isConnected }: NetworkState) => isConnected !== false;

/** Tells the stores of the network, the clock, and the app's comings and goings. */
export const useAppLifecycle = () => {
  const stores = useStores();
  const { pollIntervalMs } = stores.premium;

  useEffect(() => {
    const catchUp = (network: NetworkState) => {
      stores.device.setOnline(isOnline(network));
      return stores.catchUp();
    };
    const checkNetwork = () => getNetworkStateAsync().then(catchUp, () => catchUp({}));
    // Android cuts off an app in the background, and no event tells when it lets it back.
    const wake = () => (stores.device.isOnline ? stores.catchUp() : checkNetwork());
    const subscriptions = [
      addNetworkStateListener((network) => {
        if (isOnline(network) !== stores.device.isOnline) void catchUp(network);
      }),
      AppState.addEventListener('change', (state) => {
        void (state === 'active' ? wake() : stores.notes.flush());
      }),
    ];
    void checkNetwork();
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, [stores]);

  useEffect(() => {
    const clock = setInterval(() => {
      stores.device.checkDate();
      stores.cooldown.tick();
    }, SECOND_MS);
    return () => clearInterval(clock);
  }, [stores]);

  useEffect(() => {
    if (!pollIntervalMs) return;
    const polling = setInterval(() => void stores.premium.poll(), pollIntervalMs);
    return () => clearInterval(polling);
  }, [stores, pollIntervalMs]);
};
