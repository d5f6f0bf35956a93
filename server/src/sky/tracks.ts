import { BODIES, cyclic, DAY_MS, MINUTE_MS, type Body } from '@sonaluna/domain';
import { LRUCache } from 'lru-cache';

import { motionAt, type Motion } from './ephemeris';
import { legBetween, longitudeOn, type Leg } from './legs';
import { findRoot } from './roots';
import { toWholeSecond, type Span } from './time';

/** Tracks are sampled in blocks on a fixed grid, so no result depends on the range asked for. */
const BLOCK_MS = 64 * DAY_MS;

/** As far apart as keeps interpolation well inside the ephemeris's own error. Each divides a block. */
const SAMPLE_DAYS: Record<Body, number> = {
  sun: 8,
  moon: 1,
  mercury: 2,
  venus: 4,
  mars: 4,
  jupiter: 8,
  saturn: 16,
  uranus: 16,
  neptune: 16,
  pluto: 16,
};

const CACHED_BLOCKS_PER_BODY = 200;

/** The sky is the same for everyone. This holds about 35 years of it. */
export const trackCache = new LRUCache<number, Leg[]>({
  max: CACHED_BLOCKS_PER_BODY * BODIES.length,
});

const splitAtStation = (body: Body, from: Motion, to: Motion): Leg[] => {
  if (from.speed * to.speed >= 0) return [legBetween(from, to)];
  const time = findRoot((moment) => motionAt(body, moment).speed, from.time, to.time, MINUTE_MS);
  const station = { ...motionAt(body, toWholeSecond(time)), speed: 0 };
  return [legBetween(from, station), legBetween(station, to)];
};

const sampleBlock = (body: Body, block: number): Leg[] => {
  const legs: Leg[] = [];
  let from = motionAt(body, block * BLOCK_MS);
  while (from.time < (block + 1) * BLOCK_MS) {
    const to = motionAt(body, from.time + SAMPLE_DAYS[body] * DAY_MS);
    legs.push(...splitAtStation(body, from, to));
    from = to;
  }
  return legs;
};

const blockAt = (time: number) => Math.floor(time / BLOCK_MS);

const legsOfBlock = (body: Body, block: number): Leg[] => {
  const key = block * BODIES.length + BODIES.indexOf(body);
  const cached = trackCache.get(key);
  if (cached) return cached;
  const legs = sampleBlock(body, block);
  trackCache.set(key, legs);
  return legs;
};

export const legAt = (body: Body, time: number): Leg => {
  const legs = legsOfBlock(body, blockAt(time));
  return cyclic(
    legs,
    legs.findIndex(({ to }) => time < to.time),
  );
};

/** The legs that touch a span, in time order. */
export const legsDuring = (body: Body, { start, end }: Span): Leg[] => {
  const legs: Leg[] = [];
  for (let block = blockAt(start - 1); block <= blockAt(end); block++) {
    legs.push(...legsOfBlock(body, block));
  }
  return legs.filter(({ from, to }) => from.time <= end && start <= to.time);
};

export const trackedLongitude = (body: Body, time: number): number =>
  longitudeOn(legAt(body, time), time);
