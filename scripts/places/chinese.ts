import { keyOf } from '../../server/src/places/text/words';
import { loadPackage } from './sources';

const { Converter } = loadPackage('opencc-js') as {
  Converter: (options: { from: string; to: string }) => (text: string) => string;
};
const { pinyin, polyphonic } = loadPackage('pinyin-pro') as {
  pinyin: (text: string, options: object) => string;
  polyphonic: (text: string, options: object) => string[][];
};

const PEOPLES =
  '蒙古|回|藏|维吾尔|苗|彝|壮|布依|朝鲜|满|侗|瑶|白|土家|哈尼|哈萨克|傣|黎|傈僳|佤|畲|拉祜|水|东乡|纳西|景颇|柯尔克孜|土|达斡尔|仫佬|羌|布朗|撒拉|毛南|仡佬|锡伯|普米|塔吉克|怒|保安|裕固|独龙|各';
const RANK = new RegExp(
  `(?<=..)(((${PEOPLES})族?)*自治[区州县旗]|特别行政区|街道|[地新林]区|[省市县区镇乡州旗盟都府])$`,
);

export const isChinese = (name: string): boolean => /^[\p{sc=Han}·-]+$/u.test(name);

export const toSimplified = Converter({ from: 't', to: 'cn' });

/** A name as people say it: 浙江 for 浙江省, 恩施 for 恩施土家族苗族自治州. */
export const withoutRank = (name: string): string => name.replace(RANK, '');

export const romanise = (name: string): string =>
  pinyin(name, { toneType: 'none', separator: '' }).replace(/^./, (first) => first.toUpperCase());

/** Whether `latin` is the pinyin of `name`, by any reading of its characters. */
export const readsAs = (name: string): ((latin: string) => boolean) => {
  const syllables = polyphonic(name, { toneType: 'none', type: 'array' });
  const pattern = syllables.map((readings) => `(${readings.map(keyOf).join('|')})`).join('');
  const spelling = new RegExp(`^${pattern}(shi|xian)?$`);
  return (latin) => spelling.test(keyOf(latin));
};
