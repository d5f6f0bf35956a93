import { type ChineseLexicon, COMMON_WORD_COST, mayBeName, wordCost } from '../lexicon/chinese';
import type { Support } from './context';
import { COSTS, HINTS } from './costs';
import { type Lattice, offer } from './segment';
import {
  BIG,
  FAMILIAR_PREFIXES,
  GRAMMAR_SURNAMES,
  KIN_ENDINGS,
  LAUGH,
  NEVER_IN_NAMES,
  NOUN_SURNAMES,
  OLD,
  PET_NAMES,
  TITLE,
} from './vocabulary';

/** `hints` is what the names found so far take off a two-character name at each position. */
export type Search = Support & {
  text: string;
  lexicon: ChineseLexicon;
  lattice: Lattice;
  hints: Int8Array;
};

const LONGEST_NAME = 8;

const costIn = (table: Float32Array, code: number) => table[code] ?? Infinity;

const givenCost = ({ givenNames }: ChineseLexicon, code: number) =>
  NEVER_IN_NAMES[code] ? Infinity : Math.min(costIn(givenNames, code), COSTS.unusual);

/** No context makes a name of 王子 (prince), though one can of 明明 (plainly). */
const isPlainPair = ({ hints, lattice: { codes } }: Search, start: number, pair: number) =>
  wordCost(pair) <= COMMON_WORD_COST &&
  !mayBeName(pair) &&
  hints[start] !== HINTS.repeated &&
  codes[start] !== codes[start + 1];

/** A name is tagged with the length of its surname, or with 0 if it is no full name. */
const offerName = (search: Search, start: number, end: number, cost: number, tag: number) => {
  const { lattice, before, after, hints } = search;
  const hint = end - start === 2 ? (hints[start] ?? 0) : 0;
  offer(lattice, start, end, cost - (before[start] ?? 0) - (after[end] ?? 0) - hint, tag);
};

/** 王建国, 李娜, 欧阳志远, 陈医生 */
const offerWithSurname = (
  search: Search,
  start: number,
  length: number,
  rarity: number,
  pair: number,
) => {
  const { lexicon } = search;
  const { codes } = search.lattice;
  const given = start + length;
  const surname = length === 1 ? (codes[start] ?? 0) : 0;
  const first = codes[given] ?? 0;
  const second = codes[given + 1] ?? 0;
  const cost = rarity + (GRAMMAR_SURNAMES[surname] ? COSTS.grammarWord : 0);
  const withFirst = cost + givenCost(lexicon, first);

  if (length > 1 || !isPlainPair(search, start, pair)) {
    const asNoun = NOUN_SURNAMES[surname] ? COSTS.nounSurname : 0;
    offerName(search, start, given + 1, COSTS.shortFullName + withFirst + asNoun, length);
  }
  const last = first === second ? COSTS.echo : givenCost(lexicon, second);
  offerName(search, start, given + 2, COSTS.fullName + withFirst + last, length);

  TITLE.lastIndex = given;
  if (TITLE.test(search.text)) offerName(search, start, TITLE.lastIndex, COSTS.titled + cost, 0);
};

/** 小周, 阿强, 大刘, 婷婷, 强哥, 浩然 */
const familiarCost = (lexicon: ChineseLexicon, first: number, second: number) => {
  const asSurname = costIn(lexicon.surnames, second);
  const opening = costIn(lexicon.givenNames, first);

  if (first === OLD) return COSTS.prefixed + asSurname;
  if (FAMILIAR_PREFIXES[first])
    return COSTS.prefixed + Math.min(asSurname, givenCost(lexicon, second));
  if (first === second && PET_NAMES[first]) return COSTS.petName;
  if (first === second) return opening <= COSTS.doubled ? COSTS.doubled + opening : Infinity;

  const asGivenName =
    COSTS.givenName + opening + (KIN_ENDINGS[second] ? COSTS.echo : givenCost(lexicon, second));
  if (first !== BIG || NOUN_SURNAMES[second]) return asGivenName;
  return Math.min(
    asGivenName,
    COSTS.prefixed + COSTS.echo + Math.min(asSurname, costIn(lexicon.givenNames, second)),
  );
};

/** 迈克尔, 阿依古丽 */
const offerForeign = (search: Search, start: number) => {
  const { lexicon } = search;
  const { codes } = search.lattice;
  let cost = COSTS.foreign + costIn(lexicon.foreignNames, codes[start] ?? 0);
  for (let at = start + 1; at < start + LONGEST_NAME && cost < Infinity; at += 1) {
    const code = codes[at] ?? 0;
    if (code === LAUGH && codes[at - 1] === LAUGH) return;
    cost += costIn(lexicon.foreignNames, code);
    offerName(search, start, at + 1, cost, 0);
  }
};

/** Proposes every name that could begin at a position. */
export const offerNames = (search: Search, start: number, pair: number): void => {
  const { lexicon } = search;
  const { codes } = search.lattice;
  const first = codes[start] ?? 0;
  const single = costIn(lexicon.surnames, first);
  const double =
    lexicon.opensDoubleSurname[first] &&
    lexicon.doubleSurnames.get(search.text.slice(start, start + 2));
  if (single < Infinity) offerWithSurname(search, start, 1, single, pair);
  if (double) offerWithSurname(search, start, 2, double, pair);

  const cost = Math.min(
    mayBeName(pair) ? wordCost(pair) + COSTS.noun : Infinity,
    familiarCost(lexicon, first, codes[start + 1] ?? 0),
  );
  if (cost < Infinity && !isPlainPair(search, start, pair))
    offerName(search, start, start + 2, cost, 0);
  offerForeign(search, start);
};
