import { BODIES, HIGHLIGHT_ORB, type Body } from '@sonaluna/domain';

import { aspectPointsOf, type AspectPoint, type Position } from './aspects';
import { findPasses, pointsInOrb, stayAround, type Pass } from './passes';
import { overlaps, type Span } from './time';

// The Moon makes every aspect every month, so it is left to the week.
const TRANSITING = BODIES.filter((body) => body !== 'moon');

export const findHighlights = (natal: readonly Position[], span: Span): Pass<AspectPoint>[] => {
  const points = aspectPointsOf(natal);
  return TRANSITING.flatMap((body) => findPasses(body, points, span, HIGHLIGHT_ORB));
};

/** The span, stretched over every stay that is under way at one of its ends. */
const stretchOverStays = (body: Body, points: readonly AspectPoint[], span: Span): Span => {
  const stays = [span.start, span.end]
    .flatMap((time) => pointsInOrb(body, points, time, HIGHLIGHT_ORB))
    .map((pass) => stayAround(pass, HIGHLIGHT_ORB));
  return {
    start: Math.min(span.start, ...stays.map(({ start }) => start)),
    end: Math.max(span.end, ...stays.map(({ end }) => end)),
  };
};

/** The highlights that are in orb at some time in the span, whenever they are exact. */
export const findHighlightsInEffect = (
  natal: readonly Position[],
  span: Span,
): Pass<AspectPoint>[] => {
  const points = aspectPointsOf(natal);
  return TRANSITING.flatMap((body) =>
    findPasses(body, points, stretchOverStays(body, points, span), HIGHLIGHT_ORB),
  ).filter((pass) => overlaps(stayAround(pass, HIGHLIGHT_ORB), span));
};
