import type { AspectType, Body } from '../../../zodiac';
import type { Grammar } from '../../language';
import aspects from './aspects.json';
import points from './points.json';
import signs from './signs.json';

type Preposition = 'con' | 'a';

// The planets' names take no article.
const WITH_ARTICLE: Partial<Record<Body, Record<'opening' | 'inside' | Preposition, string>>> = {
  sun: { opening: 'El Sol', inside: 'el Sol', con: 'con el Sol', a: 'al Sol' },
  moon: { opening: 'La Luna', inside: 'la Luna', con: 'con la Luna', a: 'a la Luna' },
};

const ASPECT_FORMS: Record<AspectType, { article: 'un' | 'una'; preposition: Preposition }> = {
  conjunction: { article: 'una', preposition: 'con' },
  sextile: { article: 'un', preposition: 'con' },
  square: { article: 'una', preposition: 'con' },
  trine: { article: 'un', preposition: 'con' },
  opposition: { article: 'una', preposition: 'a' },
};

const name = (body: Body) => points[body].name;

const aspectNoun = (type: AspectType) => aspects[type].name.toLowerCase();

const toBody = (type: AspectType, body: Body) => {
  const { preposition } = ASPECT_FORMS[type];
  return WITH_ARTICLE[body]?.[preposition] ?? `${preposition} ${name(body)}`;
};

export const grammar: Grammar = {
  sentences: (...parts) => parts.join(' '),
  houseName: (house) => `Casa ${house}`,
  inSign: (subject, sign) => `${subject} en ${signs[sign].name}`,
  inEitherSign: (subject, [first, second]) =>
    `${subject} en ${signs[first].name} o ${signs[second].name}`,
  bodyHere: (body, clause) => `Con tu ${name(body)} aquí, ${clause}`,
  aspectTitle: ({ a, b, type }) => `${name(a)} en ${aspectNoun(type)} ${toBody(type, b)}`,
  aspectToTitle: (type, other) => `${aspects[type].name} ${toBody(type, other)}`,
  transitTitle: ({ transiting, natal, type }) =>
    `${name(transiting)} en ${aspectNoun(type)} ${ASPECT_FORMS[type].preposition} tu ${name(natal)}`,
  transitSentence: ({ transiting, natal, type }) => {
    const subject = WITH_ARTICLE[transiting]?.opening ?? name(transiting);
    const held =
      transiting === natal ? 'ocupaba' : `ocupaba ${WITH_ARTICLE[natal]?.inside ?? name(natal)}`;
    return (
      `${subject} forma ${ASPECT_FORMS[type].article} ${aspectNoun(type)} ` +
      `con el lugar que ${held} cuando naciste.`
    );
  },
  headline: (subject, verb, object) => `${subject} ${verb} ${object}`,
};
