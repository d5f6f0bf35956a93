import { readFileSync } from 'node:fs';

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
const PERSON_GLOSS = /\(name\)|\((?:c\. )?\d{3,4}-|(?:given|male|female) name|^surname/;

export const readCedict = async (): Promise<Headword[]> => {
  const cedict = await sourceModule<{ default: { all: CedictRow[] } }>('cc-cedict/data/all.js');
  return cedict.default.all
    .filter(([, word]) => ONLY_HAN.test(word))
    .map(([traditional, word, pinyin, gloss]) => {
      const isProper = /^[A-Z]/.test(pinyin);
      return {
        word,
        traditional,
        isProper,
        isPerson: isProper && PERSON_GLOSS.test([gloss].flat()[0] ?? ''),
      };
    });
};

export const readJieba = (): CountedWord[] =>
  readFileSync(sourceFile('@node-rs/jieba/dict.txt'), 'utf8')
    .split('\n')
    .map((line) => line.trim().split(' '))
    .map(([word = '', count, tag = '']) => ({ word, count: Number(count), tag }))
    .filter(({ word }) => ONLY_HAN.test(word));
