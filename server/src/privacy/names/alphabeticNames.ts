import { deedOf, hasDeterminer, type Spot } from './clues';
import { groupFullNames, isParticle } from './fullNames';
import { isName } from './isName';
import type { Mention } from './people';
import { russianSex, russianStem } from './russianStems';
import { readSentences, type Token } from './tokens';

const partOf = ({ folded, language }: Token) => (language === 'ru' ? russianStem(folded) : folded);

/** Once Rose is known to be someone, a later "Rose" is her too, and "a rose" still is not. */
const couldRepeatName = (spot: Spot) => {
  const { sense, emphasis, isPossessive } = spot.token;
  if (sense === 'unknown' || sense === 'rareName') return true;
  if (sense === 'figure' || hasDeterminer(spot)) return false;
  return (
    emphasis !== 'none' || (sense === 'wordOrName' && (isPossessive || deedOf(spot) === 'other'))
  );
};

const toMention = (name: readonly Token[], sentence: readonly Token[]): Mention[] => {
  const [first, last] = [name[0], name.at(-1)];
  if (!first || !last) return [];
  const telling = name.filter(
    (token) => token.folded.length > 1 && (token === first || !isParticle(token)),
  );
  const sex =
    first.language === 'ru' ? russianSex(first, sentence[sentence.indexOf(first) - 1]) : undefined;
  return [{ start: first.start, end: last.end, parts: telling.map(partOf), sex }];
};

export const findAlphabeticNames = (text: string, typed: string): Mention[] => {
  const sentences = readSentences(typed).map((sentence) => ({
    sentence,
    spots: sentence.map((token, at) => ({ text, sentence, at, token })),
  }));
  const named = new Set(sentences.flatMap(({ spots }) => spots.filter(isName)));
  const knownParts = new Set([...named].map(({ token }) => partOf(token)));
  const isKnown = (spot: Spot) =>
    named.has(spot) || (couldRepeatName(spot) && knownParts.has(partOf(spot.token)));

  return sentences.flatMap(({ sentence, spots }) =>
    groupFullNames(text, sentence, spots.map(isKnown)).flatMap((name) => toMention(name, sentence)),
  );
};
