// Rebuilds server/data/zones.json. Usage: npx tsx scripts/zones.ts <zoneinfo folder>
import { execFileSync } from 'node:child_process';
import { readFileSync, writeFileSync } from 'node:fs';
import { resolve } from 'node:path';

import { EARLIEST_DATE, LATEST_DATE, SECOND_MS } from '@sonaluna/domain';

import {
  ZONE_TABLE_FILE,
  type ZoneHistory,
  type ZoneTable,
} from '../server/src/places/zones/table';

// A year to spare at each end; zdump stops at the start of the second year named.
const YEARS = `${parseInt(EARLIEST_DATE) - 1},${parseInt(LATEST_DATE) + 2}`;

/** zdump writes clock times as `02` or `00:01:02`, and offsets as `-03` or `+023017`. */
const secondsOf = (text: string): number => {
  const [hours = 0, minutes = 0, seconds = 0] = (text.match(/\d\d/g) ?? []).map(Number);
  return (text.startsWith('-') ? -1 : 1) * (hours * 3600 + minutes * 60 + seconds);
};

const historyOf = (name: string, folder: string): ZoneHistory => {
  const dump = execFileSync('zdump', ['-i', '-c', YEARS, name], {
    env: { ...process.env, TZDIR: folder },
    encoding: 'utf8',
  });
  const history: ZoneHistory = { changes: [], offsets: [] };
  for (const line of dump.trim().split('\n').slice(1)) {
    const [date = '', clock = '', offsetText = ''] = line.split('\t');
    const offset = secondsOf(offsetText);
    if (offset === history.offsets.at(-1)) continue;
    if (date !== '-')
      history.changes.push(Date.parse(date) / SECOND_MS + secondsOf(clock) - offset);
    history.offsets.push(offset);
  }
  return history;
};

const buildTable = (folder: string): ZoneTable => {
  const source = readFileSync(resolve(folder, 'tzdata.zi'), 'utf8');
  const version = /^# version (\S+)/m.exec(source)?.[1];
  if (!version || !/^# ddeps .*\bbackzone\b/m.test(source)) {
    throw new Error(`The tzdata in ${folder} was built without backzone. Debian's package has it.`);
  }
  const names = Array.from(source.matchAll(/^Z (?!Factory)(\S+)/gm), ([, name = '']) => name);
  const links = Array.from(source.matchAll(/^L (\S+) (\S+)/gm), ([, name, alias]) => [alias, name]);
  return {
    source: `IANA tzdata ${version} with backzone, public domain`,
    zones: Object.fromEntries(names.map((name) => [name, historyOf(name, folder)])),
    links: Object.fromEntries(links) as ZoneTable['links'],
  };
};

const table = buildTable(resolve(process.argv[2] ?? '/usr/share/zoneinfo'));
writeFileSync(ZONE_TABLE_FILE, `${JSON.stringify(table).replaceAll('},', '},\n')}\n`);
console.log(`${table.source}: ${Object.keys(table.zones).length} zones`);
