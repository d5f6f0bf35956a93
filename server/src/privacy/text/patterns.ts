import { fold, splitList } from './fold';

// Only alphabets count, because Chinese runs straight into a Latin word or a number.
export const WORD_START = '(?<![a-zа-я0-9])';
export const WORD_END = '(?![a-zа-я0-9])';

const literal = (text: string): string => text.replace(/[\\^$.*+?()[\]{}|]/g, '\\$&');

export const anyLiteral = (texts: readonly string[]): string =>
  `(?:${texts
    .toSorted((a, b) => b.length - a.length)
    .map(literal)
    .join('|')})`;

/** Matches any entry of a list in folded text. */
export const anyOf = (list: string): string => anyLiteral(splitList(fold(list)));

/** Matches a text whose last words, before one more space, are these. */
export const endingIn = (words: string): RegExp => new RegExp(`${WORD_START}${words} $`);

export const startingWith = (words: string): RegExp => new RegExp(`^,? (?:${words})${WORD_END}`);

/** Unlike `matchAll`, this makes no copy of the global pattern, which may have to be compiled anew. */
export const allMatches = (text: string, pattern: RegExp): RegExpExecArray[] => {
  const matches = [];
  for (let match = pattern.exec(text); match; match = pattern.exec(text)) matches.push(match);
  return matches;
};
