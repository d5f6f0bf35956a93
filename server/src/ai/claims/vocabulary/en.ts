import { HOUSES } from '@sonaluna/domain';

import type { Vocabulary } from './types';

const ORDINALS =
  'first second third fourth fifth sixth seventh eighth ninth tenth eleventh twelfth'.split(' ');
const CARDINALS = 'one two three four five six seven eight nine ten eleven twelve'.split(' ');

export const en: Vocabulary = {
  points: {
    sun: 'sun|(?:star|zodiac|solar) sign',
    moon: 'moon|lunar sign',
    mercury: 'mercury',
    venus: 'venus',
    mars: 'mars',
    jupiter: 'jupiter',
    saturn: 'saturn',
    uranus: 'uranus',
    neptune: 'neptune',
    pluto: 'pluto',
    ascendant: 'ascendant|asc|rising[ -]sign|(?<!(?:sun|moon),? (?:is )?)rising(?! (?:sun|moon))',
    midheaven: 'midheaven|mc',
  },
  signs: {
    aries: 'aries',
    taurus: 'taurus|taurean',
    gemini: 'gemini',
    cancer: 'cancer(?:ian)?',
    leo: 'leo',
    virgo: 'virgo(?:an)?',
    libra: 'libran?',
    scorpio: 'scorpio(?:nic)?',
    sagittarius: 'sagittari(?:us|an)',
    capricorn: 'capricorn(?:ian)?',
    aquarius: 'aquari(?:us|an)',
    pisces: 'pisces|piscean',
  },
  houses: HOUSES.map((house, at) =>
    [
      `(?:${ORDINALS[at]}|${house}(?:st|nd|rd|th))[ -]house`,
      `house (?:number |#)?${house}`,
      `(?<=in )house ${CARDINALS[at]}`,
      `(?<=in (?:the|your) )${house}(?:st|nd|rd|th)(?=[,.;)]|$)`,
    ].join('|'),
  ),
  everyday: 'sun|moon|mercury|cancer',
  pictures: {
    taurus: 'bulls?',
    gemini: 'twins?',
    cancer: 'crabs?',
    leo: 'lions?',
    libra: 'scales',
    scorpio: 'scorpions?',
    aquarius: 'aquarium|bottles?',
    pisces: 'fish(?:es)?',
  },
  weakAngles: 'rising',
  dwellings: 'houses?|homes?|buildings?|cottages?',
  your: 'your(?: own)?|natal',
  within: 'in|at(?= $)|from(?= the)|occupies|occupying|inhabits|graces',
  links:
    "['’]s|is|was|being|sits?|sitting|lies?|falls?|stands?|rests?|resides?|lives?|placed|located|" +
    'positioned|placement|position|retrograde|sign|of|the|your|natal|which|also|here|[a-z]+ly',
  backLinks:
    'natal|on (?:the|your)|(?:is|as|holds|hosts|contains|is home to|home (?:of|to)|is the sign of|the sign of) your(?: natal)?',
  and: 'and|&',
  plural: 'are|both|all|together',
  identity: "(?:as|being|you are|you['’]re) an?|your sign(?: is|,)|born under(?: the sign of)?",
  aside:
    "rul(?:es|ed|er|ing)|exalt\\w+|opposite|unlike|rather than|instead of|(?:not|\\w+n['’]t) in|" +
    'associated|naturally|transit\\w*|planets|stellium',
};
