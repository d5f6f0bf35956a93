import axios from 'axios';

import { API_ADDRESS } from '../../app/src/constants/links';
import type { Billing } from '../../app/src/services/billing/Billing';

const testStore = axios.create({ baseURL: `${API_ADDRESS}/test-store`, timeout: 15_000 });

const ask = async <Result>(action: string, order: object) => {
  const { data } = await testStore.post<{ result: Result | 'failed' }>(action, order);
  if (data.result === 'failed') throw new Error('The test store is set to fail.');
  return data.result;
};

export const billing: Billing = {
  getPlans: (offered) => Promise.resolve(offered),
  purchase: (planId, userId) => ask('/purchase', { planId, userId }),
  restore: (userId) => ask('/restore', { userId }),
};
