const ACCENTED = /[À-ɏḀ-ỿё]/g;

/** Lower case and no accents, as people type in a hurry. Every character keeps its position. */
export const fold = (text: string): string =>
  lowerCase(text).replace(ACCENTED, (letter) => letter.normalize('NFD').charAt(0));

/** Turkish İ is the one letter that would grow longer in lower case. */
export const lowerCase = (text: string): string => text.replaceAll('İ', 'i').toLowerCase();

/** The entries of a list stand between spaces; an underscore joins the words of one entry. */
export const splitList = (list: string): string[] =>
  list
    .trim()
    .split(/\s+/)
    .map((entry) => entry.replaceAll('_', ' '));

export const foldedSet = (list: string): ReadonlySet<string> => new Set(splitList(fold(list)));
