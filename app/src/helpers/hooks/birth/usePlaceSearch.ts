import { useCallback } from 'react';
import { useDebounce } from 'use-debounce';

import { useStores } from '../../../store/StoresContext';
import { useFetched } from '../useFetched';

const TYPING_PAUSE_MS = 250;

/** `places` stays undefined until a search has answered, so an empty list means "nothing found". */
export const usePlaceSearch = (typed: string) => {
  const { profile } = useStores();
  const wanted = typed.trim();
  const [query] = useDebounce(wanted, TYPING_PAUSE_MS);
  const { value, failure, isLoading, retry } = useFetched(
    useCallback(async () => (query ? profile.searchPlaces(query) : undefined), [profile, query]),
  );

  if (!wanted) return { places: undefined, isSearching: false, isUnavailable: false, retry };
  const isSearching = isLoading || query !== wanted;
  return { places: value, isSearching, isUnavailable: Boolean(failure), retry };
};
