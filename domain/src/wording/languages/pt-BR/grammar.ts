import type { AspectType, Body } from '../../../zodiac';
import type { Grammar } from '../../language';
import aspects from './aspects.json';
import points from './points.json';
import signs from './signs.json';

type Preposition = 'com' | 'a';

// Each preposition is given together with the article that follows it.
const MASCULINE = { opening: 'O', inside: 'o', your: 'seu', com: 'com o', a: 'ao' };
const FEMININE = { opening: 'A', inside: 'a', your: 'sua', com: 'com a', a: 'à' };

const ASPECT_FORMS: Record<AspectType, { article: 'um' | 'uma'; preposition: Preposition }> = {
  conjunction: { article: 'uma', preposition: 'com' },
  sextile: { article: 'um', preposition: 'com' },
  square: { article: 'uma', preposition: 'com' },
  trine: { article: 'um', preposition: 'com' },
  opposition: { article: 'uma', preposition: 'a' },
};

const name = (body: Body) => points[body].name;

const aspectNoun = (type: AspectType) => aspects[type].name.toLowerCase();

const agreeing = (body: Body) => (body === 'moon' || body === 'venus' ? FEMININE : MASCULINE);

const takesArticle = (body: Body) => body === 'sun' || body === 'moon';

const withArticle = (place: 'opening' | 'inside', body: Body) =>
  takesArticle(body) ? `${agreeing(body)[place]} ${name(body)}` : name(body);

const after = (preposition: Preposition, body: Body) =>
  `${takesArticle(body) ? agreeing(body)[preposition] : preposition} ${name(body)}`;

const yoursAfter = (preposition: Preposition, body: Body) =>
  `${agreeing(body)[preposition]} ${agreeing(body).your} ${name(body)}`;

export const grammar: Grammar = {
  sentences: (...parts) => parts.join(' '),
  houseName: (house) => `Casa ${house}`,
  inSign: (subject, sign) => `${subject} em ${signs[sign].name}`,
  inEitherSign: (subject, [first, second]) =>
    `${subject} em ${signs[first].name} ou ${signs[second].name}`,
  bodyHere: (body, clause) => `Com ${agreeing(body).your} ${name(body)} aqui, ${clause}`,
  aspectTitle: ({ a, b, type }) =>
    `${name(a)} em ${aspectNoun(type)} ${after(ASPECT_FORMS[type].preposition, b)}`,
  aspectToTitle: (type, other) =>
    `${aspects[type].name} ${after(ASPECT_FORMS[type].preposition, other)}`,
  transitTitle: ({ transiting, natal, type }) =>
    `${name(transiting)} em ${aspectNoun(type)} ${yoursAfter(ASPECT_FORMS[type].preposition, natal)}`,
  transitSentence: ({ transiting, natal, type }) => {
    const whoHeld = transiting === natal ? 'ocupava' : `${withArticle('inside', natal)} ocupava`;
    return (
      `${withArticle('opening', transiting)} forma ${ASPECT_FORMS[type].article} ` +
      `${aspectNoun(type)} com o lugar que ${whoHeld} quando você nasceu.`
    );
  },
  headline: (subject, verb, object) => `${subject} ${verb} ${object}`,
};
