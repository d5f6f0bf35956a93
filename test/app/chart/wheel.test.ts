import { BODIES, SIGN_DEGREES, signAt, wrapDegrees, type Chart } from '@sonaluna/domain';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import {
  BODY_GLYPH_SIZE,
  distance,
  RADII,
  WHEEL_SIDE,
  type Point,
} from '../../../app/src/helpers/wheel/geometry';
import { highlightOf } from '../../../app/src/helpers/wheel/highlight';
import { layOutWheel, subjectAt, type WheelLayout } from '../../../app/src/helpers/wheel/layout';
import { spread } from '../../../app/src/helpers/wheel/spread';
import { subjectsOf } from '../../../app/src/helpers/wheel/subjects';
import { SAMPLE_PROFILE } from '../../../dev/sampleProfile';
import { castNatalChart } from '../../../server/src/charts/natalChart';

// A glyph's ink leaves a margin of its square free.
const INK = BODY_GLYPH_SIZE * 0.85;

const cast = (birth = {}) => castNatalChart({ ...SAMPLE_PROFILE, ...birth }, new Date());
const wheelOf = (chart: Chart) => layOutWheel(subjectsOf(chart));
const pairs = <T>(items: T[]) => items.flatMap((a, at) => items.slice(at + 1).map((b) => [a, b]));

const side = (a: Point, b: Point, c: Point) =>
  (b.x - a.x) * (c.y - a.y) - (b.y - a.y) * (c.x - a.x);
const straddles = ([a, b]: Point[], [c, d]: Point[]) => side(a, b, c) * side(a, b, d) < -1e-9;
const segments = (line: Point[]) => line.slice(1).map((end, index) => [line[index], end]);
const cross = (one: Point[], other: Point[]) => {
  const others = segments(other);
  return segments(one).some((a) => others.some((b) => straddles(a, b) && straddles(b, a)));
};
const within = (a: Point, b: Point, reach: number) =>
  Math.abs(a.x - b.x) < reach && Math.abs(a.y - b.y) < reach;

const faultsOf = ({ at, bodies }: WheelLayout) =>
  [
    ...bodies.flatMap(({ subject, centre, pointer }) => [
      distance(pointer[0], at(subject.longitude, RADII.pointerStart)) > 1e-6 && 'off its degree',
      distance(pointer.at(-1), centre) > BODY_GLYPH_SIZE * 0.6 && 'short of its glyph',
    ]),
    ...pairs(bodies).flatMap(([a, b]) => [
      within(a.centre, b.centre, INK) && 'glyphs overlap',
      cross(a.pointer, b.pointer) && 'pointers cross',
      (a.pointer.some((point) => within(point, b.centre, INK / 2)) ||
        b.pointer.some((point) => within(point, a.centre, INK / 2))) &&
        'pointer through a glyph',
    ]),
  ].filter(Boolean);

const degrees = (max: number) => fc.noBias(fc.nat(max * 1000 - 1)).map((part) => part / 1000);

/** Ten bodies in up to five crowds, from one degree wide to the whole circle. */
const randomChart = fc
  .record({
    ascendant: degrees(360),
    crowds: fc.array(degrees(360), { minLength: 1, maxLength: 5 }),
    offsets: fc
      .constantFrom(1, 10, 60, 360)
      .chain((width) => fc.array(degrees(width), { minLength: 10, maxLength: 10 })),
  })
  .map(({ ascendant, crowds, offsets }): Chart => {
    const placements = BODIES.map((body, index) => {
      const longitude = wrapDegrees(crowds[index % crowds.length] + offsets[index]);
      const degree = longitude % SIGN_DEGREES;
      return { body, longitude, degree, sign: signAt(longitude), retrograde: false };
    });
    return { utc: '', ascendant, placements, aspects: [] };
  });

describe('glyphs', () => {
  it('never overlap, and no pointers cross, on 1,000 random wheels', () => {
    fc.assert(
      fc.property(randomChart, (chart) => void expect(faultsOf(wheelOf(chart))).toEqual([])),
      { seed: 1962, numRuns: 1000 },
    );
  });

  it.each(['1962-02-04', '1962-02-05'])('stay clear at every hour of %s', (birthDate) => {
    for (let hour = 0; hour < 24; hour++) {
      const birthTime = `${String(hour).padStart(2, '0')}:10`;
      expect(faultsOf(wheelOf(cast({ birthDate, birthTime })))).toEqual([]);
    }
  });

  it('keep the seven in Aquarius in zodiac order, each reached by its own tap', () => {
    const wheel = wheelOf(cast({ birthDate: '1962-02-05', birthTime: '00:10' }));
    // They stand at the foot of this wheel, where the zodiac runs to the right.
    const tapped = wheel.bodies
      .filter(({ subject }) => subject.sign === 'aquarius')
      .sort((a, b) => a.centre.x - b.centre.x)
      .map(({ centre }) => subjectAt(wheel, centre).point);
    expect(tapped).toEqual(['mars', 'saturn', 'sun', 'moon', 'mercury', 'venus', 'jupiter']);
    expect(subjectAt(wheel, { x: 0, y: 0 })).toBeNull();
  });

  it('part evenly across 0° Aries, and stay put when they have room', () => {
    const shown = spread([{ longitude: 1 }, { longitude: 90 }, { longitude: 359 }], 10);
    expect(shown).toEqual([
      { longitude: 359, shownAt: 355 },
      { longitude: 1, shownAt: 5 },
      { longitude: 90, shownAt: 90 },
    ]);
  });
});

describe('the wheel', () => {
  it('has the Ascendant on the left and runs counter-clockwise', () => {
    const chart = cast();
    const { at } = wheelOf(chart);
    expect(distance(at(chart.ascendant, 100), { x: -100, y: 0 })).toBeCloseTo(0);
    expect(distance(at(chart.ascendant + 90, 100), { x: 0, y: 100 })).toBeCloseTo(0);
  });

  it('has 0° Aries on the left, and no houses or angles, without a time', () => {
    const { at, houses, angles } = wheelOf(cast({ timeUnknown: true }));
    expect(distance(at(0, 100), { x: -100, y: 0 })).toBeCloseTo(0);
    expect([...houses, ...angles]).toEqual([]);
  });

  it('keeps house numbers and angle labels apart and on the canvas at any latitude', () => {
    const hour = fc.nat(23).map((whole) => `${String(whole).padStart(2, '0')}:00`);
    fc.assert(
      fc.property(fc.integer({ min: -80, max: 80 }), hour, (lat, birthTime) => {
        const { houses, angles } = wheelOf(cast({ lat, birthTime }));
        const centres = [...houses, ...angles].map(({ centre }) => centre);
        expect(centres).toHaveLength(14);
        expect(Math.min(...pairs(centres).map(([a, b]) => distance(a, b)))).toBeGreaterThan(13);
        expect(centres.every((at) => within(at, { x: 0, y: 0 }, WHEEL_SIDE / 2 - 9))).toBe(true);
      }),
      { seed: 69, numRuns: 300 },
    );
  });
});

describe('a highlight', () => {
  const subjects = subjectsOf(cast());

  it('of a body lights its sign, house, aspects and partners', () => {
    const lit = highlightOf(subjects, subjects.bodies[1]);
    expect(lit).toMatchObject({ chosen: ['moon'], signs: ['capricorn'], house: 6 });
    expect(lit.aspects).toHaveLength(7);
    expect(BODIES.filter((body) => !lit.points.includes(body))).toEqual(['sun', 'saturn']);
  });

  it('of a house lights the bodies in it', () => {
    const { points } = highlightOf(subjects, subjects.houses[5]);
    expect(points).toEqual(['moon', 'saturn', 'uranus', 'neptune']);
  });

  it('of an aspect lights one line and its two ends', () => {
    const [aspect] = subjects.aspects;
    expect(highlightOf(subjects, aspect)).toMatchObject({
      chosen: [aspect.a, aspect.b],
      aspects: [aspect],
    });
  });
});
