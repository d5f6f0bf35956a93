import { createSegmenter, simplify } from '../chinese/segment';
import { type Span, spanOf } from './spans';

/** A letter or digit of a script that puts spaces between its words. */
export const SPACED_LETTER = String.raw`[[\p{L}\p{N}]--\p{Script=Han}]`;

const RUN = new RegExp(
  String.raw`(?<chinese>\p{Script=Han}+)|${SPACED_LETTER}+(?:'${SPACED_LETTER}+)*`,
  'gv',
);

export const splitWords = (clean: string): Span[] => {
  const text = simplify(clean);
  const segment = createSegmenter(text);
  return [...text.matchAll(RUN)].flatMap((run) =>
    run.groups?.chinese ? segment(spanOf(run)) : spanOf(run),
  );
};
