import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useStores } from '../../../store/StoresContext';
import { isFailure } from '../../http';
import { useDestinations } from '../useDestinations';
import { useFailureText } from '../useFailureText';

export type Parting = 'signOut' | 'delete';

export const useProfileActions = () => {
  const { t } = useTranslation();
  const { account, profile, book, data, ui } = useStores();
  const go = useDestinations();
  const describe = useFailureText();
  const [parting, setParting] = useState<Parting | null>(null);

  useEffect(() => void account.refresh(), [account]);

  const part = async (kind: Parting, shouldClearDevice: boolean) => {
    book.stop();
    try {
      await (kind === 'delete' ? account.deleteFromServer() : account.signOut());
    } catch (failure) {
      if (!isFailure(failure, 'sign_in_required')) throw failure;
      setParting(null);
      ui.toast(t('profile.delete.signInFirst'));
      return go.signIn();
    }
    setParting(null);
    // After a deletion this screen is gone, so the outcome is told in a toast.
    const clearing = shouldClearDevice ? data.clear() : Promise.resolve();
    ui.toast(await clearing.then(() => t(`profile.${kind}.done`), describe));
  };

  return {
    user: account.user,
    birth: profile.birth,
    go,
    parting,
    onAskParting: setParting,
    onPart: part,
  };
};
