import { isFiller } from '../../server/src/places/text/fillers';
import { keyOf, keyOfWords, wordsOf } from '../../server/src/places/text/words';
import { withoutRank } from './chinese';

/** An area's name in full and as people shorten it: "Kursk Oblast" and "Kursk". */
export const areaKeysOf = (name: string): string[] => {
  const words = wordsOf(name);
  const isProper = (word: string) => !isFiller(word) || /\p{sc=Han}/u.test(word);
  const proper = words.slice(words.findIndex(isProper), words.findLastIndex(isProper) + 1);
  return [keyOfWords(words), keyOfWords(proper), keyOf(withoutRank(name))].filter(Boolean);
};
