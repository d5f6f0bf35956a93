import { readFileSync } from 'node:fs';

import { dataFile } from '../../paths';
import { once } from './once';
import { CHARACTER_CODES, readWordGraph } from './wordGraph';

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

export const COMMON_WORD_COST = 10;
export const CHARACTERS_FILE = dataFile('lexicon/zh.characters.json');

const STEPS_IN_A_COST = 4;

export const packChineseWord = ({ cost, mayBeName }: ChineseWord): number =>
  Math.round(cost * STEPS_IN_A_COST) * 2 + Number(mayBeName);

export const wordCost = (packed: number): number =>
  packed === 0 ? Infinity : (packed >> 1) / STEPS_IN_A_COST;

export const mayBeName = (packed: number): boolean => packed % 2 === 1;

/** Costs by character code, infinite for a character that is not listed. */
const costTable = (costs: Costs) => {
  const table = new Float32Array(CHARACTER_CODES).fill(Infinity);
  for (const [key, cost] of Object.entries(costs))
    if (key.length === 1) table[key.charCodeAt(0)] = cost;
  return table;
};

/** A table that holds 1 at the code of each of these characters. */
export const characterSet = (characters: string): Uint8Array => {
  const table = new Uint8Array(CHARACTER_CODES);
  for (const character of characters) table[character.charCodeAt(0)] = 1;
  return table;
};

export const chineseLexicon = once(() => {
  const listed = JSON.parse(readFileSync(CHARACTERS_FILE, 'utf8')) as Characters;
  const doubleSurnames = Object.entries(listed.surnames).filter(([{ length }]) => length === 2);
  return {
    words: readWordGraph('zh'),
    surnames: costTable(listed.surnames),
    givenNames: costTable(listed.givenNames),
    foreignNames: costTable(listed.foreignNames),
    doubleSurnames: new Map(doubleSurnames),
    opensDoubleSurname: characterSet(doubleSurnames.map(([surname]) => surname[0]).join('')),
    simplified: new Map(Object.entries(listed.simplified)),
    traditional: characterSet(Object.keys(listed.simplified).join('')),
  };
});

export type ChineseLexicon = ReturnType<typeof chineseLexicon>;

/** Every character keeps its position. */
export const simplify = (text: string): string => {
  const { traditional, simplified } = chineseLexicon();
  let [result, position] = ['', 0];
  for (let at = 0; at < text.length; at += 1) {
    if (!traditional[text.charCodeAt(at)]) continue;
    result += text.slice(position, at) + simplified.get(text.charAt(at));
    position = at + 1;
  }
  return result + text.slice(position);
};
