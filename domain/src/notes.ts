import type { IsoDate, IsoInstant } from './chart';

export const NOTE_SOURCES = ['week', 'calendar'] as const;
export type NoteSource = (typeof NOTE_SOURCES)[number];

/** One a date. `source` is where it was last written. */
export type Note = {
  id: string;
  date: IsoDate;
  source: NoteSource;
  text: string;
  updatedAt: IsoInstant;
};
