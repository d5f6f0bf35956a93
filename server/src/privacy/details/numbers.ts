import { type Finding, findMatches } from '../finding';
import { allMatches, anyOf, WORD_END, WORD_START } from '../text/patterns';
import { blankOut, spanOf, textBefore } from '../text/spans';
import { findSpokenNumbers } from './spokenNumbers';
import { ACCOUNT, DOCUMENT, TELEPHONE } from './vocabulary';

const LINKING = `(?: ?${anyOf(`
  number no num is was ending ended in to with code номер код был número era es e terminada en final 号码 号 是 为 : # № . -
`)}){0,4} ?`;

const DATE = String.raw`(?:(?:19|20)\d\d[./-][01]?\d[./-][0-3]?\d|[0-3]?\d[./-][0-3]?\d[./-](?:19|20)\d\d)`;
const YEARS = String.raw`(?:1[6-9]|20)\d\d(?: ?- ?| |/)(?:1[6-9]|20)\d\d`;
const ROUND_AMOUNT = String.raw`(?:\d{1,3}(?:[ .,]\d00)?(?:[ .,]000){1,5}|\d{1,2}0{5,15})`;
const COUNTING = '(?:(?:0 )?1 2 3 4(?: \\d\\d?){0,20}|(?:\\d\\d? ){0,20}4 3 2 1(?: 0)?)';
const HARMLESS = new RegExp(
  String.raw`(?<![\d+]|\d[ ().-]{1,2})(?:${DATE}(?!\d)|(?:${YEARS}|${ROUND_AMOUNT}|${COUNTING})(?![ .-]?\d))` +
    String.raw`|(?<!\d)[0-2]?\d:[0-5]\d(?!\d)|(?<!\d)3[.,]1415\d*`,
  'g',
);

/** Seven digits or more. A dream gets numbers wrong, so none is checked for being a real one. */
const LONG_NUMBER = new RegExp(
  String.raw`(?:\(?\+ ?|\((?=\d{1,5}\))|${WORD_START}[a-z]{1,2}-?)?\d(?:(?:[ ./-]|\)[ -]?| ?\(| [-—] |—| (?:номер|№) ?(?=\d{6}))?\d){6,}(?:-?[a-z]${WORD_END})?`,
  'g',
);
/** CURP, IBAN and licence numbers. */
const LETTERS_AND_DIGITS = new RegExp(
  `${WORD_START}(?=(?:[a-z]{0,8}\\d){6})(?=\\d{0,30}[a-z]{1,8}\\d)[a-z0-9]{8,34}${WORD_END}`,
  'g',
);
const CODE_PART = '[a-zа-я]{0,4}-?\\d[a-zа-я0-9]{0,20}';
const shortNumberAfter = (cue: string, digits: number) =>
  new RegExp(
    `${WORD_START}${cue}${LINKING}(?<detail>(?=(?:[a-zа-я .-]{0,5}\\d){${digits}})${CODE_PART}(?:[.-]${CODE_PART}| \\d{2,}){0,8})`,
    'g',
  );
const SHORT_ID = shortNumberAfter(DOCUMENT, 4);
const SHORT_PHONE = shortNumberAfter(TELEPHONE, 5);
const VANITY_PHONE = /(?<!\d)1-8\d\d-[a-z0-9-]{7,12}/g;
const PASSWORD = new RegExp(
  `${anyOf('password пароль contraseña senha 密码')}${LINKING}(?<detail>[a-z]{0,20}\\d[!#-+a-z0-9_@]{1,30})`,
  'g',
);
const CAR_PLATE = new RegExp(
  [
    String.raw`[京津沪渝冀豫云辽黑湘皖鲁新苏浙赣鄂桂甘晋蒙陕吉闽贵粤青藏川宁琼][a-z][ ·]?(?=[a-z]{0,3}\d)[a-z0-9]{5,6}`,
    String.raw`${WORD_START}(?:[а-я]\d{3}[а-я]{2}\d{0,3}|[a-z]{3}\d[a-z]\d\d)${WORD_END}`,
  ].join('|'),
  'g',
);

const LAST_CUE = new RegExp(
  `^.*${WORD_START}(?:(?<document>${DOCUMENT}|${ACCOUNT})|${TELEPHONE})(?![a-zа-я])`,
  's',
);
const ID_SHAPE = /[a-wyz]|^\d{3}-\d\d-\d{4}$|\.\d{3}-\d{1,2}$|^(?:\d\D{0,3}){14}/;

const withKind = (text: string, number: Finding): Finding => {
  const typed = text.slice(number.start, number.end);
  const cue = LAST_CUE.exec(textBefore(text, number));
  const isId = !/[+(]/.test(typed) && (ID_SHAPE.test(typed) || cue?.groups?.document !== undefined);
  return isId ? { ...number, kind: 'id' } : number;
};

export const findNumbers = (whole: string): Finding[] => {
  const text = blankOut(whole, allMatches(whole, HARMLESS).map(spanOf));
  return [
    ...findMatches(text, LONG_NUMBER, 'phone').map((number) => withKind(text, number)),
    ...[SHORT_PHONE, VANITY_PHONE].flatMap((pattern) => findMatches(whole, pattern, 'phone')),
    ...findSpokenNumbers(text),
    ...[LETTERS_AND_DIGITS, SHORT_ID, PASSWORD, CAR_PLATE].flatMap((pattern) =>
      findMatches(text, pattern, 'id'),
    ),
  ];
};
