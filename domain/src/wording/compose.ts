import { ASPECT_TONES, cyclic } from '../zodiac';
import { bodyPair } from './bodyPairs';
import { dayNumber } from './dates';
import { composeDayWords } from './dayWords';
import type { Language } from './language';
import { transitTheme } from './transitTheme';
import type { Wording } from './types';

// No two returns fall in one span of this length, so each gets the next span's prompt.
const FEWEST_DAYS_BETWEEN_RETURNS = 27;

export const composeWording = (language: Language): Wording => {
  const { grammar, points, signs, balance, placements, houses, bodiesInHouses } = language;
  const { aspects, pairs, transitRoles, transitSteps, moon } = language;
  const { sentences } = grammar;

  return {
    pointName: (point) => points[point].name,
    signName: (sign) => signs[sign].name,
    houseName: grammar.houseName,
    aspectName: (type) => aspects[type].name,
    elementName: (element) => balance.elements[element].name,
    modeName: (mode) => balance.modes[mode].name,
    elementText: (element) => balance.elements[element].text,
    modeText: (mode) => balance.modes[mode].text,

    placementTitle: (point, sign) => grammar.inSign(points[point].name, sign),
    eitherSignTitle: (body, either) => grammar.inEitherSign(points[body].name, either),
    pointText: (point) => points[point].text,
    placementText: (point, sign) => placements[point][sign],

    houseTopic: (house) => houses[house].topic,
    houseText: (house, cuspSign) => sentences(houses[house].text, signs[cuspSign].onCusp),
    bodyInHouseText: (body, house) =>
      sentences(houses[house].text, grammar.bodyHere(body, bodiesInHouses[body][house])),

    aspectTitle: grammar.aspectTitle,
    aspectToTitle: grammar.aspectToTitle,
    aspectSummary: ({ a, b, type }) => pairs[bodyPair(a, b)].summary[ASPECT_TONES[type]],
    aspectText: ({ a, b, type }) => sentences(pairs[bodyPair(a, b)].text, aspects[type].inChart),

    transitTitle: grammar.transitTitle,
    transitHeadline: ({ transiting, natal, type }) =>
      grammar.headline(
        transitRoles[transiting].headlineSubject,
        aspects[type].headlineVerb,
        transitRoles[natal].headlineObject,
      ),
    transitText: (transit) =>
      sentences(
        transitTheme(language, transit).text,
        grammar.transitSentence(transit),
        aspects[transit.type].inTransit,
        transitRoles[transit.transiting].pace,
      ),
    transitPrompt: (transit) =>
      sentences(
        transitTheme(language, transit).question,
        transitSteps[transit.natal][transit.type],
      ),
    dayWords: (day) => composeDayWords(language, day),

    lunarReturnTitle: moon.lunarReturn.title,
    lunarReturnText: moon.lunarReturn.text,
    lunarReturnPrompt: (date) =>
      cyclic(moon.lunarReturn.prompts, Math.floor(dayNumber(date) / FEWEST_DAYS_BETWEEN_RETURNS)),
    moonPhaseTitle: (kind, sign) => grammar.inSign(moon.phases[kind].name, sign),
    moonPhaseText: (kind) => moon.phases[kind].text,
    moonPhasePrompt: (kind) => moon.phases[kind].prompt,
  };
};
