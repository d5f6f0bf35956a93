import { useIsFocused } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useStores } from '../../../store/StoresContext';
import { useDestinations } from '../useDestinations';
import { useFetched } from '../useFetched';
import { useAccessFlow } from './useAccessFlow';

export const usePaywall = (chapter: number | undefined) => {
  const { t } = useTranslation();
  const { account, premium, device, ui } = useStores();
  const go = useDestinations();
  const { finishStep } = useAccessFlow();
  const plans = useFetched(useCallback(() => premium.fetchPlans(), [premium]));
  const [chosenId, setChosenId] = useState<string>();
  const planId = chosenId ?? plans.value?.[0]?.id;
  const isDone = useIsFocused() && account.isPremium;

  useEffect(() => {
    void account.refresh();
    return () => premium.dismissOutcome();
  }, [account, premium]);

  useEffect(() => {
    if (!isDone) return;
    ui.toast(t('premium.active'));
    finishStep(chapter);
  }, [isDone, ui, t, finishStep, chapter]);

  return {
    plans,
    planId,
    phase: premium.phase,
    canSell: premium.canSell,
    isGuest: !account.user,
    isOnline: device.isOnline,
    onChoose: setChosenId,
    onBuy: () => (account.user ? planId && premium.buy(planId) : go.signIn()),
    onRestore: () => (account.user ? premium.restore() : go.signIn()),
  };
};
