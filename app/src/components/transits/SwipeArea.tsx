import type { ReactNode } from 'react';

/** On a phone a swipe cancels the press that it began on. A browser needs help with that. */
export const SwipeArea = ({ children }: { children: ReactNode }) => children;
