import { BODIES, type Body, type Transit } from '@sonaluna/domain';

import { isSameAspect, type DayTransit } from '../sky/transits';

const FASTEST_FIRST: readonly Body[] = [...new Set<Body>(['moon', 'mercury', 'venus', ...BODIES])];

/** Of the transits that peak today the rarest says most; of the others, the briefest. */
const paceRank = ({ transit, peaks }: DayTransit) =>
  FASTEST_FIRST.indexOf(transit.transiting) * (peaks ? -1 : 1);

const mostParticularFirst = (one: DayTransit, other: DayTransit) =>
  Number(one.transit.approximate ?? false) - Number(other.transit.approximate ?? false) ||
  Number(other.peaks) - Number(one.peaks) ||
  paceRank(one) - paceRank(other) ||
  one.transit.orb - other.transit.orb;

/** A day's transits, led by the one most particular to it that has not led an earlier day. */
export const orderForDay = (
  found: readonly DayTransit[],
  earlierLeads: readonly Transit[],
): Transit[] => {
  const ranked = found.toSorted(mostParticularFirst).map(({ transit }) => transit);
  const lead = ranked.find((transit) => !earlierLeads.some((led) => isSameAspect(led, transit)));
  return lead ? [lead, ...ranked.filter((transit) => transit !== lead)] : ranked;
};
