import { PREMIUM_POLL_INTERVAL_MS, PREMIUM_POLL_LIMIT_MS, type Plan } from '@sonaluna/domain';
import { action, makeObservable, observable, reaction } from 'mobx';

import type { Billing } from '../../services/billing/Billing';
import type { PlanService } from '../../services/billing/PlanService';
import type { AccountStore } from './AccountStore';
import type { SettingsStore } from './SettingsStore';

type PurchasePhase =
  'idle' | 'paying' | 'cancelled' | 'failed' | 'nothing' | 'confirming' | 'processing';

const POLL_INTERVALS_MS: Partial<Record<PurchasePhase, number>> = {
  confirming: PREMIUM_POLL_INTERVAL_MS,
  processing: 5 * PREMIUM_POLL_INTERVAL_MS,
};

type PremiumParts = {
  billing: Billing | null;
  plans: PlanService;
  account: AccountStore;
  settings: SettingsStore;
};

export class PremiumStore {
  phase: PurchasePhase = 'idle';

  private paidAt = 0;

  constructor(private readonly parts: PremiumParts) {
    makeObservable<this, 'enter'>(this, { phase: observable, enter: action });
    const { account } = parts;
    reaction(
      () => account.isPremium || account.user?.id,
      () => this.enter('idle'),
    );
  }

  get canSell(): boolean {
    return this.parts.billing !== null;
  }

  /** How often `poll` is due, while a payment waits for the store to tell the server. */
  get pollIntervalMs(): number | undefined {
    return POLL_INTERVALS_MS[this.phase];
  }

  async fetchPlans(): Promise<Plan[]> {
    const offered = await this.parts.plans.fetchPlans(this.parts.settings.locale);
    return this.parts.billing?.getPlans(offered) ?? offered;
  }

  buy(planId: string): Promise<void> {
    return this.transact((billing, userId) => billing.purchase(planId, userId));
  }

  restore(): Promise<void> {
    return this.transact((billing, userId) => billing.restore(userId));
  }

  async poll(): Promise<void> {
    if (this.phase === 'confirming' && Date.now() - this.paidAt >= PREMIUM_POLL_LIMIT_MS)
      this.enter('processing');
    await this.parts.account.refresh();
  }

  /** Forgets how the last try ended, unless a payment is under way. */
  dismissOutcome(): void {
    if (this.phase !== 'paying' && !this.pollIntervalMs) this.enter('idle');
  }

  private async transact(
    ask: (billing: Billing, userId: string) => ReturnType<Billing['purchase' | 'restore']>,
  ): Promise<void> {
    const { billing, account } = this.parts;
    if (!billing || !account.user || this.phase === 'paying') return;

    this.enter('paying');
    const outcome = await ask(billing, account.user.id).catch(() => 'failed' as const);
    if (outcome !== 'purchased' && outcome !== 'restored') return this.enter(outcome);

    this.paidAt = Date.now();
    this.enter(account.isPremium ? 'idle' : 'confirming');
    await account.refresh();
  }

  private enter(phase: PurchasePhase): void {
    this.phase = phase;
  }
}
