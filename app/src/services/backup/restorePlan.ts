import { LIBRARY_MAX_BOOKS, type Book } from '@sonaluna/domain';

import { isSameBirth } from '../../helpers/utils/sameBirth';
import type { Backup, OpenedBackup } from './backupFile';
import { mergeNotes } from './mergeNotes';

const SINGLE_PARTS = ['profile', 'reading', 'dreamDraft', 'bookDraft'] as const;
type SinglePart = (typeof SINGLE_PARTS)[number];

export type RestorePlan = {
  /** The records to write. */
  additions: Backup;
  addsNothing: boolean;
  joinedNotes: number;
  /** What stays in the file, because the device has room for one and keeps its own. */
  passedOver: SinglePart[];
  booksWithoutRoom: number;
  damaged: number;
};

const mergeBooks = (held: Book[], incoming: Book[]) => {
  const missing = new Map(incoming.map((book) => [book.id, book]));
  held.forEach((book) => missing.delete(book.id));
  const books = [...missing.values()]
    .sort((a, b) => Date.parse(b.createdAt) - Date.parse(a.createdAt))
    .slice(0, Math.max(0, LIBRARY_MAX_BOOKS - held.length));
  return { books, booksWithoutRoom: missing.size - books.length };
};

/** What a file adds to a device. Nothing that the device shows is replaced. */
export const planRestore = (device: Backup, file: OpenedBackup): RestorePlan => {
  const profile = (device.profile ?? file.profile)?.profile;
  const fileProfile = file.profile?.profile;
  const isSameChart = Boolean(profile && fileProfile && isSameBirth(profile, fileProfile));

  const isShown = (record: { profileId: string } | null) => record?.profileId === profile?.id;
  // The same birth typed again on a new phone has a new id, and its reading still applies.
  const adopt = <T extends { profileId: string }>(record: T | null) =>
    record && profile && isSameChart && record.profileId === fileProfile?.id
      ? { ...record, profileId: profile.id }
      : null;

  const { notes, joinedNotes } = mergeNotes(device.notes, file.notes);
  const { books, booksWithoutRoom } = mergeBooks(device.books, file.books);
  const fileDraft = file.dreamDraft?.text.trim() ? file.dreamDraft : null;
  const additions: Backup = {
    profile: device.profile ? null : file.profile,
    notes,
    reading: isShown(device.reading) ? null : adopt(file.reading),
    dreamDraft: device.dreamDraft?.text.trim() ? null : fileDraft,
    books,
    bookDraft: device.bookDraft ? null : (adopt(file.bookDraft) ?? file.bookDraft),
  };

  const differs: Record<SinglePart, unknown> = {
    profile: fileProfile && !isSameChart,
    reading: file.reading && file.reading.interpretation.id !== device.reading?.interpretation.id,
    dreamDraft: fileDraft && fileDraft.text !== device.dreamDraft?.text,
    bookDraft: file.bookDraft && file.bookDraft.id !== device.bookDraft?.id,
  };
  return {
    additions,
    addsNothing: notes.length + books.length === 0 && !SINGLE_PARTS.some((part) => additions[part]),
    joinedNotes,
    passedOver: SINGLE_PARTS.filter((part) => differs[part] && !additions[part]),
    booksWithoutRoom,
    damaged: file.damaged,
  };
};
