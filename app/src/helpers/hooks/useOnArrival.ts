import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef } from 'react';

/** Acts once on each new `arrival`, and only in view, so that nobody is pulled out of another tab. */
export const useOnArrival = (arrival: unknown, act: () => void) => {
  const isFocused = useIsFocused();
  const seen = useRef(arrival);

  useEffect(() => {
    if (!isFocused || arrival === seen.current) return;
    seen.current = arrival;
    if (arrival) act();
  }, [isFocused, arrival, act]);
};
