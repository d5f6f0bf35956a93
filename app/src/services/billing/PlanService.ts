import type { Locale, Plan } from '@sonaluna/domain';

import type { ApiClient } from '../../helpers/http';

export class PlanService {
  constructor(private readonly api: ApiClient) {}

  fetchPlans(locale: Locale) {
    return this.api.request<Plan[]>({
      url: '/billing/plans',
      params: { locale },
      isForGuests: true,
    });
  }
}
