import { useFocusEffect } from '@react-navigation/native';
import type { BirthDetails } from '@sonaluna/domain';
import { observer } from 'mobx-react-lite';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { Disclaimer, Screen } from '../../components';
import { useCalendar } from '../../helpers/hooks/calendar/useCalendar';
import { useStores } from '../../store/StoresContext';
import { CalendarView } from './Calendar.view';
import { CalendarOffer } from './components/CalendarOffer';

export const CalendarScreen = observer(() => {
  const { t } = useTranslation();
  const { account, profile } = useStores();
  const { birth } = profile;

  // Premium may have begun or ended elsewhere.
  useFocusEffect(useCallback(() => void account.refresh(), [account]));

  return (
    <Screen title={t('tabs.calendar')} isInTabs>
      {account.isPremium && birth ? <OpenCalendar birth={birth} /> : <CalendarOffer />}
      <Disclaimer />
    </Screen>
  );
});

const OpenCalendar = observer(({ birth }: { birth: BirthDetails }) => (
  <CalendarView {...useCalendar()} birth={birth} />
));
