import { useTranslation } from 'react-i18next';

import { AppText, Dialog } from '../../../components';
import type { RestoreFlow } from '../../../helpers/hooks/data/useRestore';
import { useStorageFailureText } from '../../../helpers/hooks/data/useStorageFailureText';
import { RestoreSummary } from './RestoreSummary';

export const RestoreDialog = ({ step, restoring, close }: RestoreFlow) => {
  const { t } = useTranslation();
  const describe = useStorageFailureText();
  if (!step) return null;

  if ('failure' in step) {
    return (
      <Dialog title={t('data.restore.failedTitle')} closeLabel={t('common.close')} onClose={close}>
        <AppText role="alert">{describe(step.failure)}</AppText>
        <AppText tone="muted">{t('data.restore.nothingLost')}</AppText>
      </Dialog>
    );
  }

  const { offer } = step;
  const summary = <RestoreSummary offer={offer} />;
  return offer.plan.addsNothing ? (
    <Dialog title={t('data.restore.nothingTitle')} closeLabel={t('common.close')} onClose={close}>
      {summary}
    </Dialog>
  ) : (
    <Dialog
      title={t('data.restore.title')}
      message={t('data.restore.adds')}
      actions={[
        {
          label: t('data.restore.confirm'),
          isBusy: restoring.isBusy,
          onPress: () => restoring.run(offer),
        },
      ]}
      onClose={close}
    >
      {summary}
    </Dialog>
  );
};
