import type { IsoDate } from '@sonaluna/domain';

import type { StoredNote } from '../../types/storage';
import {
  excessOf,
  holdsText,
  joinTexts,
  withText,
  writtenText,
} from '../../helpers/utils/noteText';

// A file may have been edited by hand.
const withinLimit = (note: StoredNote) =>
  excessOf(note.text) > 0 ? withText({ ...note, text: '' }, writtenText(note)) : note;

/** The notes to write, and how many of them join two different texts of one date. */
export const mergeNotes = (held: StoredNote[], incoming: StoredNote[]) => {
  const byDate = new Map(held.map((note) => [note.date, note]));
  const changed = new Map<IsoDate, StoredNote>();
  const joined = new Set<IsoDate>();

  for (const theirs of incoming) {
    const { date } = theirs;
    const ours = changed.get(date) ?? byDate.get(date);
    const ourText = ours ? writtenText(ours) : '';
    const theirText = writtenText(theirs);
    if (!theirText.trim() || holdsText(ourText, theirText)) continue;
    if (!ours || holdsText(theirText, ourText)) {
      changed.set(date, withinLimit(theirs));
    } else {
      changed.set(date, withText(ours, joinTexts(ourText, theirText)));
      joined.add(date);
    }
  }
  return { notes: [...changed.values()], joinedNotes: joined.size };
};
