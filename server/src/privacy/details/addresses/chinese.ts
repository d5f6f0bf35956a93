import { anyOf } from '../../text/patterns';

// An address begins after the last character that belongs to the sentence around it.
const NAME = '[[一-鿿]--[的了在到去是着往从我你他她们住于这那条个有把被就也又拉送回找叫写址过]]';
const NUMBER = '(?:\\d{1,5}|[一二三四五六七八九十百零]{1,5})';

const AREA = `(?:${NAME}{2,4}[省市区县镇乡村])`;
const STREET = anyOf('大道 大街 胡同 路 街 巷 弄 村');
const ESTATE = anyOf('小区 花园 公寓 大厦 新村 家园 苑');
const BLOCK = anyOf('号楼 号院 栋 幢 单元');
const BUILDING = `(?: ?(?:${NUMBER}|[a-z]) ?(?:${BLOCK}|座))`;
const ROOM = `(?: ?${NUMBER}[号楼层室]){0,3}(?: ?\\d{3,4}(?!\\d))?`;

/** Finding the telling end first and its name behind it keeps the search linear. */
const after = (lead: string, marker: string, rest: string) =>
  new RegExp(`(?=${marker})(?<=(?<lead>${lead}))${marker}${rest}`, 'dgv');

export const CHINESE_ADDRESSES = [
  // 南京市鼓楼区中山路5号2栋301
  after(
    `${AREA}{0,4}${NAME}{1,5}`,
    `${STREET}(?:.段)? ?[甲乙]?${NUMBER} ?[号弄巷](?!线)`,
    `(?:${NAME}{2,6}${ESTATE}|院)?${BUILDING}{0,3}${ROOM}`,
  ),
  // 阳光小区2栋301
  after(
    `${AREA}{0,4}${NAME}{2,8}`,
    `${ESTATE}(?!一[座栋幢])${BUILDING}`,
    `${BUILDING}{0,2}${ROOM}`,
  ),
  // 阳光里3区2号楼1单元
  after(
    `${AREA}{0,4}${NAME}{0,8}(?:\\d{1,2}[区期])?`,
    `(?<!\\d)\\d{1,3}${BLOCK}(?=${BUILDING}| ?\\d{3})`,
    `${BUILDING}{0,2}${ROOM}`,
  ),
  // 南京市鼓楼区中山路
  after(`${AREA}{2,3}${NAME}{2,5}`, `(?:${STREET}|${ESTATE})`, ''),
  // 住在中山路
  after(`(?<=住在|家在|搬到|地址是)${AREA}?(?!一)${NAME}{2,5}`, `(?:${STREET}|${ESTATE})`, ''),
];
