import { characters, COMMON_WORD_COST, lookUpChinese } from '../lexicon/chinese';
import { anyOf } from '../text/patterns';

/** Proposes a name of `length` characters. A full name tells how many of them are the surname. */
type OfferName = (length: number, cost: number, surnameLength?: number) => void;

const LONGEST_FOREIGN_NAME = 8;

/** What each way of naming someone costs before its characters are counted. */
const COSTS = {
  fullName: 5,
  shortFullName: 5.5,
  givenName: 7.5,
  titled: 6,
  prefixed: 7.5,
  doubled: 8,
  petName: 12.5,
  foreign: 6.5,
  /** A character that no list of given names holds. */
  unusual: 12.5,
  /** A surname that is first of all a word: 白 (white), 马 (horse). */
  nounSurname: 2.5,
  /** A surname that is first of all "towards" or "often". */
  grammarWord: 4,
  /** A last character that the first foretells: 钱多多, 强哥. */
  echo: 3,
  /** On top of its cost as a word, for 白雪 or 小马. */
  noun: 3.5,
};

const NOUNS = new Set('白黄金高江马牛龙石叶方路毛田钱熊蓝花海车房楼米门包水山云');
const GRAMMAR_WORDS = new Set('全时向成连应满边常');
/** Doubled, these name a child or a friend: 豆豆, 朵朵. */
const PET_NAMES = new Set('豆朵果糖妞球贝萌甜苗圆乐欢牛毛丫壮童桃米琪悠诺');
const KIN_ENDINGS = new Set('哥姐叔姨儿');
const NEVER_IN_NAMES = '在把的了是说就都给被我你他她们着站坐躺蹲跑走躲问喊哭递拿跟又还';
const LAUGHTER = '哈哈';
const TITLE = new RegExp(
  anyOf(`
    老师 医生 大夫 护士 教授 教练 师傅 经理 老板 主任 校长 院长 局长 队长 书记 律师 警官 同学 先生 女士 小姐 太太 夫人
    法官 博士 会计 师父 厂长 村长 科长 处长 班长 店长 学长 学姐 师兄 师姐 师母
    阿姨 叔叔 伯伯 爷爷 奶奶 婆婆 大爷 大妈 大叔 大姐 大哥 姐姐 哥哥 总监 总 姐 哥 叔 姨 婶 伯 嫂
  `),
  'y',
);

const givenCost = (text: string, at: number) =>
  NEVER_IN_NAMES.includes(text.charAt(at))
    ? Infinity
    : Math.min(characters().givenNameCost(text, at), COSTS.unusual);

/** 王建国, 李娜, 欧阳志远, 陈医生 */
const offerWithSurname = (
  text: string,
  start: number,
  surname: string,
  rarity: number,
  offer: OfferName,
) => {
  const { length } = surname;
  const first = start + length;
  const cost = rarity + (GRAMMAR_WORDS.has(surname) ? COSTS.grammarWord : 0);
  const asNoun = NOUNS.has(surname) ? COSTS.nounSurname : 0;
  const last = text[first] === text[first + 1] ? COSTS.echo : givenCost(text, first + 1);
  offer(length + 1, COSTS.shortFullName + cost + asNoun + givenCost(text, first), length);
  offer(length + 2, COSTS.fullName + cost + givenCost(text, first) + last, length);

  TITLE.lastIndex = first;
  if (TITLE.test(text)) offer(TITLE.lastIndex - start, COSTS.titled + cost);
};

/** 小周, 阿强, 大刘, 婷婷, 强哥, 浩然 */
const familiarCost = (text: string, start: number) => {
  const [first, second] = [text.charAt(start), text.charAt(start + 1)];
  const asSurname = characters().surnameCost(text, start + 1);
  const opening = characters().givenNameCost(text, start);

  if (first === '老') return COSTS.prefixed + asSurname;
  if (first === '小' || first === '阿')
    return COSTS.prefixed + Math.min(asSurname, givenCost(text, start + 1));
  if (first === second && PET_NAMES.has(first)) return COSTS.petName;
  if (first === second) return opening <= COSTS.doubled ? COSTS.doubled + opening : Infinity;

  const asGivenName =
    COSTS.givenName + opening + (KIN_ENDINGS.has(second) ? COSTS.echo : givenCost(text, start + 1));
  if (first !== '大' || NOUNS.has(second)) return asGivenName;
  return Math.min(asGivenName, COSTS.prefixed + COSTS.echo + asSurname);
};

/** 迈克尔, 阿依古丽 */
const offerForeign = (text: string, start: number, offer: OfferName) => {
  let cost = COSTS.foreign + characters().foreignNameCost(text, start);
  for (let length = 2; length <= LONGEST_FOREIGN_NAME && cost < Infinity; length += 1) {
    if (text.endsWith(LAUGHTER, start + length)) return;
    cost += characters().foreignNameCost(text, start + length - 1);
    offer(length, cost);
  }
};

/** Proposes every name that could begin at a position. */
export const offerNames = (text: string, start: number, offer: OfferName): void => {
  const pair = text.slice(start, start + 2);
  const word = lookUpChinese(text, start, start + 2);
  const [single, double] = [
    characters().surnameCost(text, start),
    characters().doubleSurnames.get(pair),
  ];
  if (single < Infinity) offerWithSurname(text, start, text.charAt(start), single, offer);
  if (double) offerWithSurname(text, start, pair, double, offer);

  if (word?.mayBeName) offer(2, word.cost + COSTS.noun);
  offer(2, familiarCost(text, start));
  offerForeign(text, start, offer);
};

/** No context makes a name of 王子 (prince), though one can of 明明 (plainly). */
export const isPlainPair = (text: string, start: number): boolean => {
  const word = lookUpChinese(text, start, start + 2);
  return (
    word !== undefined &&
    !word.mayBeName &&
    word.cost <= COMMON_WORD_COST &&
    text[start] !== text[start + 1]
  );
};
