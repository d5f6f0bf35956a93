import { useTranslation } from 'react-i18next';

import { AppText, Dialog, Notice } from '../../components';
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
          label: t('data.clear.confirm'),
          kind: 'danger',
          isBusy: clearing.isBusy,
          onPress: clearing.run,
        },
      ]}
      onClose={onClose}
    >
      <ItemList items={items} tone="danger" />
      <AppText variant="caption" tone="muted">
        {t('data.clear.stays')}
      </AppText>
      {clearing.failure ? <Notice kind="error" text={t('data.clear.failed')} /> : null}
    </Dialog>
  );
};
