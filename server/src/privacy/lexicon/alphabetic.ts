import { once } from './once';
import { readWordGraph, type WordGraph } from './wordGraph';

export const LATIN_LANGUAGES = ['en', 'es', 'pt'] as const;
export type LatinLanguage = (typeof LATIN_LANGUAGES)[number];
export type Language = LatinLanguage | 'ru';

const SENSES = [
  'unknown',
  /** stairs */
  'word',
  /** Moon, Monday, Santa Claus */
  'figure',
  /** baker, river */
  'mostlyWord',
  /** rose, hope */
  'wordOrName',
  /** A listed name that, in lower case, might as well be a slip of the thumb. */
  'rareName',
  /** Anna */
  'name',
] as const;
export type Sense = (typeof SENSES)[number];

export type Entry = { sense: Sense; isVerb: boolean; isPlace: boolean; isFrequent: boolean };

const [VERB, PLACE, FREQUENT] = [8, 16, 32];

export const packEntry = ({ sense, isVerb, isPlace, isFrequent }: Entry): number =>
  SENSES.indexOf(sense) + (isVerb ? VERB : 0) + (isPlace ? PLACE : 0) + (isFrequent ? FREQUENT : 0);

const graphs = once((): Record<Language, WordGraph> => ({
  en: readWordGraph('en'),
  es: readWordGraph('es'),
  pt: readWordGraph('pt'),
  ru: readWordGraph('ru'),
}));

/** What a language makes of a folded word or phrase. */
export const lookUp = (folded: string, language: Language): Entry => {
  const packed = graphs()[language](folded);
  return {
    sense: SENSES[packed % VERB] ?? 'unknown',
    isVerb: (packed & VERB) > 0,
    isPlace: (packed & PLACE) > 0,
    isFrequent: (packed & FREQUENT) > 0,
  };
};
