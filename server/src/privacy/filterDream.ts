import type { DreamPreview, DreamPreviewRequest } from '@sonaluna/domain';

import { findChineseNames } from './chinese/chineseNames';
import { findChosenWords } from './chosenWords';
import { findAddresses } from './details/addresses';
import { findEmails } from './details/emails';
import { findHandles } from './details/handles';
import { findLinks } from './details/links';
import { findNumbers } from './details/numbers';
import type { Finding } from './finding';
import { simplify } from './lexicon/chinese';
import { findAlphabeticNames } from './names/alphabeticNames';
import { identifyPeople } from './names/people';
import { createPlaceholders } from './placeholders';
import { cleanText } from './text/cleanText';
import { fold } from './text/fold';
import { blankOut, mergeSpans, replaceSpans } from './text/spans';

/** Reads the text folded and simplified, and as it was typed where capitals matter. */
type Finder = (folded: string, typed: string) => Finding[];

const findNames: Finder = (folded, typed) =>
  identifyPeople([...findAlphabeticNames(folded, typed), ...findChineseNames(folded)]);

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
  let [folded, typed] = [simplify(fold(clean)), clean];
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
