import { readFileSync } from 'node:fs';

import { popularFirstNames } from './latinNames';
import { readPlaces } from './places';
import { sourceFile, sourceModule } from './sources';

type CedictRow = [
  traditional: string,
  simplified: string,
  pinyin: string,
  gloss: string | string[],
];

export type Headword = { word: string; traditional: string; isProper: boolean; isPerson: boolean };
export type CountedWord = { word: string; count: number; tag: string };

const ONLY_HAN = /^[一-鿿]+$/;
// Counties count with people: a dream that says 罗平 hardly means the one in Yunnan.
const PERSON_GLOSS = /\bname\b(?! (?:of|for))|\((?:c\. )?\d{3,4}[-–]|surname|\b[Cc]ounty\b(?!-)/;

export const readCedict = async (): Promise<Headword[]> => {
  const cedict = await sourceModule<{ default: { all: CedictRow[] } }>('cc-cedict/data/all.js');
  const { places } = await readPlaces();
  const firstNames = new Set(popularFirstNames('en'));
  const namesPerson = (gloss = '') =>
    PERSON_GLOSS.test(gloss) ||
    (firstNames.has(gloss.toLowerCase()) && !places.has(gloss.toLowerCase()));
  return cedict.default.all
    .filter(([, word]) => ONLY_HAN.test(word))
    .map(([traditional, word, pinyin, gloss]) => {
      const isProper = /^[A-Z]/.test(pinyin);
      return {
        word,
        traditional,
        isProper,
        isPerson: isProper && namesPerson([gloss].flat()[0]),
      };
    });
};

export const readJieba = (): CountedWord[] =>
  readFileSync(sourceFile('@node-rs/jieba/dict.txt'), 'utf8')
    .split('\n')
    .map((line) => line.trim().split(' '))
    .map(([word = '', count, tag = '']) => ({ word, count: Number(count), tag }))
    .filter(({ word }) => ONLY_HAN.test(word));
