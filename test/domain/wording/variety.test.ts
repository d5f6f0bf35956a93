import { BODIES, HOUSES, LOCALES, SIGNS, wordingFor, type Locale } from '@sonaluna/domain';
import { describe, expect, it } from 'vitest';

import { ASPECTS, PAIRS, POINTS, TRANSITS } from './combinations';

const MOST_OVERLAP = 0.25;

/** Runs of about one word: five letters, or two Chinese characters. */
const nGramsWithoutNames = (text: string, locale: Locale) => {
  const words = wordingFor(locale);
  const names = [...POINTS.map(words.pointName), ...SIGNS.map(words.signName)];
  const letters = text.replace(new RegExp(`${names.join('|')}|\\P{L}`, 'gu'), '').toLowerCase();
  const size = locale === 'zh' ? 2 : 5;
  return new Set(
    Array.from({ length: letters.length - size + 1 }, (_, at) => letters.slice(at, at + size)),
  );
};

/** The share of the shorter text's n-grams that the other has too. */
const overlap = (a: Set<string>, b: Set<string>) =>
  [...a].filter((gram) => b.has(gram)).length / Math.min(a.size, b.size);

const lookalikes = (texts: string[], locale: Locale) => {
  const grams = texts.map((text) => nGramsWithoutNames(text, locale));
  return texts.flatMap((text, i) =>
    texts
      .filter((_, j) => j > i && overlap(grams[i], grams[j]) > MOST_OVERLAP)
      .map((other) => [text, other]),
  );
};

const countDistinct = (texts: string[]) => new Set(texts).size;

it('takes a text with its nouns swapped for a lookalike', () => {
  const texts = [
    'With the Moon in Taurus, comfort reaches you through warm bread and a heavy blanket.',
    'With the Sun in Leo, courage reaches you through warm praise and a heavy crown.',
  ];
  expect(lookalikes(texts, 'en')).toEqual([texts]);
});

describe.each(LOCALES)('variety in %s', (locale) => {
  const words = wordingFor(locale);
  const byPoint = POINTS.map((point) => SIGNS.map((sign) => words.placementText(point, sign)));
  const placements = byPoint.flat();
  // An aspect's text is the pair's own, followed by one sentence on the aspect.
  const pairs = PAIRS.map((pair) =>
    words.aspectText({ ...pair, type: 'trine' }).replace(/[^.。]+[.。]$/, ''),
  );

  it('has a text of its own for each point in each sign', () => {
    expect(placements).toHaveLength(144);
    expect(lookalikes(placements, locale)).toEqual([]);
  });

  it('has a text of its own for each pair of bodies', () => {
    expect(pairs).toHaveLength(45);
    expect(lookalikes(pairs, locale)).toEqual([]);
  });

  it('keeps each of them to two or three sentences', () => {
    const misfits = [...placements, ...pairs].filter(
      (text) => ![2, 3].includes(text.match(/[.。]/g).length),
    );
    expect(misfits).toEqual([]);
  });

  it('opens a point’s twelve texts in at least eight ways', () => {
    const opening = (text: string) => text.slice(0, locale === 'zh' ? 4 : 10);
    expect(byPoint.filter((texts) => countDistinct(texts.map(opening)) < 8)).toEqual([]);
  });

  it('sums up a pair differently for a conjunction, a soft aspect and a hard one', () => {
    expect(countDistinct(ASPECTS.map(words.aspectSummary))).toBe(45 * 3);
    expect(countDistinct(ASPECTS.map(words.aspectText))).toBe(45 * 5);
  });

  it('says something else for each body and each sign in each house', () => {
    const texts = HOUSES.flatMap((house) => [
      ...BODIES.map((body) => words.bodyInHouseText(body, house)),
      ...SIGNS.map((sign) => words.houseText(house, sign)),
    ]);
    expect(countDistinct(texts)).toBe(12 * 22);
  });

  it('opens each transit of the Moon in its own way, since a week holds so many', () => {
    const ofMoon = TRANSITS.filter(({ transiting }) => transiting === 'moon');
    const firstSentence = (text: string) => text.split(/[.?。？]/)[0];
    expect(countDistinct(ofMoon.map(words.transitText).map(firstSentence))).toBe(50);
    expect(countDistinct(ofMoon.map(words.transitPrompt).map(firstSentence))).toBe(50);
  });

  it.each(['transitTitle', 'transitHeadline', 'transitText', 'transitPrompt'])(
    'gives each of the 500 transits its own %s',
    (part) => {
      expect(countDistinct(TRANSITS.map(words[part]))).toBe(500);
    },
  );
});
