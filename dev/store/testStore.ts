import { randomUUID } from 'node:crypto';
import { existsSync, readFileSync, renameSync, writeFileSync } from 'node:fs';

import { PREMIUM_POLL_LIMIT_MS, SECOND_MS, type Plan } from '@sonaluna/domain';
import { DateTime } from 'luxon';

import type { BillingEvent } from '../../server/src/billing/events';
import { eventFor, type SendEvent, type Subscription } from './webhook';

export const STORE_OUTCOMES = ['succeed', 'cancel', 'fail', 'late'] as const;
export type StoreOutcome = (typeof STORE_OUTCOMES)[number];

/** Long enough for the Paywall to stop polling and show "processing". */
export const LATE_DELIVERY_MS = PREMIUM_POLL_LIMIT_MS + 15 * SECOND_MS;

/** `buyer` stands for the phone's store account, which outlasts Sonaluna's own. */
type Order = { buyer: string; userId: string };

type Ledger = {
  subscriptions: (Subscription & Order)[];
  outbox: { event: BillingEvent; dueAt: number }[];
};

export const newSubscription = (userId: string, period: Plan['period']): Subscription => ({
  subscriptionId: randomUUID(),
  userId,
  premiumUntil: DateTime.utc()
    .plus({ [period]: 1 })
    .toISO(),
});

/** An app store that charges nothing. Like a real one, it repeats a webhook until it is taken. */
export const openTestStore = (file: string, sendEvent: SendEvent) => {
  const ledger: Ledger = existsSync(file)
    ? (JSON.parse(readFileSync(file, 'utf8')) as Ledger)
    : { subscriptions: [], outbox: [] };
  let outcome: StoreOutcome = 'succeed';

  const save = () => {
    writeFileSync(`${file}.draft`, JSON.stringify(ledger, null, 2));
    renameSync(`${file}.draft`, file);
  };

  const deliver = (dueBy = Date.now()) =>
    Promise.allSettled(
      ledger.outbox
        .filter(({ dueAt }) => dueAt <= dueBy)
        .map(async (letter) => {
          await sendEvent(letter.event);
          ledger.outbox = ledger.outbox.filter((waiting) => waiting !== letter);
          save();
        }),
    );
  setInterval(() => void deliver(), SECOND_MS).unref();

  const announce = async (subscription: Subscription) => {
    const dueAt = Date.now() + (outcome === 'late' ? LATE_DELIVERY_MS : 0);
    ledger.outbox.push({ event: eventFor(subscription), dueAt });
    save();
    await deliver();
  };

  const purchase = async (order: Order, plan: Plan) => {
    if (outcome === 'fail') return 'failed';
    if (outcome === 'cancel') return 'cancelled';
    const subscription = { ...order, ...newSubscription(order.userId, plan.period) };
    ledger.subscriptions.push(subscription);
    await announce(subscription);
    return 'purchased';
  };

  const restore = async ({ buyer, userId }: Order) => {
    if (outcome === 'fail') return 'failed';
    const owned = ledger.subscriptions
      .filter((sold) => sold.buyer === buyer || sold.userId === userId)
      .filter(({ premiumUntil }) => Date.parse(premiumUntil) > Date.now());
    for (const subscription of owned) await announce(Object.assign(subscription, { userId }));
    return owned.length > 0 ? 'restored' : 'nothing';
  };

  return {
    purchase,
    restore,
    state: () => ({ outcome, undelivered: ledger.outbox.length }),
    setOutcome: (next: StoreOutcome) => void (outcome = next),
    deliverNow: () => deliver(Infinity),
  };
};

export type TestStore = ReturnType<typeof openTestStore>;
