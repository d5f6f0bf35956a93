import { LinkifyIt } from 'linkify-it';
import tlds from 'tlds' with { type: 'json' };

import { type Finding, findingAt, findMatches } from '../finding';
import { WORD_END, WORD_START } from '../text/patterns';
import { COMMON_ENDING, LABEL, SPOKEN_DOT } from './domains';
import { isOrdinaryWord } from './ordinaryWords';

const linkify = new LinkifyIt({ fuzzyLink: true, fuzzyIP: true, urlAuth: true, tlds });

// Chinese text and emoji follow a link with no space between.
const NO_PART_OF_A_LINK = /[^!-~À-ɏа-я]|(?<=[a-zа-я]):(?=[a-zа-я])|\.{2,}/g;
const UNMISTAKABLE = /\/|^www\.|\.(?:com|net|org|edu|gov|info|io|ru|рф|cn|br|mx|uk)$/;

const SPOKEN = new RegExp(
  `${WORD_START}(?:${LABEL}(?:${SPOKEN_DOT}| \\. ?|\\.)){1,4}${COMMON_ENDING}${WORD_END}`,
  'g',
);
const SPOKEN_DOTS = new RegExp(`${SPOKEN_DOT}| \\. ?`, 'g');

/** "I woke up.it was dark" and "un punto es" hold no site in Italy or Spain. */
const isLink = (candidate: string) =>
  UNMISTAKABLE.test(candidate) ||
  !candidate
    .split('.')
    .slice(0, -1)
    .every((label) => /^\d+$/.test(label) || isOrdinaryWord(label)) ||
  /^[1-9]\d*(?:\.(?:0|[1-9]\d*)){3}(?::\d+)?$/.test(candidate);

export const findLinks = (text: string): Finding[] => {
  const spaced = text.replace(NO_PART_OF_A_LINK, (other) => ' '.repeat(other.length));
  const written = (linkify.match(spaced) ?? []).map(({ index, lastIndex }) =>
    findingAt(text, { start: index, end: lastIndex }, 'url'),
  );
  return [...written, ...findMatches(text, SPOKEN, 'url')].filter(({ start, end }) =>
    isLink(text.slice(start, end).replace(SPOKEN_DOTS, '.')),
  );
};
