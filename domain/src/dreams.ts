import type { IsoInstant } from './chart';
import type { Locale } from './locales';
import type { Body } from './zodiac';

export const FEELINGS = ['joy', 'fear', 'calm', 'confusion', 'sadness', 'other'] as const;
export type Feeling = (typeof FEELINGS)[number];

export const HIDDEN_KINDS = [
  'name',
  'email',
  'phone',
  'url',
  'handle',
  'address',
  'id',
  'chosen',
] as const;
export type HiddenKind = (typeof HIDDEN_KINDS)[number];

/** `start` and `end` index the text as it was sent, in UTF-16 units. */
export type HiddenSpan = { start: number; end: number; kind: HiddenKind; placeholder: string };

export type DreamPreviewRequest = { text: string; locale: Locale; hide?: string[] };

export type DreamPreview = { text: string; hidden: HiddenSpan[] };

/** `words` are the `[start, end]` spans still visible; a phone cannot split Chinese by itself. */
export type DreamPreviewReply = DreamPreview & { words: [number, number][]; needsSupport: boolean };

export type DreamRequest = DreamPreviewRequest & { feeling: Feeling; requestId?: string };

export type DreamInterpretation = {
  id: string;
  createdAt: IsoInstant;
  centralImage: string;
  meanings: string[];
  /** `linkedBodies[i]` is the natal body that `meanings[i]` draws on. */
  linkedBodies: Body[];
  questions: string[];
  status: 'done';
  /** The writer spoke of harming themselves in waking life, so the app points to human help. */
  needsSupport: boolean;
};

/** `nextInSeconds` lets the countdown ignore the phone's clock. */
export type DreamReply = DreamInterpretation & { nextAt: IsoInstant; nextInSeconds: number };
