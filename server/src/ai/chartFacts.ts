import { signAt, type Chart, type ChartPoint, type House, type Sign } from '@sonaluna/domain';

/** What is certain about one point. A sign in doubt and an unknown house are left out. */
export type ChartFact = { body: ChartPoint; sign?: Sign; house?: House };

export const ANGLES = ['ascendant', 'midheaven'] as const;

export const isAngle = (point: ChartPoint): boolean => ANGLES.some((angle) => angle === point);

/** All that the AI may say of a chart. */
export const chartFacts = (chart: Chart): ChartFact[] => [
  ...chart.placements.map(({ body, sign, house, possibleSigns }) => ({
    body,
    sign: possibleSigns ? undefined : sign,
    house,
  })),
  ...ANGLES.flatMap((body) => {
    const longitude = chart[body];
    return longitude === undefined ? [] : [{ body, sign: signAt(longitude) }];
  }),
];
