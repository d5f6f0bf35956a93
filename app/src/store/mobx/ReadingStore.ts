import { SECOND_MS, type DreamReply, type Feeling } from '@sonaluna/domain';
import { action, makeObservable, observable, observableRef } from 'mobx';

import { isFailure, type FailureCode, type RequestFailure } from '../../helpers/http';
import { pause } from '../../helpers/utils/pause';
import type { DreamService } from '../../services/dreams/DreamService';
import type { StoredDreamRequest, StoredReading } from '../../types/storage';
import type { AccountStore } from './AccountStore';
import type { CooldownStore } from './CooldownStore';
import type { DreamDraftStore } from './DreamDraftStore';
import type { KeptValue } from './KeptValue';
import type { ProfileStore } from './ProfileStore';

const IN_PROGRESS_RETRY_MS = 3 * SECOND_MS;

/** After these the server holds no reading for the request. After any other it may. */
const VERDICTS: FailureCode[] = [
  'ai_failed',
  'ai_timeout',
  'dream_cooldown',
  'premium_required',
  'invalid_request',
  'too_large',
];
/** No earlier try can have earned a reading, so any refusal of the first is final. */
const FIRST_TRY_VERDICTS: FailureCode[] = [
  ...VERDICTS,
  'sign_in_required',
  'profile_missing',
  'rate_limited',
  'internal',
];

type ReadingParts = {
  reading: KeptValue<StoredReading>;
  request: KeptValue<StoredDreamRequest>;
  dreams: DreamService;
  dream: DreamDraftStore;
  account: AccountStore;
  cooldown: CooldownStore;
  profile: ProfileStore;
  secureId: () => string;
};

/** Carries a dream to its reading. The request stays stored until the reading is, so neither is lost on the way. */
export class ReadingStore {
  isWaiting = false;
  failure: unknown = null;

  private underWay = Promise.resolve();

  constructor(private readonly parts: ReadingParts) {
    makeObservable<this, 'show'>(this, {
      isWaiting: observable,
      failure: observableRef,
      show: action,
    });
  }

  get latest(): StoredReading | null {
    return this.parts.profile.own(this.parts.reading.value);
  }

  get isUnsaved(): boolean {
    return this.parts.reading.isUnsaved;
  }

  /** A dream that was sent, and may have been read, with no reply yet. */
  get pending(): StoredDreamRequest | null {
    const request = this.parts.profile.own(this.parts.request.value);
    return request?.status === 'pending' && this.parts.account.user ? request : null;
  }

  async interpret(feeling: Feeling): Promise<void> {
    const { dream, profile, request, secureId } = this.parts;
    // A new id would forfeit the reading that the pending one may have earned.
    if (this.pending || this.isWaiting || !profile.id) return this.resume();

    const fresh = { ...dream.request, feeling, requestId: secureId() };
    const pending = { profileId: profile.id, status: 'pending', request: fresh } as const;
    await this.waitFor(async () => {
      await request.commit(pending);
      await this.send(pending, FIRST_TRY_VERDICTS);
    });
  }

  async resume(): Promise<void> {
    // A phone that wakes has yet to learn that the connection of the last try died in its sleep.
    await this.underWay;
    const { pending } = this;
    if (pending && !this.isWaiting) await this.waitFor(() => this.send(pending, VERDICTS));
  }

  /** A reply that is still on its way will be dropped. */
  withdraw(): void {
    this.parts.request.hold(null);
  }

  /** Stores the reading, and only then lets go of the draft and the request. */
  readonly save = async (): Promise<void> => {
    const { reading, request, dream } = this.parts;
    const text = reading.value?.text;
    if (text === undefined || !(await reading.save())) return;
    await dream.finish(text);
    await request.set(null);
  };

  dismissFailure(): void {
    this.show(this.isWaiting, null);
  }

  private waitFor(work: () => Promise<void>): Promise<void> {
    this.show(true, null);
    this.underWay = work().then(
      () => this.show(false, null),
      (failure: unknown) => this.show(false, failure),
    );
    return this.underWay;
  }

  private async send(pending: StoredDreamRequest, verdicts: FailureCode[]): Promise<void> {
    try {
      const reply = await this.parts.dreams.interpret(pending.request);
      if (this.isWanted(pending)) await this.receive(pending, reply);
    } catch (failure) {
      if (!this.isWanted(pending)) return;
      if (isFailure(failure, ...verdicts)) await this.giveUp(pending, failure);
      if (!isFailure(failure, 'dream_in_progress')) throw failure;
      await pause(IN_PROGRESS_RETRY_MS);
      if (this.pending) await this.send(pending, VERDICTS);
    }
  }

  private async receive({ profileId, request }: StoredDreamRequest, reply: DreamReply) {
    const { nextAt, nextInSeconds, ...interpretation } = reply;
    const { text, feeling, locale } = request;
    this.parts.reading.hold({ profileId, text, feeling, locale, interpretation });
    await Promise.all([this.save(), this.parts.cooldown.start(nextInSeconds)]);
  }

  private async giveUp(pending: StoredDreamRequest, { code, details }: RequestFailure) {
    const { request, cooldown } = this.parts;
    await request.set({ ...pending, status: 'failed' });
    if (code === 'dream_cooldown') await cooldown.start(details.retryAfterSeconds ?? 0);
  }

  // Signing out, clearing the data and editing the birth details each withdraw a request.
  private isWanted({ request }: StoredDreamRequest): boolean {
    const stored = this.parts.profile.own(this.parts.request.value);
    return stored?.request.requestId === request.requestId;
  }

  private show(isWaiting: boolean, failure: unknown): void {
    this.isWaiting = isWaiting;
    this.failure = failure;
  }
}
