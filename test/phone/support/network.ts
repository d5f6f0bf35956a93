const listeners = new Set<(network: typeof state) => void>();
let state = { isConnected: true };

export const getNetworkStateAsync = async () => state;

export const addNetworkStateListener = (listener: (network: typeof state) => void) => {
  listeners.add(listener);
  return { remove: () => listeners.delete(listener) };
};

export const setConnected = (isConnected: boolean, { isAnnounced = true } = {}) => {
  state = { isConnected };
  if (isAnnounced) listeners.forEach((listener) => listener(state));
};
