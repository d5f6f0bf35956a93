import { LATIN_LANGUAGES, type LatinLanguage, lookUp } from '../lexicon/alphabetic';

/** How many frequent words it takes for a sentence to differ from the rest of its text. */
const PULL_OF_THE_WHOLE = 1.5;
const RARER_WORD = 0.5;

const evidenceFor = (language: LatinLanguage, words: readonly string[]) =>
  words.reduce((sum, word) => {
    const { isFrequent, sense } = lookUp(word, language);
    return sum + (isFrequent ? 1 : Number(sense === 'word') * RARER_WORD);
  }, 0);

const likeliest = (words: readonly string[], favoured?: LatinLanguage): LatinLanguage =>
  LATIN_LANGUAGES.map((language) => ({
    language,
    evidence: evidenceFor(language, words) + (language === favoured ? PULL_OF_THE_WHOLE : 0),
  })).reduce((best, next) => (next.evidence > best.evidence ? next : best)).language;

/** Given all folded words of a text, tells the language of the Latin words in any sentence of it. */
export const createLanguageGuesser = (allWords: readonly string[]) => {
  const overall = likeliest(allWords);
  return (sentence: readonly string[]): LatinLanguage => likeliest(sentence, overall);
};
