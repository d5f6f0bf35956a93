type Range = [start: number, end: number];

type Pan = { activeOffsetX(range: Range): unknown; failOffsetY(range: Range): unknown };

const SLOP: Range = [-12, 12];

/** Lets a sideways swipe share its area with a page that scrolls up and down. */
export const yieldToScrolling = (pan: Pan): void => {
  pan.activeOffsetX(SLOP);
  pan.failOffsetY(SLOP);
};
