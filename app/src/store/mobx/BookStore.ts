import { BOOK_CHAPTERS, CHAPTER_THEMES, type Book, type Chapter } from '@sonaluna/domain';
import { action, makeObservable, observableRef } from 'mobx';
import uuid from 'react-native-uuid';

import type { BookService } from '../../services/books/BookService';
import type { KeptValue } from './KeptValue';
import type { ProfileStore } from './ProfileStore';
import type { SettingsStore } from './SettingsStore';

type BookParts = {
  books: BookService;
  profile: ProfileStore;
  settings: SettingsStore;
};

type BookOwner = Pick<Book, 'profileId' | 'birth' | 'locale'>;

export const chapterOf = (book: Book | null | undefined, index: number) =>
  book?.chapters.find((chapter) => chapter.index === index);

/** The book in progress. Each chapter is stored as it arrives. */
export class BookStore {
  /** The chapters asked for; the first is being written. */
  queue: number[] = [];
  failure: unknown = null;

  private isRunning = false;

  constructor(
    readonly kept: KeptValue<Book>,
    private readonly parts: BookParts,
  ) {
    makeObservable<this, 'show'>(this, {
      queue: observableRef,
      failure: observableRef,
      show: action,
    });
  }

  get draft(): Book | null {
    return this.kept.value;
  }

  /** Written for other birth details or in another language, so the next chapter starts a new book. */
  get isOutdated(): boolean {
    return this.draft !== null && !this.isCurrent(this.draft);
  }

  get unwritten(): number[] {
    return CHAPTER_THEMES.map((_, at) => at + 1).filter((index) => !chapterOf(this.draft, index));
  }

  async write(indexes: number[]): Promise<void> {
    this.show([...new Set([...this.queue, ...indexes])]);
    if (this.isRunning) return;

    this.isRunning = true;
    try {
      for (let [index] = this.queue; index; [index] = this.queue) await this.writeNext(index);
    } catch (failure) {
      this.show([], failure);
    } finally {
      this.isRunning = false;
    }
  }

  /** Whatever is still being written will be dropped. */
  stop(): void {
    this.show([]);
  }

  async startAgain(): Promise<void> {
    this.stop();
    await this.kept.set(null);
  }

  private async writeNext(index: number): Promise<void> {
    const { id: profileId, birth } = this.parts.profile;
    if (!profileId || !birth) return this.stop();

    const owner = { profileId, birth, locale: this.parts.settings.locale };
    const chapter = await this.parts.books.writeChapter(index, owner.locale);
    if (!this.queue.includes(index)) return;

    await this.kept.set(this.withChapter(owner, chapter));
    // After a change of birth or language, going on would replace this book unasked.
    this.show(this.isCurrent(owner) ? this.queue.filter((other) => other !== index) : []);
  }

  private withChapter(owner: BookOwner, chapter: Chapter): Book {
    const { draft } = this;
    const book =
      draft?.profileId === owner.profileId && draft.locale === owner.locale
        ? draft
        : { ...owner, id: uuid.v4(), createdAt: new Date().toISOString(), chapters: [] };
    const chapters = [
      ...book.chapters.filter(({ index }) => index !== chapter.index),
      chapter,
    ].sort((a, b) => a.index - b.index);
    return { ...book, chapters, state: chapters.length === BOOK_CHAPTERS ? 'complete' : 'draft' };
  }

  private isCurrent({ profileId, locale }: BookOwner): boolean {
    return profileId === this.parts.profile.id && locale === this.parts.settings.locale;
  }

  private show(queue: number[], failure: unknown = null): void {
    this.queue = queue;
    this.failure = failure;
  }
}
