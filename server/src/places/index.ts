import type { Locale, Place } from '@sonaluna/domain';

import { findTowns } from './search/findTowns';
import { describeTowns } from './table/describe';
import { readPlaceTable, type PlaceTable } from './table/table';

let loaded: PlaceTable | undefined;

/** Reads the table once. Called at start-up, so that no search waits for it. */
export const loadPlaces = (): PlaceTable => (loaded ??= readPlaceTable());

export const searchPlaces = (query: string, locale: Locale): Place[] => {
  const table = loadPlaces();
  return describeTowns(table, findTowns(table, query), locale);
};
