import { LIBRARY_MAX_BOOKS, type Book } from '@sonaluna/domain';

import { StorageError } from '../../helpers/storage';
import type { StorageService } from '../../services/storage/StorageService';
import { LazyValue } from './LazyValue';

const newestFirst = (books: Book[]) =>
  books.sort((a, b) => Date.parse(b.createdAt) - Date.parse(a.createdAt));

const without = (books: Book[], id: string) => books.filter((book) => book.id !== id);

export class LibraryStore {
  private readonly shelf = new LazyValue<Book[]>([], async () =>
    newestFirst(await this.storage.books.readAll()),
  );

  private lastSave: Promise<unknown> = Promise.resolve();

  constructor(private readonly storage: StorageService) {}

  /** Newest first; empty until `open` has read them. */
  get books(): Book[] {
    return this.shelf.value;
  }

  get status() {
    return this.shelf.status;
  }

  get isFull(): boolean {
    return this.books.length >= LIBRARY_MAX_BOOKS;
  }

  has(id: string): boolean {
    return this.books.some((book) => book.id === id);
  }

  load(): Promise<void> {
    return this.shelf.refresh();
  }

  open(): Promise<void> {
    return this.shelf.open();
  }

  /** Evicts nothing. Rejects with a StorageError when the book could not be written. */
  save(book: Book): Promise<'saved' | 'libraryFull'> {
    // One at a time, or two books could both take the last place.
    const add = () => this.add({ ...book, state: 'saved' });
    const saving = this.lastSave.then(add, add);
    this.lastSave = saving;
    return saving;
  }

  async remove(id: string): Promise<void> {
    await this.storage.books.remove(id);
    this.shelf.update((books) => without(books, id));
  }

  private async add(book: Book) {
    await this.open();
    if (this.status === 'failed') throw new StorageError('unreadable');
    if (this.isFull && !this.has(book.id)) return 'libraryFull';
    await this.storage.books.write(book);
    this.shelf.update((books) => newestFirst([book, ...without(books, book.id)]));
    return 'saved';
  }
}
