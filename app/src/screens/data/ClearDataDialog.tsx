import { useTranslation } from 'react-i18next';

import { AppText, Dialog, Notice } from '../../components';
import { PendingDreamNotice } from '../../components/account/PendingDreamNotice';
import { useStorageFailureText } from '../../helpers/hooks/data/useStorageFailureText';
import { useTask } from '../../helpers/hooks/useTask';
import { useStores } from '../../store/StoresContext';
import { ItemList, type Item } from './components/ItemList';

/** Shown while mounted. Names what goes, and clears it once the person agrees. */
export const ClearDataDialog = ({ onClose }: { onClose: () => void }) => {
  const { t } = useTranslation();
  const { data, ui } = useStores();
  const clearing = useTask(async () => {
    await data.clear();
    onClose();
    ui.toast(t('data.clear.done'));
  });

  const exporting = useTask(() => data.exportBackup());
  const describe = useStorageFailureText();

  const items: Item[] = [
    { icon: 'edit-3', text: t('data.clear.notes') },
    { icon: 'moon', text: t('data.clear.dreams') },
    { icon: 'book', text: t('data.clear.books') },
    { icon: 'archive', text: t('data.clear.rest') },
  ];

  return (
    <Dialog
      title={t('data.clear.title')}
      message={t('data.clear.text')}
      actions={[
        {
          label: t('data.clear.exportFirst'),
          kind: 'quiet',
          icon: 'share',
          isBusy: exporting.isBusy,
          isDisabled: clearing.isBusy,
          onPress: exporting.run,
        },
        {
          label: t('data.clear.confirm'),
          kind: 'danger',
          isBusy: clearing.isBusy,
          isDisabled: exporting.isBusy,
          onPress: clearing.run,
        },
      ]}
      onClose={onClose}
    >
      <ItemList items={items} tone="danger" />
      <AppText variant="caption" tone="muted">
        {t('data.clear.stays')}
      </AppText>
      <PendingDreamNotice />
      {exporting.failure ? <Notice kind="error" text={describe(exporting.failure)} /> : null}
      {clearing.failure ? <Notice kind="error" text={t('data.clear.failed')} /> : null}
    </Dialog>
  );
};
