import { LinkifyIt } from 'linkify-it';
import tlds from 'tlds' with { type: 'json' };

import { type Finding, findingAt, findMatches } from '../finding';
import { allMatches, anyOf, endingIn, WORD_END, WORD_START } from '../text/patterns';
import { type Span, textBefore } from '../text/spans';
import { isFrequentWord, isOrdinaryWord } from './ordinaryWords';
import { COMMON_ENDING, LABEL, SPOKEN_DOT } from './vocabulary';

const linkify = new LinkifyIt({
  fuzzyLink: true,
  fuzzyEmail: false,
  fuzzyIP: true,
  urlAuth: true,
  tlds,
});

// Chinese text and emoji follow a link with no space between.
const NO_PART_OF_A_LINK = /[^ -~À-ɏа-я]+|(?<=[a-zа-я]):(?=[a-zа-я])|\.{2,}/g;
const COULD_HOLD_A_LINK = /(?<![^ ])[^ ]*?(?:[.:][^ ]|\/\/)[^ ]*/g;
const UNMISTAKABLE = /\/|^www\.|\.(?:com|net|org|info)$/;
const BEFORE_A_LINK = endingIn(
  anyOf('visit site website web página blog link on to at en em a no'),
);

const LOOSE_DOT = `(?:${SPOKEN_DOT}| \\. ?)`;
const SPOKEN = new RegExp(
  `${WORD_START}(?:www${LOOSE_DOT}(?:${LABEL} ){0,2}?)?(?:${LABEL}${LOOSE_DOT}){1,4}${COMMON_ENDING}${WORD_END}`,
  'g',
);
const SPOKEN_UNMISTAKABLY =
  /^www |(?:(?:dot|punto|点) ?(?:com|net|org)|точка (?:ру|ru|ком|com)|ponto br)(?![a-zа-я])/;
const CHINESE_HOST = /[一-鿿]{2,4}\.(?:中国|公司|网络|com|cn)(?![a-z])/g;

const isPlain = (label: string) => /^\d+$/.test(label) || isOrdinaryWord(label);

/** "I woke up.it was dark" lacks a space, and names no site in Italy. */
const isTwoSentences = (text: string, typed: string, { start, end }: Span) => {
  const labels = text.slice(start, end).split('.');
  const ending = labels.pop() ?? '';
  if (/^\d+$/.test(ending)) return ending.startsWith('00');
  if (UNMISTAKABLE.test(text.slice(start, end)) || !labels.every(isPlain)) return false;
  if (/\.\p{Lu}\p{Ll}+$/u.test(typed.slice(start, end))) return true;
  return isFrequentWord(ending) && !BEFORE_A_LINK.test(textBefore(text, { start, end }));
};

/** "Un punto es" and "num ponto com" are plain speech. */
const isSpokenLink = (spoken: string) =>
  (SPOKEN_UNMISTAKABLY.test(spoken) && !/^(?:the|a) dot/.test(spoken)) ||
  !isPlain(spoken.split(/[ 点]/)[0] ?? '');

export const findLinks = (text: string, typed: string): Finding[] => {
  const spaced = text.replace(NO_PART_OF_A_LINK, (other) => ' '.repeat(other.length));
  const written = allMatches(spaced, COULD_HOLD_A_LINK).flatMap(({ 0: word, index: at }) =>
    (linkify.match(word) ?? []).map(({ index, lastIndex }) =>
      findingAt(text, { start: at + index, end: at + lastIndex }, 'url'),
    ),
  );
  return [
    ...written.filter((link) => !isTwoSentences(text, typed, link)),
    ...findMatches(text, SPOKEN, 'url').filter(({ start, end }) =>
      isSpokenLink(text.slice(start, end)),
    ),
    ...findMatches(text, CHINESE_HOST, 'url'),
  ];
};
