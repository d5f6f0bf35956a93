import type {
  BirthProfile,
  Book,
  CalendarEvent,
  DayCard,
  DreamInterpretation,
  DreamRequest,
  Feeling,
  IsoInstant,
  Locale,
  NatalChart,
  Note,
  User,
} from '@sonaluna/domain';

export type StoredSettings = { locale: Locale | null; termsAcceptedAt: IsoInstant | null };

/** One record, so that a cut write cannot pair a profile with another's chart. */
export type StoredProfile = { profile: BirthProfile; chart: NatalChart };

export type DreamDraft = { text: string; feeling: Feeling | null; hide: string[] };

export type StoredDreamRequest = {
  profileId: string;
  status: 'pending' | 'failed';
  request: DreamRequest;
};

export type StoredReading = {
  profileId: string;
  text: string;
  feeling: Feeling;
  locale: Locale;
  interpretation: DreamInterpretation;
};

/** Milliseconds on the device's clock. */
export type StoredCooldown = { endsAt: number; checkedAt: number };

export type StoredWeek = { profileId: string; days: DayCard[] };

export type StoredMonth = { profileId: string; events: CalendarEvent[] };

/** `draft` holds all that was written while it is too long; `text` is the last that fitted. */
export type StoredNote = Note & { draft?: string };

/** What each kind of record holds. */
export type Records = {
  device: { id: string };
  settings: StoredSettings;
  account: User;
  profile: StoredProfile;
  note: StoredNote;
  dreamDraft: DreamDraft;
  dreamRequest: StoredDreamRequest;
  reading: StoredReading;
  cooldown: StoredCooldown;
  book: Book;
  bookDraft: Book;
  week: StoredWeek;
  month: StoredMonth;
  lastExport: { at: IsoInstant };
};

export type RecordKind = keyof Records;

/** A record that was found and could not be opened. */
export type StorageProblem = { key: string; kind: RecordKind; cause: 'damaged' | 'newer' };

/** A damaged record, exactly as it was found. */
export type SetAsideRecord = { key: string; kind: RecordKind; raw: string };

export type UsageGroup =
  'notes' | 'books' | 'bookDraft' | 'dreams' | 'profile' | 'caches' | 'setAside';

export type Usage = { group: UsageGroup; count: number; bytes: number };
