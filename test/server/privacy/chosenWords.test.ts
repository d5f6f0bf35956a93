import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { filterDream, visibleWords } from '../../../server/src/privacy';
import { filtered, SEED } from './cases';
import { messyText } from './messyText';

const wordsOf = (text: string) =>
  visibleWords(text, filterDream({ text, locale: 'en' }).hidden).map((span) => text.slice(...span));

describe('words that the user hides', () => {
  it.each([
    ["Cat, catalog, a CAT's tail", ['cat'], "[hidden], catalog, a [hidden]'s tail"],
    ["I can, I can't", ['can'], "I [hidden], I can't"],
    ['the clinic and the ward', ['ward', ' Clinic '], 'the [hidden] and the [hidden 2]'],
    ['the old mill burned', ['old  mill'], 'the [hidden] burned'],
    ['Больница, больницах', ['больница'], '[hidden], больницах'],
    ['a cafe\u0301 at night', ['café'], 'a [hidden] at night'],
    ['a (b) and .* here', ['.*', '(', '[a-z]+', '\\', '', ' '], 'a [hidden]b) and [hidden 2] here'],
    ['Megan is a person', ['person'], '[person] is a [hidden]'],
    ['我在医院里看见一条蛇', ['医院'], '我在[hidden]里看见一条蛇'],
    ['猫在追熊猫', ['猫'], '[hidden]在追熊猫'],
    ['我看见熊猫', ['猫'], '我看见熊[hidden]'],
  ])('in "%s" hides %j', (text, hide, expected) => {
    expect(filtered(text, hide)).toBe(expected);
  });

  it('offers the words that are left, Chinese ones one by one', () => {
    expect(wordsOf('Megan didn’t see 3 owls 🦉')).toEqual(['didn’t', 'see', '3', 'owls']);
    expect(wordsOf('王建国在医院看月亮')).toEqual(['在', '医院', '看', '月亮']);
  });

  it('hides every offered word that is tapped, and keeps the earlier ones hidden', () => {
    const property = fc.property(
      messyText,
      fc.array(fc.nat(), { minLength: 1, maxLength: 6 }),
      (text, taps) => {
        const tapped: [number, number][] = [];
        const hiddenNow = () =>
          filterDream({ text, locale: 'en', hide: tapped.map((span) => text.slice(...span)) })
            .hidden;
        for (const tap of taps) {
          const words = visibleWords(text, hiddenNow());
          if (words.length > 0) tapped.push(words[tap % words.length]);
        }
        const hidden = hiddenNow();
        const stillVisible = tapped.filter(
          ([from, to]) => !hidden.some(({ start, end }) => start <= from && to <= end),
        );
        expect(stillVisible).toEqual([]);
      },
    );
    fc.assert(property, { seed: SEED, numRuns: 400 });
  });
});
