import { allMatches } from '../text/patterns';
import type { Span } from '../text/spans';
import { GRAMMARS } from './grammar';

export type Word = Span & {
  typed: string;
  folded: string;
  gapBefore: string;
  isPossessive: boolean;
};

export const ONE_CAPITAL = /^\p{Lu}$/u;
export const ABBREVIATING_DOT = /^\. ?$/;

const WORD = /[\p{Lu}\p{Ll}]+(?:'[\p{Lu}\p{Ll}]+)*/gu;
const CLITIC = /'(?:s|d|m|ll|re|ve)$/i;
const SENTENCE_BREAK = /[.!?…:;\n"¿¡—。•*\p{Extended_Pictographic}]| - | '|\d\)/u;

const isAbbreviation = ({ typed, folded }: Word) =>
  ONE_CAPITAL.test(typed) || Object.values(GRAMMARS).some(({ titles }) => titles.has(folded));

export const splitSentences = (text: string, typedText: string): Word[][] => {
  const sentences: Word[][] = [];
  let position = 0;
  for (const { 0: whole, index: start } of allMatches(typedText, WORD)) {
    const typed = whole.replace(CLITIC, '');
    const end = start + typed.length;
    const gapBefore = text.slice(position, start);
    const previous = sentences.at(-1)?.at(-1);
    const followsAbbreviation =
      previous && ABBREVIATING_DOT.test(gapBefore) && isAbbreviation(previous);
    if (!previous || (SENTENCE_BREAK.test(gapBefore) && !followsAbbreviation)) sentences.push([]);
    sentences.at(-1)?.push({
      start,
      end,
      typed,
      folded: text.slice(start, end),
      gapBefore: previous?.isPossessive ? `'${gapBefore}` : gapBefore,
      isPossessive: /'s$/i.test(whole),
    });
    position = start + whole.length;
  }
  return sentences;
};
