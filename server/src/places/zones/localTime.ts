import { DAY_MS, MINUTE_MS, type IsoDate, type TimeAmbiguity } from '@sonaluna/domain';
import { DateTime, type Zone } from 'luxon';

import type { Span } from '../../sky/time';

export type Reading = { time: number; utcOffsetMinutes: number };

/** One reading, or a `reason` and the reading on each side of a clock change, earlier first. */
export type ClockTime = { readings: [Reading, ...Reading[]]; reason?: TimeAmbiguity['reason'] };

/** Left alone, luxon moves a skipped time and settles a repeated one by the current season. */
export const readClock = (date: IsoDate, clock: string, zone: Zone): ClockTime => {
  const wallTime = Date.parse(`${date}T${clock}Z`);
  const byOffsetAt = (time: number): Reading => {
    const utcOffsetMinutes = zone.offset(time);
    return { time: wallTime - Math.round(utcOffsetMinutes * MINUTE_MS), utcOffsetMinutes };
  };
  const happened = ({ time, utcOffsetMinutes }: Reading) => zone.offset(time) === utcOffsetMinutes;

  // No zone has changed its clocks twice within two days.
  const before = byOffsetAt(wallTime - DAY_MS);
  const after = byOffsetAt(wallTime + DAY_MS);
  if (before.time === after.time) return { readings: [before] };
  if (happened(before) !== happened(after))
    return { readings: [happened(before) ? before : after] };
  return happened(before)
    ? { reason: 'repeated', readings: [before, after] }
    : { reason: 'skipped', readings: [after, before] };
};

/** For when nobody can be asked: a repeated time's first reading, a skipped one's by the old clock. */
export const likeliestReading = ({ reason, readings: [first, second] }: ClockTime): Reading =>
  reason === 'skipped' && second ? second : first;

export const dateAt = (time: number, zone: Zone): IsoDate =>
  (DateTime.fromMillis(time, { zone }) as DateTime<true>).toISODate();

export const addDays = (date: IsoDate, days: number): IsoDate =>
  new Date(Date.parse(date) + days * DAY_MS).toISOString().slice(0, 10);

const midnightOf = (date: IsoDate, zone: Zone): number =>
  likeliestReading(readClock(date, '00:00', zone)).time;

/** From the start of `first` to the end of `last`, on the zone's clocks. */
export const spanOfDates = (first: IsoDate, last: IsoDate, zone: Zone): Span => ({
  start: midnightOf(first, zone),
  end: midnightOf(addDays(last, 1), zone),
});
