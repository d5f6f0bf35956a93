import { idOf, type RecordKeeper, type Slot } from '../../helpers/storage';
import type { StoredMonth } from '../../types/storage';

const CACHED_MONTHS = 36;

/** A cached `YYYY-MM`. Past the limit, writing one drops the months farthest from it. */
export const monthSlot = (records: RecordKeeper, month: string): Slot<StoredMonth> => {
  const slot = records.slot('month', month);
  const distance = (key: string) => Math.abs(Date.parse(idOf(key)) - Date.parse(month));
  const farthest = (keys: string[]) =>
    keys.sort((a, b) => distance(a) - distance(b)).slice(CACHED_MONTHS);
  return {
    ...slot,
    write: async (value) => {
      await slot.write(value);
      await records.erase(['month'], farthest);
    },
  };
};
