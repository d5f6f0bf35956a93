import { lookUp } from '../lexicon/alphabetic';
import type { Token } from './tokens';

const LONGEST_CHECKED = 14;
const VOWELS = { latin: [...'aeiou'], ru: [...'аеиоья'] };

/** One slip away from a common word: "somone", "thier", "wolff", «сабака». */
export const isLikelyTypo = ({ folded, language, sense }: Token): boolean => {
  if (sense !== 'unknown') return false;
  if (folded.length > LONGEST_CHECKED) return true;
  const isCommon = (word: string) => {
    const entry = lookUp(word, language);
    return entry.sense === 'word' && (entry.isFrequent || (entry.isEveryday && word.length > 5));
  };
  return [...folded].some((letter, at) => {
    const [head, tail] = [folded.slice(0, at), folded.slice(at + 1)];
    const vowels = VOWELS[language === 'ru' ? 'ru' : 'latin'];
    const repairs = [
      '',
      letter + letter,
      ...vowels.map((vowel) => letter + vowel),
      ...(vowels.includes(letter) ? vowels : []),
    ];
    return (
      isCommon(head + tail.charAt(0) + letter + tail.slice(1)) ||
      repairs.some((repair) => isCommon(head + repair + tail))
    );
  });
};
