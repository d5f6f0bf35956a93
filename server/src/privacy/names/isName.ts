import type { Sense } from '../lexicon/alphabetic';
import { foldedSet } from '../text/fold';
import {
  comesAlong,
  follows,
  hasDeterminer,
  isExplained,
  isIntroduced,
  isRole,
  keepsCompany,
  type Spot,
  standsAlone,
  textAfter,
  textBefore,
} from './clues';
import { acts, deedOf, isVerb, readsAsVerb } from './deeds';
import { RUSSIAN_SURNAME } from './russianStems';
import { isLikelyTypo } from './typos';

const MONTHS_AND_SIGNS = foldedSet('leo april may june august abril julio марта марте');
const SHORTEST_UNLISTED_NAME = 4;

const behavesAsPerson = (spot: Spot) =>
  !hasDeterminer(spot) &&
  (keepsCompany(spot) || (deedOf(spot) === 'personal' && !follows(spot, 'locatives')));

const isPresented = (spot: Spot) =>
  isIntroduced(spot) || isExplained(spot) || behavesAsPerson(spot);

/** A first name is a place, month or sign only beyond doubt: "in Victoria", but not "to Victoria". */
const isWhereOrWhen = (spot: Spot) =>
  MONTHS_AND_SIGNS.has(spot.token.folded)
    ? /(?:\b(?:in|en|last|next|early|late|it was|i'?m a|soy)|\d(?:th| de)?| в) $/.test(
        textBefore(spot),
      ) || /^ (?:\d|rising|moon|sun|season)/.test(textAfter(spot))
    : spot.token.isPlace && /(?:^| )(?:in|en|em|во?) $/.test(textBefore(spot));

const opensAsPerson = (spot: Spot) => {
  const { folded, grammar } = spot.token;
  if (acts(spot) || isPresented(spot) || /^ (?:and i|y yo|e eu|и я) /.test(textAfter(spot)))
    return true;
  return deedOf(spot) !== 'none' && (grammar.needsArticle?.(folded) ?? false);
};

/** "with Paris", and Пушкин, which is also a town. */
const placeAsPerson = (spot: Spot) => {
  const { emphasis, folded } = spot.token;
  if (isPresented(spot)) return true;
  if (emphasis === 'none' || follows(spot, 'locatives')) return false;
  return comesAlong(spot) || RUSSIAN_SURNAME.test(folded);
};

const unlistedWord = (spot: Spot) => {
  const { token } = spot;
  if (token.isPlace) return placeAsPerson(spot);
  if (token.emphasis !== 'none') return true;
  if (token.sense === 'unknown' && (isVerb(token) || token.gapBefore === '-')) return false;
  if (isPresented(spot)) return true;
  if (token.isWord || token.folded.length < SHORTEST_UNLISTED_NAME || hasDeterminer(spot))
    return false;
  return (
    (comesAlong(spot) || token.isPossessive || deedOf(spot) !== 'none') &&
    !follows(spot, 'locatives') &&
    !isLikelyTypo(token)
  );
};

const capitalisedWord = (spot: Spot) => {
  const { emphasis, language, isEveryday, isPlace } = spot.token;
  // Only brackets count here, for "Suddenly, my sister" explains no one.
  if (emphasis === 'opening') return /^ ?\(/.test(textAfter(spot)) && isExplained(spot);
  if (emphasis !== 'capital') return false;
  if (isIntroduced(spot) || isExplained(spot) || keepsCompany(spot)) return true;
  if (!standsAlone(spot) || hasDeterminer(spot) || isPlace) return false;
  // Only English sets a name apart by its missing article: «Волк сказал» is as likely the wolf.
  return !isEveryday || (language === 'en' && (deedOf(spot) === 'personal' || comesAlong(spot)));
};

/** The less a word is a name in itself, the more its surroundings must say so. */
const RULES: Record<Sense, (spot: Spot) => boolean> = {
  name: (spot) => !isWhereOrWhen(spot),
  rareName: unlistedWord,
  unknown: unlistedWord,

  wordOrName: (spot) => {
    if (isWhereOrWhen(spot)) return false;
    if (spot.token.emphasis === 'capital') return !hasDeterminer(spot);
    if (spot.token.emphasis === 'opening') return opensAsPerson(spot);
    return !hasDeterminer(spot) && !readsAsVerb(spot) && isPresented(spot);
  },

  mostlyWord: (spot) => {
    const { emphasis, isFrequent, isPlace, folded, language } = spot.token;
    if (follows(spot, 'titles') && (language === 'en' || !isFrequent)) return true;
    if (emphasis === 'none') return !isFrequent && follows(spot, 'naming');
    if (isFrequent)
      return (
        capitalisedWord(spot) ||
        (language === 'en' && emphasis === 'capital' && acts(spot) && !hasDeterminer(spot))
      );
    if (emphasis === 'capital') return isPresented(spot) || !(hasDeterminer(spot) || isPlace);
    return isPresented(spot) || (/[ое]ва?$/.test(folded) && acts(spot));
  },

  figureOrName: (spot) => isIntroduced(spot) || isExplained(spot) || keepsCompany(spot),
  word: capitalisedWord,
  figure: () => false,
};

export const isName = (spot: Spot): boolean => {
  const { token } = spot;
  if (/^\p{Lu}$/u.test(token.typed)) return follows(spot, 'titles');
  // «Жене» is "to Zhenya", «жене» "to my wife".
  if (isRole(token) && !(token.sense === 'wordOrName' && token.emphasis === 'capital'))
    return false;
  return RULES[token.sense](spot);
};
