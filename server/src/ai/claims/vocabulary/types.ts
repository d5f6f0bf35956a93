import type { ChartPoint, Sign } from '@sonaluna/domain';

/**
 * How one language speaks of a chart. Each entry is the source of a regular expression over folded
 * text: lower case, no accents.
 */
export type Vocabulary = {
  points: Record<ChartPoint, string>;
  signs: Record<Sign, string>;
  /** Twelve, from the first house on. */
  houses: string[];
  /** Names of points and signs that are also things one can dream of: a moon, a lion, fish. */
  everyday: string;
  /** What a sign depicts, where that has another name than the sign. */
  pictures: Partial<Record<Sign, string>>;
  /** Names of the angles that are none until a sign or a possessive stands by: rising water. */
  weakAngles: string;
  /** Houses that people live in. */
  dwellings: string;
  your: string;
  /** Prepositions that put a point into a sign or house. */
  within: string;
  /** Other words between a point and its place: Moon "is placed" in "the sign of" Leo. */
  links: string;
  /** All that can stand between a place and its point: Leo "is your" Moon sign. */
  backLinks: string;
  and: string;
  /** Verbs that give every point of a list the same place: Sun and Moon "are" in Leo. */
  plural: string;
  /** What precedes a Sun sign that stands alone: "as a" Leo. */
  identity: string;
  /** Marks a clause that speaks of a sign in general: "rules", "unlike". */
  aside: string;
};

export const ROMAN = 'i ii iii iv v vi vii viii ix x xi xii'.split(' ');
