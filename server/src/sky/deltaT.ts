import { DeltaT_EspenakMeeus } from 'astronomy-engine';

/** TT − UT1 on 1 January, from the IERS. */
const MEASURED = [
  { year: 2005, seconds: 64.7 },
  { year: 2010, seconds: 66.1 },
  { year: 2015, seconds: 67.6 },
  { year: 2020, seconds: 69.4 },
  { year: 2024, seconds: 69.1 },
];

/** The long-term slowing of the Earth's spin, in seconds per century squared. */
const SLOWING = 32;

/**
 * Seconds by which the Earth's rotation lags uniform time. From 2005 on, astronomy-engine uses a
 * forecast that is already 6 s too high, and every second of it moves a lunar return by as much.
 */
export const deltaT = (daysSince2000: number): number => {
  const year = 2000 + daysSince2000 / 365.25;
  const before = MEASURED.findLast((point) => point.year <= year);
  const after = MEASURED.find((point) => point.year > year);
  if (!before) return DeltaT_EspenakMeeus(daysSince2000);
  if (!after) return before.seconds + SLOWING * ((year - before.year) / 100) ** 2;
  const share = (year - before.year) / (after.year - before.year);
  return before.seconds + share * (after.seconds - before.seconds);
};
