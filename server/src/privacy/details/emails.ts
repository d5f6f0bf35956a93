import { type Finding, findMatches } from '../finding';
import { anyOf, WORD_END } from '../text/patterns';
import { COMMON_ENDING, LABEL, SPOKEN_DOT } from './domains';

const PROVIDER = anyOf(`
  gmail googlemail hotmail outlook yahoo icloud protonmail aol gmx yandex rambler uol foxmail
  яндекс яндексе гмейл гмайл джимейл мейл мэйл майл рамблер
`);

const LOCAL_PIECE = "[a-zа-я0-9_][a-zа-я0-9_.+%'-]{0,63}";
const SPOKEN_JOINT = `(?:${SPOKEN_DOT}| ?${anyOf(`
  underscore underline dash hyphen guion_bajo guion traço hífen
  нижнее_подчёркивание подчёркивание дефис тире 下划线
`)} ?)`;
const LOCAL = `(?<![a-zа-я0-9_])${LOCAL_PIECE}(?:${SPOKEN_JOINT}${LOCAL_PIECE}){0,3}(?: \\d{1,4})?`;

const AT_WORD = anyOf('at arroba собака собачка 艾特');
const SURE_AT = `(?: ?[[({<] ?(?:${AT_WORD}|@) ?[\\])}>] ?| ?(?:@|艾特) ?| arroba )`;
// "At" and «собака» (dog) are everyday words, so what follows them must look like a mail host.
const DOUBTFUL_AT = ` ${AT_WORD} `;

const DOT = `(?:\\.| \\. ?|${SPOKEN_DOT})`;
const hostEndingIn = (ending: string) => `(?:${LABEL}${DOT}){1,4}${ending}${WORD_END}`;
const PROVIDER_HOST = `${PROVIDER}(?:[., ]{1,2}${anyOf('com ru br mx ру ком')}){0,2}${WORD_END}`;

const WRITTEN = new RegExp(`${LOCAL}@${LABEL}(?:${DOT}${LABEL}){1,5}`, 'g');
const SPOKEN = new RegExp(
  `${LOCAL}(?:${SURE_AT}|${DOUBTFUL_AT})(?:${hostEndingIn(COMMON_ENDING)}|${PROVIDER_HOST})`,
  'g',
);

export const findEmails = (text: string): Finding[] =>
  [WRITTEN, SPOKEN].flatMap((pattern) => findMatches(text, pattern, 'email'));
