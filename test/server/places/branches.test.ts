import fc from 'fast-check';
import { expect, it } from 'vitest';

import {
  oneSlipFrom,
  startingWith,
  wholeKeys,
  type Range,
} from '../../../server/src/places/search/branches';
import { openTextList, storeTextList } from '../../../server/src/places/table/textList';

const LETTERS = ['a', 'b', 'я'];
const word = (minLength: number) =>
  fc.string({ unit: fc.constantFrom(...LETTERS), minLength, maxLength: 5 });
const sortedWords = fc.array(word(1), { minLength: 60, maxLength: 100 }).map((list) => list.sort());

const within = (words: string[], { from, to }: Range) => words.slice(from, to);

const slipsOf = (typed: string) =>
  [...typed].flatMap((letter, at) => {
    const [head, tail] = [typed.slice(0, at), typed.slice(at + 1)];
    return [
      head + tail,
      head + tail.charAt(0) + letter + tail.slice(1),
      ...LETTERS.flatMap((other) => [head + other + tail, head + other + letter + tail]),
    ];
  });

it('finds the same starts as a scan of every key', () => {
  fc.assert(
    fc.property(sortedWords, word(1), (words, start) => {
      const found = within(words, startingWith(openTextList(storeTextList(words)), start));
      expect(found).toEqual(words.filter((key) => key.startsWith(start)));
    }),
    { seed: 3 },
  );
});

it('finds the same corrections as trying every slip', () => {
  fc.assert(
    fc.property(sortedWords, word(4), (words, typed) => {
      const keys = openTextList(storeTextList(words));
      const found = oneSlipFrom(keys, typed).flatMap((near) =>
        within(words, wholeKeys(keys, near)),
      );
      expect(new Set(found)).toEqual(new Set(slipsOf(typed).filter((key) => words.includes(key))));
    }),
    { seed: 3 },
  );
});
