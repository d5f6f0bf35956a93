import { BACKUP_MAX_BYTES } from '@sonaluna/domain';
import { useTranslation } from 'react-i18next';

import { BackupError } from '../../../services/backup/backupFile';
import { StorageError } from '../../storage';
import { useSizeText } from './useSizeText';

/** Names the cause of a failed export, restore or clearing. */
export const useStorageFailureText = () => {
  const { t } = useTranslation();
  const sizeText = useSizeText();

  return (error: unknown): string => {
    if (error instanceof BackupError)
      return t(`data.fault.${error.fault}`, { limit: sizeText(BACKUP_MAX_BYTES) });
    return error instanceof StorageError
      ? t(`data.failure.${error.failure}`)
      : t('data.failure.file');
  };
};
