/** Lower case without Latin accents, letter for letter, so that offsets still fit the original. */
export const fold = (text: string): string =>
  text
    .replace(/[À-ÿЁё]/g, (letter) => letter.normalize('NFD').charAt(0))
    .replace(/[A-ZА-Я]+/g, (letters) => letters.toLowerCase());

const LETTER = '[a-zа-я\\d]';
// As `\b`, for folded Latin and Cyrillic. Chinese has no spaces, so there it holds everywhere.
const EDGE = `(?:(?<!${LETTER})|(?!${LETTER}))`;

/** A pattern over folded text that neither starts nor ends inside a word. */
export const wholeWords = (source: string): string => `${EDGE}(?:${source})${EDGE}`;

// A full stop ends a sentence only before a space, which spares "5.ª casa".
const SENTENCE_END = /(?<=[.!?;…]["”»)]?)\s+|(?<=[。！？；])|\n+/;
/** Keeps the work in step with the length of a text that never stops for breath. */
const LONGEST_SENTENCE = /.{1,1000}/gs;

export const sentencesOf = (text: string): string[] =>
  text.split(SENTENCE_END).flatMap((sentence) => sentence.match(LONGEST_SENTENCE) ?? []);
