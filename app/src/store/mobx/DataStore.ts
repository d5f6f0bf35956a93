import type { IsoInstant } from '@sonaluna/domain';
import { action, makeObservable, observableRef } from 'mobx';

import { StorageError } from '../../helpers/storage';
import type { OpenedBackup } from '../../services/backup/backupFile';
import { BackupService } from '../../services/backup/BackupService';
import type { RestorePlan } from '../../services/backup/restorePlan';
import type { Files } from '../../services/files/Files';
import type { StorageService } from '../../services/storage/StorageService';
import type { SetAsideRecord, StorageProblem, Usage } from '../../types/storage';
import { LazyValue } from './LazyValue';
import type { NotesStore } from './NotesStore';

type DataParts = {
  storage: StorageService;
  files: Files;
  notes: NotesStore;
  /** Loads every store again. */
  reload: () => Promise<unknown>;
  /** Drops what the other stores hold only in memory, which `reload` would keep. */
  discardUnsaved: () => void;
};

export type RestoreOffer = { backup: OpenedBackup; plan: RestorePlan };

export class DataStore {
  /** The records that would not open and that the person has not been told of yet. */
  problems: StorageProblem[] = [];

  readonly usage = new LazyValue<Usage[]>([], () => this.parts.storage.usage());

  readonly setAside = new LazyValue<SetAsideRecord[]>([], () =>
    this.parts.storage.setAsideWriting(),
  );

  readonly exportedAt = new LazyValue<IsoInstant | null>(
    null,
    async () => (await this.parts.storage.lastExport.read())?.at ?? null,
  );

  private readonly backups: BackupService;
  private readonly reportedKeys = new Set<string>();

  constructor(private readonly parts: DataParts) {
    this.backups = new BackupService(parts.storage, parts.files, () => parts.notes.readAll());
    makeObservable<this, 'report'>(this, {
      problems: observableRef,
      dismissProblems: action,
      report: action,
    });
    parts.storage.onProblem((problem) => this.report(problem));
  }

  async load(): Promise<void> {
    await Promise.all([this.usage.refresh(), this.setAside.refresh(), this.exportedAt.refresh()]);
  }

  async exportBackup(): Promise<void> {
    await this.parts.notes.flush();
    await this.backups.share();
    await this.load();
  }

  /** Asks for a file and tells what it would add. Null when the person cancels. */
  async chooseBackup(): Promise<RestoreOffer | null> {
    const backup = await this.backups.pick();
    return backup && { backup, plan: await this.backups.plan(backup) };
  }

  async restore({ backup }: RestoreOffer): Promise<void> {
    // An edit that is still unsaved would later overwrite the text joined to it.
    const failure = await this.parts.notes.flush();
    if (failure) throw new StorageError(failure);
    await this.backups.restore(backup).finally(this.parts.reload);
  }

  async clear(): Promise<void> {
    const { storage, files, notes, reload, discardUnsaved } = this.parts;
    discardUnsaved();
    notes.discardEdits();
    await storage.clear().finally(reload);
    await files.removeLeftovers();
  }

  dismissProblems(cause: StorageProblem['cause']): void {
    this.problems = this.problems.filter((problem) => problem.cause !== cause);
  }

  private report(problem: StorageProblem): void {
    if (this.reportedKeys.has(problem.key)) return;
    this.reportedKeys.add(problem.key);
    this.problems = [...this.problems, problem];
  }
}
