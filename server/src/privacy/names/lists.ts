import { hasDeterminer, isOddWhenBare, isRole, standsAlone } from './clues';
import { isVerb, readsAsVerb } from './deeds';
import { AND, AND_WITH_ARTICLE } from './grammar/anyLanguage';
import type { Token } from './tokens';
import { isLikelyTypo } from './typos';

const WORDS_TO_A_NEIGHBOUR = 3;

const isListedWithName = (token: Token, link: string) => {
  const { sense, emphasis, isWord } = token;
  const isJoined = AND.test(link) || AND_WITH_ARTICLE.test(link);
  if (emphasis === 'none') return isJoined && !isWord && !isVerb(token) && !isLikelyTypo(token);
  if (sense !== 'word' && sense !== 'mostlyWord') return isJoined || link === ', ';
  return AND.test(link) && standsAlone(token);
};

/** Only in English, where the thing would have an article: "dad and bill". */
const isListedBare = (token: Token, link: string) =>
  token.sense === 'wordOrName' &&
  token.language === 'en' &&
  isOddWhenBare(token) &&
  AND.test(link) &&
  !hasDeterminer(token) &&
  !readsAsVerb(token);

/** "Rose and Megan", "liam y el yeison": what is listed with a person is one. */
export const isListedWithPerson = (token: Token, named: ReadonlySet<Token>): boolean => {
  if (token.sense.startsWith('figure') || token.isPlace || isRole(token)) return false;
  if (token.sense === 'word' && (token.emphasis === 'none' || token.isEveryday)) return false;

  for (const side of ['previous', 'next'] as const) {
    let other = token[side];
    for (let words = 0; other && words < WORDS_TO_A_NEIGHBOUR; words += 1, other = other[side]) {
      if (!named.has(other) && !isRole(other)) continue;
      const link = token.text.slice(
        Math.min(token.end, other.end),
        Math.max(token.start, other.start),
      );
      if (isListedBare(token, link) || (named.has(other) && isListedWithName(token, link)))
        return true;
    }
  }
  return false;
};
