import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { useStores } from '../../../store/StoresContext';
import { isFailure } from '../../http';

export const useWeek = () => {
  const { week, device, profile } = useStores();
  const { today, isOnline } = device;
  const { days, failure } = week;
  const isFocused = useIsFocused();
  const [date, setDate] = useState(today);

  useEffect(() => {
    if (isFocused) void week.refresh();
  }, [week, isFocused, isOnline, today, profile.id]);

  return {
    days,
    today,
    failure,
    // By date, so that the open card stays open when the week rolls over.
    index: Math.max(0, days?.findIndex((day) => day.date === date) ?? 0),
    isCurrent: week.isCurrent,
    isOnline,
    isCutOff: !isOnline || isFailure(failure, 'unreachable'),
    onSelectDate: setDate,
    onRetry: () => week.refresh(),
  };
};
