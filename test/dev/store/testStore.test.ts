import { randomUUID } from 'node:crypto';

import { DAY_MS, PREMIUM_POLL_LIMIT_MS, SECOND_MS, type Plan } from '@sonaluna/domain';
import { afterEach, beforeEach, expect, it, vi } from 'vitest';

import { LATE_DELIVERY_MS, openTestStore } from '../../../dev/store/testStore';
import { tempFolder } from '../../support/tempFolder';

const MONTHLY: Plan = { id: 'premium.month', period: 'month', price: 6.99, currency: 'USD' };
const ANA = { buyer: 'first phone', userId: 'ana' };

const inTemp = tempFolder();

const openStore = () => {
  const send = vi.fn().mockResolvedValue(undefined);
  const events = () => send.mock.calls.map(([event]) => event);
  return { send, events, store: openTestStore(inTemp(randomUUID()), send) };
};

beforeEach(() => void vi.useFakeTimers({ now: new Date('2027-01-31T12:00:00Z') }));
afterEach(() => void vi.useRealTimers());

it('announces a purchase once, for the period of its plan', async () => {
  const { store, events } = openStore();
  expect(await store.purchase(ANA, MONTHLY)).toBe('purchased');
  await vi.advanceTimersByTimeAsync(5 * SECOND_MS);
  expect(events()).toMatchObject([{ userId: 'ana', premiumUntil: '2027-02-28T12:00:00.000Z' }]);
});

it.each([
  ['cancel', 'cancelled'],
  ['fail', 'failed'],
] as const)('sells nothing when set to %s', async (outcome, result) => {
  const { store, events } = openStore();
  store.setOutcome(outcome);
  expect(await store.purchase(ANA, MONTHLY)).toBe(result);
  store.setOutcome('succeed');
  expect(await store.restore(ANA)).toBe('nothing');
  expect(events()).toEqual([]);
});

it('delivers a late purchase only after the Paywall has stopped polling', async () => {
  const { store, events } = openStore();
  store.setOutcome('late');
  expect(await store.purchase(ANA, MONTHLY)).toBe('purchased');
  await vi.advanceTimersByTimeAsync(PREMIUM_POLL_LIMIT_MS);
  expect(events()).toHaveLength(0);
  await vi.advanceTimersByTimeAsync(LATE_DELIVERY_MS - PREMIUM_POLL_LIMIT_MS);
  expect(events()).toHaveLength(1);
});

it('repeats a webhook that was refused', async () => {
  const { store, send, events } = openStore();
  send.mockRejectedValueOnce(new Error('503'));
  await store.purchase(ANA, MONTHLY);
  await vi.advanceTimersByTimeAsync(5 * SECOND_MS);
  expect(events()).toEqual([events()[0], events()[0]]);
});

it("restores a phone's own subscription to another account, until it expires", async () => {
  const { store, events } = openStore();
  await store.purchase(ANA, MONTHLY);
  expect(await store.restore({ buyer: 'second phone', userId: 'bo' })).toBe('nothing');
  expect(await store.restore({ ...ANA, userId: 'bo' })).toBe('restored');
  const [{ subscriptionId, premiumUntil }, moved] = events();
  expect(moved).toMatchObject({ subscriptionId, premiumUntil, userId: 'bo' });

  vi.setSystemTime(Date.now() + 29 * DAY_MS);
  expect(await store.restore(ANA)).toBe('nothing');
});
