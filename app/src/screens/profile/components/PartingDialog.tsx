import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Checkbox, Dialog, FailureNotice } from '../../../components';
import { PendingDreamNotice } from '../../../components/account/PendingDreamNotice';
import type { Parting } from '../../../helpers/hooks/account/useProfileActions';
import { useTask } from '../../../helpers/hooks/useTask';

type PartingDialogProps = {
  kind: Parting;
  onConfirm: (kind: Parting, shouldClearDevice: boolean) => Promise<void>;
  onClose: () => void;
};

export const PartingDialog = ({ kind, onConfirm, onClose }: PartingDialogProps) => {
  const { t } = useTranslation();
  const [shouldClear, setShouldClear] = useState(false);
  const { run, isBusy, failure } = useTask(() => onConfirm(kind, shouldClear));

  return (
    <Dialog
      title={t(`profile.${kind}.title`)}
      message={t(`profile.${kind}.message`)}
      actions={[{ label: t(`profile.${kind}.action`), kind: 'danger', isBusy, onPress: run }]}
      onClose={onClose}
    >
      <PendingDreamNotice />
      <Checkbox label={t('profile.clearToo')} isChecked={shouldClear} onChange={setShouldClear} />
      <FailureNotice failure={failure} />
    </Dialog>
  );
};
