import { readFileSync } from 'node:fs';

import { dataFile } from '../../paths';

/** In seconds. `offsets[i]` holds until the Unix time `changes[i]`, and the last one for ever. */
export type ZoneHistory = { changes: number[]; offsets: number[] };

export type ZoneTable = {
  source: string;
  zones: Record<string, ZoneHistory>;
  /** Other names of a zone, such as Asia/Calcutta for Asia/Kolkata. */
  links: Record<string, string>;
};

export const ZONE_TABLE_FILE = dataFile('zones.json');

export const readZoneHistories = (): Map<string, ZoneHistory | undefined> => {
  const { zones, links } = JSON.parse(readFileSync(ZONE_TABLE_FILE, 'utf8')) as ZoneTable;
  const aliases = Object.entries(links).map(([alias, name]) => [alias, zones[name]] as const);
  return new Map([...Object.entries(zones), ...aliases]);
};
