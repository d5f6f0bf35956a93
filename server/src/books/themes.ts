import type { ChapterTheme, Chart, ChartPoint, House } from '@sonaluna/domain';

type Theme = { subject: string; points: ChartPoint[]; house: House };

export const THEMES: Record<ChapterTheme, Theme> = {
  character: {
    subject: 'character: who the reader is at heart and how they meet the world',
    points: ['sun', 'ascendant', 'moon', 'mars'],
    house: 1,
  },
  emotions: {
    subject: 'emotions: what the reader needs in order to feel safe, and what comforts them',
    points: ['moon', 'neptune', 'venus'],
    house: 4,
  },
  mind: {
    subject: 'the mind: how the reader thinks, learns and speaks',
    points: ['mercury', 'uranus', 'jupiter'],
    house: 3,
  },
  relationships: {
    subject: 'relationships: how the reader loves, makes friends and handles conflict',
    points: ['venus', 'mars', 'moon'],
    house: 7,
  },
  talents: {
    subject: 'talents: what comes easily to the reader and what they enjoy making',
    points: ['jupiter', 'venus', 'mercury'],
    house: 5,
  },
  vocation: {
    subject: 'vocation: how the reader works and what kind of work feels worthwhile',
    points: ['midheaven', 'mars', 'saturn', 'sun'],
    house: 10,
  },
  challenges: {
    subject: 'challenges: where the reader meets resistance and how they may grow through it',
    points: ['saturn', 'pluto', 'mars'],
    house: 12,
  },
  lifeThemes: {
    subject: 'life themes: the threads that run through the whole chart, to close the book',
    points: ['pluto', 'sun', 'moon', 'jupiter', 'saturn'],
    house: 9,
  },
};

/** The theme's own points, then whatever stands in its house. */
export const pointsForTheme = (theme: ChapterTheme, { placements }: Chart): ChartPoint[] => {
  const { points, house } = THEMES[theme];
  const tenants = placements.filter((placement) => placement.house === house);
  return [...new Set([...points, ...tenants.map(({ body }) => body)])];
};
