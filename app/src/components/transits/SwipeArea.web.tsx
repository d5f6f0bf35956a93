import { useRef, type MouseEvent, type ReactNode } from 'react';

import { SWIPE_SLOP } from '../../helpers/calendar/swipe';

/** A button that followed the mouse through a swipe would be clicked at its end. */
export const SwipeArea = ({ children }: { children: ReactNode }) => {
  const startX = useRef(0);

  const handleClick = (event: MouseEvent) => {
    const isByPointer = event.detail > 0;
    if (isByPointer && Math.abs(event.clientX - startX.current) > SWIPE_SLOP)
      event.stopPropagation();
  };

  return (
    <div
      style={{ display: 'contents' }}
      onPointerDownCapture={({ clientX }) => (startX.current = clientX)}
      onClickCapture={handleClick}
    >
      {children}
    </div>
  );
};
