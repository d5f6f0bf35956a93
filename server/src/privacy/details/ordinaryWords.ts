import { LATIN_LANGUAGES, lookUp } from '../lexicon/alphabetic';

const entriesOf = (folded: string) =>
  [...LATIN_LANGUAGES, 'ru' as const].map((language) => lookUp(folded, language));

export const isOrdinaryWord = (folded: string): boolean =>
  entriesOf(folded).some(({ sense }) => !['unknown', 'rareName', 'name'].includes(sense));

export const isFrequentWord = (folded: string): boolean =>
  entriesOf(folded).some(({ isFrequent, sense }) => isFrequent && sense !== 'name');
