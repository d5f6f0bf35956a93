import type { CalendarEvent, Chart, DayCard, IsoDate, IsoInstant, Locale } from '@sonaluna/domain';

import type { ApiClient } from '../../helpers/http';

type EventQuery = {
  from: IsoDate;
  to: IsoDate;
  locale: Locale;
  /** Adds the highlights dated outside the range that are in effect during it. */
  ongoing?: boolean;
};

export class TransitService {
  constructor(private readonly api: ApiClient) {}

  fetchWeek(date: IsoDate, locale: Locale) {
    return this.api.request<DayCard[]>({
      url: '/week',
      params: { date, locale },
      isForGuests: true,
    });
  }

  fetchEvents(query: EventQuery) {
    return this.api.request<CalendarEvent[]>({ url: '/calendar', params: query });
  }

  fetchChartAt(utc: IsoInstant) {
    return this.api.request<Chart>({ url: '/calendar/chart', params: { utc } });
  }
}
