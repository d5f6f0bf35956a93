import { randomUUID } from 'node:crypto';

import type { BillingEvent } from '../../server/src/billing/events';
import { SIGNATURE_HEADER, signWebhook } from '../../server/src/billing/signature';

export type Subscription = { subscriptionId: string; userId: string; premiumUntil: string };

export type SendEvent = (event: BillingEvent) => Promise<void>;

export const eventFor = ({ subscriptionId, userId, premiumUntil }: Subscription): BillingEvent => ({
  eventId: randomUUID(),
  occurredAt: new Date().toISOString(),
  subscriptionId,
  userId,
  premiumUntil,
});

export const webhookSender =
  (apiUrl: string, secret: string): SendEvent =>
  async (event) => {
    const body = JSON.stringify(event);
    const reply = await fetch(`${apiUrl}/billing/webhook`, {
      method: 'POST',
      headers: {
        'Content-Type': 'application/json',
        [SIGNATURE_HEADER]: signWebhook(secret, body),
      },
      body,
    });
    if (!reply.ok) throw new Error(`The webhook was refused: ${await reply.text()}`);
  };
