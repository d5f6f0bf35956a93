import { type Finding, findMatches } from '../finding';
import { anyOf, WORD_END, WORD_START } from '../text/patterns';
import { isOrdinaryWord } from './ordinaryWords';
import { SERVICE } from './vocabulary';

const LETTER = '[a-zа-я0-9_]';
const NICK = `${LETTER}{1,40}(?:[.-]${LETTER}{1,40}){0,5}`;
// Nothing marks where a Chinese handle ends if the sentence runs on, so only its start is taken.
const CHINESE_NICK = String.raw`[\p{Script=Han}\w-]{1,12}(?![\p{Script=Han}\w-])|\p{Script=Han}{1,6}`;
const CLOCK_TIME = String.raw`\d{1,2}(?::\d\d)?(?:[ap]m|h)?${WORD_END}`;

const MARKED = new RegExp(
  `@(?!${CLOCK_TIME})(?:${NICK}|${CHINESE_NICK})|${WORD_START}(?:u/${NICK}|${NICK}#\\d{4}|wxid_\\w+)`,
  'gu',
);

const LINKING = `(?: ?${anyOf('is was as name id es era e dele dela como 是 叫 为 : , -')}){0,2} ?"?`;
const AFTER_SERVICE = new RegExp(
  `${WORD_START}${SERVICE}(?:(?<![a-zа-я])|${WORD_END})${LINKING}${WORD_START}(?<detail>(?=[a-z_])${NICK})`,
  'g',
);
const WITH_UNDERSCORE = /(?<![\w.])(?=\w{0,40}[a-z])[a-z0-9]{1,40}(?:_{1,3}[a-z0-9]{1,40}){1,5}/g;

export const findHandles = (text: string): Finding[] =>
  [
    ...findMatches(text, MARKED, 'handle'),
    ...findMatches(text, WITH_UNDERSCORE, 'handle'),
    ...findMatches(text, AFTER_SERVICE, 'handle').filter(
      ({ identity }) => identity.length > 3 && !isOrdinaryWord(identity),
    ),
  ].map((handle) => ({ ...handle, identity: handle.identity.replace('@', '') }));
