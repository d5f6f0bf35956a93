import type { Span } from './spans';

/** One spelling of a text for the rules to read, and the way back to what was typed. */
export type CleanText = { text: string; toOriginal: (span: Span) => Span };

const CHARACTER_WITH_MARKS = /\r\n|\P{M}\p{M}{0,4}|\p{M}/gu;
const ALREADY_CLEAN = /^[ -~а-яА-Я一-龥]$/;
const UNSEEN = /[\p{Default_Ignorable_Code_Point}\p{M}]/gu;

const LOOKALIKES: [RegExp, string][] = [
  [/[\n\r\v\f\u0085\u2028\u2029]/, '\n'],
  [/[\t\p{Zs}]/u, ' '],
  [/[‘’‚ʼ´`′]/, "'"],
  [/[“”„«»「」『』]/, '"'],
  [/[‐‑‒–−]/, '-'],
];

const cleanCharacter = (typed: string): string => {
  if (ALREADY_CLEAN.test(typed)) return typed;
  const lookalike = LOOKALIKES.find(([pattern]) => pattern.test(typed));
  if (lookalike) return lookalike[1];
  const plain = typed.normalize('NFKC').replace(UNSEEN, '');
  // Ligatures are letters, but a sign such as ™ must not become part of the word before it.
  return plain.length <= typed.length || /[ﬀ-ﬆ]/.test(typed) ? plain : typed;
};

export const cleanText = (original: string): CleanText => {
  const pieces: string[] = [];
  const starts: number[] = [];
  const ends: number[] = [];

  for (const { 0: typed, index } of original.matchAll(CHARACTER_WITH_MARKS)) {
    const clean = cleanCharacter(typed);
    const last = pieces.at(-1);
    const isExtraSpace =
      clean === ' ' ? last === ' ' || last === '\n' : clean === '\n' && last === '\n';
    if (clean === '' || isExtraSpace) continue;
    pieces.push(clean);
    for (let unit = 0; unit < clean.length; unit += 1) {
      starts.push(index);
      ends.push(index + typed.length);
    }
  }

  return {
    text: pieces.join(''),
    toOriginal: ({ start, end }) => ({
      start: starts[start] ?? original.length,
      end: ends[end - 1] ?? original.length,
    }),
  };
};
