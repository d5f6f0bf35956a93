import type { BirthDetails } from '@sonaluna/domain';
import { useTranslation } from 'react-i18next';

import { splitPlaceName } from '../birth/birthForm';
import { useLocale } from './useLocale';

/** "14 May 1990, 09:30 · London" */
export const useBirthLine = () => {
  const { t } = useTranslation();
  const { dates } = useLocale();

  return ({ birthDate, birthTime, placeName }: BirthDetails, utcOffset?: string): string => {
    const time = birthTime ? dates.clock(birthTime) : t('common.timeUnknown');
    return t('common.birthLine', {
      date: dates.full(birthDate),
      time: utcOffset ? `${time} (${utcOffset})` : time,
      place: splitPlaceName(placeName).town,
    });
  };
};
