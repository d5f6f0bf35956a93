import { instantField, LOCALES } from '@sonaluna/domain';
import { boolean, number, object, string, type Schema } from 'yup';

import type { RecordKind, Records } from '../../../types/storage';
import { monthSchema, profileSchema, weekSchema } from './sky';
import { bookSchema, dreamDraftSchema, dreamRequestSchema, isNote, readingSchema } from './writing';

const instantOrNull = instantField().nullable().defined();

const settingsSchema = object({
  locale: string().oneOf(LOCALES).nullable().defined(),
  termsAcceptedAt: instantOrNull,
});

const accountSchema = object({
  id: string().required(),
  email: string().required(),
  emailVerified: boolean().required(),
  premiumUntil: instantOrNull,
  isPremium: boolean().required(),
  lastDreamAt: instantOrNull,
  nextDreamInSeconds: number().required(),
  chapter1Count: number().required(),
  deviceId: string().defined(),
});

const cooldownSchema = object({ endsAt: number().required(), checkedAt: number().required() });

const fits =
  <T>(schema: Schema<T, object, unknown>) =>
  (data: unknown): data is T =>
    data !== undefined && schema.isValidSync(data, { strict: true });

export const RECORD_CHECKS: { [K in RecordKind]: (data: unknown) => data is Records[K] } = {
  device: fits(object({ id: string().required() })),
  settings: fits(settingsSchema),
  account: fits(accountSchema),
  profile: fits(profileSchema),
  note: isNote,
  dreamDraft: fits(dreamDraftSchema),
  dreamRequest: fits(dreamRequestSchema),
  reading: fits(readingSchema),
  cooldown: fits(cooldownSchema),
  book: fits(bookSchema),
  bookDraft: fits(bookSchema),
  week: fits(weekSchema),
  month: fits(monthSchema),
  lastExport: fits(object({ at: instantField().required() })),
};
