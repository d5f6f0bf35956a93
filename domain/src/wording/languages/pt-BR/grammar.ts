import type { AspectType, Body } from '../../../zodiac';
import type { Grammar } from '../../language';
import aspects from './aspects.json';
import points from './points.json';
import signs from './signs.json';

type Preposition = 'com' | 'a' | 'de';

// Each preposition is given together with the article that follows it.
const MASCULINE = { the: 'O', your: 'seu', com: 'com o', a: 'ao', de: 'do' };
const FEMININE = { the: 'A', your: 'sua', com: 'com a', a: 'à', de: 'da' };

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

const asSubject = (body: Body) =>
  takesArticle(body) ? `${agreeing(body).the} ${name(body)}` : name(body);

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
  transitSentence: ({ transiting, natal, type }) =>
    `${asSubject(transiting)} forma ${ASPECT_FORMS[type].article} ${aspectNoun(type)} com a ` +
    `posição ${transiting === natal ? 'que ocupava' : after('de', natal)} no seu nascimento.`,
  headline: (subject, verb, object) => `${subject} ${verb} ${object}`,
};
