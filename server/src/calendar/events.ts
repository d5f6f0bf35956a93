import {
  HIGHLIGHT_ORB,
  wordingFor,
  type BirthDetails,
  type CalendarEvent,
  type Highlight,
  type LunarReturn,
  type MoonPhase,
} from '@sonaluna/domain';
import type { Zone } from 'luxon';

import { natalPositions } from '../charts/natalChart';
import { addDays, dateAt, readClock, spanOfDates, zoneNamed } from '../places/zones';
import { findHighlights, findHighlightsInEffect } from '../sky/highlights';
import { findLunarReturns, findLunations } from '../sky/moon';
import { stayAround } from '../sky/passes';
import { toInstant } from '../sky/time';
import { toTransit } from '../sky/transits';
import type { CalendarQuery } from './schemas';
import { weightOf } from './weight';

const inTimeOrder = (one: CalendarEvent, other: CalendarEvent) =>
  Number(one.utc > other.utc) - Number(one.utc < other.utc);

/** Where clocks went back across midnight, the last date returns for a while after it first ends. */
const spanToSearch = ({ from, to }: CalendarQuery, zone: Zone) => ({
  ...spanOfDates(from, to, zone),
  end: Math.max(...readClock(addDays(to, 1), '00:00', zone).readings.map(({ time }) => time)),
});

export const calendarEvents = (birth: BirthDetails, query: CalendarQuery): CalendarEvent[] => {
  const zone = zoneNamed(birth.tz);
  const span = spanToSearch(query, zone);
  const natal = natalPositions(birth);
  const wording = wordingFor(query.locale);
  const dated = (time: number) => ({
    date: dateAt(time, zone),
    utc: toInstant(time),
    utcOffsetMinutes: zone.offset(time),
  });

  const passes = query.ongoing ? findHighlightsInEffect(natal, span) : findHighlights(natal, span);
  const highlights = passes.map((pass): Highlight => {
    const transit = toTransit(pass);
    const stay = stayAround(pass, HIGHLIGHT_ORB);
    return {
      kind: 'highlight',
      label: wording.transitTitle(transit),
      ...dated(pass.time),
      weight: weightOf(transit),
      window: { from: toInstant(stay.start), to: toInstant(stay.end) },
      windowDates: { from: dateAt(stay.start, zone), to: dateAt(stay.end, zone) },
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

  const isAskedFor = ({ kind, date }: CalendarEvent) =>
    (query.ongoing && kind === 'highlight') || (query.from <= date && date <= query.to);

  return [...highlights, ...returns, ...phases].filter(isAskedFor).sort(inTimeOrder);
};
