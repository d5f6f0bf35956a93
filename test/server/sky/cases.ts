import { arcBetween, ASPECT_ANGLES, ASPECT_TYPES, BODIES, MINUTE_MS } from '@sonaluna/domain';
import type { BirthProfile, Body, TransitAspect } from '@sonaluna/domain';
import fc from 'fast-check';

import { birthMoment } from '../../../server/src/charts/birthTime';
import { longitudeAt } from '../../../server/src/sky/ephemeris';
import { sampleProfile } from '../../support/clients';

export const ARCSECOND = 1 / 3600;

export const seeded = (numRuns: number) => ({ seed: 1990, numRuns });

export const degreesApart = (one: number, other: number) => Math.abs(arcBetween(one, other));

export const secondsApart = (one: string, other: string) =>
  Math.abs(Date.parse(one) - Date.parse(other)) / 1000;

export const bornAt = (utc: string | number, changes: Partial<BirthProfile> = {}) => {
  const iso = new Date(utc).toISOString();
  const birth = { birthDate: iso.slice(0, 10), birthTime: iso.slice(11, 16) };
  return sampleProfile({ ...birth, tz: 'UTC', ...changes });
};

export const anyTime = (firstYear: number, lastYear: number) =>
  fc
    .noBias(
      fc.integer({
        min: Date.UTC(firstYear, 0, 1) / MINUTE_MS,
        max: Date.UTC(lastYear, 11, 31) / MINUTE_MS,
      }),
    )
    .map((minutes) => minutes * MINUTE_MS);

/** The ends of the clock, odd offsets, and clocks that change at midnight or by half an hour. */
export const AWKWARD_ZONES = [
  'Pacific/Kiritimati',
  'Pacific/Pago_Pago',
  'Europe/London',
  'America/New_York',
  'America/Santiago',
  'America/Havana',
  'Asia/Kathmandu',
  'Australia/Lord_Howe',
];

export const anyProfile = fc
  .tuple(anyTime(1900, 2026), fc.constantFrom(...AWKWARD_ZONES))
  .map(([time, tz]) => bornAt(time, { tz }));

/** A transit's orb at any time, from the ephemeris itself and not from the sampled tracks. */
export const orbMeter = (profile: BirthProfile) => {
  const birth = birthMoment(profile).time;
  const known = Object.fromEntries(BODIES.map((body) => [body, new Map<number, number>()]));
  const at = (body: Body, time: number) => {
    if (!known[body].has(time)) known[body].set(time, longitudeAt(body, time));
    return known[body].get(time);
  };
  return ({ transiting, natal, type }: TransitAspect, time: number) =>
    Math.abs(degreesApart(at(transiting, time), at(natal, birth)) - ASPECT_ANGLES[type]);
};

export const EVERY_ASPECT = BODIES.flatMap((transiting) =>
  BODIES.flatMap((natal) => ASPECT_TYPES.map((type) => ({ transiting, natal, type }))),
);

export const nameOf = ({ transiting, type, natal }: TransitAspect) =>
  `${transiting} ${type} ${natal}`;

/** The date by Node's own zone data, an independent check for recent years. */
export const intlDate = (timeZone: string) => {
  const { format } = new Intl.DateTimeFormat('sv', { timeZone });
  return (time: string | number) => format(new Date(time));
};
