import { useEffect, useState } from 'react';

/** Calls `fetch` whenever it changes. A late reply never replaces a newer one. */
export const useFetched = <T>(fetch: () => Promise<T>) => {
  const [tries, setTries] = useState(0);
  const [result, setResult] = useState<{ value?: T; failure?: unknown; isLoading: boolean }>({
    isLoading: true,
  });

  useEffect(() => {
    let isLatest = true;
    setResult(({ value }) => ({ value, isLoading: true }));
    fetch().then(
      (value) => isLatest && setResult({ value, isLoading: false }),
      (failure: unknown) => isLatest && setResult({ failure, isLoading: false }),
    );
    return () => {
      isLatest = false;
    };
  }, [fetch, tries]);

  return { ...result, retry: () => setTries(tries + 1) };
};
