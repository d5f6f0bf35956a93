import {
  signAt,
  WEEK_DAYS,
  wordingFor,
  type BirthDetails,
  type DayCard,
  type IsoDate,
  type Locale,
} from '@sonaluna/domain';

import { natalPositions } from '../charts/natalChart';
import { addDays, spanOfDates, zoneNamed } from '../places/zones';
import { aspectPointsOf } from '../sky/aspects';
import { trackedLongitude } from '../sky/tracks';
import { findDayTransits } from '../sky/transits';
import { orderForDay } from './order';

export const weekFrom = (birth: BirthDetails, firstDate: IsoDate, locale: Locale): DayCard[] => {
  const zone = zoneNamed(birth.tz);
  const points = aspectPointsOf(natalPositions(birth));
  const cards: DayCard[] = [];
  while (cards.length < WEEK_DAYS) {
    const date = addDays(firstDate, cards.length);
    const day = spanOfDates(date, date, zone);
    const earlierLeads = cards.flatMap(({ transits }) => transits.slice(0, 1));
    const sky = {
      date,
      transits: orderForDay(findDayTransits(points, day), earlierLeads),
      moonSign: signAt(trackedLongitude('moon', (day.start + day.end) / 2)),
    };
    cards.push({ ...sky, ...wordingFor(locale).dayWords(sky) });
  }
  return cards;
};
