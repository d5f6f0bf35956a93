import { makeAutoObservable, observableRef, runInAction } from 'mobx';

/** Stored data that stays unread until a screen opens it, so that start-up does not grow with it. */
export class LazyValue<T> {
  status: 'unopened' | 'loading' | 'ready' | 'failed' = 'unopened';

  private reading: Promise<void> = Promise.resolve();

  constructor(
    public value: T,
    private readonly read: () => Promise<T>,
  ) {
    makeAutoObservable<this, 'read' | 'reading'>(this, {
      value: observableRef,
      read: false,
      reading: false,
    });
  }

  /** Reads the first time, and again after a failure. */
  open(): Promise<void> {
    if (this.status === 'unopened' || this.status === 'failed') {
      this.status = 'loading';
      return this.refresh();
    }
    return this.reading;
  }

  /** For a value that nothing keeps up to date between visits. */
  reopen(): Promise<void> {
    return this.status === 'ready' ? this.refresh() : this.open();
  }

  /** Reads again, if it was ever opened. */
  refresh(): Promise<void> {
    if (this.status !== 'unopened') this.reading = this.fetch();
    return this.reading;
  }

  update(change: (value: T) => T): void {
    if (this.status !== 'unopened') this.value = change(this.value);
  }

  private async fetch(): Promise<void> {
    try {
      const value = await this.read();
      runInAction(() => {
        this.value = value;
        this.status = 'ready';
      });
    } catch {
      runInAction(() => (this.status = 'failed'));
    }
  }
}
