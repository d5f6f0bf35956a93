import { type Entry, type Language, lookUp } from '../lexicon/alphabetic';
import { fold } from '../text/fold';
import type { Span } from '../text/spans';
import { GRAMMARS } from './grammar';
import type { Grammar } from './grammar/types';
import { createLanguageGuesser } from './languages';

/** `capital` was the writer's choice, `opening` comes with a new sentence, `none` says nothing. */
type Emphasis = 'capital' | 'opening' | 'none';

type Word = Span & { typed: string; folded: string; gapBefore: string; isPossessive: boolean };

export type Token = Word &
  Entry & { emphasis: Emphasis; language: Language; grammar: Grammar; isInPhrase?: true };

const WORD = /[\p{Lu}\p{Ll}]+(?:'[\p{Lu}\p{Ll}]+)*/gu;
const CLITIC = /'(?:s|d|m|ll|re|ve)$/i;
const SENTENCE_BREAK = /[.!?…:;\n"¿¡—。•*\p{Extended_Pictographic}]| - | '|\d\)/u;
const CAPITALISED = /^\p{Lu}.*\p{Ll}/u;
const CYRILLIC = /[а-я]/;
const EXCLAMATION = /(.)\1\1|^(?:[hjх][aeiаеи]){2,}|n't$/;
const LONGEST_PHRASE = 3;

const isAbbreviation = ({ typed, folded }: Word) =>
  /^\p{Lu}$/u.test(typed) || Object.values(GRAMMARS).some(({ titles }) => titles.has(folded));

const splitSentences = (text: string): Word[][] => {
  const sentences: Word[][] = [];
  let position = 0;
  for (const { 0: whole, index: start } of text.matchAll(WORD)) {
    const typed = whole.replace(CLITIC, '');
    const gapBefore = text.slice(position, start);
    const previous = sentences.at(-1)?.at(-1);
    const followsAbbreviation = previous && /^\. ?$/.test(gapBefore) && isAbbreviation(previous);
    if (!previous || (SENTENCE_BREAK.test(gapBefore) && !followsAbbreviation)) sentences.push([]);
    sentences.at(-1)?.push({
      start,
      end: start + typed.length,
      typed,
      folded: fold(typed),
      gapBefore: previous?.isPossessive ? `'${gapBefore}` : gapBefore,
      isPossessive: /'s$/i.test(whole),
    });
    position = start + whole.length;
  }
  return sentences;
};

/** Some People Type Like This, and then a capital says nothing. */
const isTitleCase = (sentence: readonly Token[]) => {
  const plain = sentence.filter(({ typed, sense }) => sense === 'word' && typed.length > 1);
  return plain.length >= 4 && plain.every(({ typed }) => /^\p{Lu}/u.test(typed));
};

const emphasisOf = ({ typed, gapBefore }: Word, isFirst: boolean): Emphasis => {
  if (!CAPITALISED.test(typed)) return 'none';
  return isFirst && !/\p{Script=Han} ?$/u.test(gapBefore) ? 'opening' : 'capital';
};

const entryOf = ({ folded }: Word, language: Language): Entry => {
  const entry = lookUp(folded, language);
  const isNoName = folded.length === 1 || (entry.sense === 'unknown' && EXCLAMATION.test(folded));
  return isNoName ? { ...entry, sense: 'word' } : entry;
};

/** "Virgin Mary" and "São Paulo" hold a first name and mean no one. */
const markPhrases = (tokens: readonly Token[]) => {
  tokens.forEach(({ folded, language }, first) => {
    let phrase = folded;
    for (const [offset, next] of tokens.slice(first + 1, first + LONGEST_PHRASE).entries()) {
      if (!/^'?[ -]$/.test(next.gapBefore)) break;
      phrase += ` ${next.folded}`;
      const { sense, isPlace } = lookUp(phrase, language);
      if (sense !== 'figure' && !isPlace) continue;
      for (const token of tokens.slice(first, first + offset + 2))
        Object.assign(token, { sense: 'figure', isInPhrase: true });
    }
  });
};

/** The Latin and Cyrillic words of a text, sentence by sentence. */
export const readSentences = (text: string): Token[][] => {
  const sentences = splitSentences(text);
  const latinWords = (words: Word[]) =>
    words.map(({ folded }) => folded).filter((word) => !CYRILLIC.test(word));
  const guessLanguage = createLanguageGuesser(latinWords(sentences.flat()));

  return sentences.map((sentence) => {
    const latin = guessLanguage(latinWords(sentence));
    const tokens = sentence.map((word, at): Token => {
      const language = CYRILLIC.test(word.folded) ? 'ru' : latin;
      const emphasis = emphasisOf(word, at === 0);
      return Object.assign(word, entryOf(word, language), {
        emphasis,
        language,
        grammar: GRAMMARS[language],
      } as const);
    });
    if (isTitleCase(tokens)) for (const token of tokens) token.emphasis = 'none';
    markPhrases(tokens);
    return tokens;
  });
};
