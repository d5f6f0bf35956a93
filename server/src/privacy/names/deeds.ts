import { comesAfter, comesBefore, follows, isOddWhenBare, opensClause } from './clues';
import { PRESENCE, VERB_USES } from './grammar/anyLanguage';
import type { Token } from './tokens';

const WORDS_TO_THE_VERB = 5;
const PLURAL = /[eo]s$/;

export const isVerb = ({ isVerb: isListed, grammar, folded }: Token): boolean =>
  isListed || grammar.copulas.has(folded) || grammar.verbShape.test(folded);

/** `personal` is what only people do, `shared` what things do too, `being` a bare "was". */
type Deed = 'personal' | 'other' | 'shared' | 'being' | 'impersonal' | 'none';

/** «тёма шёл»: a Russian noun in -а takes a masculine verb only if it is a man. */
const disagrees = (subject: Token, verb: Token) =>
  /[ая]$/.test(subject.folded) &&
  /л(?:ся)?$/.test(verb.folded) &&
  verb.isVerb &&
  opensClause(subject);

/** What the word is said to do, if it is the subject. */
export const deedOf = (token: Token): Deed => {
  let deed: Deed = 'none';
  let { next } = token;
  for (let words = 0; words < WORDS_TO_THE_VERB && next?.gapBefore === ' '; words += 1) {
    const { folded, grammar } = next;
    if (grammar.impersonalVerb?.test(folded) && isVerb(next)) return 'impersonal';
    if (grammar.personVerbs.has(folded) || disagrees(token, next)) return 'personal';
    if (grammar.thingVerbs.has(folded))
      return comesBefore(token, / (?:with|to) me\b/) ? 'other' : 'shared';
    if (deed === 'being' && (grammar.locatives.has(folded) || PRESENCE.has(folded))) return 'other';
    if (grammar.copulas.has(folded)) deed = 'being';
    else if (!grammar.fillers.has(folded)) return isVerb(next) ? 'other' : deed;
    next = next.next;
  }
  return deed;
};

export const acts = (token: Token): boolean =>
  token.isPossessive || ['personal', 'other'].includes(deedOf(token));

/** "with jack and …", but not "with rose petals": met with no article, and not part of a compound. */
export const isMetBare = (token: Token): boolean => {
  const { next, grammar } = token;
  if (!follows(token, 'encounters') || !isOddWhenBare(token) || PLURAL.test(token.folded))
    return false;
  if (!next || next.gapBefore.includes(',')) return true;
  return [grammar.connectives, grammar.locatives, PRESENCE].some((words) => words.has(next.folded));
};

/** "my sister rose from the bed", "my dad will come": a verb of the relative, not their name. */
export const readsAsVerb = (token: Token): boolean => {
  if (comesAfter(token, /\b(?:i|we|they) $/)) return true;
  const asVerb = VERB_USES.get(token.folded);
  return asVerb !== undefined && comesBefore(token, asVerb) && deedOf(token) === 'none';
};
