import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { useStores } from '../../../store/StoresContext';
import { firstDateOf, isCovered, monthOf, type IsoMonth } from '../../calendar/months';

export const useCalendar = () => {
  const { calendar, device, notes, profile } = useStores();
  const { today, isOnline } = device;
  const isFocused = useIsFocused();
  const [date, setDate] = useState(today);
  const month = monthOf(date);
  const opened = calendar.month(month);

  useEffect(() => {
    if (isFocused) void Promise.all([calendar.open(month), notes.dates.open()]);
  }, [calendar, notes, month, isFocused, isOnline, today, profile.id]);

  return {
    date,
    today,
    month,
    opened,
    isOnline,
    nextReturn: calendar.nextReturn,
    noteDates: notes.dates.value,
    onSelectDate: setDate,
    onSelectMonth: (chosen: IsoMonth) => {
      if (chosen === month || !isCovered(chosen)) return;
      setDate(chosen === monthOf(today) ? today : firstDateOf(chosen));
    },
    onRetry: () => calendar.open(month),
  };
};
