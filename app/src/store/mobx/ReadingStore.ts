import { SECOND_MS, type DreamReply, type Feeling } from '@sonaluna/domain';
import { action, makeObservable, observable, observableRef } from 'mobx';

import { isFailure } from '../../helpers/http';
import { pause } from '../../helpers/utils/pause';
import type { DreamService } from '../../services/dreams/DreamService';
import type { StoredDreamRequest, StoredReading } from '../../types/storage';
import type { AccountStore } from './AccountStore';
import type { CooldownStore } from './CooldownStore';
import type { DreamDraftStore } from './DreamDraftStore';
import type { KeptValue } from './KeptValue';
import type { ProfileStore } from './ProfileStore';
import type { SettingsStore } from './SettingsStore';

const IN_PROGRESS_RETRY_MS = 3 * SECOND_MS;

type ReadingParts = {
  reading: KeptValue<StoredReading>;
  request: KeptValue<StoredDreamRequest>;
  dreams: DreamService;
  dream: DreamDraftStore;
  account: AccountStore;
  cooldown: CooldownStore;
  profile: ProfileStore;
  settings: SettingsStore;
  secureId: () => string;
};

/** Carries a dream to its reading. The request stays stored until the reading is, so neither is lost on the way. */
export class ReadingStore {
  isWaiting = false;
  failure: unknown = null;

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
    const { dream, profile, request, settings, secureId } = this.parts;
    // A new id would forfeit the reading that the pending one may have earned.
    if (this.pending || this.isWaiting || !profile.id) return this.resume();

    const { text, hide } = dream.draft;
    const fresh = { text, hide, feeling, locale: settings.locale, requestId: secureId() };
    const pending = { profileId: profile.id, status: 'pending', request: fresh } as const;
    await this.attempt(pending, () => request.commit(pending));
  }

  async resume(): Promise<void> {
    if (this.pending && !this.isWaiting) await this.attempt(this.pending);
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

  private async attempt(pending: StoredDreamRequest, prepare?: () => Promise<void>): Promise<void> {
    this.show(true, null);
    try {
      await prepare?.();
      const reply = await this.ask(pending);
      if (reply && this.isWanted(pending)) await this.receive(pending, reply);
      this.show(false, null);
    } catch (failure) {
      if (this.isWanted(pending)) await this.settle(pending, failure);
      this.show(false, failure);
    }
  }

  private async ask(pending: StoredDreamRequest): Promise<DreamReply | null> {
    while (this.isWanted(pending)) {
      try {
        return await this.parts.dreams.interpret(pending.request);
      } catch (failure) {
        if (!isFailure(failure, 'dream_in_progress')) throw failure;
        await pause(IN_PROGRESS_RETRY_MS);
      }
    }
    return null;
  }

  private async receive({ profileId, request }: StoredDreamRequest, reply: DreamReply) {
    const { nextAt, nextInSeconds, ...interpretation } = reply;
    const { text, feeling, locale } = request;
    this.parts.reading.hold({ profileId, text, feeling, locale, interpretation });
    await Promise.all([this.save(), this.parts.cooldown.start(nextInSeconds)]);
  }

  /** Only the server's own verdict ends a request; after anything else a reading may be waiting. */
  private async settle(pending: StoredDreamRequest, failure: unknown): Promise<void> {
    const { request, cooldown } = this.parts;
    if (
      !isFailure(
        failure,
        'ai_failed',
        'ai_timeout',
        'dream_cooldown',
        'premium_required',
        'invalid_request',
        'too_large',
      )
    )
      return;
    await request.set({ ...pending, status: 'failed' });
    if (failure.code === 'dream_cooldown')
      await cooldown.start(failure.details.retryAfterSeconds ?? 0);
  }

  // Signing out, clearing the data and editing the birth details each withdraw a request.
  private isWanted({ request }: StoredDreamRequest): boolean {
    return this.pending?.request.requestId === request.requestId;
  }

  private show(isWaiting: boolean, failure: unknown): void {
    this.isWaiting = isWaiting;
    this.failure = failure;
  }
}
