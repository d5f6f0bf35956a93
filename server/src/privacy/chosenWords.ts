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

  const found: Finding[] = [];
  // For each position, where the longer chosen word that covers it ends.
  const coveredUntil = new Uint32Array(text.length);
  const present = words.filter((word) => text.includes(word));
  for (const word of present.sort((a, b) => b.length - a.length)) {
    for (let start = 0; start + word.length <= text.length; start += 1) {
      const end = start + word.length;
      if (isInside[start] || isInside[end] || (coveredUntil[start] ?? 0) >= end) continue;
      if (text.charCodeAt(start) !== word.charCodeAt(0) || !text.startsWith(word, start)) continue;
      found.push({ start, end, kind: 'chosen', identity: word });
      coveredUntil.fill(end, start, end);
      start = end - 1;
    }
  }
  return found;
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
