import { segmenter } from '../lexicon/segmenter';
import { HAN } from './patterns';
import { type Span, spanOf } from './spans';

/** A letter or digit of a script that puts spaces between its words. */
export const SPACED_LETTER = String.raw`[[\p{L}\p{N}]--\p{Script=Han}]`;

const RUN = new RegExp(String.raw`\p{Script=Han}+|${SPACED_LETTER}+(?:'${SPACED_LETTER}+)*`, 'gv');

const splitChinese = (run: string, offset: number): Span[] => {
  let end = offset;
  return segmenter()
    .cut(run, false)
    .map((word) => ({ start: end, end: (end += word.length) }));
};

export const splitWords = (text: string): Span[] =>
  [...text.matchAll(RUN)].flatMap((run) =>
    HAN.test(run[0]) ? splitChinese(run[0], run.index) : spanOf(run),
  );
