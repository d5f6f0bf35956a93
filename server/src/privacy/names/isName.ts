import type { Sense } from '../lexicon/alphabetic';
import { foldedSet } from '../text/fold';
import {
  deedOf,
  follows,
  hasDeterminer,
  isVerb,
  keepsCompany,
  readsAsVerb,
  type Spot,
} from './clues';
import type { Token } from './tokens';

const MONTHS = foldedSet('april may june august abril julio марта марте');

export const isRole = ({ folded, grammar }: Token): boolean =>
  grammar.relations.has(folded) || grammar.titles.has(folded);

const isIntroduced = (spot: Spot) =>
  follows(spot, 'relations') || follows(spot, 'titles') || follows(spot, 'naming');

const behavesAsPerson = (spot: Spot) =>
  !hasDeterminer(spot) && (keepsCompany(spot) || deedOf(spot) === 'personal');

const isWhereOrWhen = (spot: Spot) =>
  (spot.token.isPlace || MONTHS.has(spot.token.folded)) && follows(spot, 'locatives');

/** A first name is a place only beyond doubt: "in Victoria", but not "to Victoria". */
const isInside = (spot: Spot) =>
  isWhereOrWhen(spot) &&
  /^(?:in|en|em|во?|last|next|early|late)$/.test(spot.sentence[spot.at - 1]?.folded ?? '');

const opensAsPerson = (spot: Spot) => {
  const { token, text } = spot;
  const deed = deedOf(spot);
  if (token.isPossessive || deed === 'other' || behavesAsPerson(spot)) return true;
  if (/^ (?:and i|y yo|e eu|и я) /.test(text.slice(token.end, token.end + 7))) return true;
  // English would say "A rose was …" of the flower.
  return token.language === 'en' && deed !== 'none' && !token.grammar.standsBare(token.folded);
};

const unlistedWord = (spot: Spot) => {
  const { token } = spot;
  if (token.emphasis !== 'none' && !token.isPlace) return true;
  if (token.sense === 'unknown' && isVerb(token)) return false;
  return isIntroduced(spot) || (behavesAsPerson(spot) && !isWhereOrWhen(spot));
};

/** The less a word is a name in itself, the more its surroundings must say so. */
const RULES: Record<Sense, (spot: Spot) => boolean> = {
  name: (spot) => !isInside(spot),

  rareName: (spot) =>
    unlistedWord(spot) ||
    (spot.token.emphasis !== 'none' && !isWhereOrWhen(spot) && deedOf(spot) === 'other'),

  unknown: unlistedWord,

  wordOrName: (spot) => {
    if (hasDeterminer(spot) || isInside(spot)) return false;
    if (spot.token.emphasis === 'capital') return true;
    if (spot.token.emphasis === 'opening') return opensAsPerson(spot);
    return !readsAsVerb(spot) && (isIntroduced(spot) || behavesAsPerson(spot));
  },

  mostlyWord: (spot) => {
    const { emphasis, isFrequent, isPlace, language } = spot.token;
    if (emphasis === 'capital') return isIntroduced(spot) || !(hasDeterminer(spot) || isPlace);
    if (isFrequent) return false;
    if (emphasis === 'none') return follows(spot, 'titles') || follows(spot, 'naming');
    return (
      behavesAsPerson(spot) ||
      (language === 'ru' && /[ое]ва?$/.test(spot.token.folded) && deedOf(spot) === 'other')
    );
  },

  word: (spot) => {
    const { emphasis, language } = spot.token;
    if (emphasis !== 'capital') return false;
    // Without a tell-tale article, «Волк сказал» is as likely to be the wolf.
    return isIntroduced(spot) || (language === 'en' ? behavesAsPerson(spot) : keepsCompany(spot));
  },

  figure: (spot) =>
    spot.token.emphasis === 'capital' && !spot.token.isInPhrase && isIntroduced(spot),
};

export const isName = (spot: Spot): boolean =>
  (spot.token.sense === 'wordOrName' || !isRole(spot.token)) && RULES[spot.token.sense](spot);
