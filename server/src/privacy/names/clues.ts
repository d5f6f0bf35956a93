import { textAfter, textBefore } from '../text/spans';
import { AFTER_WITH } from './grammar/anyLanguage';
import { ABBREVIATING_DOT } from './sentences';
import type { Token } from './tokens';

type WordList =
  | 'titles'
  | 'relations'
  | 'naming'
  | 'determiners'
  | 'locatives'
  | 'qualifiers'
  | 'owners'
  | 'connectives'
  | 'encounters';

const ASIDE = /^(?:, | ?\(| [-—] )$/;

export const comesAfter = (token: Token, pattern: RegExp): boolean =>
  pattern.test(textBefore(token.text, token));

export const comesBefore = (token: Token, pattern: RegExp): boolean =>
  pattern.test(textAfter(token.text, token));

export const isRole = (token: Token | undefined): boolean =>
  token !== undefined &&
  (token.grammar.relations.has(token.folded) || token.grammar.titles.has(token.folded));

export const follows = (token: Token | undefined, list: WordList): boolean =>
  token?.previous !== undefined &&
  token.grammar[list].has(token.previous.folded) &&
  (token.gapBefore === ' ' || (list === 'titles' && ABBREVIATING_DOT.test(token.gapBefore)));

/** "the Wall", also behind another capital: "the Great Wall". */
export const hasDeterminer = (token: Token): boolean =>
  follows(token, 'determiners') ||
  (token.previous?.emphasis === 'capital' &&
    token.gapBefore === ' ' &&
    !follows(token, 'relations') &&
    follows(token.previous, 'determiners'));

/** "Dr Stone", "my sister Joy", "mi hermana mayor Luz" */
const followsRole = (token: Token) =>
  follows(token, 'relations') ||
  follows(token, 'titles') ||
  follows(token, 'naming') ||
  (follows(token, 'qualifiers') && follows(token.previous, 'relations'));

/** "River (my son)", "Jesús, su marido", "my daughter, Summer," */
export const isExplained = (token: Token): boolean => {
  const { previous, next, grammar } = token;
  if (isRole(previous) && ASIDE.test(token.gapBefore)) return comesBefore(token, /^[,)]/);
  if (!next?.next || !ASIDE.test(next.gapBefore)) return false;
  return grammar.owners.has(next.folded)
    ? isRole(next.next) || isRole(next.next.next)
    : isRole(next) && grammar.qualifiers.has(next.next.folded);
};

export const isIntroduced = (token: Token): boolean => followsRole(token) || isExplained(token);

/** "me and …", "I texted …", "… from work" */
export const keepsCompany = (token: Token): boolean =>
  comesAfter(token, token.grammar.companyBefore) || comesBefore(token, token.grammar.companyAfter);

export const comesAlong = (token: Token): boolean => comesAfter(token, AFTER_WITH);

/** A capital alone in its sentence, unlike those of "the Grand Canyon". */
export const standsAlone = ({ previous, next }: Token): boolean =>
  previous?.emphasis !== 'capital' && next?.emphasis !== 'capital';

export const opensClause = (token: Token): boolean =>
  !token.previous || token.gapBefore.includes(',') || follows(token, 'connectives');

export const isOddWhenBare = ({ grammar, folded }: Token): boolean => grammar.isOddWhenBare(folded);
