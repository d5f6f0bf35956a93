import type { Mentions } from './mentions';
import { POINTS } from './points';
import { countWords, type Phrase, type Query, type WordSet } from './query';

/** The phrases worth trying as a town's name, and points for how the other words suit a town. */
export type Fit = { names: Phrase[]; pointsFor: (town: number, name: WordSet) => number };

const NO_FIT = -Infinity;
const FIRST_WORD: WordSet = 1;

const possibleNames = ({ phrases, all, required }: Query) =>
  phrases.filter(({ key, words }) => words === all || (key.length > 1 && words & required));

/** Every word outside the name is a filler or names the town's district, region or country. */
export const fitEveryWord = (query: Query, named: Mentions, guessed: Mentions): Fit => ({
  names: possibleNames(query).filter(
    ({ words }) => !(query.required & ~(words | named.anywhere(words) | guessed.anywhere(words))),
  ),
  pointsFor: (town, name) => {
    const rest = query.all & ~(name | named.around(town, name));
    if (!rest) return 0;
    const required = rest & query.required;
    if (required & ~guessed.around(town, name)) return NO_FIT;
    return required ? POINTS.guessedArea : POINTS.droppedFiller;
  },
});

/**
 * For an address with a part that the table lacks, such as a street or a former region. The name
 * leads, before a comma or any area's name, or the town lies in an area that the query names.
 */
export const fitSomeWords = (query: Query, named: Mentions): Fit => ({
  names: possibleNames(query),
  pointsFor: (town, name) => {
    const rest = query.required & ~name;
    const unexplained = rest & ~named.around(town, name);
    const precedesArea = name & FIRST_WORD && (name | named.anywhere(name)) === query.all;
    const isLead = precedesArea || (name & query.required) === query.lead;
    return isLead || unexplained !== rest
      ? countWords(unexplained) * POINTS.unexplainedWord
      : NO_FIT;
  },
});
