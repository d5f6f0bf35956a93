import type { StoredNote } from '../../types/storage';
import type { Files } from '../files/Files';
import type { StorageService } from '../storage/StorageService';
import { openBackupFile, toBackupFile, type Backup, type OpenedBackup } from './backupFile';
import { planRestore, type RestorePlan } from './restorePlan';

export class BackupService {
  constructor(
    private readonly storage: StorageService,
    private readonly files: Files,
    private readonly readNotes: () => Promise<StoredNote[]>,
  ) {}

  async share(): Promise<void> {
    const { storage } = this;
    const now = new Date();
    const backup = await this.readDevice();
    await this.files.share(
      toBackupFile(backup, await storage.setAsideWriting(), storage.format, now),
    );
    // The file has left, so failing to note the time does not make this a failed export.
    await storage.lastExport.write({ at: now.toISOString() }).catch(() => undefined);
  }

  /** Null when the person cancels. */
  async pick(): Promise<OpenedBackup | null> {
    const file = await this.files.pick();
    return file && openBackupFile(file, this.storage.format);
  }

  async plan(backup: OpenedBackup): Promise<RestorePlan> {
    return planRestore(await this.readDevice(), backup);
  }

  /** If it is cut short, restoring the same file again adds the rest. */
  async restore(backup: OpenedBackup): Promise<void> {
    const { storage } = this;
    const { notes, books, bookDraft, dreamDraft, reading, profile } = (await this.plan(backup))
      .additions;
    await storage.notes.writeAll(notes);
    await storage.books.writeAll(books);
    if (bookDraft) await storage.bookDraft.write(bookDraft);
    if (dreamDraft) await storage.dreamDraft.write(dreamDraft);
    if (reading) await storage.reading.write(reading);
    // Last, so that a first launch keeps offering the restore until all of it has landed.
    if (profile) await storage.profile.write(profile);
  }

  private async readDevice(): Promise<Backup> {
    const { storage } = this;
    return {
      profile: await storage.profile.read(),
      notes: await this.readNotes(),
      reading: await storage.reading.read(),
      dreamDraft: await storage.dreamDraft.read(),
      books: await storage.books.readAll(),
      bookDraft: await storage.bookDraft.read(),
    };
  }
}
