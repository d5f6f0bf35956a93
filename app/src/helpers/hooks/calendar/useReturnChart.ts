import type { IsoInstant } from '@sonaluna/domain';
import { when } from 'mobx';
import { useCallback } from 'react';

import { useStores } from '../../../store/StoresContext';
import { useFetched } from '../useFetched';

/** Offline it waits, and loads by itself once the network is back. */
export const useReturnChart = (utc: IsoInstant) => {
  const { calendar, device, profile } = useStores();
  const fetchChart = useCallback(async () => {
    await when(() => device.isOnline);
    return calendar.fetchReturnChart(utc);
  }, [calendar, device, utc]);

  const { value: chart, failure, retry } = useFetched(fetchChart);
  return { chart, failure, retry, birth: profile.birth, isOnline: device.isOnline };
};
