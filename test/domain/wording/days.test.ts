import { cyclic, LOCALES, SIGNS, WEEK_DAYS, wordingFor } from '@sonaluna/domain';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { dateOfDay, TRANSITS } from './combinations';

const SEEDED = { seed: 2027, numRuns: 500 };

const anyWording = fc.constantFrom(...LOCALES).map(wordingFor);
const anyDayFrom1900To2100 = fc.integer({ min: -25_567, max: 47_846 });
const anySign = fc.constantFrom(...SIGNS);
const anyTransits = fc.uniqueArray(
  fc.constantFrom(...TRANSITS.map((transit) => ({ ...transit, orb: 1 }))),
  // Two bodies make at most one aspect in a day.
  { maxLength: 5, selector: ({ transiting, natal }) => `${transiting} ${natal}` },
);
const anySky = fc.record({ moonSign: anySign, transits: anyTransits });

const changingWeek = fc.array(anySky, { minLength: WEEK_DAYS, maxLength: WEEK_DAYS });
const stillWeek = anySky.map((sky) => Array(WEEK_DAYS).fill(sky));

const checkWeeks = (weeks, check) =>
  fc.assert(
    fc.property(anyWording, anyDayFrom1900To2100, weeks, (words, first, skies) => {
      check(skies.map((sky, day) => words.dayWords({ ...sky, date: dateOfDay(first + day) })));
    }),
    SEEDED,
  );

describe('a day’s words', () => {
  it('hold two or three different prompts and a tidy explanation', () => {
    checkWeeks(changingWeek, (cards) => {
      for (const { prompts, explanation } of cards) {
        expect([2, 3]).toContain(prompts.length);
        expect(new Set(prompts).size).toBe(prompts.length);
        expect([...prompts, explanation].join('\n\n')).toMatch(/^(\S.+[.?。？](\n\n|$))+$/);
        expect(explanation).not.toMatch(/undefined| {2}/);
      }
    });
  });

  it('differ on seven days running, even under a sky that stands still', () => {
    checkWeeks(fc.oneof(changingWeek, stillWeek), (cards) => {
      expect(new Set(cards.map(({ explanation }) => explanation)).size).toBe(WEEK_DAYS);
    });
  });

  it('repeat no prompt of the day before while the same transits last', () => {
    checkWeeks(stillWeek, (cards) => {
      const repeated = cards
        .slice(1)
        .flatMap(({ prompts }, day) => prompts.filter((one) => cards[day].prompts.includes(one)));
      expect(repeated).toEqual([]);
    });
  });

  it('lead with the first transit and explain a term once', () => {
    const words = wordingFor('en');
    const lead = { transiting: 'saturn', natal: 'jupiter', type: 'square', orb: 0.2 } as const;
    const { prompts, explanation } = words.dayWords({
      date: '2027-01-19',
      moonSign: 'gemini',
      transits: [lead, { ...lead, transiting: 'moon', natal: 'mars' }],
    });
    expect(words.transitPrompt(lead)).toContain(prompts[0]);
    expect(explanation).toMatch(/^An invitation to weigh big hopes against the time you have\./);
    expect(explanation).toContain('The Moon makes a square to the place Mars held');
    expect(explanation.match(/right angle/g)).toHaveLength(1);
  });

  it.each([
    ['2027-01-07', 'Thursday'],
    ['1950-06-18', 'Sunday'],
  ])('speak of the Moon’s sign and the weekday when %s has no transits', (date, weekday) => {
    const { explanation } = wordingFor('en').dayWords({ date, moonSign: 'leo', transits: [] });
    expect(explanation).toMatch(new RegExp(`Leo.+${weekday}`));
  });
});

describe('lunar return prompts', () => {
  it('differ across the fourteen returns of a year', () => {
    const anyGaps = fc.array(fc.double({ min: 27.1, max: 27.6, noNaN: true }), { minLength: 1 });
    fc.assert(
      fc.property(anyWording, anyDayFrom1900To2100, anyGaps, (words, first, gaps) => {
        const days = [first];
        while (days.length < 14) days.push(days.at(-1) + cyclic(gaps, days.length));
        expect(new Set(days.map(dateOfDay).map(words.lunarReturnPrompt)).size).toBe(14);
      }),
      SEEDED,
    );
  });
});
