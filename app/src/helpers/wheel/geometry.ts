export type Point = { x: number; y: number };

/** The wheel is laid out on a square of this side, around (0, 0), and scaled to the screen. */
export const WHEEL_SIDE = 360;

export const RADII = {
  angleLabel: 169,
  angleEnd: 160,
  rim: 156,
  signs: 144.5,
  degrees: 133,
  pointerStart: 126.5,
  pointerBend: 117,
  pointerEnd: 113.5,
  bodies: 103,
  houseRim: 88,
  houseNumbers: 79.5,
  hub: 71,
  aspects: 69.5,
};

export const BODY_GLYPH_SIZE = 20;

/** Where a longitude lies at a distance from the centre. */
export type Projection = (longitude: number, radius: number) => Point;

/** Puts `leftmost` at nine o'clock, with longitude growing counter-clockwise. */
export const projectFrom =
  (leftmost: number): Projection =>
  (longitude, radius) => {
    const turn = ((longitude - leftmost) * Math.PI) / 180;
    return { x: -radius * Math.cos(turn), y: radius * Math.sin(turn) };
  };

export const distance = (a: Point, b: Point): number => Math.hypot(a.x - b.x, a.y - b.y);

const pair = ({ x, y }: Point) => `${x.toFixed(2)} ${y.toFixed(2)}`;

export const linePath = (points: Point[]): string => `M${points.map(pair).join('L')}`;

export const spokePath = (at: Projection, longitude: number, inner: number, outer: number) =>
  linePath([at(longitude, inner), at(longitude, outer)]);

export type Span = { start: number; width: number };

/** A slice of the ring between two radii. No sign or house is wider than half the circle. */
export const sectorPath = (at: Projection, { start, width }: Span, inner: number, outer: number) =>
  `M${pair(at(start, outer))}A${outer} ${outer} 0 0 0 ${pair(at(start + width, outer))}` +
  `L${pair(at(start + width, inner))}A${inner} ${inner} 0 0 1 ${pair(at(start, inner))}Z`;
