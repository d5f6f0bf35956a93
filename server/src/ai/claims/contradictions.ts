import { isAngle, type ChartFact } from '../chartFacts';
import type { Claim, Statements } from './claims';

// An angle lies on the edge of a house, so any house may be named beside it.
const holds = ({ points, place }: Claim, facts: ChartFact[]) =>
  facts.some((fact) =>
    points.includes(fact.body)
      ? fact[place.kind] === place.value || (place.kind === 'house' && isAngle(fact.body))
      : points.length === 0 && fact[place.kind] === place.value,
  );

const describe = ({ points, place }: Claim) =>
  `${points.join(' or ') || 'a planet'} in ${place.kind} ${place.value}`;

/** What the statements say that the facts do not bear out, in words for the model's second try. */
export const findContradictions = (
  { claims, points, namesHouse }: Statements,
  facts: ChartFact[],
): string[] => [
  ...claims.filter((claim) => !holds(claim, facts)).map(describe),
  ...points.filter((point) => !facts.some(({ body }) => body === point)),
  ...(namesHouse && !facts.some(({ house }) => house) ? ['houses'] : []),
];
