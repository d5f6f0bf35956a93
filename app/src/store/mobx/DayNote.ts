import type { IsoDate, NoteSource } from '@sonaluna/domain';
import { makeAutoObservable, observableRef, runInAction } from 'mobx';
import uuid from 'react-native-uuid';

import { storageFailureOf, type StorageFailure } from '../../helpers/storage';
import { withText, writtenText } from '../../helpers/utils/noteText';
import type { StorageService } from '../../services/storage/StorageService';
import type { StoredNote } from '../../types/storage';

const SAVE_DELAY_MS = 400;

/** One date's note while it is edited. It is bound to that date, so text cannot land on another. */
export class DayNote {
  /** Exactly as typed: changing it would interrupt a keyboard that is composing. */
  text = '';
  phase: 'loading' | 'ready' | 'unreadable' | 'newer' = 'loading';
  failure: StorageFailure | null = null;
  stored: StoredNote | null = null;
  /** The edit that storage has not confirmed yet. */
  unsaved: StoredNote | null = null;

  private timer: ReturnType<typeof setTimeout> | undefined = undefined;
  private saving: { edit: StoredNote; done: Promise<boolean> } | null = null;

  constructor(
    readonly date: IsoDate,
    private readonly notes: StorageService['notes'],
    private readonly onSettled: (day: DayNote) => void,
  ) {
    makeAutoObservable<this, 'notes' | 'onSettled' | 'timer' | 'saving'>(this, {
      stored: observableRef,
      unsaved: observableRef,
      notes: false,
      onSettled: false,
      timer: false,
      saving: false,
    });
  }

  /** The note as the person last saw it, saved or not. */
  get latest(): StoredNote | null {
    return this.unsaved && this.text.trim() ? this.unsaved : this.stored;
  }

  async open(): Promise<void> {
    if (this.phase !== 'ready') await this.load();
  }

  async load(): Promise<void> {
    try {
      const stored = await this.notes.read(this.date);
      runInAction(() => {
        this.stored = stored;
        this.phase = this.notes.isNewer(this.date) ? 'newer' : 'ready';
        if (!this.unsaved) this.revert();
      });
    } catch {
      runInAction(() => {
        if (!this.unsaved) this.phase = 'unreadable';
      });
    }
  }

  /** Without a `source`, the note keeps the one it has. */
  edit(text: string, source?: NoteSource): void {
    if (this.phase !== 'ready' || text === this.text) return;
    const before = this.unsaved ?? this.stored;
    const note = {
      id: before?.id ?? uuid.v4(),
      date: this.date,
      source: source ?? before?.source ?? 'calendar',
      text: before?.text ?? '',
      updatedAt: new Date().toISOString(),
    };
    this.text = text;
    this.unsaved = withText(note, text);
    // Not restarted by each key, so that steady typing is saved too.
    this.timer ??= setTimeout(() => void this.save(), SAVE_DELAY_MS);
  }

  /** Tells whether the text is now in storage. */
  save(): Promise<boolean> {
    this.stopTimer();
    const edit = this.unsaved;
    if (!edit) return Promise.resolve(true);
    if (this.saving?.edit !== edit) this.saving = { edit, done: this.write(edit) };
    return this.saving.done;
  }

  /** Tells whether the note is gone. */
  async remove(): Promise<boolean> {
    this.stopTimer();
    try {
      await this.notes.remove(this.date);
    } catch {
      await this.save();
      return false;
    }
    runInAction(() => {
      this.stored = null;
      this.revert();
      this.onSettled(this);
    });
    return true;
  }

  /** Goes back to what storage holds. */
  revert(): void {
    this.stopTimer();
    this.text = this.stored ? writtenText(this.stored) : '';
    this.unsaved = null;
    this.failure = null;
  }

  private async write(edit: StoredNote): Promise<boolean> {
    const note = writtenText(edit).trim() ? edit : null;
    const written = note ? this.notes.write(note) : this.notes.remove(this.date);
    const failure = await written.then(() => null, storageFailureOf);
    runInAction(() => {
      if (this.saving?.edit === edit) this.saving = null;
      if (!failure) this.stored = note;
      if (!failure && this.unsaved === edit) this.unsaved = null;
      this.failure = this.unsaved && failure;
      this.onSettled(this);
    });
    return !failure;
  }

  private stopTimer(): void {
    clearTimeout(this.timer);
    this.timer = undefined;
  }
}
