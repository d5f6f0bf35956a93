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

const findDetails = (clean: string): Finding[] => {
  let [folded, typed] = [fold(clean), clean];
  let latest: Finding[] = [];
  return FINDERS.flatMap((find) => {
    [folded, typed] = [blankOut(folded, latest), blankOut(typed, latest)];
    latest = find(folded, typed);
    return latest;
  });
};

export const filterDream = ({ text, locale, hide = [] }: DreamPreviewRequest): DreamPreview => {
  const clean = cleanText(text);
  const details = findDetails(clean.text);
  const placeholderFor = createPlaceholders(locale);

  const hidden = mergeSpans([...details, ...findChosenWords(clean.text, hide, details)]).map(
    (finding) => {
      const { start, end } = clean.toOriginal(finding);
      return { start, end, kind: finding.kind, placeholder: placeholderFor(finding) };
    },
  );
  return { text: replaceSpans(text, hidden, (span) => span.placeholder), hidden };
};

const LATIN_SAMPLE =
  'Rose met Anna at 12 Oak Street: a@example.com, example.com, @anna, 555 0199. ';
const WARM_UP_REPEATS = 20;

/** Reads the word lists and compiles the patterns, so that the first dream does not wait. */
export const loadFilter = (): void => {
  // The engine compiles each pattern twice: for Latin-1 text, and for any other.
  for (const sample of [LATIN_SAMPLE, `${LATIN_SAMPLE}Катя и 王小明在海边。`]) {
    filterDream({ text: sample.repeat(WARM_UP_REPEATS), locale: DEFAULT_LOCALE });
  }
};
