import {
  byteLength,
  CACHE_KINDS,
  kindOf,
  type KeyKind,
  type RecordKeeper,
} from '../../helpers/storage';
import type { Usage, UsageGroup } from '../../types/storage';

const GROUPS: Record<UsageGroup, readonly KeyKind[]> = {
  notes: ['note'],
  books: ['book'],
  bookDraft: ['bookDraft'],
  dreams: ['reading', 'dreamDraft', 'dreamRequest'],
  profile: ['profile', 'settings', 'account', 'device', 'cooldown', 'lastExport'],
  caches: CACHE_KINDS,
  setAside: ['aside'],
};

export const measureUsage = async (records: RecordKeeper): Promise<Usage[]> => {
  const entries = await records.rawEntries(Object.values(GROUPS).flat());
  return (Object.keys(GROUPS) as UsageGroup[]).map((group) => {
    const kinds = new Set<string | undefined>(GROUPS[group]);
    const held = entries.filter(([key]) => kinds.has(kindOf(key)));
    const bytes = held.reduce((sum, [key, raw]) => sum + key.length + byteLength(raw), 0);
    return { group, count: held.length, bytes };
  });
};
