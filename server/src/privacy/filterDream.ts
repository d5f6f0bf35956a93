import { DEFAULT_LOCALE, type DreamPreview, type DreamPreviewRequest } from '@sonaluna/domain';

import { findChosenWords } from './chosenWords';
import { findAddresses } from './details/addresses';
import { findEmails } from './details/emails';
import { findHandles } from './details/handles';
import { findLinks } from './details/links';
import { findNumbers } from './details/numbers';
import type { Finding } from './finding';
import { findNames } from './names/findNames';
import { createPlaceholders } from './placeholders';
import { cleanText } from './text/cleanText';
import { fold } from './text/fold';
import { blankOut, mergeSpans, replaceSpans } from './text/spans';

/** Reads the text folded, and as it was typed where capitals matter. */
type Finder = (folded: string, typed: string) => Finding[];

// Surest first: each finder reads only what the earlier ones left.
const FINDERS: Finder[] = [
  findEmails,
  findLinks,
  findHandles,
  findAddresses,
  findNumbers,
  findNames,
];

const findDetails = (typed: string): Finding[] => {
  const folded = fold(typed);
  return FINDERS.reduce<Finding[]>(
    (found, find) => [...found, ...find(blankOut(folded, found), blankOut(typed, found))],
    [],
  );
};

export const filterDream = ({ text, locale, hide = [] }: DreamPreviewRequest): DreamPreview => {
  const clean = cleanText(text);
  const details = findDetails(clean.text);
  const placeholderFor = createPlaceholders(locale);

  const hidden = mergeSpans([...details, ...findChosenWords(clean.text, hide, details)]).map(
    (finding) => ({
      ...clean.toOriginal(finding),
      kind: finding.kind,
      placeholder: placeholderFor(finding),
    }),
  );
  return { text: replaceSpans(text, hidden, (span) => span.placeholder), hidden };
};

const EVERY_KIND_OF_DETAIL =
  'Rose met Anna, Катя and 王小明 at 12 Oak Street: a@example.com, example.com, @anna, 555 010 0199';

/** Reads the word lists and compiles the patterns, so that the first dream does not wait. */
export const loadFilter = (): void => {
  filterDream({ text: EVERY_KIND_OF_DETAIL, locale: DEFAULT_LOCALE });
};
