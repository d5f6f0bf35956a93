import type { Plan } from '@sonaluna/domain';

/** An app store's billing. It grants nothing itself: Premium comes from the server's webhook. */
export type Billing = {
  /** Those of the server's plans that the store sells, at the store's prices. */
  getPlans: (offered: Plan[]) => Promise<Plan[]>;
  /** Rejects when the payment fails. */
  purchase: (planId: string, userId: string) => Promise<'purchased' | 'cancelled'>;
  /** Moves the store account's subscription to this user. */
  restore: (userId: string) => Promise<'restored' | 'nothing'>;
};
