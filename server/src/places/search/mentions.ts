import type { PlaceTable } from '../table/table';
import { hasKeys, oneSlipFrom, startingWith, wholeKeys, type Range } from './branches';
import { BITS, type Phrase, type Query, type WordSet } from './query';

/** The words beside a town's name that name an area: any at all, or one that holds the town. */
export type Mentions = {
  anywhere: (name: WordSet) => WordSet;
  around: (town: number, name: WordSet) => WordSet;
};

export const NO_MENTIONS: Mentions = { anywhere: () => 0, around: () => 0 };

const EVERY_MENTION = -1;

const collect = (table: PlaceTable, query: Query, find: (phrase: Phrase) => Range[]): Mentions => {
  const mentions = query.phrases
    .filter(({ words }) => words !== query.all)
    .map((phrase) => ({ words: phrase.words, ranges: find(phrase).filter(hasKeys) }))
    .filter(({ ranges }) => ranges.length > 0)
    .slice(0, BITS);
  if (mentions.length === 0) return NO_MENTIONS;

  // Bit n is set for each area that mention n may mean.
  const byArea = new Int32Array(table.areaLabels.length);
  const mentioning = (area = 0) => byArea[area] ?? 0;
  mentions.forEach(({ ranges }, bit) => {
    for (const { from, to } of ranges) {
      for (const area of table.areasByName.rows.subarray(from, to)) {
        byArea[area] = mentioning(area) | (1 << bit);
      }
    }
  });

  const wordsBeside = (name: WordSet, bits: number) =>
    bits &&
    mentions.reduce(
      (all, { words }, bit) => (bits & (1 << bit) && !(words & name) ? all | words : all),
      0,
    );
  const { districts, regions, countries } = table;
  return {
    anywhere: (name) => wordsBeside(name, EVERY_MENTION),
    around: (town, name) =>
      wordsBeside(
        name,
        mentioning(districts[town]) | mentioning(regions[town]) | mentioning(countries[town]),
      ),
  };
};

export const findNamedAreas = (table: PlaceTable, query: Query): Mentions => {
  const { keys } = table.areasByName;
  return collect(table, query, ({ key }) => [wholeKeys(keys, startingWith(keys, key))]);
};

/** Areas that the query's last words may mean, if they are unfinished or hold a slip. */
export const guessAreas = (table: PlaceTable, query: Query): Mentions => {
  const { keys } = table.areasByName;
  return collect(table, query, ({ key, words }) =>
    words & query.last
      ? [startingWith(keys, key), ...oneSlipFrom(keys, key).map((near) => wholeKeys(keys, near))]
      : [],
  );
};
