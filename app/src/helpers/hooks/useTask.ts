import { useRef, useState } from 'react';

/** Runs `work` once at a time, and keeps what it threw for a `FailureNotice`. */
export const useTask = <Args extends unknown[]>(work: (...args: Args) => unknown) => {
  const [state, setState] = useState<{ isBusy: boolean; failure?: unknown }>({ isBusy: false });
  const isRunning = useRef(false);

  const run = async (...args: Args) => {
    if (isRunning.current) return;
    isRunning.current = true;
    setState({ isBusy: true });
    try {
      await work(...args);
      setState({ isBusy: false });
    } catch (failure) {
      setState({ isBusy: false, failure });
    } finally {
      isRunning.current = false;
    }
  };

  return { ...state, run };
};
