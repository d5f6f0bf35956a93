import type { IsoDate } from '@sonaluna/domain';
import { action, makeObservable, observable, runInAction } from 'mobx';

import type { StorageFailure } from '../../helpers/storage';
import { foldText, searchTerms } from '../../helpers/utils/noteSearch';
import { writtenText } from '../../helpers/utils/noteText';
import type { StorageService } from '../../services/storage/StorageService';
import type { StoredNote } from '../../types/storage';
import { DayNote } from './DayNote';
import { LazyValue } from './LazyValue';

type Listed = { note: StoredNote; folded: string };

const toListed = (note: StoredNote): Listed => ({ note, folded: foldText(writtenText(note)) });

const newestFirst = (list: Listed[]) => list.sort((a, b) => (a.note.date < b.note.date ? 1 : -1));

const withNote = (list: Listed[], date: IsoDate, note: StoredNote | null): Listed[] => {
  const found = list.findIndex((listed) => listed.note.date <= date);
  const at = found < 0 ? list.length : found;
  const older = list.slice(list[at]?.note.date === date ? at + 1 : at);
  return list.slice(0, at).concat(note ? toListed(note) : [], older);
};

export class NotesStore {
  /** The dates that have a note. Opening it reads keys only. */
  readonly dates = new LazyValue<ReadonlySet<IsoDate>>(
    new Set(),
    async () => new Set(await this.storage.notes.ids()),
  );

  /** Every note, ready to be searched. */
  readonly list = new LazyValue<Listed[]>([], async () =>
    newestFirst((await this.readAll()).map(toListed)),
  );

  /** The dates whose last save failed. Their text lives only in memory until a retry works. */
  readonly failedDates = observable.set<IsoDate>();

  /** A date whose save failed as its editor was left, so the editor's own warning may go unseen. */
  leftUnsaved: IsoDate | null = null;

  private readonly days = new Map<IsoDate, DayNote>();

  constructor(private readonly storage: StorageService) {
    makeObservable(this, { leftUnsaved: observable, dismissUnsaved: action, discardEdits: action });
  }

  /** Reads again whatever has been opened, which at start-up is nothing. */
  async load(): Promise<void> {
    const days = [...this.days.values()].map((day) => day.load());
    await Promise.all([...days, this.dates.refresh(), this.list.refresh()]);
  }

  day(date: IsoDate): DayNote {
    const day =
      this.days.get(date) ?? new DayNote(date, this.storage.notes, (saved) => this.index(saved));
    this.days.set(date, day);
    return day;
  }

  hasNote(date: IsoDate): boolean {
    return this.dates.value.has(date);
  }

  /** The notes of `list` that hold every word of the query, newest first. */
  search(query: string): StoredNote[] {
    const terms = searchTerms(query);
    return this.list.value
      .filter(({ folded }) => terms.every((term) => folded.includes(term)))
      .map(({ note }) => note);
  }

  /** Includes text that could not be saved, so that an export rescues it. */
  async readAll(): Promise<StoredNote[]> {
    const byDate = new Map((await this.storage.notes.readAll()).map((note) => [note.date, note]));
    for (const { unsaved, latest } of this.days.values()) {
      if (unsaved && latest) byDate.set(latest.date, latest);
    }
    return [...byDate.values()];
  }

  /** Saves every edit now. Gives the cause if one could not be saved. */
  async flush(): Promise<StorageFailure | null> {
    const days = [...this.days.values()];
    await Promise.all(days.map((day) => day.save()));
    return days.find((day) => day.failure)?.failure ?? null;
  }

  async leave(date: IsoDate): Promise<void> {
    if (!(await this.day(date).save())) runInAction(() => (this.leftUnsaved = date));
  }

  dismissUnsaved(): void {
    this.leftUnsaved = null;
  }

  discardEdits(): void {
    this.days.forEach((day) => day.revert());
    this.failedDates.clear();
    this.dismissUnsaved();
  }

  private index({ date, latest, failure }: DayNote): void {
    if (failure) this.failedDates.add(date);
    else this.failedDates.delete(date);
    if (!failure && this.leftUnsaved === date) this.leftUnsaved = [...this.failedDates][0] ?? null;

    if (this.hasNote(date) !== Boolean(latest)) {
      this.dates.update((dates) => {
        const others = [...dates].filter((other) => other !== date);
        return new Set(latest ? [...others, date] : others);
      });
    }
    this.list.update((list) => withNote(list, date, latest));
  }
}
