import { endingIn } from '../text/patterns';
import type { Token } from './tokens';

/** A word in its sentence. `text` is the whole folded text. */
export type Spot = { text: string; sentence: readonly Token[]; at: number; token: Token };

type WordList = 'titles' | 'relations' | 'naming' | 'determiners' | 'locatives' | 'qualifiers';

const NEARBY_CHARACTERS = 30;
const ASIDE = /^(?:, | ?\(| [-—] )$/;
const AFTER_WITH = endingIn('(?:with|w/?|con|com(?: [oa])?|со?)');

export const textBefore = ({ text, token: { start } }: Spot): string =>
  text.slice(Math.max(0, start - NEARBY_CHARACTERS), start);

export const textAfter = ({ text, token: { end } }: Spot): string =>
  text.slice(end, end + NEARBY_CHARACTERS);

export const isRole = ({ folded, grammar }: Token): boolean =>
  grammar.relations.has(folded) || grammar.titles.has(folded);

export const follows = ({ sentence, at, token }: Spot, list: WordList): boolean =>
  token.grammar[list].has(sentence[at - 1]?.folded ?? '') &&
  (token.gapBefore === ' ' || (list === 'titles' && /^\. ?$/.test(token.gapBefore)));

const previousFollows = (spot: Spot, list: WordList) => {
  const token = spot.sentence[spot.at - 1];
  return token !== undefined && follows({ ...spot, at: spot.at - 1, token }, list);
};

/** "the Wall", also behind another capital: "the Great Wall". */
export const hasDeterminer = (spot: Spot): boolean =>
  follows(spot, 'determiners') ||
  (spot.sentence[spot.at - 1]?.emphasis === 'capital' &&
    spot.token.gapBefore === ' ' &&
    !follows(spot, 'relations') &&
    previousFollows(spot, 'determiners'));

/** "Dr Stone", "my sister Joy", "mi hermana mayor Luz" */
export const isIntroduced = (spot: Spot): boolean =>
  follows(spot, 'relations') ||
  follows(spot, 'titles') ||
  follows(spot, 'naming') ||
  (follows(spot, 'qualifiers') && previousFollows(spot, 'relations'));

/** "River (my son)", "Jesús, su marido", "my daughter, Summer," */
export const isExplained = (spot: Spot): boolean => {
  const { sentence, at, token } = spot;
  const [previous, next, afterNext] = [sentence[at - 1], sentence[at + 1], sentence[at + 2]];
  if (previous && isRole(previous) && ASIDE.test(token.gapBefore))
    return /^[,)]/.test(textAfter(spot));
  if (!next || !ASIDE.test(next.gapBefore)) return false;
  return token.grammar.owners.has(next.folded)
    ? sentence.slice(at + 2, at + 4).some(isRole)
    : isRole(next) && token.grammar.qualifiers.has(afterNext?.folded ?? '');
};

/** "me and …", "I texted …", "… from work" */
export const keepsCompany = (spot: Spot): boolean =>
  spot.token.grammar.companyBefore.test(textBefore(spot)) ||
  spot.token.grammar.companyAfter.test(textAfter(spot));

export const comesAlong = (spot: Spot): boolean => AFTER_WITH.test(textBefore(spot));

/** A capital alone in its sentence, unlike those of "the Grand Canyon". */
export const standsAlone = ({ sentence, at }: Spot): boolean =>
  sentence[at - 1]?.emphasis !== 'capital' && sentence[at + 1]?.emphasis !== 'capital';
