import { anyOf, WORD_END } from '../../text/patterns';
import { houseNumber, streetPattern, wordOtherThan } from './streetPattern';

const STREET = anyOf(
  'street st road rd avenue ave lane ln boulevard blvd crescent terrace parkway pkwy ct hwy',
);
/** Also everyday words: "a 2 hour drive". */
const LOOSE_STREET = anyOf(
  'drive dr court close way place pl circle square row grove gardens trail highway mews loop alley walk hill',
);

const NAME_WORD = `(?:\\d{1,3}(?:st|nd|rd|th)|[nsew]\\.|st\\.|${wordOtherThan(`
  the a an my our his her their your this that some every and or but of in on at to from by with for into onto
  down up across along over through near off was were is i we it am pm same empty dark long narrow dirt busy
  different wet endless more other another one no not like
`)})`;
const NAME = `${NAME_WORD}(?: ${NAME_WORD}){0,2}`;
const NUMBER = houseNumber(
  'hour hours minute minutes min mile miles lane lanes way times years blocks people cars feet',
);

const UNIT = `(?:${anyOf('apt apartment unit suite ste flat')}\\.? ?#?|#)[a-z]?\\d{1,5}[a-z]?${WORD_END}`;
const UK_POSTCODE = `[a-z]{1,2}\\d[a-z\\d]? \\d(?![ap]m|st|nd|rd|th)[a-z]{2}${WORD_END}`;
const TOWN_AND_CODE = `(?:,? ${NAME_WORD}){0,3},? (?:\\d{5}(?:-\\d{4})?${WORD_END}|${UK_POSTCODE})`;
const REST = `${WORD_END}(?: [ns][ew]${WORD_END})?(?:\\.?,? ${UNIT})?(?:${TOWN_AND_CODE})?`;
const HOUSE = `(?:${UNIT},? )?(?<!\\d:)${NUMBER},? `;

export const ENGLISH_ADDRESSES = [
  // 12 oak street, apt 3
  `${HOUSE}${NAME} ${STREET}${REST}`,
  // at 4 oak drive
  `(?<=(?:at|to|address|address was|address is) )${HOUSE}${NAME} ${LOOSE_STREET}${REST}`,
  // 4 Oak Drive
  `${HOUSE}(?<proper>${NAME}) ${LOOSE_STREET}${REST}`,
  // down Oak Street
  `(?<=(?:on|at|to|down|up|of|off|along|in|onto|from|was) )(?<proper>${NAME}) (?:${STREET}|drive|close)${REST}`,
  // our house on oak street
  `(?<=(?:house|home|flat|apartment|place|live|lived|living) (?:on|in) )${NAME} ${STREET}${REST}`,
  // to 300 n oak
  `(?<=(?:at|to) )${HOUSE}(?:[nsew]\\.?|north|south|east|west) ${NAME_WORD}${REST}`,
  // we lived at 12 oak
  `(?<=(?:(?:live|lives|lived|living) at|moved to|address (?:was|is)) )${HOUSE}${NAME_WORD}${REST}`,
  `(?:p\\.? ?o\\.? box|zip(?: code)?) \\d{1,6}${WORD_END}`,
  UK_POSTCODE,
].map(streetPattern);
