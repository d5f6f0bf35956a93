import { STANDING } from '../table/table';

/** Added to log10 of a town's population, so one point is worth being ten times as large. */
export const POINTS = {
  wholeName: 2,
  /** Makes "Boulder City" that town sooner than Boulder, and "Columbus IN" the one in Indiana. */
  droppedFiller: -2,
  guessedArea: -3.5,
  transcribed: -2,
  slip: -4.5,
  speltByEar: -5,
  unexplainedWord: -3,
};

/** A town of 10,000 under its whole main name. With a match this good, no slip is looked for. */
export const CONVINCING_SCORE = 4 + POINTS.wholeName + STANDING.main;
