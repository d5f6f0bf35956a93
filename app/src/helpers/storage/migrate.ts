import type { RecordKind } from '../../types/storage';
import type { Entry } from './contracts';
import type { Disk } from './Disk';
import { keyFor, RECORD_KINDS } from './keys';
import type { RecordFormat } from './RecordFormat';

const rewriteOlder = async (disk: Disk, format: RecordFormat, kind: RecordKind) => {
  const rewritten = (await disk.entries([kind])).flatMap(([key, raw]): Entry[] => {
    const record = format.decode(kind, raw);
    return record.state === 'older' ? [[key, format.encode(kind, record.value)]] : [];
  });
  await disk.setMany(rewritten);
};

/**
 * Rewrites older records in the current format. Each carries its own version, so a run that is cut
 * short can be repeated. The device record goes last and so marks the work as done.
 */
export const migrate = async (disk: Disk, format: RecordFormat): Promise<void> => {
  const device = await disk.get(keyFor('device'));
  if (device === null || format.decode('device', device).state !== 'older') return;
  for (const kind of RECORD_KINDS) if (kind !== 'device') await rewriteOlder(disk, format, kind);
  await rewriteOlder(disk, format, 'device');
};
