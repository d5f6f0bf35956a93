import type { NameIndex, PlaceTable } from '../table/table';
import { isCyrillic, soundOf } from '../text/sound';
import { oneSlipFrom, startingWith, wholeKeys, type Branch, type Range } from './branches';
import { POINTS } from './points';

/** Entries of an index that a typed name may mean. */
export type Match = Range & { index: NameIndex; points: number };

export type Matcher = (table: PlaceTable, key: string) => Match[];

// A short start that is also misspelt could be almost any name.
const SHORTEST_UNSURE_START = 6;

// Cyrillic is a fair way to write a name listed only in Latin. Latin by ear is a misspelling.
const TRANSCRIBED = { shortest: 4, points: POINTS.transcribed };
const SPELT_BY_EAR = { shortest: 7, points: POINTS.speltByEar };

const asWholeName = (index: NameIndex, branch: Branch, points: number): Match => {
  const { from, to } = wholeKeys(index.keys, branch);
  return { from, to, index, points: points + POINTS.wholeName };
};

const asNameOrStart = (index: NameIndex, branch: Branch, points: number): Match[] => [
  // One letter is far likelier the start of a name than all of it.
  ...(branch.depth > 1 ? [asWholeName(index, branch, points)] : []),
  { from: branch.from, to: branch.to, index, points },
];

const asUnsure = (index: NameIndex, branch: Branch, points: number) =>
  branch.depth < SHORTEST_UNSURE_START
    ? [asWholeName(index, branch, points)]
    : asNameOrStart(index, branch, points);

export const matchWholeName: Matcher = ({ townsByName }, key) => [
  asWholeName(townsByName, startingWith(townsByName.keys, key), 0),
];

export const matchNameOrStart: Matcher = ({ townsByName }, key) =>
  asNameOrStart(townsByName, startingWith(townsByName.keys, key), 0);

export const matchSlip: Matcher = ({ townsByName }, key) =>
  oneSlipFrom(townsByName.keys, key).flatMap((branch) =>
    asUnsure(townsByName, branch, POINTS.slip),
  );

export const matchSound: Matcher = ({ townsBySound }, key) => {
  const sound = soundOf(key);
  const { shortest, points } = isCyrillic(key) ? TRANSCRIBED : SPELT_BY_EAR;
  if (sound.length < shortest) return [];
  return asUnsure(townsBySound, startingWith(townsBySound.keys, sound), points);
};
