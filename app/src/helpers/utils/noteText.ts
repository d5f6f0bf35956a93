import { countCharacters, NOTE_MAX_CHARACTERS, tidyText } from '@sonaluna/domain';

import type { StoredNote } from '../../types/storage';

/** How many characters must go before the text fits in a note. */
export const excessOf = (text: string): number =>
  Math.max(0, countCharacters(text) - NOTE_MAX_CHARACTERS);

export const writtenText = (note: StoredNote): string => note.draft ?? note.text;

/** Text that is too long is never cut: it waits as a draft beside the last text that fitted. */
export const withText = (note: StoredNote, text: string): StoredNote => {
  const { id, date, source, updatedAt } = note;
  return excessOf(text) > 0 ? { ...note, draft: text } : { id, date, source, text, updatedAt };
};

/** By whole lines, so that "no" is not taken to be part of "nothing". */
export const holdsText = (whole: string, part: string): boolean =>
  `\n${tidyText(whole)}\n`.includes(`\n${tidyText(part)}\n`);

export const joinTexts = (first: string, second: string): string =>
  first.trim() ? `${first.trimEnd()}\n\n${second}` : second;
