import type { User } from '@sonaluna/domain';

import { isFailure, RequestFailure } from '../../helpers/http';
import type { AccountService } from '../../services/account/AccountService';
import type { CooldownStore } from './CooldownStore';
import type { KeptValue } from './KeptValue';
import type { SettingsStore } from './SettingsStore';

export type AccessStep = 'signIn' | 'verifyEmail' | 'premium';

export const isAccessRefusal = (error: unknown) =>
  isFailure(error, 'sign_in_required', 'email_unverified', 'premium_required');

type AccountParts = {
  token: KeptValue<string>;
  lastKnown: KeptValue<User>;
  accounts: AccountService;
  cooldown: CooldownStore;
  settings: SettingsStore;
  onSignedIn: () => void;
  onSignedOut: () => Promise<unknown>;
};

export class AccountStore {
  private readonly refreshes = { asked: 0, answered: 0 };

  constructor(private readonly parts: AccountParts) {}

  get token(): string | null {
    return this.parts.token.value;
  }

  get user(): User | null {
    return this.token ? this.parts.lastKnown.value : null;
  }

  get isPremium(): boolean {
    return this.user?.isPremium ?? false;
  }

  /** The session ended by itself, so this is no guest. */
  get hasLapsed(): boolean {
    return !this.token && this.parts.lastKnown.value !== null;
  }

  /** The first thing that still stands between the person and the full book. */
  get missingStep(): AccessStep | null {
    if (!this.user) return 'signIn';
    if (!this.user.emailVerified) return 'verifyEmail';
    return this.isPremium ? null : 'premium';
  }

  sendCode(email: string): Promise<void> {
    return this.parts.accounts.sendCode(email, this.parts.settings.locale);
  }

  async signIn(email: string, code: string): Promise<void> {
    const { token, user } = await this.parts.accounts.checkCode(email, code);
    if (this.parts.lastKnown.value?.id !== user.id) await this.parts.onSignedOut();
    this.revokeToken();
    await Promise.all([this.remember(user), this.parts.token.set(token)]);
    this.parts.onSignedIn();
  }

  /** Out of reach of the server, the last known account stands. */
  async refresh(): Promise<void> {
    const { token, refreshes } = this;
    const turn = (refreshes.asked += 1);
    const user = token && (await this.parts.accounts.fetchUser().catch(() => null));
    // A slow reply from before a purchase must not take Premium away again.
    if (!user || token !== this.token || turn < refreshes.answered) return;
    refreshes.answered = turn;
    await this.remember(user);
  }

  async signOut(): Promise<void> {
    this.revokeToken();
    await this.forget();
  }

  async expire(): Promise<void> {
    await this.parts.token.set(null);
  }

  async deleteFromServer(): Promise<void> {
    // As a guest the call would succeed and leave the account standing.
    if (this.hasLapsed) throw new RequestFailure('sign_in_required');
    await this.parts.accounts.deleteEverything();
    await Promise.all([this.parts.settings.withdrawTerms(), this.forget()]);
  }

  // Not awaited, so that signing out works offline; the token then lapses by itself.
  private revokeToken(): void {
    if (this.token) this.parts.accounts.signOut().catch(() => undefined);
  }

  private remember(user: User) {
    return Promise.all([
      this.parts.lastKnown.set(user),
      this.parts.cooldown.start(user.nextDreamInSeconds),
    ]);
  }

  private forget() {
    const { token, lastKnown, cooldown, onSignedOut } = this.parts;
    return Promise.all([token.set(null), lastKnown.set(null), cooldown.start(0), onSignedOut()]);
  }
}
