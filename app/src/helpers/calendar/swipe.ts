type Range = [start: number, end: number];

type Pan = { activeOffsetX(range: Range): unknown; failOffsetY(range: Range): unknown };

/** How far a finger may move and still be tapping. */
export const SWIPE_SLOP = 12;

/** Lets a sideways swipe share its area with a page that scrolls up and down. */
export const yieldToScrolling = (pan: Pan): void => {
  pan.activeOffsetX([-SWIPE_SLOP, SWIPE_SLOP]);
  pan.failOffsetY([-SWIPE_SLOP, SWIPE_SLOP]);
};
