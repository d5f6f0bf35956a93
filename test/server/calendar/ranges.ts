import type { BirthProfile } from '@sonaluna/domain';

import { calendarEvents } from '../../../server/src/calendar/events';

const isoDate = (time: number) => new Date(time).toISOString().slice(0, 10);

export const wholeYear = (year: number) => ({ from: `${year}-01-01`, to: `${year}-12-31` });

export const monthsOf = (year: number) =>
  Array.from({ length: 12 }, (_, month) => ({
    from: isoDate(Date.UTC(year, month, 1)),
    to: isoDate(Date.UTC(year, month + 1, 0)),
  }));

type Range = { from: string; to: string; ongoing?: boolean };

export const eventsIn = (profile: BirthProfile, range: Range) =>
  calendarEvents(profile, { locale: 'en', ongoing: false, ...range });

export const highlightsIn = (profile: BirthProfile, range: Range) =>
  eventsIn(profile, range).filter((event) => event.kind === 'highlight');
