import { foldedSet } from '../../text/fold';
import { anyOf, endingIn, startingWith } from '../../text/patterns';

export const AND = /^,? (?:and|&|y|e|и) $/;
export const AND_WITH_ARTICLE = /^ [ye] (?:[oa]|el|la) $/;
export const AND_I = /^ (?:and i|y yo|e eu|и я) /;

export const AFTER_WITH = endingIn('(?:with|w/?|con|com(?: [oa])?|со?)');
export const AFTER_IN = endingIn(anyOf('in en em в во'));
/** After "was", these tell that someone was present. */
export const PRESENCE = foldedSet('with there con conmigo ahí allí com comigo lá с со рядом');

export const MONTHS_AND_SIGNS = foldedSet('leo april may june august abril julio марта марте');
export const BEFORE_A_DATE =
  /(?:\b(?:in|en|last|next|early|late|it was|i'?m a|soy)|\d(?:th| de)?| в) $/;
export const AFTER_A_DATE = /^ (?:\d|rising|moon|sun|season)/;

/** Names that are also verbs, each with what follows it as a verb. */
export const VERB_USES = new Map([
  ...['will', 'may', 'drew', 'lia'].map((verb) => [verb, /^ (?!and )/] as const),
  ['rose', startingWith('up|out|into|above|off|to|slowly|from (?:the|her|his)')],
]);
