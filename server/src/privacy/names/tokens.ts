import { type Entry, type Language, lookUp } from '../lexicon/alphabetic';
import { GRAMMARS } from './grammar';
import type { Grammar } from './grammar/types';
import { guessLanguages } from './languages';
import { splitSentences, type Word } from './sentences';

/** `capital` was the writer's choice, `opening` comes with a new sentence, `none` says nothing. */
type Emphasis = 'capital' | 'opening' | 'none';

/** A word among its neighbours in one sentence. `text` is the whole folded text. */
export type Token = Word &
  Entry & {
    text: string;
    previous: Token | undefined;
    next: Token | undefined;
    emphasis: Emphasis;
    language: Language;
    grammar: Grammar;
    isInPhrase: boolean;
  };

const CAPITALISED = /^\p{Lu}.*\p{Ll}/u;
const CYRILLIC = /[а-я]/;
const EXCLAMATION = /(.)\1\1|^(?:[hjх][aeiаеи]){2,}|n't$/;
const LONGEST_PHRASE = 3;
const PHRASE_GAPS = [' ', '-', "' "];

/** Some People Type Like This, and then a capital says nothing. */
const isTitleCase = (sentence: readonly Token[]) => {
  const plain = sentence.filter(({ typed, sense }) => sense === 'word' && typed.length > 1);
  return plain.length >= 4 && plain.every(({ typed }) => /^\p{Lu}/u.test(typed));
};

const emphasisOf = ({ typed, gapBefore }: Word, isFirst: boolean): Emphasis => {
  if (!CAPITALISED.test(typed)) return 'none';
  return isFirst && !/\p{Script=Han} ?$/u.test(gapBefore) ? 'opening' : 'capital';
};

const toToken = (
  text: string,
  word: Word,
  language: Language,
  previous: Token | undefined,
): Token => {
  const { start, end, typed, folded, gapBefore, isPossessive } = word;
  const { sense, isVerb, isPlace, isFrequent, isEveryday, isWord } = lookUp(folded, language);
  const isNoName = folded.length === 1 || (sense === 'unknown' && EXCLAMATION.test(folded));
  // Field by field, because spreading two objects for every word is slow.
  return {
    text,
    previous,
    next: undefined,
    start,
    end,
    typed,
    folded,
    gapBefore,
    isPossessive,
    isVerb,
    isPlace,
    isFrequent,
    isWord,
    language,
    sense: isNoName ? 'word' : sense,
    isEveryday: isNoName || isEveryday,
    isInPhrase: false,
    emphasis: emphasisOf(word, !previous),
    grammar: GRAMMARS[language],
  };
};

/** "Virgin Mary" and "São Paulo" hold a first name and mean no one. */
const markPhrases = (tokens: readonly Token[]) => {
  tokens.forEach(({ folded, language }, first) => {
    let phrase = folded;
    for (let last = first + 1; last < first + LONGEST_PHRASE; last += 1) {
      const next = tokens[last];
      if (!next || !PHRASE_GAPS.includes(next.gapBefore)) break;
      phrase += ` ${next.folded}`;
      const { sense, isPlace } = lookUp(phrase, language);
      if (sense !== 'figure' && !isPlace) continue;
      for (const token of tokens.slice(first, last + 1)) {
        token.sense = 'figure';
        token.isInPhrase = true;
      }
    }
  });
};

/** The Latin and Cyrillic words of a text. */
export const readTokens = (text: string, typed: string): Token[] => {
  const sentences = splitSentences(text, typed);
  const languages = guessLanguages(
    sentences.map((words) =>
      words.map(({ folded }) => folded).filter((word) => !CYRILLIC.test(word)),
    ),
  );

  return sentences.flatMap((sentence, number) => {
    const tokens: Token[] = [];
    for (const word of sentence) {
      const previous = tokens.at(-1);
      const language = CYRILLIC.test(word.folded) ? 'ru' : (languages[number] ?? 'en');
      const token = toToken(text, word, language, previous);
      if (previous) previous.next = token;
      tokens.push(token);
    }
    if (isTitleCase(tokens)) for (const token of tokens) token.emphasis = 'none';
    markPhrases(tokens);
    return tokens;
  });
};
