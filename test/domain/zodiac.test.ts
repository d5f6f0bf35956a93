import {
  arcBetween,
  cyclic,
  elementOf,
  formatArc,
  formatDegreeInSign,
  modeOf,
  signAt,
  SIGNS,
  wrapDegrees,
} from '@sonaluna/domain';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

const SEEDED = { seed: 1990, numRuns: 2000 };

const nearSignEdge = fc
  .tuple(fc.integer({ min: -24, max: 24 }), fc.double({ min: -0.02, max: 0.02, noNaN: true }))
  .map(([sign, slip]) => sign * 30 + slip);
const anyAngle = fc.oneof(fc.double({ min: -1000, max: 1000, noNaN: true }), nearSignEdge);

describe('angles', () => {
  it('wrap into [0, 360), even a hair below zero', () => {
    const staysInRange = (angle: number) => wrapDegrees(angle) >= 0 && wrapDegrees(angle) < 360;
    fc.assert(fc.property(anyAngle, staysInRange), SEEDED);
    expect([-1e-20, -30, 360, 725].map(wrapDegrees)).toEqual([0, 330, 0, 5]);
  });

  it('take the short way across 0° Aries', () => {
    expect(arcBetween(359, 2)).toBe(3);
    expect(arcBetween(2, 359)).toBe(-3);
  });
});

describe('signs', () => {
  it('begin at each thirtieth degree', () => {
    expect([0, 29.999, 30, 359.995].map(signAt)).toEqual(['aries', 'aries', 'taurus', 'pisces']);
  });

  it('repeat in both directions', () => {
    expect([cyclic(SIGNS, -1), cyclic(SIGNS, 12)]).toEqual(['pisces', 'aries']);
  });

  it('each have their own pair of element and mode', () => {
    expect(new Set(SIGNS.map((sign) => elementOf(sign) + modeOf(sign))).size).toBe(12);
    expect([elementOf('scorpio'), modeOf('scorpio')]).toEqual(['water', 'fixed']);
  });
});

describe('degrees as text', () => {
  it.each([
    [359.995, '29°59′'],
    [30, '0°00′'],
    [283.1408, '13°08′'],
    [43.1, '13°06′'],
  ])('writes %f as %s', (longitude, text) => {
    expect(formatDegreeInSign(longitude)).toBe(text);
  });

  it('writes an orb', () => {
    expect(formatArc(1.759)).toBe('1°45′');
  });

  it('never reads 29°60′ or 30°', () => {
    const isWellFormed = (angle: number) => /^[12]?\d°[0-5]\d′$/.test(formatDegreeInSign(angle));
    fc.assert(fc.property(anyAngle, isWellFormed), SEEDED);
  });
});
