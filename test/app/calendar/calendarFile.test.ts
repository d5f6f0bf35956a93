import { LOCALES, wordingFor } from '@sonaluna/domain';
import ICAL from 'ical.js';
import { expect, it } from 'vitest';

import { eventsBetween, onDate, startPremium, UNKNOWN_TIME } from './calendarApp';

const TEXTS = {
  approximateReturn: 'Lunar return, around this day',
  disclaimer: 'For fun; no advice.',
};

const share = async ({ calendar, files }, month = '2027-01') => {
  await calendar.shareYear(month, TEXTS);
  return files.share.mock.lastCall[0];
};

const entriesOf = ({ text }) =>
  new ICAL.Component(ICAL.parse(text))
    .getAllSubcomponents('vevent')
    .map((entry) => new ICAL.Event(entry));

onDate('2027-01-07');

it('holds a year’s returns and major highlights, and no note', async () => {
  const app = await startPremium();
  await app.writeNote('2027-01-07', 'Zanzibar');
  const file = await share(app);
  const expected = eventsBetween('2027-01-01', '2027-12-31').filter(
    ({ date, kind, weight }) =>
      date.startsWith('2027') && (kind === 'lunarReturn' || weight === 'major'),
  );

  expect(file).toMatchObject({ name: 'sonaluna-2027-01.ics', mimeType: 'text/calendar' });
  expect(entriesOf(file).map(({ summary }) => summary)).toEqual(expected.map(({ label }) => label));
  expect(file.text.replaceAll('\r\n ', '')).not.toContain('Zanzibar');
});

it('times a return in UTC, and gives Saturn a whole day', async () => {
  const { text } = await share(await startPremium());
  expect(text).toMatch(
    /DTSTAMP:\d{8}T\d{6}Z\r\nDTSTART:20270107T1157\d\dZ\r\nSUMMARY:Lunar return\r\n/,
  );
  expect(text).toContain(
    'DTSTART;VALUE=DATE:20270119\r\nDTEND;VALUE=DATE:20270120\r\nSUMMARY:Saturn square your Jupiter',
  );
});

it('gives the return of an unknown birth time no time', async () => {
  const { text } = await share(await startPremium(UNKNOWN_TIME));
  expect(text).toContain('DTEND;VALUE=DATE:20270108\r\nSUMMARY:Lunar return\\, around this day');
});

it('gives an event the same id in every export, and no two events one id', async () => {
  const app = await startPremium();
  const idsFrom = async (month) => entriesOf(await share(app, month)).map(({ uid }) => uid);
  const ids = await idsFrom('2027-01');
  await app.settings.chooseLocale('ru');
  const later = await idsFrom('2027-07');

  expect(new Set(ids).size).toBe(ids.length);
  expect(later.filter((id) => id < '2028')).toEqual(ids.filter((id) => id > '2027-07'));
});

it.each(LOCALES)('keeps to the line rules of RFC 5545 in %s', async (locale) => {
  const app = await startPremium();
  await app.settings.chooseLocale(locale);
  const file = await share(app);
  const lines = file.text.split('\r\n');

  expect(lines.slice(0, 2)).toEqual(['BEGIN:VCALENDAR', 'VERSION:2.0']);
  expect(lines.slice(-2)).toEqual(['END:VCALENDAR', '']);
  expect(lines.filter((line) => Buffer.byteLength(line) > 75 || line.includes('\n'))).toEqual([]);
  expect(entriesOf(file)[1].description).toContain(wordingFor(locale).lunarReturnText);
  expect(entriesOf(file)[1].description).toContain(TEXTS.disclaimer);
});
