import { characters, lookUpChinese } from '../lexicon/chinese';
import { anyOf } from '../text/patterns';

/** A name that some characters could be. `title` follows it, and stays in the text. */
export type Shape = { name: string; title?: string; cost: number; parts: string[] };

export const LONGEST_SHAPE = 8;

/** What each way of naming someone costs before its characters are counted. */
const COSTS = {
  fullName: 5.5,
  shortFullName: 6.5,
  givenName: 8,
  titled: 6,
  prefixed: 7.5,
  doubled: 8,
  foreign: 7,
  /** A character that no list of given names holds. */
  unusual: 12.5,
  /** A surname that is first of all a word: 白 (white), 马 (horse). */
  everyday: 2.5,
  /** On top of its cost as a word, for 白雪 or 小马. */
  noun: 3.5,
};

const EVERYDAY_SURNAMES = new Set(
  '白黄金高江马牛龙石叶方路毛田钱熊蓝花海车房楼米门和全时都向于成常连应满包水山云边还来',
);
const TITLE = new RegExp(
  `^${anyOf(`
    老师 医生 大夫 护士 教授 教练 师傅 经理 老板 主任 校长 院长 局长 队长 书记 律师 警官 同学 先生 女士 小姐 太太 夫人
    阿姨 叔叔 伯伯 爷爷 奶奶 婆婆 大爷 大妈 大叔 大姐 大哥 姐姐 哥哥 总监 总 姐 哥 叔 姨 婶 伯 嫂
  `)}`,
);

const givenCost = (name: string) =>
  [...name].reduce(
    (sum, character) => sum + (characters().givenNames[character] ?? COSTS.unusual),
    0,
  );

const surnameCost = (surname: string) => characters().surnames[surname] ?? Infinity;

const whole = (name: string, cost: number): Shape => ({ name, cost, parts: [name] });

/** 王建国, 李娜, 欧阳志远, 陈医生 */
const withSurname = (ahead: string, length: number): Shape[] => {
  const surname = ahead.slice(0, length);
  const cost = surnameCost(surname) + (EVERYDAY_SURNAMES.has(surname) ? COSTS.everyday : 0);
  if (cost === Infinity) return [];
  const rest = ahead.slice(length);
  const shapes: Shape[] = [COSTS.shortFullName, COSTS.fullName]
    .slice(0, rest.length)
    .map((base, extra) => {
      const given = rest.slice(0, extra + 1);
      return {
        name: surname + given,
        cost: base + cost + givenCost(given),
        parts: [given, surname],
      };
    });
  const title = TITLE.exec(rest)?.[0];
  if (title)
    shapes.push({ name: surname, title, cost: COSTS.titled + cost, parts: [surname + title] });
  return shapes;
};

/** 小周, 阿强, 婷婷, 强哥, 浩然, 白雪 */
const familiar = (ahead: string): Shape[] => {
  const [first = '', second] = ahead;
  if (!second) return [];
  const pair = first + second;
  const word = lookUpChinese(pair);
  const shapes = word?.mayBeName ? [whole(pair, word.cost + COSTS.noun)] : [];

  if ('小老阿'.includes(first)) {
    const cost = Math.min(surnameCost(second), first === '老' ? Infinity : givenCost(second));
    shapes.push(whole(pair, COSTS.prefixed + cost));
  } else if (first === second) shapes.push(whole(pair, COSTS.doubled + givenCost(first)));
  else if (first in characters().givenNames) {
    const cost = '哥姐叔姨儿'.includes(second) ? givenCost(first) + 2 : givenCost(pair);
    shapes.push(whole(pair, COSTS.givenName + cost));
  }
  return shapes;
};

/** 迈克尔, 阿依古丽 */
const foreign = (ahead: string): Shape[] => {
  const shapes: Shape[] = [];
  let cost = COSTS.foreign;
  for (let length = 1; length <= ahead.length; length += 1) {
    cost += characters().foreignNames[ahead.charAt(length - 1)] ?? Infinity;
    if (cost === Infinity) break;
    if (length > 1) shapes.push(whole(ahead.slice(0, length), cost));
  }
  return shapes;
};

/** Every name that could begin these characters. */
export const nameShapes = (ahead: string): Shape[] => [
  ...withSurname(ahead, 1),
  ...withSurname(ahead, 2),
  ...familiar(ahead),
  ...foreign(ahead),
];
