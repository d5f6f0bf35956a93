import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { useTheme } from 'styled-components/native';

import { ListCard, ListRow, Notice } from '../../../components';
import { useLastExportText } from '../../../helpers/hooks/data/useLastExportText';
import { useRestore } from '../../../helpers/hooks/data/useRestore';
import { useStorageFailureText } from '../../../helpers/hooks/data/useStorageFailureText';
import { useTask } from '../../../helpers/hooks/useTask';
import { useStores } from '../../../store/StoresContext';
import { RestoreDialog } from './RestoreDialog';

export const BackupActions = observer(() => {
  const { t } = useTranslation();
  const { data } = useStores();
  const { colors } = useTheme();
  const describe = useStorageFailureText();
  const lastExport = useLastExportText();
  const exporting = useTask(() => data.exportBackup());
  const restore = useRestore();
  const spinner = <ActivityIndicator color={colors.primary} aria-label={t('common.loading')} />;

  return (
    <>
      <ListCard>
        <ListRow
          icon="share"
          title={t('data.export.action')}
          subtitle={lastExport}
          trailing={exporting.isBusy && spinner}
          onPress={exporting.run}
        />
        <ListRow
          icon="download"
          title={t('data.restore.action')}
          subtitle={t('data.restore.hint')}
          trailing={restore.choosing.isBusy && spinner}
          onPress={restore.choosing.run}
        />
      </ListCard>
      {exporting.failure ? (
        <Notice
          kind="error"
          text={describe(exporting.failure)}
          action={{ label: t('common.retry'), onPress: exporting.run }}
        />
      ) : null}
      <RestoreDialog {...restore} />
    </>
  );
});
