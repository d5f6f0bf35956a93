import { type Finding, findMatches } from '../finding';
import { anyOf, WORD_END, WORD_START } from '../text/patterns';
import { NUMBER_WORD } from './vocabulary';

const COMPOUND = '(?:dieci|veinti)[a-z]{3,6}|[а-я]{3,6}(?:надцать|ьдесят|ьсот)';
const PART = `(?:${NUMBER_WORD}|${COMPOUND})${WORD_END}`;

const SPOKEN = new RegExp(
  `${WORD_START}${PART}(?:[ ,-]{1,2}${PART}){5,}|[零〇幺一二三四五六七八九]{7,}`,
  'g',
);

const COUNTING = new RegExp(
  anyOf(`
    two_three_four four_three_two six_seven_eight eight_seven_six dos_tres_cuatro cuatro_tres_dos
    dois_três_quatro quatro_três_dois два_три_четыре четыре_три_два 二三四五 五四三二
  `).replaceAll(' ', '[ ,-]+'),
);

/** A telephone number in words, as opposed to counting up or down. */
export const findSpokenNumbers = (text: string): Finding[] =>
  findMatches(text, SPOKEN, 'phone').filter(({ start, end }) => {
    const spoken = text.slice(start, end);
    const parts = /[ ,-]/.test(spoken) ? spoken.split(/[ ,-]+/) : [...spoken];
    const different = new Set(parts).size;
    return different > 1 && (different < parts.length || !COUNTING.test(spoken));
  });
