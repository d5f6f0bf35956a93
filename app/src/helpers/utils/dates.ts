import {
  DAY_MS,
  type IsoDate,
  type IsoInstant,
  type Locale,
  type ZonedInstant,
} from '@sonaluna/domain';
import moment from 'moment-timezone';
import 'moment/locale/en-gb';
import 'moment/locale/es';
import 'moment/locale/pt-br';
import 'moment/locale/ru';
import 'moment/locale/zh-cn';

import { formatUtcOffset } from '../birth/utcOffset';

// Importing a locale makes it the global one.
moment.locale('en');

const ISO_DATE = 'YYYY-MM-DD';
const HALF_YEAR_DAYS = 182;

const IBERIAN = {
  dayMonth: 'D [de] MMMM',
  short: 'D MMM',
  heading: 'dddd, D [de] MMMM',
  month: 'MMMM [de] YYYY',
};

// moment has no patterns without the year. Keyed by its names for the locales.
const PATTERNS = {
  en: { dayMonth: 'MMMM D', short: 'MMM D', heading: 'dddd, MMMM D', month: 'MMMM YYYY' },
  'en-gb': { dayMonth: 'D MMMM', short: 'D MMM', heading: 'dddd D MMMM', month: 'MMMM YYYY' },
  ru: { dayMonth: 'D MMMM', short: 'D MMM', heading: 'dddd, D\u00A0MMMM', month: 'MMMM YYYY' },
  'zh-cn': { dayMonth: 'M月D日', short: 'M月D日', heading: 'M月D日 dddd', month: 'YYYY年M月' },
  es: IBERIAN,
  'pt-br': IBERIAN,
};

type DateLocale = keyof typeof PATTERNS;

const DATE_LOCALES: Record<Locale, DateLocale> = {
  en: 'en-gb',
  ru: 'ru',
  zh: 'zh-cn',
  es: 'es',
  'pt-BR': 'pt-br',
};

const capitalise = (text: string) => text.charAt(0).toUpperCase() + text.slice(1);

/** The date on the device's calendar, now or at an instant. */
export const deviceDate = (instant?: IsoInstant | number): IsoDate =>
  moment(instant).format(ISO_DATE);

/** Whether the device's clock and the zone's show the same at an instant. */
export const isDeviceClock = ({ utc, utcOffsetMinutes }: ZonedInstant): boolean =>
  moment(utc).utcOffset() === utcOffsetMinutes;

/** `BST`, or `UTC−3` where moment has no letters for that offset of the zone. */
export const zoneLabel = ({ utc, utcOffsetMinutes }: ZonedInstant, zone: string): string => {
  const time = moment.tz(utc, zone);
  const isNamed = time.utcOffset() === utcOffsetMinutes && /^[A-Z]/.test(time.zoneAbbr());
  return isNamed ? time.zoneAbbr() : formatUtcOffset(utcOffsetMinutes);
};

export const daysBetween = (from: IsoDate, to: IsoDate): number =>
  (Date.parse(to) - Date.parse(from)) / DAY_MS;

export const addDays = (date: IsoDate, days: number): IsoDate =>
  moment.utc(date).add(days, 'days').format(ISO_DATE);

/** `23:41:07` */
export const formatCountdown = (seconds: number): string =>
  [seconds / 3600, (seconds / 60) % 60, seconds % 60]
    .map((part) => String(Math.floor(part)).padStart(2, '0'))
    .join(':');

/** English follows the device's region: month first and Sunday first in North America. */
export const createDateFormats = (locale: Locale, deviceTag = '') => {
  const dateLocale = locale === 'en' && /-(US|CA)$/.test(deviceTag) ? 'en' : DATE_LOCALES[locale];
  const patterns = PATTERNS[dateLocale];
  // In UTC, so that no device zone can move a calendar date.
  const formatter = (pattern: string) => (date: IsoDate) =>
    capitalise(moment.utc(date).locale(dateLocale).format(pattern));

  return {
    /** 14 May 1990 */
    full: formatter('LL'),
    /** 7 January */
    dayMonth: formatter(patterns.dayMonth),
    /** 7 Jan */
    short: formatter(patterns.short),
    /** With the year only where, seen from `base`, it could be mistaken. */
    shortFrom: (date: IsoDate, base: IsoDate) =>
      formatter(Math.abs(daysBetween(base, date)) > HALF_YEAR_DAYS ? 'll' : patterns.short)(date),
    /** Thursday 7 January */
    heading: formatter(patterns.heading),
    /** January 2027 */
    month: formatter(patterns.month),
    /** Jan */
    monthShort: formatter('MMM'),
    /** Thu */
    weekday: formatter('ddd'),
    /** 0 for Sunday. */
    firstWeekday: moment.localeData(dateLocale).firstDayOfWeek(),
    /** An `HH:mm` that belongs to no zone. */
    clock: (time: string) => moment.utc(time, 'HH:mm').locale(dateLocale).format('LT'),
    /** On the device's clock. */
    time: (instant: IsoInstant | number) => moment(instant).locale(dateLocale).format('LT'),
    zoneTime: ({ utc, utcOffsetMinutes }: ZonedInstant) =>
      moment.utc(utc).add(utcOffsetMinutes, 'minutes').locale(dateLocale).format('LT'),
  };
};

export type DateFormats = ReturnType<typeof createDateFormats>;
