import type { IsoDate } from '@sonaluna/domain';
import { useEffect, useState } from 'react';

import type { DateRange } from '../../../navigation/types';
import { useStores } from '../../../store/StoresContext';

export const useNoteList = (range?: DateRange) => {
  const { notes } = useStores();
  const [query, setQuery] = useState('');
  const [openDate, setOpenDate] = useState<IsoDate | null>(null);

  useEffect(() => void notes.list.open(), [notes]);

  return {
    status: notes.list.status,
    hasNotes: notes.list.value.length > 0,
    found: notes
      .search(query)
      .filter(({ date }) => !range || (date >= range.from && date <= range.to)),
    query,
    setQuery,
    openDate,
    setOpenDate,
    retry: () => notes.list.open(),
  };
};
