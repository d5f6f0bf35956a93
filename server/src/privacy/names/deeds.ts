import { foldedSet } from '../text/fold';
import { type Spot, textAfter, textBefore } from './clues';
import type { Token } from './tokens';

const WORDS_TO_THE_VERB = 5;
const WITH = foldedSet('with there con conmigo ahí allí com comigo lá с со рядом');

export const isVerb = ({ isVerb: isListed, grammar, folded }: Token): boolean =>
  isListed || grammar.copulas.has(folded) || grammar.verbShape.test(folded);

/** `personal` is what only people do, `shared` what things do too, `being` a bare "was". */
type Deed = 'personal' | 'other' | 'shared' | 'being' | 'none';

/** What the word is said to do, if it is the subject. */
export const deedOf = (spot: Spot): Deed => {
  let deed: Deed = 'none';
  for (let at = spot.at + 1; at <= spot.at + WORDS_TO_THE_VERB; at += 1) {
    const next = spot.sentence[at];
    if (next?.gapBefore !== ' ') break;
    const { folded, grammar } = next;
    if (grammar.impersonalVerb?.test(folded) && isVerb(next)) return 'shared';
    if (grammar.personVerbs.has(folded)) return 'personal';
    if (grammar.thingVerbs.has(folded))
      return / (?:with|to) me\b/.test(textAfter(spot)) ? 'other' : 'shared';
    // Being somewhere, or with someone.
    if (deed === 'being' && (grammar.locatives.has(folded) || WITH.has(folded))) return 'other';
    if (grammar.copulas.has(folded)) deed = 'being';
    else if (!grammar.fillers.has(folded)) return isVerb(next) ? 'other' : deed;
  }
  return deed;
};

export const acts = (spot: Spot): boolean =>
  spot.token.isPossessive || ['personal', 'other'].includes(deedOf(spot));

/** "my sister rose from the bed", "my dad will come": a verb of the relative, not their name. */
export const readsAsVerb = (spot: Spot): boolean => {
  const { folded } = spot.token;
  if (/\b(?:i|we|they) $/.test(textBefore(spot))) return true;
  if (/^(?:will|may|drew|lia)$/.test(folded))
    return deedOf(spot) === 'none' && !/^(?: and |[,.]|$)/.test(textAfter(spot));
  return (
    folded === 'rose' &&
    /^ (?:up|out|into|above|off|to|slowly|from (?:the|her|his))\b/.test(textAfter(spot))
  );
};
