import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import {
  AppText,
  Button,
  Disclaimer,
  FailureNotice,
  Footnote,
  Notice,
  NotSavedNotice,
  OfflineNotice,
  Screen,
  Touchable,
  WaitingCard,
  type ScrollerRef,
} from '../../components';
import type { useDreamForm } from '../../helpers/hooks/dreams/useDreamForm';
import { AiPreview } from './components/AiPreview';
import { CentralImage } from './components/CentralImage';
import { Countdown } from './components/Countdown';
import { DreamFields } from './components/DreamFields';

type DreamsViewProps = ReturnType<typeof useDreamForm>;

export const DreamsView = (props: DreamsViewProps) => {
  const { t } = useTranslation();
  const { text, preview, latest, isResting, isOnline } = props;
  const scroller = useRef<ScrollerRef>(null);
  const latestCard = latest && (
    <Touchable onPress={props.onOpenLatest}>
      <CentralImage reading={latest} isLink />
    </Touchable>
  );
  const leadsWithLatest = isResting || !isOnline;

  return (
    <Screen title={t('tabs.dreams')} isInTabs scrollRef={scroller}>
      {props.isWaiting ? (
        <WaitingCard title={t('dreams.waiting')} text={t('dreams.waitingHint')} />
      ) : (
        <>
          {leadsWithLatest && latestCard}
          {isResting && <Countdown />}
          <DreamFields {...props} />
          {props.isUnsaved && <NotSavedNotice onRetry={props.onSave} />}
          {preview && (
            <AiPreview
              text={text}
              preview={preview}
              onToggleWord={props.onToggleWord}
              onAppear={(y) => scroller.current?.scrollTo({ y })}
            />
          )}
          {preview?.needsSupport && <Notice icon="heart" text={t('dreams.support')} />}
          <Footnote icon="shield" text={t('dreams.privacy')} />
          <Sending {...props} />
          {!leadsWithLatest && latestCard}
          {latest && <Disclaimer />}
        </>
      )}
    </Screen>
  );
};

const Sending = ({ isOnline, isInterrupted, failure, preview, ...props }: DreamsViewProps) => {
  const { t } = useTranslation();
  const submitLabel = t(preview ? 'dreams.send' : 'dreams.interpret');

  return (
    <>
      {isOnline ? (
        <FailureNotice failure={failure} onRetry={isInterrupted ? undefined : props.onSubmit} />
      ) : (
        <OfflineNotice />
      )}
      {isInterrupted && <Notice icon="inbox" text={t('dreams.interrupted')} />}
      <Button
        icon={preview ? 'send' : 'moon'}
        label={isInterrupted ? t('dreams.fetch') : submitLabel}
        isBusy={props.isBusy}
        isDisabled={!isOnline}
        onPress={isInterrupted ? props.onResume : props.onSubmit}
      />
      <AppText variant="caption" tone="muted" isCentered>
        {t(props.isPremium ? 'dreams.oncePerDay' : 'dreams.withPremium')}
      </AppText>
    </>
  );
};
