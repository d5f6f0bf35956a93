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

/** `mayBeName` marks a word that people also bear as a name, such as 白雪 (white snow). */
type ChineseWord = { cost: number; mayBeName: boolean };

export const LONGEST_CHINESE_WORD = 4;
export const COMMON_WORD_COST = 10;
export const CHARACTERS_FILE = dataFile('lexicon/zh.characters.json');

const STEPS_IN_A_COST = 4;

export const packChineseWord = ({ cost, mayBeName }: ChineseWord): number =>
  Math.round(cost * STEPS_IN_A_COST) * 2 + Number(mayBeName);

const graph = once(() => readWordGraph('zh'));

export const lookUpChinese = (
  text: string,
  start: number,
  end: number,
): ChineseWord | undefined => {
  const packed = graph()(text, start, end);
  if (packed === 0) return undefined;
  return { cost: (packed >> 1) / STEPS_IN_A_COST, mayBeName: packed % 2 === 1 };
};

const CHARACTER_CODES = 0x10000;

/** The cost of the character at a position of a text: infinite for one that is not listed. */
const costTable = (costs: Costs) => {
  const table = new Float32Array(CHARACTER_CODES).fill(Infinity);
  for (const [key, cost] of Object.entries(costs))
    if (key.length === 1) table[key.charCodeAt(0)] = cost;
  return (text: string, at: number): number => table[text.charCodeAt(at)] ?? Infinity;
};

export const characters = once(() => {
  const listed = JSON.parse(readFileSync(CHARACTERS_FILE, 'utf8')) as Characters;
  return {
    surnameCost: costTable(listed.surnames),
    givenNameCost: costTable(listed.givenNames),
    foreignNameCost: costTable(listed.foreignNames),
    doubleSurnames: new Map(
      Object.entries(listed.surnames).filter(([surname]) => surname.length === 2),
    ),
    simplified: new Map(Object.entries(listed.simplified)),
    traditional: new RegExp(`[${Object.keys(listed.simplified).join('')}]`, 'g'),
  };
});
