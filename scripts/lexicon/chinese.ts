import {
  type Characters,
  COMMON_WORD_COST,
  packChineseWord,
} from '../../server/src/privacy/lexicon/chinese';
import type { CountedWord, Headword } from './chineseSources';
import { ownSet } from './sources';

// Newspapers, which the counts come from, seldom mention what people dream of.
const DEAREST_HEADWORD = 13;

const LONGEST_WORD = 4;
const COMMON_IN_NAMES = 6.9;
const LEEWAY_AFTER_SURNAME = 1.3;
const EVERYDAY_COUNT = 700;
const NOUN = /^n/;
const NAME = /^nr/;

/** Every word but personal names, which the filter works out from their characters. */
export const buildChineseLexicon = (
  headwords: Headword[],
  counted: CountedWord[],
  { surnames, givenNames }: Characters,
): Map<string, number> => {
  const figures = ownSet('figures.zh');
  const foreignNames = ownSet('foreign-names.zh');
  const people = new Set(headwords.filter(({ isPerson }) => isPerson).map(({ word }) => word));
  const known = new Set(headwords.filter(({ isPerson }) => !isPerson).map(({ word }) => word));
  const total = counted.reduce((sum, { count }) => sum + count, 0);
  const isCommon = (cost = Infinity) => cost <= COMMON_IN_NAMES;

  const hasShapeOfName = ([first = '', second = '', third]: string) => {
    if (third) return false;
    if ('小老阿'.includes(first) && isCommon(surnames[second])) return true;
    const opensName =
      '小阿'.includes(first) || isCommon(surnames[first]) || isCommon(givenNames[first]);
    const leeway = isCommon(surnames[first]) ? LEEWAY_AFTER_SURNAME : 0;
    return opensName && isCommon((givenNames[second] ?? Infinity) - leeway);
  };
  const isName = ({ word, tag }: CountedWord) =>
    foreignNames.has(word) ||
    (word.length > 1 &&
      !known.has(word) &&
      (NAME.test(tag) || people.has(word) || hasShapeOfName(word)));

  const uncounted = [...known, ...figures].map((word) => ({ word, count: 1, tag: 'n' }));
  const words = [...uncounted, ...counted].filter(
    (entry) => figures.has(entry.word) || !isName(entry),
  );

  return new Map(
    words
      .filter(({ word }) => word.length <= LONGEST_WORD)
      .map(({ word, count, tag }) => {
        const cost = Math.min(
          Math.log(total / count),
          known.has(word) && word.length > 1 ? DEAREST_HEADWORD : Infinity,
          figures.has(word) ? COMMON_WORD_COST : Infinity,
        );
        const isAvailable =
          count < EVERYDAY_COUNT || (NOUN.test(tag) && word.charAt(0) in surnames);
        const mayBeName = isAvailable && hasShapeOfName(word) && !figures.has(word);
        return [word, packChineseWord({ cost, mayBeName })];
      }),
  );
};
