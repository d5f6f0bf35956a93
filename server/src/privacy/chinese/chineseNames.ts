import { chineseLexicon } from '../lexicon/chinese';
import type { Mention } from '../names/people';
import { allMatches } from '../text/patterns';
import { type Span, spanOf } from '../text/spans';
import { readSupport } from './context';
import { HINTS } from './costs';
import { offerNames, type Search } from './nameShapes';
import { createLattice, PLAIN_WORD, segment } from './segment';
import { AND } from './vocabulary';

const HAN_RUN = /\p{Script=Han}{2,}/gu;

const namesIn = (search: Search, run: Span): Mention[] =>
  segment(search.lattice, run, (start, pair) => offerNames(search, start, pair))
    .filter(({ tag }) => tag !== PLAIN_WORD)
    .map(({ start, end, tag: surnameLength }) => {
      const name = search.text.slice(start, end);
      const parts = surnameLength
        ? [name.slice(surnameLength), name.slice(0, surnameLength)]
        : [name];
      return { start, end, parts };
    });

const leaveHints = ({ hints, text, lattice: { codes } }: Search, names: readonly Mention[]) => {
  const met = new Set<string>();
  for (const { start, end, parts } of names) {
    if (AND[codes[start - 1] ?? 0]) hints[start - 3] = HINTS.listed;
    if (AND[codes[end] ?? 0]) hints[end + 1] = HINTS.listed;
    if (end - start === 2 || parts[0]?.length === 2) met.add(text.slice(end - 2, end));
  }
  const openings = new Set(Array.from(met, (name) => name.charCodeAt(0)));
  for (let at = 0; at < text.length; at += 1)
    if (openings.has(codes[at] ?? 0) && met.has(text.slice(at, at + 2))) hints[at] = HINTS.repeated;
  for (const { start, end } of names) hints.fill(0, start, end);
};

const hasHint = ({ hints }: Search, { start, end }: Span) => {
  for (let at = start; at < end; at += 1) if (hints[at]) return true;
  return false;
};

// Several times faster than `flat`.
const joined = (lists: Mention[][]) => new Array<Mention>().concat(...lists);

/** Chinese has no capitals, so a name is whatever reads more plausibly as one than as words. */
export const findChineseNames = (text: string): Mention[] => {
  const runs = allMatches(text, HAN_RUN).map(spanOf);
  if (runs.length === 0) return [];

  const hints = new Int8Array(text.length);
  const { before, after } = readSupport(text);
  const search = {
    text,
    before,
    after,
    hints,
    lexicon: chineseLexicon(),
    lattice: createLattice(text),
  };

  const firstReading = runs.map((run) => namesIn(search, run));
  leaveHints(search, joined(firstReading));
  return joined(
    runs.map((run, at) => (hasHint(search, run) ? namesIn(search, run) : (firstReading[at] ?? []))),
  );
};
