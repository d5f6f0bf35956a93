import { isFiller } from '../text/fillers';
import { keyOfWords, wordsOf } from '../text/words';

/** Some of a query's words: bit n stands for word n. */
export type WordSet = number;

/** Neighbouring words that may be one name. */
export type Phrase = { key: string; words: WordSet };

export type Query = {
  phrases: Phrase[];
  all: WordSet;
  last: WordSet;
  /** Every word but the fillers. A result has to account for these. */
  required: WordSet;
  /** The required words before the first comma or bracket. */
  lead: WordSet;
};

/** What a bit set holds: words enough for a Chinese county with its prefecture and province. */
export const BITS = 31;
const CLAUSE_BREAK = /[,;，；、]/;
const BRACKET = /[(（]/;

export const countWords = (words: WordSet): number => words.toString(2).replaceAll('0', '').length;

export const parseQuery = (text: string): Query => {
  const query: Query = { phrases: [], all: 0, last: 0, required: 0, lead: 0 };
  let offset = 0;
  for (const clause of text.split(CLAUSE_BREAK)) {
    const clauseWords = wordsOf(clause).slice(0, BITS - offset);
    for (const [start, word] of clauseWords.entries()) {
      query.last = 1 << (offset + start);
      query.all |= query.last;
      if (!isFiller(word)) query.required |= query.last;
      for (let end = start, words = 0; end < clauseWords.length; end++) {
        words |= 1 << (offset + end);
        query.phrases.push({ key: keyOfWords(clauseWords.slice(start, end + 1)), words });
      }
    }
    const leadLength = wordsOf(clause.split(BRACKET)[0] ?? '').length;
    query.lead ||= query.required & (2 ** Math.min(offset + leadLength, BITS) - 1);
    offset += clauseWords.length;
  }
  return query;
};
