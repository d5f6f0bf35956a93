import { birthProfileSchema, dateField, textField } from '@sonaluna/domain';

import { dateAt, isKnownZone, zoneNamed } from '../places/zones';

/** The shared schema, with the two rules that need the zone table. Takes `context: { now }`. */
export const chartRequestSchema = birthProfileSchema.shape({
  tz: textField()
    .required()
    .test('zone', 'unknownZone', (tz) => isKnownZone(tz)),
  birthDate: dateField()
    .required('dateRequired')
    .test('past', 'dateInFuture', (date, { parent, options }) => {
      const { tz } = parent as { tz: string };
      const { now } = options.context as { now: Date };
      return !date || !isKnownZone(tz) || date <= dateAt(now.getTime(), zoneNamed(tz));
    }),
});
