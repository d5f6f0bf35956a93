import type { RecordKeeper } from '../../helpers/storage';
import type { RecordKind, Records } from '../../types/storage';

/** Many records of one kind, each under a key named after its `idField`. */
export const collection = <K extends RecordKind>(
  records: RecordKeeper,
  kind: K,
  idField: keyof Records[K],
) => {
  const idOf = (value: Records[K]) => String(value[idField]);
  // The key decides, so that damage to the field cannot make one record pose as another.
  const under = (id: string, value: Records[K]): Records[K] => ({ ...value, [idField]: id });

  return {
    /** Reads no values. */
    ids: () => records.ids(kind),
    read: async (id: string) => {
      const value = await records.slot(kind, id).read();
      return value && under(id, value);
    },
    readAll: async () => (await records.readAll(kind)).map(([id, value]) => under(id, value)),
    isNewer: (id: string) => records.isNewer(kind, id),
    write: (value: Records[K]) => records.slot(kind, idOf(value)).write(value),
    writeAll: (values: readonly Records[K][]) =>
      records.writeAll(
        kind,
        values.map((value) => [idOf(value), value]),
      ),
    remove: (id: string) => records.slot(kind, id).remove(),
  };
};
