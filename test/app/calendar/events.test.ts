import { afterEach, describe, expect, it, vi } from 'vitest';

import { eventsOn, isTimed, stillInEffect } from '../../../app/src/helpers/calendar/events';
import { stayOf } from '../../../app/src/helpers/calendar/stay';
import { createDateFormats, isDeviceClock, zoneLabel } from '../../../app/src/helpers/utils/dates';
import { eventsBetween, UNKNOWN_TIME } from './calendarApp';

const LONDON = 'Europe/London';
const JANUARY = eventsBetween('2027-01-01', '2027-01-31');
const [SATURN] = eventsOn(JANUARY, '2027-01-19').highlights;

const labels = (events) => events.map(({ label }) => label);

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
    expect(labels(stillInEffect(eventsBetween(date, date), date, LONDON))).toEqual(expected);
  });

  it('list a stay with two passes once, by the nearer', () => {
    const passes = [{ ...SATURN, date: '2027-01-05', utc: '2027-01-05T12:00:00Z' }, SATURN];
    const shownOn = (date) => stillInEffect(passes, date, LONDON).map((pass) => pass.date);
    expect(['2027-01-10', '2027-01-14', '2027-01-19'].map(shownOn)).toEqual([
      ['2027-01-05'],
      ['2027-01-19'],
      [],
    ]);
  });
});

it('fills the line of a stay as far as the day it is seen from', () => {
  const stay = stayOf(SATURN, '2027-01-19', LONDON);
  expect(stay).toMatchObject({
    from: '2026-12-31',
    to: '2027-02-01',
    days: 32,
    passedShare: stay.peakShare,
  });
  expect(stayOf(SATURN, '2026-12-31', LONDON).passedShare).toBeCloseTo(0, 1);
  expect(stayOf(SATURN, '2027-02-01', LONDON).passedShare).toBeCloseTo(1, 1);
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
  expect(zoneLabel('2027-07-17T14:04:34Z', zone)).toBe(label);
});

it('compares clocks at the instant, whatever the zones are called', () => {
  vi.stubEnv('TZ', 'Africa/Accra');
  expect(isDeviceClock('2027-01-07T11:57:02Z', LONDON)).toBe(true);
  expect(isDeviceClock('2027-07-17T14:04:34Z', LONDON)).toBe(false);
});
