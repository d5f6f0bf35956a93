import type { CalendarEvent, Wording } from '@sonaluna/domain';
import ICAL from 'ical.js';

import { addDays } from '../utils/dates';
import { aspectKey, isLunarReturn, isMajor, isTimed } from './events';

export type CalendarFileTexts = { approximateReturn: string; disclaimer: string };

type FileDetails = { profileId: string; wording: Wording; texts: CalendarFileTexts; now: Date };

// A line may hold 75 bytes, and the library does not count the space that opens a folded one.
ICAL.foldLength = 74;

const component = (name: string, properties: Record<string, string | ICAL.Time>) => {
  const built = new ICAL.Component(name);
  Object.entries(properties).forEach(([key, value]) => built.addPropertyWithValue(key, value));
  return built;
};

const wordsOf = (event: CalendarEvent, { wording, texts }: FileDetails) =>
  event.kind === 'highlight'
    ? {
        name: aspectKey(event),
        summary: wording.transitTitle(event),
        paragraphs: [wording.transitText(event), wording.transitPrompt(event)],
      }
    : {
        name: 'lunar-return',
        summary: event.approximate ? texts.approximateReturn : wording.lunarReturnTitle,
        paragraphs: [wording.lunarReturnText, wording.lunarReturnPrompt(event.date)],
      };

const timesOf = (event: CalendarEvent): Record<string, ICAL.Time> =>
  isTimed(event)
    ? { dtstart: ICAL.Time.fromJSDate(new Date(event.utc), true) }
    : {
        dtstart: ICAL.Time.fromDateString(event.date),
        dtend: ICAL.Time.fromDateString(addDays(event.date, 1)),
      };

const toEntry = (event: CalendarEvent, details: FileDetails) => {
  const { name, summary, paragraphs } = wordsOf(event, details);
  return component('vevent', {
    // The same in every export, so that a second import doubles nothing.
    uid: `${event.date}-${name}-${details.profileId}`,
    dtstamp: ICAL.Time.fromJSDate(details.now, true),
    ...timesOf(event),
    summary,
    description: [...paragraphs, details.texts.disclaimer].join('\n\n'),
    transp: 'TRANSPARENT',
  });
};

/** The lunar returns and major highlights among `events`, as iCalendar text. */
export const toCalendarFile = (events: CalendarEvent[], details: FileDetails): string => {
  const file = component('vcalendar', {
    version: '2.0',
    prodid: '-//Sonaluna//Calendar//EN',
    'x-wr-calname': 'Sonaluna',
  });
  events
    .filter((event) => isLunarReturn(event) || isMajor(event))
    .forEach((event) => file.addSubcomponent(toEntry(event, details)));
  return `${file.toString()}\r\n`;
};
