import type { AspectType, Body, Sign } from '../../../zodiac';
import type { Grammar } from '../../language';
import aspects from './aspects.json';
import points from './points.json';

type ObjectCase = 'dative' | 'instrumental';

const AGREEMENT = {
  masculine: {
    nominative: 'ваш',
    dative: 'вашему',
    instrumental: 'вашим',
    it: 'он',
    stood: 'стоял',
  },
  feminine: {
    nominative: 'ваша',
    dative: 'вашей',
    instrumental: 'вашей',
    it: 'она',
    stood: 'стояла',
  },
  neuter: {
    nominative: 'ваше',
    dative: 'вашему',
    instrumental: 'вашим',
    it: 'оно',
    stood: 'стояло',
  },
};

const BODY_FORMS: Record<Body, { gender: keyof typeof AGREEMENT } & Record<ObjectCase, string>> = {
  sun: { gender: 'neuter', dative: 'Солнцу', instrumental: 'Солнцем' },
  moon: { gender: 'feminine', dative: 'Луне', instrumental: 'Луной' },
  mercury: { gender: 'masculine', dative: 'Меркурию', instrumental: 'Меркурием' },
  venus: { gender: 'feminine', dative: 'Венере', instrumental: 'Венерой' },
  mars: { gender: 'masculine', dative: 'Марсу', instrumental: 'Марсом' },
  jupiter: { gender: 'masculine', dative: 'Юпитеру', instrumental: 'Юпитером' },
  saturn: { gender: 'masculine', dative: 'Сатурну', instrumental: 'Сатурном' },
  uranus: { gender: 'masculine', dative: 'Урану', instrumental: 'Ураном' },
  neptune: { gender: 'masculine', dative: 'Нептуну', instrumental: 'Нептуном' },
  pluto: { gender: 'masculine', dative: 'Плутону', instrumental: 'Плутоном' },
};

const IN_SIGN: Record<Sign, string> = {
  aries: 'в Овне',
  taurus: 'в Тельце',
  gemini: 'в Близнецах',
  cancer: 'в Раке',
  leo: 'во Льве',
  virgo: 'в Деве',
  libra: 'в Весах',
  scorpio: 'в Скорпионе',
  sagittarius: 'в Стрельце',
  capricorn: 'в Козероге',
  aquarius: 'в Водолее',
  pisces: 'в Рыбах',
};

const ASPECT_FORMS: Record<AspectType, { link: string; takes: ObjectCase; accusative: string }> = {
  conjunction: { link: 'в соединении с', takes: 'instrumental', accusative: 'соединение' },
  sextile: { link: 'в секстиле к', takes: 'dative', accusative: 'секстиль' },
  square: { link: 'в квадрате к', takes: 'dative', accusative: 'квадрат' },
  trine: { link: 'в трине к', takes: 'dative', accusative: 'трин' },
  opposition: { link: 'в оппозиции к', takes: 'dative', accusative: 'оппозицию' },
};

const name = (body: Body) => points[body].name;

const agreeing = (body: Body) => AGREEMENT[BODY_FORMS[body].gender];

export const grammar: Grammar = {
  sentences: (...parts) => parts.join(' '),
  houseName: (house) => `${house}-й дом`,
  inSign: (subject, sign) => `${subject} ${IN_SIGN[sign]}`,
  inEitherSign: (subject, [first, second]) => `${subject} ${IN_SIGN[first]} или ${IN_SIGN[second]}`,
  bodyHere: (body, clause) => `Здесь стоит ${agreeing(body).nominative} ${name(body)}: ${clause}`,
  aspectTitle: ({ a, b, type }) => {
    const { link, takes } = ASPECT_FORMS[type];
    return `${name(a)} ${link} ${BODY_FORMS[b][takes]}`;
  },
  aspectToTitle: (type, other) => `${aspects[type].name} с ${BODY_FORMS[other].instrumental}`,
  transitTitle: ({ transiting, natal, type }) => {
    const { link, takes } = ASPECT_FORMS[type];
    return `${name(transiting)} ${link} ${agreeing(natal)[takes]} ${BODY_FORMS[natal][takes]}`;
  },
  transitSentence: ({ transiting, natal, type }) => {
    const { it, stood } = agreeing(natal);
    const whoStood = transiting === natal ? `${it} ${stood}` : `${stood} ${name(natal)}`;
    return (
      `${name(transiting)} образует ${ASPECT_FORMS[type].accusative} с точкой, ` +
      `где ${whoStood} при вашем рождении.`
    );
  },
  headline: (subject, verb, object) => `${subject} ${verb} ${object}`,
};
