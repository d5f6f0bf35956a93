import { readFileSync } from 'node:fs';

import { dataFile } from '../../paths';
import { once } from './once';
import { readWordGraph } from './wordGraph';

/** A cost is the negative natural logarithm of a probability: the rarer, the dearer. */
type Costs = Record<string, number>;

export type Characters = {
  surnames: Costs;
  givenNames: Costs;
  foreignNames: Costs;
  simplified: Record<string, string>;
};

/** `mayBeName` marks a noun that people also bear as a name, such as 白雪 (white snow). */
export type ChineseWord = { cost: number; mayBeName: boolean };

export const LONGEST_CHINESE_WORD = 4;
export const CHARACTERS_FILE = dataFile('lexicon/zh.characters.json');

const STEPS_IN_A_COST = 4;

export const packChineseWord = ({ cost, mayBeName }: ChineseWord): number =>
  Math.round(cost * STEPS_IN_A_COST) * 2 + Number(mayBeName);

const graph = once(() => readWordGraph('zh'));

export const lookUpChinese = (word: string): ChineseWord | undefined => {
  const packed = graph()(word);
  if (packed === 0) return undefined;
  return { cost: (packed >> 1) / STEPS_IN_A_COST, mayBeName: packed % 2 === 1 };
};

export const characters = once(
  () => JSON.parse(readFileSync(CHARACTERS_FILE, 'utf8')) as Characters,
);
