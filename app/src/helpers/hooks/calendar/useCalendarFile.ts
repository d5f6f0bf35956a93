import { useTranslation } from 'react-i18next';

import { useStores } from '../../../store/StoresContext';
import { firstDateOf, type IsoMonth } from '../../calendar/months';
import { useLocale } from '../useLocale';
import { useTask } from '../useTask';

/** Shares the year that starts with `month`. */
export const useCalendarFile = (month: IsoMonth) => {
  const { t } = useTranslation();
  const { dates } = useLocale();
  const { calendar } = useStores();

  const task = useTask(() =>
    calendar.shareYear(month, {
      approximateReturn: t('calendar.share.approximateReturn'),
      disclaimer: t('common.disclaimer'),
    }),
  );

  const contents = t('calendar.share.hint', { from: dates.full(firstDateOf(month)) });
  return { ...task, contents };
};
