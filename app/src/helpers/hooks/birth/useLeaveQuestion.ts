import { usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { useStores } from '../../../store/StoresContext';
import { useAppNavigation } from '../useDestinations';

/** Asks before going back would lose changes. Returns the way back that does not ask. */
export const useLeaveQuestion = (hasChanges: boolean) => {
  const { t } = useTranslation();
  const { ui } = useStores();
  const navigation = useAppNavigation();
  const isSaved = useRef(false);

  usePreventRemove(hasChanges, ({ data: { action } }) => {
    if (isSaved.current) return navigation.dispatch(action);
    void ui
      .confirm({
        title: t('birth.leave.title'),
        message: t('birth.leave.message'),
        confirmLabel: t('birth.leave.confirm'),
        cancelLabel: t('birth.leave.cancel'),
        isDanger: true,
      })
      .then((isConfirmed) => isConfirmed && navigation.dispatch(action));
  });

  return () => {
    isSaved.current = true;
    // The person may have left while the chart was on its way.
    if (navigation.isFocused()) navigation.goBack();
  };
};
