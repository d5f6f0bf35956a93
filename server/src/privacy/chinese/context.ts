import { MARGIN } from './segment';
import { ADVERB, ANY_VERB, COMPANY, COUNTED, PERSON_VERB, RELATION } from './vocabulary';

/** How much cheaper a name becomes for starting, and for ending, at each position. */
export type Support = { before: Int8Array; after: Int8Array };

const clue = (side: keyof Support, pattern: string, weight: number) => ({
  side,
  pattern: new RegExp(pattern, 'g'),
  weight,
});

// Where several clues meet, the last one counts.
const CLUES = [
  clue('before', COUNTED, -6),
  clue('before', COMPANY, 2),
  clue('before', RELATION, 6),
  clue('after', `${ADVERB}{0,2}${ANY_VERB}|[和跟在也]`, 2),
  clue('after', `${ADVERB}{0,2}${PERSON_VERB}`, 4),
  clue('after', '[地色]|给(?<=[递送交扔丢塞]给)', -4),
];

export const readSupport = (text: string): Support => {
  const support = {
    before: new Int8Array(text.length + MARGIN),
    after: new Int8Array(text.length + MARGIN),
  };
  for (const { side, pattern, weight } of CLUES) {
    for (let match = pattern.exec(text); match; match = pattern.exec(text)) {
      support[side][side === 'before' ? pattern.lastIndex : match.index] = weight;
      // Clues overlap: 我哥 and 哥哥.
      pattern.lastIndex = match.index + 1;
    }
  }
  return support;
};
