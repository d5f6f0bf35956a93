import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { Keyboard } from 'react-native';

import { useStores } from '../../../store/StoresContext';
import { firstDateOf, isCovered, monthOf, type IsoMonth } from '../../calendar/months';

export const useCalendar = () => {
  const { calendar, device, notes, profile } = useStores();
  const { today, isOnline } = device;
  const isFocused = useIsFocused();
  const [date, setDate] = useState(today);
  const month = monthOf(date);
  const opened = calendar.month(month);

  // Left open on today, the calendar follows the date, but never in the middle of a note.
  const lastToday = useRef(today);
  useEffect(() => {
    if (date === lastToday.current && !Keyboard.isVisible()) setDate(today);
    lastToday.current = today;
  }, [date, today]);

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
