import { type Finding, findMatches } from '../finding';
import { anyOf, WORD_END, WORD_START } from '../text/patterns';
import { blankOut, spanOf } from '../text/spans';

const DOCUMENT = anyOf(`
  passport ssn social_security licence license card visa mastercard account iban pin cvv password plate id policy
  паспорт паспорта паспорте снилс инн полис полиса карта карты карту счёт счёта пин пароль
  pasaporte dni nie nif curp rfc rut cédula tarjeta cuenta matrícula placa contraseña
  passaporte cpf cnpj rg cnh cartão conta senha
  身份证 护照 卡号 银行卡 信用卡 账号 账户 尾号 学号 工号 社保 车牌 密码 qq
`);
const TELEPHONE = anyOf(`
  phone tel call called calling dial dialed dialing text телефон телефона тел звони звоню звонить
  teléfono celular móvil llama llamar telefone fone zap whatsapp liga ligar 电话 手机
`);
const LINKING = `(?: ?${anyOf(`
  number no num is was ending ended in with code номер код был número era es e terminada en final 号码 号 是 为 : # № . -
`)}){0,4} ?`;

const DATE = String.raw`(?:(?:19|20)\d\d[./-][01]?\d[./-][0-3]?\d|[0-3]?\d[./-][0-3]?\d[./-](?:19|20)\d\d)`;
const YEARS = String.raw`(?:19|20)\d\d(?:(?: ?- ?| |/)(?:19|20)\d\d)`;
const ROUND_AMOUNT = String.raw`(?:\d{1,3}(?:[ .,]\d00)?(?:[ .,]000){1,5}|\d{1,2}0{5,15})`;
const COUNTING = '(?:(?:0 )?1 2 3 4(?: \\d\\d?){0,20}|(?:\\d\\d? ){0,20}4 3 2 1(?: 0)?)';
const HARMLESS = new RegExp(
  String.raw`(?<![\d+]|\d[ ().-]{1,2})(?:${DATE}(?!\d)|(?:${YEARS}|${ROUND_AMOUNT}|${COUNTING})(?![ .-]?\d))` +
    String.raw`|(?<!\d)[0-2]?\d:[0-5]\d(?!\d)|(?<!\d)3[.,]1415\d*`,
  'g',
);

/** Seven digits or more. A dream gets numbers wrong, so none is checked for being a real one. */
const LONG_NUMBER = new RegExp(
  String.raw`(?:\(?\+ ?|\((?=\d{1,5}\))|${WORD_START}[a-z]{1,2}-?)?\d(?:(?:[ ./-]|\)[ -]?| ?\(| [-—] |—)?\d){6,}(?:-?[a-z]${WORD_END})?`,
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
const CHINESE_PLATE =
  /[京津沪渝冀豫云辽黑湘皖鲁新苏浙赣鄂桂甘晋蒙陕吉闽贵粤青藏川宁琼][a-z][ ·]?(?=[a-z]{0,3}\d)[a-z0-9]{5,6}/g;

const DIGIT_WORD = anyOf(`
  zero oh one two three four five six seven eight nine cero uno dos tres cuatro cinco seis siete ocho nueve
  um dois quatro meia sete oito nove ноль один два три четыре пять шесть семь восемь девять
`);
const SPOKEN_NUMBER = new RegExp(
  `${WORD_START}${DIGIT_WORD}(?:[ ,-]{1,2}${DIGIT_WORD}${WORD_END}){6,}|[零〇幺一二三四五六七八九]{7,}`,
  'g',
);
const SPOKEN_COUNTING = new RegExp(
  anyOf(
    'twothreefour fourthreetwo dostrescuatro cuatrotresdos doistresquatro quatrotresdois дватричетыре четыретридва 二三四五 五四三二',
  ),
);

const CUE_REACH = 30;
const LAST_CUE = new RegExp(
  `^.*${WORD_START}(?:(?<document>${DOCUMENT})|${TELEPHONE})(?![a-zа-я])`,
  's',
);
const ID_SHAPE = /[a-z/]|^\d{3}-\d\d-\d{4}$|\.\d{3}-\d{1,2}$|^(?:\d\D{0,3}){14}/;

const withKind = (text: string, number: Finding): Finding => {
  const typed = text.slice(number.start, number.end);
  const cue = LAST_CUE.exec(text.slice(Math.max(0, number.start - CUE_REACH), number.start));
  const isId = !/[+(]/.test(typed) && (ID_SHAPE.test(typed) || cue?.groups?.document !== undefined);
  return isId ? { ...number, kind: 'id' } : number;
};

export const findNumbers = (whole: string): Finding[] => {
  const text = blankOut(whole, [...whole.matchAll(HARMLESS)].map(spanOf));
  return [
    ...findMatches(text, LONG_NUMBER, 'phone').map((number) => withKind(text, number)),
    ...findMatches(text, SHORT_PHONE, 'phone'),
    ...findMatches(text, SPOKEN_NUMBER, 'phone').filter(
      ({ identity }) => !SPOKEN_COUNTING.test(identity.replaceAll(',', '')),
    ),
    ...[LETTERS_AND_DIGITS, SHORT_ID, CHINESE_PLATE].flatMap((pattern) =>
      findMatches(text, pattern, 'id'),
    ),
  ];
};
