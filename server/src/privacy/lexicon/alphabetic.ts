import { once } from './once';
import { readWordGraph, valueOf, type WordGraph } from './wordGraph';

export const LATIN_LANGUAGES = ['en', 'es', 'pt'] as const;
export type LatinLanguage = (typeof LATIN_LANGUAGES)[number];
export type Language = LatinLanguage | 'ru';

// The data files store a sense as its position here.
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
  /** Jesús, Krishna */
  'figureOrName',
] as const;
export type Sense = (typeof SENSES)[number];

// Stored as one bit each, above the three bits of the sense.
const TRAITS = { isVerb: 8, isPlace: 16, isFrequent: 32, isEveryday: 64, isWord: 128 };
type Trait = keyof typeof TRAITS;

/** `isWord`, `isEveryday` and `isFrequent` are ever smaller circles of the dictionary. */
export type Entry = { sense: Sense } & Record<Trait, boolean>;

export const packEntry = (entry: Entry): number =>
  Object.entries(TRAITS).reduce(
    (packed, [trait, bit]) => packed + (entry[trait as Trait] ? bit : 0),
    SENSES.indexOf(entry.sense),
  );

const graphs = once((): Record<Language, WordGraph> => ({
  en: readWordGraph('en'),
  es: readWordGraph('es'),
  pt: readWordGraph('pt'),
  ru: readWordGraph('ru'),
}));

/** What a language makes of a folded word or phrase. */
export const lookUp = (folded: string, language: Language): Entry => {
  const packed = valueOf(graphs()[language], folded);
  return {
    sense: SENSES[packed & 7] ?? 'unknown',
    isVerb: (packed & TRAITS.isVerb) > 0,
    isPlace: (packed & TRAITS.isPlace) > 0,
    isFrequent: (packed & TRAITS.isFrequent) > 0,
    isEveryday: (packed & TRAITS.isEveryday) > 0,
    isWord: (packed & TRAITS.isWord) > 0,
  };
};
