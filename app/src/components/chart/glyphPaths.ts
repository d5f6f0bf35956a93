import type { AspectType, ChartPoint, Sign } from '@sonaluna/domain';

export type GlyphName = ChartPoint | Sign | AspectType;

/** Every glyph is one stroked path on a square of this side, as the Feather icons are. */
export const GLYPH_GRID = 24;

const ring = (x: number, y: number, r: number) =>
  `M${x - r} ${y}a${r} ${r} 0 1 0 ${2 * r} 0a${r} ${r} 0 1 0 ${-2 * r} 0Z`;

const wave = (y: number) => `M2.5 ${y}l4.3 -3.7l2.2 3.7l4.3 -3.7l2.2 3.7l4.2 -3.7l1.8 3.7`;

const barb = (x: number, y: number) => `M${x - 1.8} ${y + 2.3}l1.8 -2.3l1.8 2.3`;

// The "m" that Virgo and Scorpio finish each in its own way.
const ARCHES =
  'M2.5 4.5c1.3 0.4 2 1.5 2 3V17M4.5 7.5c0 -4 4.7 -4 4.7 0V17M9.2 7.5c0 -4 4.7 -4 4.7 0';

export const GLYPH_PATHS: Record<GlyphName, string> = {
  sun: ring(12, 12, 8.5) + ring(12, 12, 1.1) + ring(12, 12, 0.4),
  moon: 'M6.5 3.3A9 9 0 1 1 6.5 20.7A9.6 9.6 0 0 0 6.5 3.3Z',
  mercury: `${ring(12, 10.8, 4.5)}M8 2.2a4 4 0 0 0 8 0M12 15.3V22M8.8 19h6.4`,
  venus: `${ring(12, 8.3, 5.5)}M12 13.8V21.8M8.3 18.1h7.4`,
  mars: `${ring(9.8, 14.2, 5.8)}M13.9 10.1L20 4M14.5 4H20v5.5`,
  jupiter: 'M4.8 7.6C4.8 5 6.4 3.5 8.4 3.5C10.6 3.5 12 5.2 12 7.4c0 3.4 -3 6.6 -7 8.8H20M16.3 4v17',
  saturn:
    'M9 2.5V17M5.8 6h6.6M9 12.6c0.9 -1.9 2.4 -2.9 4.2 -2.9c2.1 0 3.6 1.4 3.6 3.5c0 2.6 -2.8 4.1 -2.8 6.5c0 1.8 2.2 2.3 3.4 1.2',
  uranus: `${ring(12, 19, 2.6)}M4.3 3.5h2.2v10H4.3M19.7 3.5h-2.2v10h2.2M6.5 8.5h11M12 3v13.4`,
  neptune: `M5 4v4a7 7 0 0 0 14 0V4M12 3v19M8.5 18.8h7${barb(5, 3.5)}${barb(12, 2.5)}${barb(19, 3.5)}`,
  pluto: 'M18 20.5H7V3.5h5.5a4.7 4.7 0 0 1 0 9.4H7',

  ascendant:
    'M2.5 20h19M7 20a5 5 0 0 1 10 0M4 12.5l1.7 1.7M20 12.5l-1.7 1.7M12 11V3.5M9 6.3l3 -3l3 3',
  midheaven: `${ring(12, 6.5, 3.5)}M2.5 20.5h19M12 13.5v7M3.5 16.5c0.3 -2.7 1.2 -4.9 2.7 -6.5M20.5 16.5c-0.3 -2.7 -1.2 -4.9 -2.7 -6.5`,

  aries:
    'M5.2 11.2C3.8 10.5 3 9.3 3 7.7C3 5.7 4.4 4 6.6 4C10.5 4 12 12 12 21C12 12 13.5 4 17.4 4C19.6 4 21 5.7 21 7.7c0 1.6 -0.8 2.8 -2.2 3.5',
  taurus: `${ring(12, 15, 6)}M3.5 3.5C7.5 3.5 7 9 12 9s4.5 -5.5 8.5 -5.5`,
  gemini: 'M4 3.5c4.5 2.2 11.5 2.2 16 0M4 20.5c4.5 -2.2 11.5 -2.2 16 0M8.5 5v14M15.5 5v14',
  cancer: `${ring(6.5, 9.5, 3.25)}${ring(17.5, 14.5, 3.25)}M4.6 6.8C9 3.6 16 4 21 7.3M19.4 17.2C15 20.4 8 20 3 16.7`,
  leo: `${ring(6.75, 14, 3.25)}M9.6 12.4C8.8 10.7 8 9.3 8 7.6C8 4.9 10 3 12.7 3s4.6 1.9 4.6 4.5c0 4 -3.3 7.3 -3.3 10.7c0 3.3 4.1 3.8 6 0.8`,
  virgo: `${ARCHES}V15c0 3 1.5 5.2 4.6 6.3M13.9 12c1 -2.2 2.3 -3.2 3.8 -3.2c1.7 0 2.8 1.3 2.8 3.3c0 4 -3.8 7 -9 7.9`,
  libra: 'M3 19.5h18M3 15h5.6a5.6 5.6 0 1 1 6.8 0H21',
  scorpio: `${ARCHES}V16c0 2 1 3 3 3h4.5M19 16.5l2.5 2.5l-2.5 2.5`,
  sagittarius: 'M4 20L20 4M12 4h8v8M6 11l7 7',
  capricorn:
    'M2.5 5c2.8 -0.5 3.7 4 4.3 10C7.6 8.5 8.7 4 10.8 4c2.7 0 1.4 7.4 3.2 11.3c0.8 1.7 2.2 2.6 3.8 2.6c1.9 0 3.2 -1.3 3.2 -3s-1.3 -3 -3 -3c-4.5 0 -3 8.6 -8.5 8.6',
  aquarius: wave(10) + wave(17.7),
  pisces: 'M5 3.5c5.2 4.5 5.2 12.5 0 17M19 3.5c-5.2 4.5 -5.2 12.5 0 17M4.5 12h15',

  conjunction: `${ring(9.5, 14.5, 5)}M13.1 10.9L20 4`,
  sextile: 'M3.5 12h17M7.75 4.6l8.5 14.8M16.25 4.6l-8.5 14.8',
  square: 'M5 5h14v14H5Z',
  trine: 'M12 4.5L20.5 19h-17Z',
  opposition: `${ring(6.75, 17.25, 3.5)}${ring(17.25, 6.75, 3.5)}M9.3 14.7l5.4 -5.4`,
};
