import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';

import { ListCard, ListRow, Notice, Spinner } from '../../../components';
import { useLastExportText } from '../../../helpers/hooks/data/useLastExportText';
import { useRestore } from '../../../helpers/hooks/data/useRestore';
import { useStorageFailureText } from '../../../helpers/hooks/data/useStorageFailureText';
import { useTask } from '../../../helpers/hooks/useTask';
import { useStores } from '../../../store/StoresContext';
import { RestoreDialog } from './RestoreDialog';

export const BackupActions = observer(() => {
  const { t } = useTranslation();
  const { data } = useStores();
  const describe = useStorageFailureText();
  const lastExport = useLastExportText();
  const exporting = useTask(() => data.exportBackup());
  const restore = useRestore();

  return (
    <>
      <ListCard>
        <ListRow
          icon="share"
          title={t('data.export.action')}
          subtitle={lastExport}
          trailing={exporting.isBusy && <Spinner />}
          onPress={exporting.run}
        />
        <ListRow
          icon="download"
          title={t('data.restore.action')}
          subtitle={t('data.restore.hint')}
          trailing={restore.choosing.isBusy && <Spinner />}
          onPress={restore.choosing.run}
        />
      </ListCard>
      {exporting.failure ? (
        <Notice kind="error" text={describe(exporting.failure)} onRetry={exporting.run} />
      ) : null}
      <RestoreDialog {...restore} />
    </>
  );
});
