import { HOUSES } from '@sonaluna/domain';

import { ROMAN, type Vocabulary } from './types';

const ORDINALS =
  'перв втор треть? четверт пят шест седьм восьм девят десят одиннадцат двенадцат'.split(' ');
const ORDINAL_ENDING = '(?:[ыои]й|[ое]го|[ое]му|[ыиое]м)';
const MASCULINE = '(?:а|у|ом|е)?';
const FEMININE = '(?:а|ы|е|у|ой)';
const PLURAL = '(?:ы|ов|ам|ами|ах)';
const SIGN = `знак${MASCULINE}`;
const HOUSE = `дом${MASCULINE}`;

export const ru: Vocabulary = {
  points: {
    sun: `солнц(?:е|а|у|ем)|солнечн[а-я]+ ${SIGN}`,
    moon: `лун${FEMININE}|лунн[а-я]+ ${SIGN}`,
    mercury: 'меркури(?:й|я|ю|ем|и)',
    venus: `венер${FEMININE}`,
    mars: `марс${MASCULINE}`,
    jupiter: `юпитер${MASCULINE}`,
    saturn: `сатурн${MASCULINE}`,
    uranus: `уран${MASCULINE}`,
    neptune: `нептун${MASCULINE}`,
    pluto: `плутон${MASCULINE}`,
    ascendant: `асцендент${MASCULINE}|asc|восходящ[а-я]+(?: ${SIGN})?(?! (?:солнц|лун))`,
    midheaven: `середин${FEMININE} неба|mc`,
  },
  signs: {
    aries: 'овен|овн(?:а|у|ом|е)',
    taurus: 'телец|тельц(?:а|у|ом|е)',
    gemini: `близнец${PLURAL}`,
    cancer: `рак${MASCULINE}`,
    leo: 'лев|льв(?:а|у|ом|е)',
    virgo: `дев${FEMININE}`,
    libra: `вес${PLURAL}`,
    scorpio: `скорпион${MASCULINE}`,
    sagittarius: 'стрелец|стрельц(?:а|у|ом|е)',
    capricorn: `козерог${MASCULINE}`,
    aquarius: 'водоле(?:й|я|ю|ем|е)',
    pisces: 'рыб(?:ы|ам|ами|ах)?',
  },
  houses: HOUSES.map((house, at) => {
    const figure = `${house}(?:-?[а-я]{1,3})?|${ROMAN[at]}`;
    return `(?:${ORDINALS[at]}${ORDINAL_ENDING}|${figure}) ${HOUSE}|${HOUSE} (?:№ ?|номер )?${house}`;
  }),
  everyday: '(?:солнц|лун|близнец|рак|лев|льв|дев|вес|скорпион|рыб|тельц)[а-я]*',
  pictures: { aquarius: 'аквариум[а-я]*' },
  weakAngles: 'восходящ[а-я]+|середин[а-я]+ неба',
  dwellings: 'дом(?:ик)?(?:а|у|ом|е|и|ов|ам|ами|ах)?|здани[а-я]+',
  your: 'ваш[а-я]{0,3}|тво[а-я]{1,3}|натальн[а-я]+',
  within: 'во?|занима[а-я]+',
  links:
    `${SIGN}|(?:наход|сто[ия]|располож|пребыва|оказа|попа[дл]|ретроградн|котор|натальн|ваш)[а-я]*|` +
    'тво[а-я]{1,3}|у|вас|тебя|карте|тоже|также|это|созвездии',
  backLinks:
    '(?:находится|стоит|расположен[ао]?)(?: ваш[ае]?| тво[йяе])?|[—–-] (?:это )?(?:ваш|твой)',
  and: 'и',
  plural: 'находятся|стоят|расположены|об[ае]|вместе',
  identity:
    '(?:вы|ты)(?: по знаку)?(?: [—–-])?|(?:ваш|твой) знак(?: зодиака)?(?: [—–-])?|под знаком',
  aside: '(?:управ|экзальт|противополож|транзит|стеллиум)[а-я]*|в отличие|не во?|планеты|вместо',
};
