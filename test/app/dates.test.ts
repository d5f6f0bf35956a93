import { afterEach, describe, expect, it, vi } from 'vitest';

import {
  addDays,
  createDateFormats,
  deviceDate,
  formatCountdown,
} from '../../app/src/helpers/utils/dates';

afterEach(() => vi.unstubAllEnvs());

describe.each([
  ['Pacific/Kiritimati', '2027-03-02'],
  ['America/Los_Angeles', '2027-03-01'],
  ['Pacific/Pago_Pago', '2027-02-28'],
])('on a device in %s', (zone, localDate) => {
  it('moves an instant’s date, and never a calendar date', () => {
    vi.stubEnv('TZ', zone);
    expect(deviceDate('2027-03-01T10:30:00Z')).toBe(localDate);
    expect(createDateFormats('en', 'en-GB').heading('2027-03-01')).toBe('Monday 1 March');
    expect(addDays('2027-03-13', 2)).toBe('2027-03-15');
  });
});

it('writes dates as each language does', () => {
  expect(createDateFormats('ru').dayMonth('2027-01-07')).toBe('7 января');
  expect(createDateFormats('zh').full('1990-05-14')).toBe('1990年5月14日');
  expect(createDateFormats('en', 'en-US').full('1990-05-14')).toBe('May 14, 1990');
  expect([
    createDateFormats('en', 'en-US').firstWeekday,
    createDateFormats('ru').firstWeekday,
  ]).toEqual([0, 1]);
});

it('writes a countdown', () => {
  expect([86_400, 85_267, 9].map(formatCountdown)).toEqual(['24:00:00', '23:41:07', '00:00:09']);
});
