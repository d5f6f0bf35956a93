import type { BirthProfile, Chart, IsoInstant } from '@sonaluna/domain';

import { castChart, castUntimedChart } from '../sky/chart';

/** The sky of an instant over the birthplace. Without a birth time a return has no houses either. */
export const castMomentChart = (profile: BirthProfile, utc: IsoInstant): Chart => {
  const time = Date.parse(utc);
  return profile.timeUnknown
    ? castUntimedChart(time, { start: time, end: time })
    : castChart(time, profile);
};
