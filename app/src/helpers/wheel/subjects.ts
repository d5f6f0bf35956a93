import {
  cyclic,
  HOUSES,
  signAt,
  wrapDegrees,
  type Aspect,
  type Body,
  type Chart,
  type ChartPoint,
  type House,
  type Placement,
  type Sign,
} from '@sonaluna/domain';

import type { Span } from './geometry';

/** A birth chart describes a person, a lunar return's only a month. */
export type ChartKind = 'natal' | 'lunarReturn';

export type PointSubject = Omit<Placement, 'body' | 'degree'> & {
  kind: 'point';
  point: ChartPoint;
};
export type HouseSubject = Span & { kind: 'house'; house: House; sign: Sign };
export type AspectSubject = Aspect & { kind: 'aspect' };

/** Whatever in a chart can be highlighted and explained. */
export type Subject = PointSubject | HouseSubject | AspectSubject;

const ANGLES = ['ascendant', 'midheaven'] as const;

export const subjectsOf = (chart: Chart) => ({
  bodies: chart.placements.map(({ body, ...placement }) => ({
    ...placement,
    kind: 'point' as const,
    point: body,
  })),
  angles: ANGLES.flatMap((point) => {
    const longitude = chart[point];
    if (longitude === undefined) return [];
    return { kind: 'point' as const, point, longitude, sign: signAt(longitude), retrograde: false };
  }),
  houses: (chart.houses ?? []).map((start, index, cusps): HouseSubject => ({
    kind: 'house',
    house: cyclic(HOUSES, index),
    sign: signAt(start),
    start,
    width: wrapDegrees(cyclic(cusps, index + 1) - start),
  })),
  aspects: chart.aspects.map((aspect): AspectSubject => ({ ...aspect, kind: 'aspect' })),
});

export type Subjects = ReturnType<typeof subjectsOf>;

export const isBody = (point: ChartPoint): point is Body =>
  ANGLES.every((angle) => angle !== point);

export const joins = ({ a, b }: Aspect, point: ChartPoint): boolean => a === point || b === point;

export const partnerOf = ({ a, b }: Aspect, point: ChartPoint) => (a === point ? b : a);

/** The bodies that stand in a house, or at the two ends of an aspect. */
export const bodiesOf = ({ bodies }: Subjects, subject: HouseSubject | AspectSubject) =>
  bodies.filter(({ point, house }) =>
    subject.kind === 'house' ? house === subject.house : joins(subject, point),
  );
