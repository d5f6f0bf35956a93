import { opensClause } from './clues';
import type { Token } from './tokens';

const CASE_ENDING = /(?<=..)(?:ого|ому|ая|ую|[оеы]й|[оеыи]м|ью|[аяыиеуюйь])$/;
const DIMINUTIVE = /(?<=...)(?:[ое]чк|[ео]ньк|[ую]шк?|[ую]х|ьк|(?<=[шнмдт])к)$/;
const ENDS_LIKE_A_CASE = /^(?:артем|рустем|максим|вадим|ефим|клим|карим|ибрагим|трофим|серафим)$/;
const FLEETING_VOWELS = new Map([
  ['павел', 'павл'],
  ['лев', 'льв'],
  ['любв', 'любов'],
]);

/** Stems of a man's name and a woman's: Александр and Александра, Иванов and Иванова. */
const SHARED_STEM = /^(?:александр|валентин|евген|валер|виктор|ян|влад|.+слав|.{3,}(?:[ое]в|ин))$/;
const MASCULINE = /(?:[^аяыиеуюй]|ий)$/;
const FEMININE = /(?:[ое]й|ы|^виктори.)$/;

export const RUSSIAN_SURNAME =
  /(?:[ое]в|[иы]н)(?:а|у|ой|ым|е|ы|ых)?$|[сц]к(?:ий|ая|ого|ой|ую|им|ому)$/;

/** One stem for Катя, Кате, Катей and Катюша, and one for Сергей and Сергеем. */
export const russianStem = (folded: string): string => {
  const bare = ENDS_LIKE_A_CASE.test(folded) ? folded : folded.replace(CASE_ENDING, '');
  const stem = bare.replace(DIMINUTIVE, '').replace(/(?<=..)[еиь]$/, '');
  return FLEETING_VOWELS.get(stem) ?? stem;
};

/** Known only where the form settles it: «Александра» is also "of Alexander". */
export const russianSex = (token: Token): 'male' | 'female' | undefined => {
  const { folded } = token;
  if (!SHARED_STEM.test(russianStem(folded))) return undefined;
  if (FEMININE.test(folded)) return 'female';
  if (MASCULINE.test(folded)) return 'male';
  return opensClause(token) && /[ая]$/.test(folded) ? 'female' : undefined;
};
