import { createHash } from 'node:crypto';

import { DAY_MS, instantField, typedField, uuidField } from '@sonaluna/domain';
import { object, type InferType } from 'yup';

import { query } from '../db/query';
import type { ServerParts } from '../parts';
import { after } from '../time';

const ID_MAX_CHARACTERS = 1000;

/** How long an event for an unknown user keeps older events of its subscription from applying. */
const UNCLAIMED_RETENTION_MS = 30 * DAY_MS;

const idField = () => typedField().required().max(ID_MAX_CHARACTERS);

export const billingEventSchema = object({
  eventId: idField(),
  subscriptionId: idField(),
  userId: idField(),
  occurredAt: instantField().required(),
  premiumUntil: instantField().nullable().defined(),
});

export type BillingEvent = InferType<typeof billingEventSchema>;

/** The newest event of a subscription wins, whatever the order or number of deliveries. */
export const applyBillingEvent = async (parts: ServerParts, event: BillingEvent): Promise<void> => {
  await query(
    parts.pool,
    `INSERT INTO subscriptions AS kept
       (id_hash, user_id, premium_until, event_id, occurred_at, expires_at)
     SELECT $1, owner, $3, $4, $5, CASE WHEN owner IS NULL THEN $6::timestamptz END
     FROM (SELECT (SELECT id FROM users WHERE id = $2 FOR KEY SHARE)) AS found (owner)
     ON CONFLICT (id_hash) DO UPDATE
     SET user_id = excluded.user_id, premium_until = $3, event_id = $4, occurred_at = $5,
         expires_at = excluded.expires_at
     WHERE kept.event_id <> $4 AND (kept.occurred_at, kept.event_id) < ($5, $4)`,
    [
      // Not keyed: a refund must still find its row after HASH_SECRET is replaced.
      createHash('sha256').update(event.subscriptionId).digest(),
      uuidField().isValidSync(event.userId) ? event.userId : null,
      event.premiumUntil,
      event.eventId,
      event.occurredAt,
      after(parts.clock(), UNCLAIMED_RETENTION_MS),
    ],
  );
};
