import { readFileSync } from 'node:fs';

type Point = { lat: number; lon: number };

const KM_PER_DEGREE = 111.2;
const SAME_PLACE_KM = 25;

export const isNear = (a: Point, b: Point) =>
  KM_PER_DEGREE * Math.hypot(a.lat - b.lat, (a.lon - b.lon) * Math.cos((a.lat * Math.PI) / 180)) <
  SAME_PLACE_KM;

export const modelLabelledQueries = readFileSync(
  new URL('../../fixtures/places.tsv', import.meta.url),
  'utf8',
)
  .trim()
  .split('\n')
  .slice(1)
  .map((line) => line.split('\t'))
  .map(([, q, lat, lon, rank]) => ({ q, lat: Number(lat), lon: Number(lon), rank: Number(rank) }));
