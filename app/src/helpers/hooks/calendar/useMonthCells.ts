import type { CalendarEvent, Highlight, IsoDate, MoonPhaseKind } from '@sonaluna/domain';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { eventsOn } from '../../calendar/events';
import { monthOf, weeksOf, type IsoMonth } from '../../calendar/months';
import { useLocale } from '../useLocale';

export type MonthCell = {
  date: IsoDate;
  /** The date and its events, as a screen reader says them. */
  spoken: string;
  hasReturn: boolean;
  phase?: MoonPhaseKind;
  weight?: Highlight['weight'];
};

const WEIGHTS = ['major', 'passing'] as const;

/** The weekdays' names, and the month's weeks with null for a day of another month. */
export const useMonthCells = (month: IsoMonth, events: CalendarEvent[] | undefined) => {
  const { t } = useTranslation();
  const { dates } = useLocale();

  return useMemo(() => {
    const toCell = (date: IsoDate): MonthCell => {
      const { lunarReturn, phase, highlights } = eventsOn(events ?? [], date);
      const counts = WEIGHTS.flatMap((weight) => {
        const count = highlights.filter((highlight) => highlight.weight === weight).length;
        return count > 0 ? t(`calendar.spoken.${weight}`, { count }) : [];
      });
      const moons = [lunarReturn, phase].flatMap((one) =>
        one ? t(`calendar.marks.${one.kind}`) : [],
      );
      return {
        date,
        spoken: [dates.heading(date), ...moons, ...counts].join('. '),
        hasReturn: Boolean(lunarReturn),
        phase: phase?.kind,
        weight: highlights[0]?.weight,
      };
    };

    const weeks = weeksOf(month, dates.firstWeekday);
    return {
      weekdays: (weeks[0] ?? []).map(dates.weekday),
      weeks: weeks.map((week) =>
        week.map((date) => (monthOf(date) === month ? toCell(date) : null)),
      ),
    };
  }, [month, events, dates, t]);
};
