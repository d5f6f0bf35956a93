import { anyOf, WORD_END, WORD_START } from '../../text/patterns';

/**
 * A pattern over folded text. Where "the street" could be any street, the group `proper` marks the
 * part that must have been typed with a capital, or be no ordinary word.
 */
export const streetPattern = (source: string): RegExp => new RegExp(`${WORD_START}${source}`, 'dg');

export const wordOtherThan = (list: string): string =>
  `(?!${anyOf(list)}${WORD_END})[a-zа-я][a-zа-я'-]{0,30}${WORD_END}`;

/** A house number, which "3 times" and "11:30" are not. */
export const houseNumber = (units: string): string =>
  String.raw`\d{1,5}[a-zа-я]?(?:[/-]\d{1,4})?${WORD_END}(?!:\d| ${anyOf(units)}${WORD_END})`;
