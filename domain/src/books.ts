import type { BirthDetails, IsoInstant } from './chart';
import type { Locale } from './locales';

/** Chapter `index` has the theme at `index - 1`. */
export const CHAPTER_THEMES = [
  'character',
  'emotions',
  'mind',
  'relationships',
  'talents',
  'vocation',
  'challenges',
  'lifeThemes',
] as const;
export type ChapterTheme = (typeof CHAPTER_THEMES)[number];

export const BOOK_CHAPTERS = CHAPTER_THEMES.length;

export type Chapter = { index: number; title: string; theme: ChapterTheme; body: string };

export type Book = {
  id: string;
  profileId: string;
  /** The birth it was written for, which outlasts edits to the profile. */
  birth: BirthDetails;
  locale: Locale;
  createdAt: IsoInstant;
  chapters: Chapter[];
  state: 'draft' | 'complete' | 'saved';
};
