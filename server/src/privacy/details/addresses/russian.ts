import { anyOf, WORD_END } from '../../text/patterns';
import { houseNumber, streetPattern, wordOtherThan } from './streetPattern';

const IN_FULL =
  'улиц[аеуы]|(?:проспект|бульвар|проезд|тупик|микрорайон)[аеу]?|переул(?:ок|к[аеу])|шоссе|набережн(?:ая|ой|ую)';
const IN_SHORT = anyOf('ул пр пр-т пр-кт просп пер б-р наб пл мкр');
const STREET = `(?:(?:${IN_FULL})${WORD_END}|${IN_SHORT}${WORD_END}\\.?)`;

const NAME_WORD = wordOtherThan(`
  и а но в во на с со по к у за из от до где там тут был была было были уже около это я мы он она не
  стоит стояло стояли минус плюс градусов ещё всего примерно часа лет год дом д
`);
const NAME = `(?:\\d{1,3}(?:-?[а-я]{1,2})? (?:лет )?)?${NAME_WORD}(?: ${NAME_WORD})?`;
/** Tells namesakes apart: 2-я Садовая, Большая Садовая. */
const WHICH =
  '(?:\\d{1,2}-?[а-я]{1,2} |(?:больш|мал|нов|стар|верхн|нижн|средн)(?:[ая]я|[оеыи]й|[ую]ю) )?';
const ADJECTIVE = `${WHICH}[а-я-]{3,30}(?:ая|ой|ую|ий|ый|ом|ое|ому|ей)${WORD_END}`;

const NUMBER = houseNumber(
  'раз раза лет год года году часа часов минут градусов человек метров утра ночи вечера этаж этаже',
);
const FLAT = `,? ?${anyOf('квартира квартире квартиру кв корпус корп к строение стр подъезд')}\\.? ?\\d{1,4}`;
const HOUSE_WORD = '(?:доме?|д\\.?) ?(?:№ ?)?';
const HOUSE = `,? (?:${HOUSE_WORD})?(?:\\d{1,3}к\\d|${NUMBER})(?:${FLAT}){0,3}`;

export const RUSSIAN_ADDRESSES = [
  // ул. мира, д. 5, кв. 7
  `${STREET} ?${NAME}${HOUSE}`,
  // лесная улица 5
  `${ADJECTIVE} ${STREET}${HOUSE}`,
  // улица Мира
  `${STREET} ?(?<proper>${NAME_WORD})`,
  // по Лесной улице
  `(?<=[а-я,] )(?<proper>${ADJECTIVE}) ${STREET}`,
  // на Мира 5
  `(?<=(?:на|по|адрес|адресу):? )(?<proper>${WHICH}${NAME_WORD})${HOUSE}`,
  // мира 5 кв 7
  `${WHICH}${NAME_WORD},? (?:${HOUSE_WORD})?${NUMBER}(?:${FLAT}){1,3}`,
  // жили на мира 5
  `(?<=(?:(?:жил|жив|переех|переезж)[а-я]{0,4} на|адресу?:?) )${WHICH}${NAME_WORD}${HOUSE}`,
  // на мира, дом 5
  `(?<=на )${WHICH}${NAME_WORD},? ${HOUSE_WORD}${NUMBER}`,
].map(streetPattern);
