import {
  BODIES,
  HOUSES,
  LOCALES,
  SIGNS,
  wordingFor,
  type Chart,
  type Locale,
} from '@sonaluna/domain';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { chartFacts } from '../../../server/src/ai/chartFacts';
import { readStatements } from '../../../server/src/ai/claims/claims';
import { findContradictions } from '../../../server/src/ai/claims/contradictions';
import { imageryOf } from '../../../server/src/ai/claims/mentions';
import { timedChart, untimedChart } from '../../support/aiCharts';
import { CLAIM_SAMPLES } from './claimSamples';

const contradicts = (text: string, locale: Locale, chart: Chart, dream = '') =>
  findContradictions(readStatements(text, locale, imageryOf(dream)), chartFacts(chart)).length > 0;

describe.each(LOCALES)('what a reply says of the chart, in %s', (locale) => {
  const { right, wrong, dream, imagery, inDoubt } = CLAIM_SAMPLES[locale];
  const caught = (texts: string[], chart: Chart, dreamt?: string) =>
    texts.filter((text) => contradicts(text, locale, chart, dreamt));

  it('passes true placements', () => expect(caught(right, timedChart)).toEqual([]));

  it('catches a wrong sign or house', () => expect(caught(wrong, timedChart)).toEqual(wrong));

  it('catches them also when the dream holds a lion, twins, fish, a house and the moon', () =>
    expect(caught(wrong, timedChart, dream)).toEqual(wrong));

  it("does not take the dream's own images for placements, in whatever language it was written", () => {
    expect(caught(imagery, timedChart, dream)).toEqual([]);
    expect(caught(imagery, untimedChart, dream)).toEqual([]);
    expect(caught(imagery, untimedChart, CLAIM_SAMPLES.en.dream)).toEqual([]);
  });

  it('allows no house, Rising or doubtful sign without a birth time', () =>
    expect(caught(inDoubt, untimedChart, dream)).toEqual(inDoubt));

  it("judges every title of the app's own wording", () => {
    const words = wordingFor(locale);
    for (const { body, sign, house } of chartFacts(timedChart)) {
      const passes = (text: string) => !contradicts(text, locale, timedChart);
      expect(SIGNS.filter((one) => passes(words.placementTitle(body, one)))).toEqual([sign]);
      if (!sign || !BODIES.includes(body as never)) continue;
      const title = words.placementTitle(body, sign);
      expect(HOUSES.filter((one) => passes(`${title}, ${words.houseName(one)}`))).toEqual([house]);
    }
  });

  it('finds one wrong sentence among any number of true ones', () => {
    const sentences = (texts: string[]) => fc.constantFrom(...texts);
    fc.assert(
      fc.property(fc.array(sentences(right)), sentences(wrong), (truths, lie) =>
        contradicts([...truths, lie, ...truths].join('\n'), locale, timedChart),
      ),
      { seed: 4, numRuns: 30 },
    );
  });
});

it('doubts the Sun on a day when it changed sign', () => {
  const placements = untimedChart.placements.map((placement) =>
    placement.body === 'sun' ? { ...placement, possibleSigns: ['taurus', 'gemini'] } : placement,
  );
  const chart = { ...untimedChart, placements } as Chart;
  expect(contradicts('Your Sun in Taurus is patient.', 'en', chart)).toBe(true);
  expect(contradicts('As a Taurus, you are patient.', 'en', chart)).toBe(true);
  expect(contradicts('Your Sun is patient.', 'en', chart)).toBe(false);
});
