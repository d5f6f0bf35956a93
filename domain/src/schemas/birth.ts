import { object } from 'yup';

import { tidyText } from '../text';
import { DEFAULT_HOUSE_SYSTEM, HOUSE_SYSTEMS } from '../zodiac';
import {
  dateField,
  flagField,
  instantField,
  numberField,
  textField,
  typedField,
  uuidField,
} from './fields';

const PLACE_NAME_MAX_CHARACTERS = 300;
const ZONE_NAME_MAX_CHARACTERS = 64;
export const UTC_OFFSET_MINUTES = { min: -13 * 60, max: 14 * 60 };

// `9:30` and `09:30:00` are 09:30.
const toClockTime = (typed: string) =>
  typed
    .normalize('NFKC')
    .trim()
    .replace(/^\d:/, '0$&')
    .replace(/^(\d\d:\d\d):00$/, '$1');

/** Validate with `context: { today }`, the latest date that counts as past. */
export const birthMomentSchema = object({
  birthDate: dateField()
    .required('dateRequired')
    .test('past', 'dateInFuture', (date, { options }) => {
      const today = options.context?.today as string | undefined;
      return !date || !today || date <= today;
    }),
  timeUnknown: flagField().default(false),
  birthTime: typedField(toClockTime).when('timeUnknown', ([timeUnknown], time) =>
    timeUnknown
      ? time.transform(() => undefined)
      : time.required('timeRequired').matches(/^([01]\d|2[0-3]):[0-5]\d$/, 'timeRequired'),
  ),
});

export const birthDetailsSchema = birthMomentSchema.shape({
  placeName: typedField(tidyText).required().max(PLACE_NAME_MAX_CHARACTERS),
  lat: numberField().required().min(-90).max(90),
  lon: numberField().required().min(-180).max(180),
  tz: typedField().required().max(ZONE_NAME_MAX_CHARACTERS),
  utcOffsetMinutes: numberField()
    .transform((minutes: unknown) => minutes ?? undefined)
    .min(UTC_OFFSET_MINUTES.min)
    .max(UTC_OFFSET_MINUTES.max),
});

export const birthProfileSchema = birthDetailsSchema.shape({
  id: uuidField().required(),
  termsAcceptedAt: instantField().required(),
  houseSystem: textField().oneOf(HOUSE_SYSTEMS, 'invalid').default(DEFAULT_HOUSE_SYSTEM),
});
