import {
  ASPECT_TYPES,
  BODIES,
  DAY_MS,
  ELEMENTS,
  HOUSES,
  MODES,
  SIGNS,
  WEEK_DAYS,
  type IsoDate,
  type Wording,
} from '@sonaluna/domain';

export const POINTS = [...BODIES, 'ascendant', 'midheaven'] as const;

const PHASES = ['newMoon', 'fullMoon'] as const;

export const PAIRS = BODIES.flatMap((a, index) => BODIES.slice(index + 1).map((b) => ({ a, b })));

export const ASPECTS = PAIRS.flatMap((pair) => ASPECT_TYPES.map((type) => ({ ...pair, type })));

export const TRANSITS = BODIES.flatMap((transiting) =>
  BODIES.flatMap((natal) => ASPECT_TYPES.map((type) => ({ transiting, natal, type }))),
);

export const dateOfDay = (daysSince1970: number): IsoDate =>
  new Date(daysSince1970 * DAY_MS).toISOString().slice(0, 10);

const firstDates = (count: number) => Array.from({ length: count }, (_, day) => dateOfDay(day));

/** Names, titles and other lines that carry no full stop. */
export const everyLabel = (words: Wording): string[] => [
  ...POINTS.map(words.pointName),
  ...SIGNS.map(words.signName),
  ...ELEMENTS.map(words.elementName),
  ...MODES.map(words.modeName),
  ...HOUSES.flatMap((house) => [words.houseName(house), words.houseTopic(house)]),
  ...ASPECT_TYPES.flatMap((type) => [
    words.aspectName(type),
    ...BODIES.map((body) => words.aspectToTitle(type, body)),
  ]),
  ...SIGNS.flatMap((sign, index) => [
    ...POINTS.map((point) => words.placementTitle(point, sign)),
    ...BODIES.map((body) => words.eitherSignTitle(body, [SIGNS.at(index - 1), sign])),
    ...PHASES.map((kind) => words.moonPhaseTitle(kind, sign)),
  ]),
  ...ASPECTS.flatMap((aspect) => [words.aspectTitle(aspect), words.aspectSummary(aspect)]),
  ...TRANSITS.flatMap((transit) => [words.transitTitle(transit), words.transitHeadline(transit)]),
  words.lunarReturnTitle,
];

/** Everything written in whole sentences. */
export const everyPassage = (words: Wording): string[] => [
  ...POINTS.map(words.pointText),
  ...ELEMENTS.map(words.elementText),
  ...MODES.map(words.modeText),
  ...POINTS.flatMap((point) => SIGNS.map((sign) => words.placementText(point, sign))),
  ...HOUSES.flatMap((house) => [
    ...SIGNS.map((sign) => words.houseText(house, sign)),
    ...BODIES.map((body) => words.bodyInHouseText(body, house)),
  ]),
  ...ASPECTS.map(words.aspectText),
  ...TRANSITS.flatMap((transit) => [words.transitText(transit), words.transitPrompt(transit)]),
  ...SIGNS.flatMap((moonSign) =>
    firstDates(WEEK_DAYS).flatMap((date) => {
      const { prompts, explanation } = words.dayWords({ date, moonSign, transits: [] });
      return [...prompts, explanation];
    }),
  ),
  ...PHASES.flatMap((kind) => [words.moonPhaseText(kind), words.moonPhasePrompt(kind)]),
  words.lunarReturnText,
  ...new Set(firstDates(1000).map(words.lunarReturnPrompt)),
];
