import { CHAPTER_THEMES, DAY_MS, type Book, type IsoDate } from '@sonaluna/domain';

import type { PickedFile } from '../../app/src/services/files/Files';
import type { StoredNote, StoredReading } from '../../app/src/types/storage';
import { SAMPLE_PROFILE } from '../../dev/sampleProfile';

const { id: profileId, termsAcceptedAt, houseSystem, ...birth } = SAMPLE_PROFILE;

/** 1 January 2017 and the days after it. */
export const nthDate = (days: number): IsoDate =>
  new Date(Date.UTC(2017, 0, 1) + days * DAY_MS).toISOString().slice(0, 10);

export const sampleNote = (date: IsoDate, text: string): StoredNote => ({
  id: `note-of-${date}`,
  date,
  source: 'week',
  text,
  updatedAt: `${date}T21:00:00.000Z`,
});

/** A higher `number` is a later book. */
export const sampleBook = (
  number: number,
  body = 'You take your time.',
  changes: Partial<Book> = {},
): Book => ({
  id: `volume-${number}`,
  profileId,
  birth,
  locale: 'en',
  createdAt: `${nthDate(number)}T12:00:00.000Z`,
  chapters: CHAPTER_THEMES.map((theme, at) => ({
    index: at + 1,
    title: `Part ${at + 1}`,
    theme,
    body,
  })),
  state: 'saved',
  ...changes,
});

export const sampleReading = (
  text: string,
  changes: Partial<StoredReading> = {},
): StoredReading => ({
  profileId,
  text,
  feeling: 'calm',
  locale: 'en',
  interpretation: {
    id: `reading-of-${text}`,
    createdAt: '2027-01-06T07:10:00.000Z',
    centralImage: 'A lantern on the stairs',
    meanings: [
      'The climb may echo how you find your calm.',
      'The new room could be a quiet part of you.',
    ],
    linkedBodies: ['moon', 'jupiter'],
    questions: ['Who helps you see the next step?', 'What would you like to make room for?'],
    status: 'done',
    needsSupport: false,
  },
  ...changes,
});

export const pickedFile = (content: string | Uint8Array): PickedFile => {
  const bytes = typeof content === 'string' ? new TextEncoder().encode(content) : content;
  return { size: bytes.length, bytes: () => Promise.resolve(bytes) };
};
