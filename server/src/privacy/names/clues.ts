import type { Token } from './tokens';

/** A word in its sentence. `text` is the whole folded text. */
export type Spot = { text: string; sentence: readonly Token[]; at: number; token: Token };

const NEARBY_CHARACTERS = 30;
const WORDS_TO_THE_VERB = 5;

type WordList = 'titles' | 'relations' | 'naming' | 'determiners' | 'locatives';

export const follows = ({ sentence, at, token }: Spot, list: WordList): boolean => {
  const gap = list === 'titles' ? /^\.? ?$/ : /^ $/;
  return gap.test(token.gapBefore) && token.grammar[list].has(sentence[at - 1]?.folded ?? '');
};

/** "the Wall", also behind another capital: "the Great Wall". */
export const hasDeterminer = (spot: Spot): boolean => {
  const previous = spot.sentence[spot.at - 1];
  if (follows(spot, 'determiners')) return true;
  if (previous?.emphasis !== 'capital' || spot.token.gapBefore !== ' ') return false;
  return follows({ ...spot, at: spot.at - 1, token: previous }, 'determiners');
};

export const keepsCompany = ({ text, token: { start, end, grammar } }: Spot): boolean =>
  grammar.companyBefore.test(text.slice(Math.max(0, start - NEARBY_CHARACTERS), start)) ||
  grammar.companyAfter.test(text.slice(end, end + NEARBY_CHARACTERS));

export const isVerb = (token: Token): boolean =>
  token.isVerb ||
  token.grammar.copulas.has(token.folded) ||
  token.grammar.verbShape.test(token.folded);

/** `personal` is what only people do, `shared` what things do too, `being` a bare "was". */
type Deed = 'personal' | 'other' | 'shared' | 'being' | 'none';

/** What the word is said to do, if it is the subject. */
export const deedOf = ({ sentence, at }: Spot): Deed => {
  let deed: Deed = 'none';
  for (const next of sentence.slice(at + 1, at + 1 + WORDS_TO_THE_VERB)) {
    const { folded, grammar, gapBefore } = next;
    if (gapBefore !== ' ') break;
    if (grammar.personVerbs.has(folded)) return 'personal';
    if (grammar.thingVerbs.has(folded)) return 'shared';
    if (grammar.copulas.has(folded)) deed = 'being';
    else if (!grammar.fillers.has(folded)) return isVerb(next) ? 'other' : deed;
  }
  return deed;
};

/** "my sister rose from the bed", "my dad will come": a verb of the relative, not their name. */
export const readsAsVerb = (spot: Spot): boolean => {
  const { text, token } = spot;
  const rest = text.slice(token.start, token.end + NEARBY_CHARACTERS);
  if (/^(?:will|may|drew) /.test(rest)) return deedOf(spot) === 'none' && !/^\w+ and /.test(rest);
  return /^rose (?:up|out|into|above|off|to|slowly|from (?:the|her|his))\b/.test(rest);
};
