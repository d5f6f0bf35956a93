import { LATIN_LANGUAGES, type LatinLanguage, lookUp } from '../lexicon/alphabetic';

/** How many frequent words it takes for a sentence to differ from the rest of its text. */
const PULL_OF_THE_WHOLE = 1.5;
const RARER_WORD = 0.5;

const evidenceIn = (words: readonly string[]) =>
  LATIN_LANGUAGES.map((language) =>
    words.reduce((sum, word) => {
      const { isFrequent, sense } = lookUp(word, language);
      return sum + (isFrequent ? 1 : Number(sense === 'word') * RARER_WORD);
    }, 0),
  );

const strongest = (evidence: readonly number[]) => evidence.indexOf(Math.max(...evidence));

/** The language of each sentence, from its folded Latin words. */
export const guessLanguages = (sentences: readonly string[][]): LatinLanguage[] => {
  const evidence = sentences.map(evidenceIn);
  const overall = strongest(
    LATIN_LANGUAGES.map((_, language) =>
      evidence.reduce((sum, row) => sum + (row[language] ?? 0), 0),
    ),
  );
  return evidence.map((row) => {
    const pulled = row.with(overall, (row[overall] ?? 0) + PULL_OF_THE_WHOLE);
    return LATIN_LANGUAGES[strongest(pulled)] ?? 'en';
  });
};
