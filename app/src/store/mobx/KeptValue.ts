import { action, makeObservable, observable, observableRef, runInAction } from 'mobx';

import type { Slot } from '../../helpers/storage';

/** One stored record, held in memory for the screens. */
export class KeptValue<T> {
  value: T | null = null;
  /** The last write failed, so `value` lives only in memory until `save` works. */
  isUnsaved = false;

  constructor(private readonly slot: Slot<T>) {
    makeObservable<this, 'show'>(this, {
      value: observableRef,
      isUnsaved: observable,
      hold: action,
      show: action,
    });
  }

  async load(): Promise<void> {
    const before = this.value;
    const stored = await this.slot.read();
    // What was set meanwhile, or is still unsaved, is newer than what was read.
    if (!this.isUnsaved && this.value === before) this.show(stored);
  }

  /** Shows a value that `save` is about to store. */
  hold(value: T | null): void {
    this.value = value;
  }

  /** Shows the value at once, and tells whether it was stored. */
  set(value: T | null): Promise<boolean> {
    this.hold(value);
    return this.save();
  }

  /** Shows the value only once it is stored, and rejects otherwise. */
  async commit(value: T | null): Promise<void> {
    await this.write(value);
    this.show(value);
  }

  readonly save = async (): Promise<boolean> => {
    const isStored = await this.write(this.value).then(
      () => true,
      () => false,
    );
    runInAction(() => (this.isUnsaved = !isStored));
    return isStored;
  };

  discardUnsaved(): void {
    if (this.isUnsaved) this.show(null);
  }

  private write(value: T | null): Promise<void> {
    return value === null ? this.slot.remove() : this.slot.write(value);
  }

  private show(value: T | null): void {
    this.value = value;
    this.isUnsaved = false;
  }
}
