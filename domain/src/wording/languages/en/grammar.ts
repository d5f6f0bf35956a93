import type { AspectType, Body, House } from '../../../zodiac';
import type { Grammar } from '../../language';
import points from './points.json';
import signs from './signs.json';

const ASPECT_FORMS: Record<AspectType, { link: string; noun: string }> = {
  conjunction: { link: 'Conjunct', noun: 'a conjunction with' },
  sextile: { link: 'Sextile', noun: 'a sextile to' },
  square: { link: 'Square', noun: 'a square to' },
  trine: { link: 'Trine', noun: 'a trine to' },
  opposition: { link: 'Opposite', noun: 'an opposition to' },
};

const IRREGULAR_ORDINALS: Partial<Record<House, string>> = { 1: '1st', 2: '2nd', 3: '3rd' };

const name = (body: Body) => points[body].name;

const withArticle = (body: Body, article: 'the' | 'The') =>
  body === 'sun' || body === 'moon' ? `${article} ${name(body)}` : name(body);

const link = (type: AspectType) => ASPECT_FORMS[type].link.toLowerCase();

export const grammar: Grammar = {
  sentences: (...parts) => parts.join(' '),
  houseName: (house) => `${IRREGULAR_ORDINALS[house] ?? `${house}th`} house`,
  inSign: (subject, sign) => `${subject} in ${signs[sign].name}`,
  inEitherSign: (subject, [first, second]) =>
    `${subject} in ${signs[first].name} or ${signs[second].name}`,
  bodyHere: (body, clause) => `With ${withArticle(body, 'the')} here, ${clause}`,
  aspectTitle: ({ a, b, type }) => `${name(a)} ${link(type)} ${name(b)}`,
  aspectToTitle: (type, other) => `${ASPECT_FORMS[type].link} ${name(other)}`,
  transitTitle: ({ transiting, natal, type }) =>
    `${name(transiting)} ${link(type)} your ${name(natal)}`,
  transitSentence: ({ transiting, natal, type }) =>
    `${withArticle(transiting, 'The')} makes ${ASPECT_FORMS[type].noun} the place ` +
    `${transiting === natal ? 'it' : withArticle(natal, 'the')} held when you were born.`,
  headline: (subject, verb, object) => `${subject} ${verb} ${object}`,
};
