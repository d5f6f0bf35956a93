import { SECOND_MS } from '@sonaluna/domain';
import { useTranslation } from 'react-i18next';

import { RequestFailure } from '../http';
import { useUpcomingTime } from './useUpcomingTime';

export const useFailureText = () => {
  const { t } = useTranslation();
  const describeTime = useUpcomingTime();

  return (failure: unknown): string => {
    if (!(failure instanceof RequestFailure)) return t('errors.device_failed');
    const resetsAt = failure.receivedAt + (failure.details.retryAfterSeconds ?? 0) * SECOND_MS;
    return t(`errors.${failure.code}`, { when: describeTime(resetsAt) });
  };
};
