import {
  isSlowBody,
  type CalendarEvent,
  type Highlight,
  type IsoDate,
  type LunarReturn,
  type MoonPhase,
  type TransitAspect,
} from '@sonaluna/domain';

import { daysBetween } from '../utils/dates';

export const isLunarReturn = (event: CalendarEvent): event is LunarReturn =>
  event.kind === 'lunarReturn';

const isHighlight = (event: CalendarEvent): event is Highlight => event.kind === 'highlight';

const isMoonPhase = (event: CalendarEvent): event is MoonPhase =>
  event.kind === 'newMoon' || event.kind === 'fullMoon';

export const isMajor = (event: CalendarEvent): boolean =>
  isHighlight(event) && event.weight === 'major';

/** Whether the ephemeris and the birth time vouch for the event's minute. */
export const isTimed = (event: CalendarEvent): boolean =>
  !event.approximate && !(isHighlight(event) && isSlowBody(event.transiting));

export const aspectKey = ({ transiting, type, natal }: TransitAspect): string =>
  `${transiting}-${type}-${natal}`;

const majorFirst = (one: Highlight, other: Highlight) =>
  Number(isMajor(other)) - Number(isMajor(one)) || Date.parse(one.utc) - Date.parse(other.utc);

export const eventsOn = (events: readonly CalendarEvent[], date: IsoDate) => {
  const ofDay = events.filter((event) => event.date === date);
  return {
    lunarReturn: ofDay.find(isLunarReturn),
    phase: ofDay.find(isMoonPhase),
    highlights: ofDay.filter(isHighlight).sort(majorFirst),
  };
};

/** The slow transits within orb on a date but exact on another, each by its nearest pass. */
export const stillInEffect = (events: readonly CalendarEvent[], date: IsoDate): Highlight[] => {
  const daysAway = (pass: Highlight) => Math.abs(daysBetween(date, pass.date));
  const passes = events
    .filter(isHighlight)
    .filter(({ transiting }) => isSlowBody(transiting))
    .filter(({ windowDates: { from, to } }) => from <= date && date <= to)
    .sort((one, other) => daysAway(one) - daysAway(other));
  return passes
    .filter((pass) => pass === passes.find((other) => aspectKey(other) === aspectKey(pass)))
    .filter((pass) => pass.date !== date)
    .sort(majorFirst);
};
