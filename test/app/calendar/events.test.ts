import { afterEach, describe, expect, it, vi } from 'vitest';

import {
  eventsOn,
  isLunarReturn,
  isTimed,
  stillInEffect,
} from '../../../app/src/helpers/calendar/events';
import { stayOf } from '../../../app/src/helpers/calendar/stay';
import { createDateFormats, isDeviceClock, zoneLabel } from '../../../app/src/helpers/utils/dates';
import { eventsBetween, UNKNOWN_TIME } from './calendarApp';

const LONDON = 'Europe/London';
const JANUARY = eventsBetween('2027-01-01', '2027-01-31');
const [SATURN] = eventsOn(JANUARY, '2027-01-19').highlights;

const labels = (events) => events.map(({ label }) => label);

const returnIn = (month: string, tz: string) =>
  eventsBetween(`${month}-01`, `${month}-31`, { tz }).find(isLunarReturn);

afterEach(() => vi.unstubAllEnvs());

it('puts a day’s major highlight before the passing ones, which keep their order', () => {
  expect(labels(eventsOn(JANUARY, '2027-01-03').highlights)).toEqual([
    'Sun conjunct your Moon',
    'Mercury conjunct your Moon',
    'Mercury conjunct your Neptune',
  ]);
});

it('gives no time from Jupiter outward, nor to what rests on an unknown birth time', () => {
  const [sun] = eventsOn(JANUARY, '2027-01-03').highlights;
  const { lunarReturn } = eventsOn(
    eventsBetween('2027-01-07', '2027-01-07', UNKNOWN_TIME),
    '2027-01-07',
  );
  expect([sun, SATURN, lunarReturn].map(isTimed)).toEqual([true, false, false]);
});

describe('slow transits still in effect', () => {
  it.each([
    ['2027-01-03', ['Saturn square your Uranus', 'Saturn square your Jupiter']],
    ['2027-01-19', ['Saturn square your Uranus']],
    ['2027-02-01', ['Saturn square your Jupiter']],
    ['2027-02-02', ['Jupiter square your Sun']],
  ])('on %s leave out the fast ones and the day’s own', (date, expected) => {
    expect(labels(stillInEffect(eventsBetween(date, date), date))).toEqual(expected);
  });

  it('list a stay with two passes once, by the nearer', () => {
    const passes = [{ ...SATURN, date: '2027-01-05', utc: '2027-01-05T12:00:00Z' }, SATURN];
    const shownOn = (date) => stillInEffect(passes, date).map((pass) => pass.date);
    expect(['2027-01-10', '2027-01-14', '2027-01-19'].map(shownOn)).toEqual([
      ['2027-01-05'],
      ['2027-01-19'],
      [],
    ]);
  });
});

it('fills the line of a stay as far as the day it is seen from', () => {
  const stay = stayOf(SATURN, '2027-01-19');
  expect(stay).toMatchObject({
    from: '2026-12-31',
    to: '2027-02-01',
    days: 32,
    passedShare: stay.peakShare,
  });
  expect(stayOf(SATURN, '2026-12-31').passedShare).toBeCloseTo(0, 1);
  expect(stayOf(SATURN, '2027-02-01').passedShare).toBeCloseTo(1, 1);
});

it('adds the year only to a distant date', () => {
  const { shortFrom } = createDateFormats('en', 'en-GB');
  expect(shortFrom('2026-12-31', '2027-01-19')).toBe('31 Dec');
  expect(shortFrom('2027-12-31', '2027-01-19')).toBe('31 Dec 2027');
});

it.each([
  [LONDON, 'BST'],
  ['America/Sao_Paulo', 'UTC−3'],
  ['Asia/Kathmandu', 'UTC+5:45'],
  ['Pacific/Kiritimati', 'UTC+14'],
])('names the clock of %s', (zone, label) => {
  expect(zoneLabel(returnIn('2027-07', zone), zone)).toBe(label);
});

it('shows Oslo’s summer time of 1960, which moment does not know', () => {
  const lunarReturn = returnIn('1960-07', 'Europe/Oslo');
  const twoHoursOn = new Date(Date.parse(lunarReturn.utc) + 2 * 3600_000)
    .toISOString()
    .slice(11, 16);
  expect(createDateFormats('en').zoneTime(lunarReturn)).toBe(twoHoursOn);
  expect(zoneLabel(lunarReturn, 'Europe/Oslo')).toBe('UTC+2');
});

it('compares clocks at the instant, whatever the zones are called', () => {
  vi.stubEnv('TZ', 'Africa/Accra');
  expect(isDeviceClock(returnIn('2027-01', LONDON))).toBe(true);
  expect(isDeviceClock(returnIn('2027-07', LONDON))).toBe(false);
});
