import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useStores } from '../../../store/StoresContext';
import { deviceDate } from '../../utils/dates';
import { useLocale } from '../useLocale';

/** Empty until it is known, since a failed read must not say "never". */
export const useLastExportText = (): string => {
  const { t } = useTranslation();
  const { dates } = useLocale();
  const { exportedAt } = useStores().data;

  useEffect(() => void exportedAt.open(), [exportedAt]);

  if (exportedAt.value)
    return t('data.export.last', { date: dates.full(deviceDate(exportedAt.value)) });
  return exportedAt.status === 'ready' ? t('data.export.never') : '';
};
