import { cleanText } from './text/cleanText';
import { blankOut, type Span } from './text/spans';
import { splitWords } from './text/words';

/** The words that the user can still tap to hide, as `[start, end]` in the text as it was sent. */
export const visibleWords = (text: string, hidden: readonly Span[]): [number, number][] => {
  const clean = cleanText(blankOut(text, hidden));
  return splitWords(clean.text)
    .map(clean.toOriginal)
    .map(({ start, end }) => [start, end]);
};
