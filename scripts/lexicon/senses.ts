import { type Entry, packEntry, type Sense } from '../../server/src/privacy/lexicon/alphabetic';

/** Anything shorter is too easily typed by mistake to be taken for a rare name on sight. */
export const UNMISTAKABLE_LENGTH = 5;

/** Mark words from the weakest evidence to the strongest: a later mark overrules an earlier one. */
export const createSenses = () => {
  const senses = new Map<string, Sense>();
  return {
    senseOf: (word: string) => senses.get(word),
    mark: (list: Iterable<string>, sense: Sense, only: (word: string) => boolean = () => true) => {
      for (const word of list) if (only(word)) senses.set(word, sense);
    },
    pack: (traitsOf: (word: string) => Omit<Entry, 'sense'>): Map<string, number> =>
      new Map(
        Array.from(senses, ([word, sense]) => [word, packEntry({ sense, ...traitsOf(word) })]),
      ),
  };
};
