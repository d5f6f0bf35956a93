import { BODIES, type Body } from '../zodiac';

type PairsOf<List> = List extends readonly [infer First extends Body, ...infer Rest extends Body[]]
  ? `${First}-${Rest[number]}` | PairsOf<Rest>
  : never;

/** The 45 pairs of two different bodies, each in the order of `BODIES`: `sun-moon`, `moon-mars`. */
export type BodyPair = PairsOf<typeof BODIES>;

export const bodyPair = (a: Body, b: Body) =>
  (BODIES.indexOf(a) < BODIES.indexOf(b) ? `${a}-${b}` : `${b}-${a}`) as BodyPair;
