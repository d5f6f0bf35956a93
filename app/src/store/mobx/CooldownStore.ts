import { SECOND_MS } from '@sonaluna/domain';
import { action, computed, makeObservable, observable } from 'mobx';

import type { StoredCooldown } from '../../types/storage';
import type { KeptValue } from './KeptValue';

/** Counts down from the server's figure on the monotonic clock, which nobody can set. */
export class CooldownStore {
  secondsLeft = 0;

  private deadline = 0;

  constructor(private readonly kept: KeptValue<StoredCooldown>) {
    makeObservable(this, { secondsLeft: observable, isRunning: computed, tick: action });
  }

  get isRunning(): boolean {
    return this.secondsLeft > 0;
  }

  /** On the device's clock, whatever that says now. */
  get endsAt(): number {
    return Date.now() + this.msLeft;
  }

  async start(seconds: number): Promise<void> {
    const now = Date.now();
    const saving = this.kept.set(
      seconds > 0 ? { checkedAt: now, endsAt: now + seconds * SECOND_MS } : null,
    );
    this.resume();
    await saving;
  }

  /** The monotonic clock stops while a phone sleeps; the wall clock bridges the gap until the server is asked. */
  resume(): void {
    const { endsAt = 0, checkedAt = 0 } = this.kept.value ?? {};
    this.deadline = performance.now() + (endsAt - Math.max(Date.now(), checkedAt));
    this.tick();
  }

  tick(): void {
    this.secondsLeft = Math.max(0, Math.ceil(this.msLeft / SECOND_MS));
  }

  // Whole, or the clock's rounding error would be rounded up to a further second.
  private get msLeft(): number {
    return Math.round(this.deadline - performance.now());
  }
}
