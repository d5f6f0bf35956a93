import { boolean, number, string } from 'yup';

import { EARLIEST_DATE, LATEST_DATE } from '../limits';
import { DEFAULT_LOCALE, LOCALES } from '../locales';

// yup would turn 5 into "5" and "5" into 5; a value of the wrong type is a mistake to report.
const asSent = (_cast: unknown, sent: unknown) => sent;

// A fixed message, because yup's own prints the rejected value.
const WRONG_TYPE = 'invalid';

export const textField = () => string().transform(asSent).typeError(WRONG_TYPE);

export const numberField = () => number().transform(asSent).typeError(WRONG_TYPE);

export const flagField = () => boolean().transform(asSent).typeError(WRONG_TYPE);

/** Text that a person typed, passed through `clean`. NUL is refused: PostgreSQL cannot hold it. */
export const typedField = (clean: (text: string) => string = (text) => text) =>
  textField()
    .transform((value: unknown) => (typeof value === 'string' ? clean(value) : value))
    .test('no-nul', 'invalid', (text) => !text?.includes('\0'));

export const uuidField = () =>
  typedField((text) => text.toLowerCase()).matches(
    /^[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/,
    'invalid',
  );

export const localeField = () => textField().oneOf(LOCALES, 'invalid').default(DEFAULT_LOCALE);

export const isCalendarDate = (text: string): boolean => {
  const time = Date.parse(`${text}T00:00:00Z`);
  return !Number.isNaN(time) && new Date(time).toISOString().slice(0, 10) === text;
};

export const dateField = () =>
  textField()
    .test('date', 'invalid', (text) => text === undefined || isCalendarDate(text))
    .test(
      'range',
      'dateOutOfRange',
      (text) => !text || (text >= EARLIEST_DATE && text <= LATEST_DATE),
    );

const INSTANT =
  /^(\d{4}-\d\d-\d\d)T([01]\d|2[0-3]):[0-5]\d(:[0-5]\d(\.\d{1,9})?)?(Z|[+-](0\d|1[0-4]):[0-5]\d)$/;

export const instantField = () =>
  textField().test('instant', 'invalid', (text) => {
    if (text === undefined || text === null) return true;
    const date = INSTANT.exec(text)?.[1];
    return date !== undefined && date >= EARLIEST_DATE && isCalendarDate(date);
  });
