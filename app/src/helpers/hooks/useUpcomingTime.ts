import { MINUTE_MS } from '@sonaluna/domain';
import { useTranslation } from 'react-i18next';

import { deviceDate } from '../utils/dates';
import { useLocale } from './useLocale';

/** "tomorrow at 07:15", for an instant within a day. Rounded up, so the wait is over by then. */
export const useUpcomingTime = () => {
  const { t } = useTranslation();
  const { dates } = useLocale();

  return (instant: number): string => {
    const minute = Math.ceil(instant / MINUTE_MS) * MINUTE_MS;
    return t(deviceDate(minute) > deviceDate() ? 'common.tomorrowAt' : 'common.todayAt', {
      time: dates.time(minute),
    });
  };
};
