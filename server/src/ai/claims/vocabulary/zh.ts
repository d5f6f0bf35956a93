import { HOUSES } from '@sonaluna/domain';

import type { Vocabulary } from './types';

const NUMERALS = '一 二 三 四 五 六 七 八 九 十 十一 十二'.split(' ');
const HOUSE_NAMES =
  '(?<![生本])命 财帛 兄弟 田宅 子女 奴仆 夫妻 疾厄 迁移 官禄|事业 福德 玄秘'.split(' ');

const sign = (names: string) => `(?:${names})(?:座|宫)?`;

export const zh: Vocabulary = {
  points: {
    sun: '太[阳陽]',
    moon: '月亮|月球',
    mercury: '水星',
    venus: '金星',
    mars: '火星',
    jupiter: '木星',
    saturn: '土星',
    uranus: '天王星',
    neptune: '海王星',
    pluto: '冥王星',
    ascendant: '上升(?:星座|点)?',
    midheaven: '天顶|中天',
  },
  signs: {
    aries: sign('白羊|牡羊'),
    taurus: sign('金牛'),
    gemini: sign('[双雙]子'),
    cancer: sign('巨蟹'),
    leo: sign('[狮獅]子'),
    virgo: sign('[处處室]女'),
    libra: sign('天秤|天平'),
    scorpio: sign('天[蝎蠍]'),
    sagittarius: sign('射手|人马'),
    capricorn: sign('[摩魔][羯蝎]|山羊(?=座)'),
    aquarius: sign('水瓶|宝瓶'),
    pisces: sign('双鱼|雙魚'),
  },
  houses: HOUSES.map(
    (house, at) =>
      `(?:第 ?|(?<![这那每同某十\\d]))(?:${NUMERALS[at]}|${house}) ?[宫宮](?![殿廷灯门墙])|` +
      `(?:${HOUSE_NAMES[at]})宫`,
  ),
  everyday: '太阳|月亮|月球|火星|白羊|金牛|双子|巨蟹|狮子|处女|天秤|天平|射手|人马|水瓶|宝瓶|双鱼',
  pictures: { gemini: '双胞胎', scorpio: '蝎子', pisces: '鱼' },
  weakAngles: '上升|天顶|中天',
  dwellings: '房|屋|楼',
  your: '[你您]的?|本命|星盘[中里]的',
  within: '[落位处坐]?[在于]|落入?|入驻?|进入',
  links: '的|星座|是|为|正|也|则|又|并|且|就|了|坐|逆行|[你您]|本命|星盘[中里]?',
  backLinks: '[中里内]?的(?:本命)?|是[你您]的|[中里]?有',
  and: '和|与|及|跟',
  plural: '都|同|均|一起',
  identity: '(?:[你您]是|作为|身为)(?:一[个名位])?|[你您]的星座是',
  aside: '守护|主宰|掌管|对宫|不同于|不像|而非|而不是|不在|行运|流年|群星',
};
