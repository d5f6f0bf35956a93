import { HOUSES } from '@sonaluna/domain';

import { ROMAN, type Vocabulary } from './types';

const ORDINALS = [
  ...'primeira segunda terceira quarta quinta sexta setima oitava nona decima'.split(' '),
  'undecima|decima[ -]primeira',
  'duodecima|decima[ -]segunda',
];
const CARDINALS = 'um dois tres quatro cinco seis sete oito nove dez onze doze'.split(' ');
const NO_SECOND_HOME = '(?<!(?:ser|como) (?:a )?sua )';

export const ptBR: Vocabulary = {
  points: {
    sun: 'sol|signo solar',
    moon: 'lua|signo lunar',
    mercury: 'mercurio',
    venus: 'venus',
    mars: 'marte',
    jupiter: 'jupiter',
    saturn: 'saturno',
    uranus: 'urano',
    neptune: 'nep?tuno',
    pluto: 'plutao',
    ascendant: '(?:(?:signo|seu|teu|o|do|ao) )?ascendente|asc',
    midheaven: 'meio[ -]do[ -]ceu|mc',
  },
  signs: {
    aries: 'aries|arian[oa]',
    taurus: 'touro|taurin[oa]',
    gemini: 'gemeos|geminian[oa]',
    cancer: 'cancer(?:ian[oa])?',
    leo: 'leao|leonin[oa]',
    virgo: 'virgem|virginian[oa]',
    libra: 'libra|librian[oa]',
    scorpio: 'escorpiao|escorpian[oa]',
    sagittarius: 'sagitari(?:o|an[oa])',
    capricorn: 'capricorni(?:o|an[oa])',
    aquarius: 'aquari(?:o|an[oa])',
    pisces: 'peixes|piscian[oa]',
  },
  houses: HOUSES.map(
    (house, at) =>
      `${NO_SECOND_HOME}(?:${ORDINALS[at]}|${house}\\.?[ªº°a]) casa|` +
      `casa (?:numero )?(?:${house}|${ROMAN[at]}|${CARDINALS[at]})`,
  ),
  everyday: 'sol|lua|mercurio|touro|gemeos|cancer|leao|virgem|libra|escorpiao|aquario|peixes',
  pictures: { libra: 'balancas?', pisces: 'peixe' },
  weakAngles: 'ascendente|meio do ceu',
  dwellings: 'casas?|casinhas?|lar(?:es)?|predios?',
  your: '[st]eu|[st]ua',
  within: 'em|na|no(?= [a-z])|ocupa(?:ndo)?|habita',
  links:
    'e(?= $)|esta|se|encontra|fica|cai|reside|(?:situad|localizad|posicionad|retrograd)[oa]|' +
    'natal|signo|de|a|[st]eu|[st]ua|que|tambem|mapa|[a-z]+mente',
  backLinks: '(?:abriga|contem|acolhe|esta|fica)(?: [oa])?(?: seu| sua)?|o signo d[oa] (?:seu|sua)',
  and: 'e',
  plural: 'estao|encontram|ficam|amb[oa]s|junt[oa]s',
  identity: 'voce e(?: de)?|como bo[ma]|sendo(?: de)?|seu signo(?: e|,)|sob o signo de',
  aside:
    'rege|regid[oa]|regente|governa|exalta\\w+|opost[oa]|ao contrario|em vez de|' +
    'nao (?:esta )?em|associad[oa]|transit\\w+|planetas|stellium',
};
