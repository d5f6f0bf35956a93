import { isRole, type Spot, standsAlone } from './clues';
import { isVerb, readsAsVerb } from './deeds';
import { isLikelyTypo } from './typos';

const AND = /^,? (?:and|&|y|e|и) $/;
const AND_WITH_ARTICLE = /^ [ye] (?:[oa]|el|la) $/;
const NEIGHBOURS = [-3, -2, -1, 1, 2, 3];

const isListedWithName = (spot: Spot, link: string) => {
  const { sense, emphasis, isWord } = spot.token;
  const isJoined = AND.test(link) || AND_WITH_ARTICLE.test(link);
  if (emphasis === 'none')
    return isJoined && !isWord && !isVerb(spot.token) && !isLikelyTypo(spot.token);
  if (sense !== 'word' && sense !== 'mostlyWord') return isJoined || link === ', ';
  return AND.test(link) && standsAlone(spot);
};

/** Only in English, where the thing would have an article: "dad and bill". */
const isListedBare = (spot: Spot, link: string) =>
  spot.token.sense === 'wordOrName' &&
  spot.token.language === 'en' &&
  (spot.token.grammar.needsArticle?.(spot.token.folded) ?? false) &&
  AND.test(link) &&
  !readsAsVerb(spot);

/** "Rose and Megan", "liam y el yeison": what is listed with a person is one. */
export const isListedWithPerson = (spot: Spot, isNamed: readonly boolean[]): boolean => {
  const { text, sentence, at, token } = spot;
  if (token.sense.startsWith('figure') || token.isPlace || isRole(token)) return false;
  if (token.sense === 'word' && (token.emphasis === 'none' || token.isEveryday)) return false;

  return NEIGHBOURS.some((offset) => {
    const other = sentence[at + offset];
    if (!other || !(isNamed[at + offset] || isRole(other))) return false;
    const link = text.slice(Math.min(token.end, other.end), Math.max(token.start, other.start));
    return isListedBare(spot, link) || (!isRole(other) && isListedWithName(spot, link));
  });
};
