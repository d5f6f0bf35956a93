import { SECOND_MS } from '@sonaluna/domain';
import { FixedOffsetZone, Zone, type ZoneOffsetFormat } from 'luxon';

import { readZoneHistories, type ZoneHistory } from './table';

/** A luxon zone on the bundled table. Node's own data merges zones that agree since 1970. */
class HistoricalZone extends Zone {
  constructor(
    private readonly id: string,
    private readonly history: ZoneHistory,
  ) {
    super();
  }

  override get type() {
    return 'historical';
  }

  override get name() {
    return this.id;
  }

  override get isUniversal() {
    return false;
  }

  override get isValid() {
    return true as const;
  }

  override offset(time: number) {
    const { changes, offsets } = this.history;
    let era = 0;
    let latest = changes.length;
    while (era < latest) {
      const middle = Math.floor((era + latest) / 2);
      if ((changes[middle] ?? Infinity) * SECOND_MS <= time) era = middle + 1;
      else latest = middle;
    }
    return (offsets[era] ?? NaN) / 60;
  }

  override formatOffset(time: number, format: ZoneOffsetFormat) {
    return FixedOffsetZone.instance(this.offset(time)).formatOffset(time, format);
  }

  override equals(other: Zone) {
    return other.type === this.type && other.name === this.name;
  }
}

const histories = readZoneHistories();

export const isKnownZone = (name: string): boolean => histories.has(name);

export const zoneNamed = (name: string): Zone => {
  const history = histories.get(name);
  if (!history) throw new RangeError('The zone table has no such zone');
  return new HistoricalZone(name, history);
};
