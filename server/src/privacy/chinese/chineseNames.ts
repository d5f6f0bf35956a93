import { chineseLexicon } from '../lexicon/chinese';
import type { Mention } from '../names/people';
import { allMatches } from '../text/patterns';
import { type Span, spanOf } from '../text/spans';
import { readSupport } from './context';
import { HINTS } from './costs';
import { LONGEST_NAME, offerNames, type Search } from './nameShapes';
import { createLattice, PLAIN_WORD, segment } from './segment';

const HAN_RUN = /\p{Script=Han}{2,}/gu;
const AND = /[和跟与、]/;

const namesIn = (search: Search, run: Span): Mention[] =>
  segment(search.lattice, run, (start) => offerNames(search, start))
    .filter(({ tag }) => tag !== PLAIN_WORD)
    .map(({ start, end, tag: surnameLength }) => {
      const name = search.lattice.text.slice(start, end);
      const parts = surnameLength
        ? [name.slice(surnameLength), name.slice(0, surnameLength)]
        : [name];
      return { start, end, parts };
    });

const leaveHints = ({ hints, lattice: { text } }: Search, names: readonly Mention[]) => {
  const met = new Set<string>();
  for (const { start, end, parts } of names) {
    if (AND.test(text.charAt(start - 1))) hints[start - 3] = HINTS.listed;
    if (AND.test(text.charAt(end))) hints[end + 1] = HINTS.listed;
    if (end - start === 2 || parts[0]?.length === 2) met.add(text.slice(end - 2, end));
  }
  const openings = new Set(Array.from(met, (name) => name.charCodeAt(0)));
  for (let at = 0; at < text.length; at += 1)
    if (openings.has(text.charCodeAt(at)) && met.has(text.slice(at, at + 2)))
      hints[at] = HINTS.repeated;
  for (const { start, end } of names) hints.fill(0, start, end);
};

/** Chinese has no capitals, so a name is whatever reads more plausibly as one than as words. */
export const findChineseNames = (simplified: string): Mention[] => {
  const runs = allMatches(simplified, HAN_RUN).map(spanOf);
  if (runs.length === 0) return [];

  // Padded, because one read past the end of a string or table undoes the engine's optimised code.
  const text = simplified + ' '.repeat(LONGEST_NAME);
  const hints = new Int8Array(text.length);
  const { before, after } = readSupport(text);
  const search = { before, after, hints, lexicon: chineseLexicon(), lattice: createLattice(text) };

  const firstReading = runs.map((run) => ({ run, names: namesIn(search, run) }));
  leaveHints(
    search,
    firstReading.flatMap(({ names }) => names),
  );
  return firstReading.flatMap(({ run, names }) =>
    hints.subarray(run.start, run.end).some(Boolean) ? namesIn(search, run) : names,
  );
};
