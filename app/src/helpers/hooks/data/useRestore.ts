import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { RestoreOffer } from '../../../store/mobx/DataStore';
import { useStores } from '../../../store/StoresContext';
import { useTask } from '../useTask';

type RestoreStep = { offer: RestoreOffer } | { failure: unknown };

export const useRestore = () => {
  const { t } = useTranslation();
  const { data, ui } = useStores();
  const [step, setStep] = useState<RestoreStep | null>(null);
  const fail = (failure: unknown) => setStep({ failure });

  const choosing = useTask(() =>
    data.chooseBackup().then((offer) => setStep(offer && { offer }), fail),
  );

  const restoring = useTask((offer: RestoreOffer) =>
    data.restore(offer).then(() => {
      setStep(null);
      ui.toast(t('data.restore.done'));
    }, fail),
  );

  const close = () => {
    if (!restoring.isBusy) setStep(null);
  };

  return { step, choosing, restoring, close };
};

export type RestoreFlow = ReturnType<typeof useRestore>;
