import { useFocusEffect } from '@react-navigation/native';
import type { IsoDate } from '@sonaluna/domain';
import { useCallback, useEffect } from 'react';

import { useStores } from '../../../store/StoresContext';

/** Reads the date's note, and saves it at once on leaving the date or the screen. */
export const useDayNote = (date: IsoDate) => {
  const { notes } = useStores();
  const day = notes.day(date);
  useEffect(() => void day.open(), [day]);
  useFocusEffect(useCallback(() => () => void notes.leave(date), [notes, date]));
  return day;
};
