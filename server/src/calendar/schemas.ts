import {
  CALENDAR_MAX_DAYS,
  dateField,
  DAY_MS,
  instantField,
  LATEST_DATE,
  localeField,
} from '@sonaluna/domain';
import { boolean, object, type InferType, type TestContext } from 'yup';

/** NaN when either end is no date, which passes both tests below and fails that field's own. */
const daysInRange = (to: string, { parent }: TestContext) =>
  (Date.parse(to) - Date.parse((parent as { from: string }).from)) / DAY_MS + 1;

export const calendarQuerySchema = object({
  from: dateField().required(),
  to: dateField()
    .required()
    .test('order', 'rangeReversed', (to, context) => !(daysInRange(to, context) < 1))
    .test('days', 'rangeTooLong', (to, context) => !(daysInRange(to, context) > CALENDAR_MAX_DAYS)),
  locale: localeField(),
  /** Adds the highlights dated outside the range that are in orb during it. */
  ongoing: boolean().typeError('invalid').default(false),
});

export type CalendarQuery = InferType<typeof calendarQuerySchema>;

export const momentQuerySchema = object({
  utc: instantField()
    .required()
    .test('range', 'dateOutOfRange', (utc) => !utc || utc.slice(0, 10) <= LATEST_DATE),
});
