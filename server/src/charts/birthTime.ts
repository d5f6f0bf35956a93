import type { BirthDetails, TimeAmbiguity } from '@sonaluna/domain';
import { FixedOffsetZone } from 'luxon';

import { likeliestReading, readClock, spanOfDates, zoneNamed, type Reading } from '../places/zones';
import { toInstant, type Span } from '../sky/time';

const NOON = '12:00';

const birthZone = ({ tz, utcOffsetMinutes }: BirthDetails) =>
  utcOffsetMinutes === undefined ? zoneNamed(tz) : FixedOffsetZone.instance(utcOffsetMinutes);

const readBirthClock = (birth: BirthDetails) => {
  const { birthDate, birthTime = NOON, timeUnknown } = birth;
  return readClock(birthDate, timeUnknown ? NOON : birthTime, birthZone(birth));
};

export const birthMoment = (birth: BirthDetails): Reading =>
  likeliestReading(readBirthClock(birth));

export const birthDay = (birth: BirthDetails): Span =>
  spanOfDates(birth.birthDate, birth.birthDate, birthZone(birth));

/** What to ask someone whose birth time happened twice or never. */
export const birthTimeAmbiguity = (birth: BirthDetails): TimeAmbiguity | undefined => {
  const { reason, readings } = readBirthClock(birth);
  if (!reason || birth.timeUnknown) return undefined;
  const choices = readings.map(({ time, utcOffsetMinutes }) => ({
    utc: toInstant(time),
    utcOffsetMinutes,
  }));
  return { reason, choices };
};
