import { fold, splitList } from './fold';

export const HAN = /\p{Script=Han}/u;

// Only alphabets count, because Chinese runs straight into a Latin word or a number.
export const WORD_START = '(?<![a-zа-я0-9])';
export const WORD_END = '(?![a-zа-я0-9])';

export const literal = (text: string): string => text.replace(/[\\^$.*+?()[\]{}|]/g, '\\$&');

export const anyLiteral = (texts: readonly string[]): string =>
  `(?:${texts
    .toSorted((a, b) => b.length - a.length)
    .map(literal)
    .join('|')})`;

/** Matches any entry of a list in folded text. An underscore joins the words of one entry. */
export const anyOf = (list: string): string =>
  anyLiteral(splitList(fold(list)).map((entry) => entry.replaceAll('_', ' ')));
