import type { Language } from '../../language';
import aspects from './aspects.json';
import balance from './balance.json';
import bodiesInHouses from './bodiesInHouses.json';
import days from './days.json';
import { grammar } from './grammar';
import houses from './houses.json';
import moon from './moon.json';
import moonTransitThemes from './moonTransitThemes.json';
import pairs from './pairs.json';
import placements from './placements.json';
import points from './points.json';
import signs from './signs.json';
import transitRoles from './transitRoles.json';
import transitSteps from './transitSteps.json';
import transitThemes from './transitThemes.json';

export const spanish: Language = {
  aspects,
  balance,
  bodiesInHouses,
  days,
  grammar,
  houses,
  moon,
  moonTransitThemes,
  pairs,
  placements,
  points,
  signs,
  transitRoles,
  transitSteps,
  transitThemes,
};
