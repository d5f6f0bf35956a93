import { createLattice, segment } from '../chinese/segment';
import { simplify } from '../lexicon/chinese';
import { allMatches } from './patterns';
import { type Span, spanOf } from './spans';

/** A letter or digit of a script that puts spaces between its words. */
export const SPACED_LETTER = String.raw`[[\p{L}\p{N}]--\p{Script=Han}]`;

const RUN = new RegExp(
  String.raw`(?<chinese>\p{Script=Han}+)|${SPACED_LETTER}+(?:'${SPACED_LETTER}+)*`,
  'gv',
);

export const splitWords = (clean: string): Span[] => {
  const text = simplify(clean);
  const lattice = createLattice(text);
  return allMatches(text, RUN).flatMap((run) =>
    run.groups?.chinese ? segment(lattice, spanOf(run)) : spanOf(run),
  );
};
