import { BODIES, type BirthDetails, type BirthProfile, type NatalChart } from '@sonaluna/domain';

import type { Position } from '../sky/aspects';
import { castChart, castUntimedChart, needsBirthTime } from '../sky/chart';
import { longitudeAt } from '../sky/ephemeris';
import { birthDay, birthMoment } from './birthTime';

export const castNatalChart = (profile: BirthProfile, now: Date): NatalChart => {
  const { time, utcOffsetMinutes } = birthMoment(profile);
  const chart = profile.timeUnknown
    ? castUntimedChart(time, birthDay(profile))
    : castChart(time, profile);
  return { profileId: profile.id, computedAt: now.toISOString(), utcOffsetMinutes, ...chart };
};

/** All that transits need of a natal chart. */
export const natalPositions = (birth: BirthDetails): Position[] => {
  const { time } = birthMoment(birth);
  return BODIES.map((body) => ({
    body,
    longitude: longitudeAt(body, time),
    approximate: birth.timeUnknown && needsBirthTime(body),
  }));
};
