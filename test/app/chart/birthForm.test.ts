import { UTC_OFFSET_MINUTES } from '@sonaluna/domain';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import {
  BIRTH_FORM,
  toBirth,
  toBirthplace,
  toValues,
} from '../../../app/src/helpers/birth/birthForm';
import { formatUtcOffset, parseUtcOffset } from '../../../app/src/helpers/birth/utcOffset';
import { isSameBirth } from '../../../app/src/helpers/utils/sameBirth';
import { SAMPLE_PROFILE } from '../../../dev/sampleProfile';

describe('a UTC offset', () => {
  it.each([
    [0, 'UTC+0'],
    [600, 'UTC+10'],
    [-210, 'UTC−3:30'],
    [-44.5, 'UTC−0:44:30'],
    [150.283, 'UTC+2:30:17'],
  ])('of %s minutes reads %s', (minutes, text) => expect(formatUtcOffset(minutes)).toBe(text));

  it.each([
    [480, ['8', '+8', '+08:00', '+0800', ' utc + 8 ', 'GMT+8', '＋８', '8h', '8.0']],
    [330, ['5:30', '+530', '5.5', '5,5', '5.30', '5h30', '５：３０']],
    [345, ['5:45', '5.45', '5.75']],
    [-180, ['-3', '−3', '–3', 'UTC-03:00']],
    [0, ['0', '-0', 'UTC', 'gmt']],
    [undefined, ['', 'east', '+15', '-14', '5:3', '5:75', '5.3', '+-3', '480']],
  ])('is %s when typed as %j', (minutes, texts) => {
    expect(texts.map(parseUtcOffset)).toEqual(texts.map(() => minutes));
  });

  it('is read back as it was shown', () => {
    const { min, max } = UTC_OFFSET_MINUTES;
    fc.assert(
      fc.property(fc.integer({ min: min * 60, max: max * 60 }), (seconds) => {
        expect(parseUtcOffset(formatUtcOffset(seconds / 60))).toBeCloseTo(seconds / 60, 6);
      }),
      { seed: 3 },
    );
  });
});

describe('the form', () => {
  it.each([
    {},
    { timeUnknown: true, birthTime: undefined },
    { utcOffsetMinutes: 0 },
    { utcOffsetMinutes: 150.283 },
  ])('gives back the same birth when left alone: %j', (changes) => {
    const saved = { ...SAMPLE_PROFILE, ...changes };
    const values = BIRTH_FORM.validateSync(toValues(saved));
    expect(isSameBirth(saved, toBirth(values, saved))).toBe(true);
  });

  it.each([
    ['Portland', 'Maine', 'United States', 'Portland, Maine, United States'],
    ['Moscow', 'Moscow', 'Russia', 'Moscow, Russia'],
    ['Singapore', '', 'Singapore', 'Singapore'],
  ])('names %s without gaps or repeats', (name, region, country, placeName) => {
    expect(toBirthplace({ ...SAMPLE_PROFILE, name, region, country }).placeName).toBe(placeName);
  });
});
