import { type Finding, findingAt, findMatches } from './finding';
import { cleanText } from './text/cleanText';
import { lowerCase } from './text/fold';
import { anyLiteral } from './text/patterns';
import { blankOut, type Span } from './text/spans';
import { SPACED_LETTER, splitWords } from './text/words';

const ONE_HAN_CHARACTER = /^\p{Script=Han}$/u;
// "cat" ends before the 's of "cat's", but "can" is no word of "can't".
const INSIDE_A_WORD = new RegExp(`(?<=${SPACED_LETTER})(?=${SPACED_LETTER}|'t\\b)`, 'gv');

const findWhole = (text: string, words: readonly string[]): Finding[] => {
  const isInside = new Uint8Array(text.length + 1);
  for (const { index } of text.matchAll(INSIDE_A_WORD)) isInside[index] = 1;

  return words.flatMap((word) => {
    const found: Finding[] = [];
    for (let start = text.indexOf(word); start >= 0;) {
      const end = start + word.length;
      const isWhole = !isInside[start] && !isInside[end];
      if (isWhole) found.push({ start, end, kind: 'chosen', identity: word });
      start = text.indexOf(word, isWhole ? end : isInside.indexOf(0, start + 1));
    }
    return found;
  });
};

/** Hiding 猫 (cat) spares 熊猫 (panda), unless the character stands alone nowhere in the text. */
const findCharacters = (text: string, characters: readonly string[]): Finding[] => {
  if (characters.length === 0) return [];
  const wanted = new Set(characters);
  const alone = splitWords(text)
    .map((word) => findingAt(text, word, 'chosen'))
    .filter(({ identity }) => wanted.has(identity));
  for (const { identity } of alone) wanted.delete(identity);
  if (wanted.size === 0) return alone;
  return [...alone, ...findMatches(text, new RegExp(anyLiteral([...wanted]), 'g'), 'chosen')];
};

export const findChosenWords = (
  clean: string,
  hide: readonly string[],
  alreadyHidden: readonly Span[],
): Finding[] => {
  const words = [...new Set(hide.map((word) => lowerCase(cleanText(word).text).trim()))].filter(
    Boolean,
  );
  if (words.length === 0) return [];
  const characters = words.filter((word) => ONE_HAN_CHARACTER.test(word));
  const longer = words.filter((word) => !ONE_HAN_CHARACTER.test(word));

  // A chosen phrase may run through a hidden name, and a word may end where a hidden number starts.
  const whole = lowerCase(clean);
  const visible = blankOut(whole, alreadyHidden);
  const found = [...findWhole(whole, longer), ...findWhole(visible, longer)];
  return [...found, ...findCharacters(blankOut(visible, found), characters)];
};
