import { comesAlong, follows, hasDeterminer, isRole, type Spot } from './clues';
import { acts, deedOf } from './deeds';
import { groupFullNames, isParticle } from './fullNames';
import { isName } from './isName';
import type { Mention } from './people';
import { russianSex, russianStem } from './russianStems';
import { readSentences, type Token } from './tokens';

const partOf = ({ folded, language }: Token) => (language === 'ru' ? russianStem(folded) : folded);

/** Once Rose is known to be someone, a later "Rose" is her too, and "a rose" still is not. */
const couldRepeatName = (spot: Spot, earlier: Token | undefined) => {
  if (!earlier || (spot.token.isPlace && follows(spot, 'locatives'))) return false;
  const { sense, emphasis } = spot.token;
  if (sense === 'unknown' || sense === 'rareName') return true;
  if (sense === 'figure' || isRole(spot.token) || hasDeterminer(spot)) return false;
  if (emphasis === 'capital') return true;
  const takesPart = acts(spot) || comesAlong(spot) || deedOf(spot) === 'being';
  return takesPart && (emphasis === 'opening' || earlier.emphasis === 'none');
};

const toMention = (name: readonly Token[], text: string): Mention[] => {
  const [first, last] = [name[0], name.at(-1)];
  if (!first || !last) return [];
  const telling = name.filter(
    (token) => token.folded.length > 1 && (token === first || !isParticle(token)),
  );
  const sex = first.language === 'ru' ? russianSex(first, text) : undefined;
  return [{ start: first.start, end: last.end, parts: telling.map(partOf), sex }];
};

export const findAlphabeticNames = (text: string, typed: string): Mention[] => {
  const sentences = readSentences(typed).map((sentence) => ({
    sentence,
    spots: sentence.map((token, at): Spot => ({ text, sentence, at, token })),
  }));
  const named = new Set(sentences.flatMap(({ spots }) => spots.filter(isName)));
  const knownParts = new Map([...named].map(({ token }) => [partOf(token), token]));
  const isKnown = (spot: Spot) =>
    named.has(spot) || couldRepeatName(spot, knownParts.get(partOf(spot.token)));

  return sentences.flatMap(({ sentence, spots }) =>
    groupFullNames(text, sentence, spots.map(isKnown)).flatMap((name) => toMention(name, text)),
  );
};
