import type { BirthProfile, Locale, NatalChart, Place } from '@sonaluna/domain';

import type { ApiClient } from '../../helpers/http';

export class ChartService {
  constructor(private readonly api: ApiClient) {}

  cast(profile: BirthProfile) {
    return this.api.request<NatalChart>({
      method: 'POST',
      url: '/chart',
      data: profile,
      isForGuests: true,
    });
  }

  searchPlaces(q: string, locale: Locale) {
    return this.api.request<Place[]>({ url: '/places', params: { q, locale }, isForGuests: true });
  }
}
