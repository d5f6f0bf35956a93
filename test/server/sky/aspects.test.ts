import { ASPECT_ANGLES, ASPECT_TYPES, NATAL_ORBS, wrapDegrees } from '@sonaluna/domain';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { aspectPointsOf, findAspects } from '../../../server/src/sky/aspects';
import { seeded } from './cases';

const aspectsOf = (sun: number, mars: number) =>
  findAspects([
    { body: 'sun', longitude: wrapDegrees(sun) },
    { body: 'mars', longitude: wrapDegrees(mars) },
  ]);

describe('aspects', () => {
  it('are the same anywhere in the zodiac, across 0° Aries and in either order', () => {
    const property = fc.property(
      fc.integer({ min: 0, max: 359 }),
      fc.constantFrom(...ASPECT_TYPES),
      fc.integer({ min: -99, max: 99 }),
      (start, type, percent) => {
        const slip = (NATAL_ORBS[type] * percent) / 100;
        const end = start + ASPECT_ANGLES[type] + slip;
        const expected = [{ a: 'sun', b: 'mars', type, orb: expect.closeTo(Math.abs(slip), 9) }];
        expect(aspectsOf(start, end)).toEqual(expected);
        expect(aspectsOf(end, start)).toEqual(expected);
      },
    );
    fc.assert(property, seeded(1000));
  });

  it.each(ASPECT_TYPES)('end at the orb of a %s', (type) => {
    const limit = ASPECT_ANGLES[type] + NATAL_ORBS[type];
    expect(aspectsOf(0, limit)).toHaveLength(1);
    expect(aspectsOf(0, limit + 0.01)).toEqual([]);
  });

  it('can be made to a natal body from eight places', () => {
    const points = aspectPointsOf([{ body: 'sun', longitude: 10 }]);
    expect(points.map(({ longitude }) => longitude)).toEqual([
      10, 70, 310, 100, 280, 130, 250, 190,
    ]);
  });
});
