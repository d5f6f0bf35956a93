import {
  HIGHLIGHT_ORB,
  wordingFor,
  type BirthDetails,
  type CalendarEvent,
  type Highlight,
  type LunarReturn,
  type MoonPhase,
} from '@sonaluna/domain';

import { natalPositions } from '../charts/natalChart';
import { dateAt, spanOfDates, zoneNamed } from '../places/zones';
import { findHighlights, findHighlightsInEffect } from '../sky/highlights';
import { findLunarReturns, findLunations } from '../sky/moon';
import { stayAround } from '../sky/passes';
import { toInstant } from '../sky/time';
import { toTransit } from '../sky/transits';
import type { CalendarQuery } from './schemas';
import { weightOf } from './weight';

const inTimeOrder = (one: CalendarEvent, other: CalendarEvent) =>
  Number(one.utc > other.utc) - Number(one.utc < other.utc);

export const calendarEvents = (birth: BirthDetails, query: CalendarQuery): CalendarEvent[] => {
  const zone = zoneNamed(birth.tz);
  const span = spanOfDates(query.from, query.to, zone);
  const natal = natalPositions(birth);
  const wording = wordingFor(query.locale);
  const dated = (time: number) => ({ date: dateAt(time, zone), utc: toInstant(time) });

  const passes = query.ongoing ? findHighlightsInEffect(natal, span) : findHighlights(natal, span);
  const highlights = passes.map((pass): Highlight => {
    const transit = toTransit(pass);
    const stay = stayAround(pass, HIGHLIGHT_ORB);
    return {
      kind: 'highlight',
      label: wording.transitTitle(transit),
      date: dateAt(pass.time, zone),
      utc: toInstant(pass.time),
      weight: weightOf(transit),
      window: { from: toInstant(stay.start), to: toInstant(stay.end) },
      ...transit,
    };
  });

  const returns = findLunarReturns(natal, span).map(
    ({ time, point: { approximate } }): LunarReturn => ({
      kind: 'lunarReturn',
      label: wording.lunarReturnTitle,
      ...dated(time),
      ...(approximate && { approximate }),
    }),
  );

  const phases = findLunations(span).map(({ kind, time, sign }): MoonPhase => ({
    kind,
    label: wording.moonPhaseTitle(kind, sign),
    ...dated(time),
    sign,
  }));

  return [...highlights, ...returns, ...phases].sort(inTimeOrder);
};
