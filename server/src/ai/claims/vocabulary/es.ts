import { HOUSES } from '@sonaluna/domain';

import { ROMAN, type Vocabulary } from './types';

const ORDINALS = [
  ...'primera segunda tercera cuarta quinta sexta septima octava novena decima'.split(' '),
  'undecima|onceava|decim[oa] ?primera',
  'duodecima|doceava|decim[oa] ?segunda',
];
const CARDINALS = 'uno dos tres cuatro cinco seis siete ocho nueve diez once doce'.split(' ');
const NO_SECOND_HOME = '(?<!(?:ser|como) tu )';

export const es: Vocabulary = {
  points: {
    sun: 'sol|signo solar',
    moon: 'luna|signo lunar',
    mercury: 'mercurio',
    venus: 'venus',
    mars: 'marte',
    jupiter: 'jupiter',
    saturn: 'saturno',
    uranus: 'urano',
    neptune: 'neptuno',
    pluto: 'pluton',
    ascendant: '(?:(?:signo|tu|su|el|del|al) )?ascendente|asc',
    midheaven: 'medio ?cielo|mc',
  },
  signs: {
    aries: 'aries|arian[oa]',
    taurus: 'tauro|taurin[oa]',
    gemini: 'geminis|geminian[oa]',
    cancer: 'cancer(?:ian[oa])?',
    leo: 'leo(?:nin[oa])?',
    virgo: 'virgo|virginian[oa]',
    libra: 'libra|librian[oa]',
    scorpio: 'escorpion?|escorpian[oa]',
    sagittarius: 'sagitari(?:o|an[oa])',
    capricorn: 'capricorni(?:o|an[oa])',
    aquarius: 'acuari(?:o|an[oa])',
    pisces: 'pisci(?:s|an[oa])',
  },
  houses: HOUSES.map(
    (house, at) =>
      `${NO_SECOND_HOME}(?:${ORDINALS[at]}|${house}\\.?(?:[ªº°]|[rdtmvn]?a)) casa|` +
      `casa (?:numero )?(?:${house}|${ROMAN[at]}|${CARDINALS[at]}|${ORDINALS[at]})`,
  ),
  everyday: 'sol|luna|mercurio|cancer|leo|libra|escorpion|acuario',
  pictures: { taurus: 'toros?', gemini: 'gemel[oa]s', leo: 'leon(?:es)?', pisces: 'pez|peces' },
  weakAngles: 'ascendente',
  dwellings: 'casas?|casitas?|hogar(?:es)?|edificios?',
  your: 'tus?|su',
  within: 'en|ocupa(?:ndo)?|habita',
  links:
    'es|esta|se|encuentra|halla|situa|ubica|cae|reside|(?:situad|ubicad|posicionad|retrograd)[oa]|' +
    'natal|signo|de|la|el(?= (?:[a-z]+ )?signo)|tu|su|que|tambien|carta|[a-z]+mente',
  backLinks: '(?:es|alberga|contiene|acoge|esta|se encuentra|el signo de)(?: a)?(?: tu)?',
  and: 'y|e',
  plural: 'estan|encuentran|amb[oa]s|junt[oa]s',
  identity: 'eres|como buena?|siendo|al ser|tu signo(?: es|,)|bajo el signo de',
  aside:
    'rige|regid[oa]|regente|gobierna|exalta\\w+|opuest[oa]|a diferencia|en (?:vez|lugar) de|' +
    'no (?:esta )?en|asociad[oa]|transit\\w+|planetas|stellium',
};
