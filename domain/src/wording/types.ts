import type { Aspect, IsoDate } from '../chart';
import type { DayCard, DaySky, MoonPhaseKind, TransitAspect } from '../transits';
import type { AspectType, Body, ChartPoint, Element, House, Mode, Sign } from '../zodiac';

export type AspectPair = Pick<Aspect, 'a' | 'b' | 'type'>;

/** All that Sonaluna says about astrology, in one language. */
export type Wording = {
  /** "Moon", "Rising", "Midheaven" */
  pointName: (point: ChartPoint) => string;
  signName: (sign: Sign) => string;
  /** "6th house" */
  houseName: (house: House) => string;
  /** "Square" */
  aspectName: (type: AspectType) => string;
  elementName: (element: Element) => string;
  modeName: (mode: Mode) => string;
  /** What an element or a mode brings to a chart that leans on it. */
  elementText: (element: Element) => string;
  modeText: (mode: Mode) => string;

  /** "Moon in Capricorn" */
  placementTitle: (point: ChartPoint, sign: Sign) => string;
  /** "Moon in Capricorn or Aquarius" */
  eitherSignTitle: (body: Body, signs: readonly [Sign, Sign]) => string;
  /** One sentence on what the point stands for, true in any sign. */
  pointText: (point: ChartPoint) => string;
  placementText: (point: ChartPoint, sign: Sign) => string;

  /** "Everyday life" */
  houseTopic: (house: House) => string;
  /** What the house covers, and how the sign on its cusp colours it. */
  houseText: (house: House, cuspSign: Sign) => string;
  bodyInHouseText: (body: Body, house: House) => string;

  /** "Moon square Venus" */
  aspectTitle: (aspect: AspectPair) => string;
  /** "Square Venus", for a list under the other body's name. */
  aspectToTitle: (type: AspectType, other: Body) => string;
  /** One short line: "Feeling and imagination run together". */
  aspectSummary: (aspect: AspectPair) => string;
  aspectText: (aspect: AspectPair) => string;

  /** "Saturn square your Jupiter" */
  transitTitle: (transit: TransitAspect) => string;
  /** The same in plain words: "Patience tests your hopes". */
  transitHeadline: (transit: TransitAspect) => string;
  transitText: (transit: TransitAspect) => string;
  transitPrompt: (transit: TransitAspect) => string;
  /** Led by the first of the day's transits. */
  dayWords: (day: DaySky) => Pick<DayCard, 'prompts' | 'explanation'>;

  /** "Lunar return" */
  lunarReturnTitle: string;
  lunarReturnText: string;
  /** Differs from one return to the next. */
  lunarReturnPrompt: (date: IsoDate) => string;
  /** "New Moon in Capricorn" */
  moonPhaseTitle: (kind: MoonPhaseKind, sign: Sign) => string;
  moonPhaseText: (kind: MoonPhaseKind) => string;
  moonPhasePrompt: (kind: MoonPhaseKind) => string;
};
