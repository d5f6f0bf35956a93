import type { RecordKeeper } from '../../helpers/storage';
import type { RecordKind, Records } from '../../types/storage';

/** Many records of one kind, each under a key of its own. */
export const collection = <K extends RecordKind>(
  records: RecordKeeper,
  kind: K,
  identify: (value: Records[K]) => string,
) => ({
  /** Reads no values. */
  ids: () => records.ids(kind),
  read: (id: string) => records.slot(kind, id).read(),
  readAll: () => records.readAll(kind),
  isNewer: (id: string) => records.isNewer(kind, id),
  write: (value: Records[K]) => records.slot(kind, identify(value)).write(value),
  writeAll: (values: readonly Records[K][]) =>
    records.writeAll(
      kind,
      values.map((value) => [identify(value), value]),
    ),
  remove: (id: string) => records.slot(kind, id).remove(),
});
