import {
  birthDetailsSchema,
  BODIES,
  BOOK_CHAPTERS,
  CHAPTER_THEMES,
  feelingField,
  instantField,
  isCalendarDate,
  localeField,
  NOTE_SOURCES,
} from '@sonaluna/domain';
import { array, boolean, number, object, string } from 'yup';

import type { StoredNote } from '../../../types/storage';

const id = string().required();
const text = string().defined();
const locale = localeField().required();
const feeling = feelingField();

export const dreamDraftSchema = object({
  text,
  feeling: feeling.notRequired().defined(),
  hide: array(text).required(),
});

export const dreamRequestSchema = object({
  profileId: id,
  status: string()
    .oneOf(['pending', 'failed'] as const)
    .required(),
  request: object({ text, locale, feeling, hide: array(text), requestId: string() }).required(),
});

export const readingSchema = object({
  profileId: id,
  text,
  feeling,
  locale,
  interpretation: object({
    id,
    createdAt: instantField().required(),
    centralImage: text,
    meanings: array(text).required(),
    linkedBodies: array(string().oneOf(BODIES).required()).required(),
    questions: array(text).required(),
    status: string()
      .oneOf(['done'] as const)
      .required(),
    needsSupport: boolean().default(false),
  }).required(),
});

const chapter = object({
  index: number().integer().min(1).max(BOOK_CHAPTERS).required(),
  title: text,
  theme: string().oneOf(CHAPTER_THEMES).required(),
  body: text,
});

export const bookSchema = object({
  id,
  profileId: id,
  birth: birthDetailsSchema.required(),
  locale,
  createdAt: instantField().required(),
  chapters: array(chapter.required()).max(BOOK_CHAPTERS).required(),
  state: string()
    .oneOf(['draft', 'complete', 'saved'] as const)
    .required(),
});

/** Without yup, because notes are read by the thousand and it would take most of that time. */
export const isNote = (data: unknown): data is StoredNote => {
  const note = Object(data) as Record<keyof StoredNote, unknown>;
  return (
    typeof note.id === 'string' &&
    typeof note.text === 'string' &&
    (note.draft === undefined || typeof note.draft === 'string') &&
    NOTE_SOURCES.some((source) => source === note.source) &&
    typeof note.date === 'string' &&
    isCalendarDate(note.date) &&
    typeof note.updatedAt === 'string' &&
    !Number.isNaN(Date.parse(note.updatedAt))
  );
};
