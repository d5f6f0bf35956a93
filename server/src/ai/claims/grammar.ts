import { HOUSES, type ChartPoint, type House, type Locale, type Sign } from '@sonaluna/domain';

import { wholeWords } from '../words';
import { en } from './vocabulary/en';
import { es } from './vocabulary/es';
import { ptBR } from './vocabulary/ptBR';
import { ru } from './vocabulary/ru';
import type { Vocabulary } from './vocabulary/types';
import { zh } from './vocabulary/zh';

export type Place = { kind: 'sign'; value: Sign } | { kind: 'house'; value: House };
export type Term = { kind: 'point'; value: ChartPoint } | Place;

const PAUSE = '[\\s,:()—–\\-·"“”«»，：（）、]';

const compile = (words: Vocabulary) => {
  const terms = [
    ...Object.entries(words.points).map(([value, source]) => ({ kind: 'point', value, source })),
    ...Object.entries(words.signs).map(([value, source]) => ({ kind: 'sign', value, source })),
    // From the twelfth down, so that "décima primeira" is not read as "décima".
    ...HOUSES.map((value, at) => ({ kind: 'house', value, source: words.houses[at] })).reverse(),
  ];
  const anywhere = (source: string, flags = '') => new RegExp(wholeWords(source), flags);
  const atEnd = (source: string) => new RegExp(`${wholeWords(source)} ?$`);
  const only = (source: string) => new RegExp(`^(?:${source})$`);
  const within = wholeWords(words.within);
  const link = wholeWords(`${words.within}|${words.plural}|${words.links}`);
  const adjective = ' [a-zа-я-]+|(?:(?![你梦与和])[一-鿿]){2,4}的';
  return {
    terms: terms.map(({ kind, value }) => ({ kind, value }) as Term),
    /** One group for each of `terms`. */
    term: anywhere(terms.map(({ source }) => `(${source})`).join('|'), 'g'),
    everyday: only(words.everyday),
    pictures: Object.entries(words.pictures).map(([sign, source]) => ({
      sign: sign as Sign,
      picture: anywhere(source),
    })),
    weakAngle: only(words.weakAngles),
    dwelling: anywhere(words.dwellings),
    plural: anywhere(words.plural),
    aside: anywhere(words.aside),
    endsInYour: atEnd(words.your),
    endsInIdentity: atEnd(words.identity),
    endsInWithin: new RegExp(`(${within})(?: ?${link}){0,3}(?:${adjective})?(?: ?${link}){0,2} ?$`),
    /** Removing these from the words between a point and its place leaves nothing. */
    linkWords: new RegExp(`${wholeWords(words.and)} ?(?=${within})|${link}|${PAUSE}`, 'g'),
    backLink: only(`[ -]?|,? ?(?:${words.backLinks}) ?`),
    listLink: only(`[,、]? ?(?:${words.and})? ?(?:${words.your})? ?`),
  };
};

export type Grammar = ReturnType<typeof compile>;

export const GRAMMARS: Record<Locale, Grammar> = {
  en: compile(en),
  ru: compile(ru),
  zh: compile(zh),
  es: compile(es),
  'pt-BR': compile(ptBR),
};
