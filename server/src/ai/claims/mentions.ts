import { fold } from '../words';
import { GRAMMARS, type Grammar, type Term } from './grammar';

export type Mention = Term & {
  /** The folded words from the last mention up to this one, and from this one to the next. */
  before: string;
  after: string;
  /** Led by "your" or "natal". */
  owned: boolean;
  /** Nothing marks it as astrology: it may be the dream's own moon, lion or third house. */
  everyday: boolean;
  /** "Rising" as it may be said of water. */
  weak: boolean;
};

/** The things in a dream that share their names with a chart. */
export type Imagery = { things: Term['value'][]; hasDwelling: boolean };

export const NO_IMAGERY: Imagery = { things: [], hasDwelling: false };

/** Enough for any phrase that leads into a term, and a bound on the work for each. */
const CONTEXT_CHARACTERS = 80;

const findTerms = (folded: string, { term, terms }: Grammar) =>
  [...folded.matchAll(term)].flatMap((match) =>
    terms
      .filter((_, at) => match[at + 1] !== undefined)
      .map((found) => ({ term: found, start: match.index, end: match.index + match[0].length })),
  );

/** Looks in every language, since people write in one and read in another. */
export const imageryOf = (dream: string): Imagery => {
  const folded = fold(dream.normalize('NFC'));
  const grammars = Object.values(GRAMMARS);
  return {
    things: grammars.flatMap((grammar) => [
      ...findTerms(folded, grammar).map(({ term }) => term.value),
      ...grammar.pictures.filter(({ picture }) => picture.test(folded)).map(({ sign }) => sign),
    ]),
    hasDwelling: grammars.some(({ dwelling }) => dwelling.test(folded)),
  };
};

/** The points, signs and houses that one sentence names, in order. */
export const findMentions = (sentence: string, grammar: Grammar, imagery: Imagery): Mention[] => {
  const folded = fold(sentence);
  const firstLetter = sentence.search(/\p{L}/u);
  return findTerms(folded, grammar).map(({ term, start, end }, at, all) => {
    const name = folded.slice(start, end);
    const before = folded.slice(all[at - 1]?.end ?? 0, start).slice(-CONTEXT_CHARACTERS);
    const after = folded.slice(end, all[at + 1]?.start).slice(0, CONTEXT_CHARACTERS);
    const owned = grammar.endsInYour.test(before);
    const capital = start > firstLetter && /\p{Lu}/u.test(sentence.charAt(start));
    const dreamt = imagery.things.includes(term.value);
    const common = grammar.everyday.test(name) && !capital;
    const isSpeltOut = !/[\d宫宮]|\b[ivx]+\b/.test(name);
    // Anyone may have a first or a second home.
    const mayBeDwelling = imagery.hasDwelling || term.value === 1 || term.value === 2;
    const everyday = {
      point: common && !owned,
      sign: common,
      house: dreamt || (isSpeltOut && !owned && mayBeDwelling),
    }[term.kind];
    const weak = grammar.weakAngle.test(name) && !(owned && capital);
    return { ...term, before, after, owned, everyday, weak };
  });
};
