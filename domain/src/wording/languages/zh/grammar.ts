import { cyclic, type Body } from '../../../zodiac';
import type { Grammar } from '../../language';
import aspects from './aspects.json';
import points from './points.json';
import signs from './signs.json';

const NUMERALS = ['一', '二', '三', '四', '五', '六', '七', '八', '九', '十', '十一', '十二'];

const name = (body: Body) => points[body].name;

export const grammar: Grammar = {
  sentences: (...parts) => parts.join(''),
  houseName: (house) => `第${cyclic(NUMERALS, house - 1)}宫`,
  inSign: (subject, sign) => `${subject}在${signs[sign].name}`,
  inEitherSign: (subject, [first, second]) =>
    `${subject}在${signs[first].name}或${signs[second].name}`,
  bodyHere: (body, clause) => `${name(body)}落在这里，${clause}`,
  aspectTitle: ({ a, b, type }) => `${name(a)}与${name(b)}成${aspects[type].name}`,
  aspectToTitle: (type, other) => `与${name(other)}成${aspects[type].name}`,
  transitTitle: ({ transiting, natal, type }) =>
    `${name(transiting)}与你的${name(natal)}成${aspects[type].name}`,
  transitSentence: ({ transiting, natal, type }) =>
    `运行中的${name(transiting)}与你出生时${transiting === natal ? '它' : name(natal)}` +
    `所在的位置形成${aspects[type].name}。`,
  headline: (subject, verb, object) => `${subject}正在${verb}${object}`,
};
