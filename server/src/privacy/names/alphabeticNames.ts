import { comesAlong, follows, hasDeterminer, isRole } from './clues';
import { acts, deedOf } from './deeds';
import { groupFullNames, isParticle } from './fullNames';
import { isName } from './isName';
import { isListedWithPerson } from './lists';
import type { Mention } from './people';
import { russianSex, russianStem } from './russianStems';
import { readTokens, type Token } from './tokens';

const partOf = ({ folded, language }: Token) => (language === 'ru' ? russianStem(folded) : folded);

/** Once Rose is known to be someone, a later "Rose" is her too, and "a rose" still is not. */
const couldRepeatName = (token: Token, earlier: Token | undefined) => {
  if (!earlier || (token.isPlace && follows(token, 'locatives'))) return false;
  const { sense, emphasis } = token;
  if (sense === 'unknown' || sense === 'rareName') return true;
  if (sense === 'figure' || isRole(token) || hasDeterminer(token)) return false;
  if (emphasis === 'capital') return true;
  if (follows(token.previous, 'determiners')) return false;
  const takesPart = acts(token) || comesAlong(token) || deedOf(token) === 'being';
  return takesPart && (emphasis === 'opening' || earlier.emphasis === 'none');
};

const toMention = (name: readonly Token[]): Mention[] => {
  const [first, last] = [name[0], name.at(-1)];
  if (!first || !last) return [];
  const telling = name.filter(
    (token) => token.folded.length > 1 && (token === first || !isParticle(token)),
  );
  const sex = first.language === 'ru' ? russianSex(first) : undefined;
  return [{ start: first.start, end: last.end, parts: telling.map(partOf), sex }];
};

export const findAlphabeticNames = (text: string, typed: string): Mention[] => {
  const tokens = readTokens(text, typed);
  const named = new Set(tokens.filter(isName));
  const byPart = new Map(Array.from(named, (token) => [partOf(token), token]));
  for (const token of tokens)
    if (couldRepeatName(token, byPart.get(partOf(token)))) named.add(token);

  const listed = tokens.filter((token) => named.has(token) || isListedWithPerson(token, named));
  return groupFullNames(tokens, listed).flatMap(toMention);
};
