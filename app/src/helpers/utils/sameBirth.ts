import type { BirthDetails } from '@sonaluna/domain';

const FACTS = ['birthDate', 'timeUnknown', 'lat', 'lon', 'tz', 'utcOffsetMinutes'] as const;

/** The same town under its name in another language is the same birth. */
export const isSameBirth = (a: BirthDetails, b: BirthDetails): boolean =>
  FACTS.every((fact) => a[fact] === b[fact]) && (a.timeUnknown || a.birthTime === b.birthTime);
