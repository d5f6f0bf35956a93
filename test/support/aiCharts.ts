import { castNatalChart } from '../../server/src/charts/natalChart';
import { sampleProfile } from './clients';

/** No birth time, on a day when the Moon went from Capricorn into Aquarius. The Sun is in Taurus. */
export const untimedProfile = () =>
  sampleProfile({ birthDate: '1990-05-15', birthTime: undefined, timeUnknown: true });

/**
 * Cancer Rising. Sun and Mercury in Taurus (11th house), Moon in Capricorn (6th), Venus in Aries
 * (10th), Mars in Pisces (9th), Pluto in Scorpio (5th). Nothing in Leo.
 */
export const timedChart = castNatalChart(sampleProfile(), new Date());

export const untimedChart = castNatalChart(untimedProfile(), new Date());
