import { useTranslation } from 'react-i18next';

import {
  AppText,
  Button,
  Column,
  FailureNotice,
  Loading,
  Notice,
  OfflineNotice,
  Screen,
} from '../../components';
import { LegalLinks } from '../../components/account/LegalLinks';
import type { usePaywall } from '../../helpers/hooks/account/usePaywall';
import { Benefits } from './components/Benefits';
import { PlanOption } from './components/PlanOption';

export const PaywallView = ({
  plans,
  planId,
  phase,
  canSell,
  isOnline,
  ...props
}: ReturnType<typeof usePaywall>) => {
  const { t } = useTranslation();
  const isBusy = phase === 'paying' || phase === 'confirming';
  const isClosed = !canSell || !isOnline;

  return (
    <Screen title={t('premium.title')}>
      <Benefits />
      {plans.isLoading && <Loading />}
      <FailureNotice failure={plans.failure} onRetry={plans.retry} />
      {plans.value && (
        <Column $gap={10} role="radiogroup" aria-label={t('premium.plans')}>
          {plans.value.map((plan) => (
            <PlanOption
              key={plan.id}
              plan={plan}
              isChosen={plan.id === planId}
              onChoose={props.onChoose}
            />
          ))}
        </Column>
      )}
      {(!canSell || plans.value?.length === 0) && (
        <Notice kind="caution" text={t('premium.unavailable')} />
      )}
      {!isOnline && !plans.failure && <OfflineNotice />}
      {phase !== 'idle' && phase !== 'paying' && (
        <Notice
          isNews
          kind={phase === 'failed' ? 'error' : 'info'}
          text={t(`premium.phase.${phase}`)}
        />
      )}
      <Column $gap={4}>
        <Button
          label={t(props.isGuest ? 'premium.signInFirst' : 'premium.buy')}
          isBusy={isBusy}
          isDisabled={props.isGuest ? !isOnline : isClosed || !planId || phase === 'processing'}
          onPress={props.onBuy}
        />
        <Button
          kind="quiet"
          label={t('premium.restore')}
          isDisabled={isClosed || isBusy}
          onPress={props.onRestore}
        />
        <AppText variant="caption" tone="muted" isCentered>
          {t('premium.terms')}
        </AppText>
        <LegalLinks />
      </Column>
    </Screen>
  );
};
