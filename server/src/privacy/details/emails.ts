import { type Finding, findingAt, findMatches } from '../finding';
import { allMatches, anyOf, WORD_END, WORD_START } from '../text/patterns';
import { spanOf } from '../text/spans';
import { isFrequentWord, isOrdinaryWord } from './ordinaryWords';
import { AT_WORD, COMMON_ENDING, JOINT_WORD, LABEL, PROVIDER, SPOKEN_DOT } from './vocabulary';

const LOCAL_PIECE = "[a-zа-я0-9_][a-zа-я0-9_.+%'-]{0,63}";
const SPOKEN_JOINT = `(?:${SPOKEN_DOT}| ?${JOINT_WORD} ?)`;
const LOCAL = `(?<![a-zа-я0-9_])${LOCAL_PIECE}(?:${SPOKEN_JOINT}${LOCAL_PIECE}){0,3}(?: \\d{1,4})?`;

const DOT = `(?:\\.| \\. ?|${SPOKEN_DOT})`;
const AT_SIGN = `(?: ?[[({<] ?(?:${AT_WORD}|@) ?[\\])}>] ?| ?(?:@|艾特) ?|#|_at_)`;

const COMMON_HOST = `(?:${LABEL}${DOT}){1,4}${COMMON_ENDING}${WORD_END}`;
const PROVIDER_HOST = `${PROVIDER}(?:(?:${DOT}|[., ] ?)${anyOf('com ru br mx ру ком')}){1,2}${WORD_END}`;
const SPOKEN_HOST = `(?!(?:the|a|one|that) )(?:${LABEL} )??(?:${LABEL}${SPOKEN_DOT}){1,4}${COMMON_ENDING}${WORD_END}`;

const CERTAIN = [
  `${LOCAL}(?:@${LABEL}(?:${DOT}${LABEL}){1,5}|@[a-z]+${WORD_END}|${AT_SIGN}(?:${COMMON_HOST}|${PROVIDER_HOST}))`,
  `${LOCAL} ${AT_WORD} (?:${SPOKEN_HOST}|${PROVIDER_HOST})`,
  `[一-鿿]{1,3}@${COMMON_HOST}`,
].map((source) => new RegExp(source, 'g'));

// "At" and «собака» (dog) are everyday words: "I looked at example.com" holds no address.
const DOUBTFUL = new RegExp(
  `(?<local>${LOCAL})(?: ${AT_WORD} (?:(?<site>${COMMON_HOST})|${LABEL}(?:${SPOKEN_DOT}${LABEL}){1,4}|${PROVIDER}${WORD_END})| arroba ${LABEL})`,
  'g',
);
const HAS_AT = new RegExp(`[@#]|艾特|${WORD_START}${AT_WORD}${WORD_END}`);

const isLikely = ({ groups: { local = '', site } = {} }: RegExpExecArray) =>
  site
    ? !isFrequentWord(local) && !(isOrdinaryWord(local) && /(?:ed|ing)$/.test(local))
    : !isOrdinaryWord(local);

export const findEmails = (text: string): Finding[] => {
  if (!HAS_AT.test(text)) return [];
  const likely = allMatches(text, DOUBTFUL).filter(isLikely);
  return [
    ...CERTAIN.flatMap((pattern) => findMatches(text, pattern, 'email')),
    ...likely.map((match) => findingAt(text, spanOf(match), 'email')),
  ];
};
