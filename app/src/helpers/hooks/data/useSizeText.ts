import { useTranslation } from 'react-i18next';

const KILO = 1024;

export const useSizeText = () => {
  const { t } = useTranslation();

  return (bytes: number): string => {
    const kilobytes = bytes / KILO;
    return kilobytes < KILO
      ? t('data.kilobytes', { size: kilobytes })
      : t('data.megabytes', { size: kilobytes / KILO });
  };
};
