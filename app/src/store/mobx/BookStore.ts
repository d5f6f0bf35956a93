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

  /** Whom the queue is being written for. */
  private owner: BookOwner | null = null;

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
    if (this.owner && this.isCurrent(this.owner))
      return this.show([...new Set([...this.queue, ...indexes])]);

    const { id: profileId, birth } = this.parts.profile;
    if (!profileId || !birth) return;
    this.owner = { profileId, birth, locale: this.parts.settings.locale };
    this.show(indexes);
    await this.writeQueue(this.owner);
  }

  /** Whatever is still being written will be dropped. */
  stop(failure?: unknown): void {
    this.owner = null;
    this.show([], failure);
  }

  async startAgain(): Promise<void> {
    this.stop();
    await this.kept.set(null);
  }

  private async writeQueue(owner: BookOwner): Promise<void> {
    try {
      while (this.owner === owner) await this.writeNext(owner);
    } catch (failure) {
      if (this.owner === owner) this.stop(this.isCurrent(owner) ? failure : null);
    }
  }

  private async writeNext(owner: BookOwner): Promise<void> {
    const [index] = this.queue;
    // After a change of birth or language, going on would replace this book unasked.
    if (!index || !this.isCurrent(owner)) return this.stop();

    const chapter = await this.parts.books.writeChapter(index, owner.locale);
    if (this.owner !== owner) return;

    const saving = this.kept.set(this.withChapter(owner, chapter));
    this.show(this.queue.slice(1));
    await saving;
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
