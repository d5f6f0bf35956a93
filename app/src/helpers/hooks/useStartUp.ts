import { useFonts } from 'expo-font';
import { hide as hideSplash } from 'expo-splash-screen';
import { useCallback, useEffect, useState } from 'react';

import { FONTS } from '../../constants/theme/fonts';
import { useStores } from '../../store/StoresContext';

export const useStartUp = () => {
  const stores = useStores();
  const [hasFonts, fontError] = useFonts(FONTS);
  const [storage, setStorage] = useState<'opening' | 'ready' | 'unreadable'>('opening');
  const status = hasFonts || fontError ? storage : 'opening';

  const open = useCallback(
    () =>
      stores.open().then(
        () => setStorage('ready'),
        () => setStorage('unreadable'),
      ),
    [stores],
  );

  useEffect(() => void open(), [open]);

  useEffect(() => {
    if (status !== 'opening') hideSplash();
  }, [status]);

  return { status, retry: open };
};
