import { arcBetween, signAt, wrapDegrees, type MoonPhaseKind, type Sign } from '@sonaluna/domain';

import { isOnArc } from './angles';
import type { Position } from './aspects';
import { longitudeOn, timeOfZero, type Leg } from './legs';
import { findPasses, type Pass } from './passes';
import { isDuring, type Span } from './time';
import { legsDuring, trackedLongitude } from './tracks';

const PHASES = [
  { kind: 'newMoon', elongation: 0 },
  { kind: 'fullMoon', elongation: 180 },
] as const;

export type Lunation = { kind: MoonPhaseKind; time: number; sign: Sign };

export const findLunarReturns = (natal: readonly Position[], span: Span): Pass<Position>[] => {
  const natalMoon = natal.filter(({ body }) => body === 'moon');
  return findPasses('moon', natalMoon, span, 0);
};

const elongationOn = (leg: Leg, time: number) =>
  wrapDegrees(longitudeOn(leg, time) - trackedLongitude('sun', time));

const lunationOn = (leg: Leg): Lunation[] => {
  const first = elongationOn(leg, leg.from.time);
  const last = elongationOn(leg, leg.to.time);
  const phase = PHASES.find(({ elongation }) => isOnArc(elongation, first, last));
  if (!phase) return [];
  const time = timeOfZero(leg, (moment) => arcBetween(phase.elongation, elongationOn(leg, moment)));
  return [{ kind: phase.kind, time, sign: signAt(longitudeOn(leg, time)) }];
};

export const findLunations = (span: Span): Lunation[] =>
  legsDuring('moon', span)
    .flatMap(lunationOn)
    .filter(({ time }) => isDuring(time, span));
