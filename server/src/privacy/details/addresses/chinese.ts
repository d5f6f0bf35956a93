import { anyOf } from '../../text/patterns';

// An address begins after the last character that belongs to the sentence around it.
const NAME =
  '(?:(?![的了在到去是着往从我你他她们住于这那条个有把被就也都又拉送回找叫写址])[一-鿿])';
const NUMBER = '(?:\\d{1,5}|[一二三四五六七八九十百零]{1,5})';

const AREAS = `(?:${NAME}{2,4}[省市区县镇乡村]){0,4}`;
const STREET = anyOf('大道 大街 胡同 路 街 巷 弄 村');
const ESTATE = anyOf('小区 花园 公寓 大厦 新村 家园 苑');
const BUILDING = ` ?(?:${NUMBER}|[a-z])${anyOf('号楼 号院 栋 幢 座 单元')}`;
const ROOM = `(?: ?${NUMBER}[号楼层室]){0,3}(?: ?\\d{3,4}(?!\\d))?`;

export const CHINESE_ADDRESSES = [
  `${AREAS}${NAME}{1,5}${STREET} ?${NUMBER} ?[号弄](?!线)(?:${NAME}{2,6}${ESTATE})?(?:${BUILDING}){0,3}${ROOM}`,
  `${AREAS}${NAME}{2,8}${ESTATE}(?!一[座栋幢])(?:${BUILDING}){1,3}${ROOM}`,
  `(?:${NAME}{2,4}[省市区县]){2,3}${NAME}{2,5}(?:${STREET}|${ESTATE})`,
  `(?<=住在|家在|搬到|地址是)${AREAS}(?!一)${NAME}{2,5}(?:${STREET}|${ESTATE})`,
].map((source) => new RegExp(source, 'g'));
