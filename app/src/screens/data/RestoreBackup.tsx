import { useTranslation } from 'react-i18next';

import { Button } from '../../components';
import { useRestore } from '../../helpers/hooks/data/useRestore';
import { RestoreDialog } from './components/RestoreDialog';

export const RestoreBackup = () => {
  const { t } = useTranslation();
  const restore = useRestore();
  return (
    <>
      <Button
        kind="quiet"
        label={t('data.restore.action')}
        isBusy={restore.choosing.isBusy}
        onPress={restore.choosing.run}
      />
      <RestoreDialog {...restore} />
    </>
  );
};
