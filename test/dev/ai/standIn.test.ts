import {
  BODIES,
  CHAPTER_THEMES,
  FEELINGS,
  HOUSES,
  LOCALES,
  SIGNS,
  type Chart,
} from '@sonaluna/domain';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { EVAL_CASES } from '../../../dev/ai/eval/trial';
import { standInAnswer } from '../../../dev/ai/standIn';
import { briefPlacements } from '../../../server/src/ai/briefing';
import { ANGLES } from '../../../server/src/ai/chartFacts';
import { findFaults } from '../../../server/src/ai/checks';
import { review, type Commission } from '../../../server/src/ai/generate';
import { toMessages } from '../../../server/src/ai/prompt';
import { commissionChapter } from '../../../server/src/books/chapter';
import { castNatalChart } from '../../../server/src/charts/natalChart';
import { commissionReading } from '../../../server/src/dreams/reading';
import { CLAIM_SAMPLES } from '../../server/ai/claimSamples';
import { sampleProfile } from '../../support/clients';

const faultsOf = <T>(commission: Commission<T>) => {
  const answer = standInAnswer({ messages: toMessages(commission.prompt) });
  return review(commission, { text: JSON.stringify(answer), cutOff: false }).faults;
};

const charts = fc
  .tuple(
    fc.date({ min: new Date('1920-01-01'), max: new Date('2025-01-01'), noInvalidDate: true }),
    fc.boolean(),
  )
  .map(([date, timeUnknown]) => {
    const [birthDate, birthTime] = date.toISOString().slice(0, 16).split('T');
    return castNatalChart(
      sampleProfile({ birthDate, birthTime: timeUnknown ? undefined : birthTime, timeUnknown }),
      date,
    );
  });

const dreams = fc.constantFrom(
  ...EVAL_CASES.map(({ text }) => text),
  ...Object.values(CLAIM_SAMPLES).flatMap(({ wrong, inDoubt, imagery }) => [
    ...wrong,
    ...inDoubt,
    ...imagery,
  ]),
  '[person] [email] [person 2]',
  '🌙'.repeat(20),
);

describe.each(LOCALES)('in %s', (locale) => {
  it("the stand-in's readings pass the checks for any chart and dream", () => {
    fc.assert(
      fc.property(charts, dreams, fc.constantFrom(...FEELINGS), (chart, dream, feeling) => {
        expect(faultsOf(commissionReading({ dream, feeling, locale }, chart)), dream).toEqual([]);
      }),
      { seed: 2, numRuns: 200 },
    );
  });

  it("the stand-in's chapters pass the checks for any chart", () => {
    fc.assert(
      fc.property(charts, fc.constantFrom(...CHAPTER_THEMES), (chart, theme) => {
        expect(faultsOf(commissionChapter(theme, locale, chart))).toEqual([]);
      }),
      { seed: 2, numRuns: 100 },
    );
  });

  it('a model may repeat any explanation that it was given', () => {
    const refused = SIGNS.flatMap((sign, at) =>
      [...HOUSES, undefined].flatMap((house) => {
        const angle = house && at * 30;
        const placements = BODIES.map((body) => ({ body, sign, house }));
        const chart = { placements, ascendant: angle, midheaven: angle } as Chart;
        return briefPlacements(chart, [...BODIES, ...ANGLES], locale)
          .map(({ name, explanation }) => `${name}. ${explanation}`)
          .filter(
            (text) => findFaults({ heading: '', passages: [text] }, { chart, locale }).length > 0,
          );
      }),
    );
    expect(refused).toEqual([]);
  });
});
