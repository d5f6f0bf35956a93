import type { Sense } from '../lexicon/alphabetic';
import {
  comesAfter,
  comesAlong,
  comesBefore,
  follows,
  hasDeterminer,
  isExplained,
  isIntroduced,
  isOddWhenBare,
  isRole,
  keepsCompany,
  opensClause,
  standsAlone,
} from './clues';
import { acts, deedOf, isMetBare, isVerb, readsAsVerb } from './deeds';
import {
  AFTER_A_DATE,
  AFTER_IN,
  AND_I,
  BEFORE_A_DATE,
  MONTHS_AND_SIGNS,
} from './grammar/anyLanguage';
import { RUSSIAN_SURNAME } from './russianStems';
import { ONE_CAPITAL } from './sentences';
import type { Token } from './tokens';
import { isLikelyTypo } from './typos';

/** Nearly every word this short is one slip away from a common one. */
const SHORT_NAME = 4;
const ACRONYM = /^\p{Lu}+$/u;

const isPresented = (token: Token) =>
  isIntroduced(token) ||
  (!hasDeterminer(token) &&
    (keepsCompany(token) || (deedOf(token) === 'personal' && !follows(token, 'locatives'))));

/** A first name is a place, month or sign only beyond doubt: "in Victoria", but not "to Victoria". */
const isWhereOrWhen = (token: Token) =>
  MONTHS_AND_SIGNS.has(token.folded)
    ? comesAfter(token, BEFORE_A_DATE) || comesBefore(token, AFTER_A_DATE)
    : token.isPlace && comesAfter(token, AFTER_IN);

/** "so bob threw it": the thing would have had an article. */
const isBareSubject = (token: Token) =>
  opensClause(token) &&
  (acts(token) || (isOddWhenBare(token) && ['shared', 'being'].includes(deedOf(token))));

/** "with Paris", and Пушкин, which is also a town. */
const placeAsPerson = (token: Token) => {
  if (isPresented(token)) return true;
  if (token.emphasis === 'none' || follows(token, 'locatives')) return false;
  return comesAlong(token) || RUSSIAN_SURNAME.test(token.folded);
};

const unlistedWord = (token: Token) => {
  const {
    sense,
    folded: { length },
  } = token;
  if (token.isPlace) return placeAsPerson(token);
  // "a Buick", "an Etruscan vase"
  if (token.emphasis !== 'none') return token.language !== 'en' || !comesAfter(token, /\ban? $/);
  if (sense === 'unknown' && (isVerb(token) || token.gapBefore === '-')) return false;
  if (isPresented(token)) return true;
  const isNickname = sense === 'rareName' || (length <= SHORT_NAME && !ACRONYM.test(token.typed));
  if (isNickname && isBareSubject(token)) return true;
  if (token.isWord || length < SHORT_NAME || hasDeterminer(token)) return false;
  return (
    (comesAlong(token) || token.isPossessive || deedOf(token) !== 'none') &&
    !follows(token, 'locatives') &&
    !isLikelyTypo(token)
  );
};

const plainWord = (token: Token) => {
  const { emphasis, language, isEveryday, isPlace } = token;
  // Only brackets count here, for "Suddenly, my sister" explains no one.
  if (emphasis === 'opening') return comesBefore(token, /^ ?\(/) && isExplained(token);
  if (emphasis === 'none') return false;
  if (isIntroduced(token) || keepsCompany(token)) return true;
  if (!standsAlone(token) || hasDeterminer(token) || isPlace) return false;
  // Only English sets a name apart by its missing article: «Волк сказал» is as likely the wolf.
  return !isEveryday || (language === 'en' && (deedOf(token) === 'personal' || comesAlong(token)));
};

const wordOrName = (token: Token) => {
  if (isWhereOrWhen(token) || hasDeterminer(token)) return false;
  if (token.emphasis === 'capital') return true;
  if (token.emphasis === 'opening')
    return isPresented(token) || isBareSubject(token) || comesBefore(token, AND_I);
  if (readsAsVerb(token)) return false;
  if (isPresented(token) || isMetBare(token)) return true;
  if (isOddWhenBare(token)) return token.isPossessive || isBareSubject(token);
  // Russian has no article to miss.
  return token.language !== 'ru' && isBareSubject(token);
};

/** "my friend river was …", "minha prima jaque", "then tiff ran" */
const lowerCaseNickname = (token: Token) => {
  if (isVerb(token)) return false;
  if (!token.isEveryday) return isIntroduced(token) || (opensClause(token) && acts(token));
  const isOwnRelation = follows(token, 'relations') && follows(token.previous, 'owners');
  // Spanish and Portuguese put their adjectives here.
  return isOwnRelation && token.language === 'en' && deedOf(token) !== 'none';
};

const mostlyWord = (token: Token) => {
  const { emphasis, isFrequent, isPlace, language } = token;
  if (follows(token, 'titles') && (language === 'en' || !isFrequent)) return true;
  if (isFrequent) return plainWord(token) || (emphasis === 'opening' && keepsCompany(token));
  if (emphasis === 'none') return lowerCaseNickname(token);
  return isPresented(token) || (emphasis === 'capital' && !hasDeterminer(token) && !isPlace);
};

/** The less a word is a name in itself, the more its surroundings must say so. */
const RULES: Record<Sense, (token: Token) => boolean> = {
  name: (token) => !isWhereOrWhen(token),
  rareName: unlistedWord,
  unknown: unlistedWord,
  wordOrName,
  mostlyWord,
  figureOrName: (token) => isIntroduced(token) || keepsCompany(token),
  word: plainWord,
  figure: () => false,
};

export const isName = (token: Token): boolean => {
  if (ONE_CAPITAL.test(token.typed)) return follows(token, 'titles');
  // «Жене» is "to Zhenya", «жене» "to my wife".
  if (isRole(token) && !(token.sense === 'wordOrName' && token.emphasis === 'capital'))
    return false;
  return RULES[token.sense](token);
};
