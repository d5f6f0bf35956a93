import { createContext, use } from 'react';

import type { RootStore } from './rootStore';

export const StoresContext = createContext<RootStore | null>(null);

export const useStores = (): RootStore => {
  const stores = use(StoresContext);
  if (stores === null) throw new Error('No StoresContext above this component');
  return stores;
};
