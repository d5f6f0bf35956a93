import { allMatches } from './patterns';
import type { Span } from './spans';

/** One spelling of a text for the rules to read, and the way back to what was typed. */
type CleanText = { text: string; toOriginal: (span: Span) => Span };

/** A stretch that is clean already, or else one character with its accents. */
const PIECE =
  /([!-~À-ÿа-яА-Я、。一-龥](?:[ \n]?[!-~À-ÿа-яА-Я、。一-龥]){0,200})(?!\p{M})|\r\n|\P{M}\p{M}{0,4}|\p{M}/gu;
const UNSEEN = /[\p{Default_Ignorable_Code_Point}\p{M}]/gu;

const LOOKALIKES: [RegExp, string][] = [
  [/[\n\r\v\f\u0085\u2028\u2029]/, '\n'],
  [/[\t\p{Zs}]/u, ' '],
  [/[‘’‚ʼ´`′]/, "'"],
  [/[“”„«»「」『』]/, '"'],
  [/[‐‑‒–−]/, '-'],
];

const LONGEST_LIGATURE = 3;
const FULL_WIDTH_OFFSET = 0xfee0;

// In one pass and ahead of the rest, since every Chinese comma is such a character.
const narrow = (text: string) =>
  text.replace(/[！-～]/g, (wide) => String.fromCharCode(wide.charCodeAt(0) - FULL_WIDTH_OFFSET));

const cleanCharacter = (typed: string): string => {
  const lookalike = LOOKALIKES.find(([pattern]) => pattern.test(typed));
  if (lookalike) return lookalike[1];
  const plain = typed.normalize('NFKC').replace(UNSEEN, '');
  // Ligatures are letters, but a sign such as ™ must not become part of the word before it.
  return plain.length <= typed.length || /[ﬀ-ﬆ]/.test(typed) ? plain : typed;
};

const isExtraSpace = (clean: string, last: string | undefined) =>
  clean === ' ' ? last === ' ' || last === '\n' : clean === '\n' && last === '\n';

export const cleanText = (original: string): CleanText => {
  const pieces: string[] = [];
  const starts = new Uint32Array(original.length * LONGEST_LIGATURE);
  const ends = new Uint32Array(starts.length);
  let position = 0;

  for (const { 0: typed, 1: alreadyClean, index } of allMatches(narrow(original), PIECE)) {
    const clean = alreadyClean ?? cleanCharacter(typed);
    if (clean === '' || isExtraSpace(clean, pieces.at(-1))) continue;
    pieces.push(clean);
    for (let unit = 0; unit < clean.length; unit += 1, position += 1) {
      starts[position] = alreadyClean ? index + unit : index;
      ends[position] = alreadyClean ? index + unit + 1 : index + typed.length;
    }
  }

  return {
    // A Chinese keyboard types its own full stop into example。com.
    text: pieces.join('').replace(/。(?<=[a-z\d]。)(?=[a-z])/g, '.'),
    toOriginal: ({ start, end }) => ({ start: starts[start] ?? 0, end: ends[end - 1] ?? 0 }),
  };
};
