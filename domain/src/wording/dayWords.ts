import type { DaySky, TransitAspect } from '../transits';
import { BODIES, cyclic } from '../zodiac';
import { dayNumber, weekdayOf } from './dates';
import type { Language } from './language';
import { transitTheme } from './transitTheme';

const LEADING_TRANSITS = 2;
const MAX_PROMPTS = 3;

/** A transit that lasts past midnight gives its question on one day and its step on the next. */
const promptOnDay = (language: Language, transit: TransitAspect, day: number) => {
  const { natal, type } = transit;
  return cyclic(
    [transitTheme(language, transit).question, language.transitSteps[natal][type]],
    day + BODIES.indexOf(natal),
  );
};

const explainTransits = (language: Language, transits: TransitAspect[]) =>
  transits.map((transit, index) => {
    const isNewTerm = transits.findIndex(({ type }) => type === transit.type) === index;
    return language.grammar.sentences(
      transitTheme(language, transit).text,
      language.grammar.transitSentence(transit),
      ...(isNewTerm ? [language.aspects[transit.type].inTransit] : []),
    );
  });

export const composeDayWords = (language: Language, { date, transits, moonSign }: DaySky) => {
  const day = dayNumber(date);
  const leading = transits.slice(0, LEADING_TRANSITS);
  const moon = language.days.moonSigns[moonSign];
  const weekday = language.days.weekdays[weekdayOf(date)];
  const prompts = new Set([
    ...leading.map((transit) => promptOnDay(language, transit, day)),
    cyclic(moon.prompts, day),
    weekday.prompt,
  ]);
  const paragraphs = [
    ...explainTransits(language, leading),
    language.grammar.sentences(moon.text, weekday.text),
  ];
  return { prompts: [...prompts].slice(0, MAX_PROMPTS), explanation: paragraphs.join('\n\n') };
};
