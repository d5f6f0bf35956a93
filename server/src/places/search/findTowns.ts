import { STEPS_PER_SIZE, type PlaceTable } from '../table/table';
import { fitEveryWord, fitSomeWords, type Fit } from './fit';
import { matchNameOrStart, matchSlip, matchSound, matchWholeName, type Matcher } from './matches';
import { findNamedAreas, guessAreas, NO_MENTIONS } from './mentions';
import { CONVINCING_SCORE } from './points';
import { parseQuery } from './query';
import { Shortlist } from './shortlist';

// Only the longest readings of a query may be unfinished or misspelt, which bounds its cost.
const NAMES_MATCHED_LOOSELY = 10;

const rank = (table: PlaceTable, shortlist: Shortlist, fit: Fit, wanted: Matcher[]) => {
  const longestFirst = fit.names.toSorted((a, b) => b.key.length - a.key.length);
  for (const [position, { key, words }] of longestFirst.entries()) {
    const matchers = position < NAMES_MATCHED_LOOSELY ? wanted : [matchWholeName];
    for (const { index, from, to, points } of matchers.flatMap((match) => match(table, key))) {
      for (let entry = from; entry < to; entry++) {
        const town = index.rows[entry] ?? 0;
        const size = (table.sizes[town] ?? 0) / STEPS_PER_SIZE;
        const score = size + points + (index.standings[entry] ?? 0);
        // Fit only ever takes points away, so most towns are ruled out before it is judged.
        if (score > shortlist.scoreToBeat)
          shortlist.offer(town, score + fit.pointsFor(town, words));
      }
    }
  }
};

/** Rows of the best towns. Reads the query as typed first, and more loosely only if that fails. */
export const findTowns = (table: PlaceTable, text: string): number[] => {
  const query = parseQuery(text);
  const named = findNamedAreas(table, query);
  const shortlist = new Shortlist();

  rank(table, shortlist, fitEveryWord(query, named, NO_MENTIONS), [matchNameOrStart]);
  if (shortlist.bestScore < CONVINCING_SCORE) {
    const fit = fitEveryWord(query, named, guessAreas(table, query));
    rank(table, shortlist, fit, [matchNameOrStart, matchSound, matchSlip]);
  }
  if (shortlist.towns.length === 0) {
    rank(table, shortlist, fitSomeWords(query, named), [matchWholeName]);
  }
  return shortlist.towns;
};
